export const QUEUES = String.raw`
package java.util;

// A ring buffer, so both ends and every index take constant time.
public class LinkedList<E> extends AbstractList<E> implements Deque<E>, Cloneable, Serializable {
  private E[] slots = (E[]) new Object[4];
  private int head, count;
  public LinkedList() {}
  public LinkedList(Collection<? extends E> items) { addAll(items); }
  private int findSlot(int index) { return head + index & slots.length - 1; }
  private void prepareInsertion() {
    modCount++;
    if (count < slots.length) return;
    E[] grown = (E[]) new Object[2 * count];
    for (int index = 0; index < count; index++) grown[index] = slots[findSlot(index)];
    slots = grown;
    head = 0;
  }
  private E takeSlot(int slot) { E item = slots[slot]; slots[slot] = null; count--; modCount++; return item; }
  public int size() { return count; }
  public E get(int index) { checkPosition(index, count); return slots[findSlot(index)]; }
  public E set(int index, E item) { E old = get(index); slots[findSlot(index)] = item; return old; }
  // As on the JVM, a subclass that overrides add sees only offer call it.
  private void append(E item) { prepareInsertion(); slots[findSlot(count++)] = item; }
  public boolean add(E item) { append(item); return true; }
  public boolean offer(E item) { return add(item); }
  public boolean addAll(Collection<? extends E> items) { for (Object item : items.toArray()) append((E) item); return !items.isEmpty(); }
  public void addFirst(E item) { prepareInsertion(); slots[head = findSlot(-1)] = item; count++; }
  public void addLast(E item) { append(item); }
  public E peekFirst() { return count == 0 ? null : slots[head]; }
  public E peekLast() { return count == 0 ? null : slots[findSlot(count - 1)]; }
  public E pollFirst() { if (count == 0) return null; head = findSlot(1); return takeSlot(findSlot(-1)); }
  public E pollLast() { return count == 0 ? null : takeSlot(findSlot(count - 1)); }
  public void add(int index, E item) {
    checkPosition(index, count + 1);
    prepareInsertion();
    head = findSlot(-1);
    count++;
    for (int moved = 0; moved < index; moved++) slots[findSlot(moved)] = slots[findSlot(moved + 1)];
    slots[findSlot(index)] = item;
  }
  public E remove(int index) {
    E item = get(index);
    if (index == count - 1) return pollLast();
    for (int moved = index; moved > 0; moved--) slots[findSlot(moved)] = slots[findSlot(moved - 1)];
    pollFirst();
    return item;
  }
  public void clear() { while (count > 0) pollLast(); }
  public boolean removeIf(Predicate<? super E> test) {
    List<E> kept = stream().filter(test.negate()).toList();
    if (kept.size() == count) return false;
    clear();
    for (E item : kept) slots[findSlot(count++)] = item;
    return true;
  }
  public Iterator<E> descendingIterator() {
    ListIterator<E> items = listIterator(count);
    return new Iterator<E>() {
      public boolean hasNext() { return items.hasPrevious(); }
      public E next() { return items.previous(); }
      public void remove() { items.remove(); }
    };
  }
  public Object clone() { return new LinkedList<>(this); }
}

public class ArrayDeque<E> extends AbstractCollection<E> implements Deque<E>, Cloneable, Serializable {
  private final LinkedList<E> items = new LinkedList<>();
  public ArrayDeque() {}
  public ArrayDeque(int capacity) {}
  public ArrayDeque(Collection<? extends E> source) { addAll(source); }
  public int size() { return items.size(); }
  public boolean add(E item) { return items.add(Objects.requireNonNull(item)); }
  public void addFirst(E item) { items.addFirst(Objects.requireNonNull(item)); }
  public void addLast(E item) { add(item); }
  public E peekFirst() { return items.peekFirst(); }
  public E peekLast() { return items.peekLast(); }
  public E pollFirst() { return items.pollFirst(); }
  public E pollLast() { return items.pollLast(); }
  public void clear() { items.clear(); }
  public Iterator<E> iterator() { return items.iterator(); }
  public Iterator<E> descendingIterator() { return items.descendingIterator(); }
  public ArrayDeque<E> clone() { return new ArrayDeque<>(this); }
}

// A binary heap. Programs print its array, so ties are broken as on the JVM.
public class PriorityQueue<E> extends AbstractQueue<E> implements Serializable {
  private E[] heap = {};
  private Comparator<? super E> order;
  public PriorityQueue() {}
  public PriorityQueue(int capacity) { if (capacity < 1) throw new IllegalArgumentException(); }
  public PriorityQueue(Comparator<? super E> order) { this.order = order; }
  public PriorityQueue(int capacity, Comparator<? super E> order) { this(capacity); this.order = order; }
  public PriorityQueue(Collection<? extends E> items) {
    if (items instanceof PriorityQueue<E> queue) order = queue.order;
    if (items instanceof SortedSet<E> set) order = set.comparator();
    heap = (E[]) items.toArray();
    restoreHeap();
  }
  private void restoreHeap() { for (int index = heap.length / 2 - 1; index >= 0; index--) sink(index, heap[index]); }
  private boolean precedes(E first, E second) { return Helpers.compareWith(order, first, second) < 0; }
  private boolean follows(E first, E second) { return Helpers.compareWith(order, first, second) > 0; }
  private void raise(int index, E item) {
    for (; index > 0 && precedes(item, heap[index - 1 >> 1]); index = index - 1 >> 1) heap[index] = heap[index - 1 >> 1];
    heap[index] = item;
  }
  private int sink(int index, E item) {
    for (int child = 2 * index + 1; child < heap.length; index = child, child = 2 * index + 1) {
      if (child + 1 < heap.length && follows(heap[child], heap[child + 1])) child++;
      if (!follows(item, heap[child])) break;
      heap[index] = heap[child];
    }
    heap[index] = item;
    return index;
  }
  private E removeAt(int index) {
    E removed = heap[index], last = Native.asList(heap).pop();
    if (index < heap.length && sink(index, last) == index) raise(index, last);
    return removed;
  }
  public Comparator<? super E> comparator() { return order; }
  public int size() { return heap.length; }
  public void clear() { heap = (E[]) new Object[0]; }
  public boolean offer(E item) { Native.asList(heap).push(Objects.requireNonNull(item)); raise(heap.length - 1, item); return true; }
  public E peek() { return heap.length == 0 ? null : heap[0]; }
  public E poll() { return heap.length == 0 ? null : removeAt(0); }
  public boolean remove(Object item) {
    int index = Arrays.asList(heap).indexOf(item);
    if (index >= 0) removeAt(index);
    return index >= 0;
  }
  public boolean removeIf(Predicate<? super E> test) {
    int oldSize = size();
    heap = (E[]) stream().filter(test.negate()).toArray();
    restoreHeap();
    return size() != oldSize;
  }
  public Iterator<E> iterator() { return new SnapshotIterator<>(heap.clone(), item -> remove(item), this::size); }
}

// It notices a modification by the size of its collection.
final class SnapshotIterator<E> implements Iterator<E> {
  private final E[] items;
  private final Consumer<E> removeItem;
  private final IntSupplier getSize;
  private int cursor, expectedSize;
  SnapshotIterator(E[] items, Consumer<E> removeItem, IntSupplier getSize) { this.items = items; this.removeItem = removeItem; this.getSize = getSize; expectedSize = items.length; }
  public boolean hasNext() { return cursor - items.length < getSize.getAsInt() - expectedSize; }
  public E next() {
    if (getSize.getAsInt() != expectedSize) throw new ConcurrentModificationException();
    if (!hasNext()) throw new NoSuchElementException();
    return items[cursor++];
  }
  public void remove() { if (cursor == 0) throw new IllegalStateException(); removeItem.accept(items[cursor - 1]); expectedSize--; }
}
`;
