import { writeEach } from '../../classModel/writeRepeated';
import { getBoxName, PRIMITIVE_TYPES, STREAM_TYPES } from './primitives';

/** `type` is a primitive type, or `T` for every reference type. */
function writeArrayMethods(type: string): string {
  const isGeneric = type === 'T';
  const head = isGeneric ? 'public static <T>' : 'public static';
  const compare = (first: string, second: string) =>
    isGeneric
      ? `Helpers.compareWith(null, ${first}, ${second})`
      : `${getBoxName(type)}.compare(${first}, ${second})`;
  const erasedType = isGeneric ? 'Object' : type;
  return `public static String toString(${erasedType}[] items) {
    if (items == null) return "null";
    StringJoiner joiner = new StringJoiner(", ", "[", "]");
    for (${erasedType} item : items) joiner.add("" + item);
    return joiner.toString();
  }
  ${head} void fill(${type}[] items, ${type} value) { fill(items, 0, items.length, value); }
  ${head} void fill(${type}[] items, int start, int end, ${type} value) { checkRange(items.length, start, end); ${isGeneric ? 'if (start < end) Helpers.checkArrayStore(items, value);' : ''} for (int index = start; index < end; index++) items[index] = value; }
  ${head} ${type}[] copyOf(${type}[] items, int length) { if (length < 0) throw new NegativeArraySizeException("" + length); return copyOfRange(items, 0, length); }
  ${head} ${type}[] copyOfRange(${type}[] items, int start, int end) {
    if (start > end) throw new IllegalArgumentException(start + " > " + end);
    ${type}[] copy = ${isGeneric ? '(T[]) new Object' : `new ${type}`}[end - start];
    System.arraycopy(items, start, copy, 0, Math.min(end, items.length) - start);
    return ${isGeneric ? 'Native.copyJavaArrayClass(items, copy)' : 'copy'};
  }
  ${head} int mismatch(${type}[] first, ${type}[] second) {
    int length = Math.min(first.length, second.length);
    for (int index = 0; index < length; index++) if (${isGeneric ? '!Objects.equals(first[index], second[index])' : `${compare('first[index]', 'second[index]')} != 0`}) return index;
    return first.length == second.length ? -1 : length;
  }
  ${head} boolean equals(${type}[] first, ${type}[] second) { return first == second || (first != null && second != null && mismatch(first, second) < 0); }
  ${head} int compare(${type}[] first, ${type}[] second) {
    int index = mismatch(first, second);
    return index >= 0 && index < Math.min(first.length, second.length) ? ${compare('first[index]', 'second[index]')} : first.length - second.length;
  }
  ${head} int hashCode(${type}[] items) {
    if (items == null) return 0;
    int hash = 1;
    for (${type} item : items) hash = 31 * hash + ${isGeneric ? 'Objects' : getBoxName(type)}.hashCode(item);
    return hash;
  }
  ${head} int binarySearch(${type}[] items, ${type} key) { return binarySearch(items, 0, items.length, key); }
  ${head} int binarySearch(${type}[] items, int start, int end, ${type} key) { checkRange(items.length, start, end); return search(start, end, index -> ${compare('items[index]', 'key')}); }
  ${head} void sort(${type}[] items) { sort(items, 0, items.length); }
  ${head} void parallelSort(${type}[] items) { sort(items); }
  ${head} void parallelSort(${type}[] items, int start, int end) { sort(items, start, end); }
  ${writeEach(
    Object.entries({ equals: 'boolean', compare: 'int', mismatch: 'int' }),
    ([
      name,
      result,
    ]) => `${head} ${result} ${name}(${type}[] first, int start, int end, ${type}[] second, int otherStart, int otherEnd) {
    checkRange(first.length, start, end);
    checkRange(second.length, otherStart, otherEnd);
    return ${name}(copyOfRange(first, start, end), copyOfRange(second, otherStart, otherEnd));
  }`,
  )}
  ${head} void sort(${type}[] items, int start, int end) { ${isGeneric ? 'sort(items, start, end, null);' : 'checkRange(items.length, start, end); Native.sortNumbers(items, start, end - start);'} }`;
}

