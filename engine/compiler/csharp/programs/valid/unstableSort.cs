foreach (int count in new[] { 3, 10, 17, 60 })
{
    var items = Enumerable.Range(0, count).Select(index => (Key: index * 7 % 3, Index: index)).ToList();
    items.Sort((left, right) => left.Key.CompareTo(right.Key));
    Console.WriteLine(string.Join(" ", items.Select(item => item.Index)));
}
