import { LENGTH, readField } from '../../ir/builders';
import { isMemberAccessible, isMethodReference, lookUpMembers } from '../symbols/memberLookup';
import type { FieldSymbol, MemberReference, MemberSymbol, MethodSymbol } from '../symbols/members';
import { findAttribute } from '../symbols/members';
import { listDeclaredMethods } from '../symbols/overrides';
import type { ImportScope, TypeDefinition } from '../symbols/TypeDefinition';
import { findSupertype } from '../symbols/typeRelations';
import type { NamedType, Type } from '../symbols/types';
import { getSubstitution, isValueType, substituteType } from '../symbols/types';
import type { ExpressionOf, Identifier } from '../syntaxTree';
import type { Binder } from './Binder';
import { isInConstructorOf } from './emitCall';
import type { Operand, Value } from './operands';
import { createValue, ERROR_VALUE, isError } from './operands';

interface MemberRequest {
  name: Identifier;
  typeArguments: readonly Type[];
  /** A call skips a field or property that cannot be called, such as `Count` in `Count(test)`. */
  isInvoked?: boolean;
}

function listImportScopes(binder: Binder): ImportScope[] {
  const scopes: ImportScope[] = [];
  for (let scope: ImportScope | null = binder.context.importScope; scope; scope = scope.parent)
    scopes.push(scope);
  return scopes;
}

export function listStaticImports(binder: Binder): NamedType[] {
  return listImportScopes(binder).flatMap(
    (scope) => binder.resolver.getImports(scope).memberSources,
  );
}

export function listExtensionClasses(binder: Binder): TypeDefinition[] {
  const namespaces = listImportScopes(binder).flatMap((scope) => [
    scope.namespace,
    ...binder.resolver.getImports(scope).namespaces,
  ]);
  return [
    ...new Set([
      ...namespaces.flatMap((namespace) => namespace.extensionClasses),
      ...listStaticImports(binder).map((type) => type.definition),
    ]),
  ];
}

export function listExtensionMethods(
  binder: Binder,
  name: string,
): MemberReference<MethodSymbol>[] {
  return listExtensionClasses(binder)
    .flatMap((definition) => listDeclaredMethods(definition.selfType, name))
    .filter(
      ({ member }) =>
        member.syntax.parameters[0]?.isExtensionReceiver &&
        isMemberAccessible(binder.context, member),
    );
}

function findVisibleMembers(
  binder: Binder,
  type: Type,
  { name, isInvoked }: MemberRequest,
): MemberReference[] {
  const isCallable = (member: MemberSymbol) =>
    member.kind === 'method' ||
    member.type.kind !== 'named' ||
    member.type.definition.category === 'delegate';
  return lookUpMembers(
    binder.compilation,
    type,
    name.text,
    (member) => isMemberAccessible(binder.context, member) && (!isInvoked || isCallable(member)),
  );
}

function accessField(
  binder: Binder,
  reference: MemberReference<FieldSymbol>,
  receiver: Value | null,
): Value {
  const { member: field, owner } = reference;
  const type = substituteType(field.type, getSubstitution(owner));
  if (field.isConstant) return createValue(type, binder.getConstantValue(field));
  const isInitializing = isInConstructorOf(binder, reference, receiver);
  const isPartOfCopy =
    !!receiver && !field.isStatic && isValueType(receiver.type) && receiver.storage !== 'variable';
  const place =
    receiver && !field.isStatic
      ? readField(receiver.code, field.member)
      : binder.generator.getStaticField(field, binder.getConcreteType(owner));
  const storage = isPartOfCopy || (field.isReadOnly && !isInitializing) ? 'readOnly' : 'variable';
  return {
    ...createValue(type, place, storage),
    field: isInitializing || field.isStatic ? undefined : field,
  };
}

