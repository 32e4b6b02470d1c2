foreach (double value in new[] { 0, 0.5, 1.5, 2.5, 0.125, 0.375, 1.005, -0.001, 1234.5678, -98765.4321, 1e21 })
    Console.WriteLine($"{value:F0} {value:F2} {value:N} {value:N0} {value:E2} {value:e} {value:P1} {value:C} {value:G3} {value:G17} {value:R}");
foreach (int value in new[] { 0, 42, -42, 1234567 })
    Console.WriteLine($"{value:D5} {value:X} {value:x4} {value:N0} {value:F1} {value:E1} {value:C} {value:P0} {value:G2} {value:B8}");
Console.WriteLine($"{1.1f:F10} {(byte)200:X4} {-1L:X} {Math.PI:F20}");
