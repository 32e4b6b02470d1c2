var source = new List<int> { 1, 2 };
var query = source.Select(n => { Console.Write($"<{n}>"); return n * 10; }).Where(n => n > 10);
source.Add(3);
Console.WriteLine(query.First());
Console.WriteLine(query.ToList().Count);
try { source.Where(n => n > 5).Max(); } catch (InvalidOperationException error) { Console.WriteLine(error.Message); }
try { source.First(n => n > 5); } catch (InvalidOperationException error) { Console.WriteLine(error.Message); }
try { new[] { int.MaxValue, 1 }.Sum(); } catch (OverflowException error) { Console.WriteLine(error.Message); }
