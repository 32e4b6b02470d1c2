using System.Collections;

var table = new Hashtable();
for (int number = -3; number < 20; number++) table.Add(number * number * number * 7919, number);
table.Remove(0);
table[5] = "five";
foreach (DictionaryEntry entry in table) Console.Write($"{entry.Key}={entry.Value} ");
Console.WriteLine();
foreach (object value in ((Hashtable)table.Clone()).Values) Console.Write($"{value} ");
Console.WriteLine();

var letters = new Hashtable(10) { { 'q', 1 }, { 'a', 2 }, { 'z', 3 } };
ICollection keys = letters.Keys;
letters['m'] = 4;
foreach (char key in keys) Console.Write(key);
IDictionaryEnumerator enumerator = letters.GetEnumerator();
while (enumerator.MoveNext()) Console.Write($" {enumerator.Key}:{enumerator.Value}");
Console.WriteLine();
try { letters.Add('a', 0); } catch (ArgumentException error) { Console.WriteLine(error.Message); }
try { foreach (char key in keys) letters.Remove(key); } catch (InvalidOperationException error) { Console.WriteLine(error.Message); }
