export const COLLECTION_INTERFACES = String.raw`
namespace System.Collections {
  public interface IEnumerable { IEnumerator GetEnumerator(); }
  public interface IEnumerator {
    object Current { get; }
    bool MoveNext();
    void Reset() => throw new NotSupportedException();
  }
  public interface IComparer { int Compare(object x, object y); }
  public interface ICollection : IEnumerable { int Count { get; } }
  public interface IEqualityComparer { bool Equals(object x, object y); int GetHashCode(object obj); }

  public class ArrayList : List<object> {
    public ArrayList(int capacity = 0) : base(capacity) {}
    public ArrayList(IEnumerable c) { AddRange(c); }
    public new int Add(object value) {
      base.Add(value);
      return Count - 1;
    }
    public void AddRange(IEnumerable c) => base.AddRange(c.Cast<object>());
    public void InsertRange(int index, IEnumerable c) => base.InsertRange(index, c.Cast<object>());
    public new void Insert(int index, object value) => base.Insert(Arguments.RequirePosition(index, Count, "index"), value);
    public void CopyTo(Array array, int arrayIndex = 0) => Array.Copy(ToArray(), 0, array, arrayIndex, Count);
    public void TrimToSize() => Capacity = Count == 0 ? 4 : Count;
    public bool IsFixedSize => false;
    public bool IsReadOnly => false;
    public bool IsSynchronized => false;
    public Array ToArray(Type type) {
      Array array = Array.CreateInstance(type, Count);
      CopyTo(array);
      return array;
    }
    public object Clone() => new ArrayList(this);
    public void Sort(IComparer comparer) => Sort((first, second) => comparer.Compare(first, second));
  }
  public readonly record struct DictionaryEntry(object Key, object Value) {
    public override string ToString() => "[" + Key + ", " + Value + "]";
  }

  public class SortedList : SortedList<object, object> {
    public new object this[object key] { get => GetValueOrDefault(key); set => base[key] = value; }
    public new void Add(object key, object value) => this[key] = ContainsKey(key) ? throw CollectionErrors.CreateLegacyDuplicateError(GetKey(IndexOfKey(key)), key) : value;
    public void SetByIndex(int index, object value) => SetValueAtIndex(index, value);
    public bool Contains(object key) => ContainsKey(key);
    public SortedList(int initialCapacity = 0) {}
    public bool IsFixedSize => false;
    public bool IsReadOnly => false;
    public bool IsSynchronized => false;
    public object GetKey(int index) => GetKeyAtIndex(index);
    public object GetByIndex(int index) => GetValueAtIndex(index);
    public new IEnumerator<DictionaryEntry> GetEnumerator() => this.Select(pair => new DictionaryEntry(pair.Key, pair.Value)).GetEnumerator();
  }
  public class Stack(IEnumerable col = null) : Stack<object>(col?.Cast<object>() ?? []) {
    public bool IsSynchronized => false;
    public object Clone() => new Stack(this.Reverse());
  }
  public class Queue(IEnumerable col = null) : Queue<object>(col?.Cast<object>() ?? []) {
    public bool IsSynchronized => false;
    public object Clone() => new Queue(this);
  }

  public sealed class BitArray : ICollection, ICloneable {
    bool[] bits;
    public BitArray(int length, bool defaultValue = false) {
      bits = new bool[Arguments.RequireNonNegative(length, "length")];
      SetAll(defaultValue);
    }
    public BitArray(bool[] values) { bits = values[..]; }
    public BitArray(BitArray bits) : this(bits.bits) {}
    public BitArray(byte[] bytes) : this(bytes.SelectMany(item => SplitBits(item, 8)).ToArray()) {}
    public BitArray(int[] values) : this(values.SelectMany(item => SplitBits(item, 32)).ToArray()) {}
    static IEnumerable<bool> SplitBits(int value, int count) => Enumerable.Range(0, count).Select(shift => (value >> shift & 1) != 0);
    public int Length { get => bits.Length; set => Array.Resize(ref bits, value); }
    public int Count => bits.Length;
    int RequireIndex(int index) => index >= 0 && index < Length
      ? index
      : throw new ArgumentOutOfRangeException("index", index, "Index was out of range. Must be non-negative and less than the size of the collection.");
    public bool this[int index] { get => bits[RequireIndex(index)]; set => bits[RequireIndex(index)] = value; }
    public bool Get(int index) => this[index];
    public void Set(int index, bool value) => this[index] = value;
    public void SetAll(bool value) => Array.Fill(bits, value);
    BitArray Combine(BitArray other, Func<bool, bool, bool> combine) {
      if (other.Length != Length) throw new ArgumentException("Array lengths must be the same.");
      for (int index = 0; index < Length; index++) bits[index] = combine(bits[index], other.bits[index]);
      return this;
    }
    public BitArray And(BitArray value) => Combine(value, (left, right) => left && right);
    public BitArray Or(BitArray value) => Combine(value, (left, right) => left || right);
    public BitArray Xor(BitArray value) => Combine(value, (left, right) => left != right);
    public BitArray Not() => Combine(this, (left, _) => !left);
    public object Clone() => new BitArray(bits);
    public IEnumerator GetEnumerator() => bits.GetEnumerator();
  }
}

namespace System.Collections.Generic {
  public interface IEnumerable<out T> : IEnumerable {
    new IEnumerator<T> GetEnumerator();
    IEnumerator IEnumerable.GetEnumerator() => GetEnumerator();
  }
  public interface IEnumerator<out T> : IEnumerator, IDisposable {
    new T Current { get; }
    object IEnumerator.Current => Current;
  }
  public interface IReadOnlyCollection<out T> : IEnumerable<T> { int Count { get; } }
  public interface IReadOnlyList<out T> : IReadOnlyCollection<T> {
    T this[int index] { get; }
    T this[Index index] => this[index.GetOffset(Count)];
  }
  public interface ICollection<T> : IEnumerable<T> {
    int Count { get; }
    bool IsReadOnly => false;
    void Add(T item);
    bool Remove(T item);
    bool Contains(T item);
    void Clear();
    void CopyTo(T[] array, int arrayIndex) => this.ToArray().CopyTo(array, arrayIndex);
  }
  public interface IList<T> : ICollection<T> {
    T this[int index] { get; set; }
    T this[Index index] { get => this[index.GetOffset(Count)]; set => this[index.GetOffset(Count)] = value; }
    int IndexOf(T item);
    void Insert(int index, T item);
    void RemoveAt(int index);
  }
  public interface ISet<T> : ICollection<T> {
    new bool Add(T item);
    void ICollection<T>.Add(T item) => Add(item);
    void UnionWith(IEnumerable<T> other);
    void IntersectWith(IEnumerable<T> other);
    void ExceptWith(IEnumerable<T> other);
    bool IsSubsetOf(IEnumerable<T> other);
    void SymmetricExceptWith(IEnumerable<T> other);
    bool IsSupersetOf(IEnumerable<T> other);
    bool IsProperSubsetOf(IEnumerable<T> other);
    bool IsProperSupersetOf(IEnumerable<T> other);
    bool Overlaps(IEnumerable<T> other);
    bool SetEquals(IEnumerable<T> other);
  }
  public interface IReadOnlyDictionary<TKey, TValue> : IReadOnlyCollection<KeyValuePair<TKey, TValue>> {
    TValue this[TKey key] { get; }
    IEnumerable<TKey> Keys { get; }
    IEnumerable<TValue> Values { get; }
    bool ContainsKey(TKey key);
    bool TryGetValue(TKey key, out TValue value);
  }
  public interface IDictionary<TKey, TValue> : ICollection<KeyValuePair<TKey, TValue>> {
    TValue this[TKey key] { get; set; }
    ICollection<TKey> Keys { get; }
    ICollection<TValue> Values { get; }
    void Add(TKey key, TValue value);
    bool Remove(TKey key);
    bool ContainsKey(TKey key);
    bool TryGetValue(TKey key, out TValue value);
    void ICollection<KeyValuePair<TKey, TValue>>.Add(KeyValuePair<TKey, TValue> item) => Add(item.Key, item.Value);
    bool ICollection<KeyValuePair<TKey, TValue>>.Remove(KeyValuePair<TKey, TValue> item) => Contains(item) && Remove(item.Key);
    bool ICollection<KeyValuePair<TKey, TValue>>.Contains(KeyValuePair<TKey, TValue> item) =>
      TryGetValue(item.Key, out TValue value) && Helpers.AreEqual(value, item.Value);
  }

  public readonly struct KeyValuePair<TKey, TValue> {
    public TKey Key { get; }
    public TValue Value { get; }
    public KeyValuePair(TKey key, TValue value) { Key = key; Value = value; }
    public void Deconstruct(out TKey key, out TValue value) { key = Key; value = Value; }
    public override string ToString() => "[" + Key + ", " + Value + "]";
  }
  public static class KeyValuePair {
    public static KeyValuePair<TKey, TValue> Create<TKey, TValue>(TKey key, TValue value) => new(key, value);
  }

  public static class CollectionExtensions {
    public static TValue GetValueOrDefault<TKey, TValue>(this IReadOnlyDictionary<TKey, TValue> dictionary, TKey key, TValue defaultValue = default) =>
      dictionary.TryGetValue(key, out TValue value) ? value : defaultValue;
    public static bool TryAdd<TKey, TValue>(this IDictionary<TKey, TValue> dictionary, TKey key, TValue value) {
      bool isNew = !dictionary.ContainsKey(key);
      if (isNew) dictionary.Add(key, value);
      return isNew;
    }
    public static ObjectModel.ReadOnlyCollection<T> AsReadOnly<T>(this IList<T> list) => new(list);
  }

  public interface IComparer<in T> { int Compare(T x, T y); }
  public abstract class Comparer<T> : IComparer<T> {
    public abstract int Compare(T x, T y);
    public static Comparer<T> Default => Create((x, y) => Helpers.Compare(x, y));
    public static Comparer<T> Create(Comparison<T> comparison) => new FunctionComparer<T>(comparison);
  }
  sealed class FunctionComparer<T>(Comparison<T> comparison) : Comparer<T> {
    public override int Compare(T x, T y) => comparison(x, y);
  }

  public interface IEqualityComparer<in T> { bool Equals(T x, T y); int GetHashCode(T obj); }
  public abstract class EqualityComparer<T> : IEqualityComparer<T> {
    public abstract bool Equals(T x, T y);
    public abstract int GetHashCode(T obj);
    public static EqualityComparer<T> Default { get; } = new DefaultEqualityComparer<T>();
  }
  sealed class DefaultEqualityComparer<T> : EqualityComparer<T> {
    public override bool Equals(T x, T y) => Helpers.AreEqual(x, y);
    public override int GetHashCode(T obj) => Helpers.GetHash(obj);
  }

  static class CollectionErrors {
    public static void CheckVersion(int actual, int expected) {
      if (actual != expected) throw new InvalidOperationException("Collection was modified; enumeration operation may not execute.");
    }
    /// Like CheckVersion, with the message of stacks, linked lists and sorted collections.
    public static void CheckEnumeratorVersion(int actual, int expected) {
      if (actual != expected) throw new InvalidOperationException("Collection was modified after the enumerator was instantiated.");
    }
    public static Exception CreateLegacyDuplicateError(object existingKey, object key) =>
      new ArgumentException($"Item has already been added. Key in dictionary: '{existingKey}'  Key being added: '{key}'");
    public static TKey RequireKey<TKey>(TKey key) => key != null ? key : throw new ArgumentNullException("key");
    public static Exception CreateMissingKeyError<TKey>(TKey key) => new KeyNotFoundException("The given key '" + key + "' was not present in the dictionary.");
    public static Exception CreateDuplicateKeyError<TKey>(TKey key) => new ArgumentException("An item with the same key has already been added. Key: " + key);
    public static Exception CreateCurrentError(int index) => new InvalidOperationException(index < 0 ? "Enumeration has not started. Call MoveNext." : "Enumeration already finished.");
    public static Exception CreateReadOnlyError() => new NotSupportedException("Collection is read-only.");
  }
}

namespace System.Collections.ObjectModel {
  /// A live view of another collection, such as the keys of a dictionary.
  public class ReadOnlyCollection<T> : IList<T>, IReadOnlyList<T> {
    readonly IEnumerable<T> items;
    readonly Func<int> getCount;
    readonly Func<int, T> getItem;
    public ReadOnlyCollection(IList<T> list) : this(list, () => list.Count, index => list[index]) {}
    internal ReadOnlyCollection(IEnumerable<T> items, Func<int> getCount, Func<int, T> getItem = null) {
      (this.items, this.getCount, this.getItem) = (items, getCount, getItem);
    }
    internal bool HasIndexes => getItem != null;
    public int Count => getCount();
    public T this[int index] { get => getItem != null ? getItem(index) : items.ElementAt(index); set => throw CollectionErrors.CreateReadOnlyError(); }
    public IEnumerator<T> GetEnumerator() => items.GetEnumerator();
    public bool Contains(T item) => items.Contains(item);
    public int IndexOf(T item) => items.ToList().IndexOf(item);
    public void CopyTo(T[] array, int index) => items.ToArray().CopyTo(array, index);
    void ICollection<T>.Add(T item) => throw CollectionErrors.CreateReadOnlyError();
    void ICollection<T>.Clear() => throw CollectionErrors.CreateReadOnlyError();
    bool ICollection<T>.Remove(T item) => throw CollectionErrors.CreateReadOnlyError();
    void IList<T>.Insert(int index, T item) => throw CollectionErrors.CreateReadOnlyError();
    void IList<T>.RemoveAt(int index) => throw CollectionErrors.CreateReadOnlyError();
  }
}
`;
