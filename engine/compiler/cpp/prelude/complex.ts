import { writeEach } from './writeRepeated';

export const COMPLEX = String.raw`
namespace std {
template <class T> class complex {
  T re, im;
public:
  typedef T value_type;
  complex(T real_part = 0, T imaginary_part = 0) : re(real_part), im(imaginary_part) {}
  template <class U> complex(const complex<U>& other) : re(other.real()), im(other.imag()) {}
  T real() const { return re; }
  T imag() const { return im; }
  void real(T value) { re = value; }
  void imag(T value) { im = value; }
  complex operator-() const { return complex(-re, -im); }
  friend complex operator+(const complex& a, const complex& b) { return complex(a.re + b.re, a.im + b.im); }
  friend complex operator-(const complex& a, const complex& b) { return complex(a.re - b.re, a.im - b.im); }
  friend complex operator+(const complex& a, T b) { return complex(a.re + b, a.im); }
  friend complex operator+(T a, const complex& b) { return b + a; }
  friend complex operator-(T a, const complex& b) { return -b + a; }
  friend complex operator*(const complex& a, const complex& b) { return complex(a.re * b.re - a.im * b.im, a.re * b.im + a.im * b.re); }
  friend complex operator*(const complex& a, T factor) { return complex(a.re * factor, a.im * factor); }
  friend complex operator*(T factor, const complex& a) { return a * factor; }
  friend complex operator/(const complex& a, T divisor) { return complex(a.re / divisor, a.im / divisor); }
  friend complex operator/(const complex& a, const complex& b) {
    if (fabs(b.re) < fabs(b.im)) { T ratio = b.re / b.im; return complex(a.re * ratio + a.im, a.im * ratio - a.re) / (b.re * ratio + b.im); }
    T ratio = b.im / b.re;
    return complex(a.im * ratio + a.re, a.im - a.re * ratio) / (b.im * ratio + b.re);
  }
  ${writeEach([...'+-*/'], (operator) => `template <class U> complex& operator${operator}=(const U& other) { return *this = *this ${operator} other; }`)}
  friend bool operator==(const complex& a, const complex& b) { return a.re == b.re && a.im == b.im; }
  friend bool operator!=(const complex& a, const complex& b) { return !(a == b); }
};
${writeEach(Object.entries({ real: 'z.real()', imag: 'z.imag()', abs: 'std::hypot(z.real(), z.imag())', arg: 'std::atan2(z.imag(), z.real())', norm: 'z.real() * z.real() + z.imag() * z.imag()' }), ([name, result]) => `template <class T> T ${name}(const complex<T>& z) { return ${result}; }`)}
template <class T> complex<T> conj(const complex<T>& z) { return complex<T>(z.real(), -z.imag()); }
template <class T> complex<T> polar(const T& radius, const T& angle = 0) { return complex<T>(radius * std::cos(angle), radius * std::sin(angle)); }
template <class T> complex<T> exp(const complex<T>& z) { return polar<T>(std::exp(z.real()), z.imag()); }
template <class T> complex<T> log(const complex<T>& z) {
  long double magnitude = std::hypot(1.0L * z.real(), 1.0L * z.imag());
  if (sizeof(T) > sizeof(double) || !(magnitude > 0.5 && magnitude < 2)) return complex<T>(std::log(magnitude), std::arg(z));
  // Near the unit circle, x * x + y * y - 1 cancels, so the rounding errors of the squares are added back.
  double x = z.real(), y = z.imag(), x_squared = x * x, y_squared = y * y;
  long double excess = (x_squared - 1.0L + y_squared) + std::fma(x, x, -x_squared) + std::fma(y, y, -y_squared);
  return complex<T>(std::log1p(double(excess)) / 2, std::arg(z));
}
template <class T> complex<T> sqrt(const complex<T>& z) {
  if (z == T(0)) return complex<T>(0, z.imag());
  T larger = std::sqrt((std::abs(z) + std::abs(z.real())) / 2), smaller = z.real() == 0 ? larger : std::abs(z.imag()) / larger / 2;
  return complex<T>(z.real() > 0 ? larger : smaller, copysign(z.real() > 0 ? smaller : larger, z.imag()));
}
template <class T> complex<T> sin(const complex<T>& z) { return complex<T>(std::sin(z.real()) * std::cosh(z.imag()), std::cos(z.real()) * std::sinh(z.imag())); }
template <class T> complex<T> cos(const complex<T>& z) { return complex<T>(std::cos(z.real()) * std::cosh(z.imag()), -std::sin(z.real()) * std::sinh(z.imag())); }
template <class T> complex<T> pow(const complex<T>& base, const complex<T>& exponent) { return base == T(0) ? base : std::exp(exponent * std::log(base)); }
template <class T, class U> complex<T> pow(complex<T> base, U exponent) requires(__is_arithmetic<U>()) {
  if constexpr (__is_same<U, int>()) {
    if (exponent < 0) return T(1) / std::pow(base, -exponent);
    complex<T> result = exponent % 2 ? base : T(1);
    while (exponent /= 2) { base *= base; if (exponent % 2) result *= base; }
    return result;
  } else {
    if (base.imag() == 0 && base.real() >= 0) return std::pow(base.real(), T(exponent));
    complex<T> logarithm = std::log(base);
    return polar<T>(std::exp(exponent * logarithm.real()), exponent * logarithm.imag());
  }
}
inline namespace literals { inline namespace complex_literals {
${writeEach(['long double', 'unsigned long long'], (type) => `complex<double> operator""i(${type} value) { return complex<double>(0, value); }`)}
} }
template <class T> ostream& operator<<(ostream& stream, const complex<T>& z) {
  ostringstream text;
  text.flags(stream.flags());
  text.precision(stream.precision());
  text << '(' << z.real() << ',' << z.imag() << ')';
  return stream << text.str();
}
}
`;
