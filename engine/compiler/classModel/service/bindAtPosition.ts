import type { Span } from '../../diagnostics/SourceFile';
import type { SourcePosition } from '../../languageFrontEnd';
import {
  checkImports,
  checkMethod,
  checkStaticInitializers,
  guardComplexity,
} from '../analyzeProgram';
import type { BodyBinder } from '../generation/BodyBinder';
import { CONSTRUCTOR_NAME } from '../syntaxTree';

export function containsOffset({ start, end }: Span, offset: number): boolean {
  return start <= offset && offset <= end;
}

/** Binds only the declarations around `position`, for the compilation's observer to watch. */
export function bindAtPosition(bodies: BodyBinder, { path, offset }: SourcePosition): void {
  guardComplexity(bodies, () => {
    checkImports(bodies);
    for (const definition of bodies.compilation.userTypes) {
      if (
        !definition.declarations.some(
          ({ syntax, context }) => context.file.path === path && containsOffset(syntax, offset),
        )
      )
        continue;
      const { all, fields } = definition.members;
      const isInInitializer = fields.some(({ head }) => containsOffset(head, offset));
      if (isInInitializer) checkStaticInitializers(bodies, definition);
      for (const member of all) {
        const isAround =
          (member.context.file.path === path && containsOffset(member.head, offset)) ||
          (isInInitializer && member.name === CONSTRUCTOR_NAME);
        if (member.kind === 'method' && isAround) checkMethod(bodies, member);
      }
    }
  });
}
