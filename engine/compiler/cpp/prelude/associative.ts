import { NODE_MEMBERS } from './lists';
import {
  ITERATION_MEMBERS,
  writeConstOverloads,
  writeContainerOperators,
  writeEach,
} from './writeRepeated';

interface Variant {
  name: string;
  isOrdered: boolean;
  isMap: boolean;
  isMulti: boolean;
}

const VARIANTS: Variant[] = ['map', 'set', 'multimap', 'multiset'].flatMap((name) =>
  [true, false].map((isOrdered) => ({
    name: isOrdered ? name : `unordered_${name}`,
    isOrdered,
    isMap: name.endsWith('map'),
    isMulti: name.startsWith('multi'),
  })),
);

/** `__find` returns a node or null, and `__add` links an element whose key may be present only in a multi container. */
function writeTreeMembers({ name, isMap, isMulti }: Variant): string {
  return `__node_list* nodes = __createNodeTree();
  Compare is_less = Compare();
  template <bool IsUpper> __node* __bound(const K& key) const {
    __node* bound = nodes->header;
    for (__node* node = nodes->root; node;) if (IsUpper ? __order()(key, __key(node)) : !__order()(__key(node), key)) bound = node, node = node->left; else node = node->right;
    return bound;
  }
  inline Compare& __order() const { return const_cast<Compare&>(is_less); }
  __node* __find(const K& key) const { __node* node = __bound<false>(key); return node != nodes->header && !__order()(key, __key(node)) ? node : nullptr; }
  __node* __add(const K& key, __native element) { return __call<__node*>(nodes, "insert", __bound<${isMulti}>(key), element); }
  inline bool __has_key(__node* node, const K& key) const { return !__order()(key, __key(node)); }
  void __prepare(int count) {}
public:
  explicit ${name}(const Compare& order) : is_less(order) {}
  ${name}(initializer_list<value_type> values, const Compare& order) : is_less(order) { insert(values); }
  template <class It> ${name}(It first, It last, const Compare& order) : is_less(order) { insert(first, last); }
  ${name}(const ${name}& other) : is_less(other.is_less) { for (auto& element : other) __call(nodes, "insert", nodes->header, value_type(element)); }
  ${name}(${name}&& other) : is_less(other.is_less) { __exchange(nodes, other.nodes); }
  Compare key_comp() const { return is_less; }
  auto value_comp() const { return [order = is_less](const value_type& a, const value_type& b) { return order(a${isMap ? '.first' : ''}, b${isMap ? '.first' : ''}); }; }
  void swap(${name}& other) { __exchange(nodes, other.nodes); __exchange(is_less, other.is_less); }
  ${writeConstOverloads(`ITERATOR lower_bound(const K& key) CONST { return ITERATOR(__bound<false>(key)); }
  ITERATOR upper_bound(const K& key) CONST { return ITERATOR(__bound<true>(key)); }
  pair<ITERATOR, ITERATOR> equal_range(const K& key) CONST { return {lower_bound(key), upper_bound(key)}; }`)}`;
}

