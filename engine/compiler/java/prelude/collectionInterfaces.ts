import { writeEach } from '../../classModel/writeRepeated';
import { STREAM_TYPES } from './primitives';

export const COLLECTION_INTERFACES = String.raw`
package java.util;

public interface Iterator<E> {
  boolean hasNext();
  E next();
  default void remove() { throw new UnsupportedOperationException("remove"); }
  default void forEachRemaining(Consumer<? super E> action) { while (hasNext()) action.accept(next()); }
}

public interface ListIterator<E> extends Iterator<E> {
  boolean hasPrevious();
  E previous();
  int nextIndex();
  int previousIndex();
  void set(E item);
  void add(E item);
}

public interface Enumeration<E> {
  boolean hasMoreElements();
  E nextElement();
  default Iterator<E> asIterator() {
    return new Iterator<E>() {
      public boolean hasNext() { return hasMoreElements(); }
      public E next() { return nextElement(); }
    };
  }
}

public interface RandomAccess {}

public interface Spliterator<T> {
  int DISTINCT = 1, SORTED = 4, ORDERED = 16, SIZED = 64, NONNULL = 256, IMMUTABLE = 1024, CONCURRENT = 4096, SUBSIZED = 16384;
  boolean tryAdvance(Consumer<? super T> action);
  default void forEachRemaining(Consumer<? super T> action) { while (tryAdvance(action)) {} }
}

public final class Spliterators {
  private Spliterators() {}
  public static <T> Spliterator<T> spliteratorUnknownSize(Iterator<? extends T> items, int characteristics) {
    return action -> { if (!items.hasNext()) return false; action.accept(items.next()); return true; };
  }
}

public interface PrimitiveIterator {
  ${writeEach(
    STREAM_TYPES,
    ({ type, prefix, box }) => `interface Of${prefix} extends Iterator<${box}> {
    ${type} next${prefix}();
    default ${box} next() { return next${prefix}(); }
  }`,
  )}
}

public interface Comparator<T> {
  int compare(T first, T second);
  default Comparator<T> reversed() { return (a, b) -> compare(b, a); }
  default Comparator<T> thenComparing(Comparator<? super T> other) { return (a, b) -> { int order = compare(a, b); return order != 0 ? order : other.compare(a, b); }; }
  default <U> Comparator<T> thenComparing(Function<? super T, ? extends U> getKey, Comparator<? super U> order) { return thenComparing(comparing(getKey, order)); }
  default <U extends Comparable<? super U>> Comparator<T> thenComparing(Function<? super T, ? extends U> getKey) { return thenComparing(comparing(getKey)); }
  static <T extends Comparable<? super T>> Comparator<T> naturalOrder() { return (a, b) -> a.compareTo(b); }
  static <T extends Comparable<? super T>> Comparator<T> reverseOrder() { return (a, b) -> b.compareTo(a); }
  static <T, U> Comparator<T> comparing(Function<? super T, ? extends U> getKey, Comparator<? super U> order) { return (a, b) -> order.compare(getKey.apply(a), getKey.apply(b)); }
  static <T, U extends Comparable<? super U>> Comparator<T> comparing(Function<? super T, ? extends U> getKey) { return (a, b) -> getKey.apply(a).compareTo(getKey.apply(b)); }
  static <T> Comparator<T> nullsFirst(Comparator<? super T> order) { return (a, b) -> a == null || b == null ? Boolean.compare(a != null, b != null) : order.compare(a, b); }
  static <T> Comparator<T> nullsLast(Comparator<? super T> order) { return (a, b) -> a == null || b == null ? Boolean.compare(a == null, b == null) : order.compare(a, b); }
  ${writeEach(
    STREAM_TYPES,
    ({
      prefix,
      box,
    }) => `static <T> Comparator<T> comparing${prefix}(To${prefix}Function<? super T> getKey) { return (a, b) -> ${box}.compare(getKey.applyAs${prefix}(a), getKey.applyAs${prefix}(b)); }
  default Comparator<T> thenComparing${prefix}(To${prefix}Function<? super T> getKey) { return thenComparing(comparing${prefix}(getKey)); }`,
  )}
}

public interface Collection<E> extends Iterable<E> {
  int size();
  boolean add(E item);
  default boolean isEmpty() { return size() == 0; }
  default boolean contains(Object item) { for (E other : this) if (Objects.equals(item, other)) return true; return false; }
  default boolean containsAll(Collection<?> items) { for (Object item : items) if (!contains(item)) return false; return true; }
  default boolean addAll(Collection<? extends E> items) {
    boolean isChanged = false;
    for (Object item : items.toArray()) isChanged |= add((E) item);
    return isChanged;
  }
  default boolean remove(Object item) {
    for (Iterator<E> items = iterator(); items.hasNext(); ) if (Objects.equals(item, items.next())) { items.remove(); return true; }
    return false;
  }
  default boolean removeIf(Predicate<? super E> test) {
    int oldSize = size();
    for (Iterator<E> items = iterator(); items.hasNext(); ) if (test.test(items.next())) items.remove();
    return size() != oldSize;
  }
  default boolean removeAll(Collection<?> items) { return removeIf(item -> items.contains(item)); }
  default boolean retainAll(Collection<?> items) { return removeIf(item -> !items.contains(item)); }
  default void clear() { removeIf(item -> true); }
  default Object[] toArray() {
    Object[] items = {};
    for (E item : this) Native.asList(items).push(item);
    return items;
  }
  default <T> T[] toArray(T[] target) {
    T[] items = (T[]) toArray();
    if (target.length < items.length) return Native.copyJavaArrayClass(target, items);
    System.arraycopy(items, 0, target, 0, items.length);
    if (target.length > items.length) target[items.length] = null;
    return target;
  }
  default <T> T[] toArray(IntFunction<T[]> createArray) { return toArray(createArray.apply(0)); }
  default Stream<E> stream() { return Stream.from(this).withSize(() -> size()); }
  default Stream<E> parallelStream() { return stream(); }
}

public interface List<E> extends Collection<E> {
  E get(int index);
  E set(int index, E item);
  void add(int index, E item);
  E remove(int index);
  boolean addAll(int index, Collection<? extends E> items);
  int indexOf(Object item);
  int lastIndexOf(Object item);
  ListIterator<E> listIterator();
  ListIterator<E> listIterator(int index);
  List<E> subList(int start, int end);
  default void replaceAll(UnaryOperator<E> operator) { for (int index = 0; index < size(); index++) set(index, operator.apply(get(index))); }
  default void sort(Comparator<? super E> order) {
    E[] items = (E[]) toArray();
    Arrays.sort(items, order);
    for (int index = 0; index < items.length; index++) set(index, items[index]);
  }
  static <E> List<E> of(E... items) { return copyOf(Arrays.asList(items)); }
  static <E> List<E> copyOf(Collection<? extends E> items) {
    for (E item : items) Objects.requireNonNull(item);
    return new ImmutableList<E>(items.toArray());
  }
}

public interface Set<E> extends Collection<E> {
  static <E> Set<E> of(E... items) {
    Set<E> set = new LinkedHashSet<>();
    for (E item : items) if (!set.add(Helpers.dereference(item))) throw new IllegalArgumentException("duplicate element: " + item);
    return Collections.unmodifiableSet(set);
  }
  static <E> Set<E> copyOf(Collection<? extends E> items) { for (E item : items) Objects.requireNonNull(item); return Collections.unmodifiableSet(new LinkedHashSet<>(items)); }
}

public interface Queue<E> extends Collection<E> {
  boolean offer(E item);
  E poll();
  E peek();
  default E element() { if (isEmpty()) throw new NoSuchElementException(); return peek(); }
  default E remove() { element(); return poll(); }
}

public interface Deque<E> extends Queue<E> {
  void addFirst(E item);
  void addLast(E item);
  E pollFirst();
  E pollLast();
  E peekFirst();
  E peekLast();
  Iterator<E> descendingIterator();
  default boolean offerFirst(E item) { addFirst(item); return true; }
  default boolean offerLast(E item) { addLast(item); return true; }
  default boolean offer(E item) { return offerLast(item); }
  default E poll() { return pollFirst(); }
  default E peek() { return peekFirst(); }
  default E getFirst() { return element(); }
  default E getLast() { element(); return peekLast(); }
  default E removeFirst() { return remove(); }
  default E removeLast() { element(); return pollLast(); }
  default void push(E item) { addFirst(item); }
  default E pop() { return removeFirst(); }
  default boolean removeFirstOccurrence(Object item) { return remove(item); }
  default boolean removeLastOccurrence(Object item) {
    for (Iterator<E> items = descendingIterator(); items.hasNext(); ) if (Objects.equals(item, items.next())) { items.remove(); return true; }
    return false;
  }
}

public abstract class AbstractCollection<E> implements Collection<E> {
  public boolean add(E item) { throw new UnsupportedOperationException(); }
  public String toString() {
    StringJoiner joiner = new StringJoiner(", ", "[", "]");
    for (E item : this) joiner.add(item == this ? "(this Collection)" : "" + item);
    return joiner.toString();
  }
}

public abstract class AbstractQueue<E> extends AbstractCollection<E> implements Queue<E> {
  public boolean add(E item) { if (!offer(item)) throw new IllegalStateException("Queue full"); return true; }
  public void clear() { while (poll() != null) {} }
}

public abstract class AbstractSet<E> extends AbstractCollection<E> implements Set<E> {
  // The smaller side is walked, so its notion of equality is not the one that decides.
  public boolean removeAll(Collection<?> items) {
    int oldSize = size();
    if (oldSize > items.size()) for (Object item : items) remove(item);
    else super.removeAll(items);
    return size() != oldSize;
  }
  public boolean equals(Object other) { return other instanceof Set<?> set && set.size() == size() && containsAll(set); }
  public int hashCode() { int hash = 0; for (E item : this) hash += Objects.hashCode(item); return hash; }
}
`;
