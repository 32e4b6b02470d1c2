var random = new Random(42);
Console.WriteLine($"{random.Next()} {random.Next(100)} {random.Next(-5, 5)} {random.NextDouble()} {random.Next(int.MinValue, int.MaxValue)}");
int[] cards = { 1, 2, 3, 4, 5 };
random.Shuffle(cards);
Console.WriteLine(string.Join(" ", cards));
int roll = new Random().Next(1, 7);
Console.WriteLine(roll >= 1 && roll <= 6);
