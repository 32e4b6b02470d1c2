import { writeDictionaryMembers, writeSetMembers } from './sharedCollectionMembers';

function writeSortedDictionary(name: string, ownMembers: string): string {
  return `public class ${name}<TKey, TValue> : IDictionary<TKey, TValue>, IReadOnlyDictionary<TKey, TValue> {
    readonly SortedTable<TKey, TValue> table;
    public ${name}(IComparer<TKey> comparer = null) { table = Native.CreateSortedTable<TKey, TValue>(Helpers.GetComparison(comparer)); }
    public ${name}(IDictionary<TKey, TValue> dictionary, IComparer<TKey> comparer = null) : this(comparer) {
      foreach (var pair in dictionary) Add(pair.Key, pair.Value);
    }
    int FindIndex(TKey key) => table.FindIndex(CollectionErrors.RequireKey(key));
    public int Count => table.Keys.Length;
    public TValue this[TKey key] {
      get => TryGetValue(key, out TValue value) ? value : throw CollectionErrors.CreateMissingKeyError(key);
      set {
        int index = FindIndex(key);
        if (index >= 0) table.Values[index] = value;
        else table.InsertAt(~index, key, value);
      }
    }
    public bool ContainsKey(TKey key) => FindIndex(key) >= 0;
    public bool TryGetValue(TKey key, out TValue value) {
      int index = FindIndex(key);
      value = index >= 0 ? table.Values[index] : default(TValue);
      return index >= 0;
    }
    public bool Remove(TKey key) {
      int index = FindIndex(key);
      if (index >= 0) table.RemoveAt(index);
      return index >= 0;
    }
    public void Clear() => table.Clear();
    public IList<TKey> Keys => new ObjectModel.ReadOnlyCollection<TKey>(this.Select(pair => pair.Key), () => Count, index => table.Keys[index]);
    public IList<TValue> Values => new ObjectModel.ReadOnlyCollection<TValue>(this.Select(pair => pair.Value), () => Count, index => table.Values[index]);
    public IEnumerator<KeyValuePair<TKey, TValue>> GetEnumerator() {
      for (int index = 0, version = table.Version; index < Count; index++) {
        yield return new(table.Keys[index], table.Values[index]);
        CollectionErrors.CheckVersion(table.Version, version);
      }
    }
    ${writeDictionaryMembers()}
    ${ownMembers}
  }`;
}

const SORTED_LIST_MEMBERS = `
  public int IndexOfKey(TKey key) => Math.Max(-1, FindIndex(key));
  public int IndexOfValue(TValue value) => Array.IndexOf(table.Values, value);
  public TKey GetKeyAtIndex(int index) => table.Keys[index];
  public TValue GetValueAtIndex(int index) => table.Values[index];
  public void RemoveAt(int index) => Remove(table.Keys[index]);`;

export const SORTED_COLLECTIONS = String.raw`
namespace System.Collections.Generic;

${writeSortedDictionary('SortedDictionary', '')}
${writeSortedDictionary('SortedList', SORTED_LIST_MEMBERS)}

public class SortedSet<T> : ISet<T>, IReadOnlyCollection<T> {
  readonly SortedTable<T, bool> table;
  readonly IComparer<T> comparer;
  public SortedSet(IComparer<T> comparer = null) { table = Native.CreateSortedTable<T, bool>(Helpers.GetComparison(this.comparer = comparer)); }
  public SortedSet(IEnumerable<T> collection, IComparer<T> comparer = null) : this(comparer) { UnionWith(collection); }
  SortedSet<T> CreateSimilar(IEnumerable<T> items) => new(items, comparer);
  public int Count => table.Keys.Length;
  public T Min => Count > 0 ? table.Keys[0] : default(T);
  public T Max => Count > 0 ? table.Keys[Count - 1] : default(T);
  public bool Contains(T item) => table.FindIndex(item) >= 0;
  public bool Add(T item) {
    int index = table.FindIndex(item);
    if (index < 0) table.InsertAt(~index, item, true);
    return index < 0;
  }
  public bool Remove(T item) {
    int index = table.FindIndex(item);
    if (index >= 0) table.RemoveAt(index);
    return index >= 0;
  }
  public void Clear() => table.Clear();
  /// The result is a copy, where .NET gives a live view.
  public SortedSet<T> GetViewBetween(T lowerValue, T upperValue) {
    int start = table.FindIndex(lowerValue), last = table.FindIndex(upperValue);
    return CreateSimilar(table.Keys[(start < 0 ? ~start : start)..(last < 0 ? ~last : last + 1)]);
  }
  public IEnumerator<T> GetEnumerator() {
    for (int index = 0, version = table.Version; index < Count; index++) {
      yield return table.Keys[index];
      CollectionErrors.CheckVersion(table.Version, version);
    }
  }
  ${writeSetMembers()}
}
`;
