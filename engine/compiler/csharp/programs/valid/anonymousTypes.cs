string name = "Ada";
var first = new { name, Age = 36, Tags = new[] { "x" }.Length };
var second = new { name, Age = 36, Tags = 1 };
Console.WriteLine($"{first} {first.Equals(second)} {first == second} {first.Age + second.name.Length}");
Console.WriteLine(new[] { 1, 2, 3, 4 }.GroupBy(n => new { IsEven = n % 2 == 0 }).Select(group => group.Key).Last());
