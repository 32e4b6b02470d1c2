import java.util.*;

public class Main {
    public static void main(String[] args) {
        String text = "programming in java";
        Map<Character, Integer> counts = new LinkedHashMap<Character, Integer>();
        for (Character c : text.toCharArray()) {
            if (counts.containsKey(c))
                counts.put(c, counts.get(c) + 1);
            else
                counts.put(c, 1);
        }
        Iterator<Map.Entry<Character, Integer>> it = counts.entrySet().iterator();
        while (it.hasNext()) {
            Map.Entry<Character, Integer> e = it.next();
            if (e.getValue() == 1 || e.getKey().equals(' '))
                it.remove();
        }
        System.out.println(counts);
        Character[] keys = counts.keySet().toArray(new Character[counts.size()]);
        Arrays.sort(keys, (a, b) -> counts.get(b) - counts.get(a));
        System.out.println(Arrays.toString(keys));
    }
}
