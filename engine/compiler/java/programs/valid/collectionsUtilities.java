import java.util.*;

public class Main {
    public static void main(String[] args) {
        List<Integer> list = new ArrayList<>(List.of(3, 1, 4, 1, 5, 9));
        Collections.reverse(list);
        Collections.swap(list, 0, 1);
        Collections.rotate(list, 2);
        System.out.println(
            list + " " + Collections.max(list) + Collections.min(list) + Collections.frequency(list, 1));
        Collections.sort(list);
        System.out.println(Collections.binarySearch(list, 4) + " " + Collections.nCopies(3, "ab")
            + Collections.emptyList() + Collections.singletonList(1) + Collections.disjoint(list, Set.of(2)));
        Collections.shuffle(list, new Random(7));
        System.out.println(Collections.unmodifiableList(list));
    }
}
