import type { Binder } from '../../classModel/binding/Binder';
import type { LocalVariable, Value } from '../../classModel/binding/operands';
import { createValue } from '../../classModel/binding/operands';
import type { TypeDefinition } from '../../classModel/symbols/TypeDefinition';
import { derivesFrom, findSupertype, getBaseType } from '../../classModel/symbols/typeRelations';
import { ERROR_TYPE, hasCategory } from '../../classModel/symbols/types';
import type { TypeSyntax } from '../../classModel/syntaxTree';
import { readField } from '../../ir/builders';
import type { Expression, Member } from '../../ir/nodes';
import { ENCLOSING_FIELD_NAME } from '../syntax/javaNodes';

// The hidden field of an inner class holds its outer instance. That of a local class holds a record
// with the outer instance and a copy of each captured variable.

export interface Capture {
  member: Member;
  local: LocalVariable;
}

export interface LocalEnvironment {
  hasInstance: boolean;
  captures: Map<string, Capture>;
}

/** One of the classes around the code that is being bound. */
export interface EnclosingLevel {
  definition: TypeDefinition;
  /** Null in a static context. */
  instance: Value | null;
  /** The hidden field of `instance`. */
  link: Expression | null;
}

export const OUTER_INSTANCE: Member = {};
export const localEnvironments = new WeakMap<TypeDefinition, LocalEnvironment>();

export function findLinkField(definition: TypeDefinition): Member | undefined {
  const [field] = definition.members.byName.get(ENCLOSING_FIELD_NAME) ?? [];
  return field?.kind === 'field' ? field.member : undefined;
}

/** The name of the hidden variable that holds the record of a local class. */
export function getEnvironmentName(className: string): string {
  return `.${className}`;
}

/** The innermost class comes first. */
export function listEnclosingLevels(binder: Binder): EnclosingLevel[] {
  const levels: EnclosingLevel[] = [];
  let instance = binder.environment.thisValue;
  for (let definition = binder.context.enclosingType; definition; definition = definition.outer) {
    const field = findLinkField(definition);
    const link = instance && field ? readField(instance.code, field) : null;
    levels.push({ definition, instance, link });
    const environment = localEnvironments.get(definition);
    const outer: Expression | null =
      link && environment
        ? environment.hasInstance
          ? readField(link, OUTER_INSTANCE)
          : null
        : link;
    instance = outer &&
      definition.outer && { ...createValue(definition.outer.selfType, outer), isThis: true };
  }
  return levels;
}

export function findCapture(
  { definition, link }: EnclosingLevel,
  name: string,
): { local: LocalVariable; value: Value } | null {
  const capture = localEnvironments.get(definition)?.captures.get(name);
  if (!capture) return null;
  const { local, member } = capture;
  if (local.value.code.kind === 'constant') return { local, value: local.value };
  return link && { local, value: createValue(local.value.type, readField(link, member)) };
}

/** Returns the value for the hidden field of a new `definition`, or null if this context has none. */
export function findLinkValue(
  binder: Binder,
  definition: TypeDefinition,
  levels: readonly EnclosingLevel[],
): Expression | null {
  if (!localEnvironments.has(definition)) {
    return (
      levels.find((level) => derivesFrom(level.definition, definition.outer as TypeDefinition))
        ?.instance?.code ?? null
    );
  }
  const name = getEnvironmentName(definition.name);
  const variable = binder.scope.find(name);
  if (variable?.kind === 'variable') return variable.value.code;
  return (
    listEnclosingLevels(binder)
      .map((level) =>
        level.definition === definition ? level.link : findCapture(level, name)?.value.code,
      )
      .find(Boolean) ?? null
  );
}

/** Binds `Outer.this`. */
export function bindQualifiedThis(binder: Binder, syntax: TypeSyntax): Value {
  const type = binder.resolveType(syntax);
  const level = listEnclosingLevels(binder).find(
    ({ definition }) => type.kind === 'named' && definition === type.definition,
  );
  return level?.instance ?? binder.fail(syntax, 'misplacedKeyword', { keyword: 'this' });
}

/** Binds `Interface.super` and `Outer.super`. */
export function bindQualifiedSuper(binder: Binder, syntax: TypeSyntax): Value {
  const type = binder.resolveType(syntax);
  const { thisValue } = binder.environment;
  if (type.kind === 'named' && hasCategory(type, 'interface') && thisValue) {
    const inherited = findSupertype(binder.compilation, thisValue.type, type.definition);
    if (inherited) return { ...thisValue, type: inherited, isBase: true };
  }
  const outer = bindQualifiedThis(binder, syntax);
  return outer.type.kind === 'named'
    ? { ...outer, type: getBaseType(outer.type) ?? ERROR_TYPE, isBase: true }
    : outer;
}
