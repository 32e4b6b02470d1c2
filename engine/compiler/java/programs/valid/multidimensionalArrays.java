import java.util.*;

public class Main {
    public static void main(String[] args) {
        int[][] triangle = new int[4][];
        for (int row = 0; row < 4; row++) {
            triangle[row] = new int[row + 1];
            triangle[row][0] = triangle[row][row] = 1;
            for (int k = 1; k < row; k++) triangle[row][k] = triangle[row - 1][k - 1] + triangle[row - 1][k];
        }
        System.out.println(Arrays.deepToString(triangle));
        char[][] board = new char[2][3];
        for (char[] row : board) Arrays.fill(row, '.');
        board[1][2] = '#';
        System.out.println(Arrays.deepToString(board));
        long[][][] cube = new long[2][1][2];
        cube[1][0][1]--;
        System.out.println(Arrays.deepToString(cube));
        int[][] intervals = {{5, 6}, {1, 9}, {1, 2}};
        Arrays.sort(intervals, (a, b) -> a[0] != b[0] ? a[0] - b[0] : a[1] - b[1]);
        System.out.println(Arrays.deepToString(intervals));
        Arrays.sort(intervals, Comparator.comparingInt(a -> - a[1]));
        System.out.println(
            Arrays.deepToString(Arrays.stream(intervals).map(int[] ::clone).toArray(int[][] ::new)));
    }
}
