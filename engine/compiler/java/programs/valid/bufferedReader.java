import java.io.*;
import java.util.*;

public class Main {
    public static void main(String[] args) throws IOException {
        BufferedReader reader = new BufferedReader(new InputStreamReader(System.in));
        PrintWriter out = new PrintWriter(new BufferedWriter(new OutputStreamWriter(System.out)));
        int cases = Integer.parseInt(reader.readLine().trim());
        while (cases-- > 0) {
            int[] values = Arrays.stream(reader.readLine().split(" ")).mapToInt(Integer::parseInt).toArray();
            out.printf("%d%n", Arrays.stream(values).sum());
        }
        System.out.println("direct output comes first");
        String line;
        while ((line = reader.readLine()) != null) out.println(line.length());
        out.flush();
    }
}
