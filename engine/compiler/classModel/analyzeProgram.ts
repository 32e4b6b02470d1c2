import type { IrFunction } from '../ir/nodes';
import { validateDefinition } from './declarations/validateDefinition';
import { TypeResolver } from './declarations/TypeResolver';
import type { BodyBinder } from './generation/BodyBinder';
import type { MethodSymbol } from './symbols/members';
import type { TypeDefinition } from './symbols/TypeDefinition';
import { ComplexityLimitExceeded, NO_SUBSTITUTION } from './symbols/types';

/** Reports a program that exceeds a limit of the compiler, or its stack, in place of throwing. */
export function guardComplexity<Result>(bodies: BodyBinder, run: () => Result): Result | null {
  try {
    return run();
  } catch (error) {
    const isStackOverflow = error instanceof RangeError && /stack/i.test(error.message);
    if (!(error instanceof ComplexityLimitExceeded) && !isStackOverflow) throw error;
    const { compilation, latestUserMethod } = bodies;
    const file = latestUserMethod?.context.file ?? compilation.userTrees[0].file;
    compilation.reportError(
      file,
      latestUserMethod?.head.name ?? { start: 0, end: 0 },
      'tooComplex',
    );
    return null;
  }
}

export function checkMethod(bodies: BodyBinder, member: MethodSymbol): void {
  const target: IrFunction = { parameters: [], body: [] };
  bodies.bindMethod(
    bodies.dryGenerator,
    { member, owner: member.owner.selfType, typeArguments: member.typeParameters },
    target,
  );
}

export function checkStaticInitializers(bodies: BodyBinder, definition: TypeDefinition): void {
  const { dryGenerator } = bodies;
  const binder = bodies.createBinder(dryGenerator, definition.context, NO_SUBSTITUTION);
  for (const field of definition.members.fields)
    if (field.isConstant) binder.getConstantValue(field);
  bodies.bindStaticInitializer(dryGenerator, definition.selfType, {
    holder: { storage: 'global' },
    initializer: { parameters: [], body: [] },
  });
}

export function checkImports({ compilation }: BodyBinder): void {
  for (const context of compilation.userImportContexts)
    new TypeResolver(compilation, context).getImports(context.importScope);
}

/**
 * Checks all of the creator's code. A method without type parameters is bound for the real
 * generator, so that it need not be bound again.
 */
export function checkUserCode(bodies: BodyBinder): void {
  const { compilation, generator } = bodies;
  checkImports(bodies);
  // Binding can add anonymous types, which need no checking.
  for (const definition of [...compilation.userTypes]) {
    validateDefinition(compilation, definition);
    checkStaticInitializers(bodies, definition);
    for (const member of definition.members.all) {
      if (member.kind !== 'method' || member.isAbstract || definition.category === 'delegate')
        continue;
      const isGeneric = definition.typeParameters.length + member.typeParameters.length > 0;
      if (!isGeneric || compilation.dialect.hasErasedGenerics)
        generator.getFunction({ member, owner: definition.selfType, typeArguments: [] });
      else checkMethod(bodies, member);
    }
  }
  generator.bindRequested();
}
