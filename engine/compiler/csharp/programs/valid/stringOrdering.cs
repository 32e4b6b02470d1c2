string[] words = { "banana", "Apple", "cherry", "apple", "Banana", "_under", "10", "9", "éclair", "zebra" };
Array.Sort(words);
Console.WriteLine(string.Join(" ", words));
Array.Sort(words, StringComparer.Ordinal);
Console.WriteLine(string.Join(" ", words));
Console.WriteLine($"{"a".CompareTo("B")} {string.CompareOrdinal("a", "B")} {string.Compare("abc", "ABC", true)} {"b".Equals("B", StringComparison.OrdinalIgnoreCase)} {'a'.CompareTo('d')}");
