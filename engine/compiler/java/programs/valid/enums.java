import java.util.*;
import java.util.function.*;

public class Main {
    enum Planet {
        MERCURY(3.303e+23, 2.4397e6),
        EARTH(5.976e+24, 6.37814e6);
        private final double mass, radius;
        Planet(double mass, double radius) {
            this.mass = mass;
            this.radius = radius;
        }

        double gravity() {
            return 6.67300E-11 * mass / (radius * radius);
        }
    }

    enum Operation implements IntBinaryOperator {
        ADD("+") {
            public int applyAsInt(int a, int b) {
                return a + b;
            }
        },

        MULTIPLY("*") {
            public int applyAsInt(int a, int b) {
                return a * b;
            }
        };

        static final Map<String, Operation> BY_SYMBOL = new HashMap<>();
        static {
            for (Operation each : values()) BY_SYMBOL.put(each.symbol, each);
        }
        final String symbol;

        Operation(String symbol) {
            this.symbol = symbol;
        }
    }

    public static void main(String[] args) {
        for (Planet planet : Planet.values())
            System.out.printf("%s %d %.2f%n", planet, planet.ordinal(), planet.gravity());
        System.out.println(Operation.BY_SYMBOL.get("*").applyAsInt(6, 7) + " "
            + Operation.valueOf("ADD").compareTo(Operation.MULTIPLY) + " "
            + (Planet.EARTH == Enum.valueOf(Planet.class, "EARTH")));
        try {
            Planet.valueOf("PLUTO");
        } catch (IllegalArgumentException e) {
            System.out.println(e.getMessage());
        }
    }
}
