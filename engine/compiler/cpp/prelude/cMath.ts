import { writeEach } from './writeRepeated';

/** The functions that JavaScript computes exactly, with the name of each in the runtime library. */
const EXACT_FUNCTIONS = Object.entries({
  sqrt: 'sqrt',
  floor: 'floor',
  ceil: 'ceil',
  trunc: 'trunc',
  round: 'roundHalfAwayFromZero',
  rint: 'roundHalfToEven',
  nearbyint: 'roundHalfToEven',
});

/** A console program gets glibc's last digit of these, and a game the engine's faster result. */
const ROUNDED_FUNCTIONS =
  'cbrt exp log log10 log2 sin cos tan asin acos atan sinh cosh tanh asinh acosh atanh'.split(' ');
const ROUNDED_BINARY_FUNCTIONS = ['pow', 'atan2', 'hypot'];

/** Outside their domains, glibc gives a positive NaN for these and a negative one for the others. */
const POSITIVE_NAN_FUNCTIONS = ['asin', 'acos', 'log10'];

const UNARY_FUNCTIONS = [
  ...EXACT_FUNCTIONS.map(([name]) => name),
  ...ROUNDED_FUNCTIONS,
  'exp2',
  'expm1',
  'log1p',
  'erf',
  'erfc',
  'tgamma',
  'lgamma',
];

function writeRoundedFunction(name: string, parameterNames: string[]): string {
  const precise = `__libm${name[0].toUpperCase()}${name.slice(1)}`;
  const parameters = writeEach(parameterNames, (parameter) => `double ${parameter}`, ', ');
  const values = parameterNames.join(', ');
  return `double __${name}(${parameters}), ${precise}(${parameters});
inline double ${name}(${parameters}) { if constexpr (__is_game()) return __${name}(${values}); else return __sign_nan(${precise}(${values}), ${!POSITIVE_NAN_FUNCTIONS.includes(name)}, ${values}); }`;
}

/** Writes the `float` and `long double` forms of a `double` function, and its overloads in `std`. */
function writeOtherPrecisions(name: string, parameterNames: string[]): string {
  const list = (write: (parameter: string) => string) => writeEach(parameterNames, write, ', ');
  const asDoubles = `::${name}(${list((parameter) => `double(${parameter})`)})`;
  return `inline float ${name}f(${list((parameter) => `float ${parameter}`)}) { return ${asDoubles}; }
long double ${name}l(${list((parameter) => `long double ${parameter}`)}) { return __applyLongDoubleFunction(__text("${name}"), ${asDoubles}, a, ${parameterNames[1] ?? 0}); }
namespace std {
template <${list((parameter) => `class ${parameter.toUpperCase()}`)}> inline auto ${name}(${list((parameter) => `${parameter.toUpperCase()} ${parameter}`)}) requires(__needs_other_precision<A, ${parameterNames[1] ? 'B' : 'A'}>) {
  if constexpr (__is_same<A, float>() && __is_same<${parameterNames[1] ? 'B' : 'A'}, float>()) return ${name}f(${list(String)}); else return ${name}l(${list(String)});
}
}`;
}

/** What <math.h> and <stdlib.h> add to <cmath> and <cstdlib>, in which the global `abs` takes an `int`. */
export const GLOBAL_ABS = 'using std::abs;';
export const GLOBAL_MATH = `${GLOBAL_ABS}
${writeEach([...UNARY_FUNCTIONS, ...ROUNDED_BINARY_FUNCTIONS, 'fabs', 'fmod'], (name) => `using std::${name};`)}`;
/** The test of each character class, and the value that glibc returns for a member. */
const CHARACTER_CLASSES = [
  ['isupper', "c >= 'A' && c <= 'Z'", 256],
  ['islower', "c >= 'a' && c <= 'z'", 512],
  ['isalpha', 'isupper(c) || islower(c)', 1024],
  ['isdigit', "c >= '0' && c <= '9'", 1],
  ['isxdigit', "isdigit(c) || (c | 32) >= 'a' && (c | 32) <= 'f'", 4096],
  ['isspace', 'c == 32 || c >= 9 && c <= 13', 8192],
  ['isprint', 'c >= 32 && c < 127', 16384],
  ['isgraph', 'c > 32 && c < 127', 32768],
  ['isblank', 'c == 32 || c == 9', 1],
  ['iscntrl', 'c >= 0 && c < 32 || c == 127', 2],
  ['isalnum', 'isalpha(c) || isdigit(c)', 8],
  ['ispunct', 'isgraph(c) && !isalnum(c)', 4],
] as const;

