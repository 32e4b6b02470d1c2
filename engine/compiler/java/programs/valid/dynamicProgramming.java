import java.util.*;
import java.util.stream.*;

public class Main {
    static int knapsack(int W, int wt[], int val[], int n) {
        int K[][] = new int[n + 1][W + 1];
        for (int i = 0; i <= n; i++)
            for (int w = 0; w <= W; w++) {
                if (i == 0 || w == 0)
                    K[i][w] = 0;
                else if (wt[i - 1] <= w)
                    K[i][w] = Math.max(val[i - 1] + K[i - 1][w - wt[i - 1]], K[i - 1][w]);
                else
                    K[i][w] = K[i - 1][w];
            }
        return K[n][W];
    }

    static String lcs(String a, String b) {
        int[][] L = new int[a.length() + 1][b.length() + 1];
        for (int i = 0; i < a.length(); i++)
            for (int j = 0; j < b.length(); j++)
                L[i + 1][j + 1] =
                    a.charAt(i) == b.charAt(j) ? L[i][j] + 1 : Math.max(L[i + 1][j], L[i][j + 1]);
        StringBuffer sb = new StringBuffer();
        for (int x = a.length(), y = b.length(); x != 0 && y != 0;) {
            if (L[x][y] == L[x - 1][y])
                x--;
            else if (L[x][y] == L[x][y - 1])
                y--;
            else {
                sb.append(a.charAt(x - 1));
                x--;
                y--;
            }
        }
        return sb.reverse().toString();
    }

    static int editDistance(String a, String b, int m, int n, Integer[][] memo) {
        if (m == 0 || n == 0)
            return m + n;
        if (memo[m][n] != null)
            return memo[m][n];
        if (a.charAt(m - 1) == b.charAt(n - 1))
            return memo[m][n] = editDistance(a, b, m - 1, n - 1, memo);
        return memo[m][n] = 1
            + IntStream
                  .of(editDistance(a, b, m, n - 1, memo), editDistance(a, b, m - 1, n, memo),
                      editDistance(a, b, m - 1, n - 1, memo))
                  .min()
                  .getAsInt();
    }

    static long countChange(int amount, int... coins) {
        long[] ways = new long[amount + 1];
        ways[0] = 1;
        for (int coin : coins)
            for (int j = coin; j <= amount; j++) ways[j] += ways[j - coin];
        return ways[amount];
    }

    static int lis(int[] values) {
        ArrayList<Integer> tails = new ArrayList<>();
        for (int v : values) {
            int at = Collections.binarySearch(tails, v);
            if (at < 0)
                at = -(at + 1);
            if (at == tails.size())
                tails.add(v);
            else
                tails.set(at, v);
        }
        return tails.size();
    }

    static Map<Integer, Long> memo = new HashMap<>();

    static long fib(int n) {
        if (n < 2)
            return n;
        if (memo.containsKey(n))
            return memo.get(n);
        long result = fib(n - 1) + fib(n - 2);
        memo.put(n, result);
        return result;
    }

    public static void main(String[] args) {
        System.out.println(knapsack(50, new int[] {10, 20, 30}, new int[] {60, 100, 120}, 3));
        System.out.println(lcs("thisisatest", "testing123testing"));
        System.out.println(editDistance("sunday", "saturday", 6, 8, new Integer[7][9]));
        System.out.println(countChange(100000, 1, 5, 10, 25, 50, 100));
        System.out.println(lis(new int[] {10, 22, 9, 33, 21, 50, 41, 60}));
        System.out.println(fib(90));
    }
}
