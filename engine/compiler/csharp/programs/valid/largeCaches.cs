var cache = new LruCache<string, int>(3, (key, value) => Console.WriteLine($"evict {key}={value}"));
foreach (string word in "to be or not to be that is".Split(' '))
    Console.Write(cache.GetOrAdd(word, key => key.Length) + " ");
Console.WriteLine($"hits {cache.HitRate:P0}");

var trie = new Trie();
foreach (string word in new[] { "car", "cart", "care", "cat", "dog" }) trie.Add(word);
Console.WriteLine(string.Join(",", trie.Complete("car")) + " " + trie.Complete("x").Any());

var sets = new DisjointSets(6);
(int From, int To, double Cost)[] edges = { (0, 1, 2.5), (1, 2, 1), (0, 2, 1.5), (3, 4, 4), (4, 5, 0.25), (2, 5, 9), (3, 5, 3) };
Array.Sort(edges, (left, right) => left.Cost.CompareTo(right.Cost));
Console.WriteLine(edges.Where(edge => sets.Join(edge.From, edge.To)).Sum(edge => edge.Cost));

Func<long, int> countSteps = null;
countSteps = Memoize<long, int>(n => n == 1 ? 0 : 1 + countSteps(n % 2 == 0 ? n / 2 : 3 * n + 1));
Console.WriteLine(Enumerable.Range(1, 3000).Select(n => (n, steps: countSteps(n))).OrderByDescending(entry => entry.steps).First());

static Func<TInput, TResult> Memoize<TInput, TResult>(Func<TInput, TResult> compute) where TInput : notnull
{
    var known = new Dictionary<TInput, TResult>();
    return input => known.TryGetValue(input, out var result) ? result : known[input] = compute(input);
}

class LruCache<TKey, TValue>(int capacity, Action<TKey, TValue> onEvict)
{
    readonly Dictionary<TKey, LinkedListNode<KeyValuePair<TKey, TValue>>> nodes = new(capacity);
    readonly LinkedList<KeyValuePair<TKey, TValue>> order = new();
    int hits, requests;

    public double HitRate => (double)hits / requests;

    public TValue GetOrAdd(TKey key, Func<TKey, TValue> create)
    {
        requests++;
        if (nodes.Remove(key, out var node))
        {
            hits++;
            order.Remove(node);
        }
        else if (order.Count == capacity)
        {
            var (oldKey, oldValue) = order.Last.Value;
            order.RemoveLast();
            nodes.Remove(oldKey);
            onEvict(oldKey, oldValue);
        }
        return (nodes[key] = order.AddFirst(node?.Value ?? new KeyValuePair<TKey, TValue>(key, create(key)))).Value.Value;
    }
}

class Trie
{
    readonly Trie[] children = new Trie[26];
    bool isWord;

    public void Add(string word)
    {
        Trie node = this;
        foreach (char letter in word) node = node.children[letter - 'a'] ??= new Trie();
        node.isWord = true;
    }

    public IEnumerable<string> Complete(string prefix) =>
        prefix.Aggregate(this, (node, letter) => node?.children[letter - 'a'])?.ListWords(prefix) ?? Enumerable.Empty<string>();

    IEnumerable<string> ListWords(string prefix)
    {
        if (isWord) yield return prefix;
        for (int index = 0; index < children.Length; index++)
        {
            if (children[index] == null) continue;
            foreach (string word in children[index].ListWords(prefix + (char)('a' + index))) yield return word;
        }
    }
}

class DisjointSets(int count)
{
    readonly int[] parents = Enumerable.Range(0, count).ToArray();
    int Find(int item) => parents[item] == item ? item : parents[item] = Find(parents[item]);
    public bool Join(int first, int second) => Find(first) != Find(second) && (parents[Find(first)] = Find(second)) >= 0;
}
