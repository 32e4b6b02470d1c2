import { strFromU8 } from 'fflate';

import { AppError } from '../errors/AppError';
import type { Steps } from '../tasks/steps';

/** Hermes decodes and parses this many bytes in about 1 ms. */
const STEP_BYTE_COUNT = 8192;
/** Each level scans its bytes again, so a value that is nested deeper is parsed in one step. */
const MAX_SPLIT_DEPTH = 4;

const [QUOTE, BACKSLASH, COMMA, COLON, OPEN_BRACKET, CLOSE_BRACKET, OPEN_BRACE, CLOSE_BRACE] =
  Array.from('"\\,:[]{}', (character) => character.charCodeAt(0));
const WHITESPACE = [0x09, 0x0a, 0x0d, 0x20];
const BYTE_ORDER_MARK = [0xef, 0xbb, 0xbf];

/** Expo's UTF-8 decoder is JavaScript, so ASCII bypasses it. */
function decodeText(bytes: Uint8Array): string {
  const latin1Text = strFromU8(bytes, true);
  return /[\x80-\xff]/.test(latin1Text) ? strFromU8(bytes) : latin1Text;
}

function trimWhitespace(bytes: Uint8Array): Uint8Array {
  let [start, end] = [0, bytes.length];
  while (WHITESPACE.includes(bytes[start])) start += 1;
  while (end > start && WHITESPACE.includes(bytes[end - 1])) end -= 1;
  return bytes.subarray(start, end);
}

/** Lists the indices of `separator` outside every string, array and object. The scan may end once it has `maxCount`. */
function* findSeparators(
  bytes: Uint8Array,
  separator: number,
  maxCount = Infinity,
): Steps<number[]> {
  const indices: number[] = [];
  const { length } = bytes;
  let depth = 0;
  let isInString = false;
  for (let index = 0; index < length && indices.length < maxCount;) {
    for (const end = Math.min(length, index + STEP_BYTE_COUNT); index < end; index += 1) {
      const byte = bytes[index];
      if (byte === QUOTE) isInString = !isInString;
      else if (isInString) index += byte === BACKSLASH ? 1 : 0;
      else if (byte === OPEN_BRACKET || byte === OPEN_BRACE) depth += 1;
      else if (byte === CLOSE_BRACKET || byte === CLOSE_BRACE) depth -= 1;
      else if (byte === separator && depth === 0) indices.push(index);
    }
    yield;
  }
  return indices;
}

/** Splits a container's content at commas. A run that is longer than a step has one member. */
function* splitIntoRuns(content: Uint8Array): Steps<Uint8Array[]> {
  const runs: Uint8Array[] = [];
  let [runStart, memberStart] = [0, 0];
  for (const memberEnd of [...(yield* findSeparators(content, COMMA)), content.length]) {
    if (memberEnd - runStart > STEP_BYTE_COUNT && memberStart > runStart) {
      runs.push(content.subarray(runStart, memberStart - 1));
      runStart = memberStart;
    }
    memberStart = memberEnd + 1;
  }
  runs.push(content.subarray(runStart));
  if (runs.some((run) => trimWhitespace(run).length === 0))
    throw new SyntaxError('Expected a member on each side of a comma');
  return runs;
}

function* parseArray(content: Uint8Array, depth: number): Steps<unknown[]> {
  const items: unknown[] = [];
  for (const run of yield* splitIntoRuns(content)) {
    if (run.length > STEP_BYTE_COUNT) items.push(yield* parseValue(run, depth + 1));
    else items.push(...JSON.parse(`[${decodeText(run)}]`));
    yield;
  }
  return items;
}

function* parseObject(content: Uint8Array, depth: number): Steps<object> {
  const entries: [string, unknown][] = [];
  for (const run of yield* splitIntoRuns(content)) {
    if (run.length > STEP_BYTE_COUNT) {
      const [colonIndex] = yield* findSeparators(run, COLON, 1);
      const key: unknown = JSON.parse(decodeText(run.subarray(0, colonIndex)));
      if (typeof key !== 'string' || !colonIndex)
        throw new SyntaxError('Expected a key and a colon');
      entries.push([key, yield* parseValue(run.subarray(colonIndex + 1), depth + 1)]);
    } else entries.push(...Object.entries(JSON.parse(`{${decodeText(run)}}`)));
    yield;
  }
  return Object.fromEntries(entries);
}

function* parseValue(bytes: Uint8Array, depth: number): Steps<unknown> {
  const value = trimWhitespace(bytes);
  const content = trimWhitespace(value.subarray(1, -1));
  if (content.length > STEP_BYTE_COUNT && depth < MAX_SPLIT_DEPTH) {
    const [first, last] = [value[0], value[value.length - 1]];
    if (first === OPEN_BRACKET && last === CLOSE_BRACKET) return yield* parseArray(content, depth);
    if (first === OPEN_BRACE && last === CLOSE_BRACE) return yield* parseObject(content, depth);
  }
  return JSON.parse(decodeText(value));
}

/** Like `parseJsonBytes`, for the app's thread: a long array or object is parsed a few members at a time. */
export function* parseJsonBytesInSteps(bytes: Uint8Array): Steps<unknown> {
  const hasByteOrderMark = BYTE_ORDER_MARK.every((byte, index) => bytes[index] === byte);
  try {
    return yield* parseValue(bytes.subarray(hasByteOrderMark ? BYTE_ORDER_MARK.length : 0), 0);
  } catch (cause) {
    throw new AppError('assets.invalidJson', {}, { cause });
  }
}
