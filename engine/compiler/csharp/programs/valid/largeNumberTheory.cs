using System;
using System.Collections;
using System.Collections.Generic;
using System.Linq;
using System.Numerics;
using BI = System.Numerics.BigInteger;

class Program
{
    static IEnumerable<int> ListPrimes(int limit)
    {
        var isComposite = new BitArray(limit + 1);
        for (int candidate = 2; candidate <= limit; candidate++)
        {
            if (isComposite[candidate]) continue;
            yield return candidate;
            for (long multiple = (long)candidate * candidate; multiple <= limit; multiple += candidate) isComposite[(int)multiple] = true;
        }
    }

    static SortedDictionary<ulong, int> Factorize(ulong number)
    {
        var factors = new SortedDictionary<ulong, int>();
        for (ulong divisor = 2; number > 1; divisor += divisor == 2 ? 1UL : 2UL)
        {
            if (divisor * divisor > number) divisor = number;
            for (; number % divisor == 0; number /= divisor) factors[divisor] = factors.GetValueOrDefault(divisor) + 1;
        }
        return factors;
    }

    static bool IsMersennePrime(int exponent)
    {
        BI mersenne = (BI.One << exponent) - 1, residue = 4;
        for (int step = 2; step < exponent; step++) residue = (residue * residue - 2) % mersenne;
        return exponent == 2 || residue.IsZero;
    }

    static BigInteger ComputeArcCotangent(int x, BigInteger unity)
    {
        BigInteger sum = 0, term = unity / x;
        for (int divisor = 1, sign = 1; term != 0; divisor += 2, sign = -sign, term /= x * x) sum += sign * term / divisor;
        return sum;
    }

    static (long Divisor, long X, long Y) ExtendEuclid(long a, long b)
    {
        if (b == 0) return (a, 1, 0);
        var (divisor, x, y) = ExtendEuclid(b, a % b);
        return (divisor, y, x - a / b * y);
    }

    static decimal ComputeSquareRoot(decimal value)
    {
        decimal guess = (decimal)Math.Sqrt((double)value);
        for (int step = 0; step < 3; step++) guess = (guess + value / guess) / 2;
        return guess;
    }

    static bool IsArmstrong(int number)
    {
        int length = (int)Math.Floor(Math.Log10(number)) + 1, sum = 0;
        for (int rest = number; rest != 0; rest /= 10) sum += Convert.ToInt32(Math.Pow(rest % 10, length));
        return sum == number;
    }

    static void Main()
    {
        Console.WriteLine("{0:n0} primes, the last {1}", ListPrimes(100_000).Count(), ListPrimes(100_000).Last());
        Console.WriteLine(string.Join(" x ", Factorize(600851475143 * 24).Select(factor => factor.Value > 1 ? $"{factor.Key}^{factor.Value}" : $"{factor.Key}")));
        Console.WriteLine(string.Join(" ", ListPrimes(130).Where(IsMersennePrime)));
        BigInteger unity = BigInteger.Pow(10, 60);
        Console.WriteLine((4 * (4 * ComputeArcCotangent(5, unity) - ComputeArcCotangent(239, unity))).ToString().Insert(1, ".")[..52]);
        Console.WriteLine(ExtendEuclid(240, 46));
        Console.WriteLine(ComputeSquareRoot(2));
        Console.WriteLine(string.Join(" ", Enumerable.Range(10, 9990).Where(IsArmstrong)));
        Console.WriteLine(Enumerable.Range(1, 100).Aggregate(BI.One, (product, factor) => product * factor).ToString().Sum(digit => digit - '0'));
        Console.WriteLine(Enumerable.Range(1, 5).Select(n => new BigInteger(n)).Aggregate(BigInteger.Multiply));
    }
}
