using System.Text;

var builder = new StringBuilder("ab");
builder.Append(1).Append('c', 2).Append(2.5).AppendFormat("[{0:D2}]", 7).Insert(0, "<").AppendLine().Replace("cc", "C");
builder[1] = 'A';
builder.Append(true);
builder.Length--;
builder.Remove(2, 1);
Console.WriteLine($"{builder} {builder.Length} {builder[0]} {builder.ToString(1, 3)}");
Console.WriteLine(builder.Clear().AppendJoin(", ", new[] { 1, 2 }).Append($"{3:F1}"));
