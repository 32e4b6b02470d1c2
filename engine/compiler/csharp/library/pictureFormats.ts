import type { DecimalDigits } from '../../library/decimalDigits';
import { formatPositional, roundDigits } from '../../library/decimalDigits';

// .NET's custom numeric formats, such as `#,##0.00;(#,##0.00)`.

const PICTURE_TOKEN = /\\[^]|'[^']*'?|"[^"]*"?|[eE][+-]?0+|[^]/g;

const isPlaceholder = (token: string) => token === '0' || token === '#';
const isExponent = (token: string) => /^[eE].*0$/.test(token);

function getLiteralText(token: string): string {
  if (token === ',' || token === '.') return '';
  return token[0] === '\\' ? token.slice(1) : token.replace(/^(['"])([^]*?)\1?$/, '$2');
}

function formatExponent(token: string, exponent: number): string {
  const sign = exponent < 0 ? '-' : token[1] === '+' ? '+' : '';
  return (
    token[0] + sign + String(Math.abs(exponent)).padStart(token.replace(/[^0]/g, '').length, '0')
  );
}

/** The first placeholder also takes the digits that have none of their own. */
function fillWholePart(
  tokens: string[],
  digits: string,
  isGrouped: boolean,
  formatOther: (token: string) => string,
): string {
  let placeholderCount = tokens.filter(isPlaceholder).length;
  let remainingCount = digits.length;
  function takeDigits(keptCount: number): string {
    let text = '';
    while (remainingCount > keptCount) {
      text += digits[digits.length - remainingCount--];
      if (isGrouped && remainingCount > 0 && remainingCount % 3 === 0) text += ',';
    }
    return text;
  }
  return (
    tokens
      .map((token) => (isPlaceholder(token) ? takeDigits(--placeholderCount) : formatOther(token)))
      .join('') + takeDigits(0)
  );
}

function formatSection(
  magnitude: DecimalDigits,
  tokens: string[],
): { text: string; isZero: boolean } {
  const pointIndex = tokens.includes('.') ? tokens.indexOf('.') : tokens.length;
  const [wholeTokens, fractionTokens] = [tokens.slice(0, pointIndex), tokens.slice(pointIndex + 1)];
  const [wholePicture, fractionPicture] = [wholeTokens, fractionTokens].map((part) =>
    part.filter(isPlaceholder).join(''),
  );
  const separators = wholeTokens
    .filter((token) => isPlaceholder(token) || token === ',')
    .join('')
    .replace(/^,+/, '');
  const thousandsCount = separators.length - separators.replace(/,+$/, '').length;
  const shift =
    tokens.filter((token) => token === '%').length * 2 +
    tokens.filter((token) => token === '‰').length * 3 -
    thousandsCount * 3;

  const scaled = { ...magnitude, pointIndex: magnitude.pointIndex + shift };
  const isScientific = tokens.some(isExponent);
  const rounded = roundDigits(
    scaled,
    (isScientific ? wholePicture.length : scaled.pointIndex) + fractionPicture.length,
    'awayFromZero',
  );
  const isZero = rounded.digits === '';
  const exponent = isScientific && !isZero ? rounded.pointIndex - wholePicture.length : 0;
  const mantissa = { ...rounded, pointIndex: isZero ? 0 : rounded.pointIndex - exponent };
  const [whole, fraction = ''] = formatPositional(
    mantissa,
    fractionPicture.lastIndexOf('0') + 1,
  ).split('.');

  const formatOther = (token: string) =>
    isExponent(token) ? formatExponent(token, exponent) : getLiteralText(token);
  const hasDigits = wholePicture !== '' || pointIndex < tokens.length;
  const wholeDigits = hasDigits
    ? whole.replace(/^0/, '').padStart(wholePicture.replace(/^#+/, '').length, '0')
    : '';
  let fractionIndex = 0;
  const fractionText = fractionTokens
    .map((token) => (isPlaceholder(token) ? (fraction[fractionIndex++] ?? '') : formatOther(token)))
    .join('');
  return {
    text:
      fillWholePart(wholeTokens, wholeDigits, /,[0#]/.test(separators), formatOther) +
      (fraction && '.') +
      fractionText,
    isZero,
  };
}

export function formatWithPicture(
  magnitude: DecimalDigits,
  isNegative: boolean,
  keepsNegativeZero: boolean,
  picture: string,
): string {
  const sections: string[][] = [[]];
  for (const token of picture.match(PICTURE_TOKEN) ?? []) {
    if (token === ';') sections.push([]);
    else sections[sections.length - 1].push(token);
  }
  const [positive, negative, zero] = sections.map((tokens) =>
    tokens.length > 0 ? tokens : undefined,
  );
  const { text, isZero } = formatSection(magnitude, (isNegative && negative) || positive || []);
  if (isZero && sections.length > 1)
    return formatSection({ digits: '', pointIndex: 0 }, zero ?? positive ?? []).text;
  return isNegative && !negative && text && (!isZero || keepsNegativeZero) ? `-${text}` : text;
}
