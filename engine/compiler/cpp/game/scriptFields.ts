import type { PropertyDeclaration } from '../../../catalog/propertyDeclarations';
import { formatColor } from '../../../math/color';
import {
  callExternal,
  callLibrary,
  captureValue,
  createAssignment,
  createConstant,
  createSequence,
  NULL,
  readElement,
  readField,
} from '../../ir/builders';
import type { ConstantValue, Expression } from '../../ir/nodes';
import { compareWithNull, createComparison, createConditional } from '../../ir/operations';
import { bindExpression } from '../expressions/bindExpression';
import { findConstant } from '../expressions/constants';
import { decodeByteText } from '../library/byteStrings';
import type { Context } from '../model/Compilation';
import { attempt } from '../model/Compilation';
import { findName } from '../model/lookup';
import type { ClassSymbol, FieldSymbol } from '../model/symbols';
import { listOverloads } from '../model/symbols';
import { parseFloatLiteral } from '../syntax/numberLiterals';
import type { ArgumentNode } from '../syntax/syntaxTree';
import { isPreludeToken } from '../syntax/tokens';
import { findValueType, importValue } from './gameplayValues';

/** These aliases of `std::string` make the inspector show a picker. */
const PICKERS = new Map(
  Object.entries<PropertyDeclaration>({
    PrefabName: { type: 'prefab', default: null },
    SceneName: { type: 'scene', default: null },
    SoundName: { type: 'asset', assetType: 'sound', default: null },
    ImageName: { type: 'asset', assetType: 'image', default: null },
  }),
);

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

function listEnumerators({ type }: FieldSymbol): { name: string; value: Expression }[] {
  return type.kind === 'enum'
    ? [...type.symbol.scope.symbols].flatMap(([name, symbol]) =>
        symbol.kind === 'value' ? [{ name, value: symbol.getOperand().code }] : [],
      )
    : [];
}

function findStoredType(context: Context, field: FieldSymbol): string | undefined {
  return listEnumerators(field).length > 0
    ? 'string'
    : STORED_TYPES.get(findValueType(context, field.type) ?? '');
}

/** Lists the fields that the inspector shows, those of base classes first. */
export function listInspectorFields(context: Context, script: ClassSymbol): FieldSymbol[] {
  const isShown = (field: FieldSymbol) =>
    field.membership.access === 'public' &&
    !field.type.isConst &&
    field.type.kind !== 'reference' &&
    findStoredType(context, field);
  return [script, ...script.ancestors.keys()]
    .reverse()
    .flatMap(({ fields }) => fields.filter(isShown));
}

/** Reads the arguments of `{1, 2}` and of `Vector3(1, 2)`, also behind a library constant such as `Color::red()`. */
function listComponentNodes(context: Context, nodes: ArgumentNode[]): ArgumentNode[] {
  const [node] = nodes;
  if (nodes.length !== 1) return nodes;
  if (node.kind === 'list') return node.items;
  if (node.kind === 'construct') return listComponentNodes(context, node.initializer.arguments);
  if (node.kind !== 'call' || node.callee.kind !== 'name') return nodes;
  const symbol = findName(context, node.callee.name);
  if (symbol?.kind === 'type') return node.arguments;
  const [returned] = listOverloads(symbol)[0]?.node.returnedValues ?? [];
  return returned?.kind === 'call' && isPreludeToken(returned.token) && node.arguments.length === 0
    ? returned.arguments
    : nodes;
}

/** `0.1f` gives 0.1, not the nearest float's exact value. */
function findComponent(context: Context, node: ArgumentNode): ConstantValue | undefined {
  if (node.kind === 'expansion') return undefined;
  if (node.kind === 'literal' && node.token.kind === 'string')
    return decodeByteText(node.token.text);
  if (node.kind === 'unary' && node.operator === '-')
    return -Number(findComponent(context, node.operand));
  return (
    (node.kind === 'literal' ? parseFloatLiteral(node.token.text)?.value : undefined) ??
    findConstant(context, bindExpression(context, node).code)
  );
}

/** The default is the initializer's value if that is a constant. */
export function describeField(outer: Context, field: FieldSymbol): PropertyDeclaration {
  const context = { ...outer, scope: field.membership.owner.scope, isUnevaluated: true };
  const components =
    attempt(context, () =>
      listComponentNodes(context, field.node?.initializer?.arguments ?? []).map((node) =>
        findComponent(context, node),
      ),
    ) ?? [];
  const [x = 0, y = 0, z = 0, alpha = components.length > 0 ? 1 : 0] = components.map(
    (component) => (Number.isFinite(Number(component)) ? Number(component) : 0),
  );
  const valueType = findValueType(context, field.type);
  if (valueType === 'element') return { type: 'element', default: null };
  if (valueType === 'vector') return { type: 'vector3', default: { x, y, z } };
  if (valueType === 'color')
    return { type: 'color', default: formatColor({ r: x, g: y, b: z, a: alpha }) };
  if (valueType === 'boolean') return { type: 'boolean', default: x !== 0 };
  if (valueType === 'text') {
    const alias = field.node?.type.kind === 'namedType' ? field.node.type.name.last.text : '';
    return (
      PICKERS.get(alias) ?? {
        type: alias === 'TagName' ? 'tag' : 'text',
        default: typeof components[0] === 'string' ? components[0] : '',
      }
    );
  }
  if (valueType)
    return {
      type: 'number',
      default: valueType === 'integer' ? Math.trunc(x) : x,
      isInteger: valueType === 'integer',
    };
  const enumerators = listEnumerators(field);
  const initial =
    enumerators.find(({ value }) => value.kind === 'constant' && Number(value.value) === x) ??
    enumerators[0];
  return { type: 'option', options: enumerators.map(({ name }) => name), default: initial.name };
}

/** Overwrites `field` with its stored value, if it has one. */
export function applyFieldValue(
  context: Context,
  field: FieldSymbol,
  script: Expression,
  element: Expression,
  fieldValues: Expression,
): Expression {
  const read = callLibrary(
    'readScriptField',
    fieldValues,
    createConstant(field.name),
    createConstant(findStoredType(context, field) ?? null),
  );
  const createList = (elements: Expression[]): Expression => ({
    kind: 'arrayLiteral',
    storage: 'any',
    elements,
  });
  const enumerators = listEnumerators(field);
  const isEnum = enumerators.length > 0;
  const effects: Expression[] = [];
  const stored = captureValue(
    isEnum
      ? callExternal(
          createList(enumerators.map(({ name }) => createConstant(name))),
          'indexOf',
          read,
        )
      : read,
    effects,
  );
  const raw =
    findValueType(context, field.type) === 'element'
      ? callLibrary('findElement', stored, element)
      : stored;
  const value = isEnum
    ? readElement(createList(enumerators.map((enumerator) => enumerator.value)), stored)
    : importValue(context, raw, field.type).code;
  const isSet = isEnum
    ? createComparison('>=', stored, createConstant(0))
    : compareWithNull('!=', stored);
  return createSequence(
    effects,
    createConditional(isSet, createAssignment(readField(script, field.member), value), NULL),
  );
}
