string text = "  The quick, brown fox  ";
string trimmed = text.Trim();
Console.WriteLine($"[{text.TrimStart()}] [{text.TrimEnd(' ', 'x')}] {trimmed.ToUpper()} {trimmed.Substring(4, 5)} {trimmed.Replace("o", "0")} {trimmed.Insert(3, "!")} {trimmed.Remove(3, 7)}");
Console.WriteLine($"{trimmed.IndexOf('q')} {trimmed.IndexOf("o", 14)} {trimmed.LastIndexOf('o')} {trimmed.IndexOf("FOX", StringComparison.OrdinalIgnoreCase)} {trimmed.IndexOfAny(new[] { ',', 'z' })} {trimmed.IndexOf('!')}");
Console.WriteLine($"{trimmed.StartsWith("The")} {trimmed.EndsWith('x')} {trimmed.Contains("own")} {"7".PadLeft(3, '0')} {"ab".PadRight(4)}| {new string('-', 3)} {new string(new[] { 'o', 'k' })} {string.IsNullOrWhiteSpace(" \t")}");
Console.WriteLine(string.Concat("a", 1, 'c') + string.Empty + "straße".ToUpper() + String.Join('-', 1, 2) + string.Join("/", "abc".ToCharArray()) + string.Join(",", "abc"));
