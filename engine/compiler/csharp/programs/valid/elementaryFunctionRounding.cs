for (int step = 1; step <= 30; step++)
{
    double value = step * Math.PI / 7;
    Console.WriteLine($"{Math.Sin(value)} {Math.Cos(value)} {Math.Tan(value)} {Math.Exp(value)} {Math.Log(value)} {Math.Pow(value, 1.7)}");
}
