var numbers = new SortedSet<int> { 1, 5, 12 };
SortedSet<int> digits = numbers.GetViewBetween(0, 9);
numbers.Add(3);
numbers.Remove(1);
Console.WriteLine($"{digits.Count} {digits.Min} {digits.Max} {string.Join("", numbers.Reverse())}");
