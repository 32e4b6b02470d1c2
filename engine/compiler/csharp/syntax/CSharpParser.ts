import { ERROR_VALUE } from '../../classModel/binding/operands';
import type {
  ExpressionSyntax,
  FunctionBody,
  Identifier,
  PatternSyntax,
  StatementSyntax,
} from '../../classModel/syntaxTree';
import type { Token } from '../../syntax/Lexer';
import { TokenCursor } from '../../syntax/TokenCursor';
import { parseBinary, parseExpression, parseUnary } from './parseExpression';
import { parsePattern } from './parsePattern';
import { parseStatement } from './parseStatement';

/** What the statements of one function have shown so far. */
export interface FunctionFacts {
  isIterator: boolean;
  returnsValue: boolean;
  hasAwait?: boolean;
}

/** The grammar rules are free functions in this directory, which recurse through this class. */
export class CSharpParser extends TokenCursor {
  facts: FunctionFacts = { isIterator: false, returnsValue: false };
  /** In members that the compiler writes, `helpers.Name(…)` is a `helperCall`. */
  isSynthesized = false;

  parseExpression(): ExpressionSyntax {
    return this.parseNested(() => parseExpression(this));
  }

  /** Parses `keyword` and an expression. If they are not typed yet, the result binds as an error. */
  parseExpressionAfter(keyword: string): ExpressionSyntax {
    if (this.requireUnlessUnfinished(keyword)) return this.parseExpression();
    return { kind: 'custom', bind: () => ERROR_VALUE, ...this.getSpanFrom(this.peek(-1).end) };
  }

  /** Parses operators of at least `minimumPrecedence`, and so no lambda, assignment or `?:`. */
  parseBinary(minimumPrecedence = 0): ExpressionSyntax {
    return parseBinary(this, minimumPrecedence);
  }

  parseUnary(): ExpressionSyntax {
    return this.parseNested(() => parseUnary(this));
  }

  parsePattern(): PatternSyntax {
    return this.parseNested(() => parsePattern(this));
  }

  parseStatement(): StatementSyntax {
    return this.parseNested(() => parseStatement(this));
  }

  parseBlock(): StatementSyntax {
    const { start } = this.current;
    const statements = this.parseNested(() => this.parseBraced(() => this.parseStatement()));
    return { kind: 'block', statements, ...this.getSpanFrom(start) };
  }

  /** Parses a block or an expression as the body of a function of its own. */
  parseFunctionBody(): { body: FunctionBody; isIterator: boolean } {
    const outerFacts = this.facts;
    const facts = (this.facts = { isIterator: false, returnsValue: false });
    try {
      const body = this.isAt('{')
        ? this.parseBraced(() => this.parseStatement())
        : this.parseExpression();
      return { body, isIterator: facts.isIterator };
    } finally {
      this.facts = outerFacts;
    }
  }

  parseName(): Identifier {
    const { text, start, end } = this.requireIdentifier();
    return { text, start, end };
  }

  isAtIdentifier(distance = 0): boolean {
    return this.peek(distance).kind === 'identifier';
  }

  /** Returns the distance of the token after the parenthesis that closes the one at `distance`. */
  findEndOfParentheses(distance: number): number {
    let depth = 0;
    let end = distance;
    do {
      depth += Number(this.isAt('(', end)) - Number(this.isAt(')', end));
      end++;
    } while (
      depth > 0 &&
      this.peek(end).kind !== 'end' &&
      !this.isAt(';', end) &&
      !this.isAt('{', end)
    );
    return end;
  }

  /** Returns a parser for the tokens inside an interpolated string. */
  createInnerParser(tokens: readonly Token[]): CSharpParser {
    return Object.assign(new CSharpParser(tokens, this.file, this.diagnostics), {
      depth: this.depth,
      facts: this.facts,
      isSynthesized: this.isSynthesized,
    });
  }
}
