IVisitor[] visitors = { new Printer(), new LoudPrinter() };
foreach (IVisitor visitor in visitors) Console.WriteLine(visitor.Visit(1.5) + " " + visitor.Visit('c'));
Box<int> box = new CountingBox<int>();
box.Put(3);
Console.WriteLine(box.Map(value => "v" + value).Value);

interface IVisitor { string Visit<T>(T value); }
class Printer : IVisitor { public virtual string Visit<T>(T value) => typeof(T).Name + value; }
class LoudPrinter : Printer { public override string Visit<TItem>(TItem value) => base.Visit(value).ToUpper(); }
class Box<T>
{
    public T Value;
    public virtual void Put(T value) => Value = value;
    public Box<TResult> Map<TResult>(Func<T, TResult> map) => new() { Value = map(Value) };
}
class CountingBox<T> : Box<T> { public override void Put(T value) { Console.Write("put "); base.Put(value); } }
