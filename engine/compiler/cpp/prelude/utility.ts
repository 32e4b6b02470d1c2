import { writeComparisons, writeEach, DERIVED_COMPARISONS } from './writeRepeated';

const INTEGER_LIMITS = [
  ['bool', 'false', 'true', 1],
  ['char', 'CHAR_MIN', 'CHAR_MAX', 7],
  ['signed char', 'CHAR_MIN', 'CHAR_MAX', 7],
  ['unsigned char', '0', 'UCHAR_MAX', 8],
  ['short', 'SHRT_MIN', 'SHRT_MAX', 15],
  ['unsigned short', '0', 'USHRT_MAX', 16],
  ['int', 'INT_MIN', 'INT_MAX', 31],
  ['unsigned', '0', 'UINT_MAX', 32],
  ['long', 'LONG_MIN', 'LONG_MAX', 63],
  ['unsigned long', '0', 'ULONG_MAX', 64],
  ['long long', 'LONG_MIN', 'LONG_MAX', 63],
  ['unsigned long long', '0', 'ULONG_MAX', 64],
] as const;

const FLOAT_LIMITS = [
  ['float', 'FLT', 24, 9, 128],
  ['double', 'DBL', 53, 17, 1024],
  ['long double', 'LDBL', 64, 21, 16384],
] as const;

const FUNCTORS = Object.entries({
  plus: '+',
  minus: '-',
  multiplies: '*',
  divides: '/',
  modulus: '%',
  bit_and: '&',
  bit_or: '|',
  bit_xor: '^',
});
const PREDICATES = Object.entries({
  less: '<',
  greater: '>',
  less_equal: '<=',
  greater_equal: '>=',
  equal_to: '==',
  not_equal_to: '!=',
  logical_and: '&&',
  logical_or: '||',
});

function writeFunctor(name: string, operator: string, resultType: string): string {
  return `template <class T = void> struct ${name} { inline ${resultType} operator()(const T& a, const T& b) const { return a ${operator} b; } };
    template <> struct ${name}<void> { template <class A, class B> inline auto operator()(const A& a, const B& b) const -> decltype(a ${operator} b) { return a ${operator} b; } };`;
}

export const UTILITY = String.raw`
namespace std {
template <class T> struct numeric_limits { static constexpr bool is_specialized = false, is_integer = false, is_signed = false; };
template <class T> struct numeric_limits<const T> : numeric_limits<T> {};
${writeEach(
  INTEGER_LIMITS,
  ([type, minimum, maximum, digits]) => `template <> struct numeric_limits<${type}> {
  static constexpr bool is_signed = ${minimum} < 0, is_integer = true, is_exact = true, is_specialized = true, has_infinity = false, has_quiet_NaN = false;
  static constexpr int digits = ${digits}, digits10 = ${Math.floor(digits * Math.log10(2))};
  ${writeEach(Object.entries({ min: minimum, lowest: minimum, max: maximum, epsilon: 0, infinity: 0 }), ([name, value]) => `static inline ${type} ${name}() { return ${value}; }`)}
};`,
)}
${writeEach(
  FLOAT_LIMITS,
  ([
    type,
    prefix,
    digits,
    maximumDigits,
    maximumExponent,
  ]) => `template <> struct numeric_limits<${type}> {
  static constexpr bool is_signed = true, is_integer = false, is_exact = false, is_specialized = true, is_iec559 = true, has_infinity = true, has_quiet_NaN = true;
  static constexpr int radix = 2, max_exponent = ${maximumExponent}, min_exponent = ${3 - maximumExponent}, max_exponent10 = ${Math.floor(maximumExponent * Math.log10(2))}, min_exponent10 = 1 - max_exponent10;
  static constexpr int digits = ${digits}, digits10 = ${prefix}_DIG, max_digits10 = ${maximumDigits};
  ${writeEach(Object.entries({ min: `${prefix}_MIN`, lowest: `-${prefix}_MAX`, max: `${prefix}_MAX`, epsilon: `${prefix}_EPSILON`, infinity: 'INFINITY', quiet_NaN: 'NAN', denorm_min: 'min() * epsilon()' }), ([name, value]) => `static inline ${type} ${name}() { return ${value}; }`)}
};`,
)}

template <class T> inline remove_reference_t<T>&& move(T&& value) { return static_cast<remove_reference_t<T>&&>(value); }
template <class T> inline T&& forward(remove_reference_t<T>& value) { return static_cast<T&&>(value); }
template <class T> inline const T& as_const(T& value) { return value; }
template <class T> inline T* addressof(T& value) { return &value; }
template <class T> void __swap_objects(T& a, T& b) { T previous = std::move(a); a = std::move(b); b = std::move(previous); }
template <class T> inline void swap(T& a, T& b) { if constexpr (__is_scalar<T>()) __exchange(a, b); else __swap_objects(a, b); }
template <class T, size_t N> void swap(T (&a)[N], T (&b)[N]) { for (int i = 0; i < N; i++) swap(a[i], b[i]); }
template <class T, class U = T> T exchange(T& target, U&& value) { T previous = std::move(target); target = std::forward<U>(value); return previous; }

template <class T> class initializer_list {
  __native items = __array();
public:
  typedef T value_type;
  typedef const T *iterator, *const_iterator;
  inline size_t size() const { return __length(items); }
  inline const T* begin() const { return &__at<T>(items, 0); }
  inline const T* end() const { return &__at<T>(items, __length(items)); }
};

${writeEach(FUNCTORS, ([name, operator]) => writeFunctor(name, operator, 'T'))}
${writeEach(PREDICATES, ([name, operator]) => writeFunctor(name, operator, 'bool'))}
${writeEach(
  Object.entries({ negate: '-', logical_not: '!', bit_not: '~' }),
  ([
    name,
    operator,
  ]) => `template <class T = void> struct ${name} { inline ${operator === '!' ? 'bool' : 'T'} operator()(const T& value) const { return ${operator}value; } };
