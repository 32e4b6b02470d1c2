int coins = 1;
Console.WriteLine(coin);
