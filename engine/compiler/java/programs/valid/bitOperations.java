public class Main {
    public static void main(String[] args) {
        System.out.println(5 & 3);
        System.out.println(5 | 3);
        System.out.println(5 ^ 3);
        System.out.println(~5);
        System.out.println(-17 >> 2);
        System.out.println(-17 >>> 28);
        System.out.println(1 << 35);
        System.out.println(Integer.toBinaryString(-42));
        System.out.println(Integer.toHexString(255) + Integer.toOctalString(8));
        System.out.println(Integer.bitCount(1023) + " " + Integer.highestOneBit(100) + " "
            + Integer.numberOfTrailingZeros(48) + " " + Integer.numberOfLeadingZeros(1) + " "
            + Long.numberOfLeadingZeros(1L << 40));
        System.out.println(Integer.reverse(1) + " " + Integer.rotateLeft(0x80000001, 1) + " "
            + Integer.parseInt("-ff", 16) + " " + Integer.toString(35, 36));
        System.out.println(true ^ true | false & true);
    }
}
