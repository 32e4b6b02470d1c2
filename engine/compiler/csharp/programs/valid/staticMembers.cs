Console.WriteLine("start " + Registry.Limit);
Console.WriteLine(Registry.Next() + Registry.Next());
Console.WriteLine(Singleton.Instance == Singleton.Instance);

static class Registry
{
    public const int Limit = Half * 2;
    const int Half = 21;
    static readonly List<int> ids = new() { Limit };
    static int last = ids[0];
    static Registry() { Console.WriteLine("static constructor " + last); }
    public static int Next() => ++last;
}
sealed class Singleton
{
    static readonly Lazy<Singleton> instance = new(() => new Singleton());
    Singleton() => Console.WriteLine("created");
    public static Singleton Instance => instance.Value;
}
