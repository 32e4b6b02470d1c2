import java.util.*;

public class Main {
    public static void main(String[] args) {
        Map<String, List<String>> groups = new HashMap<>();
        for (String word : new String[] {"eat", "tea", "tan", "ate", "nat", "bat"}) {
            char[] letters = word.toCharArray();
            Arrays.sort(letters);
            String key = String.valueOf(letters);
            if (!groups.containsKey(key))
                groups.put(key, new ArrayList());
            groups.get(key).add(word);
        }
        System.out.println(new ArrayList<>(groups.values()));
        List<Map.Entry<String, List<String>>> entries =
            new LinkedList<Map.Entry<String, List<String>>>(groups.entrySet());
        Collections.sort(entries, (x, y) -> ((Integer) y.getValue().size()).compareTo(x.getValue().size()));
        System.out.println(entries);
    }
}
