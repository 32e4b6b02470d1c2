using System.Globalization;

foreach (string text in new[] { "2024-02-29", "3/4/1999 12:05 AM", "July 20, 1969 20:17", " 1 Feb 2003 1:02:03 pm", "2001-09-09T01:46:40" })
    Console.WriteLine(DateTime.Parse(text));
Console.WriteLine(DateTime.TryParse("tomorrow", out DateTime unparsed) + " " + unparsed);
Console.WriteLine(DateTime.ParseExact("31.12.75", "dd.MM.yy", CultureInfo.InvariantCulture));
Console.WriteLine(DateTime.ParseExact("202401021530", "yyyyMMddHHmm", null));
try { DateTime.ParseExact("1.12.75", "dd.MM.yy", null); } catch (FormatException error) { Console.WriteLine(error.Message); }
