/** Every component is from 0 to 1. */
export interface HsvColor {
  hue: number;
  saturation: number;
  brightness: number;
  alpha: number;
}

/** Accepts 3, 6 or 8 hexadecimal digits with an optional `#`. Returns upper-case `#RRGGBB[AA]`, or null. */
export function normalizeHexColor(text: string): string | null {
  const digits = /^#?([0-9A-F]{3}|[0-9A-F]{6}|[0-9A-F]{8})$/.exec(text.trim().toUpperCase())?.[1];
  if (!digits) return null;
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}

export function convertHexToHsv(hexColor: string): HsvColor {
  const [red, green, blue, alpha = 1] = (hexColor.slice(1).match(/../g) ?? []).map(
    (pair) => parseInt(pair, 16) / 255,
  );
  const brightness = Math.max(red, green, blue);
  const chroma = brightness - Math.min(red, green, blue);
  if (chroma === 0) return { hue: 0, saturation: 0, brightness, alpha };
  let sector = (red - green) / chroma + 4;
  if (brightness === red) sector = ((green - blue) / chroma + 6) % 6;
  else if (brightness === green) sector = (blue - red) / chroma + 2;
  return { hue: sector / 6, saturation: chroma / brightness, brightness, alpha };
}

/** Omits the alpha digits of an opaque color. */
export function convertHsvToHex({ hue, saturation, brightness, alpha }: HsvColor): string {
  const channels = [5, 3, 1].map((sectorOffset) => {
    const sector = (sectorOffset + hue * 6) % 6;
    return brightness * (1 - saturation * Math.max(0, Math.min(sector, 4 - sector, 1)));
  });
  const digits = [...channels, alpha].map((channel) =>
    Math.round(channel * 255)
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${digits.join('').toUpperCase().replace(/FF$/, '')}`;
}
