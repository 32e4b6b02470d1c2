import type { PropertyDeclaration } from '../../../catalog/propertyDeclarations';
import { readField } from '../../ir/builders';
import type { ConstantValue, Expression } from '../../ir/nodes';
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
import type { InspectorField } from '../../scriptClasses/inspectorFields';
import {
  findStoredType,
  describeValueField,
  applyStoredValue,
} from '../../scriptClasses/inspectorFields';

function listEnumerators({ type }: FieldSymbol): { name: string; value: Expression }[] {
  return type.kind === 'enum'
    ? [...type.symbol.scope.symbols].flatMap(([name, symbol]) =>
        symbol.kind === 'value' ? [{ name, value: symbol.getOperand().code }] : [],
      )
    : [];
}

function getInspectorField(context: Context, field: FieldSymbol): InspectorField {
  return {
    name: field.name,
    valueType: findValueType(context, field.type),
    optionNames: listEnumerators(field).map(({ name }) => name),
  };
}

/** Lists the fields that the inspector shows, those of base classes first. */
export function listInspectorFields(context: Context, script: ClassSymbol): FieldSymbol[] {
  const isShown = (field: FieldSymbol) =>
    field.membership.access === 'public' &&
    !field.type.isConst &&
    field.type.kind !== 'reference' &&
    findStoredType(getInspectorField(context, field));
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
  const valueType = findValueType(context, field.type);
  // An alias of `std::string`, such as `PrefabName`, selects a picker.
  const alias = field.node?.type.kind === 'namedType' ? field.node.type.name.last.text : '';
  if (valueType)
    return describeValueField(valueType, components, (name) => alias === `${name}Name`);
  const enumerators = listEnumerators(field);
  const initial =
    enumerators.find(
      ({ value }) =>
        value.kind === 'constant' && Number(value.value) === Number(components[0] ?? 0),
    ) ?? enumerators[0];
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
  const target = {
    place: readField(script, field.member),
    optionValues: listEnumerators(field).map(({ value }) => value),
    importValue: (code: Expression) => importValue(context, code, field.type).code,
  };
  return applyStoredValue(getInspectorField(context, field), target, element, fieldValues);
}
