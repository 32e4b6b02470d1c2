import java.util.*;
import java.util.function.*;
import java.util.stream.*;

public class Main {
    interface Validator<T> extends Function<T, Optional<String>> {
        static <T> Validator<T> of(Predicate<T> test, String message) {
            return value -> test.test(value) ? Optional.empty() : Optional.of(message);
        }

        default Validator<T> and(Validator<T> other) {
            return value -> apply(value).or(() -> other.apply(value));
        }
    }

    public static void main(String[] args) {
        Validator<String> password =
            Validator.<String>of(s -> s.length() >= 6, "short")
                .and(Validator.of(s -> s.chars().anyMatch(Character::isDigit), "no digit"))
                .and(Validator.of(Predicate.not(String::isBlank), "blank"));
        Stream.of("abc", "abcdef", "abcde1")
            .map(password)
            .map(result -> result.orElse("ok"))
            .forEach(System.out::println);
        Consumer<String> first = s -> System.out.print(s.length()), second = System.out::println;
        first.andThen(second).accept("hey");
    }
}
