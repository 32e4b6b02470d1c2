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
    boolean isEmptyRange = !includesStart && Helpers.compareWith(comparator(), start, end) == 0;
    return tailMap(start, includesStart).headMap(end, includesEnd && !isEmptyRange);
  }
  default SortedMap<K, V> headMap(K end) { return headMap(end, false); }
  default SortedMap<K, V> tailMap(K start) { return tailMap(start, true); }
  default SortedMap<K, V> subMap(K start, K end) { return subMap(start, true, end, false); }
  ${writeEach(
    ['first', 'last'],
    (
      end,
    ) => `default K ${end}Key() { if (isEmpty()) throw new NoSuchElementException(); return ${end}Entry().getKey(); }
  Entry<K, V> poll${capitalize(end)}Entry();`,
  )}
}

// A view shares the tree, and has its own bounds and direction.
public class TreeMap<K, V> extends AbstractMap<K, V> implements NavigableMap<K, V>, Cloneable, Serializable {
  private record Bound<K>(K key, boolean isInclusive) {}
  private final SearchTree<K, V> tree;
  private Bound<K> low, high;
  private boolean isDescending;
  private TreeMap(SearchTree<K, V> tree, Bound<K> low, Bound<K> high, boolean isDescending) { this.tree = tree; this.low = low; this.high = high; this.isDescending = isDescending; }
  public TreeMap() { this((Comparator<K>) null); }
  public TreeMap(Comparator<? super K> order) { tree = new SearchTree<K, V>(order); }
  public TreeMap(Map<? extends K, ? extends V> other) { this(); putAll(other); }
  public TreeMap(SortedMap<K, ? extends V> other) { this(other.comparator()); putAll(other); }

  static <K> K findKey(Entry<K, ?> entry) { return entry == null ? null : entry.getKey(); }
  private static <K, V> Entry<K, V> copyEntry(Entry<K, V> entry) { return entry == null ? null : new SimpleImmutableEntry<>(entry); }
  // With isClosed, the key of an exclusive bound counts as inside.
  private boolean passesBound(Object key, boolean isHigh, boolean isClosed) {
    Bound<K> bound = isHigh ? high : low;
    int comparison = bound == null ? 0 : Helpers.compareWith(tree.order, key, bound.key);
    return bound != null && (comparison == 0 ? !bound.isInclusive && !isClosed : comparison > 0 == isHigh);
  }
  private boolean isInRange(Object key, boolean isClosed) { return !passesBound(key, false, isClosed) && !passesBound(key, true, isClosed); }
  private TreeNode<K, V> limitNode(TreeNode<K, V> node, boolean isHigh) { return node == null || passesBound(node.key, isHigh, false) ? null : node; }
  private TreeNode<K, V> findEnd(boolean isHigh) {
    Bound<K> bound = isHigh ? high : low;
    return tree.root == null ? null : limitNode(bound == null ? tree.root.getOutermost(isHigh) : tree.findNeighbor(bound.key, !isHigh, bound.isInclusive), !isHigh);
  }
  private Entry<K, V> findNeighbor(K key, boolean isAfter, boolean isInclusive) {
    boolean isHigh = isAfter != isDescending;
    return copyEntry(passesBound(key, !isHigh, false) ? findEnd(!isHigh) : limitNode(tree.findNeighbor(key, isHigh, isInclusive), isHigh));
  }
  private TreeMap<K, V> restrict(boolean isHigh, K key, boolean isInclusive) {
    if (!isInRange(key, !isInclusive)) throw new IllegalArgumentException((isHigh != isDescending ? "toKey" : "fromKey") + " out of range");
    Bound<K> bound = new Bound<>(key, isInclusive);
    return new TreeMap<K, V>(tree, isHigh ? low : bound, isHigh ? bound : high, isDescending);
  }

