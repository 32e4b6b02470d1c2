import { writeEach } from '../../classModel/writeRepeated';
import type { StreamType } from './primitives';
import { STREAM_TYPES } from './primitives';

function writeRanges({ type, prefix }: StreamType): string {
  return `public static ${prefix}Stream range(${type} start, ${type} end) { return start >= end ? empty() : rangeClosed(start, end - 1); }
  public static ${prefix}Stream rangeClosed(${type} start, ${type} last) {
    long count = Math.max(0, (long) last - start + 1);
    return new ${prefix}Stream(iterate(start, value -> value + 1).items.limit(count).withSize(() -> count).withOrder(true));
  }`;
}

/** A stream of primitives wraps the stream of their boxes. */
function writePrimitiveStream(streamType: StreamType): string {
  const { type, prefix, box } = streamType;
  const [name, optional, apply] = [`${prefix}Stream`, `Optional${prefix}`, `applyAs${prefix}`];
  const stages = [
    ...['filter', 'takeWhile', 'dropWhile'].map((stage) => [
      stage,
      `${prefix}Predicate test`,
      'test::test',
    ]),
    ...['limit', 'skip'].map((stage) => [stage, 'long count', 'count']),
    ...['distinct', 'sorted', 'parallel', 'sequential', 'unordered'].map((stage) => [
      stage,
      '',
      '',
    ]),
    ['map', `${prefix}UnaryOperator function`, `function::${apply}`],
    [
      'flatMap',
      `${prefix}Function<? extends ${name}> function`,
      'item -> function.apply(item).items',
    ],
    ['peek', `${prefix}Consumer action`, 'action::accept'],
  ];
  return `public final class ${name} implements AutoCloseable {
  public static final class Builder implements ${prefix}Consumer {
    private final Stream.Builder<${box}> items = Stream.builder();
    private Builder() {}
    public void accept(${type} value) { items.add(value); }
    public Builder add(${type} value) { accept(value); return this; }
    public ${name} build() { return new ${name}(items.build()); }
  }
  public static Builder builder() { return new Builder(); }
  public void close() { items.close(); }
  private final Stream<${box}> items;
  ${name}(Stream<${box}> items) { this.items = items; }
  public static ${name} of(${type}... values) { return Arrays.stream(values); }
  public static ${name} empty() { return new ${name}(Stream.empty()); }
  public static ${name} generate(${prefix}Supplier supplier) { return new ${name}(Stream.generate(supplier::getAs${prefix})); }
  public static ${name} iterate(${type} seed, ${prefix}UnaryOperator next) { return new ${name}(Stream.iterate(seed, next::${apply})); }
  public static ${name} iterate(${type} seed, ${prefix}Predicate hasNext, ${prefix}UnaryOperator next) { return iterate(seed, next).takeWhile(hasNext); }
  public static ${name} concat(${name} first, ${name} second) { return new ${name}(Stream.concat(first.items, second.items)); }
  ${type === 'double' ? '' : writeRanges(streamType)}
  ${writeEach(stages, ([stage, parameter, argument]) => `public ${name} ${stage}(${parameter}) { return new ${name}(items.${stage}(${argument})); }`)}
  ${writeEach(
    STREAM_TYPES.filter((other) => other !== streamType),
    (other) =>
      `public ${other.prefix}Stream mapTo${other.prefix}(${prefix}To${other.prefix}Function function) { return items.mapTo${other.prefix}(function::applyAs${other.prefix}); }`,
  )}
  ${writeEach(STREAM_TYPES.slice(STREAM_TYPES.indexOf(streamType) + 1), (wider) => `public ${wider.prefix}Stream as${wider.prefix}Stream() { return mapTo${wider.prefix}(value -> value); }`)}
  public <R> Stream<R> mapToObj(${prefix}Function<? extends R> function) { return items.map(function::apply); }
  public Stream<${box}> boxed() { return items; }
  public PrimitiveIterator.Of${prefix} iterator() {
    Iterator<${box}> boxes = items.iterator();
    return new PrimitiveIterator.Of${prefix}() {
      public boolean hasNext() { return boxes.hasNext(); }
      public ${type} next${prefix}() { return boxes.next(); }
    };
  }
  ${writeEach(['forEach', 'forEachOrdered'], (terminal) => `public void ${terminal}(${prefix}Consumer action) { items.forEach(action::accept); }`)}
  ${writeEach(['anyMatch', 'allMatch', 'noneMatch'], (terminal) => `public boolean ${terminal}(${prefix}Predicate test) { return items.${terminal}(test::test); }`)}
  ${writeEach(['findFirst', 'findAny'], (terminal) => `public ${optional} ${terminal}() { return new ${optional}(items.findFirst().orElse(null)); }`)}
  ${writeEach(['min', 'max'], (terminal) => `public ${optional} ${terminal}() { return reduce(Math::${terminal}); }`)}
  public ${type} reduce(${type} identity, ${prefix}BinaryOperator operator) { return items.reduce(identity, operator::${apply}); }
  public ${optional} reduce(${prefix}BinaryOperator operator) { return new ${optional}(items.reduce(operator::${apply}).orElse(null)); }
  public <R> R collect(Supplier<R> create, Obj${prefix}Consumer<R> accumulate, BiConsumer<R, R> combine) { return items.collect(create, accumulate::accept, combine); }
  public long count() { return items.count(); }
  public ${type} sum() { return ${type === 'double' ? 'summaryStatistics().getSum()' : `reduce(0, ${box}::sum)`}; }
  public OptionalDouble average() {
    ${prefix}SummaryStatistics statistics = summaryStatistics();
    return statistics.getCount() == 0 ? OptionalDouble.empty() : OptionalDouble.of(statistics.getAverage());
  }
  public ${prefix}SummaryStatistics summaryStatistics() { return collect(${prefix}SummaryStatistics::new, ${prefix}SummaryStatistics::accept, null); }
  public ${type}[] toArray() {
    List<${box}> list = items.toList();
    ${type}[] values = new ${type}[list.size()];
    Arrays.setAll(values, list::get);
    return values;
  }
}`;
}

export const PRIMITIVE_STREAMS = `package java.util.stream;
${writeEach(STREAM_TYPES, writePrimitiveStream)}`;