template <> struct ${name}<void> { template <class T> inline auto operator()(const T& value) const { return ${operator}value; } };`,
)}
template <class A, class R> struct unary_function { typedef A argument_type; typedef R result_type; };
template <class A, class B, class R> struct binary_function { typedef A first_argument_type; typedef B second_argument_type; typedef R result_type; };
template <class F, class T> auto bind1st(F function, T first) { return [=](const auto& second) { return function(first, second); }; }
template <class F, class T> auto bind2nd(F function, T second) { return [=](const auto& first) { return function(first, second); }; }
namespace rel_ops {
${writeEach(Object.entries(DERIVED_COMPARISONS), ([operator, result]) => `template <class T> bool operator${operator}(const T& a, const T& b) { return ${result}; }`)}
}
enum class byte : unsigned char {};
${writeEach(['<<', '>>'], (operator) => `byte operator${operator}(byte value, int count) { return byte(int(value) ${operator} count); }`)}
template <class T> T to_integer(byte value) { return T(value); }
${writeEach([...'&|^'], (operator) => `byte operator${operator}(byte a, byte b) { return byte(int(a) ${operator} int(b)); }`)}

template <class T> class reference_wrapper {
  T* target;
public:
  reference_wrapper(T& value) : target(&value) {}
  inline operator T&() const { return *target; }
  inline T& get() const { return *target; }
  template <class... A> decltype(auto) operator()(A&&... values) const { return (*target)(std::forward<A>(values)...); }
};
template <class T> reference_wrapper<T> ref(T& value) { return reference_wrapper<T>(value); }
template <class T> reference_wrapper<const T> cref(const T&& value) = delete;
template <class T> reference_wrapper<const T> cref(T& value) { return reference_wrapper<const T>(value); }

template <class T> struct __unwrap { typedef T type; };
template <class T> struct __unwrap<reference_wrapper<T>> { typedef T& type; };
template <class T> using __stored_t = typename __unwrap<decay_t<T>>::type;
struct __adopted {};
struct piecewise_construct_t {};
const piecewise_construct_t piecewise_construct;
template <class... T> struct tuple;
template <class T, class Values> T make_from_tuple(Values&& values) { return std::apply([](auto&... items) { return T(items...); }, values); }
template <class A, class B> struct pair {
  typedef A first_type;
  typedef B second_type;
  A first;
  B second;
  pair() : first(), second() {}
  template <class... V> pair(__adopted, const A& a, V&&... values) : first(a), second(std::forward<V>(values)...) {}
  pair(const A& a, const B& b) : first(a), second(b) {}
  template <class U, class V> pair(piecewise_construct_t, U a, V b) : first(make_from_tuple<A>(a)), second(make_from_tuple<B>(b)) {}
  template <class U, class V> pair(U&& a, V&& b) requires(!(__is_scalar<A>() && __is_scalar<B>()) && __is_convertible<U, A>() && __is_convertible<V, B>()) : first(std::forward<U>(a)), second(std::forward<V>(b)) {}
  template <class U, class V> pair(const pair<U, V>& other) requires(__is_convertible<const U&, A>() && __is_convertible<const V&, B>()) : first(other.first), second(other.second) {}
  template <class U, class V> pair(pair<U, V>&& other) requires(__is_convertible<U, A>() && __is_convertible<V, B>()) : first(std::move(other.first)), second(std::move(other.second)) {}
  void swap(pair& other) { std::swap(first, other.first); std::swap(second, other.second); }
};
template <class A, class B> inline pair<__stored_t<A>, __stored_t<B>> make_pair(A&& a, B&& b) { return pair<__stored_t<A>, __stored_t<B>>(std::forward<A>(a), std::forward<B>(b)); }
${writeComparisons('template <class A, class B>', 'pair<A, B>', 'a.first == b.first && a.second == b.second', 'a.first < b.first || (!(b.first < a.first) && a.second < b.second)')}

template <class F> auto not_fn(F test) { return [test](auto&&... values) { return !test(values...); }; }
${writeEach(['not1', 'not2'], (name) => `template <class F> auto ${name}(F test) { return std::not_fn(test); }`)}
template <class A, class R> auto ptr_fun(R (*function)(A)) { return function; }
template <class F> F mem_fn(F member) { return member; }

}
`;
