import { listIntegers, writeEach } from '../../classModel/writeRepeated';
import { UNTYPED_LIST_MEMBERS } from './wrapperCollections';

/** The binder reads the elements from the first field, at the index that `GetOffset` returns. */
function writeRectangularArray(rank: number): string {
  const join = (write: (dimension: number) => string, separator: string) =>
    writeEach(listIntegers(0, rank - 1), write, separator);
  const offset = listIntegers(1, rank - 1).reduce(
    (outer, dimension) => `(${outer}) * length${dimension} + index${dimension}`,
    'index0',
  );
  return `sealed class Array${rank}<T> : Array {
    readonly T[] items;
    readonly int ${join((dimension) => `length${dimension}`, ', ')};
    public Array${rank}(${join((dimension) => `int length${dimension}`, ', ')}, T[] items = null) {
      ${join((dimension) => `this.length${dimension} = length${dimension};`, ' ')}
      if (${join((dimension) => `length${dimension} < 0`, ' || ')}) throw new OverflowException();
      this.items = items ?? new T[(int)(1.0 * ${join((dimension) => `length${dimension}`, ' * ')})];
    }
    public int GetOffset(${join((dimension) => `int index${dimension}`, ', ')}) {
      if (${join((dimension) => `index${dimension} < 0 || index${dimension} >= length${dimension}`, ' || ')}) Native.ThrowIndexOutOfRange(0, 0);
      return ${offset};
    }
    public override int Rank => ${rank};
    public override int Length => items.Length;
    public override int GetLength(int dimension) => ${join((dimension) => `dimension == ${dimension} ? length${dimension} : `, '')}throw new IndexOutOfRangeException();
    public override object Clone() => new Array${rank}<T>(${join((dimension) => `length${dimension}`, ', ')}, items[..]);
    internal override Array Storage => items;
    public object GetValue(${join((dimension) => `int index${dimension}`, ', ')}) => items[GetOffset(${join((dimension) => `index${dimension}`, ', ')})];
    public void SetValue(object value, ${join((dimension) => `int index${dimension}`, ', ')}) => items[GetOffset(${join((dimension) => `index${dimension}`, ', ')})] = (T)value;
    public new IEnumerator<T> GetEnumerator() => new ArrayEnumerator<T>(items);
  }`;
}

