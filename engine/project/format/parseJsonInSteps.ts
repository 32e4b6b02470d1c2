import type { Steps } from '../../tasks/steps';
import { ARRAY_END, ITEM_SEPARATOR } from './formatJson';

const BYTE_ORDER_MARK = '\uFEFF';
/** Hermes parses this many characters in about 1 ms. */
const STEP_CHARACTER_COUNT = 64 * 1024;
/** Only the items of a top-level array start at this indentation. */
const ITEM_BOUNDARY = `${ITEM_SEPARATOR}{`;
/** Takes the array's position while the other fields are parsed, to confirm that it is a top-level field. */
const PLACEHOLDER = 'parsed in steps';

export function removeByteOrderMark(text: string): string {
  return text.startsWith(BYTE_ORDER_MARK) ? text.slice(1) : text;
}

/** Parses the text between an array's brackets. Throws if `ITEM_BOUNDARY` occurs inside an item. */
function* parseItems(json: string): Steps<unknown[]> {
  const items: unknown[] = [];
  for (let start = 0; start < json.length;) {
    const boundaryIndex = json.indexOf(ITEM_BOUNDARY, start + STEP_CHARACTER_COUNT);
    const end = boundaryIndex === -1 ? json.length : boundaryIndex;
    items.push(...JSON.parse(`[${json.slice(start, end)}]`));
    start = end + ','.length;
    yield;
  }
  return items;
}

/** Returns null or throws if the array at `arrayKey` is not laid out as `formatJson` writes it. */
function* parseFormattedJson(json: string, arrayKey: string): Steps<object | null> {
  const field = `\n  "${arrayKey}": `;
  const fieldIndex = json.indexOf(`${field}[\n    {`);
  const endIndex = fieldIndex === -1 ? -1 : json.indexOf(ARRAY_END, fieldIndex);
  if (endIndex === -1) return null;
  const bracketIndex = fieldIndex + field.length;
  const file = JSON.parse(
    `${json.slice(0, bracketIndex)}"${PLACEHOLDER}"${json.slice(endIndex + ARRAY_END.length)}`,
  );
  if (file[arrayKey] !== PLACEHOLDER) return null;
  return { ...file, [arrayKey]: yield* parseItems(json.slice(bracketIndex + 1, endIndex)) };
}

/**
 * Like `JSON.parse`, and accepts a byte-order mark. The top-level array at `arrayKey` is parsed in
 * steps if the text has the layout of `formatJson`, and any other text in one step.
 */
export function* parseJsonInSteps(text: string, arrayKey: string): Steps<unknown> {
  const json = removeByteOrderMark(text);
  // Parsing the whole text decides whether it is invalid or only has another layout.
  try {
    return (yield* parseFormattedJson(json, arrayKey)) ?? JSON.parse(json);
  } catch {
    return JSON.parse(json);
  }
}
