import java.util.*;

public class Main {
    static class Version implements Comparable {
        int number;

        Version(int number) {
            this.number = number;
        }

        public int compareTo(Object other) {
            return number - ((Version) other).number;
        }

        public String toString() {
            return "v" + number;
        }
    }

    static boolean less(Comparable a, Comparable b) {
        return a.compareTo(b) < 0;
    }

    @SuppressWarnings("unchecked")
    public static void main(String[] args) {
        ArrayList list = new ArrayList();
        list.add(new Version(2));
        list.add(new Version(1));
        Collections.sort(list);
        Iterator it = list.iterator();
        while (it.hasNext()) System.out.println(it.next());
        Map map = new TreeMap();
        map.put(2, "b");
        map.put(1, 'a');
        for (Object o : map.entrySet()) {
            Map.Entry entry = (Map.Entry) o;
            System.out.println((int) entry.getKey() + 1 + "" + entry.getValue());
        }
        System.out.println(less("a", "b") + " " + less(2, 1));
        List<Integer>[] buckets = new ArrayList[2];
        buckets[0] = new ArrayList();
        buckets[0].add(4);
        System.out.println(Arrays.toString(buckets));
    }
}
