import java.util.*;

public class Main {
    public static void main(String[] args) {
        int[] numbers = {5, 3, 9, 1};
        int copy[] = numbers.clone();
        Arrays.sort(copy);
        System.out.println(Arrays.toString(numbers) + Arrays.toString(copy) + Arrays.binarySearch(copy, 4)
            + Arrays.equals(numbers, copy));
        System.out.println(
            Arrays.toString(Arrays.copyOf(copy, 6)) + Arrays.toString(Arrays.copyOfRange(copy, 1, 3)));
        System.arraycopy(copy, 0, copy, 1, 3);
        System.out.println(Arrays.toString(copy));
        System.out.println(Arrays.toString(new boolean[2]) + Arrays.toString(new String[1])
            + Arrays.toString(new double[1]) + Arrays.toString(new long[] {1, 2}));
        int i = 0;
        numbers[i++] = numbers[i++] + i;
        numbers[i] += 10;
        System.out.println(Arrays.toString(numbers));
        Integer[] boxed = {2, 7, 4};
        Arrays.sort(boxed, Collections.reverseOrder());
        System.out.println(Arrays.asList(boxed));
        try {
            numbers[4] = 0;
        } catch (ArrayIndexOutOfBoundsException e) {
            System.out.println(e);
        }
        try {
            numbers = new int[-1];
        } catch (NegativeArraySizeException e) {
            System.out.println(e.getMessage());
        }
    }
}
