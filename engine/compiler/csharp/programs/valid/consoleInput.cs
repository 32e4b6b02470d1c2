int count = int.Parse(Console.ReadLine());
int[] numbers = Array.ConvertAll(Console.ReadLine().Split(' '), int.Parse);
double scale = Convert.ToDouble(Console.ReadLine());
char initial = (char)Console.Read();
string line;
while ((line = Console.ReadLine()) != null) Console.WriteLine($"[{line}]");
Console.WriteLine($"{count} {numbers.Sum() * scale} {initial} {"1 2".Split().Select(Int64.Parse).Max()}");
