decimal price = 19.99m, rate = 0.0825m;
Console.WriteLine($"{price * 3} {price * rate} {0.1m + 0.2m} {1m / 3} {2m / 3} {10m / 4} {1.50m + 1} {100m / 10} {7.5m % 2} {-price}");
Console.WriteLine($"{Math.Round(2.345m, 2)} {Math.Round(2.345m, 2, MidpointRounding.AwayFromZero)} {Math.Floor(-1.5m)} {(int)price} {(double)price} {(decimal)0.1} {price:C} {price:F1} {price:N3}");
price++;
Console.WriteLine($"{price > 20} {1.0m == 1.00m} {decimal.Parse("3.140")} {decimal.MaxValue} {new[] { 1.5m, 2m }.Average()} {1e3m}");
