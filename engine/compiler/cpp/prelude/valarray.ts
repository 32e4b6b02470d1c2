import { writeConstOverloads, COMPARISONS, writeEach } from './writeRepeated';

const OPERATORS = [...'+-*/%&|^'];

export const VALARRAY = String.raw`
namespace std {
class slice {
  size_t first, count, step;
public:
  slice(size_t start, size_t size, size_t stride) : first(start), count(size), step(stride) {}
};
template <class T> class valarray {
  vector<T> items;
public:
  typedef T value_type;
  valarray() {}
  explicit valarray(size_t count) : items(count) {}
  valarray(const T& value, size_t count) : items(count, value) {}
  template <class U> valarray(U* values, size_t count) requires(__is_same<const U, const T>()) : items(values, values + count) {}
  valarray(initializer_list<T> values) : items(values) {}
  valarray& operator=(const T& value) { std::fill(items.begin(), items.end(), value); return *this; }
  valarray& operator=(initializer_list<T> values) { items = values; return *this; }
  ${writeConstOverloads('inline CONST T& operator[](int index) CONST { return items[index]; } CONST T* begin() CONST { return items.begin(); } CONST T* end() CONST { return items.end(); }')}
  // The result is a constant, because an assignment to it would not reach this array.
  const valarray operator[](const slice& part) const { valarray result(part.count); for (int i = 0; i < part.count; i++) result[i] = items[part.first + i * part.step]; return result; }
  inline size_t size() const { return items.size(); }
  void resize(size_t count, T value = T()) { items.assign(count, value); }
  void swap(valarray& other) { items.swap(other.items); }
  T sum() const { return std::accumulate(begin() + 1, end(), items[0]); }
  T min() const { return *std::min_element(begin(), end()); }
  T max() const { return *std::max_element(begin(), end()); }
  template <class F> auto apply(F convert) const { valarray<decay_t<decltype(convert(items[0]))>> result(size()); std::transform(begin(), end(), result.begin(), convert); return result; }
  valarray shift(int count) const { valarray result(size()); for (int i = 0; i < size(); i++) if (i + count >= 0 && i + count < size()) result[i] = items[i + count]; return result; }
  valarray cshift(int count) const { valarray result = *this; if (int length = size()) std::rotate(result.begin(), result.begin() + (count % length + length) % length, result.end()); return result; }
  valarray operator-() const { return apply([](const T& item) { return T(-item); }); }
  ${writeEach(
    OPERATORS,
    (
      operator,
    ) => `valarray& operator${operator}=(const valarray& other) { for (int i = 0; i < size(); i++) items[i] ${operator}= other[i]; return *this; }
  valarray& operator${operator}=(const T& value) { return *this ${operator}= valarray(value, size()); }`,
  )}
};
${writeEach([...OPERATORS, ...COMPARISONS], (operator) => {
  const result = `valarray<${OPERATORS.includes(operator) ? 'T' : 'bool'}>`;
  return `template <class T> ${result} operator${operator}(const valarray<T>& a, const valarray<T>& b) { ${result} result(a.size()); for (int i = 0; i < a.size(); i++) result[i] = a[i] ${operator} b[i]; return result; }
template <class T> ${result} operator${operator}(const valarray<T>& a, const typename valarray<T>::value_type& b) { return a ${operator} valarray<T>(b, a.size()); }
template <class T> ${result} operator${operator}(const typename valarray<T>::value_type& a, const valarray<T>& b) { return valarray<T>(a, b.size()) ${operator} b; }`;
})}
${writeEach('abs sqrt exp log log10 sin cos tan tanh'.split(' '), (name) => `template <class T> valarray<T> ${name}(const valarray<T>& values) { return values.apply([](const T& item) { return T(std::${name}(item)); }); }`)}
template <class T> valarray<T> pow(const valarray<T>& values, const typename valarray<T>::value_type& exponent) { return values.apply([&](const T& item) { return T(std::pow(item, exponent)); }); }
}
`;
