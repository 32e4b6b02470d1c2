import { writeEach } from '../../classModel/writeRepeated';
import { capitalize } from '../../gameplayNames';

const NEIGHBORS = Object.entries({
  lower: 'false, false',
  floor: 'false, true',
  ceiling: 'true, true',
  higher: 'true, false',
});

export const SORTED_MAPS = String.raw`
package java.util;

public interface SortedMap<K, V> extends Map<K, V> {
  Comparator<? super K> comparator();
  K firstKey();
  K lastKey();
  SortedMap<K, V> headMap(K end);
  SortedMap<K, V> tailMap(K start);
  SortedMap<K, V> subMap(K start, K end);
}

public interface NavigableMap<K, V> extends SortedMap<K, V> {
  ${writeEach(
    NEIGHBORS,
    ([name]) => `Entry<K, V> ${name}Entry(K key);
  default K ${name}Key(K key) { return TreeMap.findKey(${name}Entry(key)); }`,
  )}
  Entry<K, V> firstEntry();
  Entry<K, V> lastEntry();
  NavigableMap<K, V> descendingMap();
  NavigableMap<K, V> headMap(K end, boolean isInclusive);
  NavigableMap<K, V> tailMap(K start, boolean isInclusive);
  NavigableSet<K> navigableKeySet();
  default NavigableSet<K> descendingKeySet() { return descendingMap().navigableKeySet(); }
  default NavigableMap<K, V> subMap(K start, boolean includesStart, K end, boolean includesEnd) {
    if (Helpers.compareWith(comparator(), start, end) > 0) throw new IllegalArgumentException("fromKey > toKey");
    return tailMap(start, includesStart).headMap(end, includesEnd);
  }
  default SortedMap<K, V> headMap(K end) { return headMap(end, false); }
  default SortedMap<K, V> tailMap(K start) { return tailMap(start, true); }
  default SortedMap<K, V> subMap(K start, K end) { return subMap(start, true, end, false); }
  ${writeEach(
    ['first', 'last'],
    (
      end,
    ) => `default K ${end}Key() { if (isEmpty()) throw new NoSuchElementException(); return ${end}Entry().getKey(); }
  default Entry<K, V> poll${capitalize(end)}Entry() { Entry<K, V> entry = ${end}Entry(); if (entry != null) remove(entry.getKey()); return entry; }`,
  )}
}

// A sorted array of entries. A view shares the array, and has its own bounds and direction.
public class TreeMap<K, V> extends AbstractMap<K, V> implements NavigableMap<K, V>, Cloneable, Serializable {
  private record Bound<K>(K key, boolean isInclusive) {}
  private SimpleEntry<K, V>[] entries = new SimpleEntry[0];
  private int[] modCount = {0};
  private Comparator<? super K> order;
  private Bound<K> low, high;
  private boolean isDescending;
  public TreeMap() {}
  public TreeMap(Comparator<? super K> order) { this.order = order; }
  public TreeMap(Map<? extends K, ? extends V> other) { putAll(other); }
  public TreeMap(SortedMap<K, ? extends V> other) { order = other.comparator(); putAll(other); }

  static <K> K findKey(Entry<K, ?> entry) { return entry == null ? null : entry.getKey(); }
  // Returns the index of the key, or the complement of the index at which it belongs.
  private int search(Object key) {
    if (order == null) Objects.requireNonNull(key);
    int start = 0, end = entries.length;
    while (start < end) {
      int middle = start + end >>> 1, comparison = Helpers.compareWith(order, key, entries[middle].key);
      if (comparison == 0) return middle;
      if (comparison > 0) start = middle + 1;
      else end = middle;
    }
    return ~start;
  }
  private int countBelow(K key, boolean countsEqual) { int index = search(key); return index < 0 ? ~index : countsEqual ? index + 1 : index; }
  private int getStart() { return low == null ? 0 : countBelow(low.key, !low.isInclusive); }
  private int getEnd() { return high == null ? entries.length : countBelow(high.key, high.isInclusive); }
  private boolean isWithin(Object key, Bound<K> bound, int side) { return bound == null || side * Integer.signum(Helpers.compareWith(order, key, bound.key)) < (bound.isInclusive ? 1 : 0); }
  private Entry<K, V> copyEntry(int index) { return index < getStart() || index >= getEnd() ? null : new SimpleImmutableEntry<>(entries[index].key, entries[index].value); }
  private Entry<K, V> findNeighbor(K key, boolean isAfter, boolean isInclusive) {
    return copyEntry(isAfter != isDescending ? Math.max(countBelow(key, !isInclusive), getStart()) : Math.min(countBelow(key, isInclusive), getEnd()) - 1);
  }
  private TreeMap<K, V> createView() {
    TreeMap<K, V> view = new TreeMap<>(order);
    view.entries = entries;
    view.modCount = modCount;
    view.low = low;
    view.high = high;
    view.isDescending = isDescending;
    return view;
  }
  private TreeMap<K, V> restrict(boolean isHigh, K key, boolean isInclusive) {
    TreeMap<K, V> view = createView();
    if (isHigh) view.high = new Bound<>(key, isInclusive);
    else view.low = new Bound<>(key, isInclusive);
    return view;
  }

  Entry<K, V> findEntry(Object key) { int index = search(key); return index >= getStart() && index < getEnd() ? entries[index] : null; }
  public int size() { return Math.max(0, getEnd() - getStart()); }
  public Comparator<? super K> comparator() { return isDescending ? Collections.reverseOrder(order) : order; }
  public V put(K key, V value) {
    if (entries.length == 0) Helpers.compareWith(order, key, key);
    if (!isWithin(key, low, -1) || !isWithin(key, high, 1)) throw new IllegalArgumentException("key out of range");
    int index = search(key);
    if (index >= 0) return entries[index].setValue(value);
    Native.asList(entries).splice(~index, 0, new SimpleEntry<>(key, value));
    modCount[0]++;
    return null;
  }
  public V remove(Object key) { Entry<K, V> entry = findEntry(key); if (entry == null) return null; removeRange(search(key), 1); return entry.getValue(); }
  private void removeRange(int start, int count) { Native.asList(entries).splice(start, count); modCount[0]++; }
  public void clear() { removeRange(getStart(), size()); }
  ${writeEach(NEIGHBORS, ([name, options]) => `public Entry<K, V> ${name}Entry(K key) { return findNeighbor(key, ${options}); }`)}
  public Entry<K, V> firstEntry() { return copyEntry(isDescending ? getEnd() - 1 : getStart()); }
  public Entry<K, V> lastEntry() { return copyEntry(isDescending ? getStart() : getEnd() - 1); }
  public NavigableMap<K, V> descendingMap() { TreeMap<K, V> view = createView(); view.isDescending = !isDescending; return view; }
  public NavigableMap<K, V> headMap(K end, boolean isInclusive) { return restrict(!isDescending, end, isInclusive); }
  public NavigableMap<K, V> tailMap(K start, boolean isInclusive) { return restrict(isDescending, start, isInclusive); }
  public NavigableSet<K> navigableKeySet() { return new TreeSet<K>(this, false); }
  public Set<K> keySet() { return navigableKeySet(); }
  public Set<Entry<K, V>> entrySet() { return createEntrySet(() -> new EntryIterator()); }
  public Object clone() { return new TreeMap<>(this); }

  private final class EntryIterator implements Iterator<Entry<K, V>> {
    private final int step = isDescending ? -1 : 1;
    private int cursor = isDescending ? getEnd() - 1 : getStart(), remainingCount = size(), expectedModCount = modCount[0];
    private boolean canRemove;
    public boolean hasNext() { return remainingCount > 0; }
    public Entry<K, V> next() {
      if (!hasNext()) throw new NoSuchElementException();
      if (modCount[0] != expectedModCount) throw new ConcurrentModificationException();
      remainingCount--;
      canRemove = true;
      return entries[(cursor += step) - step];
    }
    public void remove() {
      if (!canRemove) throw new IllegalStateException();
      removeRange(isDescending ? cursor + 1 : --cursor, 1);
      canRemove = false;
      expectedModCount = modCount[0];
    }
  }
}

public interface SortedSet<E> extends Set<E> {
  Comparator<? super E> comparator();
  E first();
  E last();
  SortedSet<E> headSet(E end);
  SortedSet<E> tailSet(E start);
  SortedSet<E> subSet(E start, E end);
}

public interface NavigableSet<E> extends SortedSet<E> {
  ${writeEach(NEIGHBORS, ([name]) => `E ${name}(E item);`)}
  E pollFirst();
  E pollLast();
  NavigableSet<E> descendingSet();
  NavigableSet<E> headSet(E end, boolean isInclusive);
  NavigableSet<E> tailSet(E start, boolean isInclusive);
  NavigableSet<E> subSet(E start, boolean includesStart, E end, boolean includesEnd);
  default Iterator<E> descendingIterator() { return descendingSet().iterator(); }
  default SortedSet<E> headSet(E end) { return headSet(end, false); }
  default SortedSet<E> tailSet(E start) { return tailSet(start, true); }
  default SortedSet<E> subSet(E start, E end) { return subSet(start, true, end, false); }
}

public class TreeSet<E> extends KeySet<E> implements NavigableSet<E>, Cloneable, Serializable {
  private final NavigableMap<E, ?> sorted;
  TreeSet(NavigableMap<E, ?> sorted, boolean ownsMap) { super(sorted, ownsMap); this.sorted = sorted; }
  public TreeSet() { this(new TreeMap<E, Object>(), true); }
  public TreeSet(Comparator<? super E> order) { this(new TreeMap<E, Object>(order), true); }
  public TreeSet(Collection<? extends E> items) { this(); addAll(items); }
  public TreeSet(SortedSet<E> items) { this(items.comparator()); addAll(items); }
  public Comparator<? super E> comparator() { return sorted.comparator(); }
  public E first() { return sorted.firstKey(); }
  public E last() { return sorted.lastKey(); }
  ${writeEach(NEIGHBORS, ([name]) => `public E ${name}(E item) { return sorted.${name}Key(item); }`)}
  public E pollFirst() { return TreeMap.findKey(sorted.pollFirstEntry()); }
  public E pollLast() { return TreeMap.findKey(sorted.pollLastEntry()); }
  public NavigableSet<E> descendingSet() { return new TreeSet<E>(sorted.descendingMap(), ownsMap); }
  public NavigableSet<E> headSet(E end, boolean isInclusive) { return new TreeSet<E>(sorted.headMap(end, isInclusive), ownsMap); }
  public NavigableSet<E> tailSet(E start, boolean isInclusive) { return new TreeSet<E>(sorted.tailMap(start, isInclusive), ownsMap); }
  public NavigableSet<E> subSet(E start, boolean includesStart, E end, boolean includesEnd) { return new TreeSet<E>(sorted.subMap(start, includesStart, end, includesEnd), ownsMap); }
  public Object clone() { return new TreeSet<>(this); }
}

public class EnumMap<K extends Enum<K>, V> extends TreeMap<K, V> {
  public EnumMap<K, V> clone() { return new EnumMap<>(this); }
  Entry<K, V> findEntry(Object key) { return key == null ? null : super.findEntry(key); }
  public EnumMap(Class<K> type) {}
  public EnumMap(Map<K, ? extends V> other) { putAll(other); }
}

public final class EnumSet<E extends Enum<E>> extends KeySet<E> {
  private final Supplier<E[]> listConstants;
  private EnumSet(Supplier<E[]> listConstants) { super(new TreeMap<E, Object>(), true); this.listConstants = listConstants; }
  public static <E extends Enum<E>> EnumSet<E> noneOf(Class<E> type) { return new EnumSet<E>(() -> type.constants); }
  public static <E extends Enum<E>> EnumSet<E> allOf(Class<E> type) { return complementOf(noneOf(type)); }
  public static <E extends Enum<E>> EnumSet<E> of(E... items) { return copyOf(Arrays.asList(items)); }
  public static <E extends Enum<E>> EnumSet<E> copyOf(Collection<E> items) {
    EnumSet<E> set = new EnumSet<E>(items instanceof EnumSet<E> source ? source.listConstants : items.iterator().next()::listConstants);
    set.addAll(items);
    return set;
  }
  public static <E extends Enum<E>> EnumSet<E> complementOf(EnumSet<E> other) {
    EnumSet<E> set = new EnumSet<E>(other.listConstants);
    for (E constant : other.listConstants.get()) if (!other.contains(constant)) set.add(constant);
    return set;
  }
  public static <E extends Enum<E>> EnumSet<E> range(E first, E last) { return of(Arrays.copyOfRange(first.listConstants(), first.ordinal(), last.ordinal() + 1)); }
  public EnumSet<E> clone() { return copyOf(this); }
}
`;
