public class Main {
    public static void main(String[] args) {
        double a = 2.3, b = 4, c = 5.6;
        double determinant = b * b - 4 * a * c;
        double real = -b / (2 * a), imaginary = Math.sqrt(-determinant) / (2 * a);
        System.out.format("root1 = %.2f+%.2fi", real, imaginary);
        System.out.format("\nroot2 = %.2f-%.2fi\n", real, imaginary);
        float principal = 1000f, rate = 7.3f;
        System.out.println(principal * rate * 3 / 100);
        System.out.println(principal * Math.pow(1 + rate / 100, 3));
        System.out.println(
            Math.log1p(0.5) + " " + Math.expm1(1) + " " + Math.ulp(1.0) + " " + StrictMath.sqrt(2));
    }
}
