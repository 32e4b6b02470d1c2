/**
 * `Hashtable` enumerates its buckets from last to first, so it keeps the bucket layout of .NET:
 * double hashing in a table of prime length. Lookups use a dictionary of bucket indices.
 */
export const HASHTABLE = String.raw`
namespace System.Collections;

public class Hashtable : IDictionary, ICloneable {
  const float LoadFactor = 0.72f;
  const int HashPrime = 101;
  static readonly int[] BucketCounts = {
    3, 7, 11, 17, 23, 29, 37, 47, 59, 71, 89, 107, 131, 163, 197, 239, 293, 353, 431, 521, 631, 761, 919, 1103, 1327, 1597, 1931, 2333,
    2801, 3371, 4049, 4861, 5839, 7013, 8419, 10103, 12143, 14591, 17519, 21023, 25229, 30293, 36353, 43627, 52361, 62851, 75431, 90523,
    108631, 130363, 156437, 187751, 225307, 270371, 324449, 389357, 467237, 560689, 672827, 807403, 968897, 1162687, 1395263, 1674319,
    2009191, 2411033, 2893249, 3471899, 4166287, 4999559, 5999471, 7199369,
  };
  readonly Dictionary<object, int> indicesByKey = new();
  readonly HashSet<int> collidedIndices = new();
  DictionaryEntry[] buckets;
  int version;

  public Hashtable(int capacity = 0) { buckets = new DictionaryEntry[GetBucketCount((int)(capacity / LoadFactor))]; }
  static int GetBucketCount(int minimum) => minimum <= BucketCounts[^1] ? BucketCounts.First(count => count >= minimum) : throw new OutOfMemoryException();
  public Hashtable(IDictionary d) : this(d.Count) {
    foreach (DictionaryEntry entry in d) Add(entry.Key, entry.Value);
  }
  public bool IsReadOnly => false;
  public bool IsFixedSize => false;
  public bool IsSynchronized => false;
  public int Count => indicesByKey.Count;
  public ICollection Keys => new EntryProjection(this, entry => entry.Key);
  public ICollection Values => new EntryProjection(this, entry => entry.Value);
  public bool Contains(object key) => ContainsKey(key);
  public bool ContainsKey(object key) => indicesByKey.ContainsKey(key);
  public bool ContainsValue(object value) => Values.Cast<object>().Contains(value);
  public object this[object key] {
    get => indicesByKey.TryGetValue(key, out int index) ? buckets[index].Value : null;
    set {
      int maxCount = (int)(LoadFactor * buckets.Length);
      if (Count >= maxCount) Rehash(GetBucketCount(2 * buckets.Length));
      else if (collidedIndices.Count > maxCount && Count > 100) Rehash(buckets.Length);
      if (!ContainsKey(key)) indicesByKey[key] = FindEmptyBucket(key);
      buckets[indicesByKey[key]] = new DictionaryEntry(key, value);
      version++;
    }
  }
  public void Add(object key, object value) {
    if (ContainsKey(key)) throw CollectionErrors.CreateLegacyDuplicateError(buckets[indicesByKey[key]].Key, key);
    this[key] = value;
  }
  public void Remove(object key) {
    if (!indicesByKey.Remove(key, out int index)) return;
    buckets[index] = default;
    version++;
  }
  public void Clear() {
    indicesByKey.Clear();
    collidedIndices.Clear();
    buckets = new DictionaryEntry[buckets.Length];
    version++;
  }
  public object Clone() {
    var clone = new Hashtable(Count);
    foreach (DictionaryEntry entry in this) clone[entry.Key] = entry.Value;
    return clone;
  }

  int FindEmptyBucket(object key) {
    int hash = key.GetHashCode() & int.MaxValue;
    int step = 1 + (int)((uint)(hash * HashPrime) % (uint)(buckets.Length - 1));
    int index = hash % buckets.Length;
    for (; buckets[index].Key != null; index = (index + step) % buckets.Length) collidedIndices.Add(index);
    return index;
  }
  void Rehash(int bucketCount) {
    DictionaryEntry[] oldBuckets = buckets;
    buckets = new DictionaryEntry[bucketCount];
    collidedIndices.Clear();
    foreach (DictionaryEntry entry in oldBuckets) {
      if (entry.Key != null) buckets[indicesByKey[entry.Key] = FindEmptyBucket(entry.Key)] = entry;
    }
  }

  public IDictionaryEnumerator GetEnumerator() => new Enumerator(this, version);
  IEnumerator IEnumerable.GetEnumerator() => GetEnumerator();
  sealed class Enumerator(Hashtable table, int version) : IDictionaryEnumerator {
    int index = table.buckets.Length;
    public DictionaryEntry Entry => table.buckets[index];
    public object Current => Entry;
    public object Key => Entry.Key;
    public object Value => Entry.Value;
    public bool MoveNext() {
      CollectionErrors.CheckVersion(table.version, version);
      do index--; while (index >= 0 && Key == null);
      return index >= 0;
    }
  }
  sealed class EntryProjection(Hashtable table, Func<DictionaryEntry, object> project) : ICollection {
    public int Count => table.Count;
    public IEnumerator GetEnumerator() => table.Cast<DictionaryEntry>().Select(project).GetEnumerator();
  }
}

public interface IDictionaryEnumerator : IEnumerator {
  DictionaryEntry Entry { get; }
  object Key { get; }
  object Value { get; }
}
`;
