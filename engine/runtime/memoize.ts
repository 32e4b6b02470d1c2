/**
 * Caches the results of the pure function `compute`, which must not return undefined. Scripts can
 * compute keys without end, so the cache is emptied when it has `maxEntryCount` entries.
 */
export function memoize<Key, Value>(
  compute: (key: Key) => Value,
  maxEntryCount = 1000,
): (key: Key) => Value {
  const valuesByKey = new Map<Key, Value>();
  return (key) => {
    let value = valuesByKey.get(key);
    if (value === undefined) {
      if (valuesByKey.size >= maxEntryCount) valuesByKey.clear();
      value = compute(key);
      valuesByKey.set(key, value);
    }
    return value;
  };
}

export const getLowerCase = memoize((text: string) => text.toLowerCase());