function writeHashMembers({ name, isMulti }: Variant): string {
  return `__node_list* nodes = __createNodeHashTable(${isMulti});
  Hash hasher = Hash();
  Equal is_equal = Equal();
  static constexpr bool __is_native_key = __is_same<Hash, hash<K>>() && __is_same<Equal, equal_to<K>>() && (is_integral_v<K> || __is_enum<K>() || __is_same<K, string>());
  inline __native __lookup_key(const K& key) const {
    if constexpr (!__is_native_key) return size_t(hasher(key));
    else if constexpr (__is_scalar<K>()) return key;
    else return key.__to_text();
  }
  inline bool __has_key(__node* node, const K& key) const { return is_equal(key, __key(node)); }
  __node* __find(const K& key) const {
    __node* node = __call<__node*>(nodes, "find", __lookup_key(key));
    if constexpr (!__is_native_key) while (node && !__has_key(node, key)) node = node->alike;
    return node;
  }
  __node* __add(const K& key, __native element) { return __call<__node*>(nodes, "add", __lookup_key(key), element, ${isMulti ? '__find(key)' : 'nullptr'}); }
  void __prepare(int count) { if (count > nodes->bucketCount) rehash(count); }
public:
  explicit ${name}(int count, const Hash& hash_key = Hash(), const Equal& test = Equal()) : hasher(hash_key), is_equal(test) { __prepare(count); }
  ${name}(const ${name}& other) : hasher(other.hasher), is_equal(other.is_equal) {
    __call(nodes, "prepareCopy", other.nodes);
    for (auto position = other.begin(); position != other.end(); ++position) __call(nodes, "appendCopy", position.node, value_type(*position));
  }
  ${name}(${name}&& other) : hasher(other.hasher), is_equal(other.is_equal) { swap(other); }
  void swap(${name}& other) { __exchange(nodes, other.nodes); __exchange(hasher, other.hasher); __exchange(is_equal, other.is_equal); }
  explicit ${name}(initializer_list<value_type> values, int count, const Hash& hash_key = Hash(), const Equal& test = Equal()) : ${name}(count, hash_key, test) { insert(values); }
  Hash hash_function() const { return hasher; }
  Equal key_eq() const { return is_equal; }
  float max_load_factor() const { return 1; }
  size_t bucket(const K& key) const { return hasher(key) % bucket_count(); }
  size_t bucket_size(size_t index) const { int total = 0; for (auto position = begin(); position != end(); ++position) total += bucket(__key(position.node)) == index; return total; }
  size_t bucket_count() const { return nodes->bucketCount; }
  float load_factor() const { return float(size()) / bucket_count(); }
  void rehash(int count) { __call(nodes, "rehash", count); }
  void reserve(int count) { rehash(count); }
  ${writeConstOverloads('pair<ITERATOR, ITERATOR> equal_range(const K& key) CONST { return {find(key), std::next(find(key), count(key))}; }')}
  bool operator==(const ${name}& other) const { return size() == other.size() && __is_within(other); }
  bool operator!=(const ${name}& other) const { return !(*this == other); }
  bool __is_within(const ${name}& other) const {
    for (auto position = begin(); position != end(); ++position) {
      auto mine = equal_range(__key(position.node)), theirs = other.equal_range(__key(position.node));
      if (std::count(mine.first, mine.second, *position) != std::count(theirs.first, theirs.second, *position)) return false;
    }
    return true;
  }`;
}

function writeMapMembers({ isOrdered }: Variant): string {
  return `__node* __find_or_add(const K& key) { __node* node = __find(key); return node ? node : __add(key, value_type(__adopted(), key)); }
  __node* __require(const K& key) const { __node* node = __find(key); return node ? node : throw out_of_range("${isOrdered ? 'map' : 'unordered_map'}::at"); }
  
  template <class A, class B> auto insert(pair<A, B>&& value) requires(!__is_same<pair<A, B>, value_type>()) { return emplace(std::move(value)); }
  inline V& operator[](const K& key) { return __get_value<value_type>(__find_or_add(key)).second; }
  ${writeConstOverloads('inline CONST V& at(const K& key) CONST { return __get_value<value_type>(__require(key)).second; }')}
  template <class... A> pair<iterator, bool> try_emplace(const K& key, A&&... values) {
    __node* node = __find(key);
    return {iterator(node ? node : __add(key, value_type(__adopted(), key, std::forward<A>(values)...))), !node};
  }
  template <class U> pair<iterator, bool> insert_or_assign(const K& key, U&& value) {
    auto result = try_emplace(key, std::forward<U>(value));
    if (!result.second) result.first->second = std::forward<U>(value);
    return result;
  }`;
}

