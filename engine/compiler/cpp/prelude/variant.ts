import { writeComparisons, writeEach } from './writeRepeated';

export const VARIANT = String.raw`
namespace std {
struct monostate {};
${writeComparisons('', 'monostate', 'true', 'false')}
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
  template <class U, class... A> U& emplace(A&&... values) { *this = U(std::forward<A>(values)...); return *std::get_if<U>(this); }
  template <size_t I> auto* __find() const { return std::get<I>(slots).operator->(); }
  template <size_t I, class F> decltype(auto) __visit(F& visitor) const {
    if constexpr (I + 1 < sizeof...(T)) if (active != I) return __visit<I + 1>(visitor);
    return visitor(*__find<I>());
  }
};
template <class V> struct variant_size;
template <class... T> struct variant_size<variant<T...>> : integral_constant<size_t, sizeof...(T)> {};
template <class V> constexpr size_t variant_size_v = variant_size<remove_const_t<V>>::value;
template <size_t I, class... T> auto* get_if(const variant<T...>* value) { return value->template __find<I>(); }
template <class U, class... T> U* get_if(const variant<T...>* value) { return std::get_if<__choices<0, T...>::template __index_of<U>()>(value); }
template <class U, class... T> bool holds_alternative(const variant<T...>& value) { return std::get_if<U>(&value); }
${writeEach(['size_t', 'class'], (kind) => `template <${kind} K, class... T> auto& get(const variant<T...>& value) { if (!std::get_if<K>(&value)) throw bad_variant_access(); return *std::get_if<K>(&value); }`)}
template <class F, class... T> decltype(auto) visit(F&& visitor, const variant<T...>& value) { return value.template __visit<0>(visitor); }
template <class F, class... T, class V, class... W> decltype(auto) visit(F&& visitor, const variant<T...>& value, const V& second, const W&... rest) {
  return std::visit([&](auto& first) -> decltype(auto) { return std::visit([&](auto&... others) -> decltype(auto) { return visitor(first, others...); }, second, rest...); }, value);
}
${writeComparisons('template <class... T>', 'variant<T...>', 'a.slots == b.slots', 'a.index() != b.index() ? a.index() < b.index() : a.slots < b.slots')}
}
`;

export const ANY = String.raw`
namespace std {
struct bad_any_cast : bad_cast { const char* what() const override { return "bad any_cast"; } };
struct __any_holder {
  virtual ~__any_holder() = default;
  virtual __any_holder* clone() const = 0;
  virtual type_info type() const = 0;
};
template <class T> struct __any_value : __any_holder {
  T value;
  template <class U> __any_value(U&& source) : value(std::forward<U>(source)) {}
  __any_holder* clone() const override { return new __any_value(value); }
  type_info type() const override { return typeid(T); }
};
class any {
  __any_holder* holder = nullptr;
public:
  any() {}
  template <class T> any(T&& value) requires(!__is_same<decay_t<T>, any>()) : holder(new __any_value<decay_t<T>>(std::forward<T>(value))) {}
  any(const any& other) : holder(other.holder ? other.holder->clone() : nullptr) {}
  any(any&& other) { swap(other); }
  ~any() { reset(); }
  any& operator=(any other) { swap(other); return *this; }
  void swap(any& other) { __exchange(holder, other.holder); }
  void reset() { delete holder; holder = nullptr; }
  bool has_value() const { return holder; }
  type_info type() const { return holder ? holder->type() : typeid(void); }
};
template <class T> T* any_cast(const any* source) { auto* typed = dynamic_cast<__any_value<remove_const_t<T>>*>(source->holder); return typed ? &typed->value : nullptr; }
template <class T> T any_cast(const any& source) { if (auto* value = any_cast<remove_reference_t<T>>(&source)) return *value; throw bad_any_cast(); }
template <class T, class... A> any make_any(A&&... values) { return T(std::forward<A>(values)...); }
}
`;
