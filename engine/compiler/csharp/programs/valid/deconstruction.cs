var (name, (x, y)) = new Marker("flag", 2, 3);
int[] numbers = { 1, 2, 3 };
(numbers[0], numbers[2]) = (numbers[2], numbers[0]);
int total;
(total, _) = (x + y, "ignored");
foreach ((int index, string text) in new[] { (1, "a"), (2, "b") }) Console.Write(index + text);
Console.WriteLine($" {name} {total} {string.Join("", numbers)}");

class Marker(string name, int x, int y)
{
    public void Deconstruct(out string label, out (int, int) position) => (label, position) = (name, (x, y));
}
