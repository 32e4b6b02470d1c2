import java.util.*;
import java.util.function.*;

public class Main {
    static abstract class Either<L, R> {
        abstract <T> T fold(Function<? super L, ? extends T> left, Function<? super R, ? extends T> right);

        static <L, R> Either<L, R> left(L value) {
            return new Either<>() { <T> T fold(Function<? super L, ? extends T> left, Function<? super R, ? extends T> right) {
                    return left.apply(value);
                }
            };
        }

        static <L, R> Either<L, R> right(R value) {
            return new Either<L, R>() { <T> T fold(Function<? super L, ? extends T> left, Function<? super R, ? extends T> right) {
                    return right.apply(value);
                }
            };
        }

        <S> Either<L, S> flatMap(Function<R, Either<L, S>> f) {
            return fold(Either::left, f);
        }
    }

    static Either<String, Integer> parse(String s) {
        return s.matches("\\d+") ? Either.right(Integer.parseInt(s)) : Either.left("bad " + s);
    }

    public static void main(String[] args) {
        for (String s : List.of("12", "x", "0")) {
            String shown = parse(s)
                               .flatMap(n -> n == 0 ? Either.left("zero") : Either.right(36.0 / n))
                               .fold(error -> "error: " + error, value -> "value: " + value);
            System.out.println(shown);
        }
    }
}
