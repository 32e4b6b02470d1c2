import java.io.*;
import java.util.*;
import java.util.regex.*;

public class Main {
    static class Parser {
        private final String text;
        private int index;

        Parser(String text) {
            this.text = text;
        }

        private char peek() {
            while (Character.isWhitespace(text.charAt(index))) index++;
            return text.charAt(index);
        }

        private boolean accept(char c) {
            if (peek() != c)
                return false;
            index++;
            return true;
        }

        Object parse() {
            if (accept('{')) {
                Map<String, Object> object = new LinkedHashMap<>();
                while (!accept('}')) {
                    String key = (String) parse();
                    accept(':');
                    object.put(key, parse());
                    accept(',');
                }
                return object;
            }
            if (accept('[')) {
                List<Object> array = new ArrayList<>();
                while (!accept(']')) {
                    array.add(parse());
                    accept(',');
                }
                return array;
            }
            if (accept('"')) {
                int end = text.indexOf('"', index);
                String s = text.substring(index, end);
                index = end + 1;
                return s;
            }
            Matcher m = Pattern.compile("true|false|null|-?\\d+(\\.\\d+)?").matcher(text);
            if (!m.find(index))
                throw new IllegalStateException();
            index = m.end();
            switch (m.group()) {
                case "true":
                case "false":
                    return Boolean.parseBoolean(m.group());
                case "null":
                    return null;
            }
            if (m.group(1) == null)
                return Long.parseLong(m.group());
            return Double.valueOf(m.group());
        }
    }

    @SuppressWarnings("unchecked")
    static void write(Object value, Appendable out, int depth) throws IOException {
        String indent = "\n"
            + "  ".repeat(depth);
        if (value instanceof Map) {
            out.append('{');
            for (var entry : ((Map<String, Object>) value).entrySet()) {
                out.append(indent).append("  ").append(entry.getKey()).append(": ");
                write(entry.getValue(), out, depth + 1);
            }
            out.append(indent).append('}');
        } else if (value instanceof List<?> list) {
            for (Object item : list) {
                out.append(indent + "- ");
                write(item, out, depth + 1);
            }
        } else if (value instanceof Number n && n.doubleValue() < 0) {
            out.append("(" + -n.doubleValue() + ")");
        } else {
            out.append(value + (value == null ? "" : " <" + value.getClass().getName() + ">"));
        }
    }

    public static void main(String[] args) throws IOException {
        Object document = new Parser(
            "{\"name\": \"Ada\", \"scores\": [1, 2.50, -3], \"address\": {\"verified\": true, \"zip\": null}}")
                              .parse();
        System.out.println(document);
        StringBuilder out = new StringBuilder();
        write(document, out, 0);
        System.out.println(out);
    }
}
