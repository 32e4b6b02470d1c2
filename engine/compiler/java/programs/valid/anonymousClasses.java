import java.util.*;

public class Main {
    static abstract class Task {
        final String title;

        Task(String title) {
            this.title = title;
            prepare();
        }

        void prepare() {}

        abstract int run(int input);
    }

    int bonus = 100;

    Task createTask(int factor) {
        return new Task("scale") {
            int calls;
            @Override
            void prepare() {
                System.out.println("factor " + factor);
            }
            int run(int input) {
                return input * factor + bonus + calls++;
            }
        };
    }

    public static void main(String[] args) {
        Task task = new Main().createTask(3);
        System.out.println(task.title + task.run(1) + " " + task.run(1) + task.getClass().getName());
        var counter = new Object() {
            int count;
            void add() {
                count++;
            }
        };
        counter.add();
        System.out.println(counter.count);
        Map<String, Integer> ages = new HashMap<>() {
            {
                put("a", 1);
                put("b", 2);
            }
        };
        System.out.println(ages);
        List<String> words = Arrays.asList("ccc", "a", "bb");
        Collections.sort(words, new Comparator<>() {
            public int compare(String x, String y) {
                return x.length() - y.length();
            }
        });
        System.out.println(words);
    }
}
