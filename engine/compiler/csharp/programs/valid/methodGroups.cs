using System.Globalization;

Console.WriteLine(string.Concat("abc".Select(char.ToUpper).Where(char.IsLetter)));
Func<string, string> toTitle = CultureInfo.InvariantCulture.TextInfo.ToTitleCase;
Func<int, bool> isListed = new HashSet<int> { 1 }.Contains;
Func<string> describe = 42.ToString;
Console.WriteLine($"{toTitle("the USA's BIG day, o'neil")} {isListed(1)} {describe()} {new[] { -1, 2 }.Select(Math.Abs).Aggregate(Math.Max)}");
