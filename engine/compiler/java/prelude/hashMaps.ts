/** Programs print these, so the buckets, their growth and the order inside them are those of the JVM. */
export const HASH_MAPS = String.raw`
package java.util;

final class HashNode<K, V> extends AbstractMap.SimpleEntry<K, V> {
  final int hash;
  HashNode<K, V> next, earlier, later;
  HashNode(int hash, K key, V value) { super(key, value); this.hash = hash; }
}

public class HashMap<K, V> extends AbstractMap<K, V> implements Cloneable, Serializable {
  private static final int DEFAULT_CAPACITY = 16, MAX_CHAIN_LENGTH = 8, MIN_TREE_CAPACITY = 64, MAX_UNTREED_LENGTH = 6;
  // By bucket, once a chain has grown long. A tree only decides the order of its chain.
  private SearchTree<HashNode<K, V>, Object>[] trees;
  private HashNode<K, V>[] buckets;
  private int capacity, size, modCount;
  private double loadFactor = 0.75;
  boolean isAccessOrdered;
  public HashMap() {}
  public HashMap(int capacity) {
    if (capacity < 0) throw new IllegalArgumentException("Illegal initial capacity: " + capacity);
    this.capacity = roundCapacity(capacity);
  }
  public HashMap(int capacity, float loadFactor) {
    this(capacity);
    if (!(loadFactor > 0)) throw new IllegalArgumentException("Illegal load factor: " + loadFactor);
    this.loadFactor = loadFactor;
  }
  public HashMap(Map<? extends K, ? extends V> other) { putAll(other); }

  static int roundCapacity(int count) { return count <= 1 ? 1 : Integer.highestOneBit(count - 1) << 1; }
  static int getHash(Object key) {
    int hash = Native.isNativeNumber(key) ? Native.readInt(key) : Native.isNativeString(key) ? Native.getStringHash(Native.cast(key)) : Objects.hashCode(key);
    return hash ^ hash >>> 16;
  }
  private boolean isOverfull(int count) { return count > capacity * loadFactor; }
  private void grow() {
    HashNode<K, V>[] old = buckets;
    capacity = old != null ? 2 * capacity : capacity > 0 ? capacity : DEFAULT_CAPACITY;
    buckets = new HashNode[capacity];
    for (int index = 0; old != null && index < old.length; index++) moveChain(old[index]);
    if (trees != null) splitTrees();
  }
  private void splitTrees() {
    SearchTree<HashNode<K, V>, Object>[] old = trees;
    trees = new SearchTree[capacity];
    for (int index = 0; index < capacity; index++) {
      SearchTree<HashNode<K, V>, Object> tree = old[index % old.length];
      int length = 0;
      for (HashNode<K, V> node = buckets[index]; tree != null && node != null; node = node.next) length++;
      if (length > MAX_UNTREED_LENGTH && length == tree.size) trees[index] = tree;
      else if (length > MAX_UNTREED_LENGTH) buildTree(index);
    }
  }
  // The JVM orders other keys of one hash by their identity hashes.
  private static int compareNodes(HashNode first, HashNode second) {
    if (first.hash != second.hash || first == second) return Integer.compare(first.hash, second.hash);
    boolean areComparable = first.key instanceof Comparable && second.key != null && Native.getClassOf(first.key) == Native.getClassOf(second.key);
    int order = areComparable ? Helpers.compareWith(null, first.key, second.key) : 0;
    return order != 0 ? order : Integer.compare(Native.getIdentityHash(first), Native.getIdentityHash(second));
  }
  private void buildTree(int index) {
    if (trees == null) trees = new SearchTree[capacity];
    trees[index] = new SearchTree<HashNode<K, V>, Object>(HashMap::compareNodes);
    for (HashNode<K, V> node = buckets[index]; node != null; node = node.next) trees[index].put(node, null);
    moveRootToFront(index);
  }
  private void moveRootToFront(int index) {
    HashNode<K, V> root = trees[index].root.key;
    removeFromChain(root);
    root.next = buckets[index];
    buckets[index] = root;
  }
  // A new node follows the one under which it is inserted.
  private void insertIntoTree(int index, HashNode<K, V> node) {
    trees[index].put(node, null);
    HashNode<K, V> parent = trees[index].latestParentKey;
    node.next = parent.next;
    parent.next = node;
    moveRootToFront(index);
  }
  // An iterator's removal leaves the order of the chain as it is.
  private void removeFromTree(int index, HashNode<K, V> node, boolean canReorder) {
    TreeNode<HashNode<K, V>, Object> root = trees[index].root;
    if (buckets[index] == null || (canReorder && (root.right == null || root.left == null || root.left.left == null))) { trees[index] = null; return; }
    trees[index].remove(trees[index].findNode(node));
    if (canReorder) moveRootToFront(index);
  }
  private void moveChain(HashNode<K, V> node) {
    while (node != null) {
      HashNode<K, V> following = node.next;
      node.next = null;
      append(node);
      node = following;
    }
  }
  private int append(HashNode<K, V> node) {
    HashNode<K, V> last = buckets[node.hash & capacity - 1];
    if (last == null) { buckets[node.hash & capacity - 1] = node; return 1; }
    int length = 2;
    for (; last.next != null; last = last.next) length++;
    last.next = node;
    return length;
  }
  private HashNode<K, V> findNode(int hash, Object key) {
    if (buckets == null) return null;
    HashNode<K, V> node = Native.readUnchecked(buckets, hash & capacity - 1);
    while (node != null && !(node.hash == hash && (node.key == key || (key != null && key.equals(node.key))))) node = node.next;
    return node;
  }
  private HashNode<K, V> accessNode(int hash, Object key) {
    HashNode<K, V> node = findNode(hash, key);
    if (isAccessOrdered && node != null) handleAccess(node);
    return node;
  }
  // put() appends to a chain and grows afterwards. The compute methods grow beforehand and prepend.
  private void insert(int hash, K key, V value, boolean isComputed) {
    if (buckets == null) grow();
    HashNode<K, V> node = new HashNode<K, V>(hash, key, value);
    int chainLength = 1;
    if (trees != null && trees[hash & capacity - 1] != null) insertIntoTree(hash & capacity - 1, node);
    else if (isComputed) {
      node.next = buckets[hash & capacity - 1];
      buckets[hash & capacity - 1] = node;
      for (HashNode<K, V> other = node; other != null; other = other.next) chainLength++;
    } else chainLength = append(node);
    if (chainLength > MAX_CHAIN_LENGTH && capacity < MIN_TREE_CAPACITY) grow();
    else if (chainLength > MAX_CHAIN_LENGTH) buildTree(hash & capacity - 1);
    modCount++;
    if (isOverfull(++size) && !isComputed) grow();
    handleInsertion(node);
  }
  private void removeFromChain(HashNode<K, V> node) {
    HashNode<K, V> previous = buckets[node.hash & capacity - 1];
    if (previous == node) buckets[node.hash & capacity - 1] = node.next;
    else {
      while (previous.next != node) previous = previous.next;
      previous.next = node.next;
    }
  }
  private void unlink(HashNode<K, V> node, boolean canReorder) {
    removeFromChain(node);
    if (trees != null && trees[node.hash & capacity - 1] != null) removeFromTree(node.hash & capacity - 1, node, canReorder);
    size--;
    modCount++;
    handleRemoval(node);
  }
  void handleAccess(HashNode<K, V> node) {}
  void handleInsertion(HashNode<K, V> node) {}
  void handleRemoval(HashNode<K, V> node) {}
  final void recordReordering() { modCount++; }
  HashNode<K, V> findSuccessor(HashNode<K, V> node) {
    if (node != null && node.next != null) return node.next;
    for (int index = node == null ? 0 : (node.hash & capacity - 1) + 1; size > 0 && index < capacity; index++) if (buckets[index] != null) return buckets[index];
    return null;
  }

  Entry<K, V> findEntry(Object key) { return findNode(getHash(key), key); }
  public int size() { return size; }
  public V get(Object key) { HashNode<K, V> node = accessNode(getHash(key), key); return node == null ? null : node.value; }
  public V getOrDefault(Object key, V fallback) { HashNode<K, V> node = accessNode(getHash(key), key); return node == null ? fallback : node.value; }
  public V put(K key, V value) { return store(key, value); }
  // Like the JVM's, these call no method that a subclass overrides.
  public V putIfAbsent(K key, V value) {
    int hash = getHash(key);
    HashNode<K, V> node = accessNode(hash, key);
    if (node == null) insert(hash, key, value, false);
    return node == null ? null : node.value != null ? node.value : node.setValue(value);
  }
  public V replace(K key, V value) { HashNode<K, V> node = accessNode(getHash(key), key); return node == null ? null : node.setValue(value); }
  public boolean remove(Object key, Object value) {
    HashNode<K, V> node = findNode(getHash(key), key);
    if (node == null || !Objects.equals(value, node.value)) return false;
    unlink(node, true);
    return true;
  }
  private V store(K key, V value) {
    int hash = getHash(key);
    HashNode<K, V> node = accessNode(hash, key);
    if (node != null) { V old = node.value; node.value = value; return old; }
    insert(hash, key, value, false);
    return null;
  }
  public void putAll(Map<? extends K, ? extends V> other) {
    if (buckets == null && !other.isEmpty()) capacity = Math.max(capacity, roundCapacity((int) (other.size() / loadFactor + 1)));
    while (buckets != null && isOverfull(other.size())) grow();
    other.forEach(this::store);
  }
  public V remove(Object key) {
    HashNode<K, V> node = findNode(getHash(key), key);
    if (node != null) unlink(node, true);
    return node == null ? null : node.value;
  }
  public void clear() { for (HashNode<K, V> node = findSuccessor(null); node != null; node = findSuccessor(node)) unlink(node, false); }
  private HashNode<K, V> prepareComputation(int hash, K key) { if (buckets == null || isOverfull(size)) grow(); return accessNode(hash, key); }
  private V storeComputed(HashNode<K, V> node, int hash, K key, int expectedModCount, V value) {
    if (modCount != expectedModCount) throw new ConcurrentModificationException();
    if (node == null && value != null) insert(hash, key, value, true);
    else if (value != null) node.value = value;
    else if (node != null) unlink(node, true);
    return value;
  }
  public V compute(K key, BiFunction<? super K, ? super V, ? extends V> function) {
    int hash = getHash(key);
    HashNode<K, V> node = prepareComputation(hash, key);
    return storeComputed(node, hash, key, modCount, function.apply(key, node == null ? null : node.value));
  }
  public V computeIfAbsent(K key, Function<? super K, ? extends V> function) {
    int hash = getHash(key);
    HashNode<K, V> node = prepareComputation(hash, key);
    return node != null && node.value != null ? node.value : storeComputed(node, hash, key, modCount, function.apply(key));
  }
  public V computeIfPresent(K key, BiFunction<? super K, ? super V, ? extends V> function) {
    HashNode<K, V> node = accessNode(getHash(key), key);
    return node == null || node.value == null ? null : storeComputed(node, node.hash, key, modCount, function.apply(key, node.value));
  }
  public V merge(K key, V value, BiFunction<? super V, ? super V, ? extends V> function) {
    int hash = getHash(key);
    HashNode<K, V> node = prepareComputation(hash, key);
    return storeComputed(node, hash, key, modCount, node == null || node.value == null ? value : function.apply(node.value, value));
  }
  public void forEach(BiConsumer<? super K, ? super V> action) {
    int expectedModCount = modCount;
    super.forEach(action);
    if (modCount != expectedModCount) throw new ConcurrentModificationException();
  }
  public Set<Entry<K, V>> entrySet() { return createEntrySet(() -> new NodeIterator()); }
  public Object clone() { return new HashMap<>(this); }

  private final class NodeIterator implements Iterator<Entry<K, V>> {
    private HashNode<K, V> latest, upcoming = findSuccessor(null);
    private int expectedModCount = modCount;
    public boolean hasNext() { return upcoming != null; }
    public Entry<K, V> next() {
      if (modCount != expectedModCount) throw new ConcurrentModificationException();
      if (upcoming == null) throw new NoSuchElementException();
      upcoming = findSuccessor(latest = upcoming);
      return latest;
    }
    public void remove() {
      if (latest == null) throw new IllegalStateException();
      unlink(latest, false);
      latest = null;
      expectedModCount = modCount;
    }
  }
}

public class LinkedHashMap<K, V> extends HashMap<K, V> {
  private HashNode<K, V> eldest, youngest;
  public LinkedHashMap() {}
  public LinkedHashMap(int capacity) { super(capacity); }
  public LinkedHashMap(int capacity, float loadFactor) { super(capacity, loadFactor); }
  public LinkedHashMap(int capacity, float loadFactor, boolean isAccessOrdered) { super(capacity, loadFactor); this.isAccessOrdered = isAccessOrdered; }
  public LinkedHashMap(Map<? extends K, ? extends V> other) { putAll(other); }
  protected boolean removeEldestEntry(Entry<K, V> eldest) { return false; }
  private void linkLast(HashNode<K, V> node) {
    node.earlier = youngest;
    node.later = null;
    if (youngest == null) eldest = node;
    else youngest.later = node;
    youngest = node;
  }
  void handleInsertion(HashNode<K, V> node) { linkLast(node); if (removeEldestEntry(eldest)) remove(eldest.key); }
  void handleRemoval(HashNode<K, V> node) {
    if (node.earlier == null) eldest = node.later;
    else node.earlier.later = node.later;
    if (node.later == null) youngest = node.earlier;
    else node.later.earlier = node.earlier;
  }
  void handleAccess(HashNode<K, V> node) { if (node != youngest) { handleRemoval(node); linkLast(node); recordReordering(); } }
  HashNode<K, V> findSuccessor(HashNode<K, V> node) { return node == null ? eldest : node.later; }
  public Object clone() { return new LinkedHashMap<>(this); }
}

public class HashSet<E> extends KeySet<E> implements Cloneable, Serializable {
  HashSet(HashMap<E, Object> map) { super(map, true); }
  public HashSet() { this(new HashMap<E, Object>()); }
  public HashSet(int capacity) { this(new HashMap<E, Object>(capacity)); }
  public HashSet(int capacity, float loadFactor) { this(new HashMap<E, Object>(capacity, loadFactor)); }
  public HashSet(Collection<? extends E> items) { this(Math.max((int) (items.size() / 0.75f) + 1, 16)); addAll(items); }
  public Object clone() { return new HashSet<E>((HashMap<E, Object>) ((HashMap<E, Object>) map).clone()); }
}

public class LinkedHashSet<E> extends HashSet<E> {
  public LinkedHashSet() { super(new LinkedHashMap<E, Object>()); }
  public LinkedHashSet(int capacity) { this(capacity, 0.75f); }
  public LinkedHashSet(int capacity, float loadFactor) { super(new LinkedHashMap<E, Object>(capacity, loadFactor)); }
  public LinkedHashSet(Collection<? extends E> items) { this(); addAll(items); }
  public Object clone() { return new LinkedHashSet<>(this); }
}
`;
