string[] words = { "apple", "avocado", "banana", "blueberry", "cherry" };
foreach (var group in words.GroupBy(word => word[0])) Console.WriteLine($"{group.Key}: {group.Count()} {group.Max(word => word.Length)} {group.Average(word => word.Length):F1}");
var lengths = words.ToDictionary(word => word, word => word.Length);
ILookup<int, string> byLength = words.ToLookup(word => word.Length);
Console.WriteLine($"{lengths.MaxBy(pair => pair.Value).Key} {string.Join("+", byLength[6])} {byLength[1].Count()} {words.SelectMany(word => word).Distinct().Count()}");
int[] left = { 1, 2, 3, 3 }, right = { 3, 4 };
Console.WriteLine($"{string.Join("", left.Union(right))} {string.Join("", left.Intersect(right))} {string.Join("", left.Except(right))} {left.SkipLast(1).TakeLast(2).Sum()} {left.ElementAt(1)} {right.Single(n => n > 3)}");
