long value = long.MaxValue, factor = 6364136223846793005L;
Console.WriteLine($"{value + 1} {value * factor} {factor / -7} {factor % 1000000007} {factor << 65} {-factor >> 3} {-factor >>> 60}");
ulong hash = 14695981039346656037;
foreach (char letter in "hello") hash = (hash ^ letter) * 1099511628211;
Console.WriteLine($"{hash} {hash:X} {(long)hash} {(int)hash} {(double)hash} {hash / 3}");
Console.WriteLine(long.MinValue + " " + (1L << 40) + " " + (1 << 40));