function writeContainer(variant: Variant): string {
  const { name, isOrdered, isMap, isMulti } = variant;
  const parameters = `class K${isMap ? ', class V' : ''}, ${isOrdered ? 'class Compare = less<K>' : 'class Hash = hash<K>, class Equal = equal_to<K>'}, class Allocator = allocator<${isMap ? 'pair<const K, V>' : 'K'}>`;
  const getKey = (element: string) => (isMap ? `${element}.first` : element);
  const result = isMulti ? 'iterator' : 'pair<iterator, bool>';
  const position = isMulti ? '' : '.first';
  return `template <${parameters}> class ${name} {
public:
  typedef K key_type;
  ${isMap ? 'typedef V mapped_type; typedef pair<const K, V> value_type; typedef __node_iterator<value_type> iterator;' : 'typedef K value_type; typedef __node_iterator<const K> iterator;'}
  typedef __node_iterator<const value_type> const_iterator;
private:
  static inline const K& __key(__node* node) { return ${getKey('__get_value<value_type>(node)')}; }
  ${result} __insert(__native element) {
    const K& key = ${getKey('__as<value_type>(element)')};
    ${isMulti ? 'return iterator(__add(key, element));' : '__node* node = __find(key); if (node) __destroy(__as<value_type>(element)); return {iterator(node ? node : __add(key, element)), !node};'}
  }
  ${isOrdered ? writeTreeMembers(variant) : writeHashMembers(variant)}
  ${NODE_MEMBERS}
  ${ITERATION_MEMBERS}
  ${name}() {}
  ${name}(initializer_list<value_type> values) : ${name}(values.begin(), values.end()) {}
  template <class It> ${name}(It first, It last) requires(!__is_arithmetic<It>()) { ${isMulti ? '__prepare(std::distance(first, last));' : ''} insert(first, last); }
  ~${name}() requires(__needs_destruction<value_type>()) { clear(); }
  ${name}& operator=(const ${name}& other) { return *this = ${name}(other); }
  ${name}& operator=(${name}&& other) { swap(other); if (this != &other) other.clear(); return *this; }
  ${name}& operator=(initializer_list<value_type> values) { clear(); __prepare(values.size()); insert(values); return *this; }
  struct node_type {
    shared_ptr<value_type> element;
    bool empty() const { return !element; }
    explicit operator bool() const { return !empty(); }
    ${isMap ? 'K& key() const { return const_cast<K&>(element->first); } V& mapped() const { return element->second; }' : 'K& value() const { return *element; }'}
  };
  node_type extract(const_iterator position) { __call(nodes, "remove", position.node); return {shared_ptr<value_type>(&__get_value<value_type>(position.node))}; }
  node_type extract(const K& key) { return count(key) ? extract(find(key)) : node_type(); }
  template <class N> void insert(N&& node) requires(__is_same<N, node_type>()) { if (node) emplace(std::move(*node.element)); node.element.reset(); }
  void merge(${name}& other) { for (auto position = other.begin(); position != other.end();) if (${isMulti} || !count(__key(position.node))) { __call(other.nodes, "remove", position.node); __insert(*position++); } else ++position; }
  void clear() {
    if constexpr (__needs_destruction<value_type>()) for (auto position = ${isOrdered ? 'rbegin(); position != rend()' : 'begin(); position != end()'}; ++position) __destroy(*position);
    __call(nodes, "clear");
  }
  template <class... A> inline ${result} emplace(A&&... values) { return __insert(value_type(std::forward<A>(values)...)); }
  template <class... A> iterator emplace_hint(const_iterator hint, A&&... values) { return emplace(std::forward<A>(values)...)${position}; }
  ${writeEach(
    Object.entries({ 'const value_type&': 'value', 'value_type&&': 'std::move(value)' }),
    ([type, source]) =>
      isMulti
        ? `inline iterator insert(${type} value) { return emplace(${source}); }`
        : `${result} insert(${type} value) { __node* node = __find(${getKey('value')}); return {iterator(node ? node : __add_element(value_type(${source}))), !node}; }`,
  )}
  __node* __add_element(__native element) { return __add(${getKey('__as<value_type>(element)')}, element); }
  iterator insert(const_iterator hint, const value_type& value) { return emplace(value)${position}; }
  void insert(initializer_list<value_type> values) { insert(values.begin(), values.end()); }
  template <class It> void insert(It first, It last) { for (; first != last; ++first) emplace(*first); }
  ${writeConstOverloads('inline ITERATOR find(const K& key) CONST { return ITERATOR(__or_end(__find(key))); }')}
  inline __node* __or_end(__node* node) const { return node ? node : nodes->header; }
  ${isMulti ? 'size_t count(const K& key) const { int total = 0; for (__node* node = __or_end(__find(key)); node != nodes->header && __has_key(node, key); node = node->next) total++; return total; }' : 'inline size_t count(const K& key) const { return __find(key) ? 1 : 0; }'}
  size_t erase(const K& key) { int total = count(key); iterator position = find(key); for (int i = 0; i < total; i++) position = erase(position); return total; }
  ${isMap && !isMulti ? writeMapMembers(variant) : ''}
};
${isOrdered ? writeContainerOperators(`template <class K${isMap ? ', class V' : ''}, class C>`, `${name}<K${isMap ? ', V' : ''}, C>`) : ''}`;
}

export const ASSOCIATIVE = String.raw`
namespace std {
__node_list* __createNodeTree();
__node_list* __createNodeHashTable(bool allows_duplicates);
size_t __hashText(__native text);
size_t __hashFloat64(double value);
size_t __getPointerAddress(__native pointer);

template <class T> struct hash {
  size_t operator()(const T& value) const requires(__is_scalar<T>()) {
    if constexpr (__is_pointer<T>()) return __getPointerAddress(value);
    else if constexpr (__is_floating<T>()) return __hashFloat64(value);
    else return size_t(value);
  }
};
template <> struct hash<string> { size_t operator()(const string& text) const { return __hashText(text.__to_text()); } };
template <> struct hash<type_index> { size_t operator()(const type_index& type) const { return type.hash_code(); } };
template <> struct hash<string_view> { size_t operator()(string_view text) const { return hash<string>()(string(text)); } };

${writeEach(VARIANTS, writeContainer)}
}
`;
