import java.util.*;
import java.util.stream.*;

public class Main {
    static Optional<String> find(int id) {
        return id > 0 ? Optional.of("user" + id) : Optional.empty();
    }

    public static void main(String[] args) {
        System.out.println(find(1).map(String::length).filter(n -> n > 3).orElse(-1));
        System.out.println(find(0).orElseGet(() -> "guest") + find(0) + find(2)
            + find(0).or(() -> find(3)).flatMap(s -> find(s.length())).get());
        find(0).ifPresentOrElse(System.out::println, () -> System.out.println("none"));
        try {
            find(0).orElseThrow(IllegalStateException::new);
        } catch (IllegalStateException e) {
            System.out.println(e);
        }
        try {
            find(0).get();
        } catch (NoSuchElementException e) {
            System.out.println(e.getMessage());
        }
        System.out.println(IntStream.empty().max() + " " + IntStream.of(1, 2).average());
    }
}
