int zero = 0;
int[] numbers = { 1 };
string text = null;
object boxed = "text";
int? nothing = null;
Action[] failures =
{
    () => Console.WriteLine(1 / zero),
    () => Console.WriteLine(1L % zero),
    () => Console.WriteLine(numbers[1]),
    () => numbers[zero - 1] = 0,
    () => Console.WriteLine(text.Length),
    () => Console.WriteLine(text.ToUpper()),
    () => Console.WriteLine((int)boxed),
    () => Console.WriteLine(nothing.Value),
    () => Console.WriteLine(new List<int>()[0]),
    () => Console.WriteLine(new Dictionary<string, int>()["key"]),
    () => Console.WriteLine("abc"[3]),
    () => Console.WriteLine("abc".Substring(2, 5)),
    () => Console.WriteLine(new int[zero - 1]),
    () => Console.WriteLine((new int[2, 2])[0, 2]),
    () => new Stack<int>().Pop(),
};
foreach (Action fail in failures)
{
    try { fail(); } catch (Exception error) { Console.WriteLine($"{error.GetType().Name}: {error.Message}"); }
}
