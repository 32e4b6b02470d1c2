using System;
using System.Collections.Generic;

class Graph
{
    private int V;
    private LinkedList<Tuple<int, int>>[] adjacent;

    public Graph(int count)
    {
        V = count;
        adjacent = new LinkedList<Tuple<int, int>>[count];
        for (int i = 0; i < adjacent.Length; ++i) adjacent[i] = new LinkedList<Tuple<int, int>>();
    }

    public void AddEdge(int from, int to, int weight)
    {
        adjacent[from].AddLast(Tuple.Create(to, weight));
    }

    public List<int> SearchBreadthFirst(int start)
    {
        bool[] visited = new bool[V];
        Queue<int> queue = new Queue<int>();
        List<int> order = new List<int>();
        visited[start] = true;
        queue.Enqueue(start);
        while (queue.Count != 0)
        {
            int node = queue.Dequeue();
            order.Add(node);
            foreach (var edge in adjacent[node])
            {
                if (visited[edge.Item1]) continue;
                visited[edge.Item1] = true;
                queue.Enqueue(edge.Item1);
            }
        }
        return order;
    }

    void Visit(int node, Boolean[] visited, Stack<int> finished)
    {
        visited[node] = true;
        foreach (Tuple<int, int> edge in adjacent[node])
            if (!visited[edge.Item1]) Visit(edge.Item1, visited, finished);
        finished.Push(node);
    }

    public Stack<int> SortTopologically()
    {
        var finished = new Stack<int>();
        var visited = new Boolean[V];
        for (int node = 0; node < V; node++)
            if (visited[node] == false) Visit(node, visited, finished);
        return finished;
    }

    public int[] FindDistances(int start)
    {
        int[] distances = new int[V];
        Array.Fill(distances, Int32.MaxValue);
        distances[start] = 0;
        var frontier = new SortedSet<(int Distance, int Node)> { (0, start) };
        while (frontier.Count > 0)
        {
            var nearest = frontier.Min;
            frontier.Remove(nearest);
            foreach (var (next, weight) in adjacent[nearest.Node])
            {
                if (nearest.Distance + weight >= distances[next]) continue;
                frontier.Remove((distances[next], next));
                distances[next] = nearest.Distance + weight;
                frontier.Add((distances[next], next));
            }
        }
        return distances;
    }

    static public void Main(String[] args)
    {
        int[,] edges = new int[,] { { 0, 1, 4 }, { 0, 2, 1 }, { 2, 1, 2 }, { 1, 3, 5 }, { 2, 3, 8 }, { 3, 4, 3 }, { 5, 4, 1 } };
        Graph graph = new Graph(6);
        for (int i = 0; i < edges.GetLength(0); i++) graph.AddEdge(edges[i, 0], edges[i, 1], edges[i, 2]);
        Console.WriteLine(String.Join(" ", graph.SearchBreadthFirst(0)));
        Console.WriteLine(String.Join(" ", graph.SortTopologically()));
        int[] distances = graph.FindDistances(0);
        for (int i = 0; i < distances.Length; i++)
            Console.Write(i + " \t\t " + (distances[i] == int.MaxValue ? "INF" : distances[i].ToString()) + "\n");
    }
}
