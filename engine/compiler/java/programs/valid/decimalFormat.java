import java.text.*;
import java.util.*;

public class Main {
    public static void main(String[] args) {
        for (String pattern :
            new String[] {"#.##", "0.00", "#,###.00", "#,##0.0#", "000", "#", "$#,##0.00", "0.0%", "#.00"}) {
            DecimalFormat format = new DecimalFormat(pattern);
            System.out.println(format.format(1234567.891) + " " + format.format(0.125) + " "
                + format.format(-2.5) + " " + format.format(42) + " " + format.format(0.0));
        }
        System.out.println(NumberFormat.getInstance(Locale.US).format(9876543.21987) + " "
            + NumberFormat.getCurrencyInstance(Locale.US).format(5));
    }
}
