class First { public static int Value = Second.Value + 1; static First() { } }
class Second { public static int Value = First.Value + 1; static Second() { } }
class Program
{
    static readonly int[] Squares = Enumerable.Range(0, 4).Select(n => n * n).ToArray();
    static (int X, int Y) origin;
    static void Main()
    {
        origin.X += Squares[3];
        Console.WriteLine($"{First.Value} {Second.Value} {origin}");
    }
}
