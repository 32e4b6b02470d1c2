using System.Collections;

var tree = new AvlTree<int, string>();
foreach (int key in new[] { 50, 20, 70, 10, 5, 80, 90, 30, 25, 85 }) tree[key] = key.ToString("X");
Console.WriteLine($"{tree.Height} {tree.Count()} {tree[25]}");
tree.Remove(20);
tree.Remove(50);
Console.WriteLine(string.Join(" ", tree));
Console.Write(tree.Draw());
try { Console.WriteLine(tree[1]); } catch (KeyNotFoundException error) { Console.WriteLine(error.Message); }

class AvlTree<TKey, TValue> : IEnumerable<KeyValuePair<TKey, TValue>> where TKey : IComparable<TKey>
{
    sealed class Node(TKey key, TValue value)
    {
        public TKey Key = key;
        public TValue Value = value;
        public Node? Left, Right;
        public int Height = 1;
        public int Balance => (Left?.Height ?? 0) - (Right?.Height ?? 0);
        public void Measure() => Height = 1 + Math.Max(Left?.Height ?? 0, Right?.Height ?? 0);
    }

    Node? root;
    public int Height => root?.Height ?? 0;

    public TValue this[TKey key]
    {
        get
        {
            for (Node? node = root; node is not null;)
            {
                int order = key.CompareTo(node.Key);
                if (order == 0) return node.Value;
                node = order < 0 ? node.Left : node.Right;
            }
            throw new KeyNotFoundException($"No {key}");
        }
        set => Insert(ref root, key, value);
    }

    public void Remove(TKey key) => Remove(ref root, key);

    static void Insert(ref Node? node, TKey key, TValue value)
    {
        if (node == null) node = new Node(key, value);
        else if (key.CompareTo(node.Key) < 0) Insert(ref node.Left, key, value);
        else Insert(ref node.Right, key, value);
        Rebalance(ref node);
    }

    static void Remove(ref Node? node, TKey key)
    {
        if (node == null) return;
        switch (key.CompareTo(node.Key))
        {
            case < 0: Remove(ref node.Left, key); break;
            case > 0: Remove(ref node.Right, key); break;
            case 0 when node.Left == null || node.Right == null: node = node.Left ?? node.Right; return;
            default:
                Node next = node.Right!;
                while (next.Left != null) next = next.Left;
                (node.Key, node.Value) = (next.Key, next.Value);
                Remove(ref node.Right, next.Key);
                break;
        }
        Rebalance(ref node);
    }

    static void Rebalance(ref Node node)
    {
        node.Measure();
        if (node.Balance > 1) { if (node.Left!.Balance < 0) RotateLeft(ref node.Left); RotateRight(ref node); }
        if (node.Balance < -1) { if (node.Right!.Balance > 0) RotateRight(ref node.Right); RotateLeft(ref node); }
    }

    static void RotateLeft(ref Node node)
    {
        Node old = node;
        (node, old.Right, old.Right!.Left) = (old.Right!, old.Right!.Left, old);
        old.Measure();
        node.Measure();
    }

    static void RotateRight(ref Node node)
    {
        Node old = node;
        (node, old.Left, old.Left!.Right) = (old.Left!, old.Left!.Right, old);
        old.Measure();
        node.Measure();
    }

    static IEnumerable<(Node Node, int Depth)> Walk(Node? node, int depth) =>
        node == null ? [] : Walk(node.Left, depth + 1).Append((node, depth)).Concat(Walk(node.Right, depth + 1));

    public string Draw() => string.Concat(Walk(root, 0).Select(entry => new string('.', entry.Depth * 2) + entry.Node.Key + "\n"));
    public IEnumerator<KeyValuePair<TKey, TValue>> GetEnumerator() => Walk(root, 0).Select(entry => KeyValuePair.Create(entry.Node.Key, entry.Node.Value)).GetEnumerator();
    IEnumerator IEnumerable.GetEnumerator() => GetEnumerator();
}
