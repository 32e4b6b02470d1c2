import {
  ITERATION_MEMBERS,
  writeConstOverloads,
  writeContainerOperators,
  writeEach,
} from './writeRepeated';

/** The constructors and assignments that follow from `emplace_back`, `clear` and `swap`. */
export function writeSequenceMembers(name: string): string {
  return `${name}() {}
  ${name}(initializer_list<T> values) : ${name}(values.begin(), values.end()) {}
  ${name}(${name}&& other) { swap(other); }
  ~${name}() requires(__needs_destruction<T>()) { clear(); }
  ${name}& operator=(${name}&& other) { ${name} taken = std::move(other); swap(taken); return *this; }
  ${name}& operator=(initializer_list<T> values) { assign(values); return *this; }
void assign(int count, const T& value) { __assign(${name}(count, value)); }
void assign(initializer_list<T> values) { __assign(${name}(values)); }
template <class It> void assign(It first, It last) requires(!__is_arithmetic<It>()) { __assign(${name}(first, last)); }
void __assign(${name}&& other) { ${name === 'vector' ? 'if (other.size() <= reserved) return __reuse(std::make_move_iterator(other.begin()), other.size());' : ''} *this = std::move(other); }
  ${ITERATION_MEMBERS}`;
}

/** The members of `vector` and `deque` that follow from `operator[]`, `__count`, `__append`, `__shrink` and `__needs_growth`. */
function writeIndexedMembers(rangeMessage: string): string {
  return `inline size_t size() const { return __count(); }
  inline bool empty() const { return __count() == 0; }
  ${writeConstOverloads(`inline CONST T& at(int index) CONST { return (*this)[__check(index)]; }
  inline CONST T& front() CONST { return (*this)[0]; }
  inline CONST T& back() CONST { return (*this)[__count() - 1]; }
  inline ITERATOR begin() CONST { return &(*this)[0]; }
  inline ITERATOR end() CONST { return &(*this)[__count()]; }`)}
  int __check(int index) const {
    if (index < 0 || index >= __count()) __throw_out_of_range("${rangeMessage}", size_t(index), size());
    return index;
  }
  inline void push_back(const T& value) { __append(T(value)); }
  inline void push_back(T&& value) { __append(T(std::move(value))); }
  template <class... A> inline T& emplace_back(A&&... values) { __append(T(std::forward<A>(values)...)); return back(); }
  void __truncate(int count) {
    if constexpr (__needs_destruction<T>()) for (int i = count; i < __count(); i++) __destroy((*this)[i]);
    __shrink(__count() - count);
  }
  void clear() { __truncate(0); }
  void resize(int count) { __prepare(count); while (__count() < count) emplace_back(); __truncate(count); }
  void resize(int count, const T& value) { __prepare(count); while (__count() < count) push_back(value); __truncate(count); }
  T* erase(const T* position) { return erase(position, position + 1); }
  T* erase(const T* first, const T* last) {
    int start = first - begin(), count = last - first;
    if (count > 0) __at<T>(items, __offset() + start + count - 1);
    if constexpr (__is_scalar<T>()) __shiftElementsDown(items, __offset() + start, count);
  else if (count > 0) for (int i = start; i + count < __count(); i++) (*this)[i] = std::move((*this)[i + count]);
  __truncate(__count() - count);
    return begin() + start;
  }
  template <class... A> T* emplace(const T* position, A&&... values) {
  int start = __find_index(position), count = __count();
  if constexpr (__has_observable_lifetime<T>()) if (start < count && !__needs_growth(1)) {
    T element(std::forward<A>(values)...);
    __shift_up(start);
    (*this)[start] = std::move(element);
    return begin() + start;
  }
  return __insert(start, __array(T(std::forward<A>(values)...)));
}
int __find_index(const T* position) const { int index = position - begin(); if (index != __count()) (*this)[index]; return index; }
void __shift_up(int start) { push_back(std::move(back())); for (int i = __count() - 2; i > start; i--) (*this)[i] = std::move((*this)[i - 1]); }
T* __insert(int start, __native added) {
    int added_count = __length(added);
  __prepare(__count() + added_count);
  for (int i = 0; i < added_count; i++) __append(__at<__native>(added, i));
    __rotateElementsUp(items, __offset() + start, added_count);
  return begin() + start;
}
T* insert(const T* position, const T& value) { return emplace(position, value); }
T* insert(const T* position, T&& value) {
  int start = __find_index(position);
  if constexpr (__has_observable_lifetime<T>()) if (start < __count() && !__needs_growth(1)) { __shift_up(start); (*this)[start] = std::move(value); return begin() + start; }
  return emplace(position, std::move(value));
}
T* insert(const T* position, initializer_list<T> values) { return insert(position, values.begin(), values.end()); }
T* insert(const T* position, int count, const T& value) {
  __native added = __array();
  for (__checkArrayLength(count); count > 0; count--) __call(added, "push", T(value));
  return __insert(__find_index(position), added);
}
template <class It> T* insert(const T* position, It first, It last) requires(!__is_arithmetic<It>()) {
  __native added = __array();
  for (; first != last; ++first) __call(added, "push", T(*first));
  return __insert(__find_index(position), added);
}`;
}

