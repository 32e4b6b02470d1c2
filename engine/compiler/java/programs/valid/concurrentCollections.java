import java.util.*;
import java.util.concurrent.*;

public class Main {
    public static void main(String[] args) {
        List<String> list = new CopyOnWriteArrayList<>(Arrays.asList("a", "b"));
        for (String s : list) list.add(s + s);
        System.out.println(list);
        Queue<Integer> queue = new ConcurrentLinkedQueue<>();
        queue.add(1);
        System.out.println(queue);
        System.out.println(TimeUnit.HOURS.toSeconds(2) + " " + TimeUnit.MILLISECONDS.toMinutes(185000));
    }
}
