import type { MessageParameters } from '../../i18n/messages';
import type { DiagnosticCode, DiagnosticList } from '../diagnostics/DiagnosticList';
import type { SourceFile, Span } from '../diagnostics/SourceFile';
import type { Token } from './Lexer';

/** The deepest syntax tree. Each link of an operator, member or `else if` chain is one level. */
export const MAX_NESTING_DEPTH = 256;

/** Unwinds the parser to the nearest `parseWithRecovery` or `attempt`. */
class SyntaxFailure {}

const JOINED_OPERATORS = new Set(['>=', '>>', '>>=', '>>>', '>>>=']);

const CLOSING_TOKENS = [')', ']', '}', ';'];

export function isSymbol(token: Token, text: string): boolean {
  return token.text === text && token.kind !== 'string' && token.kind !== 'character';
}

/** A parser's position in a token list whose last token has the kind `end`. */
export class TokenCursor {
  index = 0;
  /** Raised by `enterLevel`. `parseNested` restores it. */
  depth = 0;
  private isAttempting = false;

  constructor(
    readonly tokens: readonly Token[],
    readonly file: SourceFile,
    readonly diagnostics: DiagnosticList,
  ) {}

  get current(): Token {
    return this.tokens[this.index];
  }

  get isAtEnd(): boolean {
    return this.current.kind === 'end';
  }

  peek(distance: number): Token {
    return this.tokens[Math.max(0, Math.min(this.index + distance, this.tokens.length - 1))];
  }

  advance(): Token {
    return this.isAtEnd ? this.current : this.tokens[this.index++];
  }

  /** Tests for a punctuator, a keyword or an identifier that acts as one. */
  isAt(text: string, distance = 0): boolean {
    return isSymbol(distance === 0 ? this.tokens[this.index] : this.peek(distance), text);
  }

  accept(text: string): boolean {
    if (!this.isAt(text)) return false;
    this.index++;
    return true;
  }

  /** Reports a missing token after the previous one, and goes on as if it were there. */
  expect(text: string): void {
    if (this.accept(text)) return;
    const { end } = this.peek(-1);
    this.reportError({ start: end, end }, 'expectedToken', { token: text });
  }

  /** Like `expect`, but abandons the construct. */
  require(text: string): void {
    const { index } = this;
    this.expect(text);
    if (this.index === index) throw new SyntaxFailure();
  }

  /**
   * Like `require`, but before a closing token it only reports the error and returns false. The rest
   * of the construct is then not typed yet, and the editor needs the part that is.
   */
  requireUnlessUnfinished(text: string): boolean {
    if (this.accept(text)) return true;
    if (this.isAtEnd || CLOSING_TOKENS.some((closer) => this.isAt(closer))) this.expect(text);
    else this.require(text);
    return false;
  }

  requireIdentifier(): Token {
    if (this.current.kind === 'identifier') return this.advance();
    return this.fail('expectedIdentifier');
  }

  /** Returns the operator at the cursor, joining `>` with adjacent `>` and `=`. */
  peekOperator(): { text: string; tokenCount: number } {
    const { current } = this;
    let text = current.kind === 'string' || current.kind === 'character' ? '' : current.text;
    let tokenCount = 1;
    while (text[0] === '>') {
      const next = this.peek(tokenCount);
      if (
        next.kind !== 'punctuator' ||
        next.start !== this.peek(tokenCount - 1).end ||
        !JOINED_OPERATORS.has(text + next.text)
      )
        break;
      text += next.text;
      tokenCount++;
    }
    return { text, tokenCount };
  }

  /** The span from the offset `start` to the end of the previous token. */
  getSpanFrom(start: number): Span {
    return { start, end: Math.max(start, this.peek(-1).end) };
  }

  reportError(span: Span, code: DiagnosticCode, parameters?: MessageParameters): void {
    if (this.isAttempting) throw new SyntaxFailure();
    this.diagnostics.reportError(this.file, span, code, parameters);
  }

  /** Reports an error and abandons the construct. */
  fail(code: DiagnosticCode, parameters?: MessageParameters, span: Span = this.current): never {
    this.reportError(span, code, parameters);
    throw new SyntaxFailure();
  }

  /** `construct` is written as in code, such as `goto`, because it is not translated. */
  failUnsupported(construct: string, span: Span = this.current): never {
    this.fail('unsupportedConstruct', { construct }, span);
  }

  enterLevel(): void {
    if (++this.depth > MAX_NESTING_DEPTH) this.fail('nestingTooDeep', { limit: MAX_NESTING_DEPTH });
  }

  /** Every recursive rule of a parser goes through this. */
  parseNested<Node>(parse: () => Node): Node {
    const { depth } = this;
    this.enterLevel();
    const node = parse();
    this.depth = depth;
    return node;
  }

  /** Parses speculatively. On null or any error, rewinds and returns null without reporting. */
  attempt<Node>(parse: () => Node | null): Node | null {
    const { index, isAttempting } = this;
    this.isAttempting = true;
    const node = this.catchFailure(parse);
    this.isAttempting = isAttempting;
    if (node === null) this.index = index;
    return node;
  }

  /** Parses a statement or member. After an error, skips to its end and returns null. */
  parseWithRecovery<Node>(parse: () => Node): Node | null {
    if (this.isAttempting) return parse();
    const { index } = this;
    const node = this.catchFailure(parse);
    if (node === null) this.skipToBoundary(index);
    if (this.index === index) {
      this.reportError(this.current, 'unexpectedToken', { token: this.current.text });
      this.advance();
    }
    return node;
  }

  /** Parses `item, item, …` and the `closer`. */
  parseList<Node>(closer: string, parseItem: () => Node, allowsTrailingComma = false): Node[] {
    const items: Node[] = [];
    if (!this.isAt(closer)) {
      do items.push(parseItem());
      while (this.accept(',') && !(allowsTrailingComma && this.isAt(closer)));
    }
    this.expect(closer);
    return items;
  }

  /** Parses `{ item item … }`, recovering after each item. */
  parseBraced<Node>(parseItem: () => Node): Node[] {
    if (!this.requireUnlessUnfinished('{')) return [];
    const items: Node[] = [];
    while (!this.isAt('}') && !this.isAtEnd) {
      const item = this.parseWithRecovery(parseItem);
      if (item !== null) items.push(item);
    }
    this.expect('}');
    return items;
  }

  private catchFailure<Node>(parse: () => Node): Node | null {
    const { depth } = this;
    try {
      return parse();
    } catch (error) {
      if (!(error instanceof SyntaxFailure)) throw error;
      this.depth = depth;
      return null;
    }
  }

  /** Skips past the `;` or the closing brace that ends the construct begun at `startIndex`. */
  private skipToBoundary(startIndex: number): void {
    const failureIndex = this.index;
    let braceDepth = 0;
    for (this.index = startIndex; !this.isAtEnd; this.index++) {
      if (this.isAt('{')) braceDepth++;
      if (this.isAt('}') && --braceDepth < 0) return;
      if (this.index >= failureIndex && braceDepth === 0 && (this.isAt(';') || this.isAt('}'))) {
        this.index++;
        return;
      }
    }
  }
}
