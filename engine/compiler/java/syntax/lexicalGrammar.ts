import type { TypeRole } from '../../classModel/dialect';
import type { DiagnosticList } from '../../diagnostics/DiagnosticList';
import type { SourceFile } from '../../diagnostics/SourceFile';
import { createDeferringGrammar } from '../../syntax/deferredBodies';
import type { LexicalGrammar, Token } from '../../syntax/Lexer';
import { Lexer } from '../../syntax/Lexer';

export const KEYWORDS =
  `abstract assert boolean break byte case catch char class const continue default do double else enum
  extends false final finally float for goto if implements import instanceof int interface long native new null package
  private protected public return short static strictfp super switch synchronized this throw throws transient true try
  void volatile while`.split(/\s+/);

export const ROLES_BY_KEYWORD = new Map(
  Object.entries<TypeRole>({
    boolean: 'boolean',
    byte: 'int8',
    short: 'int16',
    char: 'char',
    int: 'int32',
    long: 'int64',
    float: 'float32',
    double: 'float64',
  }),
);

const TEXT_BLOCK = /"""[ \t]*\r?\n(?:\\[^]|[^\\])*?"""/y;

/** Strips the common indentation and trailing spaces, and then decodes the escapes. */
function scanTextBlock(lexer: Lexer): Token | null {
  const { source, offset: start } = lexer;
  const block = lexer.match(TEXT_BLOCK);
  if (block === null) return null;
  const lines = block.slice(0, -3).split('\n');
  const indentation = lines
    .slice(1)
    .filter((line, index) => line.trim() !== '' || index === lines.length - 2)
    .reduce((least, line) => Math.min(least, line.length - line.trimStart().length), Infinity);
  let text = '';
  let lineStart = start + lines[0].length + 1;
  lines.slice(1).forEach((line, index) => {
    const lineEnd = lineStart + line.trimEnd().length;
    let isContinued = index === lines.length - 2;
    for (lexer.offset = lineStart + indentation; lexer.offset < lineEnd;) {
      if (source[lexer.offset] !== '\\') text += source[lexer.offset++];
      else if (lexer.offset + 1 < lineEnd) text += lexer.scanEscape();
      else {
        isContinued = true;
        break;
      }
    }
    if (!isContinued) text += '\n';
    lineStart += line.length + 1;
  });
  lexer.offset = start + block.length;
  return lexer.createToken('string', text, start);
}

const LEXICAL_GRAMMAR: LexicalGrammar = {
  keywords: new Set(KEYWORDS),
  punctuators: new Set(
    '{ } [ ] ( ) . ... , : ; @ + - * / % & | ^ ! ~ = < > ? :: ++ -- && || -> == != <= += -= *= /= %= &= |= ^= << <<='.split(
      ' ',
    ),
  ),
  escapePattern: /['"\\bfnrst]|[0-3][0-7]{0,2}|[4-7][0-7]?|u[\da-fA-F]{4}/y,
  numberPattern:
    /0[xX][\da-fA-F._]+[pP][+-]?[\d_]+[fFdD]?|0[xX]\w+|(\d[\d_]*(\.(\d[\d_]*)?)?|\.\d[\d_]*)([eE][+-]?\d+)?\w*/y,
  specialStarts: '"',
  scanSpecial: scanTextBlock,
};

/** A Java name can contain `$`. */
class JavaLexer extends Lexer {
  override scanIdentifier(): string | null {
    const start = this.offset;
    super.scanIdentifier();
    while (this.source[this.offset] === '$') {
      this.match(/[$\d]+/y);
      super.scanIdentifier();
    }
    return this.offset > start ? this.source.slice(start, this.offset) : null;
  }
}

/** With `defersBodies`, the body of each class is one token. */
export function createLexer(
  file: SourceFile,
  diagnostics: DiagnosticList,
  defersBodies = false,
): Lexer {
  const grammar = defersBodies ? createDeferringGrammar(LEXICAL_GRAMMAR) : LEXICAL_GRAMMAR;
  return new JavaLexer(file, grammar, diagnostics);
}
