import java.util.*;
import java.util.function.*;
import java.util.stream.*;

public class Main {
    static class Reversal implements Collector<String, StringBuilder, String> {
        public Supplier<StringBuilder> supplier() { return StringBuilder::new; }
        public BiConsumer<StringBuilder, String> accumulator() { return StringBuilder::append; }
        public BinaryOperator<StringBuilder> combiner() { return StringBuilder::append; }
        public Function<StringBuilder, String> finisher() { return text -> text.reverse().toString(); }
        public Set<Characteristics> characteristics() { return EnumSet.noneOf(Characteristics.class); }
    }

    public static void main(String[] args) throws Exception {
        System.out.println(Stream.of("a", "b").flatMap(item -> Stream.of(item, "-")).collect(new Reversal()));
        System.out.println(StreamSupport.stream(Arrays.spliterator(new Integer[] {1, null, 3}), false).toList() + " " + IntStream.builder().add(4).add(5).build().sum());
    }
}
