int?[] scores = { 4, null, 9 };
Console.WriteLine($"{scores.Sum()} {scores.Average()} {scores.Max()} {scores.Min()} [{scores.Skip(1).Take(1).Average()}] {scores.Count(score => score.HasValue)}");
Console.WriteLine(string.Join(",", scores.OrderBy(score => score)));
