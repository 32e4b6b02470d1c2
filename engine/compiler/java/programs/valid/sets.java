import java.util.*;

public class Main {
    public static void main(String[] args) {
        TreeSet<Integer> set = new TreeSet<>(Arrays.asList(9, 1, 5, 3, 7));
        System.out.println(set.first() + " " + set.ceiling(4) + " " + set.lower(1) + set.headSet(5)
            + set.tailSet(5) + set.subSet(2, 8) + set.descendingSet() + set.pollLast());
        Set<Integer> other = new HashSet<>(List.of(3, 4, 5)), union = new HashSet<>(set),
                     common = new HashSet<>(set);
        union.addAll(other);
        common.retainAll(other);
        set.removeAll(other);
        System.out.println(union + " " + common + " " + set + union.containsAll(other) + other.add(3));
        TreeSet<String> byLength =
            new TreeSet<>(Comparator.comparing(String::length).thenComparing(Comparator.reverseOrder()));
        Collections.addAll(byLength, "bb", "a", "cc", "bb");
        System.out.println(byLength);
        BitSet bits = new BitSet();
        bits.set(2, 5);
        bits.flip(3);
        System.out.println(bits + " " + bits.cardinality());
    }
}