function accessMembers(
  binder: Binder,
  found: MemberReference[],
  request: MemberRequest,
  receiver: Value | null,
  hasExplicitReceiver: boolean,
): Operand {
  const { name, typeArguments } = request;
  const [{ member, owner }] = found;
  binder.compilation.observer.visitReference?.(binder.context, name, found[0]);
  if (member.kind === 'method')
    return {
      kind: 'methods',
      name,
      methods: found.filter(isMethodReference),
      receiver,
      hasExplicitReceiver,
      typeArguments,
    };
  if (!member.isStatic && !receiver)
    return binder.fail(name, 'instanceRequired', { name: name.text });
  if (member.isStatic && hasExplicitReceiver)
    return binder.fail(name, 'staticThroughInstance', { name: name.text });
  if (member.kind === 'field') return accessField(binder, { member, owner }, receiver);
  const type = substituteType(member.type, getSubstitution(owner));
  const isNativeLength =
    receiver && member.context.isLibrary && findAttribute(member.head, 'NativeLength');
  return isNativeLength
    ? createValue(type, readField(receiver.code, LENGTH))
    : { kind: 'property', member, owner, type, receiver, indexes: [] };
}

function reportMissingMember(binder: Binder, type: Type, name: Identifier): Value {
  const [hidden] = lookUpMembers(binder.compilation, type, name.text);
  if (hidden && isMemberAccessible(binder.context, hidden.member))
    return binder.fail(name, 'notCallable');
  return binder.fail(
    name,
    hidden && !hidden.member.context.isLibrary ? 'inaccessibleMember' : 'unknownMember',
    { type: binder.formatType(type), name: name.text },
  );
}

/** A class reaches an inherited protected member only through a value of its own type. */
function isHiddenFromSibling(binder: Binder, member: MemberSymbol, receiver: Value): boolean {
  if (
    member.accessibility !== 'protected' ||
    member.isStatic ||
    receiver.isThis ||
    binder.dialect.hasErasedGenerics
  )
    return false;
  for (let type = binder.context.enclosingType; type; type = type.outer) {
    if (findSupertype(binder.compilation, receiver.type, type)) return false;
  }
  return true;
}

export function bindMemberOf(binder: Binder, target: Operand, request: MemberRequest): Operand {
  const { name, typeArguments } = request;
  if (isError(target)) return ERROR_VALUE;
  if (target.kind === 'namespace') {
    const found = binder.resolver.findInNamespace(target, name, typeArguments);
    if (!found)
      return binder.fail(name, 'unknownType', { name: `${target.qualifiedName}.${name.text}` });
    return found.kind === 'namespace' ? found : { kind: 'type', type: found };
  }
  if (target.kind === 'type') {
    const found = findVisibleMembers(binder, target.type, request);
    if (found.length > 0) return accessMembers(binder, found, request, null, false);
    const nested =
      target.type.kind === 'named' &&
      binder.resolver.findNestedType(target.type, name, typeArguments);
    return nested ? { kind: 'type', type: nested } : reportMissingMember(binder, target.type, name);
  }
  const receiver = binder.toValue(target, name);
  if (isError(receiver)) return ERROR_VALUE;
  const elementIndex =
    receiver.type.kind === 'named' ? (receiver.type.tupleNames?.indexOf(name.text) ?? -1) : -1;
  const found = findVisibleMembers(
    binder,
    receiver.type,
    elementIndex < 0 ? request : { ...request, name: { ...name, text: `Item${elementIndex + 1}` } },
  );
  if (
    found.length > 0 &&
    found.every(({ member }) => isHiddenFromSibling(binder, member, receiver))
  )
    return binder.fail(name, 'inaccessibleMember', { name: name.text });
  if (found.length > 0) return accessMembers(binder, found, request, receiver, true);
  if (listExtensionMethods(binder, name.text).length === 0)
    return reportMissingMember(binder, receiver.type, name);
  return { kind: 'methods', name, methods: [], receiver, hasExplicitReceiver: true, typeArguments };
}

