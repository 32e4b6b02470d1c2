public class Main {
    public static void main(String[] args) throws Exception {
        for (int c : "a\u00c9\u01c6$_\u2167\ud835\udc00\ud801\udc28 ".codePoints().toArray())
            System.out.println(Character.getType(c) + " " + Character.isLetter(c) + " " + Character.isAlphabetic(c) + " " + Character.isUpperCase(c) + " " + Character.toUpperCase(c) + " " + Character.toTitleCase(c) + " " + Character.isJavaIdentifierStart(c));
        System.out.println("a\ud835\udc00b".offsetByCodePoints(0, 2) + " " + "a\ud835\udc00".codePointBefore(3) + "  x \n   y".stripIndent() + "\\t\\101".translateEscapes());
    }
}
