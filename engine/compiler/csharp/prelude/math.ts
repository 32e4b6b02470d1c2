import type { CompilationInput } from '../../languageFrontEnd';
import { writeEach } from '../../classModel/writeRepeated';
import { libm } from '../../library/libm';

const UNARY_FUNCTIONS =
  'Sqrt Cbrt Sin Cos Tan Asin Acos Atan Sinh Cosh Tanh Asinh Acosh Atanh Exp Log Log10 Log2 Floor'.split(
    ' ',
  );

function writeOrdering(type: string): string {
  return `public static ${type} Min(${type} val1, ${type} val2) => val1 <= val2 ? val1 : val2;
    public static ${type} Max(${type} val1, ${type} val2) => val1 >= val2 ? val1 : val2;`;
}

function writeFloatOrdering(type: string): string {
  return `public static extern ${type} Abs(${type} value);
    public static extern ${type} Min(${type} val1, ${type} val2);
    public static extern ${type} Max(${type} val1, ${type} val2);`;
}

function writeSigned(type: string): string {
  return `public static int Sign(${type} value) => value < 0 ? -1 : value > 0 ? 1 : value == 0 ? 0 : throw new ArithmeticException("Function does not accept floating point Not-a-Number values.");
    public static ${type} Clamp(${type} value, ${type} min, ${type} max) =>
      min > max ? throw new ArgumentException("'" + min + "' cannot be greater than " + max + ".") : value < min ? min : value > max ? max : value;`;
}

function writeSignedInteger(type: string): string {
  return `public static ${type} Abs(${type} value) =>
      value >= 0 ? value : value != ${type}.MinValue ? -value : throw new OverflowException("Negating the minimum value of a twos complement number is invalid.");
    public static (${type} Quotient, ${type} Remainder) DivRem(${type} left, ${type} right) => (left / right, left % right);
    public static ${type} DivRem(${type} a, ${type} b, out ${type} result) {
      result = a % b;
      return a / b;
    }`;
}

