int calls = 0;
Console.WriteLine($"{IsEven(7)} {calls} {Twice("ab")} {Twice(1.5)} {string.Join("", Digits(407))}");
bool IsEven(int value) { calls++; return value == 0 || IsOdd(value - 1); }
bool IsOdd(int value) => value != 0 && IsEven(value - 1);
static string Twice<T>(T value) => $"{value}{value}";
IEnumerable<int> Digits(int value)
{
    for (; value > 0; value /= 10) yield return value % 10;
}
