import { writeEach } from '../../classModel/writeRepeated';
import type { StreamType } from './primitives';
import { getBoxName, STREAM_TYPES } from './primitives';

function writeOptionalMembers(
  name: string,
  type: string,
  getter: string,
  functionPrefix: string,
): string {
  const generic = functionPrefix ? '' : '<T>';
  return `private final ${functionPrefix ? getBoxName(type) : 'T'} value;
  ${name}(${functionPrefix ? getBoxName(type) : 'T'} value) { this.value = value; }
  public static ${generic} ${name}${generic} empty() { return new ${name}${generic}(null); }
  public static ${generic} ${name}${generic} of(${type} value) { return new ${name}${generic}(Objects.requireNonNull(value)); }
  public boolean isPresent() { return value != null; }
  public boolean isEmpty() { return value == null; }
  public ${type} ${getter}() { return orElseThrow(); }
  public ${type} orElse(${type} other) { return value != null ? value : other; }
  public ${type} orElseGet(${functionPrefix}Supplier${generic} other) { return value != null ? value : other.${getter}(); }
  public ${type} orElseThrow() { return orElseThrow(() -> new NoSuchElementException("No value present")); }
  public <X extends Throwable> ${type} orElseThrow(Supplier<? extends X> createException) throws X { if (value == null) throw createException.get(); return value; }
  public void ifPresent(${functionPrefix}Consumer${generic} action) { if (value != null) action.accept(value); }
  public void ifPresentOrElse(${functionPrefix}Consumer${generic} action, Runnable otherwise) { if (value != null) action.accept(value); else otherwise.run(); }
  public boolean equals(Object other) { return other instanceof ${name} optional && Objects.equals(value, optional.value); }
  public int hashCode() { return Objects.hashCode(value); }
  public String toString() { return value == null ? "${name}.empty" : "${name}[" + value + "]"; }`;
}

/** Doubles are summed with Kahan's compensation, as on the JVM. */
function writeStatistics({ type, prefix, box }: StreamType): string {
  const isDouble = type === 'double';
  const format = isDouble ? '%f' : '%d';
  return `public class ${prefix}SummaryStatistics implements ${prefix}Consumer {
  private long count;
  private ${isDouble ? 'double sum, excess, plainSum' : 'long sum'};
  private ${type} min = ${box}.${isDouble ? 'POSITIVE_INFINITY' : 'MAX_VALUE'}, max = ${box}.${isDouble ? 'NEGATIVE_INFINITY' : 'MIN_VALUE'};
  public void accept(${type} value) {
    count++;
    min = Math.min(min, value);
    max = Math.max(max, value);
    ${isDouble ? 'addCompensated(value); plainSum += value;' : 'sum += value;'}
  }
  public void combine(${prefix}SummaryStatistics other) {
    count += other.count;
    min = Math.min(min, other.min);
    max = Math.max(max, other.max);
    ${isDouble ? 'plainSum += other.plainSum; addCompensated(other.sum); addCompensated(-other.excess);' : 'sum += other.sum;'}
  }
  ${isDouble ? 'private void addCompensated(double value) { double corrected = value - excess, total = sum + corrected; excess = total - sum - corrected; sum = total; }' : ''}
  public long getCount() { return count; }
  public ${isDouble ? 'double' : 'long'} getSum() { return ${isDouble ? 'Double.isInfinite(plainSum) ? plainSum : sum - excess' : 'sum'}; }
  public ${type} getMin() { return min; }
  public ${type} getMax() { return max; }
  public double getAverage() { return count == 0 ? 0 : (double) getSum() / count; }
  public String toString() { return String.format("${prefix}SummaryStatistics{count=%d, sum=${format}, min=${format}, average=%f, max=${format}}", count, getSum(), min, getAverage(), max); }
}`;
}

export const OPTIONALS = String.raw`
package java.util;

public final class Optional<T> {
  ${writeOptionalMembers('Optional', 'T', 'get', '')}
  public static <T> Optional<T> ofNullable(T value) { return new Optional<>(value); }
  public Optional<T> filter(Predicate<? super T> test) { return value == null || test.test(value) ? this : empty(); }
  public <U> Optional<U> map(Function<? super T, ? extends U> function) { return new Optional<U>(value == null ? null : function.apply(value)); }
  public <U> Optional<U> flatMap(Function<? super T, ? extends Optional<? extends U>> function) { return value == null ? empty() : Objects.requireNonNull(function.apply(value)); }
  public Optional<T> or(Supplier<? extends Optional<? extends T>> other) { return value != null ? this : other.get(); }
  public Stream<T> stream() { return Stream.ofNullable(value); }
}

${writeEach(
  STREAM_TYPES,
  ({ type, prefix }) => `public final class Optional${prefix} {
  ${writeOptionalMembers(`Optional${prefix}`, type, `getAs${prefix}`, prefix)}
  public ${prefix}Stream stream() { return new ${prefix}Stream(Stream.ofNullable(value)); }
}`,
)}
${writeEach(STREAM_TYPES, writeStatistics)}
`;
