Base item = new Derived();
item.Size = 4;
Console.WriteLine($"{item.Size} {item.Label} {item.Clone().Label} {new Derived().Clone().Extra}");

abstract class Base
{
    public virtual int Size { get; set; }
    public abstract string Label { get; }
    public abstract Base Clone();
}
class Derived : Base
{
    public int Extra = 3;
    public override int Size => base.Size * 2;
    public override string Label { get; } = "derived";
    public override Derived Clone() => (Derived)MemberwiseClone();
}
