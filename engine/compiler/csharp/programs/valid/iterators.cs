static IEnumerable<int> CountDown(int from)
{
    try { while (from > 0) yield return from--; }
    finally { Console.Write("[done]"); }
}
static IEnumerable<long> ListFibonacci()
{
    for (long a = 0, b = 1; ; (a, b) = (b, a + b))
    {
        if (a > 100) yield break;
        yield return a;
    }
}
var numbers = CountDown(3);
foreach (int number in numbers) Console.Write(number);
foreach (int number in numbers) { Console.Write(number); break; }
Console.WriteLine(string.Join(" ", ListFibonacci()));
using IEnumerator<long> cursor = ListFibonacci().GetEnumerator();
Console.WriteLine($"{cursor.MoveNext()} {cursor.Current}");
