import { formatProblem } from '../../diagnostics/describeProblem';
import type { CompilationInput } from '../../languageFrontEnd';
import { checkMethod, checkStaticInitializers } from '../analyzeProgram';
import { Compilation } from '../Compilation';
import { validateDefinition } from '../declarations/validateDefinition';
import type { Dialect } from '../dialect';
import { BodyBinder } from '../generation/BodyBinder';
import type { Namespace, TypeDefinition } from '../symbols/TypeDefinition';

function listWithNested(table: Map<string, TypeDefinition[]>): TypeDefinition[] {
  return [...table.values()]
    .flat()
    .flatMap((definition) => [definition, ...listWithNested(definition.nestedTypes)]);
}

function listDefinitions(namespace: Namespace): TypeDefinition[] {
  return [
    ...listWithNested(namespace.types),
    ...[...namespace.namespaces.values()].flatMap(listDefinitions),
  ];
}

/** Parses and checks the whole prelude of `dialect`, of which a compilation binds only what it reaches. */
export function listPreludeProblems(
  dialect: Dialect,
  target: CompilationInput['target'],
): string[] {
  const input = { files: [], target };
  const compilation = new Compilation(dialect, input, []);
  const bodies = new BodyBinder(compilation);
  for (const definition of listDefinitions(compilation.globalNamespace)) {
    validateDefinition(compilation, definition);
    checkStaticInitializers(bodies, definition);
    for (const member of definition.members.all)
      if (member.kind === 'method') checkMethod(bodies, member);
  }
  const syntaxErrors = dialect.getPreludeTrees(input).flatMap((tree) => tree.diagnostics);
  return [...syntaxErrors, ...compilation.diagnostics.listDiagnostics()].map((diagnostic) =>
    formatProblem(diagnostic, 'en'),
  );
}
