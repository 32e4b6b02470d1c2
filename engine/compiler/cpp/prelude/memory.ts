import { writeEach, DERIVED_COMPARISONS, COMPARISONS } from './writeRepeated';

function writePointerAccess(element: string): string {
  return `inline ${element}* get() const { return pointer; }
  inline ${element}& operator*() const { return *pointer; }
  inline ${element}* operator->() const { return pointer; }
  inline ${element}& operator[](int index) const { return pointer[index]; }
  inline explicit operator bool() const { return pointer != nullptr; }`;
}

function writePointerComparisons(name: string): string {
  return writeEach(
    COMPARISONS,
    (
      operator,
    ) => `template <class... A, class... B> inline bool operator${operator}(const ${name}<A...>& a, const ${name}<B...>& b) { return a.get() ${operator} b.get(); }
template <class... A> inline bool operator${operator}(const ${name}<A...>& a, nullptr_t) { return a.get() ${operator} nullptr; }
template <class... A> inline bool operator${operator}(nullptr_t, const ${name}<A...>& b) { return nullptr ${operator} b.get(); }`,
  );
}

export const MEMORY = String.raw`
namespace std {
template <class T> struct default_delete {
  default_delete() {}
  template <class U> default_delete(const default_delete<U>& other) {}
  void operator()(remove_extent_t<T>* pointer) const { if constexpr (__is_array<T>()) delete[] pointer; else delete pointer; }
};

template <class T, class Deleter = default_delete<T>> class unique_ptr {
  typedef remove_extent_t<T> E;
  E* pointer;
  Deleter deleter;
public:
  typedef E element_type;
  unique_ptr(nullptr_t = nullptr) : pointer(nullptr), deleter() {}
  explicit unique_ptr(E* owned) : pointer(owned), deleter() {}
  unique_ptr(E* owned, const Deleter& destroy) : pointer(owned), deleter(destroy) {}
  unique_ptr(E* owned, remove_reference_t<Deleter>&& destroy) : pointer(owned), deleter(std::move(destroy)) {}
  unique_ptr(unique_ptr&& other) : pointer(other.release()), deleter(std::forward<Deleter>(other.deleter)) {}
  template <class U, class D> unique_ptr(unique_ptr<U, D>&& other) requires(__is_convertible<U*, T*>()) : pointer(other.release()), deleter(std::forward<D>(other.deleter)) {}
  ~unique_ptr() { reset(); }
  unique_ptr& operator=(unique_ptr&& other) { reset(other.release()); if constexpr (!__is_same<Deleter, default_delete<T>>()) deleter = std::forward<Deleter>(other.deleter); return *this; }
  unique_ptr& operator=(nullptr_t) { reset(); return *this; }
  ${writePointerAccess('E')}
  Deleter& get_deleter() { return deleter; }
  E* release() { E* released = pointer; pointer = nullptr; return released; }
  void reset(E* owned = nullptr) { E* previous = pointer; pointer = owned; if (previous) deleter(previous); }
  void swap(unique_ptr& other) { __exchange(pointer, other.pointer); __exchange(deleter, other.deleter); }
};
template <class T, class... A> inline unique_ptr<T> make_unique(A&&... values) {
  if constexpr (__is_array<T>()) return unique_ptr<T>(new remove_extent_t<T>[(values, ...)]()); else return unique_ptr<T>(new T(std::forward<A>(values)...));
}
${writePointerComparisons('unique_ptr')}

template <class T> struct auto_ptr : unique_ptr<T> {
  explicit auto_ptr(T* owned = nullptr) : unique_ptr<T>(owned) {}
  auto_ptr(const auto_ptr& other) : unique_ptr<T>(const_cast<auto_ptr&>(other).release()) {}
  auto_ptr& operator=(const auto_ptr& other) { this->reset(const_cast<auto_ptr&>(other).release()); return *this; }
};

struct __shared_state { int use_count = 1; virtual void dispose() = 0; };
template <class T, class Deleter> struct __shared_owner : __shared_state {
  T* pointer;
  Deleter deleter;
  __shared_owner(T* owned, Deleter destroy) : pointer(owned), deleter(destroy) {}
  void dispose() override { deleter(pointer); }
};
struct __shared_self { __shared_state* __state = nullptr; };
template <class T> class weak_ptr;

template <class T> class shared_ptr {
  typedef remove_extent_t<T> E;
  E* pointer;
  __shared_state* state;
public:
  typedef E element_type;
  shared_ptr(nullptr_t = nullptr) : pointer(nullptr), state(nullptr) {}
  shared_ptr(__shared_state* shared, E* target) : pointer(target), state(shared) { if (state) state->use_count++; }
  template <class U, class Deleter = default_delete<conditional_t<__is_array<T>(), T, U>>> explicit shared_ptr(U* owned, Deleter destroy = Deleter()) requires(__is_convertible<U*, E*>()) : pointer(owned), state(new __shared_owner<U, Deleter>(owned, destroy)) {
    if constexpr (__is_base_of<__shared_self, U>()) if (owned) owned->__state = state;
  }
  template <class U> shared_ptr(const shared_ptr<U>& owner, E* target) : shared_ptr(owner.state, target) {}
  shared_ptr(const shared_ptr& other) : shared_ptr(other.state, other.pointer) {}
  shared_ptr(shared_ptr&& other) : shared_ptr() { swap(other); }
  template <class U> shared_ptr(const shared_ptr<U>& other) requires(__is_convertible<U*, T*>()) : shared_ptr(other.state, other.pointer) {}
  template <class U> shared_ptr(shared_ptr<U>&& other) requires(__is_convertible<U*, T*>()) : shared_ptr(other.state, other.pointer) { other.reset(); }
  template <class U> shared_ptr(unique_ptr<U>&& other) requires(__is_convertible<U*, T*>()) : shared_ptr(other ? shared_ptr(other.release()) : shared_ptr()) {}
  template <class U> explicit shared_ptr(const weak_ptr<U>& other) : shared_ptr(other.lock()) { if (!state) throw bad_weak_ptr(); }
  ~shared_ptr() { if (state && --state->use_count == 0) state->dispose(); }
  shared_ptr& operator=(const shared_ptr& other) { shared_ptr(other).swap(*this); return *this; }
  shared_ptr& operator=(shared_ptr&& other) { shared_ptr(std::move(other)).swap(*this); return *this; }
  ${writePointerAccess('E')}
  long use_count() const { return state ? state->use_count : 0; }
  bool unique() const { return use_count() == 1; }
  template <class... A> void reset(A... values) { shared_ptr(values...).swap(*this); }
  void swap(shared_ptr& other) { __exchange(pointer, other.pointer); __exchange(state, other.state); }
};
template <class T, class... A> inline shared_ptr<T> make_shared(A&&... values) { return shared_ptr<T>(new T(std::forward<A>(values)...)); }
${writeEach(
  ['static', 'dynamic', 'const'],
  (
    kind,
  ) => `template <class T, class U> shared_ptr<T> ${kind}_pointer_cast(const shared_ptr<U>& source) {
  T* target = ${kind}_cast<T*>(source.get());
  return shared_ptr<T>(target ? source.state : nullptr, target);
}`,
)}
${writePointerComparisons('shared_ptr')}
${writeEach(['shared_ptr', 'unique_ptr'], (name) => `template <class T> struct hash<${name}<T>> { size_t operator()(const ${name}<T>& value) const { return hash<T*>()(value.get()); } };`)}

template <class T> class weak_ptr { T* pointer = nullptr;
  __shared_state* state = nullptr;
public:
  weak_ptr() {}
  ${writeEach(['shared_ptr', 'weak_ptr'], (name) => `template <class U> weak_ptr(const ${name}<U>& other) requires(__is_convertible<U*, T*>()) : pointer(other.pointer), state(other.state) {}`)}
  long use_count() const { return state ? state->use_count : 0; }
  bool expired() const { return use_count() == 0; }
  shared_ptr<T> lock() const { return expired() ? shared_ptr<T>() : shared_ptr<T>(state, pointer); }
  void reset() { pointer = nullptr; state = nullptr; }
};
template <class T> struct enable_shared_from_this : __shared_self {
  shared_ptr<T> shared_from_this() { if (!__state) throw bad_weak_ptr(); return shared_ptr<T>(__state, static_cast<T*>(this)); }
  weak_ptr<T> weak_from_this() { return shared_from_this(); }
};

template <class Signature> class function;
template <class R, class... A> struct __callable {
  virtual ~__callable() = default;
  virtual R call(A&&... values) = 0;
  virtual __callable* clone() const = 0;
};
template <class F, class R, class... A> struct __callable_holder : __callable<R, A...> {
  F target;
  __callable_holder(F&& callee) : target(std::move(callee)) {}
  R call(A&&... values) override { if constexpr (is_void_v<R>) target(std::forward<A>(values)...); else return target(std::forward<A>(values)...); }
  __callable<R, A...>* clone() const override { return new __callable_holder(F(target)); }
};
template <class R, class... A> class function<R(A...)> {
  __callable<R, A...>* holder;
public:
  typedef R result_type;
  function(nullptr_t = nullptr) : holder(nullptr) {}
  template <class F> function(F callee) requires(!__is_same<F, function>() && __is_callable<F, A...>()) : holder(nullptr) {
    if constexpr (__is_pointer<F>()) if (!callee) return;
    holder = new __callable_holder<F, R, A...>(std::move(callee));
  }
  function(const function& other) : holder(other.holder ? other.holder->clone() : nullptr) {}
  function(function&& other) : holder(nullptr) { swap(other); }
  ~function() { delete holder; }
  function& operator=(function other) { swap(other); return *this; }
  void swap(function& other) { __exchange(holder, other.holder); }
  explicit operator bool() const { return holder != nullptr; }
  bool operator==(nullptr_t) const { return !holder; }
  bool operator!=(nullptr_t) const { return holder; }
  R operator()(A... values) const { if (!holder) throw bad_function_call(); return holder->call(std::forward<A>(values)...); }
};
template <class F, class... A> decltype(auto) invoke(F&& callee, A&&... values) { return callee(std::forward<A>(values)...); }

template <int N> struct __placeholder {};
namespace placeholders { ${writeEach([1, 2, 3, 4, 5, 6], (index) => `const __placeholder<${index - 1}> _${index};`)} }
template <class T, class Given> T& __select_bound(T& value, Given& given) { return value; }
template <int N, class Given> auto& __select_bound(__placeholder<N>& value, Given& given) { return std::get<N>(given); }
template <class T, class Given> T& __select_bound(reference_wrapper<T>& value, Given& given) { return value.get(); }
template <class F, class... B> struct __bound_call {
  F callee;
  mutable tuple<B...> values;
  template <class... A> decltype(auto) operator()(A&&... given) const {
    auto references = std::tie(given...);
    return std::apply([&](auto&... stored) -> decltype(auto) { return const_cast<F&>(callee)(__select_bound(stored, references)...); }, values);
  }
};
template <class F, class... B, class... A> auto __select_bound(__bound_call<F, B...>& call, tuple<A...>& given) { return std::apply(call, given); }
template <class F, class... B> __bound_call<F, B...> bind(F callee, B... values) { return {callee, tuple<B...>(values...)}; }

struct in_place_t {};
const in_place_t in_place;
struct nullopt_t { explicit nullopt_t(int) {} };
const nullopt_t nullopt(0);
template <class T> class optional {
  T* pointer = nullptr;
public:
  typedef T value_type;
  optional() {}
  optional(nullopt_t) {}
  template <class... A> explicit optional(in_place_t, A&&... values) : pointer(new T(std::forward<A>(values)...)) {}
  optional(const T& value) : pointer(new T(value)) {}
  template <class U = T> optional(U&& value) requires(!__is_same<decay_t<U>, optional>() && __is_convertible<U, T>()) : pointer(new T(std::forward<U>(value))) {}
  optional(const optional& other) : pointer(other ? new T(*other) : nullptr) {}
  optional(optional&& other) : pointer(other ? new T(std::move(*other)) : nullptr) {}
  ~optional() requires(__needs_destruction<T>()) { reset(); }
  template <class U> optional& __assign(U&& value) { if (pointer) *pointer = std::forward<U>(value); else emplace(std::forward<U>(value)); return *this; }
  optional& operator=(const optional& other) { if (other) __assign(*other); else reset(); return *this; }
  optional& operator=(optional&& other) { if (other) __assign(std::move(*other)); else reset(); return *this; }
  template <class U> optional& operator=(U&& value) requires(__is_same<decay_t<U>, T>()) { return __assign(std::forward<U>(value)); }
  template <class... A> T& emplace(A&&... values) { reset(); pointer = new T(std::forward<A>(values)...); return *pointer; }
  inline T& operator*() const { return *pointer; }
  inline T* operator->() const { return pointer; }
  inline explicit operator bool() const { return pointer != nullptr; }
  inline bool has_value() const { return pointer != nullptr; }
  T& value() const { if (!pointer) throw bad_optional_access(); return *pointer; }
  template <class U> T value_or(U&& fallback) const { return pointer ? *pointer : T(std::forward<U>(fallback)); }
  void reset() { delete pointer; pointer = nullptr; }
  void swap(optional& other) { __exchange(pointer, other.pointer); }
  friend bool operator==(const optional& a, const optional& b) { return a && b ? *a == *b : !a == !b; }
  friend bool operator<(const optional& a, const optional& b) { return b && (!a || *a < *b); }
  ${writeEach(Object.entries(DERIVED_COMPARISONS), ([operator, result]) => `friend bool operator${operator}(const optional& a, const optional& b) { return ${result}; }`)}
};
template <class T> optional<decay_t<T>> make_optional(T&& value) { return optional<decay_t<T>>(std::forward<T>(value)); }
}
`;
