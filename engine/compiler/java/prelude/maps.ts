import { listIntegers, writeEach } from '../../classModel/writeRepeated';

function writeMapFactory(count: number): string {
  const indexes = listIntegers(1, count);
  return `static <K, V> Map<K, V> of(${writeEach(indexes, (index) => `K key${index}, V value${index}`, ', ')}) { return ofEntries(${writeEach(indexes, (index) => `entry(key${index}, value${index})`, ', ')}); }`;
}

export const MAPS = String.raw`
package java.util;

public interface Map<K, V> {
  interface Entry<K, V> {
    K getKey();
    V getValue();
    V setValue(V value);
    static <K extends Comparable<? super K>, V> Comparator<Entry<K, V>> comparingByKey() { return (a, b) -> a.getKey().compareTo(b.getKey()); }
    static <K, V extends Comparable<? super V>> Comparator<Entry<K, V>> comparingByValue() { return (a, b) -> a.getValue().compareTo(b.getValue()); }
    static <K, V> Comparator<Entry<K, V>> comparingByKey(Comparator<? super K> order) { return (a, b) -> order.compare(a.getKey(), b.getKey()); }
    static <K, V> Comparator<Entry<K, V>> comparingByValue(Comparator<? super V> order) { return (a, b) -> order.compare(a.getValue(), b.getValue()); }
  }
  int size();
  boolean isEmpty();
  boolean containsKey(Object key);
  boolean containsValue(Object value);
  V get(Object key);
  V put(K key, V value);
  V remove(Object key);
  void putAll(Map<? extends K, ? extends V> other);
  void clear();
  Set<K> keySet();
  Collection<V> values();
  Set<Entry<K, V>> entrySet();
  default V getOrDefault(Object key, V fallback) { return containsKey(key) ? get(key) : fallback; }
  default void forEach(BiConsumer<? super K, ? super V> action) { for (Entry<K, V> entry : entrySet()) action.accept(entry.getKey(), entry.getValue()); }
  default void replaceAll(BiFunction<? super K, ? super V, ? extends V> function) { for (Entry<K, V> entry : entrySet()) entry.setValue(function.apply(entry.getKey(), entry.getValue())); }
  default V putIfAbsent(K key, V value) { V old = get(key); return old != null ? old : put(key, value); }
  default V replace(K key, V value) { return containsKey(key) ? put(key, value) : null; }
  default boolean replace(K key, V expected, V value) {
    if (!containsKey(key) || !Objects.equals(get(key), expected)) return false;
    put(key, value);
    return true;
  }
  default boolean remove(Object key, Object value) { return containsKey(key) && Objects.equals(get(key), value) && keySet().remove(key); }
  default V compute(K key, BiFunction<? super K, ? super V, ? extends V> function) {
    V value = function.apply(key, get(key));
    if (value == null) remove(key);
    else put(key, value);
    return value;
  }
  default V computeIfAbsent(K key, Function<? super K, ? extends V> function) {
    V value = get(key);
    if (value == null && (value = function.apply(key)) != null) put(key, value);
    return value;
  }
  default V computeIfPresent(K key, BiFunction<? super K, ? super V, ? extends V> function) { return get(key) == null ? null : compute(key, function); }
  default V merge(K key, V value, BiFunction<? super V, ? super V, ? extends V> function) { return compute(key, (same, old) -> old == null ? value : function.apply(old, value)); }
  static <K, V> Entry<K, V> entry(K key, V value) { return new AbstractMap.SimpleImmutableEntry<>(Objects.requireNonNull(key), Objects.requireNonNull(value)); }
  static <K, V> Map<K, V> copyOf(Map<? extends K, ? extends V> map) { return new ImmutableMap<K, V>(new LinkedHashMap<>(map)); }
  static <K, V> Map<K, V> ofEntries(Entry<? extends K, ? extends V>... entries) {
    Map<K, V> map = new LinkedHashMap<>();
    for (Entry<K, V> entry : entries) if (map.put(entry.getKey(), entry.getValue()) != null) throw new IllegalArgumentException("duplicate key: " + entry.getKey());
    return new ImmutableMap<>(map);
  }
  ${writeEach(listIntegers(0, 10), writeMapFactory)}
}

public abstract class AbstractMap<K, V> implements Map<K, V> {
  public static class SimpleEntry<K, V> implements Entry<K, V> {
    K key;
    V value;
    public SimpleEntry(K key, V value) { this.key = key; this.value = value; }
    public SimpleEntry(Entry<? extends K, ? extends V> entry) { this(entry.getKey(), entry.getValue()); }
    public K getKey() { return key; }
    public V getValue() { return value; }
    public V setValue(V changed) { V old = value; value = changed; return old; }
    public boolean equals(Object other) { return other instanceof Entry<?, ?> entry && Objects.equals(key, entry.getKey()) && Objects.equals(value, entry.getValue()); }
    public int hashCode() { return Objects.hashCode(key) ^ Objects.hashCode(value); }
    public String toString() { return key + "=" + value; }
  }
  public static class SimpleImmutableEntry<K, V> extends SimpleEntry<K, V> {
    public SimpleImmutableEntry(K key, V value) { super(key, value); }
    public SimpleImmutableEntry(Entry<? extends K, ? extends V> entry) { super(entry); }
    public V setValue(V changed) { throw new UnsupportedOperationException(); }
  }

  Entry<K, V> findEntry(Object key) { for (Entry<K, V> entry : entrySet()) if (Objects.equals(key, entry.getKey())) return entry; return null; }
  public int size() { return entrySet().size(); }
  public boolean isEmpty() { return size() == 0; }
  public boolean containsKey(Object key) { return findEntry(key) != null; }
  public boolean containsValue(Object value) { return values().contains(value); }
  public V get(Object key) { Entry<K, V> entry = findEntry(key); return entry == null ? null : entry.getValue(); }
  public V put(K key, V value) { throw new UnsupportedOperationException(); }
  public V remove(Object key) { V old = get(key); entrySet().remove(findEntry(key)); return old; }
  public void putAll(Map<? extends K, ? extends V> other) { other.forEach((key, value) -> put(key, value)); }
  public void clear() { entrySet().clear(); }
  public Set<K> keySet() { return new KeySet<>(this, false); }
  public Collection<V> values() {
    return new AbstractCollection<V>() {
      public int size() { return AbstractMap.this.size(); }
      public Iterator<V> iterator() { return new MappedIterator<>(entrySet().iterator(), Entry::getValue); }
    };
  }
  final Set<Entry<K, V>> createEntrySet(Supplier<Iterator<Entry<K, V>>> createIterator) {
    return new AbstractSet<Entry<K, V>>() {
      public int size() { return AbstractMap.this.size(); }
      public Iterator<Entry<K, V>> iterator() { return createIterator.get(); }
      public boolean contains(Object item) { return item instanceof Entry<?, ?> entry && entry.equals(findEntry(entry.getKey())); }
    };
  }
  public boolean equals(Object other) { return other instanceof Map<?, ?> map && entrySet().equals(map.entrySet()); }
  public int hashCode() { return entrySet().hashCode(); }
  public String toString() {
    StringJoiner joiner = new StringJoiner(", ", "{", "}");
    for (Entry<K, V> entry : entrySet()) joiner.add((entry.getKey() == this ? "(this Map)" : entry.getKey()) + "=" + (entry.getValue() == this ? "(this Map)" : entry.getValue()));
    return joiner.toString();
  }
}

final class MappedIterator<S, E> implements Iterator<E> {
  private final Iterator<S> source;
  private final Function<S, E> function;
  MappedIterator(Iterator<S> source, Function<S, E> function) { this.source = source; this.function = function; }
  public boolean hasNext() { return source.hasNext(); }
  public E next() { return function.apply(source.next()); }
  public void remove() { source.remove(); }
}

// The keys of a map. A set that owns its map can also add to it.
class KeySet<E> extends AbstractSet<E> {
  final Map<E, Object> map;
  final boolean ownsMap;
  KeySet(Map<E, ?> map, boolean ownsMap) { this.map = map; this.ownsMap = ownsMap; }
  public int size() { return map.size(); }
  public boolean isEmpty() { return map.isEmpty(); }
  public boolean contains(Object item) { return map.containsKey(item); }
  public boolean add(E item) { return ownsMap ? map.put(item, true) == null : super.add(item); }
  public boolean remove(Object item) { int oldSize = map.size(); map.remove(item); return map.size() != oldSize; }
  public void clear() { map.clear(); }
  public Iterator<E> iterator() { return new MappedIterator<>(map.entrySet().iterator(), Map.Entry::getKey); }
}
`;
