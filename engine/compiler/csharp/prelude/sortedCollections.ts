import { writeDictionaryMembers, writeSetMembers } from './sharedCollectionMembers';

function writeSortedDictionary(name: string, duplicateText: string, ownMembers: string): string {
  return `public class ${name}<TKey, TValue> : IDictionary<TKey, TValue>, IReadOnlyDictionary<TKey, TValue>, IDictionary {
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
    public IList<TKey> Keys => new SortedView<TKey>(this.Select(pair => pair.Key), () => Count, index => table.Keys[index]);
    public IList<TValue> Values => new SortedView<TValue>(this.Select(pair => pair.Value), () => Count, index => table.Values[index]);
    public IEnumerator<KeyValuePair<TKey, TValue>> GetEnumerator() {
      for (int index = 0, version = table.Version; index < Count; index++) {
        yield return new(table.Keys[index], table.Values[index]);
        CollectionErrors.CheckEnumeratorVersion(table.Version, version);
      }
    }
    ${writeDictionaryMembers(duplicateText)}
    ${ownMembers}
  }`;
}

const SORTED_LIST_MEMBERS = `
  public SortedList(int capacity, IComparer<TKey> comparer = null) : this(comparer) {}
  public void SetValueAtIndex(int index, TValue value) => table.Values[index] = value;
  public int IndexOfKey(TKey key) => Math.Max(-1, FindIndex(key));
  public int IndexOfValue(TValue value) => Array.IndexOf(table.Values, value);
  public TKey GetKeyAtIndex(int index) => table.Keys[index];
  public TValue GetValueAtIndex(int index) => table.Values[index];
  public void RemoveAt(int index) => Remove(table.Keys[index]);`;

export const SORTED_COLLECTIONS = String.raw`
namespace System.Collections.Generic;

${writeSortedDictionary('SortedDictionary', 'KeyValuePair.Create(key, value)', '')}
${writeSortedDictionary('SortedList', `key + " (Parameter 'key')"`, SORTED_LIST_MEMBERS)}

sealed class SortedView<T>(IEnumerable<T> items, Func<int> getCount, Func<int, T> getItem) : ObjectModel.ReadOnlyCollection<T>(items, getCount, getItem) {}

public class SortedSet<T> : ISet<T>, IReadOnlyCollection<T> {
  SortedTable<T, bool> storage;
  /// In a view, brings the storage up to date with the set that is viewed.
  Action refresh;
  SortedTable<T, bool> Table {
    get {
      refresh?.Invoke();
      return storage;
    }
  }
  SortedTable<T, bool> WritableTable => refresh == null ? storage : Helpers.Refuse<SortedTable<T, bool>>("changing the result of GetViewBetween");
  readonly IComparer<T> comparer;
  public SortedSet(IComparer<T> comparer = null) { storage = Native.CreateSortedTable<T, bool>(Helpers.GetComparison(this.comparer = comparer)); }
  public SortedSet(IEnumerable<T> collection, IComparer<T> comparer = null) : this(comparer) { UnionWith(collection); }
  SortedSet<T> CreateSimilar(IEnumerable<T> items) => new(items, comparer);
  public IComparer<T> Comparer => comparer ?? Generic.Comparer<T>.Default;
  public bool TryGetValue(T equalValue, out T actualValue) {
    actualValue = Contains(equalValue) ? Table.Keys[Table.FindIndex(equalValue)] : default(T);
    return Contains(equalValue);
  }
  public int Count => Table.Keys.Length;
  public T Min => Count > 0 ? Table.Keys[0] : default(T);
  public T Max => Count > 0 ? Table.Keys[Count - 1] : default(T);
  public bool Contains(T item) => Table.FindIndex(item) >= 0;
  public bool Add(T item) {
    int index = Table.FindIndex(item);
    if (index < 0) WritableTable.InsertAt(~index, item, true);
    return index < 0;
  }
  public bool Remove(T item) {
    int index = Table.FindIndex(item);
    if (index >= 0) WritableTable.RemoveAt(index);
    return index >= 0;
  }
  public void Clear() => WritableTable.Clear();
  public SortedSet<T> GetViewBetween(T lowerValue, T upperValue) {
    if (Helpers.GetComparison(comparer)(lowerValue, upperValue) > 0) throw new ArgumentException("Must be less than or equal to upperValue.", "lowerValue");
    var view = new SortedSet<T>(comparer);
    int version = -1;
    view.refresh = () => {
      if (version == Table.Version) return;
      version = Table.Version;
      int start = Table.FindIndex(lowerValue), last = Table.FindIndex(upperValue);
      view.storage = CreateSimilar(Table.Keys[(start < 0 ? ~start : start)..(last < 0 ? ~last : last + 1)]).storage;
    };
    return view;
  }
  public IEnumerator<T> GetEnumerator() {
    for (int index = 0, version = Table.Version; index < Count; index++) {
      yield return Table.Keys[index];
      CollectionErrors.CheckEnumeratorVersion(Table.Version, version);
    }
  }
  ${writeSetMembers()}
}
`;
