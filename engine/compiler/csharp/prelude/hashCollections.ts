import { writeDictionaryMembers, writeSetMembers } from './sharedCollectionMembers';

export const HASH_COLLECTIONS = String.raw`
namespace System.Collections.Generic;

public class Dictionary<TKey, TValue> : IDictionary<TKey, TValue>, IReadOnlyDictionary<TKey, TValue>, IDictionary {
  readonly HashTable<TKey, TValue> table;
  public Dictionary(IEqualityComparer<TKey> comparer = null) { table = Helpers.CreateTable<TKey, TValue>(comparer); }
  public Dictionary(int capacity, IEqualityComparer<TKey> comparer = null) : this(comparer) {
    if (capacity < 0) throw new ArgumentOutOfRangeException("capacity");
  }
  public void TrimExcess() {}
  public Dictionary(IEnumerable<KeyValuePair<TKey, TValue>> collection, IEqualityComparer<TKey> comparer = null) : this(comparer) {
    foreach (var pair in collection) Add(pair.Key, pair.Value);
  }
  int FindSlot(TKey key) => table.FindSlot(CollectionErrors.RequireKey(key));
  public int Count => table.Count;
  public TValue this[TKey key] {
    get {
      int slot = FindSlot(key);
      return slot >= 0 ? Native.ReadUnchecked(table.Values, slot) : throw CollectionErrors.CreateMissingKeyError(key);
    }
    set {
      int slot = FindSlot(key);
      if (slot >= 0) Native.WriteUnchecked(table.Values, slot, value);
      else table.AddEntry(key, value);
    }
  }
  public bool ContainsKey(TKey key) => FindSlot(key) >= 0;
  public bool TryGetValue(TKey key, out TValue value) {
    int slot = FindSlot(key);
    value = slot >= 0 ? Native.ReadUnchecked(table.Values, slot) : default(TValue);
    return slot >= 0;
  }
  public bool Remove(TKey key) {
    int slot = FindSlot(key);
    if (slot >= 0) table.RemoveSlot(slot);
    return slot >= 0;
  }
  public void Clear() => table.Clear();
  public KeyCollection Keys => new(this);
  public ValueCollection Values => new(this);
  ${writeDictionaryMembers()}

  public sealed class KeyCollection(Dictionary<TKey, TValue> dictionary)
    : ObjectModel.ReadOnlyCollection<TKey>(dictionary.Select(pair => pair.Key), () => dictionary.Count) {
    public new bool Contains(TKey item) => dictionary.ContainsKey(item);
  }
  public sealed class ValueCollection(Dictionary<TKey, TValue> dictionary)
    : ObjectModel.ReadOnlyCollection<TValue>(dictionary.Select(pair => pair.Value), () => dictionary.Count) {}

  public Enumerator GetEnumerator() => new Enumerator(table);
  IEnumerator<KeyValuePair<TKey, TValue>> IEnumerable<KeyValuePair<TKey, TValue>>.GetEnumerator() => GetEnumerator();
  public struct Enumerator : IEnumerator<KeyValuePair<TKey, TValue>> {
    readonly HashTable<TKey, TValue> table;
    readonly int version;
    int slot = -1;
    internal Enumerator(HashTable<TKey, TValue> table) { this.table = table; version = table.Version; }
    public KeyValuePair<TKey, TValue> Current => slot < 0 ? default : new(table.Keys[slot], table.Values[slot]);
    public bool MoveNext() {
      CollectionErrors.CheckVersion(table.Version, version);
      int next = table.FindNextSlot(slot);
      if (next >= 0) slot = next;
      return next >= 0;
    }
    public void Dispose() {}
  }
}

public class HashSet<T> : ISet<T>, IReadOnlyCollection<T> {
  readonly HashTable<T, bool> table;
  readonly IEqualityComparer<T> comparer;
  public HashSet(IEqualityComparer<T> comparer = null) { table = Helpers.CreateTable<T, bool>(this.comparer = comparer); }
  public HashSet(int capacity, IEqualityComparer<T> comparer = null) : this(comparer) {}
  public HashSet(IEnumerable<T> collection, IEqualityComparer<T> comparer = null) : this(comparer) { UnionWith(collection); }
  HashSet<T> CreateSimilar(IEnumerable<T> items) => new(items, comparer);
  public int Count => table.Count;
  public bool Contains(T item) => table.FindSlot(item) >= 0;
  public IEqualityComparer<T> Comparer => comparer ?? EqualityComparer<T>.Default;
  public void TrimExcess() {}
  public bool TryGetValue(T equalValue, out T actualValue) {
    actualValue = Contains(equalValue) ? table.Keys[table.FindSlot(equalValue)] : default(T);
    return Contains(equalValue);
  }
  public bool Add(T item) {
    if (Contains(item)) return false;
    table.AddEntry(item, true);
    return true;
  }
  public bool Remove(T item) {
    int slot = table.FindSlot(item);
    if (slot >= 0) table.RemoveSlot(slot);
    return slot >= 0;
  }
  public void Clear() => table.Clear();
  public IEnumerator<T> GetEnumerator() {
    int version = table.Version;
    for (int slot = table.FindNextSlot(-1); slot >= 0; slot = table.FindNextSlot(slot)) {
      yield return table.Keys[slot];
      CollectionErrors.CheckVersion(table.Version, version);
    }
  }
  ${writeSetMembers()}
}
`;
