foreach (string text in new[] { "23:00:17", "1:02", "-3.04:05:06.75", " 00:00:00 ", "noon" })
    Console.WriteLine($"{TimeSpan.TryParse(text, out TimeSpan span)} {span}");
