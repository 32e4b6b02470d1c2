public class Main {
    public static void main(String[] args) {
        System.out.println(0.1 + 0.2);
        System.out.println(0.1f + 0.2f);
        System.out.println(1.0 / 3);
        System.out.println(1f / 3);
        System.out.println(100.0);
        System.out.println(1e7);
        System.out.println(1234567.0);
        System.out.println(0.001);
        System.out.println(0.0001);
        System.out.println(1.5e-10f);
        System.out.println(-0.0);
        System.out.println(1 / 0.0);
        System.out.println(0.0 / 0);
        System.out.println(
            Double.MAX_VALUE + " " + Double.MIN_VALUE + " " + Float.MAX_VALUE + " " + Float.MIN_VALUE);
        System.out.println((double) 0.1f);
        System.out.println((int) -3.99 + " " + (int) Double.NaN + " " + (char) 65.7);
        System.out.println(5.5 % 2);
        System.out.println(Double.compare(0.0, -0.0));
        System.out.println(Double.doubleToLongBits(1.5));
        System.out.println(1. + 2d + 3F);
    }
}
