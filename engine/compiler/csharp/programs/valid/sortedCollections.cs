var ranks = new SortedDictionary<string, int> { ["pear"] = 2, ["Apple"] = 1, ["fig"] = 3 };
ranks.Remove("fig");
var heights = new SortedSet<int>(Comparer<int>.Create((left, right) => right - left)) { 3, 9, 1, 9 };
var list = new SortedList<int, string> { { 2, "two" }, { 1, "one" } };
Console.WriteLine($"{string.Join(" ", ranks)} {string.Join(",", heights)} {heights.Min} {heights.GetViewBetween(8, 1).Count} {list.Keys[0]} {list.Values[1]} {list.IndexOfKey(2)}");
