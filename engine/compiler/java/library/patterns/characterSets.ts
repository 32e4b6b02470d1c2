export type CharacterSet = (codePoint: number) => boolean;

/** `source` is the inside of a JavaScript character class, which tests one code point. */
function createSet(source: string): CharacterSet {
  const pattern = new RegExp(`[${source}]`, 'u');
  const asciiMembers: boolean[] = [];
  const test: CharacterSet = (codePoint) => pattern.test(String.fromCodePoint(codePoint));
  return (codePoint) =>
    codePoint < 128 ? (asciiMembers[codePoint] ??= test(codePoint)) : test(codePoint);
}

/** The sets that JavaScript lacks or defines otherwise. A lower-case letter is that of an escape. */
const SET_SOURCES = new Map(
  Object.entries({
    d: '0-9',
    h: ' \\t\\xa0\\u1680\\u180e\\u2000-\\u200a\\u202f\\u205f\\u3000',
    s: ' \\t-\\r',
    v: '\\n-\\r\\x85\\u2028\\u2029',
    w: '\\w',
    ASCII: '\\0-\\x7f',
    Alnum: 'a-zA-Z0-9',
    Alpha: 'a-zA-Z',
    Blank: ' \\t',
    Cntrl: '\\0-\\x1f\\x7f',
    Digit: '0-9',
    Graph: '!-~',
    Lower: 'a-z',
    Print: ' -~',
    Punct: '!-\\/:-@\\[-`\\{-~',
    Space: ' \\t-\\r',
    Upper: 'A-Z',
    XDigit: '0-9a-fA-F',
    InCombiningDiacriticalMarks: '\\u0300-\\u036f',
    IsDigit: '\\p{Nd}',
    IsGreek: '\\p{Script=Greek}',
    IsLatin: '\\p{Script=Latin}',
    javaDigit: '\\p{Nd}',
    javaLetter: '\\p{L}',
    javaLetterOrDigit: '\\p{L}\\p{Nd}',
    javaLowerCase: '\\p{Lowercase}',
    javaUpperCase: '\\p{Uppercase}',
    javaWhitespace:
      '\\t-\\r\\x1c- \\u1680\\u2000-\\u2006\\u2008-\\u200a\\u2028\\u2029\\u205f\\u3000',
  }),
);
const namedSets = new Map<string, CharacterSet>();

/** Returns the set of `\p{name}` or of a one-letter escape, or null if the name is unknown. */
export function findNamedSet(name: string): CharacterSet | null {
  if (!namedSets.has(name)) {
    try {
      namedSets.set(name, createSet(SET_SOURCES.get(name) ?? `\\p{${name.replace(/^Is/, '')}}`));
    } catch {
      return null;
    }
  }
  return namedSets.get(name) as CharacterSet;
}

/** `property` is a Unicode category or binary property. An invalid code point has none. */
export function hasUnicodeProperty(codePoint: number, property: string): boolean {
  return codePoint >= 0 && codePoint <= 0x10ffff && !!findNamedSet(property)?.(codePoint);
}

export function negateSet(set: CharacterSet): CharacterSet {
  return (codePoint) => !set(codePoint);
}

/** Returns `set` with the other case of each ASCII letter, or with `isUnicode` of every letter. */
export function addOtherCases(set: CharacterSet, isUnicode: boolean): CharacterSet {
  return (codePoint) => {
    if (set(codePoint)) return true;
    if (codePoint >= 128 && !isUnicode) return false;
    const text = String.fromCodePoint(codePoint);
    return [text.toLowerCase(), text.toUpperCase()].some(
      (other) => other.length === text.length && set(other.codePointAt(0) as number),
    );
  };
}

export function isLineEnd(codePoint: number): boolean {
  return codePoint === 10 || codePoint === 13 || codePoint === 0x85 || (codePoint | 1) === 0x2029;
}
