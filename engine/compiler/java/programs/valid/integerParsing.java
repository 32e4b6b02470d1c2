public class Main {
    public static void main(String[] args) {
        System.out.println(Integer.parseInt("+42") + Integer.valueOf("101", 2) + Integer.decode("0x1F"));
        System.out.println(Integer.toUnsignedString(-1) + " " + Integer.parseUnsignedInt("4294967295") + " "
            + Integer.reverseBytes(1) + " " + Long.toString(255, 2));
        System.out.println(Boolean.valueOf("TRUE") + " " + Short.parseShort("12") + Byte.valueOf("3")
            + Float.parseFloat("1e3f") + Double.toString(5));
        System.out.println(Integer.compare(3, 4) + " " + Character.compare('a', 'c') + " "
            + Boolean.compare(true, false) + " " + Double.valueOf(2.5).compareTo(1.0));
        System.out.println(Character.isJavaIdentifierStart('_') + " " + Character.isSurrogate('a') + " "
            + Character.charCount(0x1F600) + " "
            + "a😀".codePointCount(0, 3) + new StringBuilder("a😀b").reverse());
    }
}
