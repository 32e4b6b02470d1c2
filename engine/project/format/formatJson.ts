import { concatBytes } from '@noble/hashes/utils.js';
import { strToU8 } from 'fflate';

import type { Steps } from '../../tasks/steps';
import { isLongJson } from '../isLongJson';

const LEADING_KEYS = ['formatVersion', 'id', 'name'];
export const ITEM_SEPARATOR = ',\n    ';
const ENCODED_ITEM_SEPARATOR = strToU8(ITEM_SEPARATOR);
export const ARRAY_END = '\n  ]';

/** Returns a copy with the leading keys first and the others sorted. Hermes sorts much faster without a comparator. */
function mapSortedFields<Field>(
  fields: Record<string, Field>,
  mapField: (field: Field) => Field,
): Record<string, Field> {
  const sorted = Object.create(null);
  // A key keeps the position of its first assignment.
  for (const key of LEADING_KEYS) if (key in fields) sorted[key] = null;
  for (const key of Object.keys(fields).sort()) sorted[key] = mapField(fields[key]);
  return sorted;
}

function sortKeys(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map(sortKeys);
  return mapSortedFields(value as Record<string, unknown>, sortKeys);
}

function formatIndented(value: unknown, indentation: string): string {
  return JSON.stringify(sortKeys(value), null, 2).replaceAll('\n', `\n${indentation}`);
}

/** Formats an item of a file's top-level array. */
export function formatArrayItem(item: object): string {
  return formatIndented(item, '    ');
}

function* formatIndentedInSteps(value: unknown, indentation: string): Steps<string> {
  if (!isLongJson(value)) return formatIndented(value, indentation);
  const innerIndentation = `${indentation}  `;
  const lines: string[] = [];
  if (Array.isArray(value)) {
    for (const item of value) {
      lines.push(yield* formatIndentedInSteps(item, innerIndentation));
      yield;
    }
  } else {
    const fields = mapSortedFields(value as Record<string, unknown>, (field) => field);
    for (const [key, field] of Object.entries(fields)) {
      if (field === undefined) continue;
      lines.push(
        `${JSON.stringify(key)}: ${yield* formatIndentedInSteps(field, innerIndentation)}`,
      );
      yield;
    }
  }
  const content = `\n${innerIndentation}${lines.join(`,\n${innerIndentation}`)}\n${indentation}`;
  return Array.isArray(value) ? `[${content}]` : `{${content}}`;
}

/** Like `formatArrayItem`, for an item that can be long. */
export function formatArrayItemInSteps(item: object): Steps<string> {
  return formatIndentedInSteps(item, '    ');
}

/** Returns consecutive items of `formatArrayItem` as UTF-8. */
export function encodeArrayItems(itemTexts: readonly string[]): Uint8Array {
  return strToU8(itemTexts.join(ITEM_SEPARATOR));
}

/** The key of a top-level array, and its content: texts of `formatArrayItem`, or runs of `encodeArrayItems`. */
type FormattedArray<Item> = [key: string, items: readonly Item[]];

function listArrayParts<Item>(items: readonly Item[]): (string | Item)[] {
  if (items.length === 0) return ['[]'];
  return ['[\n    ', ...items.flatMap((item) => [ITEM_SEPARATOR, item]).slice(1), ARRAY_END];
}

function listFileParts<Item>(
  value: object,
  arrays: readonly FormattedArray<Item>[],
): (string | Item)[] {
  const partsByKey: Record<string, (string | Item)[]> = Object.fromEntries([
    ...Object.entries(value)
      .filter(([, field]) => field !== undefined)
      .map(([key, field]) => [key, [formatIndented(field, '  ')]]),
    ...arrays.map(([key, items]) => [key, listArrayParts(items)]),
  ]);
  const fields = Object.entries(mapSortedFields(partsByKey, (parts) => parts));
  if (Array.isArray(value) || fields.length === 0) return [`${formatIndented(value, '')}\n`];
  const parts = fields.flatMap(([key, parts]) => [',\n', `  ${JSON.stringify(key)}: `, ...parts]);
  return ['{\n', ...parts.slice(1), '\n}\n'];
}

/** Formats `value`, with `arrays` as further fields, in a stable key order, so that one edit is a small diff. */
export function formatJson(value: object, arrays: readonly FormattedArray<string>[] = []): string {
  return listFileParts(value, arrays).join('');
}

function encodePart(part: string | Uint8Array): Uint8Array {
  if (part === ITEM_SEPARATOR) return ENCODED_ITEM_SEPARATOR;
  return typeof part === 'string' ? strToU8(part) : part;
}

/** Like `formatJson`, as UTF-8. The runs in `arrays` are copied, and not encoded again. */
export function encodeJson(
  value: object,
  arrays: readonly FormattedArray<Uint8Array>[],
): Uint8Array {
  return concatBytes(...listFileParts(value, arrays).map(encodePart));
}
