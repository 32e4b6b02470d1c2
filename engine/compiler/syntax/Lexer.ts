import type { MessageParameters } from '../../i18n/messages';
import type { DiagnosticCode, DiagnosticList } from '../diagnostics/DiagnosticList';
import type { SourceFile, Span } from '../diagnostics/SourceFile';

export interface Token extends Span {
  /** A `special` token comes from `scanSpecial`, and its language defines what else it holds. */
  kind:
    'identifier' | 'keyword' | 'punctuator' | 'number' | 'string' | 'character' | 'special' | 'end';
  /** The spelling, or for a string or character the decoded content. */
  text: string;
}

export interface LexicalGrammar {
  keywords: ReadonlySet<string>;
  /**
   * At most three characters each. Leave out `>=`, `>>` and the like: `peekOperator` joins them,
   * so that `>` can also close type arguments.
   */
  punctuators: ReadonlySet<string>;
  /** A sticky pattern for what follows a backslash in a literal. */
  escapePattern: RegExp;
  /** A sticky pattern for a number with its suffix. The parser interprets the spelling. */
  numberPattern: RegExp;
  /** The characters at which `scanSpecial` is tried first. */
  specialStarts?: string;
  /** Advances `lexer.offset` and returns a token or `skip`, or returns null to decline. */
  scanSpecial?(lexer: Lexer): Token | 'skip' | null;
}

const SIMPLE_ESCAPES = new Map(
  Object.entries({
    a: '\x07',
    b: '\b',
    e: '\x1b',
    f: '\f',
    n: '\n',
    r: '\r',
    s: ' ',
    t: '\t',
    v: '\v',
  }),
);
const TRIVIA = /\s+|\/\/[^\r\n]*/y;
/** Any letter beyond ASCII is allowed, but not the spaces, quotes and signs that keyboards insert. */
const IDENTIFIER =
  /[A-Za-z_\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u1fff\u3040-\ud7ff][\w\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u1fff\u3040-\ud7ff]*/y;

function decodeEscape(escape: string): string {
  if (/^[0-7]/.test(escape)) return String.fromCharCode(parseInt(escape, 8));
  if (escape.length === 1) return SIMPLE_ESCAPES.get(escape) ?? escape;
  return String.fromCodePoint(Math.min(parseInt(escape.slice(1), 16), 0x10ffff));
}

/** The lexer of the languages with C syntax. It reports a bad character and goes on. */
export class Lexer {
  readonly source: string;
  offset = 0;

  constructor(
    readonly file: SourceFile,
    private readonly grammar: LexicalGrammar,
    private readonly diagnostics: DiagnosticList,
  ) {
    this.source = file.source;
  }

  /** The last token has the kind `end`. */
  scanAllTokens(): Token[] {
    const tokens = [this.scanToken()];
    while (tokens[tokens.length - 1].kind !== 'end') tokens.push(this.scanToken());
    return tokens;
  }

  scanToken(): Token {
    for (;;) {
      this.skipTrivia();
      const start = this.offset;
      if (start >= this.source.length) return this.createToken('end', '', start);
      const isSpecial = this.grammar.specialStarts?.includes(this.source[start]);
      const token =
        (isSpecial ? this.grammar.scanSpecial?.(this) : null) ?? this.scanOrdinaryToken();
      if (token !== 'skip') return token;
    }
  }

  /** Advances past a match of the sticky `pattern` at the current offset, and returns it. */
  match(pattern: RegExp): string | null {
    const start = this.offset;
    pattern.lastIndex = start;
    if (!pattern.test(this.source)) return null;
    this.offset = pattern.lastIndex;
    return this.source.slice(start, this.offset);
  }

  scanIdentifier(): string | null {
    return this.match(IDENTIFIER);
  }

  /** Decodes the escape sequence whose backslash is at the current offset. */
  scanEscape(): string {
    const start = this.offset++;
    const escape = this.match(this.grammar.escapePattern);
    if (escape === null) this.reportError(start, 'invalidEscape');
    return escape === null ? '' : decodeEscape(escape);
  }

  createToken(kind: Token['kind'], text: string, start: number): Token {
    return { kind, text, start, end: this.offset };
  }

  reportError(start: number, code: DiagnosticCode, parameters?: MessageParameters): void {
    this.diagnostics.reportError(this.file, { start, end: this.offset }, code, parameters);
  }

  skipTrivia(): void {
    for (;;) {
      const code = this.source.charCodeAt(this.offset);
      const isOrdinaryAscii = code > 0x20 && code < 0x80 && code !== 0x2f;
      if (isOrdinaryAscii) return;
      if (this.match(TRIVIA) !== null) continue;
      const start = this.offset;
      if (!this.source.startsWith('/*', start)) return;
      const end = this.source.indexOf('*/', start + 2);
      this.offset = end < 0 ? this.source.length : end + 2;
      if (end < 0) this.reportError(start, 'expectedToken', { token: '*/' });
    }
  }

  private scanOrdinaryToken(): Token | 'skip' {
    const { source, grammar, offset: start } = this;
    const word = this.scanIdentifier();
    if (word !== null)
      return this.createToken(grammar.keywords.has(word) ? 'keyword' : 'identifier', word, start);
    const character = source[start];
    if (character === '"' || character === "'") return this.scanQuoted(character);
    const number =
      character === '.' || (character >= '0' && character <= '9')
        ? this.match(grammar.numberPattern)
        : null;
    if (number !== null) return this.createToken('number', number, start);
    for (let length = 3; length > 0; length--) {
      const text = source.slice(start, start + length);
      if (!grammar.punctuators.has(text)) continue;
      this.offset += text.length;
      return this.createToken('punctuator', text, start);
    }
    this.offset++;
    this.reportError(start, 'unexpectedToken', { token: character });
    return 'skip';
  }

  private scanQuoted(quote: string): Token {
    const start = this.offset++;
    let text = '';
    for (;;) {
      const character = this.source[this.offset];
      if (character === undefined || character === '\n' || character === '\r') {
        this.reportError(start, 'unterminatedLiteral');
        break;
      }
      if (character === '\\') {
        text += this.scanEscape();
        continue;
      }
      this.offset++;
      if (character === quote) break;
      text += character;
    }
    return this.createToken(quote === '"' ? 'string' : 'character', text, start);
  }
}
