using System.Text;

byte[] bytes = [65, 0xff, 0xc3, 0xa9, 0xe2, 0x82, 66, 0xed, 0xa0, 0x80, 0xf0, 0x9f, 0x98, 0x80, 0xc3];
Console.WriteLine(string.Join(" ", Encoding.UTF8.GetString(bytes).Select(character => ((int)character).ToString("x"))));
Console.WriteLine($"{"ıé".ToUpper()} {decimal.Parse("5-")} {Size.Large:X} {"a b".Split((string[])null, StringSplitOptions.None).Length}");
Console.WriteLine(new HashSet<string>(StringComparer.OrdinalIgnoreCase) { "a" }.AsEnumerable().Contains("A"));

enum Size : byte { Large = 200 }
