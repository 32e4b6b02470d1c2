static int Work()
{
    using var outer = new Resource("outer");
    using (Resource first = new("first"), second = new("second")) Console.WriteLine("inside");
    using (new Resource("unnamed")) { return 1; }
}
Console.WriteLine(Work());
try { using var failing = new Resource("failing"); throw new Exception("boom"); }
catch (Exception error) { Console.WriteLine(error.Message); }
using (Resource absent = null) Console.WriteLine("null is skipped");

class Resource(string name) : IDisposable
{
    public void Dispose() => Console.WriteLine("dispose " + name);
}
