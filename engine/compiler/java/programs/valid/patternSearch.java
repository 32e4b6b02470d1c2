import java.util.*;

public class Main {
    static int[] buildPrefixTable(String pattern) {
        int[] table = new int[pattern.length()];
        for (int i = 1, length = 0; i < pattern.length();) {
            if (pattern.charAt(i) == pattern.charAt(length))
                table[i++] = ++length;
            else if (length != 0)
                length = table[length - 1];
            else
                table[i++] = 0;
        }
        return table;
    }

    public final static int d = 256;

    static void rabinKarp(String pat, String txt, int q) {
        int M = pat.length(), p = 0, t = 0, h = 1;
        for (int i = 0; i < M - 1; i++) h = (h * d) % q;
        for (int i = 0; i < M; i++) {
            p = (d * p + pat.charAt(i)) % q;
            t = (d * t + txt.charAt(i)) % q;
        }
        for (int i = 0; i <= txt.length() - M; i++) {
            if (p == t && txt.regionMatches(i, pat, 0, M))
                System.out.println("Found at " + i);
            if (i < txt.length() - M)
                t = ((d * (t - txt.charAt(i) * h) + txt.charAt(i + M)) % q + q) % q;
        }
    }

    public static void main(String[] args) {
        System.out.println(Arrays.toString(buildPrefixTable("AABAACAABAA")));
        rabinKarp("ana", "bananarama banana", 101);
    }
}
