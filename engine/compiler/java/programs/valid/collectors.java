import java.util.*;
import java.util.function.*;
import java.util.stream.*;

public class Main {
    record Sale(String city, String product, int amount) {}

    public static void main(String[] args) {
        List<Sale> sales = List.of(new Sale("Oslo", "pen", 5), new Sale("Rome", "ink", 7),
            new Sale("Oslo", "ink", 2), new Sale("Lima", "pen", 9));
        System.out.println(
            sales.stream().collect(Collectors.groupingBy(Sale::city, Collectors.summingInt(Sale::amount))));
        System.out.println(""
            + sales.stream().collect(Collectors.groupingBy(s
                -> s.product(),
                TreeMap::new, Collectors.mapping(s -> s.city(), Collectors.toCollection(TreeSet::new)))));
        System.out.println(
            sales.stream().collect(Collectors.partitioningBy(s -> s.amount() > 5, Collectors.counting())));
        Map<String, Map<String, Double>> nested = sales.stream().collect(Collectors.groupingBy(
            Sale::product, Collectors.groupingBy(Sale::city, Collectors.averagingInt(Sale::amount))));
        System.out.println(nested);
        System.out.println(sales.stream().collect(Collectors.groupingBy(Sale::product,
            Collectors.collectingAndThen(
                Collectors.maxBy(Comparator.comparingInt(Sale::amount)), best -> best.get().city()))));
        Map<String, Integer> totals =
            sales.stream().collect(Collectors.toMap(Sale::city, Sale::amount, Integer::sum));
        LinkedHashMap<String, Integer> ranked =
            totals.entrySet()
                .stream()
                .sorted(Map.Entry.<String, Integer>comparingByValue().reversed().thenComparing(
                    Map.Entry.comparingByKey()))
                .collect(Collectors.toMap(
                    Map.Entry::getKey, Map.Entry::getValue, (a, b) -> a, LinkedHashMap::new));
        System.out.println(ranked);
        "banana".chars()
            .mapToObj(c -> (char) c)
            .collect(Collectors.groupingBy(Function.identity(), LinkedHashMap::new, Collectors.counting()))
            .forEach((c, n) -> System.out.println(c + "=" + (n + 0)));
    }
}
