for (int attempt = 0; attempt < 2; attempt++)
{
    try { Console.WriteLine(Settings.Limit); }
    catch (TypeInitializationException error) { Console.WriteLine($"{error.Message} {error.InnerException.GetType().Name}"); }
}

static class Settings
{
    public static int Limit = int.Parse("many");
    static Settings() { }
}
