const LEADING_KEYS = ['formatVersion', 'id', 'name'];

function getKeyRank(key: string): number {
  const index = LEADING_KEYS.indexOf(key);
  return index === -1 ? LEADING_KEYS.length : index;
}

function compareKeys(first: string, second: string): number {
  return getKeyRank(first) - getKeyRank(second) || (first < second ? -1 : 1);
}

const sortedValues = new WeakMap<object, unknown>();

/** Values are immutable, so a save sorts only the objects that changed since the last one. */
function sortKeys(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  let sortedValue = sortedValues.get(value);
  if (!sortedValue) {
    sortedValue = Array.isArray(value)
      ? value.map(sortKeys)
      : Object.fromEntries(
          Object.keys(value)
            .sort(compareKeys)
            .map((key) => [key, sortKeys(value[key as keyof object])]),
        );
    sortedValues.set(value, sortedValue);
  }
  return sortedValue;
}

/** Formats an immutable value with a stable key order, so that one edit is a small diff. */
export function formatJson(value: object): string {
  return `${JSON.stringify(sortKeys(value), null, 2)}\n`;
}
