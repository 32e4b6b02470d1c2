import java.util.*;

public class Main {
    static int checksum;

    public static void main(String[] args) {
        TreeMap<Integer, Integer> map = new TreeMap<>((a, b) -> { checksum = 31 * checksum + b; return a - b; });
        Random random = new Random(3);
        for (int step = 1; step <= 6000; step++) {
            int key = random.nextInt(300);
            switch (random.nextInt(8)) {
                case 0, 1, 2, 3 -> map.put(key, step);
                case 4, 5 -> map.remove(key);
                case 6 -> map.floorKey(key);
                default -> map.higherKey(key);
            }
            if (step % 1000 == 0) System.out.println(map.size() + " " + checksum + " " + map.pollFirstEntry() + " " + map.keySet().removeIf(item -> item % 3 == 0));
        }
        NavigableMap<Integer, Integer> view = map.subMap(20, false, 60, true).descendingMap();
        view.values().removeIf(value -> value % 2 == 0);
        System.out.println(view + " " + view.size() + " " + view.ceilingKey(100) + " " + view.lowerKey(0) + " " + view.headMap(40).keySet());
        view.clear();
        System.out.println(map.headMap(70));

        TreeSet<Integer> duplicates = new TreeSet<>((a, b) -> a < b ? -1 : 1);
        Collections.addAll(duplicates, 2, 1, 2, 3, 1);
        System.out.println(duplicates + " " + duplicates.contains(2) + " " + duplicates.pollFirst() + " " + duplicates);
    }
}
