Array numbers = new[] { 3, 1, 2 };
Array.Sort(numbers);
Array.Reverse(numbers);
numbers.SetValue(9, 1);
var grid = new int[2, 2] { { 1, 2 }, { 3, 4 } };
Array.Clear(grid, 1, 2);
Console.WriteLine($"{numbers.GetValue(0)} {Array.IndexOf(numbers, 9)} {numbers.Length} {string.Join("", grid.Cast<int>())} {BitConverter.ToInt32(BitConverter.GetBytes(-258), 0)}");
