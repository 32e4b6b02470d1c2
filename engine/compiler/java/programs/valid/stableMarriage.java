import java.util.*;

public class Main {
    static List<String> men = Arrays.asList(new String[] {"abe", "bob", "col"});
    static Map<String, List<String>> preferences = new HashMap<String, List<String>>() {
        {
            put("abe", Arrays.asList("dee", "eve", "fay"));
            put("bob", Arrays.asList("dee", "fay", "eve"));
            put("col", Arrays.asList("fay", "dee", "eve"));
            put("dee", Arrays.asList("bob", "abe", "col"));
            put("eve", men);
            put("fay", men);
        }
    };

    public static void main(String[] args) {
        Map<String, String> engaged = new TreeMap<String, String>();
        List<String> free = new LinkedList<String>();
        free.addAll(men);
        while (!free.isEmpty()) {
            String man = free.remove(0);
            for (String woman : preferences.get(man)) {
                String rival = engaged.get(woman);
                if (rival != null
                    && preferences.get(woman).indexOf(man) > preferences.get(woman).indexOf(rival))
                    continue;
                engaged.put(woman, man);
                if (rival != null)
                    free.add(rival);
                break;
            }
        }
        for (Map.Entry couple : engaged.entrySet())
            System.out.println(couple.getKey() + " is engaged to " + couple.getValue());
    }
}
