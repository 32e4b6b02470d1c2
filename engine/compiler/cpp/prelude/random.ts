import { writeEach } from './writeRepeated';

/** The generators give the sequences of glibc and libstdc++. */
export const RANDOM = String.raw`
double __getRandom();
struct __additive_generator {
  unsigned history[31];
  int index;
  explicit __additive_generator(unsigned seed) : index(3) {
    history[0] = seed ? seed : 1;
    for (int i = 1; i < 31; i++) history[i] = (16807L * int(history[i - 1]) % 2147483647 + 2147483647) % 2147483647;
    for (int i = 0; i < 310; i++) next();
  }
  int next() { unsigned value = history[index] += history[(index + 28) % 31]; index = (index + 1) % 31; return value >> 1; }
};
__additive_generator __rand_state(1);
int rand() { return __rand_state.next(); }
void srand(unsigned seed) { __rand_state = __additive_generator(seed); }

namespace std {
struct random_device { unsigned operator()() { return __getRandom() * 4294967296.0; } };

class mt19937 {
  unsigned words[624];
  int index;
public:
  typedef unsigned long result_type;
  explicit mt19937(unsigned value = 5489) { seed(value); }
  static inline result_type min() { return 0; }
  static inline result_type max() { return UINT_MAX; }
  void seed(unsigned value = 5489) { words[0] = value; for (int i = 1; i < 624; i++) words[i] = 1812433253U * (words[i - 1] ^ (words[i - 1] >> 30)) + i; index = 0; }
  result_type operator()() {
    unsigned joined = (words[index] & 0x80000000U) | (words[(index + 1) % 624] & 0x7fffffffU);
    unsigned value = words[index] = words[(index + 397) % 624] ^ (joined >> 1) ^ (joined & 1 ? 0x9908b0dfU : 0);
    index = (index + 1) % 624;
    value ^= value >> 11;
    value ^= (value << 7) & 0x9d2c5680U;
    value ^= (value << 15) & 0xefc60000U;
    return value ^ (value >> 18);
  }
};
class default_random_engine {
  unsigned long state;
public:
  typedef unsigned long result_type;
  explicit default_random_engine(unsigned long value = 1) { seed(value); }
  static inline result_type min() { return 1; }
  static inline result_type max() { return 2147483646; }
  void seed(unsigned long value = 1) { state = value % 2147483647 ? value % 2147483647 : 1; }
  result_type operator()() { return state = state * 16807 % 2147483647; }
};

// Returns a number from 0 to "range", inclusive.
template <class G> size_t __draw(G& generator, size_t range) {
  size_t generator_range = G::max() - G::min(), count = range + 1;
  if (range == generator_range) return generator() - G::min();
  for (;;) {
    if (range > generator_range) {
      size_t high = (generator_range + 1) * __draw(generator, range / (generator_range + 1)), value = high + (generator() - G::min());
      if (value <= range && value >= high) return value;
    } else if (generator_range == UINT_MAX) {
      size_t product = generator() * count;
      if (unsigned(product) >= unsigned(-count) % count) return product >> 32;
    } else {
      size_t scale = generator_range / count, value = generator() - G::min();
      if (value < count * scale) return value / scale;
    }
  }
}
template <class T = int> struct uniform_int_distribution {
  T low, high;
  explicit uniform_int_distribution(T minimum = 0, T maximum = numeric_limits<T>::max()) : low(minimum), high(maximum) {}
  template <class G> T operator()(G& generator) const { return low + __draw(generator, size_t(high) - size_t(low)); }
};
template <class T = double> struct uniform_real_distribution {
  T low, high;
  explicit uniform_real_distribution(T minimum = 0, T maximum = 1) : low(minimum), high(maximum) {}
  template <class G> T operator()(G& generator) const {
    T sum = 0, scale = 1;
    for (int i = 0; i < sizeof(T) / 4; i++, scale *= G::max() - G::min() + 1.0) sum += T(generator() - G::min()) * scale;
    return sum / scale * (high - low) + low;
  }
};
template <class It, class G> void shuffle(It first, It last, G&& generator) {
  size_t count = last - first, i = 1;
  bool draws_pairs = count > 0 && (generator.max() - generator.min()) / count >= count;
  for (; i < count && (!draws_pairs || (count - i) % 2); i++) swap(first[i], first[__draw(generator, i)]);
  for (; i < count; i += 2) {
    size_t both = __draw(generator, (i + 1) * (i + 2) - 1);
    swap(first[i], first[both / (i + 2)]);
    swap(first[i + 1], first[both % (i + 2)]);
  }
}
template <class It> void random_shuffle(It first, It last) { for (int i = 1; i < last - first; i++) swap(first[i], first[rand() % (i + 1)]); }

template <size_t N> class bitset {
  bool bits[N];
public:
  bitset(unsigned long long value = 0) { for (int i = 0; i < N && value; i++, value >>= 1) bits[i] = value & 1; }
  explicit bitset(const string& digits) { for (int count = std::min(N, digits.size()), i = 0; i < count; i++) bits[i] = digits[count - 1 - i] == '1'; }
  inline size_t size() const { return N; }
  inline bool& operator[](int index) { return bits[index]; }
  inline bool operator[](int index) const { return bits[index]; }
  bool test(int index) const { return bits[index]; }
  size_t count() const { return std::count(bits, bits + N, true); }
  bool any() const { return count() > 0; }
  bool none() const { return count() == 0; }
  bool all() const { return count() == N; }
  ${writeEach(
    Object.entries({ set: 'true', reset: 'false', flip: '!bits[index]' }),
    ([name, value]) => `bitset& ${name}(int index) { bits[index] = ${value}; return *this; }
  bitset& ${name}() { for (int i = 0; i < N; i++) ${name}(i); return *this; }`,
  )}
  bitset& set(int index, bool value) { bits[index] = value; return *this; }
  string to_string() const { string digits; for (int i = N - 1; i >= 0; i--) digits += bits[i] ? '1' : '0'; return digits; }
  unsigned long long to_ullong() const { unsigned long long value = 0; for (int i = N - 1; i >= 0; i--) value = value * 2 + bits[i]; return value; }
  unsigned long to_ulong() const { return to_ullong(); }
  ${writeEach(
    ['&', '|', '^'],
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
}
`;
