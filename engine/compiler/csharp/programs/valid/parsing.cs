Console.WriteLine($"{int.Parse(" -42 ")} {long.Parse("+9000000000")} {double.Parse("1,234.5e1")} {float.Parse(".5")} {bool.Parse("TRUE")} {char.Parse("x")}");
foreach (string text in new[] { "12", "1.5", "", "abc", "99999999999", null, "1e3", "1,000" })
    Console.WriteLine($"{int.TryParse(text, out int whole)} {whole} {double.TryParse(text, out double real)} {real}");
foreach (string text in new[] { "x1", "3000000000", null })
{
    try { int.Parse(text); } catch (Exception error) { Console.WriteLine(error.GetType().Name + ": " + error.Message); }
}
