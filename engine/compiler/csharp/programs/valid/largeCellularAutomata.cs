using System.Text;

IAutomaton[] automata = { new Life(".O...", "..O..", "OOO..", ".....", "....."), new Elementary(90, 15), new Ant(6) };
foreach (IAutomaton automaton in automata)
{
    Console.WriteLine($"== {automaton.Title} ==");
    foreach (string frame in automaton.Run(automaton is Ant ? 30 : 4).TakeLast(automaton is Elementary ? 4 : 1)) Console.WriteLine(frame);
}

interface IAutomaton
{
    string Title => GetType().Name;
    void Step();

    IEnumerable<string> Run(int stepCount)
    {
        for (; stepCount-- > 0; Step()) yield return ToString();
    }
}

class Grid<T>(int size) where T : struct
{
    protected T[,] Cells = new T[size, size];
    protected int Size => size;
    protected int Wrap(int index) => (index % size + size) % size;

    protected string Draw(Func<T, char> toSymbol)
    {
        var text = new StringBuilder();
        for (int row = 0; row <= Cells.GetUpperBound(0); row++)
        {
            if (row > 0) text.Append('\n');
            for (int column = 0; column < size; column++) text.Append(toSymbol(Cells[row, column]));
        }
        return text.ToString();
    }
}

sealed class Life : Grid<bool>, IAutomaton
{
    public Life(params string[] rows) : base(rows.Length)
    {
        foreach (var (line, row) in rows.Select((line, row) => (line, row)))
            for (int column = 0; column < line.Length; column++) Cells[row, column] = line[column] == 'O';
    }

    public void Step()
    {
        var next = new bool[Size, Size];
        int[] offsets = [-1, 0, 1];
        for (int row = 0; row < Size; row++)
        {
            for (int column = 0; column < Size; column++)
            {
                int neighbours = offsets.Sum(down => offsets.Count(right => (down, right) != (0, 0) && Cells[Wrap(row + down), Wrap(column + right)]));
                next[row, column] = (Cells[row, column], neighbours) is (true, 2) or (_, 3);
            }
        }
        Cells = next;
    }

    public override string ToString() => Draw(isAlive => isAlive ? 'O' : '.');
}

sealed class Elementary(byte rule, int width) : IAutomaton
{
    ulong cells = 1UL << width / 2;
    public string Title => $"Rule {rule}";

    public void Step() =>
        cells = Enumerable.Range(0, width).Aggregate(0UL, (next, bit) => next | (ulong)(rule >> (int)(cells << 1 >> bit & 7) & 1) << bit);

    public override string ToString() => Convert.ToString((long)cells, 2).PadLeft(width, '0').Replace('0', ' ').Replace('1', '#');
}

sealed class Ant(int size) : Grid<Ant.Tile>(size), IAutomaton
{
    public enum Tile { White = ' ', Black = '#' }
    enum Heading { North, East, South, West }

    (int Row, int Column) position = (size / 2, size / 2);
    Heading heading;

    void IAutomaton.Step()
    {
        bool isBlack = Cells[position.Row, position.Column] == Tile.Black;
        Cells[position.Row, position.Column] = isBlack ? Tile.White : Tile.Black;
        heading = (Heading)(((int)heading + (isBlack ? 3 : 1)) & 3);
        if (heading is Heading.North or Heading.South) position.Row = Wrap(position.Row + (heading - Heading.East));
        else position.Column = Wrap(position.Column + (Heading.South - heading));
    }

    public override string ToString() => Draw(tile => tile == 0 ? '.' : (char)tile) + $"\n{position} {heading}";
}
