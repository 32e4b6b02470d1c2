for (int step = -20; step <= 20; step++)
{
    double unit = step / 20.0, value = step * 0.37, positive = Math.Abs(step) * 1.9;
    Console.WriteLine($"{Math.Asin(unit)} {Math.Acos(unit)} {Math.Atan(value)} {Math.Atan2(value, unit - 0.3)} {Math.Atanh(unit)}");
    Console.WriteLine($"{Math.Sinh(value)} {Math.Cosh(value)} {Math.Tanh(value)} {Math.Asinh(value)} {Math.Acosh(positive)}");
    Console.WriteLine($"{Math.Cbrt(value)} {Math.Log10(positive)} {Math.Log2(positive)}");
}
Console.WriteLine($"{Math.Pow(1, double.NaN)} {Math.Pow(-1, double.PositiveInfinity)} {Math.Sinh(710)} {Math.Cbrt(5e-324)}");
