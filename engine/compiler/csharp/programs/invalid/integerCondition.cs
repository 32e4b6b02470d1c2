int coins = 1;
if (coins = 2) Console.WriteLine();
