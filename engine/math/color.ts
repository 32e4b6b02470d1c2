/** sRGB components and alpha, each from 0 to 1. */
export interface Color {
  r: number;
  g: number;
  b: number;
  a: number;
}

/** The low four bits are the value of 0 to 9, and 9 less than that of A to F and a to f. */
function parseHexDigit(characterCode: number): number {
  return (characterCode & 15) + (characterCode > 64 ? 9 : 0);
}

/** Parses `#RRGGBB` or `#RRGGBBAA`. Writes and returns `result`, and then allocates nothing. */
export function parseColor(text: string, result: Color = { r: 0, g: 0, b: 0, a: 1 }): Color {
  const hasAlpha = text.length > 7;
  let value = 0;
  for (let index = 1; index < text.length; index += 1)
    value = (value << 4) | parseHexDigit(text.charCodeAt(index));
  const rgb = hasAlpha ? value >>> 8 : value;
  result.r = (rgb >>> 16) / 255;
  result.g = ((rgb >>> 8) & 255) / 255;
  result.b = (rgb & 255) / 255;
  result.a = hasAlpha ? (value & 255) / 255 : 1;
  return result;
}

function toByte(component: number): number {
  return Math.round(Math.max(0, Math.min(1, component)) * 255);
}

/** Returns `#RRGGBB`, or `#RRGGBBAA` if the colour is not opaque. */
export function formatColor({ r, g, b, a }: Color): string {
  const bytes = (toByte(a) === 255 ? [r, g, b] : [r, g, b, a]).map(toByte);
  return `#${bytes.map((byte) => byte.toString(16).padStart(2, '0')).join('')}`.toUpperCase();
}

/** Returns a signed 32-bit integer whose bytes, from the lowest, are red, green, blue and alpha. */
export function packColor(r: number, g: number, b: number, a: number): number {
  return toByte(r) | (toByte(g) << 8) | (toByte(b) << 16) | (toByte(a) << 24);
}

export function unpackColor(packedColor: number): Color {
  return {
    r: (packedColor & 255) / 255,
    g: ((packedColor >>> 8) & 255) / 255,
    b: ((packedColor >>> 16) & 255) / 255,
    a: (packedColor >>> 24) / 255,
  };
}

const scratchColor = parseColor('#000000');

/** Packs `#RRGGBB[AA]` with its alpha multiplied by `opacity`. */
export function packHexColor(text: string, opacity = 1): number {
  const { r, g, b, a } = parseColor(text, scratchColor);
  return packColor(r, g, b, a * opacity);
}
