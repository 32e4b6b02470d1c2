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
long random() { return rand(); }
void srandom(unsigned seed) { srand(seed); }
long __rand48_state = 0;
void srand48(long seed) { __rand48_state = long(unsigned(seed)) << 16 | 0x330E; }
double drand48() { __rand48_state = (__rand48_state * 0x5DEECE66DUL + 11) % (1UL << 48); return __rand48_state / double(1L << 48); }

namespace std {
struct random_device {
  typedef unsigned result_type;
  static inline unsigned min() { return 0; }
  static inline unsigned max() { return UINT_MAX; }
  unsigned operator()() { return __getRandom() * 4294967296.0; }
};

class mt19937 {
  unsigned words[624];
  int index;
public:
  typedef unsigned long result_type;
  explicit mt19937(unsigned value = 5489) { seed(value); }
  template <class S> explicit mt19937(S& seeds) requires(__is_class<S>() && !__is_same<const S, const mt19937>()) : index(0) { seeds.generate(words, words + 624); }
  void discard(long count) { while (count-- > 0) (*this)(); }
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
template <long Factor> class __lehmer_engine {
  unsigned long state;
public:
  typedef unsigned long result_type;
  explicit __lehmer_engine(unsigned long value = 1) { seed(value); }
  static inline result_type min() { return 1; }
  static inline result_type max() { return 2147483646; }
  void seed(unsigned long value = 1) { state = value % 2147483647 ? value % 2147483647 : 1; }
  void discard(long count) { while (count-- > 0) (*this)(); }
  result_type operator()() { return state = state * Factor % 2147483647; }
};
typedef __lehmer_engine<16807> default_random_engine;

// Returns a number from 0 to "range", inclusive.
template <class G> size_t __draw(G& generator, size_t range) {
  size_t generator_range = G::max() - G::min(), count = range + 1;
  if (range == generator_range) return generator() - G::min();
  for (;;) {
    if (range > generator_range) {
      size_t high = (generator_range + 1) * __draw(generator, range / (generator_range + 1)), value = high + (generator() - G::min());
      if (value <= range && value >= high) return value;
    } else if (generator_range == ULONG_MAX) {
      unsigned __int128 product = (unsigned __int128)generator() * count;
      if (size_t(product) >= -count % count) return product >> 64;
    } else if (generator_range == UINT_MAX) {
      size_t product = generator() * count;
      if (unsigned(product) >= unsigned(-count) % count) return product >> 32;
    } else {
      size_t scale = generator_range / count, value = generator() - G::min();
      if (value < count * scale) return value / scale;
    }
  }
}
template <class T, class G> T __draw_fraction(G& generator) {
  T sum = 0, scale = 1;
  double range = G::max() - G::min() + 1.0;
  constexpr int bit_count = G::max() == ULONG_MAX ? 64 : G::max() == UINT_MAX ? 32 : 30;
  for (int bits = 0; bits < numeric_limits<T>::digits; bits += bit_count, scale *= range) sum += T(generator() - G::min()) * scale;
  return std::min(sum / scale, 1 - numeric_limits<T>::epsilon() / 2);
}
template <class T = int> struct uniform_int_distribution {
  typedef T result_type;
  typedef uniform_int_distribution param_type;
  T min() const { return low; }
  T max() const { return high; }
  void reset() {}
  void param(const param_type& limits) { *this = limits; }
  template <class G> T operator()(G& generator, const param_type& limits) const { return limits(generator); }
  T low, high;
  explicit uniform_int_distribution(T minimum = 0, T maximum = numeric_limits<T>::max()) : low(minimum), high(maximum) {}
  template <class G> T operator()(G& generator) const { return low + __draw(generator, size_t(high) - size_t(low)); }
};
template <class T = double> struct uniform_real_distribution {
  T low, high;
  explicit uniform_real_distribution(T minimum = 0, T maximum = 1) : low(minimum), high(maximum) {}
  T min() const { return low; }
  T max() const { return high; }
  template <class G> T operator()(G& generator) const { return __draw_fraction<T>(generator) * (high - low) + low; }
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

template <class It, class F> void random_shuffle(It first, It last, F&& draw) { for (int i = 1; i < last - first; i++) swap(first[i], first[draw(i + 1)]); }
}
`;

export const MORE_RANDOM = String.raw`
namespace std {
typedef __lehmer_engine<16807> minstd_rand0;
typedef __lehmer_engine<48271> minstd_rand;
template <class T, size_t BitCount, class G> T generate_canonical(G& generator) requires(BitCount >= numeric_limits<T>::digits) { return __draw_fraction<T>(generator); }

class mt19937_64 {
  unsigned long words[312];
  int index;
public:
  typedef unsigned long result_type;
  explicit mt19937_64(result_type value = 5489) { seed(value); }
  static inline result_type min() { return 0; }
  static inline result_type max() { return ULONG_MAX; }
  void seed(result_type value = 5489) { words[0] = value; for (int i = 1; i < 312; i++) words[i] = 6364136223846793005UL * (words[i - 1] ^ (words[i - 1] >> 62)) + i; index = 0; }
  void discard(long count) { while (count-- > 0) (*this)(); }
  result_type operator()() {
    result_type joined = (words[index] & ~0x7fffffffUL) | (words[(index + 1) % 312] & 0x7fffffffUL);
    result_type value = words[index] = words[(index + 156) % 312] ^ (joined >> 1) ^ (joined & 1 ? 0xb5026f5aa96619e9UL : 0);
    index = (index + 1) % 312;
    value ^= (value >> 29) & 0x5555555555555555UL;
    value ^= (value << 17) & 0x71d67fffeda60000UL;
    value ^= (value << 37) & 0xfff7eee000000000UL;
    return value ^ (value >> 43);
  }
};

class seed_seq {
  vector<unsigned> seeds;
public:
  typedef unsigned result_type;
  seed_seq() {}
  template <class T> seed_seq(initializer_list<T> values) : seeds(values.begin(), values.end()) {}
  template <class It> seed_seq(It first, It last) : seeds(first, last) {}
  size_t size() const { return seeds.size(); }
  template <class It> void generate(It first, It last) {
    int n = last - first, count = seeds.size();
    int gap = n >= 623 ? 11 : n >= 68 ? 7 : n >= 39 ? 5 : n >= 7 ? 3 : (n - 1) / 2, p = (n - gap) / 2, q = p + gap, m = std::max(count + 1, n);
    vector<unsigned> words(n, 0x8b8b8b8b);
    for (int k = 0; n > 0 && k < m + n; k++) {
      unsigned current = words[k % n], ahead = words[(k + p) % n], behind = words[(k + n - 1) % n];
      unsigned mixed = k < m ? current ^ ahead ^ behind : current + ahead + behind;
      unsigned a = (k < m ? 1664525U : 1566083941U) * (mixed ^ (mixed >> 27));
      unsigned b = k >= m ? a - k % n : a + (k == 0 ? count : k % n + (k <= count ? seeds[k - 1] : 0));
      if (k < m) words[(k + p) % n] += a, words[(k + q) % n] += b; else words[(k + p) % n] ^= a, words[(k + q) % n] ^= b;
      words[k % n] = b;
    }
    std::copy(words.begin(), words.end(), first);
  }
};

class bernoulli_distribution {
  double probability;
public:
  explicit bernoulli_distribution(double chance = 0.5) : probability(chance) {}
  template <class G> bool operator()(G& generator) const { return __draw_fraction<double>(generator) < probability; }
};
template <class T = double> class exponential_distribution {
  T rate;
public:
  explicit exponential_distribution(T lambda = 1) : rate(lambda) {}
  template <class G> T operator()(G& generator) const { return -std::log(1 - __draw_fraction<T>(generator)) / rate; }
};
// Marsaglia's polar method gives two numbers at a time.
template <class T = double> class normal_distribution {
  T center, spread, saved;
  bool has_saved = false;
public:
  explicit normal_distribution(T mean = 0, T deviation = 1) : center(mean), spread(deviation) {}
  T mean() const { return center; }
  T stddev() const { return spread; }
  template <class G> T operator()(G& generator) {
    if (std::exchange(has_saved, !has_saved)) return saved * spread + center;
    T x, y, square;
    do x = 2 * __draw_fraction<T>(generator) - 1, y = 2 * __draw_fraction<T>(generator) - 1, square = x * x + y * y; while (square > 1 || square == 0);
    T factor = std::sqrt(-2 * std::log(square) / square);
    saved = x * factor;
    return y * factor * spread + center;
  }
};
template <class T = int> class discrete_distribution {
  vector<double> chances, limits;
public:
  template <class It> discrete_distribution(It first, It last) : chances(first, last) {
    double total = std::accumulate(chances.begin(), chances.end(), 0.0);
    for (double& chance : chances) chance /= total;
    std::partial_sum(chances.begin(), chances.end(), std::back_inserter(limits));
    limits.back() = 1;
  }
  discrete_distribution(initializer_list<double> weights) : discrete_distribution(weights.begin(), weights.end()) {}
  vector<double> probabilities() const { return chances; }
  template <class G> T operator()(G& generator) const { return limits.size() < 2 ? 0 : std::lower_bound(limits.begin(), limits.end(), __draw_fraction<double>(generator)) - limits.begin(); }
};
// Selection sampling, which takes two choices from one random number while the generator's range allows that.
template <class It, class Out, class G> Out sample(It first, It last, Out out, long count, G&& generator) {
  long remaining = std::distance(first, last);
  count = std::min(count, remaining);
  auto consider = [&](long choice) { remaining--; if (choice < count) *out = *first, ++out, count--; ++first; };
  if (remaining > 0 && (generator.max() - generator.min()) / remaining >= remaining) while (count > 0 && remaining >= 2) {
    long second_range = remaining - 1, both = __draw(generator, remaining * second_range - 1);
    consider(both / second_range);
    if (count > 0) consider(both % second_range);
  }
  while (count > 0) consider(__draw(generator, remaining - 1));
  return out;
}
}
`;
