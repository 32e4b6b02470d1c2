var list = new List<int> { 3, 1, 4, 1, 5 };
void Show() => Console.WriteLine($"{string.Join(",", list)} ({list.Count}/{list.Capacity})");
list.Insert(1, 9);
list.Remove(1);
list.RemoveAt(0);
list.AddRange(new[] { 2, 6 });
Show();
Console.WriteLine($"{list.RemoveAll(n => n > 5)} {list.IndexOf(5)} {list.Contains(7)} {list.Find(n => n < 3)} {list.FindAll(n => n > 1).Count} {list.GetRange(1, 2).Sum()} {list.ConvertAll(n => n / 2.0)[0]}");
list.Sort();
list.Reverse();
list.InsertRange(1, list.GetRange(0, 2));
list.RemoveRange(4, 1);
Show();
try { foreach (int item in list) list.Add(item); } catch (InvalidOperationException error) { Console.WriteLine(error.Message); }