const ELEMENT_TYPES = 'typedef T value_type, *iterator; typedef const T* const_iterator;';

export const SEQUENCES = String.raw`
namespace std {
bool __isTypedArray(__native items);
__native __resizeTypedView(__native items, int length);
__native __copyToPlainArray(__native items);
void __shiftElementsDown(__native items, int start, int count);
void __rotateElementsUp(__native items, int start, int count);
// library/typedStorage.ts describes when "items" is a typed array.
template <class T, class Allocator = allocator<T>> class vector {
  __native items = __array();
  int reserved = 0;
  inline int __count() const { return __length(items); }
  inline int __offset() const { return 0; }
  void __prepare(int count) { if (count < 0 || count > reserved) reserve(count < 0 ? count : std::max(count, 2 * __count())); }
  inline bool __needs_growth(int added_count) const { return __count() + added_count > reserved; }
  inline bool __is_typed() const { if constexpr (__has_typed_storage<T>()) return __isTypedArray(items); else return false; }
  void __append(__native element) {
    if (__needs_growth(1)) reserve(std::max(1, 2 * reserved));
    if (!__is_typed()) __call(items, "push", element);
    else items = __resizeTypedView(items, __count() + 1), __at<__native>(items, __count() - 1) = element;
  }
  void __shrink(int removed_count) {
    if (!__is_typed()) __length(items) -= removed_count;
    else if (removed_count > 0) items = removed_count == __count() ? __array() : __resizeTypedView(items, __count() - removed_count);
  }
public:
  ${ELEMENT_TYPES}
  ${writeSequenceMembers('vector')}
  explicit vector(int count) {
    if constexpr (__is_scalar<T>()) *this = vector(count, T()); else resize(count);
  }
  vector(int count, const T& value) {
    reserve(count);
    if constexpr (__has_typed_storage<T>()) { items = __typed_array<T>(count); if (value != 0 || __is_floating<T>()) __call(items, "fill", value); }
    else if constexpr (__is_scalar<T>()) items = __createFilledArray(count, value);
    else resize(count, value);
  }
  template <class It> vector(It first, It last) requires(!__is_arithmetic<It>()) {
    if constexpr (__is_random_access_v<It> || __is_callable<__decrement, It&>()) reserve(std::distance(first, last));
    for (; first != last; ++first) emplace_back(*first);
  }
  vector(const vector& other) : reserved(other.__count()) {
    if constexpr (__is_scalar<T>()) items = __call<__native>(other.items, "slice"); else for (int i = 0; i < reserved; i++) push_back(other[i]);
  }
  vector& operator=(const vector& other) {
    if (other.__count() > reserved) return *this = vector(other);
    __reuse(other.begin(), other.__count());
    return *this;
  }
  template <class It> void __reuse(It source, int count) {
    for (int i = 0; i < count; i++) if (i < __count()) (*this)[i] = source[i]; else push_back(source[i]);
    __truncate(count);
  }
  ${writeConstOverloads(`inline CONST T& operator[](int index) CONST { return __at<T>(items, index); }
  inline CONST T* data() CONST { return begin(); }`)}
  ${writeIndexedMembers('vector::_M_range_check: __n (which is %zu) >= this->size() (which is %zu)')}
  void pop_back() { __destroy(back()); if (empty()) __at<T>(items, -1); if (__is_typed()) __shrink(1); else __call(items, "pop"); }
  size_t max_size() const requires(!__is_same<T, bool>()) { return LONG_MAX / sizeof(T); }
  void flip() requires(__is_same<T, bool>()) { for (int i = 0; i < __count(); i++) (*this)[i] = !(*this)[i]; }
  size_t capacity() const requires(!__is_same<T, bool>()) { return reserved; }
  void shrink_to_fit() { if (reserved > __count()) reserved = 0, reserve(__count()); }
  void swap(vector& other) { __exchange(items, other.items); __exchange(reserved, other.reserved); }
  // Elements stay where they are, unless the program could see that they were not copied or moved.
  void reserve(int count) {
    if (count < 0) throw length_error("cannot create std::vector larger than max_size()");
    if (count <= reserved) return;
    reserved = __checkArrayLength(count);
    if (__is_typed()) items = __copyToPlainArray(items);
    if constexpr (__has_observable_lifetime<T>()) {
      __native previous = items;
      items = __array();
      for (int i = 0; i < __length(previous); i++) {
        if constexpr (__prefers_copy<T>()) push_back(__at<T>(previous, i));
        else push_back(std::move(__at<T>(previous, i))), __destroy(__at<T>(previous, i));
      }
      if constexpr (__prefers_copy<T>()) for (int i = 0; i < __length(previous); i++) __destroy(__at<T>(previous, i));
    }
  }
};
${writeContainerOperators('template <class T>', 'vector<T>')}

__native __forwardElements(__native previous, __native items, int shift);
// The elements are at the end of an array, after "head" unused slots.
template <class T, class Allocator = allocator<T>> class deque {
  __native items = __array();
  int head = 0;
  inline int __count() const { return __length(items) - head; }
  inline int __offset() const { return head; }
  void __prepare(int count) { __checkArrayLength(count); }
  inline bool __needs_growth(int added_count) const { return true; }
  void __shrink(int removed_count) { __length(items) -= removed_count; }
  void __append(__native element) { __checkArrayLength(__call<int>(items, "push", element)); }
  void __prepend(__native element) {
    if (head == 0) head = __count() + 4, items = __forwardElements(items, __call<__native>(__createFilledArray(head, element), "concat", items), head);
    __at<__native>(items, --head) = element;
  }
public:
  ${ELEMENT_TYPES}
  ${writeSequenceMembers('deque')}
  explicit deque(int count) { resize(count); }
  deque(int count, const T& value) { resize(count, value); }
  template <class It> deque(It first, It last) requires(!__is_arithmetic<It>()) { for (; first != last; ++first) emplace_back(*first); }
  deque(const deque& other) : deque(other.begin(), other.end()) {}
  deque& operator=(const deque& other) { return *this = deque(other); }
  ${writeConstOverloads('inline CONST T& operator[](int index) CONST { return __at<T>(items, index < 0 ? index : head + index); }')}
  ${writeIndexedMembers('deque::_M_range_check: __n (which is %zu)>= this->size() (which is %zu)')}
  inline void push_front(const T& value) { __prepend(T(value)); }
  inline void push_front(T&& value) { __prepend(T(std::move(value))); }
  template <class... A> inline T& emplace_front(A&&... values) { __prepend(T(std::forward<A>(values)...)); return front(); }
  void pop_back() { back(); __truncate(__count() - 1); }
  void pop_front() {
    front();
    __destroy(front());
    if (++head > 1024 && head > 2 * __count()) items = __forwardElements(items, __call<__native>(items, "slice", head), -head), head = 0;
  }
  void shrink_to_fit() {}
  void swap(deque& other) { __exchange(items, other.items); __exchange(head, other.head); }
};
${writeContainerOperators('template <class T>', 'deque<T>')}

template <class T, size_t N> struct array {
  T items[N];
  ${ELEMENT_TYPES}
  ${ITERATION_MEMBERS}
  inline size_t size() const { return N; }
  inline size_t max_size() const { return N; }
  inline bool empty() const { return N == 0; }
  ${writeConstOverloads(`inline CONST T& operator[](int index) CONST { return items[index]; }
  CONST T& at(int index) CONST {
    if (index < 0 || index >= N) __throw_out_of_range("array::at: __n (which is %zu) >= _Nm (which is %zu)", size_t(index), N);
    return items[index];
  }
  inline CONST T& front() CONST { return items[0]; }
  inline CONST T& back() CONST { return items[N - 1]; }
  inline CONST T* data() CONST { return items; }
  inline ITERATOR begin() CONST { return items; }
  inline ITERATOR end() CONST { return &items[N]; }`)}
  void fill(const T& value) { std::fill_n(begin(), N, value); }
  void swap(array& other) { std::swap(items, other.items); }
};
${writeContainerOperators('template <class T, size_t N>', 'array<T, N>')}
template <class T, size_t N> struct tuple_size<array<T, N>> : integral_constant<size_t, N> {};
${writeEach(['', 'const'], (qualifier) => `template <size_t I, class T, size_t N> inline ${qualifier} T& get(${qualifier} array<T, N>& values) { return values[I]; }`)}

${writeEach(
  [
    ['stack', 'back'],
    ['queue', 'front'],
  ],
  ([name, end]) => `template <class T, class Container = deque<T>> class ${name} {
protected:
  Container c;
public:
  typedef T value_type;
  typedef size_t size_type;
  typedef Container container_type;
  ${name}() {}
  explicit ${name}(const Container& elements) : c(elements) {}
  explicit ${name}(Container&& elements) : c(std::move(elements)) {}
  inline bool empty() const { return c.empty(); }
  inline size_t size() const { return c.size(); }
  ${writeConstOverloads(
    writeEach(
      name === 'stack'
        ? [['top', 'back']]
        : [
            ['front', 'front'],
            ['back', 'back'],
          ],
      ([member, target]) => `inline CONST T& ${member}() CONST { return c.${target}(); }`,
    ),
  )}
  inline void push(const T& value) { c.push_back(value); }
  inline void push(T&& value) { c.push_back(std::move(value)); }
  template <class... A> inline void emplace(A&&... values) { c.emplace_back(std::forward<A>(values)...); }
  inline void pop() { c.pop_${end}(); }
  void swap(${name}& other) { c.swap(other.c); }
  bool operator==(const ${name}& other) const { return c == other.c; }
  bool operator!=(const ${name}& other) const { return c != other.c; }
  bool operator<(const ${name}& other) const { return c < other.c; }
};
template <class Container> ${name}(Container) -> ${name}<typename Container::value_type, Container>;`,
)}

template <class T, class Container = vector<T>, class Compare = less<T>> class priority_queue {
protected:
  Container c;
  Compare comp;
  void __restore() { int index = c.size() - 1; __sift_up(c.begin(), index, 0, std::move(c[index]), comp); }
public:
  typedef T value_type;
  typedef size_t size_type;
  priority_queue() : comp() {}
  explicit priority_queue(const Compare& is_less, Container elements = Container()) : c(std::move(elements)), comp(is_less) { std::make_heap(c.begin(), c.end(), comp); }
  template <class It> priority_queue(It first, It last, const Compare& is_less = Compare()) : priority_queue(is_less, Container(first, last)) {}
  inline bool empty() const { return c.empty(); }
  inline size_t size() const { return c.size(); }
  inline const T& top() const { return c[0]; }
  inline void push(const T& value) { c.push_back(value); __restore(); }
  inline void push(T&& value) { c.push_back(std::move(value)); __restore(); }
  template <class... A> inline void emplace(A&&... values) { c.emplace_back(std::forward<A>(values)...); __restore(); }
  void pop() { int index = c.size() - 1; if (index > 0) __replace_top(c.begin(), index, index, comp); c.pop_back(); }
  void swap(priority_queue& other) { c.swap(other.c); __exchange(comp, other.comp); }
};
}
`;
