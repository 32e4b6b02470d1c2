import { DiagnosticList } from '../../diagnostics/DiagnosticList';
import { createConstant } from '../../ir/builders';
import type { ArithmeticOperator, ComparisonOperator } from '../../ir/nodes';
import { createArithmetic, createComparison } from '../../ir/operations';
import { C_PRECEDENCES, parseBinaryExpression } from '../../syntax/parseBinaryExpression';
import { isSymbol } from '../../syntax/TokenCursor';
import { CompileError } from '../CompileError';
import type { MacroExpander } from './MacroExpander';
import { parseIntegerLiteral } from './numberLiterals';
import { Parser } from './Parser';
import type { CppToken } from './tokens';

function applyOperator(operator: string, left: bigint, right: bigint): bigint {
  if (operator === '&&') return left && right ? 1n : 0n;
  if (operator === '||') return left || right ? 1n : 0n;
  const operands = [createConstant(left), createConstant(right)] as const;
  const result = /^([=!<>]=|[<>])$/.test(operator)
    ? createComparison(operator as ComparisonOperator, ...operands)
    : createArithmetic(operator as ArithmeticOperator, 'int64', ...operands);
  return result.kind === 'constant' ? BigInt(result.value ?? 0) : 0n;
}

function parseCondition(parser: Parser): bigint {
  const parseOperand = (): bigint =>
    parser.parseNested(() => {
      if (parser.accept('!')) return parseOperand() ? 0n : 1n;
      if (parser.accept('-')) return -parseOperand();
      if (parser.accept('(')) {
        const value = parseCondition(parser);
        parser.require(')');
        return value;
      }
      const { kind, text } = parser.advance();
      if (kind === 'identifier' || kind === 'keyword') return text === 'true' ? 1n : 0n;
      return parseIntegerLiteral(text)?.value ?? parser.fail('expectedExpression');
    });
  return parseBinaryExpression(parser, {
    precedences: C_PRECEDENCES,
    parseOperand,
    finishBinary: (operator, left, parseRight) => applyOperator(operator, left, parseRight()),
  });
}

/** Evaluates the `operands` of the `#if` or `#elif` at `directive`. */
export function evaluateDirectiveCondition(
  directive: CppToken,
  operands: CppToken[],
  expander: MacroExpander,
): boolean {
  const tokens: CppToken[] = [];
  for (let index = 0; index < operands.length; index++) {
    if (!isSymbol(operands[index], 'defined')) {
      tokens.push(operands[index]);
      continue;
    }
    const isParenthesized = operands[index + 1]?.text === '(';
    const name = operands[index + (isParenthesized ? 2 : 1)]?.text;
    tokens.push({ ...directive, kind: 'number', text: expander.macros.has(name) ? '1' : '0' });
    index += isParenthesized ? 3 : 1;
  }
  const parser = new Parser(
    [...expander.expand(tokens), { ...directive, kind: 'end', text: '' }],
    new DiagnosticList(),
  );
  const value = parser.attempt(() => parseCondition(parser));
  if (value === null || !parser.isAtEnd) throw new CompileError(directive, 'constantRequired');
  return value !== 0n;
}
