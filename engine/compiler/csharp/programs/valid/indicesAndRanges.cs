int[] numbers = { 1, 2, 3, 4, 5 };
string word = "glowsmith";
var list = new List<int>(numbers);
numbers[^1] = 50;
Range middle = 1..^1;
Index last = ^2;
Console.WriteLine($"{numbers[^1]} {numbers[last]} {string.Join("", numbers[middle])} {numbers[..2].Length} {numbers[3..][0]} {word[..4]} {word[^5..]} {word[^1]} {list[^2]} {middle}");
