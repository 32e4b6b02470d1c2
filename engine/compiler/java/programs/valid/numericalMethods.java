import java.util.function.*;

public class Main {
    static double integrate(DoubleUnaryOperator f, double a, double b, int n) {
        double h = (b - a) / n, sum = f.applyAsDouble(a) + f.applyAsDouble(b);
        for (int i = 1; i < n; i++) sum += (i % 2 == 0 ? 2 : 4) * f.applyAsDouble(a + i * h);
        return sum * h / 3;
    }

    public static void main(String[] args) {
        System.out.println(integrate(Math::sin, 0, Math.PI, 100) + " "
            + integrate(x -> Math.exp(-x * x), -5, 5, 200) + " " + integrate(Math::log, 1, 2, 50));
        double x = 1;
        while (Math.abs(Math.cos(x) - x) > 1E-12) x -= (Math.cos(x) - x) / (-Math.sin(x) - 1);
        System.out.println(x);
        System.out.println(2 * 6372.8
            * Math.asin(Math.sqrt(Math.pow(Math.sin(Math.toRadians(2.18) / 2), 2)
                + Math.pow(Math.sin(Math.toRadians(31.73) / 2), 2) * Math.cos(Math.toRadians(36.12))
                    * Math.cos(Math.toRadians(33.94)))));
        System.out.println(Math.tan(1) + " " + Math.atan2(1, 2) + " " + Math.log(8) / Math.log(2) + " "
            + Math.pow(2, 0.1) + " " + Math.pow(1.1, 50));
    }
}
