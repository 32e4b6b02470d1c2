using System.Collections;

var list = new ArrayList { 3, 1 };
list.Add(2);
list.Sort();
var stack = new Stack();
stack.Push("top");
var table = new Hashtable { { "a", 1 } };
var sorted = new SortedList { { 2, "b" }, { 1, "a" } };
foreach (int item in list) Console.Write(item);
foreach (DictionaryEntry entry in sorted) Console.Write($" {entry.Key}={entry.Value}");
Console.WriteLine($" {(int)list[0] + 1} {stack.Pop()} {table["a"]} {table["b"] == null} {new BitArray(3, true)[1]}");
