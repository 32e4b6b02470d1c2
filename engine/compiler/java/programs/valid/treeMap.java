import java.util.*;

public class Main {
    public static void main(String[] args) {
        TreeMap<Integer, String> map = new TreeMap<>();
        for (int n : new int[] {50, 10, 40, 20, 30}) map.put(n, "v" + n);
        System.out.println(map.firstKey() + " " + map.lastEntry() + " " + map.floorKey(25) + " "
            + map.ceilingEntry(25) + " " + map.higherKey(50) + " " + map.lowerKey(20));
        System.out.println(map.headMap(30) + " " + map.tailMap(30, false) + " "
            + map.subMap(20, true, 40, true) + map.descendingMap().headMap(30));
        map.headMap(25).clear();
        System.out.println(map.pollFirstEntry() + " " + map.descendingKeySet());
        Map<String, Integer> relaxed = new TreeMap<>(String.CASE_INSENSITIVE_ORDER);
        relaxed.put("b", 1);
        relaxed.put("A", 2);
        relaxed.put("B", 3);
        System.out.println(relaxed);
    }
}
