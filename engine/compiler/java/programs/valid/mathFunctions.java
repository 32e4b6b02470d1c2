public class Main {
    public static void main(String[] args) {
        System.out.println(Math.round(2.5) + " " + Math.round(-2.5) + " " + Math.round(2.4f) + " "
            + Math.rint(2.5) + " " + Math.ceil(-0.5) + " " + Math.floor(7));
        System.out.println(
            Math.pow(2, 10) + " " + Math.sqrt(2) + " " + Math.cbrt(27) + " " + Math.hypot(3, 4));
        System.out.println(
            Math.max(1, 2L) + " " + Math.min(1.5f, 2) + " " + Math.abs(-2.5) + " " + Math.signum(-3.0));
        System.out.println(Math.toDegrees(Math.PI) + " " + Math.sin(Math.toRadians(30)) + " "
            + Math.log10(1000) + " " + Math.log(Math.E));
        System.out.println(Math.pow(10, -5) + " " + Math.pow(1.05, 10) + " " + Math.pow(3, 30) + " "
            + Math.pow(7, 0.5) + " " + Math.exp(2));
        try {
            Math.addExact(Integer.MAX_VALUE, 1);
        } catch (ArithmeticException e) {
            System.out.println(e.getMessage());
        }
    }
}
