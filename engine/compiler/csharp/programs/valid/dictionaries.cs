var stock = new Dictionary<string, int> { { "apple", 3 }, { "pear", 0 }, { "fig", 7 } };
stock["apple"] += 2;
stock.Remove("pear");
stock["plum"] = 1;
stock.TryAdd("fig", 99);
foreach (var (fruit, count) in stock) Console.Write($"{fruit}={count} ");
Console.WriteLine($"{stock.Count} {stock.ContainsKey("pear")} {stock.ContainsValue(7)} {stock.GetValueOrDefault("kiwi", -1)} {stock.First()} {string.Join(",", stock.Keys)} {stock.Values.Sum()}");
try { stock.Add("fig", 1); } catch (ArgumentException error) { Console.WriteLine(error.Message); }
var caseless = new Dictionary<string, int>(StringComparer.OrdinalIgnoreCase) { ["Key"] = 1 };
Console.WriteLine(caseless.TryGetValue("KEY", out int found) + " " + found);
