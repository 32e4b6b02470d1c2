public class Main {
    public static void main(String[] args) throws Exception {
        for (double x : new double[] {-8.7, -7.2, 1, 27, 1e-310, 1e300})
            System.out.println(Math.cbrt(x) + " " + Math.hypot(x, 4) + " " + Math.hypot(x, x / 3) + " " + Math.cosh(x) + " " + Math.atan(x) + " " + StrictMath.exp(x));
        System.out.println(Math.nextUp(1f) + " " + Math.nextAfter(0.0, -1) + " " + Math.scalb(3.0, -1070) + " " + Math.getExponent(0.1) + " " + Math.IEEEremainder(7, 2));
        System.out.println(Math.fma(0.1, 10, -1) + " " + Math.multiplyHigh(1L << 62, 12) + " " + Double.toHexString(0.1) + " " + Float.toHexString(-2.5f));
        System.out.println(Float.parseFloat("1.0000001788139343261718749") + " " + Float.parseFloat("16777217") + " " + Float.parseFloat("1e39"));
    }
}
