import java.util.*;

public class Main {
    static List<Integer> compress(String text) {
        int size = 256;
        Map<String, Integer> dictionary = new HashMap<String, Integer>();
        for (int i = 0; i < 256; i++) dictionary.put("" + (char) i, i);
        String w = "";
        List<Integer> result = new ArrayList<Integer>();
        for (char c : text.toCharArray()) {
            String wc = w + c;
            if (dictionary.containsKey(wc))
                w = wc;
            else {
                result.add(dictionary.get(w));
                dictionary.put(wc, size++);
                w = "" + c;
            }
        }
        if (!w.equals(""))
            result.add(dictionary.get(w));
        return result;
    }

    public static void main(String[] args) {
        List<Integer> codes = compress("TOBEORNOTTOBEORTOBEORNOT");
        System.out.println(codes);
        System.out.println("" + (char) (int) codes.remove(0));
    }
}
