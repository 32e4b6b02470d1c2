import java.text.*;
import java.util.*;

public class Main {
    static class InsufficientFunds extends Exception {
        final double missing;

        InsufficientFunds(double missing) {
            super("Missing " + missing);
            this.missing = missing;
        }
    }

    static void withdraw(double amount) throws InsufficientFunds {
        if (amount > 10)
            throw new InsufficientFunds(amount - 10);
    }

    static int overrideResult() {
        try {
            throw new RuntimeException();
        } catch (RuntimeException e) {
            return 1;
        } finally {
            System.out.println("finally");
        }
    }

    public static void main(String[] args) {
        try {
            try {
                withdraw(12.5);
            } catch (InsufficientFunds e) {
                throw new IllegalStateException("failed", e);
            } finally {
                System.out.println("cleanup");
            }
        } catch (RuntimeException e) {
            System.out.println(e + " <- " + e.getCause());
        }
        System.out.println(overrideResult());
        for (String text : new String[] {"0", "x1", "", "99999999999"}) try {
                System.out.println(10 / Integer.parseInt(text));
            } catch (ArithmeticException | NumberFormatException e) {
                System.out.println(e.getClass().getSimpleName() + ": " + e.getMessage());
            }
        try {
            Double.parseDouble("abc");
        } catch (Exception e) {
            System.out.println(e);
        }
        try {
            new ArrayList<String>().get(0);
        } catch (Exception e) {
            System.out.println(e);
        }
    }
}
