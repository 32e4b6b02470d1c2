double negativeZero = -0.0;
int remainder = -4 % 2;
var values = new[] { 2, double.NaN, 1, double.NegativeInfinity };
Array.Sort(values);
Console.WriteLine(string.Join(" ", values) + $" {values.Max()} {values.Min()} {double.NaN.Equals(values[0])} {values[0] == double.NaN} {values[0] is double.NaN}");
Console.WriteLine($"{Math.Round(-0.4)} {(int)negativeZero} {negativeZero.Equals(0.0)} {1.0 / remainder} {negativeZero:F1} {(int)values[0]} {(long)values[1]}");
