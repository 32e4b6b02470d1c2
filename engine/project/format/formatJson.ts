const LEADING_KEYS = ['formatVersion', 'id', 'name'];
const ITEM_SEPARATOR = ',\n    ';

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

export function joinArrayItems(itemTexts: readonly string[]): string {
  return itemTexts.join(ITEM_SEPARATOR);
}

/** The key of a top-level array, and its items as `formatArrayItem` or `joinArrayItems` returned them. */
type FormattedArray = [key: string, itemTexts: readonly string[]];

function listArrayParts(itemTexts: readonly string[]): string[] {
  if (itemTexts.length === 0) return ['[]'];
  return ['[\n    ', ...itemTexts.flatMap((text) => [ITEM_SEPARATOR, text]).slice(1), '\n  ]'];
}

/** Formats `value`, with `arrays` as further fields, in a stable key order, so that one edit is a small diff. */
export function formatJson(value: object, arrays: readonly FormattedArray[] = []): string {
  const fields = [
    ...Object.entries(value)
      .filter(([, field]) => field !== undefined)
      .map(([key, field]) => ({ key, parts: [formatIndented(field, '  ')] })),
    ...arrays.map(([key, itemTexts]) => ({ key, parts: listArrayParts(itemTexts) })),
  ].sort((first, second) => compareKeys(first.key, second.key));
  if (Array.isArray(value) || fields.length === 0) return `${formatIndented(value, '')}\n`;
  // One join copies the text of a large scene once.
  const parts = fields.flatMap(({ key, parts }) => [',\n', `  ${JSON.stringify(key)}: `, ...parts]);
  return ['{\n', ...parts.slice(1), '\n}\n'].join('');
}
