import type { Binder } from '../../classModel/binding/Binder';
import {
  bindMemberOf,
  bindSimpleName,
  listStaticImports,
} from '../../classModel/binding/memberAccess';
import type { Operand, Value } from '../../classModel/binding/operands';
import { createValue, isError } from '../../classModel/binding/operands';
import { isMemberAccessible, lookUpMembers } from '../../classModel/symbols/memberLookup';
import type { FieldSymbol, MemberReference, MemberSymbol } from '../../classModel/symbols/members';
import type { Namespace } from '../../classModel/symbols/TypeDefinition';
import type { Type } from '../../classModel/symbols/types';
import {
  getSubstitution,
  hasRole,
  isPrimitive,
  substituteType,
} from '../../classModel/symbols/types';
import type { ExpressionOf, Identifier } from '../../classModel/syntaxTree';
import { CONSTRUCTOR_NAME } from '../../classModel/syntaxTree';
import { createSequence, createTemporary, isPlace, readField } from '../../ir/builders';
import type { Expression, Place } from '../../ir/nodes';
import { hasConstantForm } from '../syntax/javaNodes';
import { recordCapture } from './effectivelyFinal';
import { findCapture, listEnclosingLevels } from './enclosingInstances';
import { addNullMessage } from './nullMessages';
import { castGenericValue, needsCast } from './uncheckedValues';
import { getReadableType } from './wildcards';

/** Evaluates a final field whose initializer is a constant expression. */
function findConstantValue(binder: Binder, field: FieldSymbol): Expression | null {
  const { initializer, type, context } = field;
  const canBeConstant =
    field.isReadOnly &&
    initializer &&
    (isPrimitive(type) || hasRole(type, 'string')) &&
    hasConstantForm(initializer, true);
  if (!canBeConstant) return null;
  if (!field.constantValue) {
    field.constantValue = 'evaluating';
    const speculation = { errorCount: 0 };
    const thisValue = field.isStatic ? null : createValue(field.owner.selfType, createTemporary());
    const changes = {
      context,
      method: null,
      thisValue,
      speculation,
      generator: binder.environment.dryGenerator,
    };
    const code = binder.createNested(null, changes, null).bindConverted(initializer, type);
    field.constantValue = speculation.errorCount > 0 ? createTemporary() : code;
  }
  return field.constantValue !== 'evaluating' && field.constantValue.kind === 'constant'
    ? field.constantValue
    : null;
}

function canInitialize(
  { environment: { method }, enclosingType }: Binder,
  field: FieldSymbol,
): boolean {
  return (
    !field.initializer &&
    enclosingType === field.owner &&
    (!method || (method.name === CONSTRUCTOR_NAME && !field.isStatic))
  );
}

/** Evaluates `effect` before `place`. The result stays assignable where the IR allows it. */
function prependEffect(effect: Expression, place: Place): Expression {
  if (place.kind === 'field') return { ...place, object: createSequence([effect], place.object) };
  return isPlace(effect) ? place : createSequence([effect], place);
}

export function accessJavaField(
  binder: Binder,
  name: Identifier,
  reference: MemberReference<FieldSymbol>,
  receiver: Value | null,
): Value {
  const { member: field, owner } = reference;
  binder.compilation.observer.visitReference?.(binder.context, name, reference);
  if (!field.isStatic && !receiver)
    return binder.fail(name, 'instanceRequired', { name: name.text });
  const type = substituteType(field.type, getSubstitution(owner));
  const constant = !receiver || receiver.isThis ? findConstantValue(binder, field) : null;
  if (constant) return createValue(type, constant);
  const place =
    receiver && !field.isStatic
      ? readField(receiver.code, field.member)
      : binder.generator.getStaticField(field, binder.getConcreteType(owner));
  const needsReceiver = field.isStatic && receiver && receiver.code.kind !== 'variable';
  const storage = field.isReadOnly && !canInitialize(binder, field) ? 'readOnly' : 'variable';
  const code = needsReceiver ? prependEffect(receiver.code, place) : place;
  const value = { ...createValue(type, code, storage), field };
  return needsCast(binder, field.type, type) ? castGenericValue(binder, value) : value;
}

