import { checkArrayLength } from '../../library/arrays';
import { throwFault } from '../../library/faults';
import { parseInteger } from '../../library/numbers';
import { convertCharacterToText, decodeByteText, writeCString } from './byteStrings';
import { formatFloat, padField, parseCFloat } from './numberFormats';
import type { Pointer } from './pointers';
import type { LongDouble } from './longDoubles';
import { parseLongDouble } from './longDoubles';
import { groupDigits } from '../../library/decimalDigits';

/** The values of `std::ios::fmtflags`. */
export const FORMAT_FLAGS = {
  boolalpha: 1,
  dec: 2,
  fixed: 4,
  hex: 8,
  internal: 16,
  left: 32,
  oct: 64,
  right: 128,
  scientific: 256,
  showbase: 512,
  showpoint: 1024,
  showpos: 2048,
  skipws: 4096,
  unitbuf: 8192,
  uppercase: 16384,
};

const END_BIT = 2;
const FAIL_BIT = 4;
const SPACES = /[ \t-\r]*/y;
const WORD = /[^ \t-\r]+/y;
const FLOAT = /[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?/iy;
const C_FLOAT = /[-+]?(inf(inity)?|nan|0x[\da-f]+(\.[\da-f]*)?(p[-+]?\d+)?)/iy;
const INCOMPLETE_UTF8 = /([\xc2-\xf4]|[\xe0-\xf4][\x80-\xbf]|[\xf0-\xf4][\x80-\xbf]{2})$/;

/** The state of a standard stream: its format, its error bits and its text, which has one code unit per byte. */
export class Stream {
  flags = FORMAT_FLAGS.dec | FORMAT_FLAGS.skipws;
  width = 0;
  precision = 6;
  fill = 32;
  state = 0;
  readPosition = 0;
  writePosition = 0;
  /** What the stream's locale puts between groups of three digits, and before a fraction. */
  groupSeparator = '';
  decimalPoint = '.';
  /** The result of `gcount`. */
  lastCount = 0;

  constructor(public text: string) {}

  write(text: string): void {
    if (this.state & FAIL_BIT) return;
    const { writePosition } = this;
    this.writePosition = checkArrayLength(writePosition + text.length);
    this.text =
      writePosition === this.text.length
        ? this.text + text
        : this.text.slice(0, writePosition) + text + this.text.slice(this.writePosition);
  }

  /** Pads `text` to the field width, which applies to one value only. */
  writeField(text: string, isNumber = false): void {
    const alignment = this.hasFlag('left')
      ? 'left'
      : isNumber && this.hasFlag('internal')
        ? 'internal'
        : 'right';
    this.write(padField(text, this.width, convertCharacterToText(this.fill), alignment));
    this.width = 0;
  }

  writeInteger(value: number | bigint, byteCount: number, isSigned: boolean): void {
    const radix = this.getRadix();
    if (radix === 10)
      return this.writeField(
        (isSigned && value >= 0 && this.hasFlag('showpos') ? '+' : '') +
          this.localizeNumber(String(value)),
        true,
      );
    const prefix =
      this.hasFlag('showbase') && Number(value) !== 0 ? (radix === 16 ? '0x' : '0') : '';
    this.writeNumber(prefix + BigInt.asUintN(8 * byteCount, BigInt(value)).toString(radix));
  }

  writeFloat(value: LongDouble, isLongDouble: boolean): void {
    const conversion = ['g', 'f', 'e', 'a'][
      Number(this.hasFlag('fixed')) + 2 * Number(this.hasFlag('scientific'))
    ];
    if (conversion === 'a' && isLongDouble)
      throwFault('unsupported', 'std::hexfloat with a long double');
    const text = formatFloat(value, {
      conversion,
      precision: this.precision < 0 ? 6 : this.precision,
      keepsPoint: this.hasFlag('showpoint'),
    });
    this.writeNumber(
      (this.hasFlag('showpos') && text[0] !== '-' ? '+' : '') + this.localizeNumber(text),
    );
  }

  /** Removes and decodes the written text, apart from the first bytes of an unfinished character. */
  takeOutput(): string {
    const { text } = this;
    const isAscii = text.charCodeAt(text.length - 1) < 0x80;
    this.text = (!isAscii && INCOMPLETE_UTF8.exec(text)?.[0]) || '';
    this.writePosition = this.text.length;
    return decodeByteText(text.slice(0, text.length - this.text.length));
  }

  /** Returns -1 at the end. */
  peekCharacter(): number {
    if (this.state === 0 && this.readPosition < this.text.length)
      return this.text.charCodeAt(this.readPosition);
    this.state |= this.state === 0 ? END_BIT : FAIL_BIT;
    return -1;
  }

  readCharacter(): number {
    const character = this.peekCharacter();
    if (character < 0) this.state |= FAIL_BIT;
    else this.readPosition++;
    return character;
  }

  /** Makes `character` the next one to be read. */
  replaceNext(character: number): void {
    const { text, readPosition } = this;
    const replacement = convertCharacterToText(character);
    if (text[readPosition] !== replacement)
      this.text = text.slice(0, readPosition) + replacement + text.slice(readPosition + 1);
  }

  skipSpaces(): void {
    this.match(SPACES);
  }

  /** Prepares formatted input. Returns false, and fails the stream, if there is nothing to read. */
  beginValue(): boolean {
    if (this.state === 0 && this.hasFlag('skipws')) this.skipSpaces();
    if (this.peekCharacter() < 0) this.state |= FAIL_BIT;
    return this.state === 0;
  }

  /** The field width also counts the `terminatorLength` that a C string needs. */
  readWord(terminatorLength = 0): string {
    const start = this.readPosition;
    const word = (this.require(WORD) ?? '').slice(
      0,
      this.width ? this.width - terminatorLength : undefined,
    );
    if (start + word.length < this.text.length) this.state &= ~END_BIT;
    this.readPosition = start + word.length;
    this.width = 0;
    return word;
  }

  /** Gives 0 if there is no number, and the nearest limit if it is out of range. Both fail the stream. */
  readInteger(byteCount: number, isSigned: boolean, givenRadix = this.getRadix()): bigint {
    const sign = this.match(/[-+]?/y) ?? '';
    const hasHexPrefix =
      (givenRadix === 16 || givenRadix === 0) && this.match(/0x(?=[\da-f])/iy) !== null;
    const radix = givenRadix || (hasHexPrefix ? 16 : this.text[this.readPosition] === '0' ? 8 : 10);
    const digits = this.require(
      radix === 10
        ? /\d+/y
        : new RegExp(`[${'0123456789abcdefghijklmnopqrstuvwxyz'.slice(0, radix)}]+`, 'iy'),
    );
    const value = parseInteger(sign + (digits ?? '0'), radix) ?? 0n;
    const limit = 1n << BigInt(8 * byteCount - Number(isSigned));
    if (value < limit && value >= -limit) return BigInt.asIntN(64, value);
    this.state |= FAIL_BIT;
    return BigInt.asIntN(64, value < 0n ? -limit : limit - 1n);
  }

  /** The C functions also accept `inf`, `nan` and hexadecimal digits, which a C++ stream does not. */
  readFloat(byteCount: number, acceptsCForms: boolean): LongDouble {
    const special = acceptsCForms ? this.match(C_FLOAT) : null;
    if (special !== null) return parseCFloat(special.toLowerCase());
    const text = this.require(FLOAT) ?? '0';
    // A stream consumes an exponent that lacks its digits, and fails.
    if (!acceptsCForms && this.state === 0 && !/e/i.test(text) && this.match(/e[-+]?/iy) !== null) {
      this.state |= FAIL_BIT;
      return 0;
    }
    if (byteCount > 8) return parseLongDouble(text);
    const value = byteCount === 4 ? Math.fround(Number(text)) : Number(text);
    if (!Number.isFinite(value)) this.state |= FAIL_BIT;
    return value;
  }

  /** Reads up to `maximumCount` characters and the `delimiter`, which is -1 for none. */
  readLine(delimiter: number, maximumCount: number): string {
    if (this.peekCharacter() < 0) this.state |= FAIL_BIT;
    if (this.state !== 0) return '';
    const { text, readPosition } = this;
    const delimiterIndex =
      delimiter < 0 ? -1 : text.indexOf(convertCharacterToText(delimiter), readPosition);
    const end = Math.min(
      delimiterIndex < 0 ? text.length : delimiterIndex,
      readPosition + maximumCount,
    );
    this.readPosition = end === delimiterIndex ? end + 1 : end;
    if (end === text.length) this.state |= END_BIT;
    return text.slice(readPosition, end);
  }

  /** Implements `scanf`. Returns the number of assigned targets, or -1 if the input ended before the first. */
  scan(format: string, targets: Pointer[]): number {
    const [start, remaining] = [this.readPosition, [...targets]];
    let count = 0;
    this.state = 0;
    for (const [directive, isSkipped, width, size, conversion] of format.matchAll(
      /%(\*?)(\d*)([hlzjtL]*)(\[[^]+?\]|[^%])|%%|[^]/g,
    )) {
      if (conversion === 'n') {
        assignScanned(remaining.shift(), this.readPosition - start);
        continue;
      }
      if (conversion ? !/^[c[]/.test(conversion) : directive.trim() === '') this.skipSpaces();
      if (directive.trim() === '') continue;
      if (this.readPosition >= this.text.length) return count || -1;
      if (!conversion) {
        if (this.text[this.readPosition] !== directive[0]) break;
        this.readPosition++;
        continue;
      }
      const value = this.scanValue(conversion, size, Number(width));
      if (this.state & FAIL_BIT) break;
      if (isSkipped) continue;
      assignScanned(remaining.shift(), value);
      count++;
    }
    this.state = 0;
    return count;
  }

  private scanValue(conversion: string, size: string, width: number): string | LongDouble | bigint {
    const { text } = this;
    this.state = 0;
    if (width > 0) this.text = text.slice(0, this.readPosition + width);
    try {
      if (conversion === 'c') return (this.readCharacter() << 24) >> 24;
      if (conversion === 's' || conversion[0] === '[')
        return (
          this.require(
            conversion === 's' ? WORD : new RegExp(`${conversion.replace(/\\/g, '\\\\')}+`, 'y'),
          ) ?? ''
        );
      if ('feg'.includes(conversion)) return this.readFloat(size === 'L' ? 16 : size ? 8 : 4, true);
      return this.readInteger(9, true, { x: 16, X: 16, o: 8, i: 0 }[conversion] ?? 10);
    } finally {
      this.text = text;
    }
  }

  private localizeNumber(text: string): string {
    if (this.groupSeparator === '' && this.decimalPoint === '.') return text;
    return text.replace(
      /(\d+)(\.?)/,
      (_match, digits: string, point: string) =>
        groupDigits(digits, this.groupSeparator) + (point && this.decimalPoint),
    );
  }

  private hasFlag(name: keyof typeof FORMAT_FLAGS): boolean {
    return (this.flags & FORMAT_FLAGS[name]) !== 0;
  }

  private getRadix(): number {
    return this.hasFlag('hex') ? 16 : this.hasFlag('oct') ? 8 : 10;
  }

  private writeNumber(text: string): void {
    this.writeField(this.hasFlag('uppercase') ? text.toUpperCase() : text, true);
  }

  private match(pattern: RegExp): string | null {
    pattern.lastIndex = this.readPosition;
    const text = pattern.exec(this.text)?.[0] ?? null;
    this.readPosition += text?.length ?? 0;
    if (this.readPosition >= this.text.length) this.state |= END_BIT;
    return text;
  }

  private require(pattern: RegExp): string | null {
    const text = this.match(pattern);
    if (text === null) this.state |= FAIL_BIT;
    return text;
  }
}

function assignScanned(target: Pointer | undefined, value: string | LongDouble | bigint): void {
  const current = target?.container?.[target.key];
  if (!target || current === undefined)
    throwFault('invalidFormat', 'An argument of scanf is not the address of a variable');
  if (typeof value === 'string') writeCString(target as Pointer<number>, value);
  else if (typeof value === 'object') target.container[target.key] = value;
  else target.container[target.key] = typeof current === 'bigint' ? BigInt(value) : Number(value);
}

export function createStream(text: string): Stream {
  return new Stream(text);
}
