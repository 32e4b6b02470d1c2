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
  public override string ToString() => ToString(null);
  public string ToString(string format, IFormatProvider provider = null) => "<" + Real.ToString(format) + "; " + Imaginary.ToString(format) + ">";
}
`;
