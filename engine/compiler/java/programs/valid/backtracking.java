import java.util.*;
import java.util.stream.*;

public class Main {
    static final int N = 6;
    static int solutions;

    static boolean isSafe(int[] queens, int row, int col) {
        for (int r = 0; r < row; r++)
            if (queens[r] == col || Math.abs(queens[r] - col) == row - r)
                return false;
        return true;
    }

    static void placeQueens(int[] queens, int row) {
        if (row == N) {
            if (solutions++ == 0)
                for (int q : queens)
                    System.out.println(". ".repeat(q) + "Q"
                        + " .".repeat(N - q - 1));
            return;
        }
        for (int col = 0; col < N; col++)
            if (isSafe(queens, row, col)) {
                queens[row] = col;
                placeQueens(queens, row + 1);
            }
    }

    static boolean solveSudoku(char[][] b) {
        for (int i = 0; i < 9; i++)
            for (int j = 0; j < 9; j++) {
                if (b[i][j] != '0')
                    continue;
            next:
                for (char c = '1'; c <= '9'; c++) {
                    for (int k = 0; k < 9; k++)
                        if (b[k][j] == c || b[i][k] == c || b[i / 3 * 3 + k / 3][j / 3 * 3 + k % 3] == c)
                            continue next;
                    b[i][j] = c;
                    if (solveSudoku(b))
                        return true;
                    b[i][j] = '0';
                }
                return false;
            }
        return true;
    }

    static <E> List<List<E>> permutations(List<E> items) {
        if (items.isEmpty())
            return Collections.singletonList(Collections.emptyList());
        List<List<E>> result = new ArrayList<>();
        for (E head : items) {
            List<E> rest = new ArrayList<>(items);
            rest.remove(head);
            for (List<E> tail : permutations(rest)) {
                LinkedList<E> p = new LinkedList<>(tail);
                p.push(head);
                result.add(p);
            }
        }
        return result;
    }

    static <T> Set<Set<T>> powerSet(Set<T> set) {
        Set<Set<T>> sets = new HashSet<Set<T>>();
        if (set.isEmpty()) {
            sets.add(new HashSet<T>());
            return sets;
        }
        List<T> list = new ArrayList<T>(set);
        for (Set<T> rest : powerSet(new HashSet<T>(list.subList(1, list.size())))) {
            Set<T> with = new HashSet<T>(rest);
            with.add(list.get(0));
            sets.add(with);
            sets.add(rest);
        }
        return sets;
    }

    public static void main(String[] args) {
        placeQueens(new int[N], 0);
        System.out.println(solutions);
        char[][] board =
            Stream
                .of("530070000 600195000 098000060 800060003 400803001 700020006 060000280 000419005 000080079"
                        .split(" "))
                .map(String::toCharArray)
                .toArray(char[][] ::new);
        if (solveSudoku(board))
            for (char[] row : board) System.out.println(row);
        System.out.println(permutations(List.of('a', 'b', 'c')));
        System.out.println(powerSet(new TreeSet<>(Set.of(1, 2, 3, 4))));
    }
}
