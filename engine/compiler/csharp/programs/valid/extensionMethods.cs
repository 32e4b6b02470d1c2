Console.WriteLine($"{"level".IsPalindrome()} {3.Times("ab")} {((string)null).OrEmpty().Length} {new[] { 1, 2, 3, 4 }.EveryOther().Sum()} {Color.Red.Opposite()}");
Func<bool> test = "abc".IsPalindrome;
Console.WriteLine(test());

enum Color { Red, Green }
static class Extensions
{
    public static bool IsPalindrome(this string text) => text.SequenceEqual(text.Reverse());
    public static string Times(this int count, string text) => string.Concat(Enumerable.Repeat(text, count));
    public static string OrEmpty(this string text) => text ?? "";
    public static IEnumerable<T> EveryOther<T>(this IEnumerable<T> items) => items.Where((_, index) => index % 2 == 0);
    public static Color Opposite(this Color color) => color == Color.Red ? Color.Green : Color.Red;
}
