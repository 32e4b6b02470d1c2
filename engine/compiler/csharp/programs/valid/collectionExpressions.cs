int[] first = [1, 2];
List<long> second = [.. first, 3];
HashSet<string> third = ["a", "a", "b"];
IEnumerable<double> fourth = [0.5, 1];
int[][] rows = [[1], [], [.. first, .. first]];
static int Total(IReadOnlyList<int> items) => items.Sum();
Console.WriteLine($"{second.Sum()} {third.Count} {fourth.Sum()} {rows[2].Length} {Total([4, 5])}");
