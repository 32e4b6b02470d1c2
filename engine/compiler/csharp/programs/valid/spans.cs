int[] numbers = [5, 3, 9, 1, 7];
Span<int> middle = numbers.AsSpan(1, 3);
middle.Sort();
middle[^1] += 10;
Console.WriteLine($"{string.Join(" ", numbers)} {Sum(middle)} {Sum(numbers)} {middle[1..].IndexOf(19)} {middle.ToString()}");

Span<int> squares = stackalloc int[4];
for (int index = 0; index < squares.Length; index++) squares[index] = index * index;
squares.CopyTo(numbers);
Console.WriteLine(string.Join(" ", numbers));

ReadOnlySpan<char> date = " 2024-02-29 ";
date = date.Trim();
Console.WriteLine($"{int.Parse(date.Slice(0, 4)) + 1} {new string(date[5..7])} {date.StartsWith("2024")}");
try { Console.WriteLine(middle[3]); }
catch (IndexOutOfRangeException error) { Console.WriteLine(error.Message); }

static int Sum(ReadOnlySpan<int> values)
{
    int sum = 0;
    foreach (int value in values) sum += value;
    return sum;
}
