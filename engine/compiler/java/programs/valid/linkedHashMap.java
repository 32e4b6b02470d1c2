import java.util.*;

public class Main {
    static class Cache<K, V> extends LinkedHashMap<K, V> {
        private final int capacity;

        Cache(int capacity) {
            super(16, 0.75f, true);
            this.capacity = capacity;
        }

        @Override
        protected boolean removeEldestEntry(Map.Entry<K, V> eldest) {
            return size() > capacity;
        }
    }

    public static void main(String[] args) {
        Cache<Integer, String> cache = new Cache<>(2);
        cache.put(1, "a");
        cache.put(2, "b");
        cache.get(1);
        cache.put(3, "c");
        System.out.println(cache);
        Set<Character> seen = new LinkedHashSet<>();
        for (char c : "mississippi".toCharArray()) seen.add(c);
        System.out.println(seen);
    }
}
