import java.util.*;
import java.util.function.*;
import java.util.stream.*;

public class Main {
    static class Employee {
        private final int id, age;
        private final String name, gender, department;
        private final double salary;

        Employee(int id, String name, int age, String gender, String department, double salary) {
            this.id = id;
            this.name = name;
            this.age = age;
            this.gender = gender;
            this.department = department;
            this.salary = salary;
        }

        public int getId() {
            return id;
        }

        public int getAge() {
            return age;
        }

        public String getName() {
            return name;
        }

        public String getGender() {
            return gender;
        }

        public String getDepartment() {
            return department;
        }

        public double getSalary() {
            return salary;
        }

        @Override
        public String toString() {
            return "Employee{id=" + id + ", name='" + name + '\'' + '}';
        }
    }

    public static void main(String[] args) {
        List<Employee> list = new ArrayList<Employee>();
        list.add(new Employee(111, "Jia", 32, "Female", "HR", 25000.0));
        list.add(new Employee(122, "Paul", 25, "Male", "Sales", 13500.7));
        list.add(new Employee(133, "Martin", 29, "Male", "Infrastructure", 18000.1));
        list.add(new Employee(144, "Murali", 28, "Male", "Product", 32500.0));
        list.add(new Employee(155, "Nima", 27, "Female", "HR", 22700.3));
        list.add(new Employee(166, "Iqbal", 43, "Male", "Product", 10500.0));
        Map<String, Long> byGender =
            list.stream().collect(Collectors.groupingBy(Employee::getGender, Collectors.counting()));
        System.out.println(byGender);
        list.stream().map(Employee::getDepartment).distinct().forEach(System.out::println);
        Optional<Employee> top =
            list.stream().collect(Collectors.maxBy(Comparator.comparingDouble(Employee::getSalary)));
        System.out.println(top.get());
        Set<Map.Entry<String, Double>> averages = list.stream()
                                                      .collect(Collectors.groupingBy(Employee::getDepartment,
                                                          Collectors.averagingDouble(Employee::getSalary)))
                                                      .entrySet();
        for (Map.Entry<String, Double> entry : averages)
            System.out.println(entry.getKey() + " : " + entry.getValue());
        DoubleSummaryStatistics statistics =
            list.stream().collect(Collectors.summarizingDouble(Employee::getSalary));
        System.out.println(statistics.getAverage() + " " + statistics);
        list.stream()
            .collect(Collectors.partitioningBy(e -> e.getAge() > 28))
            .forEach(
                (older, group)
                    -> System.out.println(older + " "
                        + group.stream().map(Employee::getName).collect(Collectors.joining(", ", "<", ">"))));
        System.out.println(list.stream()
                .sorted(Comparator.comparing(Employee::getSalary, Comparator.reverseOrder()))
                .skip(1)
                .findFirst()
                .map(Employee::getName)
                .orElse("none"));
        Map<String, Optional<Employee>> oldest =
            list.stream().collect(Collectors.groupingBy(Employee::getGender,
                Collectors.reducing(BinaryOperator.maxBy(Comparator.comparing(Employee::getAge)))));
        System.out.println(oldest);
        Map<Integer, Employee> byId = list.stream().collect(Collectors.toMap(Employee::getId, e -> e));
        System.out.println(byId.keySet());
        list.stream()
            .collect(Collectors.groupingBy(Employee::getDepartment, Collectors.counting()))
            .entrySet()
            .stream()
            .filter(e -> e.getValue() > 1)
            .sorted(Collections.reverseOrder(Map.Entry.comparingByKey()))
            .map(Map.Entry::getKey)
            .forEach(System.out::println);
        Map<String, List<String>> names = list.stream().collect(Collectors.groupingBy(e
            -> e.getName().substring(0, 1),
            Collectors.mapping(Employee::getName, Collectors.toUnmodifiableList())));
        System.out.println(names);
        System.out.println(
            list.stream().collect(Collectors.toUnmodifiableMap(Employee::getId, Employee::getName)).get(111));
    }
}
