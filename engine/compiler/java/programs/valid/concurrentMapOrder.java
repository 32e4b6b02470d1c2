import java.util.*;
import java.util.concurrent.*;

public class Main {
    public static void main(String[] args) throws Exception {
        Map<String, Integer> map = new ConcurrentHashMap<>(2);
        for (int count = 0; count < 40; count++) {
            map.merge("key" + count * 37, count, Integer::sum);
            if (count % 13 == 0) System.out.println(map);
        }
        for (String key : map.keySet()) if (key.contains("1")) map.remove(key);
        System.out.println(map + " " + new ConcurrentHashMap<>(new TreeMap<>(Map.of(3, 4, 40, 5))));
        new Hashtable<>(new TreeMap<>(Map.of(1, 1, 5, 2, 12, 3))).forEach((key, value) -> System.out.println(key));
    }
}
