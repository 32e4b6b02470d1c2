float single = 0.1f;
double wide = single;
Console.WriteLine($"{single} {wide} {single + 0.2f} {0.1 + 0.2} {1f / 3} {1.0 / 3} {single == 0.1} {16777216f + 1f}");
float sum = 0;
for (int step = 0; step < 1000; step++) sum += 0.1f;
Console.WriteLine($"{sum} {float.MaxValue} {float.Epsilon} {double.MaxValue} {double.Epsilon}");
double zero = 0;
Console.WriteLine($"{1 / zero} {-1 / zero} {zero / zero} {-zero} {5.5 % 2} {double.IsNaN(zero / zero)}");
