object[] values = { 1, 2L, 3.5, 4f, 'c', true, (byte)7, "s", 8m, DayOfWeek.Monday, new int[0], 9u };
foreach (object value in values) Console.Write($"{value}:{value.GetType().Name} ");
Console.WriteLine();
Console.WriteLine($"{(int)values[0] + (double)values[2]} {values[0].Equals(1)} {values[0].Equals(1L)} {values[2].Equals(3.5)} {values[4] is int} {values[3] is float} {values[9] is Enum}");
IComparable comparable = 2.5;
Console.WriteLine($"{comparable.CompareTo(3.0)} {values.OfType<IFormattable>().Count()} {values[0].GetType() == typeof(int)} {Equals(values[4], 'c')}");
try { Console.WriteLine((long)values[0]); } catch (InvalidCastException error) { Console.WriteLine(error.Message); }
