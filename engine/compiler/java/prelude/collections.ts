import { writeEach } from '../../classModel/writeRepeated';

const REFUSED_COLLECTION_METHODS = [
  'boolean add(E item)',
  'boolean remove(Object item)',
  'boolean addAll(Collection<? extends E> items)',
  'boolean removeIf(Predicate<? super E> test)',
  'void clear()',
];

function writeRefusals(signatures: string[]): string {
  return writeEach(
    signatures,
    (signature) => `public ${signature} { throw new UnsupportedOperationException(); }`,
  );
}

function writeReadOnlyView(kind: string, extraMembers: string): string {
  return `class Unmodifiable${kind}<E> extends Abstract${kind}<E> {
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
${writeReadOnlyView(
  'List',
  `public E get(int index) { return source.get(index); }
  ${writeRefusals(['void sort(Comparator<? super E> order)', 'void replaceAll(UnaryOperator<E> operator)', 'boolean addAll(int index, Collection<? extends E> items)'])}`,
)}

// What Map.of gives. Unlike a read-only view, it refuses to look for null.
final class ImmutableMap<K, V> extends UnmodifiableMap<K, V> {
  ImmutableMap(Map<K, V> source) { super(source); }
  public boolean containsKey(Object key) { return super.containsKey(Helpers.dereference(key)); }
  public boolean containsValue(Object value) { return super.containsValue(Helpers.dereference(value)); }
  public V get(Object key) { return super.get(Helpers.dereference(key)); }
}

class UnmodifiableMap<K, V> extends AbstractMap<K, V> {
  private final Map<K, V> source;
  UnmodifiableMap(Map<K, V> source) { this.source = source; }
  public boolean containsKey(Object key) { return source.containsKey(key); }
  public V get(Object key) { return source.get(key); }
  public int size() { return source.size(); }
  public Set<Entry<K, V>> entrySet() { return createEntrySet(() -> source.entrySet().stream().<Entry<K, V>>map(SimpleImmutableEntry::new).iterator()); }
  ${writeRefusals(['V remove(Object key)', 'boolean remove(Object key, Object value)', 'void clear()', 'void putAll(Map<? extends K, ? extends V> other)', 'V putIfAbsent(K key, V value)', 'V replace(K key, V value)', 'V computeIfAbsent(K key, Function<? super K, ? extends V> function)'])}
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
  public static <K, V> SortedMap<K, V> synchronizedSortedMap(SortedMap<K, V> map) { return map; }
  public static <T> SortedSet<T> synchronizedSortedSet(SortedSet<T> items) { return items; }
  public static final List EMPTY_LIST = emptyList();
  public static final Set EMPTY_SET = emptySet();
  public static final Map EMPTY_MAP = emptyMap();
  public static <T> Enumeration<T> emptyEnumeration() { return enumeration(Collections.<T>emptyList()); }
  public static <T> List<T> emptyList() { return nCopies(0, null); }
  public static <T> Set<T> emptySet() { return Set.of(); }
  public static <K, V> Map<K, V> emptyMap() { return Map.of(); }
  public static <T> Iterator<T> emptyIterator() { return Collections.<T>emptyList().iterator(); }
  public static <T> List<T> singletonList(T item) { return nCopies(1, item); }
  public static <T> Set<T> singleton(T item) { return unmodifiableSet(new HashSet<T>(singletonList(item))); }
  public static <K, V> Map<K, V> singletonMap(K key, V value) { Map<K, V> map = new HashMap<>(); map.put(key, value); return unmodifiableMap(map); }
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
  public static <T> void fill(List<? super T> list, T value) { for (int index = 0; index < list.size(); index++) list.set(index, value); }
  public static <T> void copy(List<? super T> target, List<? extends T> source) {
    if (source.size() > target.size()) throw new IndexOutOfBoundsException("Source does not fit in dest");
    for (int index = 0; index < source.size(); index++) target.set(index, source.get(index));
  }
  public static <T> boolean replaceAll(List<T> list, T old, T value) { boolean isFound = list.contains(old); list.replaceAll(item -> Objects.equals(item, old) ? value : item); return isFound; }
  public static <T> boolean addAll(Collection<? super T> target, T... items) { boolean isChanged = false; for (T item : items) isChanged |= target.add(item); return isChanged; }
  public static int indexOfSubList(List<?> list, List<?> part) {
    for (int start = 0; start + part.size() <= list.size(); start++) if (list.subList(start, start + part.size()).equals(part)) return start;
    return -1;
  }
  public static int lastIndexOfSubList(List<?> list, List<?> part) {
    for (int start = list.size() - part.size(); start >= 0; start--) if (list.subList(start, start + part.size()).equals(part)) return start;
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
  public static boolean deepEquals(Object a, Object b) {
    if (!(a instanceof Object[] first && b instanceof Object[] second)) return a == null || b == null || !a.getClass().isArray() ? equals(a, b) : a.getClass() == b.getClass() && Arrays.convertDeeply(a).equals(Arrays.convertDeeply(b));
    return first.length == second.length && IntStream.range(0, first.length).allMatch(index -> deepEquals(first[index], second[index]));
  }
  public static int hashCode(Object value) { return value == null ? 0 : value.hashCode(); }
  public static int hash(Object... values) { return Arrays.hashCode(values); }
  public static String toString(Object value) { return "" + value; }
  public static String toString(Object value, String fallback) { return value == null ? fallback : value.toString(); }
  public static boolean isNull(Object value) { return value == null; }
  public static boolean nonNull(Object value) { return value != null; }
  public static <T> int compare(T a, T b, Comparator<? super T> order) { return a == b ? 0 : order.compare(a, b); }
  public static <T> T requireNonNull(T value) { return requireNonNull(value, (String) null); }
  public static <T> T requireNonNull(T value, Supplier<String> getMessage) { return value != null ? value : requireNonNull(value, getMessage.get()); }
  public static <T> T requireNonNullElseGet(T value, Supplier<? extends T> fallback) { return value != null ? value : requireNonNull(fallback.get(), "supplier.get()"); }
  public static <T> T requireNonNull(T value, String message) { if (value == null) throw new NullPointerException(message); return value; }
  public static <T> T requireNonNullElse(T value, T fallback) { return value != null ? value : requireNonNull(fallback, "defaultObj"); }
  public static int checkIndex(int index, int length) { Helpers.checkIndex(index, length); return index; }
  public static int checkFromToIndex(int start, int end, int length) {
    if (start < 0 || start > end || end > length) throw new IndexOutOfBoundsException("Range [" + start + ", " + end + ") out of bounds for length " + length);
    return start;
  }
}
`;
