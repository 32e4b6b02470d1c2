import java.util.*;

public class Main {
    public static void main(String[] args) {
        Map<String, Integer> words = new HashMap<>();
        String text =
            "the quick brown fox jumps over the lazy dog and runs far away from Aa BB home into deep green woods";
        for (String word : text.split(" ")) words.put(word, words.getOrDefault(word, 0) + 1);
        System.out.println(words);
        Map<String, Integer> merged = new HashMap<>();
        for (String word : text.split(" ")) merged.merge(word, 1, Integer::sum);
        System.out.println(merged.keySet());
        System.out.println(new HashMap<>(merged).keySet());
        Map<Integer, List<Integer>> groups = new HashMap<>(2);
        for (int n = -40; n < 200; n += 16) groups.computeIfAbsent(n, k -> new ArrayList<>()).add(n);
        System.out.println(groups.keySet());
        Set<Integer> colliding = new HashSet<>();
        for (int n = 0; n < 11; n++) colliding.add(n * 16);
        System.out.println(colliding);
        System.out.println(new HashSet<>(Arrays.asList(2.5, 'c', 7L, null, true, List.of(1, 2))));
    }
}
