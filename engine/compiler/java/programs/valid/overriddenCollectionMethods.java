import java.util.*;

public class Main {
    public static void main(String[] args) {
        LinkedList<Integer> list = new LinkedList<>() { public boolean add(Integer item) { System.out.println("add " + item); return super.add(item); } };
        list.addAll(List.of(1));
        list.addLast(2);
        list.offer(3);
        Collections.addAll(list, 4);
        Stack<Integer> stack = new Stack<>() { public boolean add(Integer item) { System.out.println("stack"); return super.add(item); } };
        stack.push(1);
        Map<String, Integer> hashed = new HashMap<>() { public Integer put(String key, Integer value) { System.out.println("put"); return super.put(key, value); } };
        Map<String, Integer> sorted = new TreeMap<>() { public Integer put(String key, Integer value) { System.out.println("put"); return super.put(key, value); } };
        for (Map<String, Integer> map : List.of(hashed, sorted)) {
            map.putIfAbsent("a", 1);
            map.merge("a", 2, Integer::sum);
            map.computeIfAbsent("b", String::length);
            System.out.println(map);
        }
    }
}
