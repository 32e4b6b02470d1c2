Console.WriteLine("{0} and {1} and {0}", "a", 2);
Console.WriteLine("[{0,8}] [{1,-8}] [{2,8:F2}] {{escaped}}", "right", "left", 3.14159);
Console.WriteLine(string.Format("{0}{1}{2}{3}{4}", 'c', true, 1.5f, 2L, null));
Console.WriteLine("{0}", new[] { 1, 2 });
Console.WriteLine("{0}-{1}", new[] { "x", "y" });
try { Console.WriteLine("{1}", 0); } catch (FormatException error) { Console.WriteLine(error.Message); }
