import { writeSequenceMembers } from './sequences';
import { writeConstOverloads, writeContainerOperators } from './writeRepeated';

/** The members that every container of nodes has. Its field `nodes` is a `NodeList`. */
export const NODE_MEMBERS = `inline size_t size() const { return nodes->count; }
  inline bool empty() const { return nodes->count == 0; }
  ${writeConstOverloads(`inline ITERATOR begin() CONST { return ITERATOR(nodes->header->next); }
  inline ITERATOR end() CONST { return ITERATOR(nodes->header); }`)}
  iterator erase(const_iterator position) { __call(nodes, "remove", position.node); __destroy(*position); return iterator(position.node->next); }
  iterator erase(const_iterator first, const_iterator last) { while (first != last) first = erase(first); return iterator(last.node); }`;

export const LISTS = String.raw`
namespace std {
extern struct __node { __node *next, *previous, *left, *right, *alike; };
template <class T> extern struct __node_value { T value; };
extern struct __node_list { __node *header, *root; int count, bucketCount; };
__node_list* __createNodeList();
template <class T> inline T& __get_value(__node* node) { return __as<__node_value<T>>(node).value; }

template <class T> struct __node_iterator {
  typedef remove_const_t<T> value_type;
  __node* node;
  __node_iterator() : node(nullptr) {}
  explicit __node_iterator(__node* position) : node(position) {}
  template <class U> __node_iterator(const __node_iterator<U>& other) requires(__is_same<const U, T>()) : node(other.node) {}
  inline T& operator*() const { return __get_value<T>(node); }
  inline T* operator->() const { return &__get_value<T>(node); }
  inline __node_iterator& operator++() { node = node->next; return *this; }
  inline __node_iterator& operator--() { node = node->previous; return *this; }
  __node_iterator operator++(int) { __node_iterator previous = *this; ++*this; return previous; }
  __node_iterator operator--(int) { __node_iterator previous = *this; --*this; return previous; }
  template <class U> inline bool operator==(const __node_iterator<U>& other) const { return node == other.node; }
  template <class U> inline bool operator!=(const __node_iterator<U>& other) const { return node != other.node; }
};

template <class T, class Allocator = allocator<T>> class list {
  __node_list* nodes = __createNodeList();
public:
  typedef T value_type;
  typedef __node_iterator<T> iterator;
  typedef __node_iterator<const T> const_iterator;
  ${writeSequenceMembers('list')}
  ${NODE_MEMBERS}
  explicit list(int count) { resize(count); }
  list(int count, const T& value) { resize(count, value); }
  template <class It> list(It first, It last) requires(!__is_arithmetic<It>()) { insert(end(), first, last); }
  list(const list& other) : list(other.begin(), other.end()) {}
  list& operator=(const list& other) { return *this = list(other); }
  ${writeConstOverloads(`inline CONST T& front() CONST { return __get_value<T>(nodes->header->next); }
  inline CONST T& back() CONST { return __get_value<T>(nodes->header->previous); }`)}
  template <class... A> inline iterator emplace(const_iterator position, A&&... values) { return iterator(__call<__node*>(nodes, "insert", position.node, T(std::forward<A>(values)...))); }
  template <class... A> inline T& emplace_back(A&&... values) { return *emplace(end(), std::forward<A>(values)...); }
  template <class... A> inline T& emplace_front(A&&... values) { return *emplace(begin(), std::forward<A>(values)...); }
  void push_back(const T& value) { emplace_back(value); }
  void push_back(T&& value) { emplace_back(std::move(value)); }
  void push_front(const T& value) { emplace_front(value); }
  void push_front(T&& value) { emplace_front(std::move(value)); }
  void pop_back() { erase(--end()); }
  void pop_front() { erase(begin()); }
  iterator insert(const_iterator position, const T& value) { return emplace(position, value); }
  iterator insert(const_iterator position, T&& value) { return emplace(position, std::move(value)); }
  iterator insert(const_iterator position, initializer_list<T> values) { return insert(position, values.begin(), values.end()); }
  iterator insert(const_iterator position, int count, const T& value) { __node* before = position.node->previous; for (; count > 0; count--) emplace(position, value); return iterator(before->next); }
  template <class It> iterator insert(const_iterator position, It first, It last) requires(!__is_arithmetic<It>()) {
    __node* before = position.node->previous;
    for (; first != last; ++first) emplace(position, *first);
    return iterator(before->next);
  }
  void clear() { erase(begin(), end()); }
  void resize(int count, const T& value = T()) { while (size() > count) pop_back(); while (size() < count) push_back(value); }
  void swap(list& other) { __exchange(nodes, other.nodes); }
  void splice(const_iterator position, list& other, const_iterator element) {
    if (position == element) return;
    __call(other.nodes, "remove", element.node);
    __call(nodes, "link", element.node, position.node);
  }
  void splice(const_iterator position, list& other, const_iterator first, const_iterator last) { while (first != last) splice(position, other, first++); }
  void splice(const_iterator position, list& other) { splice(position, other, other.begin(), other.end()); }
  void splice(const_iterator position, list&& other) { splice(position, other); }
  template <class P> void remove_if(P test) { for (iterator position = begin(); position != end();) if (test(*position)) position = erase(position); else ++position; }
  void remove(const T& value) { remove_if([&](const T& element) { return element == value; }); }
  template <class P = equal_to<>> void unique(P test = P()) { for (iterator position = begin(); position != end();) if (position != begin() && test(*std::prev(position), *position)) position = erase(position); else ++position; }
  void reverse() { for (iterator position = begin(); position != end();) { iterator element = position++; splice(begin(), *this, element); } }
  template <class C = less<>> void merge(list& other, C is_less = C()) {
    for (iterator position = begin(); !other.empty();) if (position == end() || is_less(other.front(), *position)) splice(position, other, other.begin()); else ++position;
  }
  template <class C = less<>> void sort(C is_less = C()) {
    if (size() < 2) return;
    list second_half;
    second_half.splice(second_half.end(), *this, std::next(begin(), size() / 2), end());
    sort(is_less);
    second_half.sort(is_less);
    merge(second_half, is_less);
  }
};
${writeContainerOperators('template <class T>', 'list<T>')}

template <class T> class forward_list : public list<T> {
public:
  using list<T>::list;
  typedef __node_iterator<T> iterator;
  typedef __node_iterator<const T> const_iterator;
  template <class It> forward_list(It first, It last) requires(!__is_arithmetic<It>()) : list<T>(first, last) {}
  forward_list() {}
  iterator before_begin() { return this->end(); }
  const_iterator cbefore_begin() const { return this->end(); }
  template <class... A> iterator emplace_after(const_iterator position, A&&... values) { return this->emplace(++position, std::forward<A>(values)...); }
  template <class... A> iterator insert_after(const_iterator position, const A&... values) { this->insert(++position, values...); return iterator(position.node->previous); }
  iterator insert_after(const_iterator position, initializer_list<T> values) { return insert_after(position, values.begin(), values.end()); }
  iterator erase_after(const_iterator position) { return this->erase(++position); }
  iterator erase_after(const_iterator position, const_iterator last) { return this->erase(++position, last); }
  void splice_after(const_iterator position, forward_list& other) { this->splice(++position, other); }
  void splice_after(const_iterator position, forward_list& other, const_iterator before) { this->splice(++position, other, ++before); }
  void splice_after(const_iterator position, forward_list& other, const_iterator before, const_iterator last) { this->splice(++position, other, ++before, last); }
};
}
`;
