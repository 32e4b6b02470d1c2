import { writeEach } from './writeRepeated';

export const ITERATORS = String.raw`
namespace std {
struct output_iterator_tag {};
struct input_iterator_tag {};
struct forward_iterator_tag : input_iterator_tag {};
struct bidirectional_iterator_tag : forward_iterator_tag {};
struct random_access_iterator_tag : bidirectional_iterator_tag {};
template <class Category, class T, class Distance = long, class Pointer = T*, class Reference = T&> struct iterator {
  typedef Category iterator_category;
  typedef T value_type;
  typedef Distance difference_type;
  typedef Pointer pointer;
  typedef Reference reference;
};
struct __decrement { template <class It> auto operator()(It& position) const -> decltype(--position); };
struct __dereference { template <class It> auto operator()(It& position) const -> decltype(*position); };
template <class It> using __element_t = decay_t<decltype(*declval<It&>())>;
template <class It> constexpr bool __is_random_access_v = __is_callable<minus<>, It, It>();
template <class It> using __category_t = conditional_t<__is_random_access_v<It>, random_access_iterator_tag, conditional_t<__is_callable<__decrement, It&>(), bidirectional_iterator_tag, forward_iterator_tag>>;
template <class It> struct iterator_traits : iterator<__category_t<It>, __element_t<It>, long, remove_reference_t<decltype(*declval<It&>())>*, decltype(*declval<It&>())> {};
template <class T> struct allocator {};

template <class It> long distance(It first, It last) {
  if constexpr (__is_random_access_v<It>) return last - first;
  else { int count = 0; for (; first != last; ++first) count++; return count; }
}
template <class It> It next(It position, int count = 1) {
  if constexpr (__is_random_access_v<It>) return position + count;
  else {
    for (; count > 0; count--) ++position;
    if constexpr (__is_callable<__decrement, It&>()) for (; count < 0; count++) --position;
    return position;
  }
}
template <class It> It prev(It position, int count = 1) { return std::next(position, -count); }
template <class It> inline void advance(It& position, int count) { position = std::next(position, count); }

template <class It> class reverse_iterator {
  It current;
public:
  reverse_iterator() : current() {}
  explicit reverse_iterator(It position) : current(position) {}
  template <class Other> reverse_iterator(const reverse_iterator<Other>& other) : current(other.current) {}
  It base() const { return current; }
  typedef __element_t<It> value_type;
  decltype(auto) operator*() const { It previous = current; return *--previous; }
  auto operator->() const { return &**this; }
  inline auto& operator[](int offset) const { return current[-offset - 1]; }
  ${writeEach(
    Object.entries({ '++': '--', '--': '++' }),
    ([
      operator,
      opposite,
    ]) => `reverse_iterator& operator${operator}() { ${opposite}current; return *this; }
  reverse_iterator operator${operator}(int) { return reverse_iterator(current${opposite}); }`,
  )}
  ${writeEach(
    Object.entries({ '+': '-', '-': '+' }),
    ([
      operator,
      opposite,
    ]) => `reverse_iterator operator${operator}(int offset) const { return reverse_iterator(current ${opposite} offset); }
  reverse_iterator& operator${operator}=(int offset) { current ${opposite}= offset; return *this; }`,
  )}
  long operator-(const reverse_iterator& other) const requires(__is_random_access_v<It>) { return other.current - current; }
  ${writeEach(['==', '!=', '<', '>', '<=', '>='], (operator) => `template <class Other> bool operator${operator}(const reverse_iterator<Other>& other) const { return other.current ${operator} current; }`)}
};
template <class It> reverse_iterator<It> make_reverse_iterator(It position) { return reverse_iterator<It>(position); }

${writeEach(['begin', 'end', 'cbegin', 'cend', 'rbegin', 'rend', 'crbegin', 'crend', 'size', 'empty', 'data'], (name) => `template <class C> inline auto ${name}(C&& container) -> decltype(container.${name}()) { return container.${name}(); }`)}
${writeEach(
  ['', 'c'],
  (
    prefix,
  ) => `template <class T, size_t N> inline T* ${prefix}begin(T (&items)[N]) { return items; }
template <class T, size_t N> inline T* ${prefix}end(T (&items)[N]) { return &items[N]; }`,
)}
template <class T, size_t N> reverse_iterator<T*> rbegin(T (&items)[N]) { return reverse_iterator<T*>(&items[N]); }
template <class T, size_t N> reverse_iterator<T*> rend(T (&items)[N]) { return reverse_iterator<T*>(items); }
template <class T, size_t N> inline size_t size(T (&items)[N]) { return N; }
template <class T, size_t N> inline bool empty(T (&items)[N]) { return false; }
template <class T, size_t N> inline T* data(T (&items)[N]) { return items; }

template <class It> struct move_iterator {
  It current;
  explicit move_iterator(It position) : current(position) {}
  It base() const { return current; }
  decltype(auto) operator*() const { return std::move(*current); }
  inline auto&& operator[](int offset) const { return std::move(current[offset]); }
  move_iterator& operator++() { ++current; return *this; }
  long operator-(const move_iterator& other) const requires(__is_random_access_v<It>) { return current - other.current; }
  bool operator==(const move_iterator& other) const { return current == other.current; }
  bool operator!=(const move_iterator& other) const { return current != other.current; }
};
template <class It> move_iterator<It> make_move_iterator(It position) { return move_iterator<It>(position); }

template <class Self> struct __output_iterator {
  inline Self& operator*() { return static_cast<Self&>(*this); }
  inline Self& operator++() { return **this; }
  inline Self& operator++(int) { return **this; }
};
${writeEach(
  ['back', 'front'],
  (
    end,
  ) => `template <class C> struct ${end}_insert_iterator : __output_iterator<${end}_insert_iterator<C>> {
  C* container;
  explicit ${end}_insert_iterator(C& target) : container(&target) {}
  void operator=(const typename C::value_type& value) { container->push_${end}(value); }
  void operator=(typename C::value_type&& value) { container->push_${end}(std::move(value)); }
};
template <class C> ${end}_insert_iterator<C> ${end}_inserter(C& container) { return ${end}_insert_iterator<C>(container); }`,
)}
template <class C> struct insert_iterator : __output_iterator<insert_iterator<C>> {
  C* container;
  typename C::iterator position;
  insert_iterator(C& target, typename C::iterator start) : container(&target), position(start) {}
  void operator=(const typename C::value_type& value) { position = container->insert(position, value); ++position; }
};
template <class C> insert_iterator<C> inserter(C& container, typename C::iterator position) { return insert_iterator<C>(container, position); }
}
`;
