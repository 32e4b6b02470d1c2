import { writeEach } from '../../classModel/writeRepeated';
import { STREAM_TYPES } from './primitives';

/** Streams are sequential, so a collector needs no combiner. */
export const COLLECTORS = String.raw`
package java.util.stream;

public interface Collector<T, A, R> {
  enum Characteristics { CONCURRENT, UNORDERED, IDENTITY_FINISH }
  Supplier<A> supplier();
  BiConsumer<A, T> accumulator();
  BinaryOperator<A> combiner();
  Function<A, R> finisher();
  Set<Characteristics> characteristics();
  static <T, R> Collector<T, R, R> of(Supplier<R> supplier, BiConsumer<R, T> accumulator, BinaryOperator<R> combiner, Characteristics... characteristics) { return new BasicCollector<T, R, R>(supplier, accumulator, result -> result); }
  static <T, A, R> Collector<T, A, R> of(Supplier<A> supplier, BiConsumer<A, T> accumulator, BinaryOperator<A> combiner, Function<A, R> finisher, Characteristics... characteristics) { return new BasicCollector<T, A, R>(supplier, accumulator, finisher); }
}

record BasicCollector<T, A, R>(Supplier<A> supplier, BiConsumer<A, T> accumulator, Function<A, R> finisher) implements Collector<T, A, R> {
  public BinaryOperator<A> combiner() { throw Helpers.failUnsupported("the combiner of a collector"); }
  public Set<Characteristics> characteristics() { throw Helpers.failUnsupported("the characteristics of a collector"); }
}

public final class Collectors {
  private Collectors() {}
  public static <T, C extends Collection<T>> Collector<T, ?, C> toCollection(Supplier<C> create) { return Collector.<T, C>of(create, (items, item) -> items.add(item), null); }
  public static <T> Collector<T, ?, List<T>> toList() { return toCollection(ArrayList::new); }
  public static <T> Collector<T, ?, Set<T>> toSet() { return toCollection(HashSet::new); }
  public static <T> Collector<T, ?, List<T>> toUnmodifiableList() { return collectingAndThen(toList(), List::copyOf); }
  public static <T> Collector<T, ?, Set<T>> toUnmodifiableSet() { return collectingAndThen(toSet(), Set::copyOf); }
  public static Collector<CharSequence, ?, String> joining() { return joining(""); }
  public static Collector<CharSequence, ?, String> joining(CharSequence delimiter) { return joining(delimiter, "", ""); }
  public static Collector<CharSequence, ?, String> joining(CharSequence delimiter, CharSequence prefix, CharSequence suffix) {
    return new BasicCollector<CharSequence, StringJoiner, String>(() -> new StringJoiner(delimiter, prefix, suffix), StringJoiner::add, StringJoiner::toString);
  }
  public static <T, A, R, F> Collector<T, A, F> collectingAndThen(Collector<T, A, R> downstream, Function<R, F> finisher) {
    return new BasicCollector<T, A, F>(downstream.supplier(), downstream.accumulator(), downstream.finisher().andThen(finisher));
  }
  public static <T, U, A, R> Collector<T, ?, R> flatMapping(Function<? super T, ? extends Stream<? extends U>> function, Collector<? super U, A, R> downstream) {
    return new BasicCollector<T, A, R>(downstream.supplier(), (state, item) -> function.apply(item).forEach(part -> downstream.accumulator().accept(state, part)), downstream.finisher());
  }
  public static <T, U, A, R> Collector<T, ?, R> mapping(Function<? super T, ? extends U> function, Collector<? super U, A, R> downstream) {
    return new BasicCollector<T, A, R>(downstream.supplier(), (state, item) -> downstream.accumulator().accept(state, function.apply(item)), downstream.finisher());
  }
  public static <T, A, R> Collector<T, ?, R> filtering(Predicate<? super T> test, Collector<? super T, A, R> downstream) {
    return new BasicCollector<T, A, R>(downstream.supplier(), (state, item) -> { if (test.test(item)) downstream.accumulator().accept(state, item); }, downstream.finisher());
  }
  private static <T, R> Collector<T, ?, R> finishWith(Function<Stream<T>, R> function) { return collectingAndThen(Collectors.<T>toList(), items -> function.apply(items.stream())); }
  public static <T, F, S, R> Collector<T, ?, R> teeing(Collector<? super T, ?, F> first, Collector<? super T, ?, S> second, BiFunction<? super F, ? super S, R> merge) {
    return collectingAndThen(Collectors.<T>toList(), items -> merge.apply(items.stream().collect(first), items.stream().collect(second)));
  }
  public static <T> Collector<T, ?, Long> counting() { return finishWith(Stream::count); }
  public static <T> Collector<T, ?, Optional<T>> reducing(BinaryOperator<T> operator) { return finishWith(items -> items.reduce(operator)); }
  public static <T> Collector<T, ?, T> reducing(T identity, BinaryOperator<T> operator) { return finishWith(items -> items.reduce(identity, operator)); }
  public static <T, U> Collector<T, ?, U> reducing(U identity, Function<? super T, ? extends U> function, BinaryOperator<U> operator) { return mapping(function, reducing(identity, operator)); }
  public static <T> Collector<T, ?, Optional<T>> minBy(Comparator<? super T> order) { return reducing(BinaryOperator.minBy(order)); }
  public static <T> Collector<T, ?, Optional<T>> maxBy(Comparator<? super T> order) { return reducing(BinaryOperator.maxBy(order)); }
  ${writeEach(STREAM_TYPES, ({ prefix, box }) =>
    writeEach(
      [
        ['summing', box, 'sum()'],
        ['averaging', 'Double', 'average().orElse(0)'],
        ['summarizing', `${prefix}SummaryStatistics`, 'summaryStatistics()'],
      ],
      ([name, result, terminal]) =>
        `public static <T> Collector<T, ?, ${result}> ${name}${prefix}(To${prefix}Function<? super T> function) { return Collectors.<T, ${box}, Object, ${result}>mapping(function::applyAs${prefix}, Collectors.<${box}, ${result}>finishWith(items -> new ${prefix}Stream(items).${terminal})); }`,
    ),
  )}

  public static <T, K, U> Collector<T, ?, Map<K, U>> toMap(Function<? super T, ? extends K> getKey, Function<? super T, ? extends U> getValue) {
    return Collector.<T, Map<K, U>>of(HashMap::new, (map, item) -> {
      K key = getKey.apply(item);
      U value = Objects.requireNonNull(getValue.apply(item)), old = map.putIfAbsent(key, value);
      if (old != null) throw new IllegalStateException("Duplicate key " + key + " (attempted merging values " + old + " and " + value + ")");
    }, null);
  }
  public static <T, K, U> Collector<T, ?, Map<K, U>> toMap(Function<? super T, ? extends K> getKey, Function<? super T, ? extends U> getValue, BinaryOperator<U> merge) { return toMap(getKey, getValue, merge, HashMap::new); }
  public static <T, K, U, M extends Map<K, U>> Collector<T, ?, M> toMap(Function<? super T, ? extends K> getKey, Function<? super T, ? extends U> getValue, BinaryOperator<U> merge, Supplier<M> create) {
    return Collector.<T, M>of(create, (map, item) -> map.merge(getKey.apply(item), getValue.apply(item), merge), null);
  }
  public static <T, K, U> Collector<T, ?, Map<K, U>> toUnmodifiableMap(Function<? super T, ? extends K> getKey, Function<? super T, ? extends U> getValue) { return collectingAndThen(toMap(getKey, getValue), Map::copyOf); }
  public static <T, K, U> Collector<T, ?, Map<K, U>> toUnmodifiableMap(Function<? super T, ? extends K> getKey, Function<? super T, ? extends U> getValue, BinaryOperator<U> merge) { return collectingAndThen(toMap(getKey, getValue, merge), Map::copyOf); }
  public static <T, K> Collector<T, ?, Map<K, List<T>>> groupingBy(Function<? super T, ? extends K> getKey) { return groupingBy(getKey, toList()); }
  public static <T, K, A, D> Collector<T, ?, Map<K, D>> groupingBy(Function<? super T, ? extends K> getKey, Collector<? super T, A, D> downstream) { return groupingBy(getKey, HashMap::new, downstream); }
  public static <T, K, D, A, M extends Map<K, D>> Collector<T, ?, M> groupingBy(Function<? super T, ? extends K> getKey, Supplier<M> create, Collector<? super T, A, D> downstream) {
    return new BasicCollector<T, Map<K, A>, M>(Native.cast(create), (groups, item) -> {
      K key = Objects.requireNonNull(getKey.apply(item), "element cannot be mapped to a null key");
      downstream.accumulator().accept(groups.computeIfAbsent(key, same -> downstream.supplier().get()), item);
    }, groups -> { groups.replaceAll((key, state) -> (A) downstream.finisher().apply(state)); return (M) groups; });
  }
  public static <T> Collector<T, ?, Map<Boolean, List<T>>> partitioningBy(Predicate<? super T> test) { return partitioningBy(test, toList()); }
  public static <T, D, A> Collector<T, ?, Map<Boolean, D>> partitioningBy(Predicate<? super T> test, Collector<? super T, A, D> downstream) {
    return Collectors.<T, Boolean, D, A, Map<Boolean, D>>groupingBy(test::test, () -> Native.cast(new TreeMap<>(Map.of(false, downstream.supplier().get(), true, downstream.supplier().get()))), downstream);
  }
}
`;
