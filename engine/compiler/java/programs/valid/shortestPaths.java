import java.util.*;

class Graph {
    static class Edge implements Comparable<Edge> {
        int src, dest, weight;

        Edge(int src, int dest, int weight) {
            this.src = src;
            this.dest = dest;
            this.weight = weight;
        }

        public int compareTo(Edge other) {
            return this.weight - other.weight;
        }
    }

    final static int INF = 99999;
    int V;
    LinkedList<Edge> adj[];
    List<Edge> edges = new ArrayList<Edge>();

    Graph(int v) {
        V = v;
        adj = new LinkedList[v];
        for (int i = 0; i < v; ++i) adj[i] = new LinkedList();
    }

    void addEdge(int u, int v, int w) {
        adj[u].add(new Edge(u, v, w));
        adj[v].add(new Edge(v, u, w));
        edges.add(new Edge(u, v, w));
    }

    int[] dijkstra(int src) {
        int dist[] = new int[V];
        Arrays.fill(dist, Integer.MAX_VALUE);
        dist[src] = 0;
        PriorityQueue<Map.Entry<Integer, Integer>> pq = new PriorityQueue<>(V, Map.Entry.comparingByValue());
        pq.add(new AbstractMap.SimpleEntry<>(src, 0));
        Boolean done[] = new Boolean[V];
        Arrays.fill(done, false);
        while (pq.size() != 0) {
            int u = pq.poll().getKey();
            if (done[u] == true)
                continue;
            done[u] = true;
            for (Edge e : adj[u])
                if (!done[e.dest] && dist[u] + e.weight < dist[e.dest]) {
                    dist[e.dest] = dist[u] + e.weight;
                    pq.add(Map.entry(e.dest, dist[e.dest]));
                }
        }
        return dist;
    }

    void floydWarshall() {
        int d[][] = new int[V][V];
        int i, j, k;
        for (i = 0; i < V; i++)
            for (j = 0; j < V; j++) d[i][j] = i == j ? 0 : INF;
        for (Edge e : edges) d[e.src][e.dest] = d[e.dest][e.src] = e.weight;
        for (k = 0; k < V; k++)
            for (i = 0; i < V; i++)
                for (j = 0; j < V; j++)
                    if (d[i][k] + d[k][j] < d[i][j])
                        d[i][j] = d[i][k] + d[k][j];
        for (int[] row : d) {
            for (int x : row) System.out.printf("%4s", x == INF ? "INF" : x);
            System.out.println();
        }
    }

    int find(int parent[], int i) {
        return parent[i] == i ? i : (parent[i] = find(parent, parent[i]));
    }

    void kruskal() {
        Collections.sort(edges);
        int[] parent = new int[V];
        Arrays.setAll(parent, i -> i);
        int cost = 0;
        for (Edge e : edges) {
            int x = find(parent, e.src), y = find(parent, e.dest);
            if (x != y) {
                parent[x] = y;
                cost += e.weight;
                System.out.println(e.src + " -- " + e.dest + " == " + e.weight);
            }
        }
        System.out.println("Minimum cost " + cost);
    }
}

public class Main {
    public static void main(String[] args) {
        Graph g = new Graph(6);
        int[][] input = {{0, 1, 4}, {0, 2, 1}, {2, 1, 2}, {1, 3, 5}, {2, 3, 8}, {3, 4, 3}};
        for (int[] e : input) g.addEdge(e[0], e[1], e[2]);
        System.out.println(Arrays.toString(g.dijkstra(0)));
        g.floydWarshall();
        g.kruskal();
    }
}
