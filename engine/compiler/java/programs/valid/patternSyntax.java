import java.util.regex.*;

public class Main {
    static void printMatches(String regex, String text) {
        try {
            Matcher matcher = Pattern.compile(regex).matcher(text);
            StringBuilder line = new StringBuilder(regex + " " + matcher.matches());
            for (matcher.reset(); matcher.find(); line.append(';'))
                for (int group = 0; group <= matcher.groupCount(); group++) line.append(" " + matcher.start(group) + ".." + matcher.end(group));
            System.out.println(line);
        } catch (PatternSyntaxException error) {
            System.out.println(regex + " is malformed");
        }
    }

    public static void main(String[] args) {
        String[] patterns = {
            "a++a", "(?>a|ab)c?", "a*?b", "(a|ab)(c|bcd)?", "(?:(a)|(b))+", "(a*)*b", "(a?){2,3}", "(ab){1,2}?", "[a-z&&[^ab]]+", "[a-c[x-z]]", "[^a[0-9]]+",
            "[]a]", "[\\w-.]+", "[a-]", "a(?i)B", "(?i:A)b", "(?i)\u00e9", "(?iu)\u00c9", "(?x) a \\  # note\n", "(?m)^\\w|\\w$", "\\w$", "(?s).\\z", "\\R", "\\b\\w", "\\B.",
            "(?<=a)b", "(?<!a{1,2})b", "(?=(b))", "(\\w)\\1", "(?<first>a)\\k<first>", "(x)?\\1", "\\G\\w", "\\Qa.\\E+", "\\x61\\u0062\\0143", "\\p{Upper}|\\P{L}", "\\pL{2}",
            "[\\S&&\\D]{3,}", "\\h", "a{2}", "", "}]", "+", "(a", "a)", "[a", "a{2,1}", "[z-a]", "\\y", "{"
        };
        for (String pattern : patterns)
            for (String text : new String[] {"aab", "abcd a.. X\u00e9\r\nz-9]\n"}) printMatches(pattern, text);
        System.out.println("a\ud83d\ude00b".replaceAll(".", "<$0>") + "abcdefghijk".replaceAll("(.)".repeat(11), "$11$12") + "a.b".split(Pattern.quote(".")).length);
    }
}
