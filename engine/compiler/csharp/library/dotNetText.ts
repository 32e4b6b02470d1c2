let collators: { exact: Intl.Collator; caseless: Intl.Collator } | undefined;

/** Compares in dictionary order, as the invariant culture does. Returns -1, 0 or 1. */
export function compareByCulture(first: string, second: string, ignoresCase: boolean): number {
  collators ??= {
    exact: new Intl.Collator('en'),
    caseless: new Intl.Collator('en', { sensitivity: 'accent' }),
  };
  return Math.sign((ignoresCase ? collators.caseless : collators.exact).compare(first, second));
}

export function hasCombiningMark(text: string): boolean {
  return /[\u0300-\u036f]/.test(text);
}

/** .NET maps each character to one character, so `ß` stays as it is. So do the dotless i and the long s. */
export function changeTextCase(text: string, isUpper: boolean): string {
  const change = (part: string) => (isUpper ? part.toUpperCase() : part.toLowerCase());
  return /^[ -~]*$/.test(text)
    ? change(text)
    : text.replace(/[^ıſ]/gu, (character) =>
        change(character).length === character.length ? change(character) : character,
      );
}

export function encodeUtf8(text: string): Uint8Array {
  const bytes = encodeURIComponent(text.replace(/\p{Cs}/gu, '\ufffd')).match(/%..|./g) ?? [];
  return Uint8Array.from(bytes, (byte) =>
    byte.length > 1 ? parseInt(byte.slice(1), 16) : byte.charCodeAt(0),
  );
}

/** A valid sequence of bytes as percent escapes, or the longest start of one, or else one byte. */
const UTF8_SEQUENCE = new RegExp(
  [
    '%(?:c[2-9a-f]|d.)(?:%[89ab].)?',
    '%(?:e0%[ab]|ed%[89]|e[1-9a-cef]%[89ab]).(?:%[89ab].)?',
    '%(?:f0%[9ab]|f4%8|f[1-3]%[89ab]).(?:%[89ab].){0,2}',
    '%..',
  ].join('|'),
  'g',
);

/** Each invalid sequence becomes a replacement character. */
export function decodeUtf8(bytes: Uint8Array): string {
  const escapes = Array.from(bytes, (byte) => `%${byte.toString(16).padStart(2, '0')}`).join('');
  return escapes.replace(UTF8_SEQUENCE, (sequence) => {
    try {
      return decodeURIComponent(sequence);
    } catch {
      return '\ufffd';
    }
  });
}
