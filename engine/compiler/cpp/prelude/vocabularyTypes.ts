import { writeEach } from './writeRepeated';

const DURATIONS = Object.entries({
  nanoseconds: 'nano',
  microseconds: 'micro',
  milliseconds: 'milli',
  seconds: 'ratio<1>',
  minutes: 'ratio<60>',
  hours: 'ratio<3600>',
});

export const VOCABULARY_TYPES = String.raw`
namespace std {
struct monostate {};
template <int I, class... T> struct __choices {
  template <class U> static inline int __index_of() { return -1; }
  static void __select() {}
};
template <int I, class H, class... T> struct __choices<I, H, T...> : __choices<I + 1, T...> {
  using __choices<I + 1, T...>::__select;
  static integral_constant<int, I> __select(H value);
  template <class U> static inline int __index_of() { if constexpr (__is_same<U, H>()) return I; else return __choices<I + 1, T...>::template __index_of<U>(); }
};
template <class... T> class variant {
  tuple<optional<T>...> slots;
  int active = 0;
public:
  variant() { std::get<0>(slots).emplace(); }
  template <class U, class Choice = decltype(__choices<0, T...>::__select(declval<U>()))> variant(U&& value) requires(!__is_same<decay_t<U>, variant>()) {
    // Only a bool selects the alternative bool, although a pointer converts to it.
    constexpr int text_index = __choices<0, T...>::template __index_of<string>();
    constexpr int index = text_index >= 0 && __is_convertible<U, const char*>() && !__is_arithmetic<decay_t<U>>() ? text_index : Choice::value;
    std::get<index>(slots).emplace(std::forward<U>(value));
    active = index;
  }
  size_t index() const { return active; }
  template <size_t I> auto* __find() const { return std::get<I>(slots).operator->(); }
  template <size_t I, class F> decltype(auto) __visit(F& visitor) const {
    if constexpr (I + 1 < sizeof...(T)) if (active != I) return __visit<I + 1>(visitor);
    return visitor(*__find<I>());
  }
};
template <size_t I, class... T> auto* get_if(const variant<T...>* value) { return value->template __find<I>(); }
template <class U, class... T> U* get_if(const variant<T...>* value) { return std::get_if<__choices<0, T...>::template __index_of<U>()>(value); }
template <class U, class... T> bool holds_alternative(const variant<T...>& value) { return std::get_if<U>(&value); }
${writeEach(['size_t', 'class'], (kind) => `template <${kind} K, class... T> auto& get(const variant<T...>& value) { if (!std::get_if<K>(&value)) throw bad_variant_access(); return *std::get_if<K>(&value); }`)}
template <class F, class... T> decltype(auto) visit(F&& visitor, const variant<T...>& value) { return value.template __visit<0>(visitor); }

template <class T> class complex {
  T re, im;
public:
  typedef T value_type;
  complex(T real_part = 0, T imaginary_part = 0) : re(real_part), im(imaginary_part) {}
  T real() const { return re; }
  T imag() const { return im; }
  void real(T value) { re = value; }
  void imag(T value) { im = value; }
  complex operator-() const { return complex(-re, -im); }
  friend complex operator+(const complex& a, const complex& b) { return complex(a.re + b.re, a.im + b.im); }
  friend complex operator-(const complex& a, const complex& b) { return complex(a.re - b.re, a.im - b.im); }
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
${writeEach(Object.entries({ real: 'z.real()', imag: 'z.imag()', abs: 'hypot(z.real(), z.imag())', arg: 'atan2(z.imag(), z.real())', norm: 'z.real() * z.real() + z.imag() * z.imag()' }), ([name, result]) => `template <class T> T ${name}(const complex<T>& z) { return ${result}; }`)}
template <class T> complex<T> conj(const complex<T>& z) { return complex<T>(z.real(), -z.imag()); }
template <class T> complex<T> polar(const T& radius, const T& angle = 0) { return complex<T>(radius * cos(angle), radius * sin(angle)); }
template <class T> complex<T> exp(const complex<T>& z) { return polar<T>(exp(z.real()), z.imag()); }
template <class T> ostream& operator<<(ostream& stream, const complex<T>& z) {
  ostringstream text;
  text.flags(stream.flags());
  text.precision(stream.precision());
  text << '(' << z.real() << ',' << z.imag() << ')';
  return stream << text.str();
}

template <long N, long D = 1> struct ratio { static constexpr long num = N, den = D; };
typedef ratio<1, 1000> milli;
typedef ratio<1, 1000000> micro;
typedef ratio<1, 1000000000> nano;
namespace chrono {
template <class T, class Period = ratio<1>> class duration {
  T ticks;
public:
  explicit duration(T count = 0) : ticks(count) {}
  template <class U, class P> duration(const duration<U, P>& other) {
    long common = std::gcd(P::num * Period::den, P::den * Period::num);
    ticks = common_type_t<T, U>(other.count()) * (P::num * Period::den / common) / (P::den * Period::num / common);
  }
  T count() const { return ticks; }
};
${writeEach(DURATIONS, ([name, period]) => `typedef duration<long, ${period}> ${name};`)}
template <class To, class T, class P> To duration_cast(const duration<T, P>& value) { return To(value); }
struct __instant {
  nanoseconds elapsed;
  nanoseconds time_since_epoch() const { return elapsed; }
  nanoseconds operator-(const __instant& other) const { return nanoseconds(elapsed.count() - other.elapsed.count()); }
};
template <class Clock> using time_point = __instant;
struct steady_clock { typedef __instant time_point; static __instant now() { return {nanoseconds(long(__getCurrentTime()) * 1000000)}; } };
typedef steady_clock system_clock, high_resolution_clock;
}
}
`;
