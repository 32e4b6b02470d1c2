import type { Span } from '../../diagnostics/SourceFile';
import {
  callClosure,
  callExternal,
  callFunction,
  callLibrary,
  createAssignment,
  createSequence,
  readField,
  requireNonNull,
} from '../../ir/builders';
import type { Expression } from '../../ir/nodes';
import { callCustomBlock } from '../game/callCustomBlock';
import type { MethodInstance } from '../generation/Generator';
import { INTRINSICS } from '../generation/intrinsics';
import { copyValue, mayBeNative, widenValue } from '../generation/representation';
import { isMemberAccessible } from '../symbols/memberLookup';
import type { MemberReference, MethodSymbol } from '../symbols/members';
import { findAttributeText, getExternalName } from '../symbols/members';
import { findImplementation } from '../symbols/overrides';
import { getObjectType, listClassChain, listNamedSupertypes } from '../symbols/typeRelations';
import type { Type } from '../symbols/types';
import { isValueType } from '../symbols/types';
import { CONSTRUCTOR_NAME, STATIC_CONSTRUCTOR_NAME } from '../syntaxTree';
import type { Binder } from './Binder';
import type { PropertyAccess, Value } from './operands';
import { createValue } from './operands';

export function getConcreteInstance(
  binder: Binder,
  { member, owner, typeArguments }: MethodInstance,
): MethodInstance {
  const getConcreteArgument = (type: Type) =>
    binder.dialect.hasErasedGenerics ? binder.getRole('object') : binder.getConcreteType(type);
  return {
    member,
    owner: binder.getConcreteType(owner),
    typeArguments: typeArguments.map(getConcreteArgument),
  };
}

function isExtern({ context, head }: MethodSymbol): boolean {
  return context.isLibrary && head.modifiers.has('extern');
}

/** `values` begin with the receiver of an instance method. */
export function emitDirectCall(
  binder: Binder,
  instance: MethodInstance,
  values: Expression[],
): Expression {
  const { member } = instance;
  if (!isExtern(member)) return callFunction(binder.generator.getFunction(instance), ...values);
  const name = getExternalName(member.head);
  if (!member.isStatic) return callExternal(values[0], name, ...values.slice(1));
  const block =
    binder.compilation.input.customBlocks?.[Number(findAttributeText(member.head, 'CustomBlock'))];
  if (block) return callCustomBlock(binder, block, member, values);
  const gameplayKey = findAttributeText(member.head, 'Gameplay');
  if (gameplayKey) return { kind: 'callGameplay', key: gameplayKey, arguments: values };
  return (
    INTRINSICS.get(name)?.(binder, instance.typeArguments, values) ?? callLibrary(name, ...values)
  );
}

/** Returns the one method that a virtual call can run, or null if it depends on the object. */
function findStaticTarget(
  binder: Binder,
  instance: MethodInstance,
  receiver: Value,
): MethodInstance | null {
  if (!instance.member.isVirtual || receiver.isBase) return instance;
  const type = getObjectType(binder.compilation, binder.getConcreteType(receiver.type));
  const isExact =
    type.kind === 'named' &&
    type.definition.isSealed &&
    type.definition.category !== 'delegate' &&
    listNamedSupertypes(type).includes(instance.owner);
  const implementation = isExact ? findImplementation(type, instance) : undefined;
  return implementation
    ? {
        ...instance,
        member: implementation.member,
        owner: binder.getConcreteType(implementation.owner),
      }
    : null;
}

