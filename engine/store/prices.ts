import { convertToAsciiDigits } from './digits';

// U+066B is the Arabic decimal separator.
const PRICE_PATTERN = /^(\d{0,9})(?:[.,\u066b](\d{0,2}))?$/;

/**
 * Parses `0.99`, `0,99`, `.99` or `2` into cents. Returns null for any other text, including
 * `1,000`, whose separator is ambiguous.
 */
export function parsePriceCents(text: string): number | null {
  const [, units = '', fraction = ''] = PRICE_PATTERN.exec(convertToAsciiDigits(text.trim())) ?? [];
  if (units === '' && fraction === '') return null;
  return Number(units) * 100 + Number(fraction.padEnd(2, '0'));
}

/** The inverse of `parsePriceCents`, for the initial value of a price field. */
export function formatPriceInput(priceCents: number): string {
  return (priceCents / 100).toFixed(2);
}
