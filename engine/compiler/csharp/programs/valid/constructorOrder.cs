new Derived(5);
new Derived();

class Base
{
    readonly int first = Log.Write("base field");
    public Base(string text) { Log.Write(text); Report(); }
    protected virtual void Report() { }
}
class Derived : Base
{
    readonly int second = Log.Write("derived field");
    readonly int size;
    public Derived() : this(1) { Log.Write("chained"); }
    public Derived(int size) : base("base body") { this.size = size; if (size > 1) return; Log.Write("small"); }
    protected override void Report() => Log.Write($"virtual {second} {size}");
}
static class Log
{
    public static int Write(string text) { Console.WriteLine(text); return text.Length; }
}
