import { checkArrayLength } from '../../library/arrays';
import { throwIndexOutOfRange } from '../../library/faults';
import type { Container, Pointer } from './pointers';

// A `text` is a JavaScript string with one code unit per byte. The `characters` of a `std::string`
// are an array of signed bytes that ends with a 0.

export function encodeByteText(text: string): string {
  return text.replace(/[\u0080-\uffff]+/g, (run) =>
    unescape(
      encodeURIComponent(
        Array.from(run, (symbol) => (/^[\ud800-\udfff]$/.test(symbol) ? '\ufffd' : symbol)).join(
          '',
        ),
      ),
    ),
  );
}

const UTF8_SEQUENCE =
  /[\xc2-\xdf][\x80-\xbf]|[\xe0-\xef][\x80-\xbf]{2}|[\xf0-\xf4][\x80-\xbf]{3}|[\x80-\xff]/g;

export function decodeByteText(text: string): string {
  return text.replace(UTF8_SEQUENCE, (sequence) => {
    let codePoint = sequence.charCodeAt(0) & (0xff >> (sequence.length + 1));
    for (let index = 1; index < sequence.length; index++)
      codePoint = (codePoint << 6) | (sequence.charCodeAt(index) & 0x3f);
    return sequence.length === 1 || codePoint > 0x10ffff
      ? '\ufffd'
      : String.fromCodePoint(codePoint);
  });
}

export function convertTextToCharacters(text: string): number[] {
  const characters: number[] = [];
  for (let index = 0; index < text.length; index++)
    characters.push((text.charCodeAt(index) << 24) >> 24);
  characters.push(0);
  return characters;
}

export function createStringLiteral(text: string): Container<number> {
  return Object.assign(Int8Array.from(convertTextToCharacters(text)), {
    text: text.split('\0')[0],
  });
}

export function convertCharacterToText(character: number): string {
  return String.fromCharCode(character & 0xff);
}

export function convertCharactersToText(characters: number[]): string {
  let text = '';
  for (let index = 0; index < characters.length - 1; index++)
    text += convertCharacterToText(characters[index]);
  return text;
}

export function readCString({ container, key }: Pointer<number>): string {
  if (key === 0 && container.text !== undefined) return container.text;
  let text = '';
  for (let index = key; container[index] !== 0; index++)
    text += convertCharacterToText(
      container[index] ?? throwIndexOutOfRange(index, container.length),
    );
  return text;
}

export function writeCString({ container, key }: Pointer<number>, text: string): void {
  if (key + text.length >= container.length)
    throwIndexOutOfRange(key + text.length, container.length);
  convertTextToCharacters(text).forEach(
    (character, offset) => (container[key + offset] = character),
  );
}

/** The result of `std::string::compare` in libstdc++. */
export function compareCharacters(first: number[], second: number[]): number {
  const commonLength = Math.min(first.length, second.length) - 1;
  for (let index = 0; index < commonLength; index++)
    if (first[index] !== second[index]) return (first[index] & 0xff) - (second[index] & 0xff);
  return first.length - second.length;
}

export function sliceCharacters(characters: number[], start: number, count: number): number[] {
  const slice = characters.slice(start, start + count + 1);
  slice[count] = 0;
  return slice;
}

/** Changes `characters` in place, so that pointers into it stay valid. */
export function replaceCharacters(
  characters: number[],
  start: number,
  count: number,
  replacement: number[],
): void {
  const inserted = replacement === characters ? replacement.slice() : replacement;
  checkArrayLength(characters.length + inserted.length);
  const tail = characters.slice(start + count);
  characters.length = start;
  for (let index = 0; index < inserted.length - 1; index++) characters.push(inserted[index]);
  for (const character of tail) characters.push(character);
}

export function assignCharacters(characters: number[], source: number[]): void {
  for (let index = 0; index < source.length; index++) characters[index] = source[index];
  if (characters.length > source.length) characters.length = source.length;
}

export function appendCharacters(characters: number[], suffix: number[]): void {
  const [start, count] = [characters.length - 1, suffix.length - 1];
  checkArrayLength(start + count);
  for (let index = 0; index < count; index++) characters[start + index] = suffix[index];
  characters[start + count] = 0;
}

/** Searches from `start` in the direction of `step`, which is 1 or -1. Returns -1 if there is no match. */
export function findCharacters(
  characters: number[],
  pattern: number[],
  start: number,
  step: number,
): number {
  const lastStart = characters.length - pattern.length;
  for (
    let index = step < 0 ? Math.min(start, lastStart) : start;
    index >= 0 && index <= lastStart;
    index += step
  ) {
    let offset = 0;
    while (offset < pattern.length - 1 && characters[index + offset] === pattern[offset]) offset++;
    if (offset === pattern.length - 1) return index;
  }
  return -1;
}

const MURMUR_FACTOR = 0xc6a4a7935bd1e995n;

/** MurmurHash64A with the seed of `std::hash<std::string>`, which decides an unordered container's order. */
export function hashText(text: string): bigint {
  const multiply = (value: bigint) => BigInt.asUintN(64, value * MURMUR_FACTOR);
  const mix = (value: bigint) => value ^ (value >> 47n);
  let hash = 0xc70f6907n ^ multiply(BigInt(text.length));
  for (let start = 0; start < text.length; start += 8) {
    let word = 0n;
    for (let index = Math.min(start + 8, text.length) - 1; index >= start; index--)
      word = (word << 8n) | BigInt(text.charCodeAt(index));
    hash = multiply(hash ^ (start + 8 <= text.length ? multiply(mix(multiply(word))) : word));
  }
  return mix(multiply(mix(hash)));
}

export function hashFloat64(value: number): bigint {
  return value === 0
    ? 0n
    : hashText(String.fromCharCode(...new Uint8Array(Float64Array.of(value).buffer)));
}
