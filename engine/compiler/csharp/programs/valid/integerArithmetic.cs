int max = int.MaxValue, min = int.MinValue, seven = 7;
Console.WriteLine($"{max + 1} {min - 1} {max * max} {-min} {-seven / 2} {-seven % 3} {seven % -3}");
Console.WriteLine($"{seven << 33} {-seven >> 1} {-seven >>> 28} {~seven} {seven & 5} {seven | 8} {seven ^ 2}");
uint large = 4000000000;
Console.WriteLine($"{large + large} {large * 3} {large / 7} {large >> 3} {~large} {large - 4000000001} {large + seven}");
Console.WriteLine(-2147483648 + " " + 0xFF + " " + 0b1010 + " " + 1_000_000);