export const ARRAYS = String.raw`
package java.util;

public final class Arrays {
  private Arrays() {}
  private static void checkRange(int length, int start, int end) {
    if (start > end) throw new IllegalArgumentException("fromIndex(" + start + ") > toIndex(" + end + ")");
    if (start < 0 || end > length) throw new ArrayIndexOutOfBoundsException(start < 0 ? start : end);
  }
  private static void checkSlice(int length, int start, int end) {
    if (start > end) throw new ArrayIndexOutOfBoundsException("origin(" + start + ") > fence(" + end + ")");
    checkRange(length, start, end);
  }
  static int search(int start, int end, IntUnaryOperator compareAt) {
    for (int last = end - 1; start <= last; ) {
      int middle = start + last >>> 1, comparison = compareAt.applyAsInt(middle);
      if (comparison == 0) return middle;
      if (comparison < 0) start = middle + 1;
      else last = middle - 1;
    }
    return ~start;
  }
  ${writeEach([...PRIMITIVE_TYPES, 'T'], writeArrayMethods)}
  public static <T> int binarySearch(T[] items, T key, Comparator<? super T> order) { return search(0, items.length, index -> Helpers.compareWith(order, items[index], key)); }
  public static <T> int binarySearch(T[] items, int start, int end, T key, Comparator<? super T> order) { checkRange(items.length, start, end); return search(start, end, index -> Helpers.compareWith(order, items[index], key)); }
  public static <T> void parallelSort(T[] items, Comparator<? super T> order) { sort(items, order); }
  public static <T> void parallelPrefix(T[] items, BinaryOperator<T> operator) { for (int index = 1; index < items.length; index++) items[index] = operator.apply(items[index - 1], items[index]); }
  public static <T> void parallelSetAll(T[] items, IntFunction<? extends T> generate) { setAll(items, generate); }
  public static <T> Spliterator<T> spliterator(T[] items) { return asList(items).spliterator(); }
  public static <T> List<T> asList(T... items) { return new ArrayView<>(items); }
  public static <T> void setAll(T[] items, IntFunction<? extends T> generate) { for (int index = 0; index < items.length; index++) items[index] = generate.apply(index); }
  public static <T> Stream<T> stream(T[] items) { return asList(items).stream(); }
  public static <T> Stream<T> stream(T[] items, int start, int end) { checkSlice(items.length, start, end); return asList(items).subList(start, end).stream(); }
  ${writeEach(
    STREAM_TYPES,
    ({
      type,
      prefix,
    }) => `public static ${prefix}Stream stream(${type}[] items) { return stream(items, 0, items.length); }
  public static ${prefix}Stream stream(${type}[] items, int start, int end) { checkSlice(items.length, start, end); return new ${prefix}Stream(IntStream.range(start, end).mapToObj(index -> items[index])); }
  public static void parallelPrefix(${type}[] items, ${prefix}BinaryOperator operator) { for (int index = 1; index < items.length; index++) items[index] = operator.applyAs${prefix}(items[index - 1], items[index]); }
  public static void parallelSetAll(${type}[] items, ${type === 'int' ? 'IntUnaryOperator' : `IntTo${prefix}Function`} generate) { setAll(items, generate); }
  public static void setAll(${type}[] items, ${type === 'int' ? 'IntUnaryOperator' : `IntTo${prefix}Function`} generate) { for (int index = 0; index < items.length; index++) items[index] = generate.applyAs${prefix}(index); }`,
  )}

  public static <T> void sort(T[] items, Comparator<? super T> order) { sort(items, 0, items.length, order); }
  public static <T> void sort(T[] items, int start, int end, Comparator<? super T> order) {
    checkRange(items.length, start, end);
    Object closure = order == null ? null : Native.findClosure(order);
    Comparator<T> compare = (a, b) -> Helpers.compareWith(order, a, b);
    if (end - start < INSERTION_SORT_LENGTH) sortByInsertion(items, start, end, order);
    else Native.sortStable(items, start, end - start, closure != null ? closure : Native.findClosure(compare));
  }
  // A short array sees the JVM's sequence of comparisons, so even an inconsistent comparator gives its result.
  private static final int INSERTION_SORT_LENGTH = 32;
  private static <T> void sortByInsertion(T[] items, int start, int end, Comparator<? super T> order) {
    if (end - start < 2) return;
    boolean isDescending = Helpers.compareWith(order, items[start + 1], items[start]) < 0;
    int sortedEnd = start + 2;
    while (sortedEnd < end && Helpers.compareWith(order, items[sortedEnd], items[sortedEnd - 1]) < 0 == isDescending) sortedEnd++;
    for (int left = start, right = sortedEnd - 1; isDescending && left < right; left++, right--) { T item = items[left]; items[left] = items[right]; items[right] = item; }
    for (; sortedEnd < end; sortedEnd++) {
      T item = items[sortedEnd];
      int low = start, high = sortedEnd;
      while (low < high) {
        int middle = low + high >>> 1;
        if (Helpers.compareWith(order, item, items[middle]) < 0) high = middle;
        else low = middle + 1;
      }
      for (int index = sortedEnd; index > low; index--) items[index] = items[index - 1];
      items[low] = item;
    }
  }

  // Converts nested arrays to nested lists, which print, compare and hash as the deep methods require.
  static Object convertDeeply(Object value) {
    List<Object> list = new ArrayList<>();
    if (value instanceof Object[] items) for (Object item : items) list.add(convertDeeply(item));
    ${writeEach(PRIMITIVE_TYPES, (type) => `else if (value instanceof ${type}[] items) for (${type} item : items) list.add(item);`)}
    else return value;
    return list;
  }
  public static String deepToString(Object[] items) { return "" + convertDeeply(items); }
  public static boolean deepEquals(Object[] first, Object[] second) { return Objects.deepEquals(first, second); }
  public static int deepHashCode(Object[] items) { return Objects.hashCode(convertDeeply(items)); }
}
`;
