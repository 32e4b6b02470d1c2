import java.util.*;
import java.util.function.*;
import java.util.stream.*;

public class Main {
    public static void main(String[] args) {
        String[] array = {"b", "a", "c", "a"};
        List<String> list = new ArrayList<>();
        Collections.addAll(list, array);
        Set<String> unique = new TreeSet<>(list);
        System.out.println(unique);
        int[] primitive = Stream.of(3, 1, 2).mapToInt(i -> i).toArray();
        List<Integer> boxed = Arrays.stream(primitive).boxed().collect(Collectors.toList());
        Integer[] wrappers = boxed.toArray(Integer[] ::new);
        Arrays.sort(wrappers, 0, 2);
        System.out.println(Arrays.toString(wrappers));
        ArrayList<String> copy = (ArrayList<String>) ((ArrayList<String>) list).clone();
        copy.retainAll(Collections.singleton("a"));
        System.out.println(copy + " " + list);
        Map<String, Integer> lengths =
            list.stream().distinct().collect(Collectors.toMap(Function.identity(), String::length));
        System.out.println(lengths);
        System.out.println(list.stream().sorted(String::compareToIgnoreCase).toArray(String[] ::new)[0]);
        List<List<Integer>> grid = new ArrayList<>(Collections.nCopies(2, new ArrayList<>()));
        grid.get(0).add(1);
        System.out.println(grid);
        System.out.println(Collections.indexOfSubList(list, List.of("c", "a")));
    }
}
