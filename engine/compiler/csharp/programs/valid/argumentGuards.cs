static void Register(string name, int age)
{
    ArgumentException.ThrowIfNullOrEmpty(name);
    ArgumentOutOfRangeException.ThrowIfNegative(age);
    _ = age switch { < 100 => "fine" };
}
foreach (var (name, age) in new[] { (null, 1), ("", 1), ("Ada", -1), ("Ada", 120) })
{
    try { Register(name, age); } catch (Exception error) { Console.WriteLine($"{error.GetType().Name}: {error.Message}"); }
}
