for (int quarterTurns = -20; quarterTurns <= 20; quarterTurns++)
{
    double angle = quarterTurns * Math.PI / 2;
    Console.WriteLine($"{Math.Sin(angle)} {Math.Cos(angle)} {Math.Tan(angle)}");
}
foreach (double angle in new[] { 1e7, -1e15, 1e22, double.MaxValue })
    Console.WriteLine($"{Math.Sin(angle)} {Math.Cos(angle)} {Math.Tan(angle)}");
