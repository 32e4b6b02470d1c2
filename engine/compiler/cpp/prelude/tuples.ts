import { DERIVED_COMPARISONS, writeEach } from './writeRepeated';

export const TUPLES = String.raw`
namespace std {
template <class... T> struct tuple { tuple(const T&... values); };
template <> struct tuple<> {};
template <class H, class... T> struct tuple<H, T...> {
  // As in libstdc++, the last element is constructed first.
  tuple<T...> tail;
  H head;
  tuple() : head(), tail() {}
  tuple(const H& first, const T&... rest) requires(!is_reference_v<H>) : head(first), tail(rest...) {}
  template <class U, class... V> tuple(U&& first, V&&... rest) requires(sizeof...(V) == sizeof...(T) && __is_convertible<U, H>()) : head(std::forward<U>(first)), tail(std::forward<V>(rest)...) {}
  template <class... U> tuple(const tuple<U...>& other) requires(sizeof...(U) == sizeof...(T) + 1) : head(other.head), tail(other.tail) {}
  template <class A, class B> tuple(const pair<A, B>& other) requires(sizeof...(T) == 1) : head(other.first), tail(other.second) {}
  tuple(const tuple&) = default;
  tuple(tuple&&) = default;
  tuple& operator=(const tuple& other) { head = other.head; tail = other.tail; return *this; }
  tuple& operator=(tuple&& other) { head = std::forward<H>(other.head); tail = std::move(other.tail); return *this; }
  template <class... U> tuple& operator=(const tuple<U...>& other) { head = other.head; tail = other.tail; return *this; }
  template <class A, class B> tuple& operator=(const pair<A, B>& other) { head = other.first; tail.head = other.second; return *this; }
  void swap(tuple& other) { __swap_objects(*this, other); }
};
template <class... T> tuple<__stored_t<T>...> make_tuple(T&&... values) { return tuple<__stored_t<T>...>(std::forward<T>(values)...); }
template <class... T> tuple<T&...> tie(T&... values) { return tuple<T&...>(values...); }
template <class... T> tuple<remove_reference_t<T>&...> forward_as_tuple(T&&... values) { return std::tie(values...); }
struct __ignored { template <class T> void operator=(const T& value) const {} };
const __ignored ignore;

template <size_t I, class T> inline auto& __get(T& value) { if constexpr (I == 0) return value.head; else return __get<I - 1>(value.tail); }
template <class U, class T> inline auto& __get_typed(T& value) { if constexpr (__is_same<decltype(value.head), U>()) return value.head; else return __get_typed<U>(value.tail); }
${writeEach(
  ['', 'const'],
  (
    qualifier,
  ) => `template <size_t I, class... T> inline auto& get(${qualifier} tuple<T...>& value) { return __get<I>(value); }
template <class U, class... T> inline auto& get(${qualifier} tuple<T...>& value) { return __get_typed<U>(value); }
template <size_t I, class A, class B> inline auto& get(${qualifier} pair<A, B>& value) { if constexpr (I == 0) return value.first; else return value.second; }
template <class U, class A, class B> inline auto& get(${qualifier} pair<A, B>& value) requires(__is_same<U, A>() != __is_same<U, B>()) { if constexpr (__is_same<U, A>()) return value.first; else return value.second; }`,
)}

template <class T> struct tuple_size;
template <class T> struct tuple_size<const T> : tuple_size<T> {};
template <class... T> struct tuple_size<tuple<T...>> : integral_constant<size_t, sizeof...(T)> {};
template <class A, class B> struct tuple_size<pair<A, B>> : integral_constant<size_t, 2> {};
template <class T> constexpr size_t tuple_size_v = tuple_size<T>::value;
template <size_t I, class T> struct tuple_element { typedef remove_reference_t<decltype(std::get<I>(declval<T&>()))> type; };
template <size_t I, class T> using tuple_element_t = typename tuple_element<I, T>::type;

template <class F, class T, size_t... I> decltype(auto) __apply(F& function, T& values, integer_sequence<size_t, I...>) { return function(std::get<I>(values)...); }
template <class F, class T> decltype(auto) apply(F&& function, T&& values) requires(sizeof(tuple_size<remove_reference_t<T>>::value) > 0) { return __apply(function, values, make_index_sequence<tuple_size_v<remove_reference_t<T>>>()); }
template <class... T> tuple<T...> __as_tuple(const tuple<T...>& values) { return values; }
template <class A, class B> tuple<A, B> __as_tuple(const pair<A, B>& values) { return values; }
template <class... A, class... B> tuple<A..., B...> __join_tuples(tuple<A...> first, tuple<B...> second) {
  return std::apply([&](auto&... a) { return std::apply([&](auto&... b) { return tuple<A..., B...>(a..., b...); }, second); }, first);
}
template <class H, class... T> auto tuple_cat(const H& first, const T&... rest) {
  if constexpr (sizeof...(T) == 0) return __as_tuple(first); else return __join_tuples(__as_tuple(first), std::tuple_cat(rest...));
}

template <class... A, class... B> bool operator==(const tuple<A...>& a, const tuple<B...>& b) { if constexpr (sizeof...(A) == 0) return true; else return a.head == b.head && a.tail == b.tail; }
template <class... A, class... B> bool operator<(const tuple<A...>& a, const tuple<B...>& b) { if constexpr (sizeof...(A) == 0) return false; else return a.head < b.head || (!(b.head < a.head) && a.tail < b.tail); }
${writeEach(Object.entries(DERIVED_COMPARISONS), ([operator, result]) => `template <class... A, class... B> bool operator${operator}(const tuple<A...>& a, const tuple<B...>& b) { return ${result}; }`)}
}
`;
