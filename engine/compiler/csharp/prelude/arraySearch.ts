/** The searches of `Array`, on which those of lists and strings are built. */
export const ARRAY_SEARCH = String.raw`
namespace System;

public abstract partial class Array {
  public static int IndexOf(Array array, object value, int startIndex = 0) => IndexOf(array, value, startIndex, array.Length - startIndex);
  public static int IndexOf(Array array, object value, int startIndex, int count) => IndexOf(array.Cast<object>().ToArray(), value, startIndex, count);
  public static int IndexOf<T>(T[] array, T value, int startIndex = 0) => IndexOf(array, value, startIndex, array.Length - startIndex);
  public static int IndexOf<T>(T[] array, T value, int startIndex, int count) {
    Arguments.CheckSearchRange(startIndex, count, array.Length);
    for (int index = startIndex; index < startIndex + count; index++) if (Helpers.AreEqual(array[index], value)) return index;
    return -1;
  }
  public static int LastIndexOf(Array array, object value) => LastIndexOf(array.Cast<object>().ToArray(), value);
  public static int LastIndexOf<T>(T[] array, T value) => LastIndexOf(array, value, array.Length - 1);
  public static int LastIndexOf<T>(T[] array, T value, int startIndex) => LastIndexOf(array, value, startIndex, startIndex + 1);
  public static int LastIndexOf<T>(T[] array, T value, int startIndex, int count) => FindLastIndex(array, startIndex, count, item => Helpers.AreEqual(item, value));
  public static int FindIndex<T>(T[] array, Predicate<T> match) => FindIndex(array, 0, match);
  public static int FindIndex<T>(T[] array, int startIndex, Predicate<T> match) => FindIndex(array, startIndex, array.Length - startIndex, match);
  public static int FindIndex<T>(T[] array, int startIndex, int count, Predicate<T> match) {
    Arguments.CheckSearchRange(startIndex, count, array.Length);
    for (int index = startIndex; index < startIndex + count; index++) if (match(array[index])) return index;
    return -1;
  }
  public static int FindLastIndex<T>(T[] array, Predicate<T> match) => FindLastIndex(array, array.Length - 1, match);
  public static int FindLastIndex<T>(T[] array, int startIndex, Predicate<T> match) => FindLastIndex(array, startIndex, startIndex + 1, match);
  public static int FindLastIndex<T>(T[] array, int startIndex, int count, Predicate<T> match) {
    if (array.Length == 0) return -1;
    Arguments.CheckIndex(startIndex, array.Length, "startIndex");
    Arguments.CheckSearchRange(0, count, startIndex + 1);
    for (int index = startIndex; index > startIndex - count; index--) if (match(array[index])) return index;
    return -1;
  }
  public static T Find<T>(T[] array, Predicate<T> match) => FindIndex(array, match) is >= 0 and int index ? array[index] : default(T);
  public static T FindLast<T>(T[] array, Predicate<T> match) => FindLastIndex(array, match) is >= 0 and int index ? array[index] : default(T);
  public static T[] FindAll<T>(T[] array, Predicate<T> match) => array.Where(item => match(item)).ToArray();
  public static bool Exists<T>(T[] array, Predicate<T> match) => FindIndex(array, match) >= 0;
  public static bool TrueForAll<T>(T[] array, Predicate<T> match) => !Exists(array, item => !match(item));
  public static int BinarySearch(Array array, object value) => BinarySearch(array.Cast<object>().ToArray(), value);
  public static int BinarySearch<T>(T[] array, T value, IComparer<T> comparer = null) => BinarySearch(array, 0, array.Length, value, comparer);
  public static int BinarySearch<T>(T[] array, int index, int length, T value, IComparer<T> comparer = null) {
    Arguments.CheckRange(index, length, array.Length, "length");
    Comparison<T> compare = Helpers.GetComparison(comparer);
    for (int high = index + length - 1; index <= high; ) {
      int middle = index + (high - index) / 2, order = compare(array[middle], value);
      if (order == 0) return middle;
      if (order < 0) index = middle + 1;
      else high = middle - 1;
    }
    return ~index;
  }
}
`;
