/** Record ids by the value of one field. Ids keep the order in which they were added. */
export class IdIndex {
  private readonly idsByKey = new Map<string | null, Set<string>>();

  /** The result is live: copy it before writing to the index. */
  findIds(key: string | null): ReadonlySet<string> | undefined {
    return this.idsByKey.get(key);
  }

  /** Moves `id` from `previousKey` to `key`. Undefined means that the record is not indexed. */
  moveId(id: string, previousKey: string | null | undefined, key: string | null | undefined): void {
    if (previousKey === key) return;
    if (previousKey !== undefined) this.removeId(id, previousKey);
    if (key !== undefined) this.addId(id, key);
  }

  addId(id: string, key: string | null): void {
    const ids = this.idsByKey.get(key);
    if (ids) ids.add(id);
    else this.idsByKey.set(key, new Set<string>().add(id));
  }

  removeId(id: string, key: string | null): void {
    const ids = this.idsByKey.get(key);
    if (ids?.delete(id) && ids.size === 0) this.idsByKey.delete(key);
  }
}
