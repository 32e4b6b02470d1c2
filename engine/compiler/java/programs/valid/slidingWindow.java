import java.util.*;

public class Main {
    public static void main(String[] args) {
        int[] values = {12, 1, 78, 90, 57, 89, 56};
        int k = 3;
        Deque<Integer> window = new LinkedList<Integer>();
        for (int i = 0; i < values.length; ++i) {
            while ((!window.isEmpty()) && window.peek() <= i - k) window.removeFirst();
            while ((!window.isEmpty()) && values[i] >= values[window.peekLast()]) window.removeLast();
            window.addLast(i);
            if (i >= k - 1)
                System.out.print(values[window.peek()] + " ");
        }
        String s = "abcabcbb";
        HashMap<Character, Integer> seen = new HashMap<>();
        int best = 0;
        for (int end = 0, start = 0; end < s.length(); end++) {
            start = Math.max(start, seen.getOrDefault(s.charAt(end), -1) + 1);
            seen.put(s.charAt(end), end);
            best = Math.max(best, end - start + 1);
        }
        System.out.println(best);
    }
}
