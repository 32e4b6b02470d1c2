import java.text.MessageFormat;
import java.util.*;

public class Main {
    public static void main(String[] args) {
        StringBuilder table = new StringBuilder();
        Formatter formatter = new Formatter(table);
        formatter.format("%-6s|%6.2f|%n", "tea", 1.5).format("%-6s|%6.2f|%n", "cake", 12.0);
        System.out.print(table);
        System.out.println(new Formatter().format("%03d", 7));
    }
}
