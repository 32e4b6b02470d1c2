import { concatBytes } from '@noble/hashes/utils.js';
import { strToU8 } from 'fflate';

const LEADING_KEYS = ['formatVersion', 'id', 'name'];
export const ITEM_SEPARATOR = ',\n    ';
export const ARRAY_END = '\n  ]';

function getKeyRank(key: string): number {
  const index = LEADING_KEYS.indexOf(key);
  return index === -1 ? LEADING_KEYS.length : index;
}

function compareKeys(first: string, second: string): number {
  return getKeyRank(first) - getKeyRank(second) || (first < second ? -1 : 1);
}

function sortKeys(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map(sortKeys);
  const entries = value as Record<string, unknown>;
  const keys = Object.keys(entries).sort(compareKeys);
  return Object.fromEntries(keys.map((key) => [key, sortKeys(entries[key])]));
}

function formatIndented(value: unknown, indentation: string): string {
  return JSON.stringify(sortKeys(value), null, 2).replace(/\n/g, `\n${indentation}`);
}

/** Formats an item of a file's top-level array. */
export function formatArrayItem(item: object): string {
  return formatIndented(item, '    ');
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
  const fields = [
    ...Object.entries(value)
      .filter(([, field]) => field !== undefined)
      .map(([key, field]) => ({ key, parts: [formatIndented(field, '  ')] })),
    ...arrays.map(([key, items]) => ({ key, parts: listArrayParts(items) })),
  ].sort((first, second) => compareKeys(first.key, second.key));
  if (Array.isArray(value) || fields.length === 0) return [`${formatIndented(value, '')}\n`];
  const parts = fields.flatMap(({ key, parts }) => [',\n', `  ${JSON.stringify(key)}: `, ...parts]);
  return ['{\n', ...parts.slice(1), '\n}\n'];
}

/** Formats `value`, with `arrays` as further fields, in a stable key order, so that one edit is a small diff. */
export function formatJson(value: object, arrays: readonly FormattedArray<string>[] = []): string {
  return listFileParts(value, arrays).join('');
}

/** Like `formatJson`, as UTF-8. The runs in `arrays` are copied, and not encoded again. */
export function encodeJson(
  value: object,
  arrays: readonly FormattedArray<Uint8Array>[],
): Uint8Array {
  return concatBytes(
    ...listFileParts(value, arrays).map((part) =>
      typeof part === 'string' ? strToU8(part) : part,
    ),
  );
}