/** A console program gets the C library's results, and a game the engine's faster ones. */
export function writeMath(target: CompilationInput['target']): string {
  const writeLibraryName = (name: string) =>
    target === 'console' && `libm${name}` in libm ? `[Library("libm${name}")]` : '';
  return String.raw`
namespace System;

public enum MidpointRounding { ToEven, AwayFromZero, ToZero, ToNegativeInfinity, ToPositiveInfinity }

public static class Math {
  public const double PI = 3.141592653589793, E = 2.718281828459045, Tau = 2 * PI;
  ${writeEach(UNARY_FUNCTIONS, (name) => `${writeLibraryName(name)} public static extern double ${name}(double value);`)}
  [Library("ceil")] public static extern double Ceiling(double value);
  [Library("trunc")] public static extern double Truncate(double value);
  ${writeLibraryName('Atan2')} public static extern double Atan2(double y, double x);
  ${writeLibraryName('Pow')} public static extern double Pow(double x, double y);
  public static double Log(double a, double newBase) => newBase == 1 || (a != 1 && (newBase == 0 || newBase == double.PositiveInfinity)) ? double.NaN : Log(a) / Log(newBase);
  public static double IEEERemainder(double x, double y) {
    double remainder = x % y, other = remainder - Abs(y) * (x < 0 ? -1 : 1);
    if (Abs(other) != Abs(remainder)) return Abs(other) < Abs(remainder) ? other : remainder;
    return Abs(Round(x / y)) > Abs(x / y) ? other : remainder;
  }
  public static (double Sin, double Cos) SinCos(double x) => (Sin(x), Cos(x));
  public static double ScaleB(double x, int n) => x * Pow(2, n / 2) * Pow(2, n - n / 2);
  public static double CopySign(double x, double y) => y < 0 || 1 / y < 0 ? -Abs(x) : Abs(x);
  public static long BigMul(int a, int b) => (long)a * b;
  public static double Round(double a) => Native.RoundHalfToEven(a);
  public static double Round(double value, MidpointRounding mode) => mode switch {
    MidpointRounding.ToEven => Round(value),
    MidpointRounding.AwayFromZero => Native.RoundHalfAwayFromZero(value),
    MidpointRounding.ToZero => Truncate(value),
    MidpointRounding.ToNegativeInfinity => Floor(value),
    _ => Ceiling(value),
  };
  public static double Round(double value, int digits, MidpointRounding mode = MidpointRounding.ToEven) {
    if (digits < 0 || digits > 15) throw new ArgumentOutOfRangeException("digits", "Rounding digits must be between 0 and 15, inclusive.");
    double power = Pow(10, digits);
    return Abs(value) < 1e16 ? Round(value * power, mode) / power : value;
  }
  public static decimal Round(decimal d, int decimals = 0, MidpointRounding mode = MidpointRounding.ToEven) => decimal.Round(d, decimals, mode);
  public static decimal Round(decimal d, MidpointRounding mode) => decimal.Round(d, mode);
  ${writeEach(['Floor', 'Ceiling', 'Truncate'], (name) => `public static decimal ${name}(decimal d) => decimal.${name}(d);`)}
  public static decimal Abs(decimal value) => value < 0 ? -value : value;
  ${writeEach(['byte', 'short', 'int', 'uint', 'long', 'ulong', 'decimal'], writeOrdering)}
  ${writeEach(['float', 'double'], writeFloatOrdering)}
  ${writeEach(['int', 'long', 'float', 'double', 'decimal'], writeSigned)}
  ${writeEach(['int', 'long'], writeSignedInteger)}
}

public static class MathF {
  public const float PI = (float)Math.PI, E = (float)Math.E, Tau = (float)Math.Tau;
  ${writeEach([...UNARY_FUNCTIONS, 'Ceiling', 'Truncate', 'Round'], (name) => `public static float ${name}(float value) => (float)Math.${name}((double)value);`)}
  public static float Atan2(float y, float x) => (float)Math.Atan2(y, x);
  public static float Pow(float x, float y) => (float)Math.Pow(x, y);
  public static float Round(float x, int digits) => Round(x * Pow(10, digits)) / Pow(10, digits);
  ${writeFloatOrdering('float')}
  ${writeSigned('float')}
}

/// With a seed, this is Knuth's subtractive generator, whose sequence .NET keeps stable.
public class Random {
  const int Modulus = int.MaxValue, StateLength = 55;
  readonly int[] state;
  int firstIndex, secondIndex = 21;
  public static Random Shared { get; } = new Random();
  public Random() {}
  public Random(int seed) {
    state = new int[StateLength + 1];
    int previous = state[StateLength] = 161803398 - (seed == int.MinValue ? Modulus : Math.Abs(seed));
    for (int step = 1, current = 1; step < StateLength; step++) {
      state[21 * step % StateLength] = current;
      (previous, current) = (current, Subtract(previous, current));
    }
    for (int round = 0; round < 4; round++) {
      for (int index = 1; index <= StateLength; index++) state[index] = Subtract(state[index], state[1 + (index + 30) % StateLength]);
    }
  }
  static int Subtract(int first, int second) => first - second < 0 ? first - second + Modulus : first - second;
  public virtual int Next() {
    if (state == null) return (int)(Native.GetRandom() * Modulus);
    firstIndex = firstIndex % StateLength + 1;
    secondIndex = secondIndex % StateLength + 1;
    return state[firstIndex] = Math.Min(Subtract(state[firstIndex], state[secondIndex]), Modulus - 1);
  }
  public virtual double NextDouble() => Next() * (1.0 / Modulus);
  public float NextSingle() => (float)NextDouble();
  public virtual int Next(int maxValue) => Next(0, Arguments.RequireNonNegative(maxValue, "maxValue"));
  public virtual int Next(int minValue, int maxValue) {
    if (minValue > maxValue) throw new ArgumentOutOfRangeException("minValue", "'minValue' cannot be greater than maxValue.");
    double range = (double)maxValue - minValue;
    if (range <= Modulus) return (int)(NextDouble() * range) + minValue;
    double sample = Next();
    if (Next() % 2 == 0) sample = -sample;
    return (int)(Math.Floor((sample + (Modulus - 1)) / (2.0 * Modulus - 1) * range) + minValue);
  }
  public void NextBytes(byte[] buffer) {
    for (int index = 0; index < buffer.Length; index++) buffer[index] = (byte)Next();
  }
  public void Shuffle<T>(T[] values) {
    for (int index = 0; index < values.Length - 1; index++) Sorting.Swap(values, index, Next(index, values.Length));
  }
}
`;
}
