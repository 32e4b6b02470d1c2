import { writeEach } from './writeRepeated';

/** A program has one thread, so a lock is always free. */
export const SYNCHRONIZATION = String.raw`
namespace std {
${writeEach(['mutex', 'recursive_mutex'], (name) => `struct ${name} { void lock() {} void unlock() {} };`)}
${writeEach(
  ['lock_guard', 'unique_lock', 'scoped_lock'],
  (name) => `template <class M> class ${name} {
  M& held;
public:
  explicit ${name}(M& target) : held(target) { held.lock(); }
  ~${name}() { held.unlock(); }
};`,
)}
struct once_flag { bool __is_set = false; };
template <class F, class... A> void call_once(once_flag& flag, F&& callee, A&&... values) { if (!flag.__is_set) callee(std::forward<A>(values)...), flag.__is_set = true; }
template <class T> class atomic {
  T value;
public:
  atomic(T initial = T()) : value(initial) {}
  atomic(const atomic&) = delete;
  operator T() const { return value; }
  T operator=(T other) { return value = other; }
  T load() const { return value; }
  void store(T other) { value = other; }
  T exchange(T other) { return std::exchange(value, other); }
  ${writeEach(
    Object.entries({ add: '+', sub: '-' }),
    ([name, operator]) => `T fetch_${name}(T amount) { return exchange(value ${operator} amount); }
  T operator${operator}=(T amount) { return value ${operator}= amount; }
  T operator${operator}${operator}() { return ${operator}${operator}value; }
  T operator${operator}${operator}(int) { return value${operator}${operator}; }`,
  )}
};
}
`;

const PARALLEL_ALGORITHMS =
  'all_of any_of copy count count_if fill find find_if for_each max_element min_element reduce sort stable_sort transform transform_reduce';

/** Every execution policy runs an algorithm in sequence. */
export const EXECUTION_POLICIES = String.raw`
namespace std {
namespace execution { struct __policy {}; const __policy seq, par, par_unseq; }
${writeEach(PARALLEL_ALGORITHMS.split(' '), (name) => `template <class It, class... A> auto ${name}(const execution::__policy& policy, It first, It last, A... values) { return std::${name}(first, last, values...); }`)}
}
`;
