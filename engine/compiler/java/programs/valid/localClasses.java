import java.util.function.*;

public class Main {
    public static void main(String[] args) {
        String prefix = "#";

        class Counter {
            int count;

            Counter next() {
                Counter other = new Counter();
                other.count = count + 1;
                return other;
            }

            public String toString() {
                return prefix + count;
            }
        }

        class Loud extends Counter {
            public String toString() {
                return super.toString() + "!";
            }
        }

        record Pair(int left, int right) {}
        interface Sized {
            int size();
        }

        enum Mode { ON, OFF }

        System.out.println(new Counter().next().next() + " " + new Loud());
        Supplier<Counter> factory = Counter::new;
        System.out.println(factory.get());
        Sized sized = () -> new Pair(2, 3).right();
        System.out.println(sized.size() + " " + Mode.OFF + new Pair(1, 2));
    }
}
