import { writeEach } from '../../classModel/writeRepeated';

const REFUSED_COLLECTION_METHODS = [
  'boolean add(E item)',
  'boolean remove(Object item)',
  'boolean addAll(Collection<? extends E> items)',
  'boolean removeIf(Predicate<? super E> test)',
];

function writeRefusals(signatures: string[]): string {
  return writeEach(
    signatures,
    (signature) => `public ${signature} { throw new UnsupportedOperationException(); }`,
  );
}

function writeReadOnlyView(kind: string, extraMembers: string): string {
  return `final class Unmodifiable${kind}<E> extends Abstract${kind}<E> {
  private final ${kind}<E> source;
  Unmodifiable${kind}(${kind}<E> source) { this.source = source; }
  public int size() { return source.size(); }
  public boolean contains(Object item) { return source.contains(item); }
  ${writeRefusals(REFUSED_COLLECTION_METHODS)}
  ${extraMembers}
}`;
}

const READ_ONLY_ITERATOR =
  'public Iterator<E> iterator() { return Stream.from(source).iterator(); }';

export const COLLECTIONS = String.raw`
package java.util;

${writeReadOnlyView('Collection', READ_ONLY_ITERATOR)}
${writeReadOnlyView('Set', READ_ONLY_ITERATOR)}
${writeReadOnlyView('List', 'public E get(int index) { return source.get(index); }')}

final class UnmodifiableMap<K, V> extends AbstractMap<K, V> {
  private final Map<K, V> source;
  UnmodifiableMap(Map<K, V> source) { this.source = source; }
  public boolean containsKey(Object key) { return source.containsKey(key); }
  public V get(Object key) { return source.get(key); }
  public Set<Entry<K, V>> entrySet() { return new UnmodifiableSet<>(source.entrySet()); }
}

public final class Collections {
  private Collections() {}
  ${writeEach(
    ['Collection', 'Set', 'List'],
    (
      kind,
    ) => `public static <T> ${kind}<T> unmodifiable${kind}(${kind}<? extends T> items) { return new Unmodifiable${kind}<>(items); }
  public static <T> ${kind}<T> synchronized${kind}(${kind}<T> items) { return items; }`,
  )}
  public static <K, V> Map<K, V> unmodifiableMap(Map<? extends K, ? extends V> map) { return new UnmodifiableMap<>(map); }
  public static <K, V> Map<K, V> synchronizedMap(Map<K, V> map) { return map; }
  public static <T> List<T> emptyList() { return List.of(); }
  public static <T> Set<T> emptySet() { return Set.of(); }
  public static <K, V> Map<K, V> emptyMap() { return Map.of(); }
  public static <T> Iterator<T> emptyIterator() { return Collections.<T>emptyList().iterator(); }
  public static <T> List<T> singletonList(T item) { return nCopies(1, item); }
  public static <T> Set<T> singleton(T item) { return Set.copyOf(singletonList(item)); }
  public static <K, V> Map<K, V> singletonMap(K key, V value) { return Map.of(key, value); }
  public static <T> List<T> nCopies(int count, T item) {
    if (count < 0) throw new IllegalArgumentException("List length = " + count);
    T[] items = (T[]) new Object[count];
    Arrays.fill(items, item);
    return unmodifiableList(Arrays.asList(items));
  }
  public static <T> Comparator<T> reverseOrder() { return reverseOrder(null); }
  public static <T> Comparator<T> reverseOrder(Comparator<T> order) { return (a, b) -> Helpers.compareWith(order, b, a); }
  public static <T extends Comparable<? super T>> void sort(List<T> list) { list.sort(null); }
  public static <T> void sort(List<T> list, Comparator<? super T> order) { list.sort(order); }
  public static <T> int binarySearch(List<? extends T> list, T key) { return binarySearch(list, key, null); }
  public static <T> int binarySearch(List<? extends T> list, T key, Comparator<? super T> order) { return Arrays.search(0, list.size(), index -> Helpers.compareWith(order, list.get(index), key)); }
  ${writeEach(
    Object.entries({ min: '<', max: '>' }),
    ([
      name,
      operator,
    ]) => `public static <T extends Comparable<? super T>> T ${name}(Collection<? extends T> items) { return ${name}(items, null); }
  public static <T> T ${name}(Collection<? extends T> items, Comparator<? super T> order) {
    Iterator<T> rest = items.iterator();
    T best = rest.next();
    while (rest.hasNext()) { T item = rest.next(); if (Helpers.compareWith(order, item, best) ${operator} 0) best = item; }
    return best;
  }`,
  )}
  public static void swap(List<?> list, int first, int second) { list.set(first, list.set(second, list.get(first))); }
  public static void reverse(List<?> list) { for (int left = 0, right = list.size() - 1; left < right; left++, right--) swap(list, left, right); }
  public static void shuffle(List<?> list) { shuffle(list, new Random()); }
  public static void shuffle(List<?> list, Random random) { for (int count = list.size(); count > 1; count--) swap(list, count - 1, random.nextInt(count)); }
  public static void rotate(List<?> list, int distance) {
    Object[] items = list.toArray();
    for (int index = 0; index < items.length; index++) list.set(Math.floorMod(index + distance, items.length), items[index]);
  }
  public static <T> void fill(List<? super T> list, T value) { list.replaceAll(item -> value); }
  public static <T> void copy(List<? super T> target, List<? extends T> source) {
    if (source.size() > target.size()) throw new IndexOutOfBoundsException("Source does not fit in dest");
    for (int index = 0; index < source.size(); index++) target.set(index, source.get(index));
  }
  public static <T> boolean replaceAll(List<T> list, T old, T value) { boolean isFound = list.contains(old); list.replaceAll(item -> Objects.equals(item, old) ? value : item); return isFound; }
  public static <T> boolean addAll(Collection<? super T> target, T... items) { return target.addAll(Arrays.asList(items)); }
  public static int indexOfSubList(List<?> list, List<?> part) {
    for (int start = 0; start + part.size() <= list.size(); start++) if (list.subList(start, start + part.size()).equals(part)) return start;
    return -1;
  }
  public static <T> Set<T> newSetFromMap(Map<T, Boolean> map) { return new KeySet<T>(map, true); }
  public static int frequency(Collection<?> items, Object value) { return (int) items.stream().filter(Predicate.isEqual(value)).count(); }
  public static boolean disjoint(Collection<?> first, Collection<?> second) { return first.stream().noneMatch(second::contains); }
  public static <T> ArrayList<T> list(Enumeration<T> items) { ArrayList<T> list = new ArrayList<>(); while (items.hasMoreElements()) list.add(items.nextElement()); return list; }
  public static <T> Enumeration<T> enumeration(Collection<T> source) {
    Iterator<T> items = source.iterator();
    return new Enumeration<T>() {
      public boolean hasMoreElements() { return items.hasNext(); }
      public T nextElement() { return items.next(); }
    };
  }
}

public final class Objects {
  private Objects() {}
  public static boolean equals(Object a, Object b) { return a == b || (a != null && a.equals(b)); }
  public static boolean deepEquals(Object a, Object b) { return equals(Arrays.convertDeeply(a), Arrays.convertDeeply(b)); }
  public static int hashCode(Object value) { return value == null ? 0 : value.hashCode(); }
  public static int hash(Object... values) { return Arrays.hashCode(values); }
  public static String toString(Object value) { return "" + value; }
  public static String toString(Object value, String fallback) { return value == null ? fallback : value.toString(); }
  public static boolean isNull(Object value) { return value == null; }
  public static boolean nonNull(Object value) { return value != null; }
  public static <T> int compare(T a, T b, Comparator<? super T> order) { return a == b ? 0 : order.compare(a, b); }
  public static <T> T requireNonNull(T value) { return requireNonNull(value, null); }
  public static <T> T requireNonNull(T value, String message) { if (value == null) throw new NullPointerException(message); return value; }
  public static <T> T requireNonNullElse(T value, T fallback) { return value != null ? value : requireNonNull(fallback, "defaultObj"); }
  public static int checkIndex(int index, int length) { Helpers.checkIndex(index, length); return index; }
}

public class BitSet implements Cloneable {
  private final NavigableSet<Integer> indexes = new TreeSet<>();
  public BitSet() {}
  public BitSet(int capacity) {}
  public boolean get(int index) { return indexes.contains(index); }
  public void set(int index) { set(index, true); }
  public void clear(int index) { set(index, false); }
  public void flip(int index) { set(index, !get(index)); }
  public void set(int index, boolean value) {
    if (index < 0) throw new IndexOutOfBoundsException("bitIndex < 0: " + index);
    if (value) indexes.add(index);
    else indexes.remove(index);
  }
  public void set(int start, int end) { set(start, end, true); }
  public void set(int start, int end, boolean value) { for (int index = start; index < end; index++) set(index, value); }
  public void flip(int start, int end) { for (int index = start; index < end; index++) flip(index); }
  public void clear() { indexes.clear(); }
  public void and(BitSet other) { indexes.retainAll(other.indexes); }
  public void or(BitSet other) { indexes.addAll(other.indexes); }
  public void andNot(BitSet other) { indexes.removeAll(other.indexes); }
  public void xor(BitSet other) { for (int index : other.stream().toArray()) flip(index); }
  public boolean isEmpty() { return indexes.isEmpty(); }
  public int cardinality() { return indexes.size(); }
  public int length() { return isEmpty() ? 0 : indexes.last() + 1; }
  public int nextSetBit(int start) { return Objects.requireNonNullElse(indexes.ceiling(start), -1); }
  public int nextClearBit(int start) { while (get(start)) start++; return start; }
  public IntStream stream() { return new IntStream(indexes.stream()); }
  public Object clone() { BitSet copy = new BitSet(); copy.or(this); return copy; }
  public boolean equals(Object other) { return other instanceof BitSet bits && indexes.equals(bits.indexes); }
  public String toString() { return indexes.toString().replace('[', '{').replace(']', '}'); }
}
`;
