import java.util.*;
import java.util.stream.*;

public class Main {
    public static void main(String[] args) {
        String text =
            "In olden times when wishing still helped one, there lived a king whose daughters were all beautiful";
        StringTokenizer words = new StringTokenizer(text);
        int left = 30;
        while (words.hasMoreTokens()) {
            String word = words.nextToken();
            if (word.length() + 1 > left) {
                System.out.println();
                left = 30;
            }
            System.out.print(word + " ");
            left -= word.length() + 1;
        }
        System.out.println();
        System.out.println(Arrays.stream(text.split("\\W+"))
                .limit(4)
                .map(w -> Character.toUpperCase(w.charAt(0)) + w.substring(1))
                .collect(Collectors.joining(" ")));
        List<String> parts = Arrays.asList("one two three".split(" "));
        Collections.reverse(parts);
        System.out.println(parts.toString().replaceAll("[\\[\\],]", "")
            + "aaabccdd".replaceAll("(.)\\1+", "$1") + "hello".replaceAll("[a-z&&[^aeiou]]", "*"));
    }
}
