import java.util.regex.*;

public class Main {
    public static void main(String[] args) {
        Matcher matcher = Pattern.compile("(\\w+)@(?<host>\\w+)\\.com").matcher("ann@site.com, bob@mail.com");
        while (matcher.find())
            System.out.println(
                matcher.group(1) + " " + matcher.group("host") + " " + matcher.start() + "-" + matcher.end());
        System.out.println("2024-01-15".replaceAll("(\\d+)-(\\d+)-(\\d+)", "$3/$2/$1"));
        System.out.println("A man, a plan!".replaceAll("[^a-zA-Z0-9]", "")
            + "a.b!".replaceAll("\\p{Punct}", "_") + "aaa".replaceFirst("a", "b")
            + "abc".replaceAll("", "-"));
        System.out.println("user.name+x@example.org".matches("^[\\w-\\.+]+@([\\w-]+\\.)+[\\w-]{2,4}$") + " "
            + "ab".matches("a|ab") + " "
            + "HELLO".matches("(?i)hello") + " " + Pattern.matches("[a-z]+", "abc1"));
        System.out.println("1.5".split(Pattern.quote(".")).length);
    }
}
