import { writeEach } from './writeRepeated';

export const BITSET = String.raw`
namespace std {
template <size_t N> class bitset {
  bool bits[N];
  int __check(const char* name, int index) const {
    if (index < 0 || index >= N) __throw_out_of_range("bitset::%s: __position (which is %zu) >= _Nb (which is %zu)", name, size_t(index), N);
    return index;
  }
public:
  bitset(unsigned long long value = 0) { for (int i = 0; i < N && value; i++, value >>= 1) bits[i] = value & 1; }
  explicit bitset(const string& text, int start = 0, int length = -1, char zero = '0', char one = '1') {
    string digits = text.substr(start, length).substr(0, N);
    for (int count = digits.size(), i = 0; i < count; i++) {
      if (digits[i] != zero && digits[i] != one) throw invalid_argument("bitset::_M_copy_from_ptr");
      bits[count - 1 - i] = digits[i] == one;
    }
  }
  template <class C> explicit bitset(const C* text, int length = -1, char zero = '0', char one = '1') : bitset(string(text), 0, length, zero, one) {}
  inline size_t size() const { return N; }
  inline bool& operator[](int index) { return bits[index]; }
  inline bool operator[](int index) const { return bits[index]; }
  bool test(int index) const { return bits[__check("test", index)]; }
  size_t count() const { return std::count(bits, bits + N, true); }
  bool any() const { return count() > 0; }
  bool none() const { return count() == 0; }
  bool all() const { return count() == N; }
  ${writeEach(
    Object.entries({ set: 'true', reset: 'false', flip: '!bits[index]' }),
    ([
      name,
      value,
    ]) => `bitset& ${name}(int index) { __check("${name}", index); bits[index] = ${value}; return *this; }
  bitset& ${name}() { for (int index = 0; index < N; index++) bits[index] = ${value}; return *this; }`,
  )}
  bitset& set(int index, bool value) { bits[__check("set", index)] = value; return *this; }
  string to_string(char zero = '0', char one = '1') const { string digits; for (int i = N - 1; i >= 0; i--) digits += bits[i] ? one : zero; return digits; }
  ${writeEach(
    Object.entries({ ulong: 'unsigned long', ullong: 'unsigned long long' }),
    ([name, type]) => `${type} to_${name}() const {
    ${type} value = 0;
    for (int i = N - 1; i >= 0; i--) { if (bits[i] && i >= 64) throw overflow_error("_Base_bitset::_M_do_to_${name}"); value = value * 2 + bits[i]; }
    return value;
  }`,
  )}
  ${writeEach(
    [...'&|^'],
    (
      operator,
    ) => `bitset& operator${operator}=(const bitset& other) { for (int i = 0; i < N; i++) bits[i] ${operator}= other.bits[i]; return *this; }
  bitset operator${operator}(const bitset& other) const { return bitset(*this) ${operator}= other; }`,
  )}
  ${writeEach(
    Object.entries({ '<<': 'i - count', '>>': 'i + count' }),
    ([
      operator,
      source,
    ]) => `bitset operator${operator}(int count) const { bitset shifted; for (int i = 0; i < N; i++) shifted[i] = ${source} >= 0 && ${source} < N && bits[${source}]; return shifted; }
  bitset& operator${operator}=(int count) { return *this = *this ${operator} count; }`,
  )}
  bitset operator~() const { return bitset(*this).flip(); }
  bool operator==(const bitset& other) const { return std::equal(bits, bits + N, other.bits); }
  bool operator!=(const bitset& other) const { return !(*this == other); }
};
template <size_t N> ostream& operator<<(ostream& stream, const bitset<N>& value) { return stream << value.to_string(); }
template <size_t N> istream& operator>>(istream& stream, bitset<N>& value) {
  string digits;
  if (stream.__begin_value()) while (digits.size() < N && (stream.peek() == '0' || stream.peek() == '1')) digits += stream.get();
  if (digits.empty()) stream.setstate(ios::failbit); else value = bitset<N>(digits);
  return stream;
}
}
`;
