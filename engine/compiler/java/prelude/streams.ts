import { writeEach } from '../../classModel/writeRepeated';
import { STREAM_TYPES } from './primitives';

/** A stream pulls one element at a time through its stages, which gives the JVM's order of effects. */
export const STREAMS = String.raw`
package java.util.stream;

public final class StreamSupport {
  private StreamSupport() {}
  public static <T> Stream<T> stream(Spliterator<T> source, boolean isParallel) {
    Object[] latest = new Object[1];
    return Stream.generate(() -> source.tryAdvance(item -> latest[0] = item)).takeWhile(hasItem -> hasItem).map(hasItem -> (T) latest[0]);
  }
}

public final class Stream<T> implements AutoCloseable {
  public static final class Builder<T> implements Consumer<T> {
    private final List<T> items = new ArrayList<>();
    private Builder() {}
    public void accept(T item) { items.add(item); }
    public Builder<T> add(T item) { accept(item); return this; }
    public Stream<T> build() { return items.stream(); }
  }

  private static final Object END = new Object();
  // Gives the next element, or END.
  private Supplier<Object> source;
  // Set while no stage can change the size. count() then runs no stage, as on the JVM.
  private LongSupplier getSize;
  private Stream(Supplier<Object> source) { this.source = source; }
  Stream<T> withSize(LongSupplier size) { getSize = size; return this; }
  // Set while the elements are known to be in their natural order. sorted() then buffers nothing, as on the JVM.
  private boolean isSorted;
  Stream<T> withOrder(boolean isKnownSorted) { isSorted = isKnownSorted; return this; }
  private Supplier<Object> takeSource() {
    if (source == null) throw new IllegalStateException("stream has already been operated upon or closed");
    Supplier<Object> taken = source;
    source = null;
    return taken;
  }

  static <T> Stream<T> from(Iterable<T> items) {
    Iterator<T>[] started = new Iterator[1];
    return new Stream<T>(() -> {
      if (started[0] == null) started[0] = items.iterator();
      return started[0].hasNext() ? started[0].next() : END;
    });
  }
  public static <T> Stream<T> of(T item) { return Collections.singletonList(item).stream(); }
  public static <T> Stream<T> of(T... items) { return Arrays.stream(items); }
  public static <T> Builder<T> builder() { return new Builder<>(); }
  public static <T> Stream<T> empty() { return Collections.<T>emptyList().stream(); }
  public static <T> Stream<T> ofNullable(T item) { return item == null ? empty() : List.<T>of(item).stream(); }
  public static <T> Stream<T> generate(Supplier<? extends T> supplier) { return new Stream<T>(supplier); }
  public static <T> Stream<T> iterate(T seed, UnaryOperator<T> next) {
    Object[] latest = {END};
    return new Stream<T>(() -> latest[0] = latest[0] == END ? seed : next.apply((T) latest[0]));
  }
  public static <T> Stream<T> iterate(T seed, Predicate<? super T> hasNext, UnaryOperator<T> next) { return iterate(seed, next).takeWhile(hasNext); }
  public static <T> Stream<T> concat(Stream<? extends T> first, Stream<? extends T> second) {
    return of(first, second).<T>flatMap(part -> part).withSize(first.getSize == null || second.getSize == null ? null : () -> first.getSize.getAsLong() + second.getSize.getAsLong());
  }

  public Stream<T> filter(Predicate<? super T> test) {
    Supplier<Object> items = takeSource();
    return new Stream<T>(() -> { Object item; do item = items.get(); while (item != END && !test.test((T) item)); return item; }).withOrder(isSorted);
  }
  public <R> Stream<R> map(Function<? super T, ? extends R> function) {
    Supplier<Object> items = takeSource();
    return new Stream<R>(() -> { Object item = items.get(); return item == END ? END : function.apply((T) item); }).withSize(getSize);
  }
  public <R> Stream<R> flatMap(Function<? super T, ? extends Stream<? extends R>> function) {
    Supplier<Object> items = takeSource();
    Supplier<Object>[] inner = new Supplier[] {() -> END};
    return new Stream<R>(() -> {
      for (Object item = inner[0].get(); ; item = inner[0].get()) {
        if (item != END || (item = items.get()) == END) return item;
        Stream<R> part = function.apply((T) item);
        if (part != null) inner[0] = part.takeSource();
      }
    });
  }
  ${writeEach(
    STREAM_TYPES,
    ({
      prefix,
    }) => `public ${prefix}Stream mapTo${prefix}(To${prefix}Function<? super T> function) { return new ${prefix}Stream(map(function::applyAs${prefix})); }
  public ${prefix}Stream flatMapTo${prefix}(Function<? super T, ? extends ${prefix}Stream> function) { return new ${prefix}Stream(flatMap(item -> { ${prefix}Stream part = function.apply(item); return part == null ? null : part.boxed(); })); }`,
  )}
  public Stream<T> peek(Consumer<? super T> action) { return map(item -> { action.accept(item); return item; }).withOrder(isSorted); }
  public Stream<T> distinct() { return filter(new HashSet<T>()::add); }
  public Stream<T> sorted() { return isSorted ? peek(item -> {}) : sorted(null).withOrder(true); }
  public Stream<T> sorted(Comparator<? super T> order) {
    return Stream.<T>from(() -> { List<T> items = collectList(); items.sort(order); return items.iterator(); }).withSize(getSize);
  }
  public Stream<T> limit(long count) {
    if (count < 0) throw new IllegalArgumentException("" + count);
    Supplier<Object> items = takeSource();
    double[] remaining = {count};
    return new Stream<T>(() -> remaining[0]-- > 0 ? items.get() : END).withSize(getSize == null ? null : () -> Math.min(count, getSize.getAsLong())).withOrder(isSorted);
  }
  public Stream<T> skip(long count) {
    if (count < 0) throw new IllegalArgumentException("" + count);
    double[] remaining = {count};
    return filter(item -> remaining[0]-- <= 0).withSize(getSize == null ? null : () -> Math.max(0, getSize.getAsLong() - count));
  }
  public Stream<T> takeWhile(Predicate<? super T> test) {
    Supplier<Object> items = takeSource();
    boolean[] isDone = {false};
    return new Stream<T>(() -> {
      Object item = isDone[0] ? END : items.get();
      return (isDone[0] = item == END || !test.test((T) item)) ? END : item;
    });
  }
  public Stream<T> dropWhile(Predicate<? super T> test) { boolean[] isDropping = {true}; return filter(item -> !(isDropping[0] = isDropping[0] && test.test(item))); }
  public Stream<T> parallel() { return this; }
  public Stream<T> sequential() { return this; }
  public Stream<T> unordered() { return this; }
  public Spliterator<T> spliterator() { return Spliterators.spliteratorUnknownSize(iterator(), 0); }
  public void close() { source = null; }

  public void forEach(Consumer<? super T> action) {
    Supplier<Object> items = takeSource();
    for (Object item = items.get(); item != END; item = items.get()) action.accept((T) item);
  }
  public void forEachOrdered(Consumer<? super T> action) { forEach(action); }
  public Iterator<T> iterator() {
    Supplier<Object> items = takeSource();
    return new Iterator<T>() {
      private Object upcoming;
      private boolean isFetched;
      public boolean hasNext() { if (!isFetched) upcoming = items.get(); isFetched = true; return upcoming != END; }
      public T next() { if (!hasNext()) throw new NoSuchElementException(); isFetched = false; return (T) upcoming; }
    };
  }
  private List<T> collectList() { List<T> list = new ArrayList<>(); forEach(list::add); return list; }
  public List<T> toList() { return Collections.unmodifiableList(collectList()); }
  public Object[] toArray() { return collectList().toArray(); }
  public <A> A[] toArray(IntFunction<A[]> createArray) { return collectList().toArray(createArray); }
  public <R> R collect(Supplier<R> create, BiConsumer<R, ? super T> accumulate, BiConsumer<R, R> combine) { R result = create.get(); forEach(item -> accumulate.accept(result, item)); return result; }
  public <R, A> R collect(Collector<? super T, A, R> collector) {
    A state = collect(collector.supplier(), collector.accumulator(), null);
    boolean isFinished = !(collector instanceof BasicCollector) && collector.characteristics().contains(Collector.Characteristics.IDENTITY_FINISH);
    return isFinished ? (R) state : collector.finisher().apply(state);
  }
  public <U> U reduce(U identity, BiFunction<U, ? super T, U> accumulate, BinaryOperator<U> combine) {
    Supplier<Object> items = takeSource();
    for (Object item = items.get(); item != END; item = items.get()) identity = accumulate.apply(identity, (T) item);
    return identity;
  }
  public T reduce(T identity, BinaryOperator<T> accumulate) { return this.<T>reduce(identity, accumulate, null); }
  public Optional<T> reduce(BinaryOperator<T> accumulate) { return toOptional(reduce((T) END, (result, item) -> result == END ? item : accumulate.apply(result, item))); }
  private Optional<T> toOptional(Object item) { return item == END ? Optional.empty() : Optional.of((T) item); }
  public Optional<T> min(Comparator<? super T> order) { return reduce(BinaryOperator.minBy(order)); }
  public Optional<T> max(Comparator<? super T> order) { return reduce(BinaryOperator.maxBy(order)); }
  public long count() {
    if (getSize == null) return reduce(0, (count, item) -> count + 1, null);
    takeSource();
    return getSize.getAsLong();
  }
  public Optional<T> findFirst() { return toOptional(takeSource().get()); }
  public Optional<T> findAny() { return findFirst(); }
  public boolean anyMatch(Predicate<? super T> test) { return filter(test).takeSource().get() != END; }
  public boolean noneMatch(Predicate<? super T> test) { return !anyMatch(test); }
  public boolean allMatch(Predicate<? super T> test) { return noneMatch(test.negate()); }
}
`;
