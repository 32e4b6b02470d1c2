import type { ExpressionSyntax, StatementSyntax } from '../../classModel/syntaxTree';
import { parseParenthesized } from '../../syntax/parseCommonStatement';
import { bindYield } from '../binding/switches';
import type { SwitchSyntax } from './javaNodes';
import type { JavaParser } from './JavaParser';
import { parseConditional } from './parseExpression';
import { recordUnreachableStatement } from './reachability';

/** Parses `value;` as the result of a switch expression. */
export function parseYieldedValue(parser: JavaParser): StatementSyntax {
  const value = parser.parseExpression();
  parser.expect(';');
  return {
    kind: 'custom',
    start: value.start,
    end: value.end,
    bind: (binder) => bindYield(binder, value),
  };
}

function parseLabel(parser: JavaParser): ExpressionSyntax {
  const label = parseConditional(parser);
  if (parser.current.kind === 'identifier' || label.kind === 'call')
    parser.failUnsupported('case Type name', label);
  return label;
}

function parseSection(parser: JavaParser, isExpression: boolean): SwitchSyntax['sections'][number] {
  const { start } = parser.current;
  const isDefault = parser.accept('default');
  if (!isDefault) parser.require('case');
  const labels = isDefault ? [] : parser.parseSeparated(',', () => parseLabel(parser));
  const isArrow = parser.accept('->');
  const statements: StatementSyntax[] = [];
  if (isArrow)
    statements.push(
      isExpression && !parser.isAt('{') && !parser.isAt('throw')
        ? parseYieldedValue(parser)
        : parser.parseStatement(),
    );
  else parser.expect(':');
  while (
    !isArrow &&
    !parser.isAtEnd &&
    !['case', 'default', '}'].some((text) => parser.isAt(text))
  ) {
    const statement = parser.parseWithRecovery(() => parser.parseStatement());
    if (statement) statements.push(statement);
  }
  recordUnreachableStatement(parser, statements);
  return { labels, isDefault, isArrow, statements, ...parser.getSpanFrom(start) };
}

export function parseSwitch(parser: JavaParser, isExpression: boolean): SwitchSyntax {
  const { start } = parser.advance();
  const operand = parseParenthesized(parser, () => parser.parseExpression());
  return {
    operand,
    sections: parser.parseBraced(() => parseSection(parser, isExpression)),
    ...parser.getSpanFrom(start),
  };
}
