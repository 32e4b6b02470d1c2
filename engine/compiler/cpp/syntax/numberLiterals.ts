import { parseCFloat } from '../library/numberFormats';

export interface IntegerLiteral {
  value: bigint;
  isDecimal: boolean;
  /** In lower case. */
  suffix: string;
}

export function parseIntegerLiteral(spelling: string): IntegerLiteral | null {
  const match = /^(0x[\da-f]+|0b[01]+|0[0-7]*|[1-9]\d*)(u?l{0,2}|l{1,2}u)$/.exec(
    spelling.replace(/'/g, '').toLowerCase(),
  );
  if (!match) return null;
  const [, digits, suffix] = match;
  return {
    value: BigInt(/^0\d/.test(digits) ? `0o${digits}` : digits),
    isDecimal: digits[0] !== '0',
    suffix,
  };
}

export function parseFloatLiteral(spelling: string): { value: number; suffix: string } | null {
  const [, hexadecimal, hexadecimalSuffix] =
    /^(0x[\da-f.]+p[+-]?\d+)(f?)$/.exec(spelling.toLowerCase()) ?? [];
  if (hexadecimal) return { value: parseCFloat(hexadecimal), suffix: hexadecimalSuffix };
  const match = /^((?:\d+\.\d*|\.\d+)(?:e[+-]?\d+)?|\d+e[+-]?\d+)([fl]?)$/.exec(
    spelling.replace(/'/g, '').toLowerCase(),
  );
  return match && { value: Number(match[1]), suffix: match[2] };
}
