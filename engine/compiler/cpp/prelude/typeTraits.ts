import { writeEach } from './writeRepeated';

const UNARY_TRAITS = Object.entries({
  is_integral: '__is_arithmetic<T>() && !__is_floating<T>()',
  is_floating_point: '__is_floating<T>()',
  is_arithmetic: '__is_arithmetic<T>()',
  is_signed: '__is_signed<T>()',
  is_unsigned: '__is_arithmetic<T>() && !__is_signed<T>()',
  is_pointer: '__is_pointer<T>()',
  is_array: '__is_array<T>()',
  is_class: '__is_class<T>() && !__is_union<T>()',
  is_void: '__is_same<const T, const void>()',
  is_null_pointer: '__is_same<const T, const nullptr_t>()',
  is_reference: '!__is_same<T, remove_reference_t<T>>()',
  is_const: '__is_same<T, const T>() && !is_reference_v<T> && !__is_function<T>()',
  is_lvalue_reference: '__is_same<T, remove_reference_t<T>&>()',
  is_rvalue_reference: '__is_same<T, remove_reference_t<T>&&>()',
  is_fundamental: '__is_arithmetic<T>() || is_void_v<T> || is_null_pointer_v<T>',
  is_compound: '!is_fundamental_v<T>',
  is_object: '!is_reference_v<T> && !is_void_v<T> && !__is_function<T>()',
  is_scalar: '__is_scalar<T>() && is_object_v<T>',
  is_default_constructible: '__is_constructible<T>()',
  is_copy_constructible: '__is_constructible<T, const T&>()',
  is_move_constructible: '__is_constructible<T, T&&>()',
  ...Object.fromEntries(
    ['enum', 'union', 'function', 'final', 'polymorphic', 'abstract', 'empty'].map((name) => [
      `is_${name}`,
      `__is_${name}<T>()`,
    ]),
  ),
});

const VARIADIC_TRAITS = Object.entries({
  is_same: '__is_same<T...>()',
  is_base_of: '__is_base_of<T...>()',
  is_convertible: '__is_convertible<T...>()',
  is_constructible: '__is_constructible<T...>()',
  is_invocable: '__is_callable<T...>()',
  conjunction: '(bool(T::value) && ...)',
  disjunction: '(bool(T::value) || ...)',
  negation: '!(bool(T::value) && ...)',
});

/** Each transformation's general result, and its results for more special patterns of `T`. */
const TRANSFORMATIONS = Object.entries<[string, Record<string, string>?]>({
  remove_reference: ['T', { 'T&': 'T', 'T&&': 'T' }],
  remove_const: ['T', { 'const T': 'T' }],
  remove_cv: ['remove_const_t<T>'],
  remove_pointer: ['T', { 'T*': 'T', 'T* const': 'T' }],
  remove_extent: ['__element_of_t<T>'],
  add_const: ['const T'],
  add_pointer: ['remove_reference_t<T>*'],
  add_lvalue_reference: ['T&'],
  add_rvalue_reference: ['T&&'],
  decay: ['decltype(__decay(declval<T&>()))'],
  underlying_type: ['decltype(__underlying<T>())'],
  make_signed: ['__select_integer<T, signed char, short, int, long, long long>'],
  make_unsigned: [
    '__select_integer<T, unsigned char, unsigned short, unsigned, unsigned long, unsigned long long>',
  ],
});

