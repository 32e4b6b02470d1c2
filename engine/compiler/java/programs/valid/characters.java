public class Main {
    public static void main(String[] args) {
        char c = 'a';
        c++;
        c += 2;
        System.out.println(c);
        System.out.println(c + 1);
        System.out.println((char) (c + 1));
        System.out.println("" + c + 1);
        System.out.println('a' + 'b' + "c");
        System.out.println(true ? 'x' : 0);
        int zero = 0;
        System.out.println(true ? 'x' : zero);
        for (char each : "aZ5 _".toCharArray())
            System.out.println(Character.isLetter(each) + " " + Character.isDigit(each) + " "
                + Character.isWhitespace(each) + " " + Character.toUpperCase(each) + " "
                + Character.getNumericValue(each));
        System.out.println('\u0041' + "\t\\\"\101");
        System.out.println((int) Character.MAX_VALUE);
        System.out.println(Character.forDigit(11, 16));
        System.out.println(new char[] {'h', 'i'});
        System.out.println(Character.valueOf('a').compareTo('d'));
    }
}
