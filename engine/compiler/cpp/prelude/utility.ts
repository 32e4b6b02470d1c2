import { writeComparisons, writeEach } from './writeRepeated';

const TRAITS = Object.entries({
  is_integral: '__is_arithmetic<T>() && !__is_floating<T>()',
  is_floating_point: '__is_floating<T>()',
  is_arithmetic: '__is_arithmetic<T>()',
  is_signed: '__is_signed<T>()',
  is_unsigned: '__is_arithmetic<T>() && !__is_signed<T>()',
  is_pointer: '__is_pointer<T>()',
  is_array: '__is_array<T>()',
  is_class: '__is_class<T>()',
  is_enum: '__is_enum<T>()',
  is_void: '__is_same<const T, const void>()',
  is_const: '__is_same<T, const T>()',
  is_reference: '!__is_same<T, remove_reference_t<T>>()',
  is_lvalue_reference: '__is_same<T, remove_reference_t<T>&>()',
  is_rvalue_reference: '__is_same<T, remove_reference_t<T>&&>()',
});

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
  ['float', 'FLT', 24, 9],
  ['double', 'DBL', 53, 17],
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
typedef unsigned long size_t, uint64_t, uintmax_t, uintptr_t, uint_fast64_t, uint_fast32_t, uint_least64_t;
typedef long ptrdiff_t, ssize_t, int64_t, intmax_t, intptr_t, int_fast64_t, int_fast32_t, int_least64_t, time_t, clock_t;
typedef int int32_t, int_least32_t;
typedef unsigned uint32_t, uint_least32_t, uint;
typedef short int16_t, int_least16_t;
typedef unsigned short uint16_t, uint_least16_t;
typedef signed char int8_t;
typedef unsigned char uint8_t;
typedef __int128 __int128_t;
typedef unsigned __int128 __uint128_t;
void __throwFault(__native kind, __native detail);

