import java.util.*;
import java.util.function.*;
import java.util.stream.*;

public class Main {
    static class Person {
        final String name;

        Person(String name) {
            this.name = name;
        }

        String getName() {
            return name;
        }

        static int compareByName(Person a, Person b) {
            return a.name.compareTo(b.name);
        }

        String greet(String other) {
            return name + " greets " + other;
        }
    }

    public static void main(String[] args) {
        List<Person> people = Stream.of("Cy", "Al", "Bo").map(Person::new).collect(Collectors.toList());
        people.sort(Person::compareByName);
        people.stream().map(Person::getName).map(String::toUpperCase).forEach(System.out::println);
        Person first = people.get(0);
        Function<String, String> greeting = first::greet;
        first = null;
        System.out.println(greeting.apply("you"));
        BiFunction<Person, String, String> unbound = Person::greet;
        System.out.println(unbound.apply(people.get(1), "me"));
        IntFunction<int[]> allocate = int[] ::new;
        System.out.println(allocate.apply(3).length);
        Supplier<List<String>> create = ArrayList::new;
        System.out.println(create.get());
        System.out.println(
            Stream.of(1, 2).map(String::valueOf).map(Integer::valueOf).map(Object::toString).toList());
    }
}
