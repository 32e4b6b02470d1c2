import type { DiagnosticList } from '../../diagnostics/DiagnosticList';
import type { SourceFile } from '../../diagnostics/SourceFile';
import type { LexicalGrammar, Token } from '../../syntax/Lexer';
import { Lexer } from '../../syntax/Lexer';
import { encodeByteText } from '../library/byteStrings';

/** The `text` of a string or character token has one code unit per UTF-8 byte. */
export interface CppToken extends Token {
  file: SourceFile;
  isAtLineStart: boolean;
  hasSpaceBefore: boolean;
}

export const PRELUDE_PATH = '<library>';

export function isPreludeToken(token: CppToken): boolean {
  return token.file.path === PRELUDE_PATH;
}

export const KEYWORDS: ReadonlySet<string> = new Set(
  `alignas alignof asm auto bool break case catch char char16_t char32_t class const const_cast constexpr continue decltype
  default delete do double dynamic_cast else enum explicit extern false float for friend goto if inline int long mutable
  namespace new noexcept nullptr operator private protected public register reinterpret_cast return short signed sizeof static
  static_assert static_cast struct switch template this thread_local throw true try typedef typeid typename union unsigned using
  virtual void volatile wchar_t while __int128`.split(/\s+/),
);

const ALTERNATIVE_SPELLINGS = new Map(
  Object.entries({
    and: '&&',
    or: '||',
    not: '!',
    xor: '^',
    bitand: '&',
    bitor: '|',
    compl: '~',
    not_eq: '!=',
    and_eq: '&=',
    or_eq: '|=',
    xor_eq: '^=',
  }),
);

function scanQuotedBytes(lexer: Lexer): Token {
  const start = lexer.offset;
  const quote = lexer.source[lexer.offset++];
  let text = '';
  for (;;) {
    text += encodeByteText(lexer.match(quote === '"' ? /[^"\\\r\n]*/y : /[^'\\\r\n]*/y) ?? '');
    if (lexer.match(/\\\r?\n/y) !== null) continue;
    if (lexer.source[lexer.offset] !== '\\') break;
    const isCodePoint = /[uU]/.test(lexer.source[lexer.offset + 1] ?? '');
    text += isCodePoint ? encodeByteText(lexer.scanEscape()) : lexer.scanEscape();
  }
  if (lexer.source[lexer.offset] === quote) lexer.offset++;
  else lexer.reportError(start, 'unterminatedLiteral');
  return lexer.createToken(quote === '"' ? 'string' : 'character', text, start);
}

function scanSpecial(lexer: Lexer): Token | 'skip' | null {
  const start = lexer.offset;
  const character = lexer.source[start];
  if (character === '"' || character === "'") return scanQuotedBytes(lexer);
  if (character === '\\') return lexer.match(/\\[ \t]*\r?\n/y) === null ? null : 'skip';
  const rawLiteral = lexer.match(/R"([^()\s\\]{0,16})\([^]*?\)\1"/y);
  if (rawLiteral === null) return null;
  const content = rawLiteral.slice(rawLiteral.indexOf('(') + 1, rawLiteral.lastIndexOf(')'));
  return lexer.createToken('string', encodeByteText(content.replace(/\r\n/g, '\n')), start);
}

const GRAMMAR: LexicalGrammar = {
  keywords: KEYWORDS,
  punctuators: new Set(
    '{ } [ ] ( ) ; : :: ... ? . .* -> ->* ~ ! + - * / % ^ & | = += -= *= /= %= ^= &= |= == != < > <= && || << <<= ++ -- , # ##'.split(
      ' ',
    ),
  ),
  escapePattern: /[0-7]{1,3}|x[\da-fA-F]{1,2}|u[\da-fA-F]{4}|U[\da-fA-F]{8}|[^sxuU\r\n]/y,
  numberPattern: /\.?\d(?:[eEpP][+-]|'\w|[\w.])*/y,
  specialStarts: '"\'\\R',
  scanSpecial,
};

/** The last token has the kind `end`. */
export function scanTokens(file: SourceFile, diagnostics: DiagnosticList): CppToken[] {
  let previousEnd = 0;
  return new Lexer(file, GRAMMAR, diagnostics)
    .scanAllTokens()
    .map(({ kind, text, start, end }, index) => {
      const gap = file.source.slice(previousEnd, start);
      previousEnd = end;
      const isAtLineStart =
        index === 0 ||
        (gap.includes('\n') && gap.replace(/\\[ \t]*\r?\n|\/\*[^]*?\*\//g, '').includes('\n'));
      const punctuator = kind === 'identifier' ? ALTERNATIVE_SPELLINGS.get(text) : undefined;
      return {
        kind: punctuator ? 'punctuator' : kind,
        text: punctuator ?? text,
        start,
        end,
        file,
        isAtLineStart,
        hasSpaceBefore: gap !== '',
      };
    });
}
