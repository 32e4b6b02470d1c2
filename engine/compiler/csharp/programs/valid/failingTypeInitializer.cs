try { Console.WriteLine(Settings.Limit); }
catch (TypeInitializationException error) { Console.WriteLine($"{error.Message} {error.InnerException.GetType().Name}"); }

static class Settings
{
    public static int Limit = int.Parse("many");
    static Settings() { }
}
