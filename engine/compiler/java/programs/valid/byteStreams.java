import java.io.*;
import java.nio.charset.*;
import java.util.*;

public class Main {
    public static void main(String[] args) throws Exception {
        PrintStream console = System.out;
        ByteArrayOutputStream captured = new ByteArrayOutputStream();
        System.setOut(new PrintStream(captured));
        System.out.printf("caf\u00e9 %d", 7);
        System.setOut(console);
        System.out.println(captured.size() + " " + captured + " " + Arrays.toString("\u00e9".getBytes(StandardCharsets.UTF_16)) + new String(new byte[] {-23}, "ISO-8859-1"));
        System.setIn(new ByteArrayInputStream("12 -3.5 word 'two words' + / comment\n4".getBytes()));
        StreamTokenizer tokens = new StreamTokenizer(new BufferedReader(new InputStreamReader(System.in)));
        while (tokens.nextToken() != StreamTokenizer.TT_EOF) System.out.println(tokens.ttype + " " + tokens.nval + " " + tokens.sval);
        System.out.println(Base64.getUrlEncoder().withoutPadding().encodeToString(new byte[] {-5, -1}));
    }
}
