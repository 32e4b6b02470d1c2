int[] numbers = { 5, 3, 8, 1, 9, 2, 8 };
void Show<T>(IEnumerable<T> items) => Console.WriteLine(string.Join(",", items));
Show(numbers.Where(n => n > 2).Select((n, index) => n * index));
Show(numbers.OrderByDescending(n => n % 2).ThenBy(n => n).Skip(1).Take(4));
Show(numbers.Distinct().Reverse().Concat(Enumerable.Range(1, 2)).Append(0));
Show(numbers.TakeWhile(n => n != 1).Zip("abc"));
Show(numbers.Chunk(3).Select(chunk => chunk.Sum()));
Console.WriteLine($"{numbers.Sum()} {numbers.Average()} {numbers.Min()} {numbers.Max(n => -n)} {numbers.Count(n => n == 8)} {numbers.Sum(n => n / 2.0)}");
Console.WriteLine($"{numbers.First(n => n > 5)} {numbers.LastOrDefault(n => n > 50)} {numbers.Any()} {numbers.All(n => n > 1)} {numbers.Aggregate(1L, (total, n) => total * n)}");
