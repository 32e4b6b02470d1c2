int attempts = 0;
retry:
int squared = attempts * attempts;
if (++attempts < 3) goto retry;
for (int row = 0; row < 5; row++)
    for (int column = 0; column < 5; column++)
        if (row * column == 6) { Console.WriteLine($"{row} {column} {squared}"); goto done; }
Console.WriteLine("not found");
done:
foreach (string size in new[] { "large", "medium", "other" })
{
    switch (size)
    {
        case "small": Console.Write("small "); goto default;
        case "medium": Console.Write("medium "); goto case "small";
        case "large": Console.Write("large "); continue;
        default: Console.WriteLine("end"); break;
    }
}
