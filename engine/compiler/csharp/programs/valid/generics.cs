var pair = new Pair<int, string>(1, "one").Swap();
Console.WriteLine($"{pair.First} {pair.Second} {Largest(3, 9, 4)} {Largest("pear", "apple")} {Largest(1.5, 0.5)}");
Counter<int>.Count += 2;
Counter<string>.Count++;
Console.WriteLine($"{Counter<int>.Count} {Counter<string>.Count} {Describe<int>()} {Describe<List<char>>()} {Create<List<int>>().Count}");

static T Largest<T>(params T[] items) where T : IComparable<T>
{
    T best = items[0];
    foreach (T item in items) if (item.CompareTo(best) > 0) best = item;
    return best;
}
static string Describe<T>() => $"{typeof(T).Name}={default(T)}";
static T Create<T>() where T : new() => new T();

class Pair<TFirst, TSecond>(TFirst first, TSecond second)
{
    public TFirst First => first;
    public TSecond Second => second;
    public Pair<TSecond, TFirst> Swap() => new(second, first);
}
static class Counter<T> { public static int Count; }
