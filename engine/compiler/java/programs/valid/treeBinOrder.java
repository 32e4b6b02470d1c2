import java.util.*;

public class Main {
    public static void main(String[] args) {
        Set<Double> wholeNumbers = new HashSet<>();
        for (int value = 1; value < 40; value++) wholeNumbers.add((double) value);
        System.out.println(wholeNumbers);

        Map<Long, Integer> map = new HashMap<>();
        Random random = new Random(5);
        for (int step = 1; step <= 4000; step++) {
            long key = random.nextInt(10 + step / 20) * 32L + (random.nextInt(2) * 0x100000001L << 10);
            switch (random.nextInt(5)) {
                case 0, 1 -> map.put(key, step);
                case 2 -> map.merge(key, 1, Integer::sum);
                default -> map.remove(key);
            }
            if (step % 400 == 0) System.out.println(new ArrayList<>(map.keySet()).hashCode() + " " + map.values().removeIf(value -> value % 7 == 0));
        }
    }
}
