var counter = new Counter();
ICounter boxed = counter;
boxed.Increment();
IncrementCopy(counter);
IncrementOriginal(ref counter);
var holder = new Holder();
holder.Fixed.Increment();
holder.Free.Increment();
holder.Property.Increment();
Counter? optional = counter;
counter.Reset();
Console.WriteLine($"{counter.Value} {((Counter)boxed).Value} {holder.Fixed.Value} {holder.Free.Value} {holder.Property.Value} {optional.Value.Value}");
static void IncrementCopy<T>(T item) where T : ICounter => item.Increment();
static void IncrementOriginal<T>(ref T item) where T : struct, ICounter => item.Increment();

interface ICounter { void Increment(); }
struct Counter : ICounter
{
    public int Value { get; private set; }
    public void Increment() => Value++;
    public void Reset() => this = default;
}
class Holder
{
    public readonly Counter Fixed;
    public Counter Free;
    public Counter Property { get; set; }
}
