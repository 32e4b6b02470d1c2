import java.util.*;

public class Main {
    static class Animal {}
    static class Dog extends Animal {}
    static class Cat extends Animal {}

    static String describe(Object value) {
        if (value instanceof Dog[]) return "dogs";
        if (value instanceof Animal[]) return "animals";
        if (value instanceof int[][] rows) return rows.length + " rows";
        if (value instanceof boolean[]) return "flags";
        return value instanceof Object[] ? "objects" : "other";
    }

    public static void main(String[] args) {
        Animal[] animals = new Dog[2];
        animals[0] = new Dog();
        animals[1] = null;
        for (Animal[] target : List.of(animals, animals.clone(), Arrays.copyOf(animals, 3), new Animal[2])) {
            try {
                target[1] = new Cat();
                System.out.println("stored");
            } catch (ArrayStoreException error) {
                System.out.println(error);
            }
        }
        for (Object value : new Object[] {animals, new Cat[0], new int[3][], new boolean[1], new String[0], new int[0]})
            System.out.println(describe(value) + " " + value.getClass().getName() + " " + value.getClass().getSimpleName());
        System.out.println(((Dog[]) animals).length + " " + (new long[0].getClass() == long[].class) + " " + String[][].class);
        try {
            Object numbers = new Integer[] {1};
            System.out.println(((String[]) numbers).length);
        } catch (ClassCastException error) {
            System.out.println(error.getMessage());
        }
        System.out.println(Arrays.deepToString(new Object[] {new boolean[] {true}, new boolean[][] {{false}}}));
    }
}
