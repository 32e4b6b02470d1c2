const BATCH_SIZE = 20;

/**
 * Maps `items` through a function that accesses files, `BATCH_SIZE` at a time. If all calls started
 * at once, a touch would wait behind all of their results.
 */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let start = 0; start < items.length; start += BATCH_SIZE)
    results.push(...(await Promise.all(items.slice(start, start + BATCH_SIZE).map(mapItem))));
  return results;
}
