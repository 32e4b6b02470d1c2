import { writeEach } from '../../classModel/writeRepeated';
import type { StreamType } from './primitives';
import { STREAM_TYPES } from './primitives';

function writePrimitiveFunctions({ type, prefix }: StreamType): string {
  return `public interface ${prefix}Function<R> { R apply(${type} value); }
public interface To${prefix}Function<T> { ${type} applyAs${prefix}(T value); }
public interface To${prefix}BiFunction<T, U> { ${type} applyAs${prefix}(T first, U second); }
public interface ${prefix}Supplier { ${type} getAs${prefix}(); }
public interface ${prefix}Consumer {
  void accept(${type} value);
  default ${prefix}Consumer andThen(${prefix}Consumer after) { return value -> { accept(value); after.accept(value); }; }
}
public interface Obj${prefix}Consumer<T> { void accept(T first, ${type} second); }
public interface ${prefix}BinaryOperator { ${type} applyAs${prefix}(${type} left, ${type} right); }
public interface ${prefix}UnaryOperator {
  ${type} applyAs${prefix}(${type} value);
  default ${prefix}UnaryOperator andThen(${prefix}UnaryOperator after) { return value -> after.applyAs${prefix}(applyAs${prefix}(value)); }
  default ${prefix}UnaryOperator compose(${prefix}UnaryOperator before) { return before.andThen(this); }
  static ${prefix}UnaryOperator identity() { return value -> value; }
}
public interface ${prefix}Predicate { boolean test(${type} value); ${writeLogic(`${prefix}Predicate`, 'value')} }
${writeEach(
  STREAM_TYPES.filter((other) => other.type !== type),
  (other) =>
    `public interface ${prefix}To${other.prefix}Function { ${other.type} applyAs${other.prefix}(${type} value); }`,
)}`;
}

function writeLogic(name: string, parameters: string): string {
  return `default ${name} and(${name} other) { return (${parameters}) -> test(${parameters}) && other.test(${parameters}); }
  default ${name} or(${name} other) { return (${parameters}) -> test(${parameters}) || other.test(${parameters}); }
  default ${name} negate() { return (${parameters}) -> !test(${parameters}); }`;
}

export const FUNCTIONS = String.raw`
package java.util.function;

public interface Supplier<T> { T get(); }
public interface BooleanSupplier { boolean getAsBoolean(); }
public interface Consumer<T> {
  void accept(T value);
  default Consumer<T> andThen(Consumer<? super T> after) { return value -> { accept(value); after.accept(value); }; }
}
public interface BiConsumer<T, U> {
  void accept(T first, U second);
  default BiConsumer<T, U> andThen(BiConsumer<? super T, ? super U> after) { return (first, second) -> { accept(first, second); after.accept(first, second); }; }
}
public interface Function<T, R> {
  R apply(T value);
  default <V> Function<T, V> andThen(Function<? super R, ? extends V> after) { return value -> after.apply(apply(value)); }
  default <V> Function<V, R> compose(Function<? super V, ? extends T> before) { return value -> apply(before.apply(value)); }
  static <T> Function<T, T> identity() { return value -> value; }
}
public interface BiFunction<T, U, R> {
  R apply(T first, U second);
  default <V> BiFunction<T, U, V> andThen(Function<? super R, ? extends V> after) { return (first, second) -> after.apply(apply(first, second)); }
}
public interface UnaryOperator<T> extends Function<T, T> {
  static <T> UnaryOperator<T> identity() { return value -> value; }
}
public interface BinaryOperator<T> extends BiFunction<T, T, T> {
  static <T> BinaryOperator<T> minBy(Comparator<? super T> order) { return (a, b) -> order.compare(a, b) <= 0 ? a : b; }
  static <T> BinaryOperator<T> maxBy(Comparator<? super T> order) { return (a, b) -> order.compare(a, b) >= 0 ? a : b; }
}
public interface Predicate<T> {
  boolean test(T value);
  ${writeLogic('Predicate<T>', 'value')}
  static <T> Predicate<T> not(Predicate<? super T> target) { return target.negate(); }
  static <T> Predicate<T> isEqual(Object target) { return value -> Objects.equals(target, value); }
}
public interface BiPredicate<T, U> {
  boolean test(T first, U second);
  ${writeLogic('BiPredicate<T, U>', 'first, second')}
}
${writeEach(STREAM_TYPES, writePrimitiveFunctions)}
`;
