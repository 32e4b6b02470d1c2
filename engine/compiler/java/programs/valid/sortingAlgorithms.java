import static java.util.Arrays.copyOf;
import java.lang.reflect.Array;
import java.util.*;
interface SortAlgorithm {
    <T extends Comparable<T>> T[] sort(T[] unsorted);

    @SuppressWarnings("unchecked")
    default<T extends Comparable<T>> List<T> sort(List<T> unsorted) {
        return Arrays.asList(sort(unsorted.toArray((T[]) new Comparable[unsorted.size()])));
    }
}

final class SortUtils {
    private SortUtils() {}

    static <T> void swap(T[] array, int i, int j) {
        T held = array[i];
        array[i] = array[j];
        array[j] = held;
    }

    static <T extends Comparable<T>> boolean less(T v, T w) {
        return v.compareTo(w) < 0;
    }

    static void print(List<?> items) {
        items.stream().map(Object::toString).map(s -> s + " ").forEach(System.out::print);
        System.out.println();
    }
}

class QuickSort implements SortAlgorithm {
    @Override
    public <T extends Comparable<T>> T[] sort(T[] array) {
        doSort(array, 0, array.length - 1);
        return array;
    }

    private static <T extends Comparable<T>> void doSort(T[] array, int left, int right) {
        if (left >= right)
            return;
        T pivot = array[(left + right) >>> 1];
        int i = left, j = right;
        while (i <= j) {
            while (SortUtils.less(array[i], pivot)) ++i;
            while (SortUtils.less(pivot, array[j])) --j;
            if (i <= j)
                SortUtils.swap(array, i++, j--);
        }
        doSort(array, left, j);
        doSort(array, i, right);
    }
}

class MergeSort implements SortAlgorithm {
    private Comparable[] aux;

    public <T extends Comparable<T>> T[] sort(T[] array) {
        aux = new Comparable[array.length];
        merge(array, 0, array.length - 1);
        return array;
    }

    @SuppressWarnings("unchecked")
    private <T extends Comparable<T>> void merge(T[] a, int left, int right) {
        if (left >= right)
            return;
        int mid = (left + right) / 2;
        merge(a, left, mid);
        merge(a, mid + 1, right);
        System.arraycopy(a, left, aux, left, right + 1 - left);
        for (int k = left, i = left, j = mid + 1; k <= right; k++) {
            if (j > right)
                a[k] = (T) aux[i++];
            else if (i > mid)
                a[k] = (T) aux[j++];
            else if (SortUtils.less(aux[j], aux[i]))
                a[k] = (T) aux[j++];
            else
                a[k] = (T) aux[i++];
        }
    }
}

class HeapSort implements SortAlgorithm {
    public <T extends Comparable<T>> T[] sort(T[] a) {
        int n = a.length;
        for (int k = n / 2 - 1; k >= 0; k--) sink(a, k, n);
        while (n > 1) {
            SortUtils.swap(a, 0, --n);
            sink(a, 0, n);
        }
        return a;
    }

    static <T extends Comparable<T>> void sink(T[] a, int k, int n) {
        for (int j; (j = 2 * k + 1) < n; k = j) {
            if (j + 1 < n && SortUtils.less(a[j], a[j + 1]))
                j++;
            if (!SortUtils.less(a[k], a[j]))
                break;
            SortUtils.swap(a, k, j);
        }
    }
}

public class Main {
    public static void main(String[] args) {
        Integer[] numbers = {4, 23, 6, 78, 1, 54, 231, 9, 12};
        for (SortAlgorithm algorithm : List.of(new QuickSort(), new MergeSort(), new HeapSort())) {
            System.out.println(algorithm.getClass().getSimpleName()
                + Arrays.toString(algorithm.sort(copyOf(numbers, numbers.length))));
            SortUtils.print(algorithm.sort(Arrays.asList("c", "a", "e", "b")));
        }
    }
}
