import java.math.*;

public class Main {
    public static void main(String[] args) {
        BigDecimal price = new BigDecimal("19.99"), rate = BigDecimal.valueOf(0.075);
        System.out.println(price.multiply(rate) + " "
            + price.multiply(rate).setScale(2, RoundingMode.HALF_EVEN) + " "
            + price.add(BigDecimal.ONE).negate());
        System.out.println(new BigDecimal(0.1));
        System.out.println(BigDecimal.ONE.divide(new BigDecimal(3), 5, RoundingMode.HALF_UP) + " "
            + BigDecimal.TEN.divide(new BigDecimal(4)) + " "
            + new BigDecimal(22).divide(new BigDecimal(7), MathContext.DECIMAL64) + " "
            + new BigDecimal("600.0").stripTrailingZeros());
        System.out.println(new BigDecimal("1.0").equals(BigDecimal.ONE) + " "
            + new BigDecimal("1.0").compareTo(BigDecimal.ONE));
        try {
            BigDecimal.ONE.divide(new BigDecimal(3));
        } catch (ArithmeticException e) {
            System.out.println(e.getMessage());
        }
        System.out.printf("%.1f%n", price);
    }
}
