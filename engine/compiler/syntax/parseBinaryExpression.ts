import type { Span } from '../diagnostics/SourceFile';
import type { TokenCursor } from './TokenCursor';

/** The binary operators of C. Levels are 10 apart, so that a language can insert its own. */
export const C_PRECEDENCES: ReadonlyMap<string, number> = new Map(
  ['||', '&&', '|', '^', '&', '== !=', '< > <= >=', '<< >>', '+ -', '* / %'].flatMap(
    (operators, index) =>
      operators.split(' ').map((operator): [string, number] => [operator, (index + 1) * 10]),
  ),
);

export const ASSIGNMENT_OPERATORS: ReadonlySet<string> = new Set(
  '= += -= *= /= %= &= |= ^= <<= >>= >>>= ??='.split(' '),
);

export interface BinaryGrammar<Node> {
  precedences: ReadonlyMap<string, number>;
  parseOperand(): Node;
  /** The cursor is after `operator`. Call `parseRight`, unless a type or a pattern follows. */
  finishBinary(operator: string, left: Node, parseRight: () => Node, operatorSpan: Span): Node;
}

/** Parses left-associative operators of at least `minimumPrecedence`. */
export function parseBinaryExpression<Node>(
  cursor: TokenCursor,
  grammar: BinaryGrammar<Node>,
  minimumPrecedence = 0,
): Node {
  const { depth } = cursor;
  let left = grammar.parseOperand();
  for (;;) {
    const { text, tokenCount } = cursor.peekOperator();
    const precedence = grammar.precedences.get(text);
    if (precedence === undefined || precedence < minimumPrecedence) break;
    const { start } = cursor.current;
    cursor.enterLevel();
    cursor.index += tokenCount;
    left = grammar.finishBinary(
      text,
      left,
      () => parseBinaryExpression(cursor, grammar, precedence + 1),
      cursor.getSpanFrom(start),
    );
  }
  cursor.depth = depth;
  return left;
}
