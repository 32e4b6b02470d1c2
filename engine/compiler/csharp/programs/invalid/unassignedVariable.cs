int coins;
if (args.Length > 0) coins = 1;
Console.WriteLine(coins);
