object[] names = new string[] { "a" };
object boxed = new int[1];
Console.WriteLine($"{names} {names is string[]} {(object)new string[0] is object[]} {boxed is object[]} {boxed is IList<int>} {((int[])boxed).Length} {typeof(int?)}");
