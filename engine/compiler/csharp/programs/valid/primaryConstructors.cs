var counter = new Counter(5, "clicks");
counter.Increment();
Console.WriteLine($"{counter.Count} {counter.Label} {new Doubler(4).Count} {new Pair(1, 2).Sum} {default(Pair).Sum}");

class Counter(int start, string label)
{
    public readonly string Label = label.ToUpper();
    public int Count => start;
    public void Increment() => start++;
}
class Doubler(int start) : Counter(start * 2, "");
struct Pair(int left, int right) { public int Sum => left + right; }
