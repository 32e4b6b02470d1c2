using System.Collections;

int[] numbers = [4, 7, 4, 9, 4];
List<int> list = [.. numbers];
Console.WriteLine($"{Array.LastIndexOf(numbers, 4, 3)} {Array.LastIndexOf(numbers, 4, 3, 1)} {Array.FindIndex(numbers, 2, 2, number => number > 5)}");
Console.WriteLine($"{list.LastIndexOf(7, 4, 3)} {list.FindLastIndex(2, number => number > 5)} {list.FindIndex(2, 1, number => number > 5)}");
string text = "one Two one two";
Console.WriteLine($"{text.LastIndexOf("one", 9)} {text.LastIndexOf("one", 14, 7)} {text.LastIndexOf("TWO", 9, StringComparison.OrdinalIgnoreCase)}");
Console.WriteLine($"{text.IndexOf("two", 0, 8, StringComparison.OrdinalIgnoreCase)} {text.IndexOfAny(['w', 'e'], 3, 4)} {text.LastIndexOfAny(['o'], 7, 3)} {"".LastIndexOf("")}");

CharEnumerator characters = "abc".GetEnumerator();
characters.MoveNext();
var rest = (CharEnumerator)characters.Clone();
while (rest.MoveNext()) Console.Write(rest.Current);
Console.WriteLine(characters.Current);

Array words = Array.CreateInstance(typeof(string), 3);
new ArrayList { "b", "c", "a" }.CopyTo(words);
Array.Sort(words);
Array.Reverse(words, 0, 2);
Console.WriteLine($"{words} {string.Concat((string[])words)} {Array.IndexOf(words, "c", 1)}");
