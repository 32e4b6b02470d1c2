let collators: { exact: Intl.Collator; caseless: Intl.Collator } | undefined;

/** Compares in dictionary order, as the invariant culture does. Returns -1, 0 or 1. */
export function compareByCulture(first: string, second: string, ignoresCase: boolean): number {
  collators ??= {
    exact: new Intl.Collator('en'),
    caseless: new Intl.Collator('en', { sensitivity: 'accent' }),
  };
  return Math.sign((ignoresCase ? collators.caseless : collators.exact).compare(first, second));
}

/** .NET maps each character to one character, so `ß` stays as it is. */
export function changeTextCase(text: string, isUpper: boolean): string {
  const change = (part: string) => (isUpper ? part.toUpperCase() : part.toLowerCase());
  return /^[ -~]*$/.test(text)
    ? change(text)
    : text.replace(/[^]/gu, (character) =>
        change(character).length === character.length ? change(character) : character,
      );
}

export function encodeUtf8(text: string): Uint8Array {
  const bytes = encodeURIComponent(text.replace(/\p{Cs}/gu, '\ufffd')).match(/%..|./g) ?? [];
  return Uint8Array.from(bytes, (byte) =>
    byte.length > 1 ? parseInt(byte.slice(1), 16) : byte.charCodeAt(0),
  );
}

export function decodeUtf8(bytes: Uint8Array): string {
  return decodeURIComponent(
    Array.from(bytes, (byte) => `%${byte.toString(16).padStart(2, '0')}`).join(''),
  );
}
