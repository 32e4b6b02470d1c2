import type { Lexer, Token } from '../../syntax/Lexer';

export interface Interpolation {
  /** The value and its alignment. The last token has the kind `end`. */
  tokens: Token[];
  format: string | null;
}

export interface InterpolatedStringToken extends Token {
  /** Text and interpolations alternate, beginning and ending with text. */
  parts: (string | Interpolation)[];
}

const OPENING = /(\$@|@\$|@)"|\$*"{3,}|\$"/y;
const FORMAT = /[^}"\r\n]*/y;
const MAX_INTERPOLATION_DEPTH = 16;

/** Removes the first and last line of a multi-line raw string, and the last one's indentation. */
function trimRawParts(parts: InterpolatedStringToken['parts']): InterpolatedStringToken['parts'] {
  const indentation = /\n([ \t]*)$/.exec(String(parts[parts.length - 1]))?.[1];
  if (indentation === undefined) return parts;
  return parts.map((part, index) => {
    if (typeof part !== 'string') return part;
    const text = part.split(`\n${indentation}`).join('\n');
    const withoutFirstLine = index === 0 ? text.replace(/^[ \t]*\r?\n/, '') : text;
    return index === parts.length - 1 ? withoutFirstLine.replace(/\r?\n$/, '') : withoutFirstLine;
  });
}

/** Scans verbatim, raw and interpolated strings. */
export class StringScanner {
  private depth = 0;

  /** Returns null if none starts at the lexer's offset. */
  scanString(lexer: Lexer): Token | null {
    const start = lexer.offset;
    const opening = lexer.match(OPENING);
    if (opening === null) return null;
    const closing = opening.replace(/[$@]/g, '');
    const braceCount = opening.split('$').length - 1;
    const isVerbatim = opening.includes('@');
    const isRaw = closing.length > 1;

    const parts: InterpolatedStringToken['parts'] = [];
    let text = '';
    for (;;) {
      const { source, offset } = lexer;
      const character = source[offset];
      const isDoubled =
        !isRaw &&
        source[offset + 1] === character &&
        (character === '"' ? isVerbatim : braceCount > 0 && '{}'.includes(character));
      if (character === undefined || (character === '\n' && !isVerbatim && !isRaw)) {
        lexer.reportError(start, 'unterminatedLiteral');
        break;
      } else if (!isDoubled && source.startsWith(closing, offset)) {
        lexer.offset += closing.length;
        break;
      } else if (
        !isDoubled &&
        braceCount > 0 &&
        source.startsWith('{'.repeat(braceCount), offset) &&
        source[offset + braceCount] !== '{'
      ) {
        parts.push(text, this.scanInterpolation(lexer, braceCount));
        text = '';
      } else if (character === '\\' && !isVerbatim && !isRaw) {
        text += lexer.scanEscape();
      } else {
        text += character;
        lexer.offset += isDoubled ? 2 : 1;
      }
    }
    const allParts = isRaw ? trimRawParts([...parts, text]) : [...parts, text];
    if (allParts.length === 1) return lexer.createToken('string', String(allParts[0]), start);
    const token: InterpolatedStringToken = {
      ...lexer.createToken('special', '$"', start),
      parts: allParts,
    };
    return token;
  }

  private scanInterpolation(lexer: Lexer, braceCount: number): Interpolation {
    const start = lexer.offset;
    lexer.offset += braceCount;
    if (++this.depth > MAX_INTERPOLATION_DEPTH) {
      lexer.offset = lexer.source.length;
      lexer.reportError(start, 'nestingTooDeep', { limit: MAX_INTERPOLATION_DEPTH });
    }
    const tokens: Token[] = [];
    for (let bracketDepth = 0; ;) {
      lexer.skipTrivia();
      const next = lexer.source[lexer.offset];
      if (next === undefined || (bracketDepth <= 0 && '}:;'.includes(next))) break;
      tokens.push(lexer.scanToken());
      bracketDepth += Number('([{'.includes(next)) - Number(')]}'.includes(next));
    }
    this.depth--;
    tokens.push(lexer.createToken('end', '', lexer.offset));
    const format = lexer.source[lexer.offset] === ':' ? scanFormat(lexer) : null;
    if (lexer.source[lexer.offset] === '}') lexer.offset += braceCount;
    else lexer.reportError(start, 'expectedToken', { token: '}' });
    return { tokens, format };
  }
}

function scanFormat(lexer: Lexer): string {
  lexer.offset++;
  return (lexer.match(FORMAT) ?? '').replace(/\\\\/g, '\\');
}
