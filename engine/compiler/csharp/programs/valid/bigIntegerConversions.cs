using System.Globalization;
using System.Numerics;

foreach (BigInteger value in new BigInteger[] { 0, 128, -128, -129, BigInteger.Pow(7, 30) })
    Console.WriteLine($"{Convert.ToHexString(value.ToByteArray())} {new BigInteger(value.ToByteArray())} {value.GetBitLength()}");
Console.WriteLine($"{BigInteger.Parse("ff", NumberStyles.HexNumber)} {BigInteger.Parse("0ff", NumberStyles.HexNumber)} {new BigInteger(1.5m)}");
Console.WriteLine($"{BigInteger.Log10(BigInteger.Pow(7, 100))} {BigInteger.Log(BigInteger.Pow(3, 30))} {BigInteger.Log(100)}");
try { Console.WriteLine((int)BigInteger.Pow(2, 40)); }
catch (OverflowException error) { Console.WriteLine(error.Message); }
