import java.util.*;

public class Main {
    public static void main(String[] args) {
        String s = "  Hello, World!  ";
        System.out.println(s.trim().toUpperCase() + s.length() + s.strip().charAt(4) + s.indexOf('o')
            + s.lastIndexOf("o") + s.contains("World"));
        s = s.trim();
        System.out.println(s.substring(7) + s.substring(0, 5) + s.replace('l', 'L')
            + s.replace("World", "Java") + s.startsWith("Hello") + s.endsWith("!"));
        System.out.println("apple".compareTo("banana") + " "
            + "a".compareToIgnoreCase("B") + " "
            + "Aa".hashCode() + " "
            + "ab".repeat(3) + " ".isBlank());
        System.out.println(String.join("-", "a", "b") + String.join("/", List.of("x", "y"))
            + String.valueOf(3.0) + String.valueOf(new char[] {'o', 'k'}));
        String nothing = null;
        nothing += 1;
        System.out.println(nothing);
        System.out.println(1 + 2 + "3" + 4 + 5);
        System.out.println(Arrays.toString("hé".getBytes()) + new String("hé".getBytes()));
        "a\nb\n".lines().forEach(System.out::println);
        try {
            s.substring(20);
        } catch (StringIndexOutOfBoundsException e) {
            System.out.println(e.getMessage());
        }
        try {
            s.charAt(20);
        } catch (IndexOutOfBoundsException e) {
            System.out.println(e);
        }
    }
}
