import { throwFault } from '../../library/faults';

// Translates Java's regular expressions. Syntax that JavaScript lacks raises the fault `unsupported`.

const CASE_INSENSITIVE = 2;
const MULTILINE = 8;
const DOTALL = 32;
const FLAGS_BY_LETTER: Record<string, number> = { i: CASE_INSENSITIVE, m: MULTILINE, s: DOTALL };

const POSIX_CLASSES = new Map(
  Object.entries({
    Lower: 'a-z',
    Upper: 'A-Z',
    Alpha: 'a-zA-Z',
    Digit: '0-9',
    Alnum: 'a-zA-Z0-9',
    XDigit: '0-9a-fA-F',
    Punct: '!-\\/:-@\\[-`\\{-~',
    Space: ' \\t-\\r',
    Blank: ' \\t',
    ASCII: '\\0-\\x7f',
    Print: ' -~',
  }),
);
const ESCAPES = new Map(
  Object.entries({ A: '(?<![^])', z: '(?![^])', Z: '(?=\\n?(?![^]))', R: '(?:\\r\\n|[\\n-\\r])' }),
);
const CLASS_SUBTRACTION = /\[([^[\]]+)&&\[\^([^[\]]+)\]\]/g;
const TOKEN = /\\Q[^]*?(?:\\E|$)|\\[pP]\{\w+\}|\\[^]|&&|\{\d+(?:,\d*)?\}\+?|[*+?]\+|[^]/gu;

function escapeLiteral(text: string): string {
  return text.replace(/[^\w\s]/gu, (character) => `\\u{${character.codePointAt(0)?.toString(16)}}`);
}

function translateEscape(token: string, isInClass: boolean): string {
  const letter = token[1];
  if (letter === 'Q') return escapeLiteral(token.slice(2).replace(/\\E$/, ''));
  if (!/[a-z\d]/i.test(letter)) return escapeLiteral(token.slice(1));
  const range = POSIX_CLASSES.get(/^[sS]$/.test(letter) ? 'Space' : token.slice(3, -1));
  const isNegated = letter === 'S' || letter === 'P';
  if (range && !isInClass) return `[${isNegated ? '^' : ''}${range}]`;
  return range && !isNegated ? range : (ESCAPES.get(letter) ?? token.replace('{Is', '{'));
}

function translatePattern(pattern: string, isMultiline: boolean): string {
  const tokens = pattern.replace(CLASS_SUBTRACTION, '(?:(?![$2])[$1])').match(TOKEN) ?? [];
  let isInClass = false;
  return tokens
    .map((token, index) => {
      if (token[0] === '\\') return translateEscape(token, isInClass);
      const isUnsupported = isInClass
        ? token === '[' || token === '&&'
        : token.length > 1 && token.endsWith('+');
      if (isUnsupported) throwFault('unsupported', `'${token}' in the pattern ${pattern}`);
      if (isInClass) {
        isInClass = token !== ']';
        const isLiteralDash =
          token === '-' &&
          [tokens[index - 1], tokens[index + 1]].some((neighbor) =>
            /^\\[dswp]/i.test(neighbor ?? ''),
          );
        return isLiteralDash ? '\\-' : token;
      }
      isInClass = token === '[';
      if (token === '$' && !isMultiline) return ESCAPES.get('Z');
      return token === ']' || token === '}' ? `\\${token}` : token;
    })
    .join('');
}

export class JavaPattern {
  private readonly expressions: Record<string, RegExp>;

  constructor(source: string, flags: string) {
    this.expressions = {
      find: new RegExp(source, `${flags}g`),
      prefix: new RegExp(source, `${flags}y`),
      whole: new RegExp(`(?:${source})(?![^])`, `${flags}y`),
    };
  }

  match(text: string, start: number, mode: 'find' | 'prefix' | 'whole'): JavaMatch | null {
    const expression = this.expressions[mode];
    expression.lastIndex = start;
    const groups = expression.exec(text);
    return (
      groups && {
        start: groups.index,
        end: groups.index + groups[0].length,
        getGroup: (index) => groups[index] ?? null,
        getNamedGroup: (name) => groups.groups?.[name] ?? null,
      }
    );
  }

  countGroups(): number {
    const { source, flags } = this.expressions.find;
    return (new RegExp(`${source}|`, flags).exec('')?.length ?? 1) - 1;
  }
}

interface JavaMatch {
  start: number;
  end: number;
  getGroup(index: number): string | null;
  getNamedGroup(name: string): string | null;
}

export function compileJavaPattern(pattern: string, givenFlags: number): JavaPattern {
  const [prefix = '', letters = ''] = /^\(\?([ims]+)\)/.exec(pattern) ?? [];
  const flagBits = [...letters].reduce(
    (bits, letter) => bits | FLAGS_BY_LETTER[letter],
    givenFlags,
  );
  const flags = Object.keys(FLAGS_BY_LETTER)
    .filter((letter) => flagBits & FLAGS_BY_LETTER[letter])
    .join('');
  const source = translatePattern(pattern.slice(prefix.length), flags.includes('m'));
  try {
    return new JavaPattern(source, `${flags}u`);
  } catch {
    return throwFault('unsupported', `the pattern ${pattern}`);
  }
}
