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

const textsByItem = new WeakMap<object, string>();

/**
 * Formats an item of a file's top-level array. Items are immutable and their texts are cached, so
 * a save formats only the records that changed since the last one.
 */
export function formatArrayItem(item: unknown): string {
  if (typeof item !== 'object' || item === null) return JSON.stringify(item ?? null);
  let text = textsByItem.get(item);
  if (text === undefined) {
    text = formatIndented(item, '    ');
    textsByItem.set(item, text);
  }
  return text;
}

function formatField(value: unknown): string {
  return Array.isArray(value) && value.length > 0
    ? `[\n    ${value.map(formatArrayItem).join(',\n    ')}\n  ]`
    : formatIndented(value, '  ');
}

/** Formats an immutable value with a stable key order, so that one edit is a small diff. */
export function formatJson(value: object): string {
  const fields = Object.entries(value).filter(([, field]) => field !== undefined);
  if (Array.isArray(value) || fields.length === 0) return `${formatIndented(value, '')}\n`;
  const lines = fields
    .sort(([first], [second]) => compareKeys(first, second))
    .map(([key, field]) => `  ${JSON.stringify(key)}: ${formatField(field)}`);
  return `{\n${lines.join(',\n')}\n}\n`;
}
