import type { ExpressionType } from '../../blocks/declarations/BlockDeclaration';
import type { OperatorKey } from '../../blocks/declarations/operatorBlocks';
import { toExpressionType } from '../../blocks/valueTypes';
import { findFunction } from '../../catalog/gameplay/gameplayCatalog';
import { parseColor } from '../../math/color';
import type { Vector3 } from '../../project/primitives';
import type { CheckedExpression } from './checkedNodes';

const CONVERSION_KEYS: Partial<Record<ExpressionType, string>> = {
  number: 'convertToNumber',
  text: 'convertToText',
  boolean: 'convertToBoolean',
};

export function createCheckedConstant(value: number | boolean | string): CheckedExpression {
  const type =
    typeof value === 'string' ? 'text' : typeof value === 'number' ? 'number' : 'boolean';
  return { kind: 'constant', type, value };
}

export function createOperation(
  key: OperatorKey,
  type: ExpressionType,
  ...operands: CheckedExpression[]
): CheckedExpression {
  return { kind: 'operator', key, type, operands };
}

export function createVectorConstant({ x, y, z }: Vector3): CheckedExpression {
  return createOperation('makeVector', 'vector', ...[x, y, z].map(createCheckedConstant));
}

/** Three decimals identify an 8-bit component, and read well in printed source. */
export function createColorConstant(text: string): CheckedExpression {
  const { r, g, b, a } = parseColor(text);
  return createOperation(
    'makeColor',
    'color',
    ...[r, g, b, a].map((component) => createCheckedConstant(Number(component.toFixed(3)))),
  );
}

export function createGameplayCall(
  key: string,
  ...operands: CheckedExpression[]
): CheckedExpression {
  const declaration = findFunction(key);
  if (!declaration) throw new Error(`The gameplay catalog has no function with key: ${key}`);
  return {
    kind: 'gameplayCall',
    declaration,
    operands,
    type: toExpressionType(declaration.returns ?? 'any'),
  };
}

/** The value that a custom block gives if it ends without a `return`. */
export function createDefaultValue(type: ExpressionType): CheckedExpression {
  if (type === 'vector') return createVectorConstant({ x: 0, y: 0, z: 0 });
  if (type === 'element') return { kind: 'constant', type, value: null };
  return createCheckedConstant(type === 'text' ? '' : type === 'boolean' ? false : 0);
}

/** The caller has checked that the operand's type is assignable to `type`. */
export function convertExpression(
  operand: CheckedExpression,
  type: ExpressionType,
): CheckedExpression {
  if (operand.type === type) return operand;
  if (type === 'integer') {
    const number = convertExpression(operand, 'number');
    const isInteger = number.kind === 'constant' && number.value === (Number(number.value) | 0);
    return isInteger ? { ...number, type } : { kind: 'convert', type, operand: number };
  }
  const conversionKey = CONVERSION_KEYS[type];
  if (!conversionKey || (type === 'number' && operand.type === 'integer'))
    return { kind: 'convert', type, operand };
  return createGameplayCall(conversionKey, convertExpression(operand, 'any'));
}