  Entry<K, V> findEntry(Object key) { return isInRange(key, false) ? tree.findNode(key) : null; }
  public int size() {
    if (low == null && high == null) return tree.size;
    int count = 0;
    for (TreeNode<K, V> node = findEnd(false); node != null; node = limitNode(node.findNeighbor(true), true)) count++;
    return count;
  }
  public boolean isEmpty() { return low == null && high == null ? tree.size == 0 : findEnd(false) == null; }
  public Comparator<? super K> comparator() { return isDescending ? Collections.reverseOrder(tree.order) : tree.order; }
  public V put(K key, V value) { return store(key, value); }
  private V store(K key, V value) { if (!isInRange(key, false)) throw new IllegalArgumentException("key out of range"); return tree.put(key, value); }
  // Like the JVM's, these call no method that a subclass overrides.
  private V findValue(K key) { Entry<K, V> entry = findEntry(key); return entry == null ? null : entry.getValue(); }
  public V putIfAbsent(K key, V value) { V old = findValue(key); return old != null ? old : store(key, value); }
  public V computeIfAbsent(K key, Function<? super K, ? extends V> function) {
    V value = findValue(key);
    if (value == null && (value = requireUnchanged(tree.modCount, function.apply(key))) != null) store(key, value);
    return value;
  }
  private V requireUnchanged(int expectedModCount, V value) { if (tree.modCount != expectedModCount) throw new ConcurrentModificationException(); return value; }
  public V compute(K key, BiFunction<? super K, ? super V, ? extends V> function) {
    V value = requireUnchanged(tree.modCount, function.apply(key, findValue(key)));
    if (value == null) removeNode((TreeNode<K, V>) findEntry(key));
    else store(key, value);
    return value;
  }
  public V remove(Object key) { Entry<K, V> removed = removeNode((TreeNode<K, V>) findEntry(key)); return removed == null ? null : removed.getValue(); }
  private Entry<K, V> removeNode(TreeNode<K, V> node) { Entry<K, V> entry = copyEntry(node); if (node != null) tree.remove(node); return entry; }
  public void clear() { if (low == null && high == null) tree.clear(); else while (pollFirstEntry() != null) {} }
  ${writeEach(NEIGHBORS, ([name, options]) => `public Entry<K, V> ${name}Entry(K key) { return findNeighbor(key, ${options}); }`)}
  public Entry<K, V> firstEntry() { return copyEntry(findEnd(isDescending)); }
  public Entry<K, V> lastEntry() { return copyEntry(findEnd(!isDescending)); }
  public Entry<K, V> pollFirstEntry() { return removeNode(findEnd(isDescending)); }
  public Entry<K, V> pollLastEntry() { return removeNode(findEnd(!isDescending)); }
  public NavigableMap<K, V> descendingMap() { return new TreeMap<K, V>(tree, low, high, !isDescending); }
  public NavigableMap<K, V> headMap(K end, boolean isInclusive) { return restrict(!isDescending, end, isInclusive); }
  public NavigableMap<K, V> tailMap(K start, boolean isInclusive) { return restrict(isDescending, start, isInclusive); }
  public NavigableSet<K> navigableKeySet() { return new TreeSet<K>(this, false); }
  public Set<K> keySet() { return navigableKeySet(); }
  public Set<Entry<K, V>> entrySet() { return createEntrySet(() -> new EntryIterator()); }
  public Object clone() { return new TreeMap<>(this); }

  private final class EntryIterator implements Iterator<Entry<K, V>> {
    private TreeNode<K, V> latest, upcoming = findEnd(isDescending);
    private int expectedModCount = tree.modCount;
    public boolean hasNext() { return upcoming != null; }
    public Entry<K, V> next() {
      if (upcoming == null) throw new NoSuchElementException();
      if (tree.modCount != expectedModCount) throw new ConcurrentModificationException();
      upcoming = limitNode((latest = upcoming).findNeighbor(!isDescending), !isDescending);
      return latest;
    }
    public void remove() {
      if (latest == null) throw new IllegalStateException();
      // The removal moves the entry of the successor into this node.
      if (!isDescending && upcoming != null && latest.left != null && latest.right != null) upcoming = latest;
      tree.remove(latest);
      latest = null;
      expectedModCount = tree.modCount;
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
  public Stream<E> stream() { return super.stream().withOrder(comparator() == null); }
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
