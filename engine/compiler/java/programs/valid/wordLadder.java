import java.util.*;

public class Main {
    public static void main(String[] args) {
        Set<String> words = new HashSet<>(Arrays.asList("hot", "dot", "dog", "lot", "log", "cog"));
        Map<String, String> parent = new HashMap<>();
        parent.put("hit", null);
        Queue<String> queue = new LinkedList<>(Collections.singletonList("hit"));
        while (!queue.isEmpty()) {
            String word = queue.poll();
            for (int i = 0; i < word.length(); i++) {
                char[] letters = word.toCharArray();
                for (letters[i] = 'a'; letters[i] <= 'z'; letters[i]++) {
                    String next = new String(letters);
                    if (words.remove(next)) {
                        parent.put(next, word);
                        queue.offer(next);
                    }
                }
            }
        }
        Deque<String> path = new ArrayDeque<>();
        for (String at = "cog"; at != null; at = parent.get(at)) path.push(at);
        System.out.println(String.join(" -> ", path) + " " + parent);
    }
}
