import type { PropertyDeclaration } from '../../../catalog/propertyDeclarations';
import { createConstant, readField } from '../../ir/builders';
import type { ConstantValue, Expression } from '../../ir/nodes';
import { createComparison } from '../../ir/operations';
import { getShortestDigits } from '../../library/decimalDigits';
import type { Binder } from '../binding/Binder';
import type { FieldSymbol } from '../symbols/members';
import { findAttribute } from '../symbols/members';
import type { TypeDefinition } from '../symbols/TypeDefinition';
import { listClassChain } from '../symbols/typeRelations';
import { hasCategory, hasRole } from '../symbols/types';
import type { ExpressionSyntax } from '../syntaxTree';
import { findValueType, importValue } from './gameplayValues';
import type { InspectorField } from '../../scriptClasses/inspectorFields';
import {
  findStoredType,
  describeValueField,
  applyStoredValue,
} from '../../scriptClasses/inspectorFields';

function listEnumMembers({ type }: FieldSymbol): FieldSymbol[] {
  if (type.kind !== 'named') return [];
  return type.definition.members.fields.filter(
    ({ head }) => hasCategory(type, 'enum') || head.modifiers.has('enumConstant'),
  );
}

function getInspectorField(field: FieldSymbol): InspectorField {
  return {
    name: field.name,
    valueType: findValueType(field.type),
    optionNames: listEnumMembers(field).map(({ name }) => name),
  };
}

/** Lists the fields that the inspector shows, those of base classes first. */
export function listInspectorFields(script: TypeDefinition): FieldSymbol[] {
  const isShown = (field: FieldSymbol) =>
    ((field.accessibility === 'public' &&
      field.head ===
        field.owner.members.byName.get(field.name)?.find(({ kind }) => kind === 'field')?.head) ||
      findAttribute(field.head, 'SerializeField')) &&
    !field.isStatic &&
    !field.isReadOnly &&
    !findAttribute(field.head, 'HideInInspector') &&
    findStoredType(getInspectorField(field));
  return listClassChain(script.selfType)
    .reverse()
    .flatMap(({ definition }) =>
      definition.isLibrary ? [] : definition.members.fields.filter(isShown),
    );
}

/** `0.1f` gives 0.1, not the nearest float's exact value. */
function findConstant(
  binder: Binder,
  syntax: ExpressionSyntax | null | undefined,
): ConstantValue | undefined {
  const value = syntax && binder.bindValue(syntax);
  if (value?.code.kind !== 'constant') return undefined;
  const constant = value.code.value;
  if (typeof constant !== 'number' || !hasRole(value.type, 'float32') || !Number.isFinite(constant))
    return constant;
  const { digits, pointIndex } = getShortestDigits(constant, true);
  return Math.sign(constant) * Number(`0.${digits}0e${pointIndex}`);
}

function findNumber(
  binder: Binder,
  syntax: ExpressionSyntax | null | undefined,
): number | undefined {
  const constant = findConstant(binder, syntax);
  return typeof constant === 'number' && Number.isFinite(constant) ? constant : undefined;
}

/** Reads the arguments of `new Vector3(1, 2)`, also behind a library constant such as `Color.Red`. */
function listComponents(binder: Binder, syntax: ExpressionSyntax | null): (number | undefined)[] {
  const operand = syntax && syntax.kind !== 'new' ? binder.bindOperand(syntax) : null;
  const creation =
    operand?.kind === 'property' && operand.member.context.isLibrary
      ? operand.member.getter?.syntax.body
      : operand?.kind === 'value' && operand.field?.context.isLibrary
        ? operand.field.initializer
        : syntax;
  return creation && !Array.isArray(creation) && creation.kind === 'new'
    ? creation.arguments.map(({ value }) => findNumber(binder, value))
    : [];
}

/** The default is the initializer's value if that is a constant. `binder` must be speculative. */
export function describeField(binder: Binder, field: FieldSymbol): PropertyDeclaration {
  const { initializer, head } = field;
  const valueType = findValueType(field.type);
  if (valueType) {
    const components =
      valueType === 'vector' || valueType === 'color'
        ? listComponents(binder, initializer)
        : [findConstant(binder, initializer)];
    const declaration = describeValueField(
      valueType,
      components,
      (name) => !!findAttribute(head, name),
    );
    const [min, max] =
      findAttribute(head, 'Range')?.arguments.map((limit) => findNumber(binder, limit)) ?? [];
    const hasRange =
      declaration.type === 'number' && min !== undefined && max !== undefined && min < max;
    return hasRange ? { ...declaration, min, max, hasSlider: true } : declaration;
  }
  const constant = findConstant(binder, initializer);
  const members = listEnumMembers(field);
  const isDefault = (member: FieldSymbol) =>
    createComparison('==', binder.getConstantValue(member), createConstant(constant ?? 0));
  const initial = initializer && binder.bindValue(initializer);
  const defaultMember =
    members.find((member) =>
      member.isConstant
        ? (isDefault(member) as { value?: unknown }).value === true
        : member === initial?.field,
    ) ?? members[0];
  return { type: 'option', options: members.map(({ name }) => name), default: defaultMember.name };
}

/** Overwrites `field` with its stored value, if it has one. */
export function applyFieldValue(
  binder: Binder,
  field: FieldSymbol,
  script: Expression,
  element: Expression,
  fieldValues: Expression,
): Expression {
  const target = {
    place: readField(script, field.member),
    optionValues: listEnumMembers(field).map((member) =>
      member.isConstant
        ? binder.getConstantValue(member)
        : binder.generator.getStaticField(member, member.owner.selfType),
    ),
    importValue: (code: Expression) => importValue(binder, code, field.type),
  };
  return applyStoredValue(getInspectorField(field), target, element, fieldValues);
}
