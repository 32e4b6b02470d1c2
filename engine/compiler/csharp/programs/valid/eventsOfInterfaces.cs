INotifier[] notifiers = [new Plain(), new Custom(), new Explicit(), new Derived()];
foreach (INotifier notifier in notifiers)
{
    Action handler = () => Console.WriteLine(notifier.GetType().Name);
    notifier.Changed += handler;
    notifier.Notify();
    notifier.Changed -= handler;
    notifier.Notify();
}

interface INotifier { event Action Changed; void Notify(); }
class Plain : INotifier { public event Action Changed; public void Notify() => Changed?.Invoke(); }
class Custom : INotifier
{
    Action handlers;
    public event Action Changed { add => handlers += value + value; remove => handlers = null; }
    public void Notify() => handlers?.Invoke();
}
class Explicit : INotifier
{
    event Action Inner;
    event Action INotifier.Changed { add { Inner += value; } remove { Inner -= value; } }
    public void Notify() => Inner?.Invoke();
}
abstract class Base : INotifier { public abstract event Action Changed; public abstract void Notify(); }
class Derived : Base { public override event Action Changed; public override void Notify() => Changed?.Invoke(); }
