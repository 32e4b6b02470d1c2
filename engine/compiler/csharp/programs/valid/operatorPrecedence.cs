int a = 6, b = 3, c = 2;
Console.WriteLine($"{a + b * c} {a - b - c} {a << 1 + 1} {a & b | c ^ 7} {a > b == c > a} {-a * -b} {a / b / c} {(a) - b} {(int)-1.5} {a % 4 * c}");
Console.WriteLine(1 + 2 + "3" + 4 + 5 + 'c' + (char)('a' + 1) + 1.5f + true + null);
Console.WriteLine(a < b ? "x" : b < c ? "y" : "z");
a = b = c += 5;
a >>= 1; b <<= 2; c ^= 1; c %= 4;
Console.WriteLine($"{a} {b} {c} {!(a > b) && b >= c || false} {true ^ true} {true | false}");
