import java.util.*;

public class Main {
    public static void main(String[] args) {
        for (String[] parts : new String[][] {"a,b,,c,,".split(","), "a,b,,c,,".split(",", -1),
                 "a,b,c".split(",", 2), " one  two ".split("\\s+"), "abc".split(""), "".split(","),
                 "1+2-3".split("(?<=[-+])|(?=[-+])"), "a.b".split("."), "a|b".split("\\|"),
                 "camelCaseWord".split("(?=\\p{Upper})")})
            System.out.println(parts.length + " " + Arrays.toString(parts));
        StringTokenizer tokens = new StringTokenizer("x = y+1", " +=", false);
        System.out.println(tokens.countTokens());
        while (tokens.hasMoreTokens()) System.out.println(tokens.nextToken());
    }
}
