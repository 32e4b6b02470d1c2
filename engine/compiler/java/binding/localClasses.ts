import { checkMethod, checkStaticInitializers } from '../../classModel/analyzeProgram';
import { Binder } from '../../classModel/binding/Binder';
import type { LocalVariable } from '../../classModel/binding/operands';
import type { Compilation } from '../../classModel/Compilation';
import { validateDefinition } from '../../classModel/declarations/validateDefinition';
import { BodyBinder } from '../../classModel/generation/BodyBinder';
import type { TypeDefinition } from '../../classModel/symbols/TypeDefinition';
import { getTypeListKey } from '../../classModel/symbols/types';
import type { StatementSyntax } from '../../classModel/syntaxTree';
import { declareVariable } from '../../ir/builders';
import type { Expression, Statement } from '../../ir/nodes';
import type { JavaClass } from '../syntax/javaNodes';
import type { Capture } from './enclosingInstances';
import { getEnvironmentName, localEnvironments, OUTER_INSTANCE } from './enclosingInstances';

/** A body is bound several times, so its classes are kept, by the types that they depend on. */
const definitionCaches = new WeakMap<Compilation, Map<string, TypeDefinition>>();
const checkedDefinitions = new WeakSet<TypeDefinition>();

function listCapturedLocals(
  binder: Binder,
  { mentionedNames = new Set() }: JavaClass,
): LocalVariable[] {
  return [...mentionedNames]
    .flatMap((name) => [name, getEnvironmentName(name)])
    .flatMap((name) => {
      const local = binder.scope.find(name);
      return local?.kind === 'variable' ? [local] : [];
    });
}

function checkDefinition(compilation: Compilation, definition: TypeDefinition): void {
  const bodies = new BodyBinder(compilation);
  validateDefinition(compilation, definition);
  checkStaticInitializers(bodies, definition);
  for (const member of definition.members.all)
    if (member.kind === 'method' && !member.isAbstract) checkMethod(bodies, member);
}

/** Declares a local or anonymous class, and returns the record that its hidden field holds. */
export function declareLocalClass(
  binder: Binder,
  syntax: JavaClass,
): { definition: TypeDefinition; environment: Expression } {
  const {
    compilation,
    context,
    environment: { thisValue, speculation, generator, dryGenerator },
  } = binder;
  const locals = listCapturedLocals(binder, syntax);
  const inputTypes = [
    binder.enclosingType.selfType,
    ...(context.localTypes ?? []).map(({ selfType }) => selfType),
    ...locals.map(({ value }) => value.type),
    ...syntax.baseTypes.flatMap((base) => (base.kind === 'resolved' ? [base.type] : [])),
  ];
  const key = `${syntax.start} ${getTypeListKey(inputTypes)}`;
  const cache = definitionCaches.get(compilation) ?? new Map<string, TypeDefinition>();
  const definition = cache.get(key) ?? compilation.declareType(syntax, context, true);
  definitionCaches.set(compilation, cache.set(key, definition));

  const captures = localEnvironments.get(definition)?.captures ?? new Map<string, Capture>();
  const fields = locals.map((local) => {
    const member = captures.get(local.name.text)?.member ?? {};
    captures.set(local.name.text, { member, local });
    return { member, value: local.value.code };
  });
  localEnvironments.set(definition, { hasInstance: !!thisValue, captures });

  const needsCheck = !speculation && (!context.isLibrary || generator === dryGenerator);
  if (needsCheck && !checkedDefinitions.has(definition)) {
    checkedDefinitions.add(definition);
    checkDefinition(compilation, definition);
  }
  return {
    definition,
    environment: {
      kind: 'record',
      fields: thisValue ? [{ member: OUTER_INSTANCE, value: thisValue.code }, ...fields] : fields,
    },
  };
}

/** Binds a class declaration and the statements in which it is visible. */
export function bindLocalClass(
  binder: Binder,
  syntax: JavaClass,
  following: readonly StatementSyntax[],
): Statement[] {
  const { definition, environment } = declareLocalClass(binder, syntax);
  const context = { ...binder.context, localTypes: definition.context.localTypes };
  const inner = new Binder({ ...binder.environment, context }, binder.state, binder.scope);
  const variable = inner.declareLocal(
    { start: syntax.start, end: syntax.start, text: getEnvironmentName(definition.name) },
    binder.getRole('object'),
  );
  return [declareVariable(variable, environment), ...inner.bindStatements(following)];
}