export function findField(
  binder: Binder,
  type: Type,
  name: string,
): MemberReference<FieldSymbol> | undefined {
  const isVisible = (member: MemberSymbol) =>
    member.kind === 'field' && isInherited(binder, type, member);
  return lookUpMembers(binder.compilation, type, name, isVisible)[0] as
    MemberReference<FieldSymbol> | undefined;
}

/** A subclass inherits neither private members nor the static methods of interfaces. */
export function isInherited(binder: Binder, type: Type, member: MemberSymbol): boolean {
  const isOwnOnly =
    member.accessibility === 'private' ||
    (member.kind === 'method' && member.isStatic && member.owner.category === 'interface');
  return (
    isMemberAccessible(binder.context, member) &&
    (!isOwnOnly || type.kind !== 'named' || type.definition === member.owner)
  );
}

export function reportMissingMember(binder: Binder, type: Type, name: Identifier): Value {
  const isHidden = lookUpMembers(binder.compilation, type, name.text).some(
    ({ member }) => !member.context.isLibrary && member.accessibility !== 'public',
  );
  return binder.fail(name, isHidden ? 'inaccessibleMember' : 'unknownMember', {
    type: binder.formatType(type),
    name: name.text,
  });
}

export function bindJavaName(binder: Binder, syntax: ExpressionOf<'name'>): Operand {
  const { name } = syntax;
  const { observer } = binder.compilation;
  const local = binder.scope.find(name.text);
  if (local && local.declaringFunction !== binder.state) recordCapture(binder, local, name);
  if (local) return bindSimpleName(binder, syntax, false);
  observer.visitSimpleName?.(binder.context, name, binder);
  for (const level of listEnclosingLevels(binder)) {
    const field = findField(binder, level.definition.selfType, name.text);
    if (field)
      return accessJavaField(binder, name, field, field.member.isStatic ? null : level.instance);
    const capture = findCapture(level, name.text);
    if (!capture) continue;
    recordCapture(binder, capture.local, name);
    observer.visitReference?.(binder.context, name, capture.local);
    return capture.value;
  }
  const imported = listStaticImports(binder)
    .map((source) => findField(binder, source, name.text))
    .find((field) => field?.member.isStatic);
  if (imported) return accessJavaField(binder, name, imported, null);
  const type = binder.resolver.findSimpleName(name, []);
  if (!type) return binder.fail(name, 'unknownName', { name: name.text });
  return type.kind === 'namespace' ? type : { kind: 'type', type };
}

/** Binds what precedes the dot of `syntax`: a package, a type or a value. */
export function bindQualifier(
  binder: Binder,
  syntax: ExpressionOf<'member'>,
): Value | Namespace | { kind: 'type'; type: Type } {
  const operand = binder.bindOperand(syntax.target);
  const target =
    operand.kind === 'namespace' || operand.kind === 'type'
      ? operand
      : binder.toValue(operand, syntax.target);
  binder.compilation.observer.visitQualifiedName?.(binder.context, syntax.name, target);
  return target.kind === 'value'
    ? { ...target, type: getReadableType(binder, target.type) }
    : target;
}

export function bindJavaMember(binder: Binder, syntax: ExpressionOf<'member'>): Operand {
  const { name } = syntax;
  const target = bindQualifier(binder, syntax);
  if (target.kind === 'namespace' || isError(target))
    return bindMemberOf(binder, target, { name, typeArguments: [] });
  const { type } = target;
  const receiver = target.kind === 'value' ? target : null;

  const field = findField(binder, type, name.text);
  const checked =
    receiver && type.kind === 'array'
      ? addNullMessage(binder, receiver, syntax.target, () => 'read the array length')
      : receiver;
  if (field) return accessJavaField(binder, name, field, checked);
  const nested =
    !receiver && type.kind === 'named' && binder.resolver.findNestedType(type, name, []);
  return nested ? { kind: 'type', type: nested } : reportMissingMember(binder, type, name);
}
