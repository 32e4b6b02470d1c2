using System.Text;

var builder = new StringBuilder("banana");
builder.Replace("an", "AN!", 0, 3).Replace('a', 'o', 4, 2).Append(new[] { 'x', 'y', 'z' }, 1, 2);
builder.AppendJoin(", ", 1, "two").AppendJoin('-', new[] { 3, 4 }).AppendJoin("+", new[] { "a", "b" });
Console.WriteLine(builder);
Console.WriteLine("Cat cAT dog".Replace("cat", "cow", StringComparison.OrdinalIgnoreCase));
