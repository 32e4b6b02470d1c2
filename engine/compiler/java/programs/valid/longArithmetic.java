public class Main {
    public static void main(String[] args) {
        long factorial = 1;
        for (int i = 1; i <= 25; i++) factorial *= i;
        System.out.println(factorial);
        System.out.println(Long.MAX_VALUE + 1);
        System.out.println(1L << 40 | 5);
        System.out.println(-1L >>> 60);
        int million = 1_000_000;
        long wrong = million * million, right = (long) million * million;
        System.out.println(wrong + " " + right);
        System.out.println((int) right);
        System.out.println(Long.toBinaryString(-5L).length());
        System.out.println(Long.parseLong("-9223372036854775808"));
        System.out.println(Long.hashCode(right));
        System.out.println((double) right / 3);
        System.out.println((long) 1e30);
    }
}
