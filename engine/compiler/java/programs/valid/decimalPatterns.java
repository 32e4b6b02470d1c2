import java.text.*;
import java.util.*;
import java.math.*;

public class Main {
    static void attempt(Runnable action) {
        try {
            action.run();
        } catch (RuntimeException error) {
            System.out.println(error);
        }
    }

    public static void main(String[] args) throws Exception {
        for (String pattern : new String[] {"0.00E0", "#.##E0", "$000.0#;($#)", "'#'##,##.", "#.#%"})
            for (double value : new double[] {0, 0.125, -1234.565, 99999, 1e-5}) System.out.println(new DecimalFormat(pattern).format(value));
        DecimalFormatSymbols symbols = new DecimalFormatSymbols(Locale.US);
        symbols.setDecimalSeparator(',');
        symbols.setGroupingSeparator('.');
        System.out.println(new DecimalFormat("#,##0.00", symbols).format(1234567.891) + " " + NumberFormat.getInstance(Locale.US).parse("1,234.5 kg"));
        System.out.println(MessageFormat.format("{0}''s {1} '{0}' {2,number,#.#}", "Ada", 12345, 2.25));
        MathContext context = new MathContext(12);
        System.out.println(new BigDecimal(2).sqrt(context) + " " + new BigDecimal("1.05").pow(-30, context) + " " + new BigDecimal("2.345").setScale(2, BigDecimal.ROUND_HALF_DOWN));
        System.out.println(Arrays.toString(new BigDecimal("10.50").divideAndRemainder(new BigDecimal("3"))) + new BigInteger(BigInteger.valueOf(-129).toByteArray()));
        attempt(() -> String.format("%.2d", 1));
        attempt(() -> String.format("%,s", 1));
    }
}
