Direction direction = Direction.East;
Console.WriteLine($"{direction} {(int)direction} {direction + 1} {(Direction)9} {direction > Direction.North} {direction:D} {default(Direction)}");
Access access = Access.Read | Access.Write;
Console.WriteLine($"{access} {access.HasFlag(Access.Write)} {access & ~Access.Read} {(Access)5} {Access.None} {(Access)16}");
foreach (Direction each in Enum.GetValues(typeof(Direction))) Console.Write(each + " ");
foreach (int number in Enum.GetValues(typeof(Direction))) Console.Write((Direction)(object)number + "=" + number + " ");
Console.WriteLine(string.Join(",", Enum.GetNames<Access>()));
Console.WriteLine($"{Enum.Parse<Direction>("west", true)} {Enum.TryParse("Up", out Direction parsed)} {parsed} {Enum.IsDefined(typeof(Direction), 6)}");

enum Direction { North, East = 5, South, West }
[Flags] enum Access : byte { None = 0, Read = 1, Write = 1 << 1, Run = 4, All = Read | Write | Run }