/** A constrained call boxes a struct only if the method is not the struct's own. */
export function emitCall(
  binder: Binder,
  method: MethodInstance,
  receiver: Value | null,
  values: Expression[],
): Expression {
  const { generator, compilation } = binder;
  const instance = getConcreteInstance(binder, method);
  if (!receiver || instance.member.isStatic) return emitDirectCall(binder, instance, values);
  if (instance.owner.definition.category === 'delegate')
    return callClosure(receiver.code, ...values);

  const receiverType = binder.getConcreteType(receiver.type);
  const target = findStaticTarget(binder, instance, receiver);
  const isOwnMethod = target?.owner === getObjectType(compilation, receiverType);
  const unshared =
    receiver.storage === 'readOnly' && !receiver.isThis
      ? copyValue(generator, receiver.code, receiverType)
      : receiver.code;
  const code = isOwnMethod
    ? unshared
    : widenValue(generator, unshared, receiverType, compilation.getRole('object'));
  if (!target) {
    return {
      kind: 'callVirtual',
      selector: generator.getSelector(instance),
      receiver: code,
      arguments: values,
      mayBeNative: mayBeNative(compilation, receiverType),
    };
  }
  // A null element is left to the gameplay function, which warns and goes on.
  const canBeNull =
    !receiver.isThis &&
    !isValueType(receiverType) &&
    !isExtern(target.member) &&
    target.owner.definition.role !== 'element';
  return emitDirectCall(binder, target, [canBeNull ? requireNonNull(code) : code, ...values]);
}

/** An override of a property can leave out an accessor, which it then inherits. */
export function findAccessor(
  property: PropertyAccess,
  kind: 'getter' | 'setter',
): MemberReference<MethodSymbol> | null {
  const { member, owner } = property;
  const own = member[kind];
  if (own || !member.head.modifiers.has('override')) return own && { member: own, owner };
  for (const base of listClassChain(owner)) {
    const inherited = base.definition.members.byName
      .get(member.name)
      ?.find((other) => other.kind === 'property' && other[kind]);
    if (inherited?.kind === 'property')
      return { member: inherited[kind] as MethodSymbol, owner: base };
  }
  return null;
}

function findBackingPlace(
  binder: Binder,
  { member, owner, receiver }: PropertyAccess,
  accessor: MethodSymbol | null,
) {
  const { backingField } = member;
  if (!backingField || accessor?.isVirtual) return null;
  return receiver && !member.isStatic
    ? readField(receiver.code, backingField.member)
    : binder.generator.getStaticField(backingField, binder.getConcreteType(owner));
}

export function readProperty(binder: Binder, property: PropertyAccess, span: Span): Value {
  const getter = findAccessor(property, 'getter');
  if (!getter || !isMemberAccessible(binder.context, getter.member))
    return binder.fail(span, 'notAValue', { name: property.member.name });
  const place = findBackingPlace(binder, property, getter.member);
  if (place) return createValue(property.type, place, 'readOnly');
  const call = emitCall(
    binder,
    { ...getter, typeArguments: [] },
    property.receiver,
    property.indexes,
  );
  return createValue(property.type, createSequence(property.setup ?? [], call));
}

/** Whether the current code may initialize a read-only member of `receiver`, or a static one. */
export function isInConstructorOf(
  binder: Binder,
  { member }: MemberReference,
  receiver: Value | null,
): boolean {
  const { method } = binder.environment;
  if (method?.owner !== member.owner) return false;
  return member.isStatic
    ? method.name === STATIC_CONSTRUCTOR_NAME
    : method.name === CONSTRUCTOR_NAME && !!receiver?.isThis;
}

/** Returns null if the property cannot be assigned here. */
export function emitPropertyWrite(
  binder: Binder,
  property: PropertyAccess,
  value: Expression,
): Expression | null {
  const { member, receiver } = property;
  const setter = findAccessor(property, 'setter');
  const isConstructing = isInConstructorOf(binder, property, receiver);
  const isInitializing =
    property.isInitializing ||
    (binder.environment.method?.name === CONSTRUCTOR_NAME && !!receiver?.isThis);
  const isAllowed = setter
    ? isMemberAccessible(binder.context, setter.member) &&
      (!member.syntax.setter?.isInitOnly || isInitializing)
    : isConstructing;
  if (!isAllowed) return null;
  const place = findBackingPlace(binder, property, setter?.member ?? null);
  if (!place)
    return (
      setter &&
      emitCall(binder, { ...setter, typeArguments: [] }, receiver, [...property.indexes, value])
    );
  if (!isInitializing && !member.isStatic) binder.generator.mutatedStructs.add(member.owner);
  return createAssignment(place, value);
}
