using System.Text;

string text = "hello", missingText = null;
int[] missingArray = null;
int minusOne = -1;
Action[] mistakes =
[
    () => text.Remove(2, 9), () => text.Insert(9, "x"), () => text.PadLeft(minusOne), () => text.Replace(missingText, ""),
    () => text.StartsWith(missingText), () => text.IndexOf('l', 9), () => text.LastIndexOf('l', 9), () => text.IndexOf('l', 1, 9),
    () => string.Format("{0", 1), () => string.Format("{x}", 1), () => string.Format("a}b", 1), () => string.Join(",", missingArray),
    () => new StringBuilder("ab").Remove(1, 5), () => new StringBuilder("ab").Insert(5, "x"), () => char.IsDigit(text, 9),
    () => Array.Sort(missingArray), () => Array.Reverse(new int[2], 1, 9), () => Array.Resize(ref missingArray, minusOne),
    () => Array.Sort(new object[] { 1, "a" }), () => new List<int>(minusOne), () => new List<int>().Find(null),
    () => missingArray.Where(number => number > 0), () => new[] { 1, 2 }.Single(number => number > 0), () => new[] { int.MaxValue, 1, -5 }.Sum(),
    () => Convert.ToChar(1.5), () => Convert.ToDouble('a'), () => Convert.ToInt32("12", 2), () => Convert.ToInt32(double.NaN),
    () => Math.Clamp(1, 5, 2), () => Math.Sign(double.NaN), () => new Random(1).Next(minusOne), () => DateTime.MinValue.AddDays(-1),
    () => { var stack = new Stack<int>([1, 2]); foreach (int item in stack) stack.Pop(); },
    () => throw new InvalidOperationException(null),
];
foreach (Action mistake in mistakes)
{
    try { mistake(); Console.WriteLine("no exception"); }
    catch (Exception error) { Console.WriteLine($"{error.GetType().Name}: {error.Message}"); }
}
