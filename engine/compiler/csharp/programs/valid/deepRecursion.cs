static long SumTo(int limit) => limit == 0 ? 0 : limit + SumTo(limit - 1);
static int Ackermann(int m, int n) => m == 0 ? n + 1 : n == 0 ? Ackermann(m - 1, 1) : Ackermann(m - 1, Ackermann(m, n - 1));
Console.WriteLine($"{SumTo(3000)} {Ackermann(2, 3)}");
