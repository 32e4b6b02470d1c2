using System.Collections;

var ring = new Ring<string> { "a", "b" };
foreach (string item in ring) Console.Write(item);
foreach (object item in (IEnumerable)ring) Console.Write(item);
foreach (int number in new Countdown()) Console.Write(number);
Console.WriteLine(" " + ring.Count());

class Ring<T> : IEnumerable<T>
{
    readonly List<T> items = new();
    public void Add(T item) => items.Add(item);
    public IEnumerator<T> GetEnumerator() => items.GetEnumerator();
    IEnumerator IEnumerable.GetEnumerator() => GetEnumerator();
}
class Countdown : IEnumerable, IEnumerator
{
    int value = 4;
    public object Current => value;
    public bool MoveNext() => --value > 0;
    public void Reset() => value = 4;
    public IEnumerator GetEnumerator() => this;
}