export const TYPE_TRAITS = String.raw`
typedef unsigned long size_t, uint64_t, uintmax_t, uintptr_t, uint_fast64_t, uint_fast32_t, uint_fast16_t, uint_least64_t, ulong;
typedef long ptrdiff_t, ssize_t, int64_t, intmax_t, intptr_t, int_fast64_t, int_fast32_t, int_fast16_t, int_least64_t, time_t, clock_t;
typedef int int32_t, int_least32_t;
typedef unsigned uint32_t, uint_least32_t, uint;
typedef short int16_t, int_least16_t;
typedef unsigned short uint16_t, uint_least16_t, ushort;
typedef signed char int8_t, int_least8_t, int_fast8_t;
typedef unsigned char uint8_t, uint_least8_t, uint_fast8_t, u_char;
typedef __int128 __int128_t;
typedef unsigned __int128 __uint128_t;
typedef float float_t;
typedef double double_t;
typedef decltype(nullptr) nullptr_t;
void __throwFault(__native kind, __native detail);

namespace std {
typedef long streamsize, streamoff, streampos;
inline namespace literals { inline namespace string_literals {} inline namespace string_view_literals {} }

template <class T, T V> struct integral_constant {
  typedef T value_type;
  typedef integral_constant type;
  static constexpr T value = V;
  inline operator T() const { return V; }
  inline T operator()() const { return V; }
};
template <bool V> using bool_constant = integral_constant<bool, V>;
typedef bool_constant<true> true_type;
typedef bool_constant<false> false_type;
template <bool C, class T = void> struct enable_if {};
template <class T> struct enable_if<true, T> { typedef T type; };
template <bool C, class T = void> using enable_if_t = typename enable_if<C, T>::type;
template <bool C, class A, class B> struct conditional { typedef A type; };
template <class A, class B> struct conditional<false, A, B> { typedef B type; };
template <bool C, class A, class B> using conditional_t = typename conditional<C, A, B>::type;
template <class... T> using void_t = void;

template <class T> T&& declval();
template <class T> T __decay(T value);
template <class T> struct __array_shape { typedef T element; static constexpr size_t length = 0; };
template <class T> struct __array_shape<T[]> { typedef T element; static constexpr size_t length = 0; };
template <class T, size_t N> struct __array_shape<T[N]> { typedef T element; static constexpr size_t length = N; };
template <class T> using __element_of_t = typename __array_shape<T>::element;
template <class T, unsigned I = 0> struct extent : extent<__element_of_t<T>, I - 1> {};
template <class T> struct extent<T, 0> : integral_constant<size_t, __array_shape<T>::length> {};
template <class T, unsigned I = 0> constexpr size_t extent_v = extent<T, I>::value;
template <class T, class A, class B, class C, class D, class E> using __select_integer =
  conditional_t<sizeof(T) == 1, A, conditional_t<sizeof(T) == 2, B, conditional_t<sizeof(T) == 4, C, conditional_t<__is_same<T, long long>() || __is_same<T, unsigned long long>(), E, D>>>>;
${writeEach(
  TRANSFORMATIONS,
  ([
    name,
    [general, special = {}],
  ]) => `template <class T> struct ${name} { typedef ${general} type; };
${writeEach(Object.entries(special), ([pattern, result]) => `template <class T> struct ${name}<${pattern}> { typedef ${result} type; };`)}
template <class T> using ${name}_t = typename ${name}<T>::type;`,
)}

template <class A, class... T> struct common_type { typedef decay_t<A> type; };
template <class A, class B, class... T> struct common_type<A, B, T...> : common_type<decltype(true ? declval<A>() : declval<B>()), T...> {};
template <class... T> using common_type_t = typename common_type<T...>::type;
template <class F, class... A> using invoke_result_t = decltype(declval<F>()(declval<A>()...));
template <class F, class... A> struct invoke_result { typedef invoke_result_t<F, A...> type; };
template <class Call> struct result_of;
template <class F, class... A> struct result_of<F(A...)> : invoke_result<F, A...> {};
template <class Call> using result_of_t = typename result_of<Call>::type;
${writeEach(UNARY_TRAITS, ([name, test]) => `template <class T> constexpr bool ${name}_v = ${test}; template <class T> struct ${name} : bool_constant<${name}_v<T>> {};`)}
${writeEach(VARIADIC_TRAITS, ([name, test]) => `template <class... T> constexpr bool ${name}_v = ${test}; template <class... T> struct ${name} : bool_constant<${name}_v<T...>> {};`)}

template <class T, T... I> struct integer_sequence { typedef T value_type; static inline size_t size() { return sizeof...(I); } };
template <class T, long N, T... I> struct __count_down : __count_down<T, N - 1, N - 1, I...> {};
template <class T, T... I> struct __count_down<T, 0, I...> { typedef integer_sequence<T, I...> type; };
template <class T, T N> using make_integer_sequence = typename __count_down<T, N>::type;
template <size_t... I> using index_sequence = integer_sequence<size_t, I...>;
template <size_t N> using make_index_sequence = make_integer_sequence<size_t, N>;
template <class... T> using index_sequence_for = make_index_sequence<sizeof...(T)>;
}
`;
