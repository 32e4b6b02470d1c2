import java.math.BigInteger;
import java.text.DecimalFormat;
import java.util.*;
import java.util.concurrent.*;

public class Main {
    static class Settings {
        static int volume = Integer.parseInt("loud");
    }

    static void printFailure(Runnable action) {
        try {
            action.run();
            System.out.println("no failure");
        } catch (RuntimeException | Error error) {
            System.out.println(error);
        }
    }

    public static void main(String[] args) {
        printFailure(() -> new Hashtable<>(4, 0f));
        printFailure(() -> new Hashtable<>(Map.of(1, 2)).replaceAll((key, value) -> null));
        printFailure(() -> new ConcurrentHashMap<>(Map.of(1, 2)).replaceAll((key, value) -> null));
        printFailure(() -> new CopyOnWriteArrayList<>(List.of(1, 2)).subList(2, 1));
        printFailure(() -> List.of(1, 2, 3).listIterator(4));
        printFailure(() -> new Scanner("12").hasNextInt(40));
        printFailure(() -> new Scanner("12").remove());
        printFailure(() -> new BigInteger(-8, new Random(1)));
        printFailure(() -> new DecimalFormat("#").setGroupingSize(128));
        printFailure(() -> Settings.volume++);
        printFailure(() -> Settings.volume++);
    }
}
