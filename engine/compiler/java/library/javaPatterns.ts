import { throwFault } from '../../library/faults';

// Translates Java's regular expressions. Syntax that JavaScript lacks raises the fault `unsupported`.

const CASE_INSENSITIVE = 2;
const COMMENTS = 4;
const MULTILINE = 8;
const LITERAL = 16;
const DOTALL = 32;
const FLAGS_BY_LETTER: Record<string, number> = {
  i: CASE_INSENSITIVE,
  m: MULTILINE,
  s: DOTALL,
  x: COMMENTS,
  u: 0,
};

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
    s: ' \\t-\\r',
    Blank: ' \\t',
    ASCII: '\\0-\\x7f',
    Print: ' -~',
    Graph: '!-~',
    Cntrl: '\\0-\\x1f\\x7f',
    h: ' \\t\\xa0\\u1680\\u180e\\u2000-\\u200a\\u202f\\u205f\\u3000',
    v: '\\n-\\r\\x85\\u2028\\u2029',
    javaLowerCase: '\\p{Lowercase}',
    javaUpperCase: '\\p{Uppercase}',
  }),
);
const ESCAPES = new Map(
  Object.entries({
    a: '\\x07',
    e: '\\x1b',
    A: '(?<![^])',
    z: '(?![^])',
    Z: '(?=\\n?(?![^]))',
    R: '(?:\\r\\n|[\\n-\\r])',
  }),
);
const CLASS_SUBTRACTION = /\[([^[\]]+)&&\[\^([^[\]]+)\]\]/g;
const TOKEN = /\\Q[^]*?(?:\\E|$)|\\[pP](?:\{\w+\}|\w)|\\[^]|&&|\{\d+(?:,\d*)?\}\+?|[*+?]\+|[^]/gu;

function escapeLiteral(text: string): string {
  return text.replace(/[^\w\s]/gu, (character) => `\\u{${character.codePointAt(0)?.toString(16)}}`);
}

function translateEscape(token: string, isInClass: boolean): string {
  const letter = token[1];
  if (/^.p\w$/i.test(token)) return `\\${letter}{${token[2]}}`;
  if (letter === 'Q') return escapeLiteral(token.slice(2).replace(/\\E$/, ''));
  if (!/[a-z\d]/i.test(letter)) return escapeLiteral(token.slice(1));
  const range = POSIX_CLASSES.get(
    /[hsv]/i.test(letter) ? letter.toLowerCase() : token.slice(3, -1),
  );
  const isNegated = /[HPSV]/.test(letter);
  if (range && !isInClass) return `[${isNegated ? '^' : ''}${range}]`;
  return range && !isNegated ? range : (ESCAPES.get(letter) ?? token.replace('{Is', '{'));
}

function removeComments(pattern: string): string {
  return pattern.replace(/(\\Q[^]*?\\E|\\[^])|\s|#.*/g, '$1');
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
        findGroupBound(group, side) {
          // Recording the bounds of groups slows every match, so it is repeated for them.
          const indexed = new RegExp(expression, `${expression.flags}d`);
          indexed.lastIndex = start;
          const { indices } = indexed.exec(text) as RegExpExecArray;
          return (
            (typeof group === 'string' ? indices?.groups?.[group] : indices?.[group])?.[side] ?? -1
          );
        },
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
  /** `side` is 0 for the start and 1 for the end. Returns -1 if the group matched nothing. */
  findGroupBound(group: number | string, side: number): number;
}

export function compileJavaPattern(pattern: string, givenFlags: number): JavaPattern {
  const [prefix = '', letters = ''] = /^\(\?([imsux]+)\)/.exec(pattern) ?? [];
  const flagBits = [...letters].reduce(
    (bits, letter) => bits | FLAGS_BY_LETTER[letter],
    givenFlags,
  );
  const flags = [...'ims'].filter((letter) => flagBits & FLAGS_BY_LETTER[letter]).join('');
  const body = pattern.slice(prefix.length);
  const source =
    givenFlags & LITERAL
      ? escapeLiteral(pattern)
      : translatePattern(flagBits & COMMENTS ? removeComments(body) : body, flags.includes('m'));
  try {
    return new JavaPattern(source, `${flags}u`);
  } catch {
    return throwFault('unsupported', `the pattern ${pattern}`);
  }
}
