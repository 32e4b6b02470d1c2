static string Describe(object value) => value switch
{
    null => "null",
    int and < 0 => "negative",
    int number when number % 2 == 0 => "even " + number,
    int or long => "integer",
    string { Length: > 3 } text => "long " + text,
    double and (>= 0 and <= 1) => "fraction",
    Point(0, 0) => "origin",
    Point { X: var x, Y: not 0 } => "x=" + x,
    int[] and [1, .. var middle, 4] => "list " + middle.Length,
    _ => "other",
};
object[] values = { null, -1, 4, 5, 6L, "word", "a", 0.5, new Point(0, 0), new Point(2, 1), new[] { 1, 2, 3, 4 }, 'c' };
Console.WriteLine(string.Join(", ", values.Select(Describe)));
if (values[5] is string word && word is not ("" or "x")) Console.WriteLine(word);
Console.WriteLine((3, true) switch { (> 5, _) => "big", (var size, true) => "small " + size, _ => "none" });

record Point(int X, int Y);
