using System;
using System.Collections;
using System.Collections.Generic;
using System.Linq;

class Program
{
    static string Describe(IEnumerable<object> items) => "generic";
    static string Describe(IEnumerable items) => "non-generic";

    static void Main()
    {
        var items = new ArrayList { 1, "two" };
        Console.WriteLine(Describe(items));
        Console.WriteLine(Describe(new Stack()));
        Console.WriteLine(Describe(new Queue()));
        Console.WriteLine(Describe(new List<object>()));
        Console.WriteLine(string.Join(",", items));
        Console.WriteLine(string.Join(",", items.Cast<object>()));
        Console.WriteLine(string.Join(",", items.ToArray()));
        object boxed = items;
        Console.WriteLine(boxed is IList);
        Console.WriteLine(boxed is HashSet<object>);
        boxed = new List<object> { 3 };
        Console.WriteLine(boxed is IEnumerable<object>);
        Console.WriteLine(((List<object>)boxed)[0]);
    }
}
