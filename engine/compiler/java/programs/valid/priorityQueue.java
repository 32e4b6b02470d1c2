import java.util.*;

public class Main {
    record Job(String name, int priority) {}

    public static void main(String[] args) {
        PriorityQueue<Integer> heap = new PriorityQueue<>();
        for (int n : new int[] {7, 2, 9, 4, 1, 8, 3}) heap.add(n);
        System.out.println(heap);
        heap.poll();
        heap.remove(9);
        System.out.println(heap + " " + new PriorityQueue<>(List.of(5, 4, 3, 2, 1)));
        PriorityQueue<Integer> largest = new PriorityQueue<>(Collections.reverseOrder());
        largest.addAll(heap);
        System.out.println(largest.peek());
        Queue<Job> jobs = new PriorityQueue<>(Comparator.comparingInt(Job::priority));
        for (int i = 0; i < 8; i++) jobs.offer(new Job("j" + i, i % 3));
        while (!jobs.isEmpty()) System.out.print(jobs.poll().name() + " ");
        PriorityQueue<int[]> pairs = new PriorityQueue<>((a, b) -> b[1] - a[1]);
        pairs.add(new int[] {1, 2});
        pairs.add(new int[] {3, 4});
        System.out.println(pairs.peek()[0]);
    }
}
