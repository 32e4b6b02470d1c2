using System.Text.RegularExpressions;

Console.WriteLine(Regex.Replace("John Smith", @"(\w+) (?<last>\w+)", "${last}, $1 $$ $& $3 ${none} $+ $"));
Console.WriteLine(Regex.Replace("abc", "b", "[$`|$'|$_]"));
Console.WriteLine(Regex.Replace("abc", "x*", "-"));
Console.WriteLine(Regex.Replace("3 cats, 12 dogs", @"\d+", match => (2 * int.Parse(match.Value)).ToString()));
Console.WriteLine(new Regex("A", RegexOptions.IgnoreCase | RegexOptions.Compiled).Replace("banana", "o", 2));
Console.WriteLine(string.Join("|", Regex.Split("a1b22c", @"\d+")));
Console.WriteLine(string.Join("|", Regex.Split("a-b+c", @"(-)|(\+)")));
Console.WriteLine(string.Join("|", Regex.Split("abc", "")));
Console.WriteLine(string.Join("|", new Regex(",").Split("a,b,c", 2)));
Console.WriteLine(Regex.Escape("1+1 = (two)? [a]{b}\n"));
Console.WriteLine(Regex.Matches("a1 b2", @"\w(\d)").Cast<Match>().Select(match => match.Groups[1].Value).Last());
Match missing = Regex.Match("abc", @"(\d)");
Console.WriteLine($"{missing.Success} '{missing.Value}' {missing.Groups.Count} {missing.Groups[1].Success} {missing.NextMatch().Success}");
Console.WriteLine($"{Regex.IsMatch(new string('a', 100000), "^a+$")} {Regex.Count("a b c", @"\w")}");
