using System.Text;

byte[] bytes = Encoding.UTF8.GetBytes("héllo ✓");
string encoded = Convert.ToBase64String(bytes);
Console.WriteLine($"{bytes.Length} {BitConverter.ToString(bytes)} {encoded} {Encoding.UTF8.GetString(Convert.FromBase64String(encoded))} {Encoding.ASCII.GetBytes("A")[0]}");
