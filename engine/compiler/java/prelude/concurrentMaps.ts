export const CONCURRENT_MAPS = `package java.util.concurrent;

public interface ConcurrentMap<K, V> extends Map<K, V> {}

// Programs print it, so its buckets grow and split as the JVM's do.
public class ConcurrentHashMap<K, V> extends AbstractMap<K, V> implements ConcurrentMap<K, V> {
  private HashNode<K, V>[] buckets;
  private int size;
  // The JVM sizes a map that has had neither a capacity nor an entry by its first putAll.
  private boolean isUnsized;
  public ConcurrentHashMap() { this(11); isUnsized = true; }
  public ConcurrentHashMap(int capacity) { if (capacity < 0) throw new IllegalArgumentException(); buckets = new HashNode[HashMap.roundCapacity((int) (1 + capacity / 0.75))]; }
  public ConcurrentHashMap(Map<? extends K, ? extends V> other) { this(11); putAll(other); }
  public static <K> Set<K> newKeySet() { return Collections.newSetFromMap(new ConcurrentHashMap<K, Boolean>()); }
  private int getIndex(Object key) { return HashMap.getHash(Helpers.dereference(key)) & buckets.length - 1; }
  Entry<K, V> findEntry(Object key) {
    HashNode<K, V> node = buckets[getIndex(key)];
    while (node != null && !key.equals(node.key)) node = node.next;
    return node;
  }
  public void replaceAll(BiFunction<? super K, ? super V, ? extends V> function) { forEach((key, value) -> put(key, function.apply(key, value))); }
  public int size() { return size; }
  public boolean containsValue(Object value) { return super.containsValue(Objects.requireNonNull(value)); }
  public V put(K key, V value) {
    Entry<K, V> entry = findEntry(Objects.requireNonNull(key));
    if (entry != null) return entry.setValue(Objects.requireNonNull(value));
    HashNode<K, V> node = new HashNode<K, V>(HashMap.getHash(key), key, Objects.requireNonNull(value)), last = buckets[getIndex(key)];
    while (last != null && last.next != null) last = last.next;
    if (last == null) buckets[getIndex(key)] = node;
    else last.next = node;
    isUnsized = false;
    if (++size >= buckets.length - (buckets.length >>> 2)) grow();
    return null;
  }
  // The last run of nodes that share a new bucket stays linked, and each earlier node is prepended.
  private void grow() {
    HashNode<K, V>[] old = buckets;
    buckets = new HashNode[2 * old.length];
    int mask = buckets.length - 1;
    for (HashNode<K, V> first : old) {
      HashNode<K, V> lastRun = first;
      for (HashNode<K, V> node = first; node != null; node = node.next) if ((node.hash & mask) != (lastRun.hash & mask)) lastRun = node;
      if (lastRun != null) buckets[lastRun.hash & mask] = lastRun;
      for (HashNode<K, V> node = first, following; node != lastRun; node = following) {
        following = node.next;
        node.next = buckets[node.hash & mask];
        buckets[node.hash & mask] = node;
      }
    }
  }
  public V remove(Object key) {
    HashNode<K, V> node = (HashNode<K, V>) findEntry(key), previous = buckets[getIndex(key)];
    if (node == null) return null;
    while (previous != node && previous.next != node) previous = previous.next;
    if (previous == node) buckets[getIndex(key)] = node.next;
    else previous.next = node.next;
    size--;
    return node.value;
  }
  public void putAll(Map<? extends K, ? extends V> other) {
    int capacity = HashMap.roundCapacity(other.size() + other.size() / 2 + 1);
    if (isUnsized) buckets = new HashNode[capacity];
    while (capacity > buckets.length - (buckets.length >>> 2)) grow();
    super.putAll(other);
  }
  public Set<Entry<K, V>> entrySet() {
    return createEntrySet(() -> new Iterator<Entry<K, V>>() {
      private final HashNode<K, V>[] table = buckets;
      private int index;
      private HashNode<K, V> latest, upcoming = findFrom(null);
      private HashNode<K, V> findFrom(HashNode<K, V> node) {
        if (table != buckets) Native.throwFault("unsupported", "growing a ConcurrentHashMap while iterating over it");
        while (node == null && index < table.length) node = table[index++];
        return node;
      }
      public boolean hasNext() { return upcoming != null; }
      public Entry<K, V> next() { if (upcoming == null) throw new NoSuchElementException(); upcoming = findFrom((latest = upcoming).next); return latest; }
      public void remove() { ConcurrentHashMap.this.remove(latest.key); }
    });
  }
}
`;
