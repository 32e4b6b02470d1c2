import type { ExpressionType } from '../../../blocks/declarations/BlockDeclaration';
import type { OperatorKey } from '../../../blocks/declarations/operatorBlocks';
import type { Dialect, InfixKey, NumericType } from './Dialect';
import type { PrintedExpression } from './printedExpression';
import {
  castNumber,
  createPrimary,
  fillTemplate,
  narrowNumber,
  PRECEDENCE,
  printNumber,
  printOperand,
} from './printedExpression';

const INFIX_OPERATORS: Record<InfixKey, [symbol: string, precedence: number]> = {
  or: ['||', PRECEDENCE.or],
  and: ['&&', PRECEDENCE.and],
  equal: ['==', PRECEDENCE.equality],
  notEqual: ['!=', PRECEDENCE.equality],
  less: ['<', PRECEDENCE.relation],
  lessOrEqual: ['<=', PRECEDENCE.relation],
  greater: ['>', PRECEDENCE.relation],
  greaterOrEqual: ['>=', PRECEDENCE.relation],
  add: ['+', PRECEDENCE.sum],
  subtract: ['-', PRECEDENCE.sum],
  join: ['+', PRECEDENCE.sum],
  addVectors: ['+', PRECEDENCE.sum],
  subtractVectors: ['-', PRECEDENCE.sum],
  multiply: ['*', PRECEDENCE.product],
  divide: ['/', PRECEDENCE.product],
  remainder: ['%', PRECEDENCE.product],
  scaleVector: ['*', PRECEDENCE.product],
};

/** With integer operands alone, these would truncate, overflow, fail on 0 or select another overload. */
const FLOATING_POINT_KEYS = new Set<OperatorKey>([
  'multiply',
  'divide',
  'remainder',
  'min',
  'max',
  'abs',
  'floor',
  'ceil',
]);
const COMPONENT_KEYS = new Set<OperatorKey>([
  'getVectorX',
  'getVectorY',
  'getVectorZ',
  'getVectorLength',
]);

export interface Operation {
  key: OperatorKey;
  type: ExpressionType;
  operandType: ExpressionType;
  operands: PrintedExpression[];
}

function negate(operand: PrintedExpression): PrintedExpression {
  return { text: `!${printOperand(operand, PRECEDENCE.unary)}`, precedence: PRECEDENCE.unary };
}

function isExactForIntegers(key: OperatorKey, [left, right]: PrintedExpression[]): boolean {
  if (key === 'remainder') return !!right.isLiteral && right.text !== '0';
  // The product is NaN unless both operands are literals.
  return (
    key === 'multiply' && printNumber(Number(left.text) * Number(right.text)).numericType === 'int'
  );
}

function adaptOperands(
  dialect: Dialect,
  { key, operandType, operands }: Operation,
): PrintedExpression[] {
  const [first, ...others] = operands;
  if (
    FLOATING_POINT_KEYS.has(key) &&
    operands.every(({ numericType }) => numericType === 'int') &&
    !isExactForIntegers(key, operands)
  ) {
    const widenedIndex = others[0]?.isLiteral ? 1 : 0;
    return operands.map((operand, index) =>
      index === widenedIndex ? castNumber(dialect, operand, 'double') : operand,
    );
  }
  if (key === 'scaleVector')
    return [first, narrowNumber(dialect, others[0], dialect.componentType)];
  const needsTextObject =
    operandType === 'text' && first.isLiteral && (!(key in INFIX_OPERATORS) || others[0].isLiteral);
  return needsTextObject
    ? [createPrimary(fillTemplate(dialect.textObject, [first])), ...others]
    : operands;
}

function getWidestType(operands: PrintedExpression[]): NumericType | undefined {
  return (['double', 'float', 'int'] as const).find((type) =>
    operands.some(({ numericType }) => numericType === type),
  );
}

export function printOperator(dialect: Dialect, operation: Operation): PrintedExpression {
  const { key, type, operandType } = operation;
  const operands = adaptOperands(dialect, operation);
  if (key === 'not') return negate(operands[0]);
  if (dialect.textEquality && operandType === 'text' && (key === 'equal' || key === 'notEqual')) {
    const equality = createPrimary(fillTemplate(dialect.textEquality, operands));
    return key === 'equal' ? equality : negate(equality);
  }
  const template = dialect.operators[key];
  if (template) {
    const numericType =
      type === 'integer'
        ? 'int'
        : type !== 'number'
          ? undefined
          : COMPONENT_KEYS.has(key)
            ? dialect.componentType
            : 'double';
    return createPrimary(fillTemplate(template, operands), numericType);
  }
  const [symbol, precedence] = INFIX_OPERATORS[key as InfixKey];
  const isAssociative = key === 'and' || key === 'or';
  return {
    text: `${printOperand(operands[0], precedence)} ${symbol} ${printOperand(operands[1], isAssociative ? precedence : precedence + 1)}`,
    precedence,
    numericType: type === 'number' ? getWidestType(operands) : undefined,
  };
}