export const C_MATH = String.raw`
int __clz32(int value);
int __countSetBits(__native value);
int __getFloatExponent(double value);
bool __hasSignBit(double value);
double __createNaN(bool is_negative), __abs(double value), __computeRemainder(double a, double b), __getNextFloat(double value, bool is_upward, bool is_single);
double __libmExpm1(double value), __libmLog1p(double value), __computeGamma(double value), __computeLogGamma(double value);
double __computeErrorFunction(double value, bool is_complement), __computeFusedProduct(double a, double b, double c);
long double __applyLongDoubleFunction(__native name, double estimate, long double a, long double b);
template <class A, class B> constexpr bool __needs_other_precision = __is_arithmetic<A>() && __is_arithmetic<B>() && (__is_same<A, long double>() || __is_same<B, long double>() || (__is_same<A, float>() && __is_same<B, float>()));
double __sign_nan(double result, bool is_negative, double a, double b = 0) { return result == result ? result : a != a ? a : b != b ? b : __createNaN(is_negative); }
inline double nan(const char* payload) { return __createNaN(false); }
inline float __builtin_nanf() { return __createNaN(false); }
${writeEach([...new Set(EXACT_FUNCTIONS.map(([, native]) => native))], (native) => `double __${native}(double a);`)}
${writeEach(EXACT_FUNCTIONS, ([name, native]) => `inline double ${name}(double a) { return __${native}(a); }`)}
${writeEach(ROUNDED_FUNCTIONS, (name) => writeRoundedFunction(name, ['a']))}
${writeEach(ROUNDED_BINARY_FUNCTIONS, (name) => writeRoundedFunction(name, ['a', 'b']))}
inline double exp2(double a) { return pow(2.0, a); }
inline double expm1(double a) { return __libmExpm1(a); }
inline double log1p(double a) { return __sign_nan(__libmLog1p(a), true, a); }
inline double erf(double a) { return __computeErrorFunction(a, false); }
inline double erfc(double a) { return __computeErrorFunction(a, true); }
inline double tgamma(double a) { return __computeGamma(a); }
inline double lgamma(double a) { return __computeLogGamma(a); }
inline double fmod(double a, double b) { return __sign_nan(__computeRemainder(a, b), true, a, b); }
inline double fma(double a, double b, double c) { return __computeFusedProduct(a, b, c); }
${writeEach(UNARY_FUNCTIONS, (name) => writeOtherPrecisions(name, ['a']))}
${writeEach([...ROUNDED_BINARY_FUNCTIONS, 'fmod'], (name) => writeOtherPrecisions(name, ['a', 'b']))}
inline double fabs(double a) { return __abs(a); }
inline float fabsf(float a) { return __abs(a); }
long double fabsl(long double a) { return signbit(a) ? -a : a; }
inline int abs(int value) { return value < 0 ? -value : value; }
inline long labs(long value) { return value < 0 ? -value : value; }
inline long long llabs(long long value) { return labs(value); }
namespace std {
${writeEach(['long', 'long long', '__int128'], (type) => `inline ${type} abs(${type} value) { return value < 0 ? -value : value; }`)}
${writeEach(Object.entries({ float: 'fabsf', 'long double': 'fabsl' }), ([type, name]) => `inline ${type} abs(${type} value) { return ${name}(value); } template <class T> inline T fabs(T value) requires(__is_same<T, ${type}>()) { return ${name}(value); }`)}
inline double abs(double value) { return __abs(value); }
inline double hypot(double a, double b, double c) { double largest = fmax(fabs(a), fmax(fabs(b), fabs(c))); return largest ? largest * sqrt((a / largest) * (a / largest) + (b / largest) * (b / largest) + (c / largest) * (c / largest)) : 0; }
}
${writeEach(
  Object.entries({ fmin: '<', fmax: '>' }),
  ([
    name,
    operator,
  ]) => `inline double ${name}(double a, double b) { return b != b || a ${operator} b ? a : b; }
