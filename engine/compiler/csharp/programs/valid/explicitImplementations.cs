var device = new Device();
((IPrinter)device).Start();
((IScanner)device).Start();
IPrinter printer = new FastDevice();
printer.Finished += () => Console.Write("finished ");
printer.Start();
Console.WriteLine(printer[3]);

interface IPrinter { void Start(); int this[int page] { get; } event Action Finished; }
interface IScanner { void Start(); }
class Device : IPrinter, IScanner
{
    public event Action Finished;
    void IPrinter.Start() => Console.Write("print ");
    void IScanner.Start() => Console.Write("scan ");
    int IPrinter.this[int page] => page * 2;
    protected void Finish() => Finished?.Invoke();
}
class FastDevice : Device, IPrinter
{
    public void Start() { Console.Write("fast "); Finish(); }
}
