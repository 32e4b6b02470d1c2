static void Swap<T>(ref T first, ref T second) => (first, second) = (second, first);
static bool TryHalve(int value, out int half) { half = value / 2; return value % 2 == 0; }
static void Increment(ref int value) { value++; Double(ref value); }
static void Double(ref int value) => value *= 2;
int[] numbers = { 1, 2 };
var holder = new Holder();
int local = 7;
Swap(ref numbers[0], ref local);
Increment(ref holder.Value);
Increment(ref Holder.Shared);
Console.WriteLine($"{numbers[0]} {local} {holder.Value} {Holder.Shared} {TryHalve(9, out var half)} {half} {TryHalve(2, out _)}");

class Holder { public int Value = 2; public static int Shared; }
