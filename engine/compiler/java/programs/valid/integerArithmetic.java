public class Main {
    public static void main(String[] args) {
        int big = Integer.MAX_VALUE;
        System.out.println(big + 1);
        System.out.println(-7 / 2 + " " + -7 % 2 + " " + Math.floorMod(-7, 2) + " " + Math.floorDiv(-7, 2));
        System.out.println(123456789 * 987654321);
        System.out.println(Integer.MIN_VALUE / -1);
        System.out.println(Math.abs(Integer.MIN_VALUE));
        byte b = (byte) 200;
        b += 100;
        short s = (short) 70000;
        System.out.println(b + " " + s);
        int i = 5;
        i = i++ + ++i;
        System.out.println(i);
        i *= 2.7;
        System.out.println(i);
        System.out.println(0x7f + 0b101 + 017 + 1_000);
        System.out.println(-2147483648);
    }
}
