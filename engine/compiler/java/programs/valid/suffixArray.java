import java.util.*;
import java.util.stream.*;

public class Main {
    public static void main(String[] args) {
        String text = "banana";
        Integer[] order = new Integer[text.length()];
        Arrays.setAll(order, i -> i);
        Arrays.sort(order, Comparator.comparing(text::substring));
        System.out.println(Arrays.toString(order));
        System.out.println(IntStream.range(0, text.length())
                .mapToObj(i -> text.substring(i) + text.substring(0, i))
                .sorted()
                .map(s -> s.substring(s.length() - 1))
                .collect(Collectors.joining()));
        System.out.println(
            new StringBuilder(text).reverse().toString().equals(text) ? "palindrome" : "not a palindrome");
        System.out.println(text.chars().distinct().sorted().mapToObj(Character::toString).toList());
    }
}
