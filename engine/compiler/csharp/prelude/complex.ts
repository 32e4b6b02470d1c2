export const COMPLEX = String.raw`
namespace System.Numerics;

public readonly record struct Complex(double Real, double Imaginary) : IFormattable {
  public static Complex Zero => new(0, 0);
  public static Complex One => new(1, 0);
  public static Complex ImaginaryOne => new(0, 1);
  public double Magnitude => Native.Hypot(Real, Imaginary);
  public double Phase => Math.Atan2(Imaginary, Real);
  public static implicit operator Complex(double value) => new(value, 0);
  public static Complex operator -(Complex a) => new(-a.Real, -a.Imaginary);
  public static Complex operator +(Complex a, Complex b) => new(a.Real + b.Real, a.Imaginary + b.Imaginary);
  public static Complex operator -(Complex a, Complex b) => new(a.Real - b.Real, a.Imaginary - b.Imaginary);
  public static Complex operator *(Complex a, Complex b) => new(a.Real * b.Real - a.Imaginary * b.Imaginary, a.Imaginary * b.Real + a.Real * b.Imaginary);
  /// Smith's method, which avoids overflow in the intermediate products.
  public static Complex operator /(Complex a, Complex b) {
    bool isMostlyReal = Math.Abs(b.Imaginary) < Math.Abs(b.Real);
    double ratio = isMostlyReal ? b.Imaginary / b.Real : b.Real / b.Imaginary;
    double divisor = isMostlyReal ? b.Real + b.Imaginary * ratio : b.Imaginary + b.Real * ratio;
    return isMostlyReal
      ? new((a.Real + a.Imaginary * ratio) / divisor, (a.Imaginary - a.Real * ratio) / divisor)
      : new((a.Imaginary + a.Real * ratio) / divisor, (a.Imaginary * ratio - a.Real) / divisor);
  }
  public static Complex Add(Complex left, Complex right) => left + right;
  public static Complex Subtract(Complex left, Complex right) => left - right;
  public static Complex Multiply(Complex left, Complex right) => left * right;
  public static Complex Divide(Complex dividend, Complex divisor) => dividend / divisor;
  public static Complex Negate(Complex value) => -value;
  public static Complex Reciprocal(Complex value) => value == Zero ? Zero : One / value;
  public static double Abs(Complex value) => value.Magnitude;
  public static Complex Conjugate(Complex value) => new(value.Real, -value.Imaginary);
  public static Complex FromPolarCoordinates(double magnitude, double phase) => new(magnitude * Math.Cos(phase), magnitude * Math.Sin(phase));
  public static Complex Exp(Complex value) => FromPolarCoordinates(Math.Exp(value.Real), value.Imaginary);
  public static Complex Log(Complex value) => new(Math.Log(value.Magnitude), value.Phase);
  public static Complex Pow(Complex value, double power) => Pow(value, new Complex(power, 0));
  public static Complex Pow(Complex value, Complex power) {
    if (power == Zero || value == Zero) return power == Zero ? One : Zero;
    double magnitude = Math.Pow(value.Magnitude, power.Real) * Math.Pow(Math.E, -power.Imaginary * value.Phase);
    return FromPolarCoordinates(magnitude, power.Real * value.Phase + power.Imaginary * Math.Log(value.Magnitude));
  }
  public static Complex Sqrt(Complex value) {
    if (value.Imaginary == 0) return value.Real < 0 ? new(0, Math.Sqrt(-value.Real)) : new(Math.Sqrt(value.Real), 0);
    double root = Math.Sqrt((value.Magnitude + Math.Abs(value.Real)) / 2);
    return value.Real >= 0 ? new(root, value.Imaginary / (2 * root)) : new(Math.Abs(value.Imaginary) / (2 * root), Math.CopySign(root, value.Imaginary));
  }
  public override string ToString() => ToString(null);
  public string ToString(string format, IFormatProvider provider = null) => "<" + Real.ToString(format) + "; " + Imaginary.ToString(format) + ">";
}
`;
