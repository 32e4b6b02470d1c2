import { checkMethod, checkStaticInitializers } from '../../classModel/analyzeProgram';
import { Compilation } from '../../classModel/Compilation';
import { validateDefinition } from '../../classModel/declarations/validateDefinition';
import { BodyBinder } from '../../classModel/generation/BodyBinder';
import type { Namespace, TypeDefinition } from '../../classModel/symbols/TypeDefinition';
import { formatProblem } from '../../diagnostics/describeProblem';
import { csharpDialect } from '../csharpDialect';

const input = { files: [], target: 'game' } as const;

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

test('the prelude has no syntax error', () => {
  const diagnostics = csharpDialect.getPreludeTrees(input).flatMap((tree) => tree.diagnostics);
  expect(diagnostics.map((diagnostic) => formatProblem(diagnostic, 'en'))).toEqual([]);
});

test('every declaration and body of the prelude passes the type checker', () => {
  const compilation = new Compilation(csharpDialect, input, []);
  const bodies = new BodyBinder(compilation);
  for (const definition of listDefinitions(compilation.globalNamespace)) {
    validateDefinition(compilation, definition);
    checkStaticInitializers(bodies, definition);
    for (const member of definition.members.all)
      if (member.kind === 'method') checkMethod(bodies, member);
  }
  expect(
    compilation.diagnostics.listDiagnostics().map((diagnostic) => formatProblem(diagnostic, 'en')),
  ).toEqual([]);
});