inline float ${name}f(float a, float b) { return ${name}(a, b); }
namespace std { template <class A, class B> inline auto ${name}(A a, B b) requires(__needs_other_precision<A, B>) { return b != b || a ${operator} b ? a : b; } }`,
)}
template <class T> long lround(T value) { return std::round(value); }
template <class T> long long llround(T value) { return std::round(value); }
inline long lrint(double value) { return rint(value); }
double ldexp(double value, int exponent) { return value * __pow(2, exponent / 2) * __pow(2, exponent - exponent / 2); }
inline double scalbn(double value, int exponent) { return ldexp(value, exponent); }
double frexp(double value, int* exponent) { *exponent = isfinite(value) ? __getFloatExponent(value) : 0; return ldexp(value, -*exponent); }
double remainder(double a, double b) { double rest = fmod(a, 2 * b); return rest - b * rint(rest / b); }
inline double fdim(double a, double b) { return a <= b ? 0 : a - b; }
inline bool isnan(double value) { return value != value; }
template <class T> inline bool isinf(T value) { return value == HUGE_VAL || value == -HUGE_VAL; }
template <class T> inline bool isfinite(T value) { return value < HUGE_VAL && value > -HUGE_VAL; }
inline bool signbit(double value) { return __hasSignBit(value); }
inline double copysign(double value, double sign) { return signbit(sign) ? -fabs(value) : fabs(value); }
template <class T, class U> auto nextafter(T value, U target) requires(!__is_same<T, long double>() && !__is_same<U, long double>()) {
  constexpr bool is_single = __is_same<T, float>() && __is_same<U, float>();
  return std::conditional_t<is_single, float, double>(value == target ? target : __getNextFloat(value, target > value, is_single));
}
template <class T, class U> T modf(U value, T* whole) { *whole = std::trunc(T(value)); return isinf(value) ? 0 : T(value) - *whole; }
${writeEach(Object.entries({ div: 'int', ldiv: 'long', lldiv: 'long long' }), ([name, type]) => `struct ${name}_t { ${type} quot, rem; }; ${name}_t ${name}(${type} a, ${type} b) { return {a / b, a % b}; }`)}
namespace std { ldiv_t div(long a, long b) { return ldiv(a, b); } lldiv_t div(long long a, long long b) { return lldiv(a, b); } }
inline long __builtin_expect(long value, long expected) { return value; }
int __builtin_ffs(int value) { return value ? __builtin_ctz(value) + 1 : 0; }
${writeEach(
  Object.entries({ '': 'unsigned', l: 'unsigned long', ll: 'unsigned long long' }),
  ([
    suffix,
    type,
  ]) => `int __builtin_popcount${suffix}(${type} value) { return __countSetBits(value); }
int __builtin_parity${suffix}(${type} value) { return __countSetBits(value) & 1; }
int __builtin_ctz${suffix}(${type} value) { return __countSetBits(~value & (value - 1)); }
int __builtin_clz${suffix}(${type} value) { int count = 8 * sizeof(value); for (; value; value >>= 1) count--; return count; }`,
)}
${writeEach(CHARACTER_CLASSES, ([name, test, value]) => `int ${name}(int c) { return ${test} ? ${value} : 0; }`)}
int isascii(int c) { return c >= 0 && c < 128; }
namespace std { template <class T> T __lg(T value) { return 63 - __builtin_clzll(value); } }
int toupper(int c) { return islower(c) ? c - 32 : c; }
int tolower(int c) { return isupper(c) ? c + 32 : c; }
`;
