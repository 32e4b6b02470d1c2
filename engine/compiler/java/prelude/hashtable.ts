export const HASHTABLE = `package java.util;

// The JVM has an abstract class here, which only Hashtable extends.
public interface Dictionary<K, V> {
  int size();
  boolean isEmpty();
  V get(Object key);
  V put(K key, V value);
  V remove(Object key);
  Enumeration<K> keys();
  Enumeration<V> elements();
}

// Iterates from the last bucket to the first, and each bucket from its newest entry.
public class Hashtable<K, V> extends AbstractMap<K, V> implements Dictionary<K, V>, Cloneable {
  private final Map<K, V> entries = new HashMap<>();
  private List<K>[] buckets;
  private float loadFactor = 0.75f;
  public Hashtable(int capacity, float loadFactor) { this(capacity); if (!(loadFactor > 0)) throw new IllegalArgumentException("Illegal Load: " + loadFactor); this.loadFactor = loadFactor; }
  public Hashtable() { this(11); }
  public Hashtable(int capacity) { if (capacity < 0) throw new IllegalArgumentException("Illegal Capacity: " + capacity); buckets = new List[Math.max(capacity, 1)]; }
  public Hashtable(Map<? extends K, ? extends V> other) { this(Math.max(2 * other.size(), 11)); putAll(other); }
  private List<K> getBucket(Object key) {
    int index = (key.hashCode() & Integer.MAX_VALUE) % buckets.length;
    return buckets[index] == null ? buckets[index] = new LinkedList<>() : buckets[index];
  }
  private List<K> listKeys() {
    List<K> keys = new ArrayList<>();
    for (int index = buckets.length - 1; index >= 0; index--) if (buckets[index] != null) keys.addAll(buckets[index]);
    return keys;
  }
  Entry<K, V> findEntry(Object key) { return ((HashMap<K, V>) entries).findEntry(Helpers.dereference(key)); }
  public boolean containsValue(Object value) { return entries.containsValue(Objects.requireNonNull(value)); }
  // Unlike the iterators, this starts at the first bucket.
  public void forEach(BiConsumer<? super K, ? super V> action) { for (List<K> bucket : buckets) if (bucket != null) for (K key : bucket) action.accept(key, get(key)); }
  public void replaceAll(BiFunction<? super K, ? super V, ? extends V> function) { forEach((key, value) -> put(key, function.apply(key, value))); }
  public int size() { return entries.size(); }
  public V put(K key, V value) {
    Objects.requireNonNull(value);
    if (containsKey(key)) return entries.put(key, value);
    if (size() >= (int) (buckets.length * loadFactor)) {
      List<K> keys = listKeys();
      buckets = new List[2 * buckets.length + 1];
      for (K other : keys) getBucket(other).add(0, other);
    }
    getBucket(key).add(0, key);
    return entries.put(key, value);
  }
  public V remove(Object key) { getBucket(key).remove(key); return entries.remove(key); }
  public boolean contains(Object value) { return containsValue(value); }
  public Object clone() {
    Hashtable<K, V> copy = new Hashtable<>(buckets.length, loadFactor);
    copy.entries.putAll(entries);
    for (K key : listKeys()) copy.getBucket(key).add(key);
    return copy;
  }
  public Enumeration<K> keys() { return Collections.enumeration(listKeys()); }
  public Enumeration<V> elements() { return Collections.enumeration(values()); }
  public Set<Entry<K, V>> entrySet() { return createEntrySet(() -> new MappedIterator<K, Entry<K, V>>(new SnapshotIterator<K>((K[]) listKeys().toArray(), key -> remove(key), this::size), this::findEntry)); }
}
`;