export const ARRAYS = String.raw`
namespace System;

public readonly record struct Index(int Value, bool IsFromEnd = false) {
  public int GetOffset(int length) => IsFromEnd ? length - Value : Value;
  public static implicit operator Index(int value) => new Index(value);
  public override string ToString() => (IsFromEnd ? "^" : "") + Value;
}

public readonly record struct Range(Index Start, Index End) {
  public (int Offset, int Length) GetOffsetAndLength(int length) {
    int offset = Start.GetOffset(length), count = End.GetOffset(length) - offset;
    if (offset < 0 || count < 0 || offset > length - count) throw new ArgumentOutOfRangeException("length");
    return (offset, count);
  }
  public override string ToString() => Start + ".." + End;
}

public abstract partial class Array : ICollection, ICloneable {
  int ICollection.Count => Length;
  public abstract int Length { get; }
  public long LongLength => Length;
  public virtual int Rank => 1;
  public abstract int GetLength(int dimension);
  public int GetLowerBound(int dimension) => 0;
  public int GetUpperBound(int dimension) => GetLength(dimension) - 1;
  public abstract object Clone();
  /// The elements in one dimension.
  internal abstract Array Storage { get; }
  internal virtual void ClearRange(int start, int count) => Storage.ClearRange(start, count);
  public virtual object GetValue(int index) => Storage.GetValue(index);
  public virtual void SetValue(object value, int index) => Storage.SetValue(value, index);
  public IEnumerator GetEnumerator() => new UntypedArrayEnumerator(this);

  public long GetLongLength(int dimension) => GetLength(dimension);
  public void CopyTo(Array array, int index) => Copy(this, 0, array, index, Length);
  public bool IsFixedSize => true;
  public bool IsReadOnly => false;
  public bool IsSynchronized => false;

  public static void Copy(Array sourceArray, int sourceIndex, Array destinationArray, int destinationIndex, int length) {
    object[] items = sourceArray.Cast<object>().ToArray();
    Copy(items, sourceIndex, new object[destinationArray.Length], destinationIndex, length);
    for (int offset = 0; offset < length; offset++) destinationArray.SetValue(items[sourceIndex + offset], destinationIndex + offset);
  }
  public static Array CreateInstance(Type elementType, int length) =>
    elementType.ArrayFactory?.CreateArray(Arguments.RequireCount(length, "length")) ?? Helpers.Refuse<Array>("Array.CreateInstance without typeof");
  public static T[] Empty<T>() => new T[0];
  public static void Clear(Array array) => Clear(array, 0, array.Length);
  public static void Clear(Array array, int index, int length) => array.ClearRange(index, length);
  public static void Fill<T>(T[] array, T value) => Fill(array, value, 0, array.Length);
  public static void Fill<T>(T[] array, T value, int startIndex, int count) {
    Arguments.CheckSearchRange(startIndex, count, array.Length);
    for (int index = startIndex; index < startIndex + count; index++) array[index] = value;
  }
  public static void Copy(Array sourceArray, Array destinationArray, int length) => Copy(sourceArray, 0, destinationArray, 0, length);
  public static void Copy<T>(T[] sourceArray, T[] destinationArray, int length) => Copy(sourceArray, 0, destinationArray, 0, length);
  public static void Copy<T>(T[] sourceArray, int sourceIndex, T[] destinationArray, int destinationIndex, int length) {
    Arguments.RequireNonNegative(length, "length");
    ArgumentOutOfRangeException.ThrowIfLessThan(sourceIndex, 0);
    ArgumentOutOfRangeException.ThrowIfLessThan(destinationIndex, 0);
    if (length > sourceArray.Length - sourceIndex) {
      throw new ArgumentException("Source array was not long enough. Check the source index, length, and the array's lower bounds.", "sourceArray");
    }
    if (length > destinationArray.Length - destinationIndex) {
      throw new ArgumentException("Destination array was not long enough. Check the destination index, length, and the array's lower bounds.", "destinationArray");
    }
    Native.CopyElements(sourceArray, sourceIndex, destinationArray, destinationIndex, length);
    if (Native.IsValueType<T>() && !Native.IsPrimitive<T>()) {
      // Assigning a struct copies it, so that the arrays share none.
      for (int index = destinationIndex; index < destinationIndex + length; index++) destinationArray[index] = destinationArray[index];
    }
  }
  public static void Resize<T>(ref T[] array, int newSize) {
    var resized = new T[Arguments.RequireCount(newSize, "newSize")];
    if (array != null) Copy(array, resized, Math.Min(array.Length, newSize));
    array = resized;
  }
  public static Collections.ObjectModel.ReadOnlyCollection<T> AsReadOnly<T>(T[] array) => new(array);
  public static void Sort(Array array) => Rearrange(array, items => Sort(items));
  public static void Sort(Array array, IComparer comparer) => Rearrange(array, items => Sort(items, comparer));
  public static void Reverse(Array array, int index, int length) => Rearrange(array, items => Reverse(items, index, length));
  public static void Reverse(Array array) => Rearrange(array, items => Reverse(items));
  static void Rearrange(Array array, Action<object[]> rearrange) {
    object[] items = array.Cast<object>().ToArray();
    rearrange(items);
    Copy(items, array, items.Length);
  }
  public static void Reverse<T>(T[] array) => Reverse(array, 0, array.Length);
  public static void Reverse<T>(T[] array, int index, int length) {
    Arguments.CheckRange(index, length, array.Length, "length");
    for (int last = index + length - 1; index < last; index++, last--) Sorting.Swap(array, index, last);
  }
  public static TOutput[] ConvertAll<T, TOutput>(T[] array, Converter<T, TOutput> converter) => array.Select(item => converter(item)).ToArray();
  public static void ForEach<T>(T[] array, Action<T> action) {
    foreach (T item in array) action(item);
  }
  public static void Sort<T>(T[] array, Comparison<T> comparison) => Sorting.Sort(array, 0, array.Length, comparison);
  public static void Sort<T>(T[] array, IComparer<T> comparer = null) => Sort(array, 0, array.Length, comparer);
  public static void Sort<T>(T[] array, IComparer comparer) => Sort(array, (first, second) => comparer.Compare(first, second));
  public static void Sort<T>(T[] array, int index, int length, IComparer<T> comparer = null) {
    Arguments.CheckRange(index, length, array.Length, "length");
    // The engine sorts NaN last, and .NET first.
    if (Native.HasTypedArray<T>() && comparer == null && !Exists(array, item => !Native.AreIdentical(item, item))) Native.SortNumbers(array, index, length);
    else Sorting.Sort(array, index, length, Helpers.GetComparison(comparer));
  }
  public static void Sort<TKey, T>(TKey[] keys, T[] items, IComparer<TKey> comparer = null) => Sort(keys, items, 0, keys.Length, comparer);
  public static void Sort<TKey, T>(TKey[] keys, T[] items, int index, int length, IComparer<TKey> comparer = null) {
    Arguments.CheckRange(index, length, Math.Min(keys.Length, items.Length), "length");
    (TKey Key, T Item)[] pairs = keys.Zip(items).Skip(index).Take(length).ToArray();
    Comparison<TKey> compare = Helpers.GetComparison(comparer);
    Sort(pairs, (first, second) => compare(first.Key, second.Key));
    for (int offset = 0; offset < length; offset++) (keys[index + offset], items[index + offset]) = pairs[offset];
  }
}

/// The members of T[]. Here "this" is the array itself.
sealed class ArrayObject<T> : Array, IList<T>, IReadOnlyList<T>, IList {
  T[] Items => Native.Reinterpret<ArrayObject<T>, T[]>(this);
  [NativeLength] public override int Length => Items.Length;
  public override int GetLength(int dimension) => dimension == 0 ? Length : throw new IndexOutOfRangeException();
  public override object Clone() => Items[..];
  internal override Array Storage => Items;
  internal override void ClearRange(int start, int count) {
    if (start < 0 || count < 0 || start > Length - count) throw new IndexOutOfRangeException();
    Fill(Items, default(T), start, count);
  }
  public override object GetValue(int index) => Items[index];
  public override void SetValue(object value, int index) => Items[index] = (T)value;
  public T this[int index] { get => Items[index]; set => Items[index] = value; }
  public T this[Index index] { get => Items[index.GetOffset(Length)]; set => Items[index.GetOffset(Length)] = value; }
  public T[] this[Range range] {
    get {
      (int offset, int count) = range.GetOffsetAndLength(Length);
      var part = new T[count];
      Copy(Items, offset, part, 0, count);
      return part;
    }
  }
  public void CopyTo(T[] destinationArray, int index) => Copy(Items, 0, destinationArray, index, Length);
  IEnumerator<T> IEnumerable<T>.GetEnumerator() => new ArrayEnumerator<T>(Items);
  int ICollection<T>.Count => Length;
  int IReadOnlyCollection<T>.Count => Length;
  bool ICollection<T>.Contains(T item) => IndexOf(Items, item) >= 0;
  int IList<T>.IndexOf(T item) => IndexOf(Items, item);
  ${UNTYPED_LIST_MEMBERS}
  static Exception CreateFixedSizeError() => new NotSupportedException("Collection was of a fixed size.");
  void ICollection<T>.Add(T item) => throw CreateFixedSizeError();
  void ICollection<T>.Clear() => throw CreateFixedSizeError();
  bool ICollection<T>.Remove(T item) => throw CreateFixedSizeError();
  void IList<T>.Insert(int index, T item) => throw CreateFixedSizeError();
  void IList<T>.RemoveAt(int index) => throw CreateFixedSizeError();
}

/// A virtual method is generated only if it is called, so typeof costs no array code.
abstract class ArrayFactory {
  public abstract Array CreateArray(int length);
}
sealed class ArrayFactory<T> : ArrayFactory {
  public override Array CreateArray(int length) => new T[length];
}

sealed class UntypedArrayEnumerator(Array array) : IEnumerator {
  int index = -1;
  public object Current => index >= 0 && index < array.Length ? array.GetValue(index) : throw CollectionErrors.CreateCurrentError(index);
  public bool MoveNext() => ++index < array.Length;
  public void Reset() => index = -1;
}

sealed class ArrayEnumerator<T>(T[] items) : IEnumerator<T> {
  int index = -1;
  public T Current => index >= 0 && index < items.Length ? items[index] : throw CollectionErrors.CreateCurrentError(index);
  public bool MoveNext() => ++index < items.Length;
  public void Reset() => index = -1;
  public void Dispose() {}
}

${writeEach([2, 3, 4], writeRectangularArray)}

/// Introspective sort. It is not stable, and leaves equal items in the order that .NET does.
static class Sorting {
  const int InsertionThreshold = 16;
  public static void Swap<T>(T[] items, int first, int second) => (items[first], items[second]) = (items[second], items[first]);
  static void Order<T>(T[] items, int first, int second, Comparison<T> compare) {
    if (compare(items[first], items[second]) > 0) Swap(items, first, second);
  }
  public static void Sort<T>(T[] items, int start, int count, Comparison<T> compare) {
    try {
      if (count > 1) SortRange(items, start, start + count - 1, 2 * (32 - Native.Clz32(count)), compare);
    } catch (IndexOutOfRangeException) {
      Native.ThrowFault("unsupported", "sorting with a comparison that is inconsistent or indexes outside an array");
    } catch (Exception exception) {
      throw CreateComparisonError(exception);
    }
  }
  public static Exception CreateComparisonError(Exception cause) => new InvalidOperationException("Failed to compare two elements in the array.", cause);
  static void SortRange<T>(T[] items, int low, int high, int depthLimit, Comparison<T> compare) {
    while (high - low >= InsertionThreshold) {
      if (depthLimit-- == 0) {
        SortByHeap(items, low, high - low + 1, compare);
        return;
      }
      int pivotIndex = Partition(items, low, high, compare);
      SortRange(items, pivotIndex + 1, high, depthLimit, compare);
      high = pivotIndex - 1;
    }
    if (high - low == 1) Order(items, low, high, compare);
    else if (high - low == 2) OrderThree(items, low, low + 1, high, compare);
    else SortByInsertion(items, low, high, compare);
  }
  static void OrderThree<T>(T[] items, int low, int middle, int high, Comparison<T> compare) {
    Order(items, low, middle, compare);
    Order(items, low, high, compare);
    Order(items, middle, high, compare);
  }
  static int Partition<T>(T[] items, int low, int high, Comparison<T> compare) {
    int middle = low + (high - low) / 2, left = low, right = high - 1;
    OrderThree(items, low, middle, high, compare);
    T pivot = items[middle];
    Swap(items, middle, right);
    while (true) {
      while (compare(items[++left], pivot) < 0) {}
      while (compare(pivot, items[--right]) < 0) {}
      if (left >= right) break;
      Swap(items, left, right);
    }
    Swap(items, left, high - 1);
    return left;
  }
  static void SortByInsertion<T>(T[] items, int low, int high, Comparison<T> compare) {
    for (int next = low + 1; next <= high; next++) {
      T item = items[next];
      int index = next;
      for (; index > low && compare(item, items[index - 1]) < 0; index--) items[index] = items[index - 1];
      items[index] = item;
    }
  }
  static void SortByHeap<T>(T[] items, int low, int count, Comparison<T> compare) {
    for (int node = count / 2; node >= 1; node--) SiftDown(items, low - 1, node, count, compare);
    for (; count > 1; count--) {
      Swap(items, low, low + count - 1);
      SiftDown(items, low - 1, 1, count - 1, compare);
    }
  }
  static void SiftDown<T>(T[] items, int offset, int node, int count, Comparison<T> compare) {
    for (int child = 2 * node; child <= count; node = child, child *= 2) {
      if (child < count && compare(items[offset + child], items[offset + child + 1]) < 0) child++;
      if (compare(items[offset + node], items[offset + child]) >= 0) return;
      Swap(items, offset + node, offset + child);
    }
  }
}
`;