namespace std {
typedef decltype(nullptr) nullptr_t;
typedef long streamsize;
inline namespace literals { inline namespace string_literals {} inline namespace string_view_literals {} }

template <class T, T V> struct integral_constant { static constexpr T value = V; inline operator T() const { return V; } inline T operator()() const { return V; } };
template <bool V> using bool_constant = integral_constant<bool, V>;
typedef bool_constant<true> true_type;
typedef bool_constant<false> false_type;
template <class T> struct remove_reference { typedef T type; };
template <class T> struct remove_reference<T&> { typedef T type; };
template <class T> struct remove_reference<T&&> { typedef T type; };
template <class T> struct remove_const { typedef T type; };
template <class T> struct remove_const<const T> { typedef T type; };
template <class T> struct remove_cv : remove_const<T> {};
template <class T> struct remove_pointer { typedef T type; };
template <class T> struct remove_pointer<T*> { typedef T type; };
template <class T> T&& declval();
template <class T> T __decay(T value);
template <class T> struct decay { typedef decltype(__decay(declval<T&>())) type; };
template <class T> struct underlying_type { typedef decltype(__underlying<T>()) type; };
${writeEach(['remove_reference', 'remove_const', 'remove_cv', 'remove_pointer', 'decay', 'underlying_type'], (name) => `template <class T> using ${name}_t = typename ${name}<T>::type;`)}
template <bool C, class T = void> struct enable_if {};
template <class T> struct enable_if<true, T> { typedef T type; };
template <bool C, class T = void> using enable_if_t = typename enable_if<C, T>::type;
template <bool C, class A, class B> struct conditional { typedef A type; };
template <class A, class B> struct conditional<false, A, B> { typedef B type; };
template <bool C, class A, class B> using conditional_t = typename conditional<C, A, B>::type;
template <class A, class B> struct common_type { typedef decay_t<decltype(true ? declval<A>() : declval<B>())> type; };
template <class A, class B> using common_type_t = typename common_type<A, B>::type;
template <class... T> using void_t = void;
template <class F, class... A> using invoke_result_t = decltype(declval<F>()(declval<A>()...));
${writeEach(TRAITS, ([name, test]) => `template <class T> struct ${name} : bool_constant<(${test})> {}; template <class T> constexpr bool ${name}_v = ${test};`)}
${writeEach(['is_same', 'is_base_of', 'is_convertible'], (name) => `template <class A, class B> struct ${name} : bool_constant<__${name}<A, B>()> {}; template <class A, class B> constexpr bool ${name}_v = __${name}<A, B>();`)}

template <class T> struct numeric_limits;
${writeEach(
  INTEGER_LIMITS,
  ([type, minimum, maximum, digits]) => `template <> struct numeric_limits<${type}> {
  static constexpr bool is_signed = ${minimum} < 0, is_integer = true, has_infinity = false;
  static constexpr int digits = ${digits}, digits10 = ${Math.floor(digits * Math.log10(2))};
  ${writeEach(Object.entries({ min: minimum, lowest: minimum, max: maximum, epsilon: 0, infinity: 0 }), ([name, value]) => `static inline ${type} ${name}() { return ${value}; }`)}
};`,
)}
${writeEach(
  FLOAT_LIMITS,
  ([type, prefix, digits, maximumDigits]) => `template <> struct numeric_limits<${type}> {
  static constexpr bool is_signed = true, is_integer = false, has_infinity = true;
  static constexpr int digits = ${digits}, digits10 = ${prefix}_DIG, max_digits10 = ${maximumDigits};
  ${writeEach(Object.entries({ min: `${prefix}_MIN`, lowest: `-${prefix}_MAX`, max: `${prefix}_MAX`, epsilon: `${prefix}_EPSILON`, infinity: 'INFINITY', quiet_NaN: 'NAN' }), ([name, value]) => `static inline ${type} ${name}() { return ${value}; }`)}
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
template <class T> struct negate { inline T operator()(const T& value) const { return -value; } };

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

struct __adopted {};
template <class A, class B> struct pair {
  typedef A first_type;
  typedef B second_type;
  A first;
  B second;
  pair() : first(), second() {}
  template <class... V> pair(__adopted, const A& a, V&&... values) : first(a), second(std::forward<V>(values)...) {}
  pair(const A& a, const B& b) : first(a), second(b) {}
  template <class U, class V> pair(U&& a, V&& b) requires(!(__is_scalar<A>() && __is_scalar<B>()) && __is_convertible<U, A>() && __is_convertible<V, B>()) : first(std::forward<U>(a)), second(std::forward<V>(b)) {}
  template <class U, class V> pair(const pair<U, V>& other) requires(__is_convertible<const U&, A>() && __is_convertible<const V&, B>()) : first(other.first), second(other.second) {}
  template <class U, class V> pair(pair<U, V>&& other) requires(__is_convertible<U, A>() && __is_convertible<V, B>()) : first(std::move(other.first)), second(std::move(other.second)) {}
  void swap(pair& other) { std::swap(first, other.first); std::swap(second, other.second); }
};
template <class A, class B> inline pair<decay_t<A>, decay_t<B>> make_pair(A&& a, B&& b) { return pair<decay_t<A>, decay_t<B>>(std::forward<A>(a), std::forward<B>(b)); }
${writeComparisons('template <class A, class B>', 'pair<A, B>', 'a.first == b.first && a.second == b.second', 'a.first < b.first || (!(b.first < a.first) && a.second < b.second)')}

template <class... T> struct tuple { tuple(const T&... values); };
template <> struct tuple<> {};
template <class H, class... T> struct tuple<H, T...> {
  H head;
  tuple<T...> tail;
  tuple() : head(), tail() {}
  tuple(const H& first, const T&... rest) requires(!is_reference_v<H>) : head(first), tail(rest...) {}
  template <class U, class... V> tuple(U&& first, V&&... rest) requires(sizeof...(V) == sizeof...(T) && __is_convertible<U, H>()) : head(std::forward<U>(first)), tail(std::forward<V>(rest)...) {}
  template <class... U> tuple(const tuple<U...>& other) requires(sizeof...(U) == sizeof...(T) + 1) : head(other.head), tail(other.tail) {}
  template <class A, class B> tuple(const pair<A, B>& other) requires(sizeof...(T) == 1) : head(other.first), tail(other.second) {}
  tuple(const tuple&) = default;
  tuple(tuple&&) = default;
  tuple& operator=(const tuple& other) { head = other.head; tail = other.tail; return *this; }
  template <class... U> tuple& operator=(const tuple<U...>& other) { head = other.head; tail = other.tail; return *this; }
  template <class A, class B> tuple& operator=(const pair<A, B>& other) { head = other.first; tail.head = other.second; return *this; }
  void swap(tuple& other) { __swap_objects(*this, other); }
};
template <class... T> tuple<decay_t<T>...> make_tuple(T&&... values) { return tuple<decay_t<T>...>(std::forward<T>(values)...); }
template <class... T> tuple<T&...> tie(T&... values) { return tuple<T&...>(values...); }
struct __ignored { template <class T> void operator=(const T& value) const {} };
const __ignored ignore;
template <size_t I, class T> inline auto& __get(T& value) { if constexpr (I == 0) return value.head; else return __get<I - 1>(value.tail); }
${writeEach(
  ['', 'const'],
  (
    qualifier,
  ) => `template <size_t I, class... T> inline auto& get(${qualifier} tuple<T...>& value) { return __get<I>(value); }
template <size_t I, class A, class B> inline auto& get(${qualifier} pair<A, B>& value) { if constexpr (I == 0) return value.first; else return value.second; }`,
)}
template <class T> struct tuple_size;
template <class... T> struct tuple_size<tuple<T...>> { static constexpr size_t value = sizeof...(T); };
template <class T> constexpr size_t tuple_size_v = tuple_size<remove_const_t<T>>::value;
template <class F, class T, class... A> auto apply(F&& function, T&& values, A&... earlier) {
  if constexpr (tuple_size_v<decay_t<T>> == 0) return function(earlier...); else return std::apply(function, values.tail, earlier..., values.head);
}
template <class A, class B> auto tuple_cat(A first, B second) { return std::apply([&](auto&... a) { return std::apply([&](auto&... b) { return std::make_tuple(a..., b...); }, second); }, first); }
template <class F> auto not_fn(F test) { return [test](auto&&... values) { return !test(values...); }; }
template <class F> auto not1(F test) { return std::not_fn(test); }
template <class A, class R> auto ptr_fun(R (*function)(A)) { return function; }
template <class F> F mem_fn(F member) { return member; }
template <class... A, class... B> bool operator==(const tuple<A...>& a, const tuple<B...>& b) { if constexpr (sizeof...(A) == 0) return true; else return a.head == b.head && a.tail == b.tail; }
template <class... A, class... B> bool operator<(const tuple<A...>& a, const tuple<B...>& b) { if constexpr (sizeof...(A) == 0) return false; else return a.head < b.head || (!(b.head < a.head) && a.tail < b.tail); }
${writeEach(Object.entries({ '!=': '!(a == b)', '>': 'b < a', '<=': '!(b < a)', '>=': '!(a < b)' }), ([operator, result]) => `template <class... A, class... B> bool operator${operator}(const tuple<A...>& a, const tuple<B...>& b) { return ${result}; }`)}
}
`;
