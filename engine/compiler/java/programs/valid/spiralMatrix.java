import java.util.*;
import java.util.stream.*;

public class Main {
    public static void main(String[] args) {
        int n = 4, value = 1;
        int[] matrix[] = new int[n][n];
        for (int top = 0, bottom = n - 1; top <= bottom; top++, bottom--) {
            for (int j = top; j <= bottom; j++) matrix[top][j] = value++;
            for (int i = top + 1; i <= bottom; i++) matrix[i][bottom] = value++;
            for (int j = bottom - 1; j >= top; j--) matrix[bottom][j] = value++;
            for (int i = bottom - 1; i > top; i--) matrix[i][top] = value++;
        }
        int width = String.valueOf(n * n).length() + 1;
        for (int[] row : matrix)
            System.out.println(Arrays.stream(row)
                    .mapToObj(v -> String.format("%" + width + "d", v))
                    .reduce("", String::concat));
        System.out.println(Arrays.stream(matrix).flatMapToInt(Arrays::stream).max().orElse(0) + " "
            + Stream.of(matrix).mapToInt(r -> r[0]).sum());
    }
}
