class Program
{
    static string Pick(int value) => "int";
    static string Pick(long value) => "long";
    static string Pick(double value) => "double";
    static string Pick(object value) => "object";
    static string Pick(string value) => "string";
    static string Pick(params int[] values) => "params" + values.Length;
    static string Generic<T>(T value) => "any";
    static string Generic<T>(List<T> value) => "list";
    static string Generic(int value) => "exact";
    static string Run(Func<int> source) => "func";
    static string Run(Action source) => "action";

    static void Main()
    {
        Console.WriteLine(string.Join(" ", Pick((byte)1), Pick('c'), Pick(1u), Pick(1f), Pick(1m), Pick("s"), Pick(), Pick(1, 2), Pick((object)1), Pick(1UL)));
        Console.WriteLine(string.Join(" ", Generic(1), Generic(1L), Generic(new List<int>()), Run(() => 1), Run(() => { }), Run(() => Math.Abs(1))));
        Console.WriteLine(new Derived().Accept(1));
    }
}
class Base { public string Accept(int value) => "base"; }
class Derived : Base { public string Accept(double value) => "derived"; }
