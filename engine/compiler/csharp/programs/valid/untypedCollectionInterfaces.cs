using System.Collections;
using System.Collections.ObjectModel;

foreach (IList list in new IList[] { new ArrayList { 1 }, new List<int> { 1 } })
{
    list.Insert(0, list.Add(7));
    Console.WriteLine($"{list.Count} {list[0]} {list.IndexOf(7)} {list.Contains("text")}");
}
IDictionary table = new Hashtable { [1] = "one" };
foreach (DictionaryEntry entry in table) Console.WriteLine($"{entry.Key} {entry.Value}");
Console.WriteLine($"{new int[2] is ICollection { Count: 2 }} {(object)new Dictionary<int, int>() is IDictionary}");

var names = new LoggedNames { "Ada", "Bob" };
names.Remove("Ada");
Console.WriteLine(new ReadOnlyDictionary<string, int>(names.ToDictionary(name => name, name => name.Length))["Bob"]);

List<int>.Enumerator first = new List<int> { 1, 2 }.GetEnumerator();
first.MoveNext();
List<int>.Enumerator copy = first;
copy.MoveNext();
Console.WriteLine($"{first.Current} {copy.Current}");

class LoggedNames : Collection<string>
{
    protected override void InsertItem(int index, string item)
    {
        Console.WriteLine($"insert {item} at {index}");
        base.InsertItem(index, item);
    }
}
