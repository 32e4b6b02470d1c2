using System.Text;

var dungeon = new Dungeon(new[] { "#########", "#@..#..g#", "#.#...#.#", "#..$#.o.#", "#########" });
dungeon.Message += text => Console.WriteLine($"[{dungeon.Turn:00}] {text}");
using (IEnumerator<int> turns = dungeon.Play().GetEnumerator())
{
    while (turns.MoveNext() && turns.Current < 40)
        if (turns.Current % 6 == 0) Console.Write(dungeon);
}

[Flags]
enum Status { None = 0, Rich = 1, Hurt = 2, Victorious = 4 }

record struct Cell(int X, int Y)
{
    public static Cell operator +(Cell a, Cell b) => new(a.X + b.X, a.Y + b.Y);
    public static readonly Cell[] Steps = [new(1, 0), new(0, 1), new(-1, 0), new(0, -1)];
}

abstract class Thing(char symbol)
{
    public Cell Position;
    public char Symbol => symbol;
    public abstract string Meet(Hero hero);
}

class Hero() : Thing('@')
{
    public int Health = 20;
    public Status Status;
    public override string Meet(Hero hero) => throw new InvalidOperationException();
}

class Treasure() : Thing('$')
{
    public override string Meet(Hero hero) { hero.Status |= Status.Rich; return "found gold"; }
}

class Monster(char symbol, Func<int> rollDamage) : Thing(symbol)
{
    public override string Meet(Hero hero)
    {
        int damage = rollDamage();
        hero.Health -= damage;
        hero.Status |= Status.Hurt;
        return $"fought {Symbol}, lost {damage}";
    }
}

class Dungeon
{
    readonly string[] map;
    readonly List<Thing> things = new();
    readonly Hero hero = new();
    public event Action<string> Message = delegate { };
    public int Turn { get; private set; }

    public Dungeon(string[] rows)
    {
        map = rows;
        var dice = new Random(3);
        for (int y = 0; y < rows.Length; y++)
        {
            for (int x = 0; x < rows[y].Length; x++)
            {
                Thing thing = rows[y][x] switch { '@' => hero, '$' => new Treasure(), >= 'a' and <= 'z' and var kind => new Monster(kind, () => dice.Next(1, 7)), _ => null };
                if (thing is null) continue;
                thing.Position.X = x;
                thing.Position.Y = y;
                if (thing != hero) things.Add(thing);
            }
        }
    }

    Stack<Cell> FindPath()
    {
        var parents = new Dictionary<Cell, Cell?> { [hero.Position] = null };
        var frontier = new Queue<Cell>([hero.Position]);
        Cell current;
        while (!things.Select(thing => thing.Position).Contains(current = frontier.Dequeue()))
            foreach (Cell next in Cell.Steps.Select(step => current + step))
                if (map[next.Y][next.X] != '#' && parents.TryAdd(next, current)) frontier.Enqueue(next);
        var path = new Stack<Cell>();
        for (; parents[current] is { } parent; current = parent) path.Push(current);
        return path;
    }

    public IEnumerable<int> Play()
    {
        while (things.Count > 0)
        {
            foreach (Cell step in FindPath()) { hero.Position = step; yield return ++Turn; }
            Thing met = things.Find(thing => thing.Position == hero.Position);
            things.Remove(met);
            Message(met.Meet(hero) + " at " + met.Position);
        }
        Message($"{hero.Status | Status.Victorious} with {hero.Health}");
    }

    public override string ToString()
    {
        var rows = map.Select(row => new StringBuilder(string.Concat(row.Select(tile => tile == '#' ? '#' : ' ')))).ToArray();
        foreach (Thing thing in things.Append(hero)) rows[thing.Position.Y][thing.Position.X] = thing.Symbol;
        return string.Join<StringBuilder>("\n", rows) + "\n";
    }
}
