/** The members of a dictionary that follow from its indexer, `TryGetValue`, `Remove` and iteration. */
export function writeDictionaryMembers(duplicateText = 'key'): string {
  return `public void Add(TKey key, TValue value) {
      if (!TryAdd(key, value)) throw CollectionErrors.CreateDuplicateKeyError(${duplicateText});
    }
    public bool TryAdd(TKey key, TValue value) {
      if (ContainsKey(key)) return false;
      this[key] = value;
      return true;
    }
    IDictionary Untyped => Helpers.Refuse<IDictionary>("a generic dictionary as IDictionary");
    object IDictionary.this[object key] { get => Untyped[key]; set => Untyped[key] = value; }
    ICollection IDictionary.Keys => Untyped.Keys;
    ICollection IDictionary.Values => Untyped.Values;
    void IDictionary.Add(object key, object value) => Untyped.Add(key, value);
    void IDictionary.Remove(object key) => Untyped.Remove(key);
    bool IDictionary.Contains(object key) => key is TKey typed && ContainsKey(typed);
    IDictionaryEnumerator IDictionary.GetEnumerator() => Untyped.GetEnumerator();
    public bool Remove(TKey key, out TValue value) => TryGetValue(key, out value) && Remove(key);
    public bool ContainsValue(TValue value) => Values.Contains(value);
    public TValue GetValueOrDefault(TKey key, TValue defaultValue = default) => TryGetValue(key, out TValue value) ? value : defaultValue;`;
}

/** The members of a set that follow from `Add`, `Remove`, `Contains` and `CreateSimilar`. */
export function writeSetMembers(): string {
  return `public void UnionWith(IEnumerable<T> other) {
      foreach (T item in Arguments.RequireNonNull(other, "other")) Add(item);
    }
    public void ExceptWith(IEnumerable<T> other) {
      foreach (T item in other.ToArray()) Remove(item);
    }
    public void IntersectWith(IEnumerable<T> other) {
      var kept = CreateSimilar(other);
      RemoveWhere(item => !kept.Contains(item));
    }
    public void SymmetricExceptWith(IEnumerable<T> other) {
      foreach (T item in CreateSimilar(other)) if (!Remove(item)) Add(item);
    }
    public int RemoveWhere(Predicate<T> match) => this.ToArray().Count(item => match(item) && Remove(item));
    public bool Overlaps(IEnumerable<T> other) => other.Any(item => Contains(item));
    public bool IsSupersetOf(IEnumerable<T> other) => other.All(item => Contains(item));
    public bool IsSubsetOf(IEnumerable<T> other) => CreateSimilar(other).IsSupersetOf(this);
    public bool IsProperSubsetOf(IEnumerable<T> other) => IsSubsetOf(other) && !IsSupersetOf(other);
    public bool IsProperSupersetOf(IEnumerable<T> other) => IsSupersetOf(other) && !IsSubsetOf(other);
    public bool SetEquals(IEnumerable<T> other) => IsSupersetOf(other) && IsSubsetOf(other);
    public void CopyTo(T[] array, int arrayIndex = 0) => this.ToArray().CopyTo(array, arrayIndex);`;
}
