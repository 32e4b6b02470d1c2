import { writeEach } from '../../classModel/writeRepeated';
import type { StreamType } from './primitives';
import { STREAM_TYPES } from './primitives';

function writeAtomicNumber({ type, prefix, box }: StreamType): string {
  return `public class Atomic${box} extends Number {
  ${writeAtomicMembers(`Atomic${box}`, type, `${prefix}UnaryOperator`, `applyAs${prefix}`)}
  public ${type} addAndGet(${type} delta) { return value += delta; }
  public ${type} getAndAdd(${type} delta) { return getAndSet(value + delta); }
  public ${type} incrementAndGet() { return ++value; }
  public ${type} decrementAndGet() { return --value; }
  public ${type} getAndIncrement() { return value++; }
  public ${type} getAndDecrement() { return value--; }
  public ${type} accumulateAndGet(${type} operand, ${prefix}BinaryOperator operator) { return value = operator.applyAs${prefix}(value, operand); }
  public ${type} getAndAccumulate(${type} operand, ${prefix}BinaryOperator operator) { return getAndSet(operator.applyAs${prefix}(value, operand)); }
  ${writeEach(['int', 'long', 'float', 'double'], (target) => `public ${target} ${target}Value() { return (${target}) value; }`)}
}`;
}

function writeAtomicMembers(
  name: string,
  type: string,
  operatorType?: string,
  apply?: string,
): string {
  return `private ${type} value;
  public ${name}() {}
  public ${name}(${type} value) { this.value = value; }
  public ${type} get() { return value; }
  public void set(${type} changed) { value = changed; }
  public ${type} getAndSet(${type} changed) { ${type} old = value; value = changed; return old; }
  public boolean compareAndSet(${type} expected, ${type} changed) { if (value != expected) return false; value = changed; return true; }
  ${
    operatorType
      ? `public ${type} updateAndGet(${operatorType} operator) { return value = operator.${apply}(value); }
  public ${type} getAndUpdate(${operatorType} operator) { return getAndSet(operator.${apply}(value)); }`
      : ''
  }
  public String toString() { return "" + value; }`;
}

const TIME_UNITS = ['Nanos', 'Micros', 'Millis', 'Seconds', 'Minutes', 'Hours', 'Days'];

export const CONCURRENCY = `package java.util.concurrent;
public interface Callable<V> { V call() throws Exception; }
public class ConcurrentLinkedQueue<E> extends ArrayDeque<E> {
  public ConcurrentLinkedQueue() {}
  public ConcurrentLinkedQueue(Collection<? extends E> items) { super(items); }
}
public class CopyOnWriteArrayList<E> extends ArrayList<E> {
  public CopyOnWriteArrayList() {}
  public CopyOnWriteArrayList(Collection<? extends E> items) { super(items); }
  public CopyOnWriteArrayList(E[] items) { this(Arrays.asList(items)); }
  public boolean addIfAbsent(E item) { return !contains(item) && add(item); }
  public void forEach(Consumer<? super E> action) { iterator().forEachRemaining(action); }
  public List<E> subList(int start, int end) { if (start < 0 || start > end || end > size()) throw new IndexOutOfBoundsException(); return super.subList(start, end); }
  void checkIndex(int index) { E item = items[index]; }
  public Iterator<E> iterator() { return Arrays.asList(items.clone()).iterator(); }
}
public enum TimeUnit {
  NANOSECONDS(1), MICROSECONDS(1000), MILLISECONDS(1000_000), SECONDS(1000_000_000), MINUTES(60_000_000_000L), HOURS(3600_000_000_000L), DAYS(86400_000_000_000L);
  private final long nanoseconds;
  TimeUnit(long nanoseconds) { this.nanoseconds = nanoseconds; }
  public long convert(long duration, TimeUnit unit) { return (long) ((NativeInteger) duration * unit.nanoseconds / nanoseconds); }
  public void sleep(long duration) throws InterruptedException { System.sleptMilliseconds += Math.max(0, toMillis(duration)); }
  ${writeEach([...TIME_UNITS.entries()], ([index, unit]) => `public long to${unit}(long duration) { return values()[${index}].convert(duration, this); }`)}
}
public final class ThreadLocalRandom extends Random {
  private static final ThreadLocalRandom instance = new ThreadLocalRandom();
  private ThreadLocalRandom() {}
  public static ThreadLocalRandom current() { return instance; }
}`;

/** There is one thread, so these are plain mutable holders. */
export const ATOMICS = String.raw`
package java.util.concurrent.atomic;

${writeEach(STREAM_TYPES.slice(0, 2), writeAtomicNumber)}
public class AtomicBoolean { ${writeAtomicMembers('AtomicBoolean', 'boolean')} }
public class AtomicReference<V> { ${writeAtomicMembers('AtomicReference', 'V', 'UnaryOperator<V>', 'apply')} }
`;

/** Only a console program has this, where a pause changes no output. A script calls `waitSeconds`. */
export const THREAD = `package java.lang;
public final class Thread {
  private Thread() {}
  public static void sleep(long milliseconds) throws InterruptedException {
    if (milliseconds < 0) throw new IllegalArgumentException("timeout value is negative");
    System.sleptMilliseconds += milliseconds;
  }
  public static Thread currentThread() { return new Thread(); }
  public String getName() { return "main"; }
  public void interrupt() {}
}`;
