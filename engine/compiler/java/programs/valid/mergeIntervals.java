import java.util.*;

public class Main {
    static int[][] merge(int[][] intervals) {
        Arrays.sort(intervals, (a, b) -> Integer.compare(a[0], b[0]));
        LinkedList<int[]> merged = new LinkedList<>();
        for (int[] interval : intervals) {
            if (merged.isEmpty() || merged.getLast()[1] < interval[0])
                merged.add(interval);
            else
                merged.getLast()[1] = Math.max(merged.getLast()[1], interval[1]);
        }
        return merged.toArray(new int[merged.size()][]);
    }

    static List<List<Integer>> threeSum(int[] a) {
        Set<List<Integer>> found = new HashSet<>();
        Arrays.sort(a);
        for (int i = 0; i < a.length; i++)
            for (int j = i + 1; j < a.length; j++)
                if (Arrays.binarySearch(a, j + 1, a.length, -a[i] - a[j]) >= 0)
                    found.add(Arrays.asList(a[i], a[j], -a[i] - a[j]));
        return new ArrayList<>(found);
    }

    public static void main(String[] args) {
        System.out.println(Arrays.deepToString(merge(new int[][] {{8, 10}, {1, 3}, {2, 6}})));
        System.out.println(threeSum(new int[] {-1, 0, 1, 2, -1, -4, 3}));
    }
}
