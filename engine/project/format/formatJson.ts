const LEADING_KEYS = ['formatVersion', 'id', 'name'];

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
  return itemTexts.join(',\n    ');
}

/** The key of a top-level array, and its items as `formatArrayItem` or `joinArrayItems` returned them. */
type FormattedArray = [key: string, itemTexts: readonly string[]];

/** Formats `value`, with `arrays` as further fields, in a stable key order, so that one edit is a small diff. */
export function formatJson(value: object, arrays: readonly FormattedArray[] = []): string {
  const fields = Object.entries(value)
    .filter(([, field]) => field !== undefined)
    .map(([key, field]) => [key, formatIndented(field, '  ')]);
  for (const [key, itemTexts] of arrays)
    fields.push([key, itemTexts.length > 0 ? `[\n    ${joinArrayItems(itemTexts)}\n  ]` : '[]']);
  if (Array.isArray(value) || fields.length === 0) return `${formatIndented(value, '')}\n`;
  const lines = fields
    .sort(([first], [second]) => compareKeys(first, second))
    .map(([key, text]) => `  ${JSON.stringify(key)}: ${text}`);
  return `{\n${lines.join(',\n')}\n}\n`;
}
