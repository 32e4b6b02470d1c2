var seen = new HashSet<Cell> { new(1, 2), new(1, 2), new(2, 1) };
var cells = seen.ToList();
cells.Sort();
Console.WriteLine($"{seen.Count} {cells.IndexOf(new Cell(1, 2))} {cells.Max()} {cells[0] == new Cell(2, 1)} {new[] { "a", "bb", "c" }.Distinct(new ByLength()).Count()}");
seen.Remove(new Cell(1, 2));
Console.WriteLine(seen.Contains(new Cell(2, 1)) + " " + seen.Contains(new Cell(1, 2)));

class Cell(int row, int column) : IComparable<Cell>
{
    int Column => column;
    public override bool Equals(object other) => other is Cell cell && cell.ToString() == ToString();
    public override int GetHashCode() => row + column;
    public int CompareTo(Cell other) => Column.CompareTo(other.Column);
    public override string ToString() => $"{row}/{column}";
}
class ByLength : IEqualityComparer<string>
{
    public bool Equals(string left, string right) => left.Length == right.Length;
    public int GetHashCode(string text) => text.Length;
}
