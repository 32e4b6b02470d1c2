const ARABIC_INDIC_ZERO = 0x0660;
const PERSIAN_ZERO = 0x06f0;
const TOKEN_PATTERN = /\d+\.?\d*|\.\d+|\S/g;

function normalizeSymbols(text: string): string {
  return text
    .replace(/[٠-٩]/g, (digit) => String(digit.charCodeAt(0) - ARABIC_INDIC_ZERO))
    .replace(/[۰-۹]/g, (digit) => String(digit.charCodeAt(0) - PERSIAN_ZERO))
    .replace(/[,٫]/g, '.')
    .replace(/×/g, '*')
    .replace(/÷/g, '/')
    .replace(/−/g, '-');
}

/**
 * Evaluates a number or an expression of `+ - * /` and parentheses. The decimal separator is `.`,
 * `,` or `٫`. Returns null if `text` is malformed or its value is not finite.
 */
export function parseNumberText(text: string): number | null {
  const tokens: string[] = normalizeSymbols(text).match(TOKEN_PATTERN) ?? [];

  function parseFactor(): number {
    const token = tokens.shift();
    if (token === '-') return -parseFactor();
    if (token === '+') return parseFactor();
    if (token !== '(') return Number(token);
    const value = parseSum();
    return tokens.shift() === ')' ? value : NaN;
  }

  function parseProduct(): number {
    let value = parseFactor();
    while (tokens[0] === '*' || tokens[0] === '/')
      value = tokens.shift() === '*' ? value * parseFactor() : value / parseFactor();
    return value;
  }

  function parseSum(): number {
    let value = parseProduct();
    while (tokens[0] === '+' || tokens[0] === '-')
      value = tokens.shift() === '+' ? value + parseProduct() : value - parseProduct();
    return value;
  }

  const value = parseSum();
  return tokens.length === 0 && Number.isFinite(value) ? removeRoundingError(value) : null;
}

/** Turns 0.30000000000000004 into 0.3, and -0 into 0. */
export function removeRoundingError(value: number): number {
  return Number(value.toPrecision(15)) + 0;
}

/** Writes at most `maxDecimalCount` decimals, with no trailing zeros and no exponent. */
export function formatNumberText(value: number, maxDecimalCount = 6): string {
  const text = value
    .toFixed(maxDecimalCount)
    .replace(/(\.\d*?)0+$/, '$1')
    .replace(/\.$/, '');
  return text === '-0' ? '0' : text;
}
