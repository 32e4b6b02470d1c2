var tree = new Tree<string>();
tree.Add("a");
Tree<string>.Node root = tree.Root;
Console.WriteLine($"{root.Value} {root.State} {root}");

[Serializable]
partial class Tree<T>
{
    public Node Root;
    public enum Mark { Fresh }
    public class Node { public T Value; public Mark State; }
}
partial class Tree<T>
{
    [Obsolete("for the test")]
    public void Add(T value) => Root = new Node { Value = value };
}
