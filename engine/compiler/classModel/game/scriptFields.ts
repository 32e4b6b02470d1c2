import type { PropertyDeclaration } from '../../../catalog/propertyDeclarations';
import { formatColor } from '../../../math/color';
import {
  callExternal,
  callLibrary,
  createAssignment,
  createConstant,
  createIf,
  createLocal,
  declareVariable,
  evaluate,
  readElement,
  readField,
  readVariable,
} from '../../ir/builders';
import type { ConstantValue, Expression, Statement } from '../../ir/nodes';
import { compareWithNull, createComparison } from '../../ir/operations';
import { getShortestDigits } from '../../library/decimalDigits';
import type { Binder } from '../binding/Binder';
import type { FieldSymbol } from '../symbols/members';
import { findAttribute } from '../symbols/members';
import type { TypeDefinition } from '../symbols/TypeDefinition';
import { listClassChain } from '../symbols/typeRelations';
import { hasCategory, hasRole } from '../symbols/types';
import type { ExpressionSyntax } from '../syntaxTree';
import { findValueType, importValue } from './gameplayValues';

/** An attribute on a string field makes the inspector show a picker. */
const PICKERS = Object.entries<PropertyDeclaration>({
  Prefab: { type: 'prefab', default: null },
  Scene: { type: 'scene', default: null },
  Sound: { type: 'asset', assetType: 'sound', default: null },
  Image: { type: 'asset', assetType: 'image', default: null },
});

const STORED_TYPES = new Map(
  Object.entries({
    number: 'number',
    integer: 'number',
    boolean: 'boolean',
    text: 'string',
    element: 'string',
    vector: 'vector',
    color: 'color',
  }),
);

function listEnumMembers({ type }: FieldSymbol): FieldSymbol[] {
  if (type.kind !== 'named') return [];
  return type.definition.members.fields.filter(
    ({ head }) => hasCategory(type, 'enum') || head.modifiers.has('enumConstant'),
  );
}

function findStoredType(field: FieldSymbol): string | undefined {
  return listEnumMembers(field).length > 0
    ? 'string'
    : STORED_TYPES.get(findValueType(field.type) ?? '');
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
    findStoredType(field);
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
  if (valueType === 'element') return { type: 'element', default: null };
  if (valueType === 'vector' || valueType === 'color') {
    const [x = 0, y = 0, z = 0, alpha = initializer ? 1 : 0] = listComponents(binder, initializer);
    return valueType === 'vector'
      ? { type: 'vector3', default: { x, y, z } }
      : { type: 'color', default: formatColor({ r: x, g: y, b: z, a: alpha }) };
  }
  const constant = findConstant(binder, initializer);
  if (valueType === 'boolean') return { type: 'boolean', default: constant === true };
  if (valueType === 'text') {
    const picker = PICKERS.find(([name]) => findAttribute(head, name))?.[1];
    return (
      picker ?? {
        type: findAttribute(head, 'Tag') ? 'tag' : 'text',
        default: typeof constant === 'string' ? constant : '',
      }
    );
  }
  if (valueType) {
    const [min, max] =
      findAttribute(head, 'Range')?.arguments.map((limit) => findNumber(binder, limit)) ?? [];
    const range =
      min !== undefined && max !== undefined && min < max ? { min, max, hasSlider: true } : {};
    return {
      type: 'number',
      default: findNumber(binder, initializer) ?? 0,
      isInteger: valueType === 'integer',
      ...range,
    };
  }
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
): Statement[] {
  const variable = createLocal();
  const stored = readVariable(variable);
  const read = callLibrary(
    'readScriptField',
    fieldValues,
    createConstant(field.name),
    createConstant(findStoredType(field) ?? null),
  );
  const assign = (value: Expression) => [
    evaluate(createAssignment(readField(script, field.member), value)),
  ];
  const members = listEnumMembers(field);
  if (members.length === 0) {
    const value = hasRole(field.type, 'element')
      ? callLibrary('findElement', stored, element)
      : importValue(binder, stored, field.type);
    return [
      declareVariable(variable, read),
      createIf(compareWithNull('!=', stored), assign(value)),
    ];
  }
  const createList = (elements: Expression[]): Expression => ({
    kind: 'arrayLiteral',
    storage: 'any',
    elements,
  });
  const index = callExternal(
    createList(members.map(({ name }) => createConstant(name))),
    'indexOf',
    read,
  );
  const value = readElement(
    createList(
      members.map((member) =>
        member.isConstant
          ? binder.getConstantValue(member)
          : binder.generator.getStaticField(member, member.owner.selfType),
      ),
    ),
    stored,
  );
  return [
    declareVariable(variable, index),
    createIf(createComparison('>=', stored, createConstant(0)), assign(value)),
  ];
}
