int[] integers = [int.MinValue, -1, 0, 7];
long[] longs = [long.MinValue, -1, int.MinValue];
Show(() => integers[0] / integers[1]);
Show(() => integers[0] % integers[1]);
Show(() => integers[0] / -1);
Show(() => integers[3] / integers[1]);
Show(() => integers[3] % integers[2]);
Show(() => longs[0] / longs[1]);
Show(() => longs[0] % longs[1]);
Show(() => longs[2] / longs[1]);

void Show(Func<long> compute)
{
    try { Console.WriteLine(compute()); }
    catch (ArithmeticException error) { Console.WriteLine($"{error.GetType().Name}: {error.Message}"); }
}
