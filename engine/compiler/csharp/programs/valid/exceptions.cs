static int Run(int mode)
{
    try
    {
        if (mode == 0) throw new GameException("lost", 3);
        if (mode == 1) throw new InvalidOperationException("outer", new ArgumentNullException("level"));
        if (mode == 2) throw new GameException("minor", 0);
        return mode;
    }
    catch (GameException error) when (error.Code > 0) { Console.WriteLine(error.Message + error.Code); return -1; }
    catch (InvalidOperationException error) { Console.WriteLine(error.InnerException.Message); throw; }
    finally { Console.WriteLine("finally " + mode); }
}
for (int mode = 0; mode < 4; mode++)
{
    try { Console.WriteLine(Run(mode)); }
    catch (Exception error) { Console.WriteLine(error.GetType() + ": " + error.Message); }
}

class GameException(string message, int code) : Exception(message) { public int Code => code; }
