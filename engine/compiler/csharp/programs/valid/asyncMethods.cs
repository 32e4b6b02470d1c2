class Kitchen
{
    static async Task<string> CookAsync(string dish, int milliseconds)
    {
        Console.WriteLine($"start {dish}");
        await Task.Delay(milliseconds);
        Console.WriteLine($"done {dish}");
        return dish;
    }

    static async Task FailAsync(string reason)
    {
        await Task.Delay(1);
        throw new InvalidOperationException(reason);
    }

    static async Task<int> Main()
    {
        string[] dishes = await Task.WhenAll(CookAsync("soup", 400), CookAsync("egg", 10));
        Console.WriteLine(string.Join(", ", dishes));

        var pending = new List<Task<string>> { CookAsync("rice", 400), CookAsync("tea", 10) };
        while (pending.Count > 0)
        {
            Task<string> finished = await Task.WhenAny(pending);
            pending.Remove(finished);
            Console.WriteLine($"serve {await finished}");
        }

        try { await FailAsync("burnt"); }
        catch (InvalidOperationException error) { Console.WriteLine(error.Message); }
        finally { await Task.Yield(); }

        try { FailAsync("spilt").Wait(); }
        catch (AggregateException error) { Console.WriteLine(error.Message); }

        Func<int, Task<long>> twice = async value => { await Task.Delay(1); return 2 * value; };
        int[] squares = await Task.WhenAll(new[] { 1, 2, 3 }.Select(async value => await Task.FromResult(value * value)));
        Console.WriteLine($"{await twice(21)} {squares.Sum()} {await Task.Run(() => 6 * 7)}");
        Console.WriteLine(await Task.Run(async () => await CookAsync("toast", 1)));
        await Task.Run(async () => await Task.Delay(1)).ContinueWith(task => Console.WriteLine(task.IsCompleted));
        return 0;
    }
}
