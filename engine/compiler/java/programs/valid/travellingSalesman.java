import java.util.*;

public class Main {
    static int n = 4;
    static int[][] dist = {{0, 10, 15, 20}, {10, 0, 25, 25}, {15, 25, 0, 30}, {20, 25, 30, 0}};
    static int[][] memo = new int[n][1 << n];

    static int visit(int at, int mask) {
        if (mask == (1 << n) - 1)
            return dist[at][0];
        if (memo[at][mask] != -1)
            return memo[at][mask];
        int best = (int) 1e9;
        for (int next = 0; next < n; next++)
            if ((mask & (1 << next)) == 0)
                best = Math.min(best, dist[at][next] + visit(next, mask | 1 << next));
        return memo[at][mask] = best;
    }

    public static void main(String[] args) {
        Arrays.stream(memo).forEach(row -> Arrays.fill(row, -1));
        System.out.println("Cost: " + visit(0, 1));
    }
}
