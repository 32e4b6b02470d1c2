import java.util.*;

public class Main {
    public static void main(String[] args) {
        StringBuilder text = new StringBuilder("Hello");
        text.append(' ').append(42).append(1.5).append(true).insert(0, ">> ").reverse();
        System.out.println(text);
        text.reverse().delete(0, 3).deleteCharAt(0).replace(0, 2, "J");
        text.setCharAt(1, 'E');
        System.out.println(text + " " + text.length() + " " + text.indexOf("42"));
        text.setLength(3);
        System.out.println(text.toString());
        StringBuffer buffer = new StringBuffer();
        System.out.println(buffer.capacity());
        buffer.append("more than sixteen characters");
        System.out.println(buffer.capacity());
        System.out.println(new StringJoiner(", ", "[", "]").add("a").add("b"));
        System.out.println(new StringBuilder().append(new char[] {'a', 'b'}).append((Object) null).isEmpty());
    }
}
