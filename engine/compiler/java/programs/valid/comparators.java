import java.util.*;

public class Main {
    record Employee(String name, int age, double salary) {}

    public static void main(String[] args) {
        List<Employee> staff = new ArrayList<>(
            List.of(new Employee("Cy", 30, 10), new Employee("Al", 30, 20), new Employee("Bo", 25, 20)));
        staff.sort(Comparator.comparing(Employee::age).reversed().thenComparing(Employee::name));
        System.out.println(staff);
        staff.sort(Comparator.comparingDouble((Employee e) -> e.salary()).thenComparingInt(e -> e.age()));
        System.out.println(staff);
        Collections.sort(staff, Comparator.comparing(e -> e.name(), Comparator.reverseOrder()));
        System.out.println(
            staff.get(0).name() + Collections.min(staff, Comparator.comparing(e -> e.salary)).name());
        List<String> names = Arrays.asList("b", null, "a");
        names.sort(Comparator.nullsFirst(Comparator.naturalOrder()));
        System.out.println(names);
    }
}
