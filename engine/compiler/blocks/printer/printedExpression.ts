import type { Dialect, NumericType, Template } from './Dialect';

export const PRECEDENCE = {
  or: 1,
  and: 2,
  equality: 3,
  relation: 4,
  sum: 5,
  product: 6,
  unary: 7,
  primary: 8,
};

export interface PrintedExpression {
  text: string;
  precedence: number;
  /** The static type of a number in the printed language. */
  numericType?: NumericType;
  isLiteral?: boolean;
}

export function createPrimary(text: string, numericType?: NumericType): PrintedExpression {
  return { text, precedence: PRECEDENCE.primary, numericType };
}

/** Parenthesizes an operand that binds less tightly than `precedence`. */
export function printOperand(operand: PrintedExpression, precedence: number): string {
  return operand.precedence < precedence ? `(${operand.text})` : operand.text;
}

export function fillTemplate(template: Template, operands: readonly PrintedExpression[]): string {
  return template.replace(/\$(\d)(?=([.[]?))/g, (_, index: string, nextCharacter: string) =>
    printOperand(operands[Number(index)], nextCharacter ? PRECEDENCE.primary : 0),
  );
}

export function printNumber(value: number): PrintedExpression {
  const isInteger = value === (value | 0);
  const text = isInteger || /[.e]/.test(String(value)) ? String(value) : `${value}.0`;
  return {
    text,
    precedence: value < 0 ? PRECEDENCE.unary : PRECEDENCE.primary,
    numericType: isInteger ? 'int' : 'double',
    isLiteral: true,
  };
}

/** Gives a literal the suffix of `type`, and any other number a cast. */
export function castNumber(
  dialect: Dialect,
  operand: PrintedExpression,
  type: NumericType,
): PrintedExpression {
  if (operand.numericType === type) return operand;
  if (operand.isLiteral && type !== 'int')
    return { ...operand, text: operand.text + (type === 'float' ? 'f' : '.0'), numericType: type };
  const isPrefix = dialect.cast.startsWith('(');
  const text = fillTemplate(dialect.cast, [
    createPrimary(type),
    isPrefix ? createPrimary(printOperand(operand, PRECEDENCE.unary)) : operand,
  ]);
  return { text, precedence: isPrefix ? PRECEDENCE.unary : PRECEDENCE.primary, numericType: type };
}

/** Casts only where the language would refuse the implicit conversion to `type`. */
export function narrowNumber(
  dialect: Dialect,
  operand: PrintedExpression,
  type: NumericType,
): PrintedExpression {
  return type === 'float' && operand.numericType === 'double'
    ? castNumber(dialect, operand, type)
    : operand;
}
