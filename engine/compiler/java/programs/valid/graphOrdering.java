import java.util.*;
import java.util.function.*;
import java.util.stream.*;

public class Main {
    static class Digraph<V> {
        private final Map<V, Set<V>> edges = new HashMap<>();

        void add(V from, V to) {
            edges.computeIfAbsent(from, k -> new HashSet<>()).add(to);
            edges.putIfAbsent(to, new HashSet<>());
        }

        List<V> sortTopologically() {
            Map<V, Integer> degree = new HashMap<>();
            edges.keySet().forEach(v -> degree.put(v, 0));
            edges.values()
                .stream()
                .flatMap(Collection::stream)
                .forEach(v -> degree.compute(v, (k, d) -> d + 1));
            Queue<V> ready = degree.entrySet()
                                 .stream()
                                 .filter(e -> e.getValue() == 0)
                                 .map(Map.Entry::getKey)
                                 .collect(Collectors.toCollection(LinkedList::new));
            List<V> order = new ArrayList<>();
            while (!ready.isEmpty()) {
                V v = ready.poll();
                order.add(v);
                for (V w : edges.get(v))
                    if (degree.merge(w, -1, Integer::sum) == 0)
                        ready.offer(w);
            }
            return order.size() == edges.size() ? order : null;
        }

        List<Set<V>> findComponents() {
            class Tarjan {
                final Map<V, Integer> index = new HashMap<>(), low = new HashMap<>();
                final Stack<V> stack = new Stack<>();
                final List<Set<V>> components = new ArrayList<>();

                void visit(V v) {
                    index.put(v, index.size());
                    low.put(v, index.get(v));
                    stack.push(v);
                    for (V w : edges.get(v)) {
                        if (!index.containsKey(w)) {
                            visit(w);
                            low.put(v, Math.min(low.get(v), low.get(w)));
                        } else if (stack.contains(w))
                            low.put(v, Math.min(low.get(v), index.get(w)));
                    }
                    if (low.get(v) == index.get(v)) {
                        Set<V> component = new HashSet<>();
                        V w;
                        do {
                            component.add(w = stack.pop());
                        } while (!w.equals(v));
                        components.add(component);
                    }
                }
            }

            Tarjan tarjan = new Tarjan();
            for (V v : edges.keySet())
                if (!tarjan.index.containsKey(v))
                    tarjan.visit(v);
            return tarjan.components;
        }

        void walkDepthFirst(V start, Set<V> seen, Consumer<V> action) {
            if (!seen.add(start))
                return;
            action.accept(start);
            for (V next : edges.getOrDefault(start, Collections.emptySet()))
                walkDepthFirst(next, seen, action);
        }
    }

    public static void main(String[] args) {
        Digraph<String> graph = new Digraph<>();
        for (String pair :
            "shirt>tie tie>jacket trousers>shoes trousers>belt belt>jacket shirt>belt socks>shoes".split(" "))
            graph.add(pair.split(">")[0], pair.split(">")[1]);
        System.out.println(graph.sortTopologically());
        graph.add("jacket", "shirt");
        System.out.println(graph.sortTopologically());
        System.out.println(graph.findComponents());
        graph.walkDepthFirst("trousers", new HashSet<>(), v -> System.out.print(v + " "));
        System.out.println();
    }
}
