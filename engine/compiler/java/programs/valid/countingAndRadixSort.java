import java.util.*;

public class Main {
    static void countSort(int arr[], int n, int exp) {
        int output[] = new int[n];
        int i;
        int count[] = new int[10];
        Arrays.fill(count, 0);
        for (i = 0; i < n; i++) count[(arr[i] / exp) % 10]++;
        for (i = 1; i < 10; i++) count[i] += count[i - 1];
        for (i = n - 1; i >= 0; i--) output[--count[(arr[i] / exp) % 10]] = arr[i];
        for (i = 0; i < n; i++) arr[i] = output[i];
    }

    public static void main(String[] args) {
        int arr[] = {170, 45, 75, 90, 802, 24, 2, 66};
        int m = Arrays.stream(arr).max().getAsInt();
        for (int exp = 1; m / exp > 0; exp *= 10) countSort(arr, arr.length, exp);
        System.out.println(Arrays.toString(arr));
        float values[] = {(float) 0.897, (float) 0.565, 0.1234f};
        @SuppressWarnings("unchecked") Vector<Float>[] buckets = new Vector[3];
        for (int i = 0; i < 3; i++) buckets[i] = new Vector<Float>();
        for (float v : values) buckets[(int) (v * 3)].add(v);
        for (Vector<Float> bucket : buckets) {
            Collections.sort(bucket);
            System.out.print(bucket);
        }
    }
}
