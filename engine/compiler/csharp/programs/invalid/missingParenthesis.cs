int coins = 0;
if (coins > 0
    Console.WriteLine(coins);
