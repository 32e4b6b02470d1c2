import type { Lexer, LexicalGrammar, Token } from '../../syntax/Lexer';
import { Preprocessor } from './Preprocessor';
import { StringScanner } from './StringScanner';

export const KEYWORDS =
  `abstract as base bool break byte case catch char checked class const continue decimal default
  delegate do double else enum event explicit extern false finally fixed float for foreach goto if implicit in int
  interface internal is lock long namespace new null object operator out override params private protected public
  readonly ref return sbyte sealed short sizeof stackalloc static string struct switch this throw true try typeof uint
  ulong unchecked unsafe ushort using virtual void volatile while`.split(/\s+/);

const KEYWORD_SET = new Set(KEYWORDS);
const PUNCTUATORS = new Set(
  '{ } [ ] ( ) . , : ; + - * / % & | ^ ! ~ = < > ? ?? ??= :: ++ -- && || -> == != <= += -= *= /= %= &= |= ^= << <<= => ..'.split(
    ' ',
  ),
);

function scanVerbatimIdentifier(lexer: Lexer): Token | null {
  const start = lexer.offset++;
  const name = lexer.source[start] === '@' ? lexer.scanIdentifier() : null;
  if (name === null) lexer.offset = start;
  return name === null ? null : lexer.createToken('identifier', name, start);
}

/** The grammar has the state of one file's directives. */
export function createLexicalGrammar(): LexicalGrammar {
  const preprocessor = new Preprocessor();
  const strings = new StringScanner();
  return {
    keywords: KEYWORD_SET,
    punctuators: PUNCTUATORS,
    escapePattern: /['"\\0abefnrtv]|x[\da-fA-F]{1,4}|u[\da-fA-F]{4}|U[\da-fA-F]{8}/y,
    numberPattern: /0[xX]\w+|(\d[\d_]*(\.\d[\d_]*)?|\.\d[\d_]*)([eE][+-]?\d+)?\w*/y,
    specialStarts: '#@$"',
    scanSpecial: (lexer) =>
      lexer.source[lexer.offset] === '#'
        ? preprocessor.scanDirective(lexer)
        : (strings.scanString(lexer) ?? scanVerbatimIdentifier(lexer)),
  };
}
