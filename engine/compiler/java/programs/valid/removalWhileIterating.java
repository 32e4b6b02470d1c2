import java.util.*;
import java.util.concurrent.*;

public class Main {
    static void attempt(Runnable action) {
        try {
            action.run();
        } catch (RuntimeException error) {
            System.out.println(error);
        }
    }

    public static void main(String[] args) throws Exception {
        for (List<Integer> list : List.<List<Integer>>of(new ArrayList<>(), new LinkedList<>(), new CopyOnWriteArrayList<>()))
            for (int removed = 1; removed <= 3; removed++) {
                Integer target = removed;
                list.clear();
                list.addAll(List.of(1, 2, 3));
                attempt(() -> { for (Integer item : list) if (item.equals(target)) list.remove(item); });
                System.out.println(list);
            }
        Iterator<Integer> shared = new ArrayList<>(List.of(1, 2)).iterator();
        for (int item : (Iterable<Integer>) () -> shared) shared.remove();
        System.out.println(shared.hasNext());
        attempt(() -> Arrays.asList(1, 2).removeIf(item -> item > 1));
        Queue<Integer> heap = new PriorityQueue<>(List.of(1, 2));
        attempt(() -> { for (int item : heap) heap.add(item); });
        Map<Integer, Integer> table = new Hashtable<>(new TreeMap<>(Map.of(1, 1, 2, 2)));
        attempt(() -> { for (int key : table.keySet()) table.put(key + 10, 0); });
        attempt(() -> List.of(1).contains(null));
    }
}
