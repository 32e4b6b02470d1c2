export const LISTS = String.raw`
package java.util;

public abstract class AbstractList<E> extends AbstractCollection<E> implements List<E> {
  protected int modCount;
  public boolean add(E item) { add(size(), item); return true; }
  public E set(int index, E item) { throw new UnsupportedOperationException(); }
  public void add(int index, E item) { throw new UnsupportedOperationException(); }
  public E remove(int index) { throw new UnsupportedOperationException(); }
  public boolean addAll(int index, Collection<? extends E> items) {
    checkPosition(index, size() + 1);
    for (Object item : items.toArray()) add(index++, (E) item);
    return !items.isEmpty();
  }
  public int indexOf(Object item) { for (int index = 0; index < size(); index++) if (Objects.equals(item, get(index))) return index; return -1; }
  public int lastIndexOf(Object item) { for (int index = size() - 1; index >= 0; index--) if (Objects.equals(item, get(index))) return index; return -1; }
  public boolean contains(Object item) { return indexOf(item) >= 0; }
  public Iterator<E> iterator() { return new IndexIterator<>(this, 0); }
  public ListIterator<E> listIterator() { return listIterator(0); }
  public ListIterator<E> listIterator(int index) { checkPosition(index, size() + 1); return new IndexIterator<>(this, index); }
  public List<E> subList(int start, int end) {
    if (start < 0 || end > size()) throw new IndexOutOfBoundsException(start < 0 ? "fromIndex = " + start : "toIndex = " + end);
    if (start > end) throw new IllegalArgumentException("fromIndex(" + start + ") > toIndex(" + end + ")");
    return new SubList<>(this, start, end - start);
  }
  protected void removeRange(int start, int end) { while (end > start) remove(--end); }
  final void checkPosition(int index, int limit) { if (index < 0 || index >= limit) throw new IndexOutOfBoundsException("Index: " + index + ", Size: " + size()); }
  public boolean equals(Object other) { return other instanceof List<?> list && Arrays.equals(toArray(), list.toArray()); }
  public int hashCode() { return Arrays.hashCode(toArray()); }
}

final class IndexIterator<E> implements ListIterator<E> {
  private final AbstractList<E> list;
  private int cursor, latestIndex = -1, expectedModCount;
  IndexIterator(AbstractList<E> list, int cursor) { this.list = list; this.cursor = cursor; expectedModCount = list.modCount; }
  private void checkUnchanged() { if (list.modCount != expectedModCount) throw new ConcurrentModificationException(); }
  public boolean hasNext() { return list instanceof LinkedList ? cursor < list.size() : cursor != list.size(); }
  public boolean hasPrevious() { return cursor > 0; }
  public int nextIndex() { return cursor; }
  public int previousIndex() { return cursor - 1; }
  public E next() {
    checkUnchanged();
    if (cursor >= list.size()) throw new NoSuchElementException();
    return list.get(latestIndex = cursor++);
  }
  public E previous() {
    checkUnchanged();
    if (cursor <= 0) throw new NoSuchElementException();
    return list.get(latestIndex = --cursor);
  }
  private int getLatestIndex() {
    if (latestIndex < 0) throw new IllegalStateException();
    checkUnchanged();
    return latestIndex;
  }
  public void set(E item) { list.set(getLatestIndex(), item); }
  public void remove() { list.remove(cursor = getLatestIndex()); finishChange(); }
  public void add(E item) { checkUnchanged(); list.add(cursor++, item); finishChange(); }
  private void finishChange() { latestIndex = -1; expectedModCount = list.modCount; }
}

final class SubList<E> extends AbstractList<E> {
  private final AbstractList<E> list;
  private final int start;
  private int size;
  SubList(AbstractList<E> list, int start, int size) { this.list = list; this.start = start; this.size = size; modCount = list.modCount; }
  public int size() { if (modCount != list.modCount) throw new ConcurrentModificationException(); return size; }
  public E get(int index) { Helpers.checkIndex(index, size()); return list.get(start + index); }
  public E set(int index, E item) { get(index); return list.set(start + index, item); }
  public void add(int index, E item) { checkPosition(index, size() + 1); list.add(start + index, item); size++; modCount = list.modCount; }
  public void clear() { removeRange(0, size()); }
  public E remove(int index) { E item = get(index); list.remove(start + index); size--; modCount = list.modCount; return item; }
}

abstract class GrowableList<E> extends AbstractList<E> implements RandomAccess, Cloneable {
  E[] items = {};
  void checkIndex(int index) { Helpers.checkIndex(index, items.length); }
  public int size() { return items.length; }
  public E get(int index) { if (index < 0 || index >= items.length) checkIndex(index); return Native.readUnchecked(items, index); }
  public E set(int index, E item) { checkIndex(index); E old = items[index]; items[index] = item; return old; }
  public boolean add(E item) { modCount++; Native.asList(items).push(item); return true; }
  public void add(int index, E item) { checkPosition(index, items.length + 1); modCount++; Native.asList(items).splice(index, 0, item); }
  public E remove(int index) { return removeAt(index); }
  private E removeAt(int index) {
    checkIndex(index);
    E item = items[index];
    modCount++;
    if (index == items.length - 1) Native.asList(items).pop();
    else Native.asList(items).splice(index, 1);
    return item;
  }
  public boolean addAll(Collection<? extends E> added) {
    int oldSize = items.length;
    for (Object item : added.toArray()) Native.asList(items).push((E) item);
    modCount++;
    return items.length > oldSize;
  }
  public boolean remove(Object item) { int index = indexOf(item); if (index >= 0) removeAt(index); return index >= 0; }
  public boolean removeIf(Predicate<? super E> test) {
    E[] kept = (E[]) Arrays.stream(items).filter(test.negate()).toArray();
    if (kept.length == items.length) return false;
    items = kept;
    modCount++;
    return true;
  }
  public Iterator<E> iterator() { return new ArrayIterator<>(this); }
  public void forEach(Consumer<? super E> action) {
    int expectedModCount = modCount;
    super.forEach(action);
    if (modCount != expectedModCount) throw new ConcurrentModificationException();
  }
  public void clear() { modCount++; Native.asList(items).length = 0; }
  public Object[] toArray() { return items.clone(); }
  public void sort(Comparator<? super E> order) { Arrays.sort(items, order); modCount++; }
  public void ensureCapacity(int capacity) {}
  public void trimToSize() {}
  public Object clone() { GrowableList<E> copy = Native.cast(Native.cloneObject(this)); copy.items = items.clone(); return copy; }
}

final class ArrayIterator<E> implements Iterator<E> {
  private final GrowableList<E> list;
  private int cursor, expectedModCount;
  private boolean canRemove;
  ArrayIterator(GrowableList<E> list) { this.list = list; expectedModCount = list.modCount; }
  public boolean hasNext() { return cursor != list.items.length; }
  public E next() {
    if (list.modCount != expectedModCount) throw new ConcurrentModificationException();
    if (cursor >= list.items.length) throw new NoSuchElementException();
    canRemove = true;
    return Native.readUnchecked(list.items, cursor++);
  }
  public void remove() {
    if (!canRemove) throw new IllegalStateException();
    list.remove(--cursor);
    canRemove = false;
    expectedModCount = list.modCount;
  }
}

// A for-each loop reads the fields of this class in place of creating its iterator.
public class ArrayList<E> extends GrowableList<E> implements Serializable {
  public ArrayList() {}
  public ArrayList(int capacity) { if (capacity < 0) throw new IllegalArgumentException("Illegal Capacity: " + capacity); }
  public ArrayList(Collection<? extends E> source) { items = (E[]) source.toArray(); }
}

public class Vector<E> extends GrowableList<E> implements Serializable {
  // The capacity has no effect, but programs print it.
  private int capacity, increment;
  public Vector() { this(10); }
  public Vector(int capacity) { this(capacity, 0); }
  public Vector(int capacity, int increment) {
    if (capacity < 0) throw new IllegalArgumentException("Illegal Capacity: " + capacity);
    this.capacity = capacity;
    this.increment = increment;
  }
  public Vector(Collection<? extends E> source) { items = (E[]) source.toArray(); capacity = items.length; }
  void checkIndex(int index) { if (index < 0 || index >= size()) throw index < 0 ? new ArrayIndexOutOfBoundsException().withUnknownMessage() : new ArrayIndexOutOfBoundsException(index); }
  private void checkElementIndex(int index, int limit, String relation) {
    if (index >= limit || index < 0) throw index < 0 ? new ArrayIndexOutOfBoundsException().withUnknownMessage() : new ArrayIndexOutOfBoundsException(index + relation + size());
  }
  public int capacity() { return capacity; }
  public void ensureCapacity(int minimum) { if (minimum > capacity) capacity = Math.max(minimum, capacity + (increment > 0 ? increment : capacity)); }
  public void trimToSize() { capacity = size(); }
  public boolean add(E item) { ensureCapacity(size() + 1); return super.add(item); }
  public void add(int index, E item) { checkElementIndex(index, size() + 1, " > "); ensureCapacity(size() + 1); super.add(index, item); }
  public boolean addAll(Collection<? extends E> added) { ensureCapacity(size() + added.size()); return super.addAll(added); }
  public boolean addAll(int index, Collection<? extends E> added) {
    if (index < 0 || index > size()) throw new ArrayIndexOutOfBoundsException(index);
    ensureCapacity(size() + added.size());
    return super.addAll(index, added);
  }
  public void setSize(int size) { ensureCapacity(size); while (size() > size) remove(size() - 1); while (size() < size) add(null); }
  public void copyInto(Object[] target) { System.arraycopy(items, 0, target, 0, size()); }
  public ListIterator<E> listIterator(int index) { if (index < 0 || index > size()) throw new IndexOutOfBoundsException("Index: " + index); return super.listIterator(index); }
  public int indexOf(Object item, int start) { for (int index = start; index < size(); index++) if (Objects.equals(item, get(index))) return index; return -1; }
  public int lastIndexOf(Object item, int start) {
    if (start >= size()) throw new IndexOutOfBoundsException(start + " >= " + size());
    return subList(0, Math.max(0, start + 1)).lastIndexOf(item);
  }
  public void addElement(E item) { ensureCapacity(size() + 1); super.add(item); }
  public E elementAt(int index) { checkElementIndex(index, size(), " >= "); return get(index); }
  public E firstElement() { if (isEmpty()) throw new NoSuchElementException(); return get(0); }
  public E lastElement() { firstElement(); return get(size() - 1); }
  public void insertElementAt(E item, int index) { add(index, item); }
  public void setElementAt(E item, int index) { checkElementIndex(index, size(), " >= "); set(index, item); }
  public boolean removeElement(Object item) { return remove(item); }
  public void removeElementAt(int index) { checkElementIndex(index, size(), " >= "); remove(index); }
  public void removeAllElements() { clear(); }
  public Enumeration<E> elements() {
    return new Enumeration<E>() {
      private int index;
      public boolean hasMoreElements() { return index < size(); }
      public E nextElement() { if (!hasMoreElements()) throw new NoSuchElementException("Vector Enumeration"); return items[index++]; }
    };
  }
}

public class Stack<E> extends Vector<E> {
  public E push(E item) { addElement(item); return item; }
  public E peek() { if (items.length == 0) throw new EmptyStackException(); return items[items.length - 1]; }
  public E pop() { peek(); modCount++; return Native.asList(items).pop(); }
  public boolean empty() { return isEmpty(); }
  public int search(Object item) { int index = lastIndexOf(item); return index < 0 ? -1 : size() - index; }
}

// What List.of gives. Unlike a read-only view, it refuses to look for null.
final class ImmutableList<E> extends UnmodifiableList<E> {
  private final Object[] items;
  ImmutableList(Object[] items) { super(new ArrayView<E>((E[]) items)); this.items = items; }
  public E get(int index) {
    // The JVM keeps one or two elements in fields, and more in an array.
    if ((index < 0 || index >= size()) && (size() == 1 || size() == 2)) throw new IndexOutOfBoundsException("Index: " + index + " Size: " + size());
    return (E) items[index];
  }
  public ListIterator<E> listIterator(int index) {
    if (index < 0 || index > size()) throw new IndexOutOfBoundsException("Index: " + index + " Size: " + size());
    return super.listIterator(index);
  }
  public int indexOf(Object item) { return super.indexOf(Objects.requireNonNull(item)); }
  public int lastIndexOf(Object item) { return super.lastIndexOf(Objects.requireNonNull(item)); }
  public boolean contains(Object item) { return indexOf(item) >= 0; }
}

final class ArrayView<E> extends AbstractList<E> implements RandomAccess {
  private final E[] items;
  ArrayView(E[] items) { this.items = items; }
  public int size() { return items.length; }
  public E get(int index) { return items[index]; }
  public E set(int index, E item) { E old = items[index]; items[index] = item; return old; }
  public void clear() { removeRange(0, size()); }
  public Iterator<E> iterator() { return new SnapshotIterator<E>(items, item -> { throw new UnsupportedOperationException("remove"); }, this::size); }
}
`;