/** Binds a member that the language names, such as `Current`, at the position of `span`. */
export function bindNamedMember(
  binder: Binder,
  target: Operand,
  text: string,
  span: { start: number },
  isInvoked = false,
): Operand {
  return bindMemberOf(binder, target, {
    name: { start: span.start, end: span.start, text },
    typeArguments: [],
    isInvoked,
  });
}

export function bindMemberAccess(
  binder: Binder,
  syntax: ExpressionOf<'member'>,
  isInvoked: boolean,
): Operand {
  const request = {
    name: syntax.name,
    typeArguments: syntax.typeArguments.map((type) => binder.resolveType(type)),
    isInvoked,
  };
  const target =
    findTypeNamedLikeValue(binder, syntax, request) ?? binder.bindOperand(syntax.target);
  binder.compilation.observer.visitQualifiedName?.(binder.context, syntax.name, target);
  return bindMemberOf(binder, target, request);
}

/** In `Color.Red`, `Color` can name both a member and its type. The static member decides. */
function findTypeNamedLikeValue(
  binder: Binder,
  { target }: ExpressionOf<'member'>,
  request: MemberRequest,
): Operand | null {
  if (target.kind !== 'name' || binder.scope.find(target.name.text)) return null;
  const member = lookUpMembers(
    binder.compilation,
    binder.enclosingType.selfType,
    target.name.text,
  )[0]?.member;
  if (
    !member ||
    member.kind === 'method' ||
    member.type.kind !== 'named' ||
    member.type.definition.name !== target.name.text
  )
    return null;
  const found = findVisibleMembers(binder, member.type, request);
  return found.length > 0 && found.every((reference) => reference.member.isStatic)
    ? { kind: 'type', type: member.type }
    : null;
}

function bindLocalName(binder: Binder, { name, typeArguments }: MemberRequest): Operand | null {
  const local = binder.scope.find(name.text);
  if (!local) return null;
  binder.compilation.observer.visitReference?.(binder.context, name, local);
  if (local.kind === 'function') {
    return {
      kind: 'methods',
      name,
      methods: [{ member: local.method, owner: local.owner }],
      receiver: null,
      hasExplicitReceiver: false,
      typeArguments,
      localFunction: local,
    };
  }
  const { value } = local;
  if (value.code.kind !== 'variable' || !binder.state.unassignedVariables.has(value.code.variable))
    return value;
  const read = { ...value.code };
  binder.state.unassignedReads.set(read, name);
  return { ...value, code: read };
}

export function bindSimpleName(
  binder: Binder,
  syntax: ExpressionOf<'name'>,
  isInvoked: boolean,
): Operand {
  const { name } = syntax;
  const request = {
    name,
    typeArguments: syntax.typeArguments.map((type) => binder.resolveType(type)),
    isInvoked,
  };
  binder.compilation.observer.visitSimpleName?.(binder.context, name, binder);
  const local = bindLocalName(binder, request);
  if (local) return local;
  for (let type = binder.context.enclosingType; type; type = type.outer) {
    const found = findVisibleMembers(binder, type.selfType, request);
    if (found.length > 0)
      return accessMembers(
        binder,
        found,
        request,
        type === binder.enclosingType ? binder.environment.thisValue : null,
        false,
      );
  }
  const type = isInvoked ? undefined : binder.resolver.findSimpleName(name, request.typeArguments);
  if (type) return type.kind === 'namespace' ? type : { kind: 'type', type };
  const imported = listStaticImports(binder)
    .flatMap((source) => findVisibleMembers(binder, source, request))
    .filter(({ member }) => member.isStatic);
  if (imported.length > 0) return accessMembers(binder, imported, request, null, false);
  const exists =
    lookUpMembers(binder.compilation, binder.enclosingType.selfType, name.text).length > 0;
  return exists
    ? reportMissingMember(binder, binder.enclosingType.selfType, name)
    : binder.fail(name, 'unknownName', { name: name.text });
}
