using System.Numerics;

BigInteger factorial = 1;
for (int factor = 2; factor <= 30; factor++) factorial *= factor;
BigInteger power = BigInteger.Pow(2, 100);
Console.WriteLine($"{factorial} {power:N0} {factorial % 1000000007} {power >> 90} {-power / 3} {factorial > power} {BigInteger.GreatestCommonDivisor(factorial, power)}");
Console.WriteLine($"{BigInteger.ModPow(3, 200, 1000)} {BigInteger.Parse("123456789012345678901234567890") + 1} {(int)(power % 97)} {(double)power} {power.IsEven} {new BigInteger(5) == 5}");
