using System;
using System.Collections.Generic;
using System.Text;

class Solutions
{
    const long Modulus = (long)1e9 + 7;
    static Dictionary<int, ulong> memo = new Dictionary<int, ulong>();
    static int[,] table = new int[20, 20];

    static ulong Fibonacci(int n)
    {
        if (n < 2) return (ulong)n;
        if (!memo.ContainsKey(n)) memo.Add(n, Fibonacci(n - 1) + Fibonacci(n - 2));
        return memo[n];
    }

    static string FindCommonSubsequence(String first, String second)
    {
        int m = first.Length, n = second.Length;
        for (int a = 0; a <= m; a++)
        {
            for (int b = 0; b <= n; b++)
            {
                if (a == 0 || b == 0) table[a, b] = 0;
                else if (first[a - 1] == second[b - 1]) table[a, b] = table[a - 1, b - 1] + 1;
                else table[a, b] = Math.Max(table[a - 1, b], table[a, b - 1]);
            }
        }
        StringBuilder result = new StringBuilder();
        while (m > 0 && n > 0)
        {
            if (first[m - 1] == second[n - 1]) { result.Insert(0, first[--m]); n--; }
            else if (table[m - 1, n] > table[m, n - 1]) m--;
            else n--;
        }
        return result.ToString();
    }

    static int FillKnapsack(int capacity, int[] weights, int[] values)
    {
        int[] best = new int[capacity + 1];
        for (int item = 0; item < weights.Length; item++)
            for (int room = capacity; room >= weights[item]; room--)
                best[room] = Math.Max(best[room], best[room - weights[item]] + values[item]);
        return best[capacity];
    }

    static long RaiseModulo(long value, long exponent)
    {
        long result = 1;
        for (value %= Modulus; exponent > 0; exponent >>= 1, value = value * value % Modulus)
            if ((exponent & 1) == 1) result = result * value % Modulus;
        return result;
    }

    static long Choose(int n, int k)
    {
        long[] factorials = new long[n + 1];
        factorials[0] = 1;
        for (long i = 1; i <= n; i++) factorials[i] = factorials[i - 1] * i % Modulus;
        return factorials[n] * RaiseModulo(factorials[k] * factorials[n - k], Modulus - 2) % Modulus;
    }

    static int MeasureIncreasingRun(IList<int> numbers)
    {
        List<int> tails = new List<int>();
        foreach (int number in numbers)
        {
            int index = tails.BinarySearch(number);
            if (index < 0) index = ~index;
            if (index == tails.Count) tails.Add(number);
            else tails[index] = number;
        }
        return tails.Count;
    }

    public static void Main()
    {
        Console.WriteLine("F(93) = " + Fibonacci(93) + ", F(94) wraps to " + Fibonacci(94));
        Console.WriteLine(FindCommonSubsequence("AGGTABXQ", "GXTXAYBQ"));
        Console.WriteLine(FillKnapsack(50, new int[] { 10, 20, 30 }, new int[3] { 60, 100, 120 }));
        Console.WriteLine(Choose(1000, 500));
        Console.WriteLine(MeasureIncreasingRun(new[] { 10, 22, 9, 33, 21, 50, 41, 60 }));
    }
}
