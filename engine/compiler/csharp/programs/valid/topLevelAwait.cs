Task worker = Task.Run(() => { Thread.Sleep(300); Console.WriteLine("worker"); });
await Task.Delay(10);
Console.WriteLine("main");
await worker;
Announce();
Console.WriteLine(await AddAsync(2, 3));

int total = 0;
Parallel.For(1, 101, value => Interlocked.Add(ref total, value));
Console.WriteLine(total);

static async Task<int> AddAsync(int first, int second)
{
    await Task.Delay(300).ConfigureAwait(false);
    return first + second;
}

async void Announce()
{
    await Task.Delay(10);
    Console.WriteLine("announced");
}
