import java.util.*;

public class Main {
    public static void main(String[] args) {
        Map<String, Integer> map = new HashMap<>();
        System.out.println(map.put("a", 1) + " " + map.put("a", 2) + " " + map.putIfAbsent("a", 3));
        map.put(null, 0);
        map.compute("b", (k, v) -> v == null ? 5 : v + 1);
        map.computeIfPresent("a", (k, v) -> null);
        map.replaceAll((k, v) -> v + 1);
        System.out.println(map + " " + map.containsValue(6) + map.remove("b", 1) + map.replace("b", 9));
        map.put("c", 4);
        for (Map.Entry<String, Integer> e : map.entrySet()) e.setValue(e.getValue() * 2);
        map.values().removeIf(v -> v < 3);
        System.out.println(map.entrySet() + " " + map.equals(Map.of("b", 18, "c", 8)));
        System.out.println(Collections.max(map.entrySet(), Map.Entry.comparingByValue()).getKey());
        Hashtable<String, Integer> table = new Hashtable<>();
        for (String key : "one two three four five six seven eight nine ten".split(" "))
            table.put(key, key.length());
        System.out.println(table);
    }
}
