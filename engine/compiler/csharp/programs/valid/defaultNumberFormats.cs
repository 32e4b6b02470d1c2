foreach (double value in new[] { 1e14, 1e15, 1e16, 123456789012345680, 1234567890123456, 0.0001, 0.00001, 1.5e300, 100, -0.000012345 })
    Console.WriteLine(value);
foreach (float value in new[] { 1e6f, 1e7f, 1e8f, 12345678f, 123456789f, 1e9f, 1e10f, 0.0001f, 0.00001f, 3.14159265f })
    Console.WriteLine(value);
