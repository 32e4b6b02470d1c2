import { UNTYPED_LIST_MEMBERS } from './wrapperCollections';

export const LIST = String.raw`
namespace System.Collections.Generic;

public class List<T> : IList<T>, IReadOnlyList<T>, IList {
  internal T[] items;
  internal int size, version;
  public List(int capacity = 0) { items = new T[Arguments.RequireCount(capacity, "capacity")]; }
  public List(IEnumerable<T> collection) : this((collection as ICollection<T>)?.Count ?? Math.Max(0, Enumerable.CountIndexed(collection))) { AddRange(collection); }
  public int Count => size;
  public int Capacity {
    get => items.Length;
    set {
      var resized = new T[value >= size ? value : throw new ArgumentOutOfRangeException("value", "capacity was less than the current size.")];
      Native.CopyElements(items, 0, resized, 0, size);
      items = resized;
    }
  }
  public int EnsureCapacity(int capacity) {
    if (capacity > items.Length) Capacity = Math.Max(capacity, items.Length == 0 ? 4 : 2 * items.Length);
    return items.Length;
  }
  public void TrimExcess() {
    if (size < (int)(items.Length * 0.9)) Capacity = size;
  }
  public T this[int index] {
    get {
      if (index < 0 || index >= size) Arguments.ThrowForIndex("index");
      return Native.ReadUnchecked(items, index);
    }
    set {
      if (index < 0 || index >= size) Arguments.ThrowForIndex("index");
      Native.WriteUnchecked(items, index, value);
      version++;
    }
  }
  public T this[Index index] { get => this[index.GetOffset(size)]; set => this[index.GetOffset(size)] = value; }
  public List<T> this[Range range] => GetRange(range.Start.GetOffset(size), range.GetOffsetAndLength(size).Length);

  public void Add(T item) {
    if (size == items.Length) EnsureCapacity(size + 1);
    Native.WriteUnchecked(items, size++, item);
    version++;
  }
  public void AddRange(IEnumerable<T> collection) {
    if (collection is ICollection<T> counted) EnsureCapacity(size + counted.Count);
    foreach (T item in collection == this ? ToArray() : collection) Add(item);
  }
  void OpenGap(int index, int count) {
    if (index < 0 || index > size) throw new ArgumentOutOfRangeException("index", "Index must be within the bounds of the List.");
    EnsureCapacity(size + count);
    Native.CopyElements(items, index, items, index + count, size - index);
    size += count;
    version++;
  }
  public void Insert(int index, T item) {
    OpenGap(index, 1);
    items[index] = item;
  }
  public void InsertRange(int index, IEnumerable<T> collection) {
    T[] inserted = collection.ToArray();
    OpenGap(Arguments.RequirePosition(index, size, "index"), inserted.Length);
    inserted.CopyTo(items, index);
  }
  void CheckRange(int index, int count) => Arguments.CheckRange(index, count, size, "count");
  public void RemoveRange(int index, int count) {
    CheckRange(index, count);
    size -= count;
    if (index < size) Native.CopyElements(items, index + count, items, index, size - index);
    if (!Native.IsValueType<T>()) Array.Fill(items, default(T), size, count);
    version++;
  }
  public void RemoveAt(int index) {
    Arguments.CheckIndex(index, size);
    RemoveRange(index, 1);
  }
  public bool Remove(T item) {
    int index = IndexOf(item);
    if (index >= 0) RemoveAt(index);
    return index >= 0;
  }
  public int RemoveAll(Predicate<T> match) {
    int keptCount = 0, oldSize = size;
    for (int index = 0; index < size; index++) if (!match(items[index])) items[keptCount++] = items[index];
    RemoveRange(keptCount, size - keptCount);
    return oldSize - size;
  }
  public void Clear() => RemoveRange(0, size);

  public bool Contains(T item) => IndexOf(item) >= 0;
  public int IndexOf(T item) => IndexOf(item, 0);
  public int IndexOf(T item, int index) => Array.IndexOf(items, item, Arguments.RequirePosition(index, size, "index"), size - index);
  public int LastIndexOf(T item) => Array.LastIndexOf(ToArray(), item);
  public int BinarySearch(T item, IComparer<T> comparer = null) => Array.BinarySearch(items, 0, size, item, comparer);
  public int FindIndex(Predicate<T> match) => FindIndex(0, match);
  public int FindIndex(int startIndex, Predicate<T> match) {
    for (int index = Arguments.RequirePosition(startIndex, size, "startIndex"); index < size; index++) if (match(items[index])) return index;
    return -1;
  }
  public int FindLastIndex(Predicate<T> match) => Array.FindLastIndex(ToArray(), match);
  public T Find(Predicate<T> match) => FindIndex(match) is >= 0 and int index ? items[index] : default(T);
  public T FindLast(Predicate<T> match) => Array.FindLast(ToArray(), match);
  public List<T> FindAll(Predicate<T> match) => new(this.Where(item => match(item)));
  public bool Exists(Predicate<T> match) => FindIndex(match) >= 0;
  public bool TrueForAll(Predicate<T> match) => !Exists(item => !match(item));
  public List<TOutput> ConvertAll<TOutput>(Converter<T, TOutput> converter) => this.Select(item => converter(item)).ToList();
  public void ForEach(Action<T> action) {
    foreach (T item in this) action(item);
  }
  public List<T> GetRange(int index, int count) {
    CheckRange(index, count);
    return new List<T>(items[index..(index + count)]);
  }
  public List<T> Slice(int start, int length) => GetRange(start, length);
  public int IndexOf(T item, int index, int count) => Array.IndexOf(ToArray(), item, index, count);
  public int LastIndexOf(T item, int index) => Array.LastIndexOf(ToArray(), item, index);
  public int BinarySearch(int index, int count, T item, IComparer<T> comparer) => Array.BinarySearch(ToArray(), index, count, item, comparer);
  public int LastIndexOf(T item, int index, int count) => Array.LastIndexOf(ToArray(), item, index, count);
  public int FindIndex(int startIndex, int count, Predicate<T> match) => Array.FindIndex(ToArray(), startIndex, count, match);
  public int FindLastIndex(int startIndex, Predicate<T> match) => Array.FindLastIndex(ToArray(), startIndex, match);
  public int FindLastIndex(int startIndex, int count, Predicate<T> match) => Array.FindLastIndex(ToArray(), startIndex, count, match);
  public void CopyTo(int index, T[] array, int arrayIndex, int count) => GetRange(index, count).CopyTo(array, arrayIndex);
  public T[] ToArray() => items[..size];
  public void CopyTo(T[] array, int arrayIndex = 0) => Array.Copy(items, 0, array, arrayIndex, size);
  public ObjectModel.ReadOnlyCollection<T> AsReadOnly() => new(this);
  public void Reverse() => Reverse(0, size);
  public void Reverse(int index, int count) {
    CheckRange(index, count);
    Array.Reverse(items, index, count);
    version++;
  }
  public void Sort(Comparison<T> comparison) {
    Sorting.Sort(items, 0, size, comparison);
    version++;
  }
  public void Sort(IComparer<T> comparer = null) => Sort(0, size, comparer);
  public void Sort(int index, int count, IComparer<T> comparer) {
    CheckRange(index, count);
    Array.Sort(items, index, count, comparer);
    version++;
  }
  ${UNTYPED_LIST_MEMBERS}

  public Enumerator GetEnumerator() => new Enumerator(this);
  IEnumerator<T> IEnumerable<T>.GetEnumerator() => GetEnumerator();
  public struct Enumerator : IEnumerator<T> {
    readonly List<T> list;
    readonly int version;
    int index;
    internal Enumerator(List<T> list) { this.list = list; version = list.version; }
    public T Current { get; private set; }
    public bool MoveNext() {
      Helpers.CheckListVersion(list, version);
      if (index >= list.size) return false;
      Current = Native.ReadUnchecked(list.items, index++);
      return true;
    }
    public void Reset() => index = 0;
    public void Dispose() {}
  }
}
`;
