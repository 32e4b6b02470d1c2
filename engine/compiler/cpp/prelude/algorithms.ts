import { writeEach } from './writeRepeated';

/** For each set operation, whether it keeps what is only in the first range, only in the second, and in both. */
const SET_OPERATIONS = Object.entries({
  set_union: 'true, true, true',
  set_intersection: 'false, false, true',
  set_difference: 'true, false, false',
  set_symmetric_difference: 'true, true, false',
});

export const ALGORITHMS = String.raw`
namespace std {
template <class T> inline const T& min(const T& a, const T& b) { return b < a ? b : a; }
template <class T> inline const T& max(const T& a, const T& b) { return a < b ? b : a; }
template <class T, class C> inline const T& min(const T& a, const T& b, C is_less) { return is_less(b, a) ? b : a; }
template <class T, class C> inline const T& max(const T& a, const T& b, C is_less) { return is_less(a, b) ? b : a; }
template <class T> inline const T& clamp(const T& value, const T& low, const T& high) { return value < low ? low : high < value ? high : value; }
template <class It, class C = less<>> It min_element(It first, It last, C is_less = C()) { It best = first; if (first != last) while (++first != last) if (is_less(*first, *best)) best = first; return best; }
template <class It, class C = less<>> It max_element(It first, It last, C is_less = C()) { It best = first; if (first != last) while (++first != last) if (is_less(*best, *first)) best = first; return best; }
template <class It, class C = less<>> pair<It, It> minmax_element(It first, It last, C is_less = C()) {
  It largest = first;
  for (It position = first; position != last; ++position) if (!is_less(*position, *largest)) largest = position;
  return pair<It, It>(std::min_element(first, last, is_less), largest);
}
${writeEach(['min', 'max'], (name) => `template <class T, class C = less<>> T ${name}(initializer_list<T> values, C is_less = C()) { return *std::${name}_element(values.begin(), values.end(), is_less); }`)}
template <class T> pair<T, T> minmax(const T& a, const T& b) { return b < a ? pair<T, T>(b, a) : pair<T, T>(a, b); }
template <class T, class C> pair<T, T> minmax(const T& a, const T& b, C is_less) { return is_less(b, a) ? pair<T, T>(b, a) : pair<T, T>(a, b); }
template <class T> pair<T, T> minmax(initializer_list<T> values) { return pair<T, T>(std::min(values), std::max(values)); }

template <class It, class F> F for_each(It first, It last, F visit) { for (; first != last; ++first) visit(*first); return visit; }
template <class It, class T> It find(It first, It last, const T& value) { while (first != last && !(*first == value)) ++first; return first; }
template <class It, class P> It find_if(It first, It last, P test) { while (first != last && !test(*first)) ++first; return first; }
template <class It, class P> It find_if_not(It first, It last, P test) { while (first != last && test(*first)) ++first; return first; }
template <class It, class P> bool all_of(It first, It last, P test) { return std::find_if_not(first, last, test) == last; }
template <class It, class P> bool any_of(It first, It last, P test) { return std::find_if(first, last, test) != last; }
template <class It, class P> bool none_of(It first, It last, P test) { return std::find_if(first, last, test) == last; }
template <class It, class P> long count_if(It first, It last, P test) { int total = 0; for (; first != last; ++first) if (test(*first)) total++; return total; }
template <class It, class T> long count(It first, It last, const T& value) { int total = 0; for (; first != last; ++first) if (*first == value) total++; return total; }
template <class It, class P = equal_to<>> It adjacent_find(It first, It last, P test = P()) {
  if (first != last) for (It following = first; ++following != last; ++first) if (test(*first, *following)) return first;
  return last;
}
template <class A, class B> A find_first_of(A first, A last, B choices, B choices_end) { while (first != last && std::find(choices, choices_end, *first) == choices_end) ++first; return first; }
template <class A, class B, class P = equal_to<>> pair<A, B> mismatch(A first, A last, B other, P test = P()) { while (first != last && test(*first, *other)) ++first, ++other; return pair<A, B>(first, other); }
template <class A, class B> pair<A, B> mismatch(A first, A last, B other, B other_end) { while (first != last && other != other_end && *first == *other) ++first, ++other; return pair<A, B>(first, other); }
template <class A, class B, class P = equal_to<>> bool equal(A first, A last, B other, P test = P()) { for (; first != last; ++first, ++other) if (!test(*first, *other)) return false; return true; }
template <class A, class B, class P = equal_to<>> bool equal(A first, A last, B other, B other_end, P test = P()) { return std::distance(first, last) == std::distance(other, other_end) && std::equal(first, last, other, test); }
template <class A, class B, class P = equal_to<>> A search(A first, A last, B pattern, B pattern_end, P test = P()) {
  for (int count = std::distance(first, last) - std::distance(pattern, pattern_end); count >= 0; count--, ++first) if (std::equal(first, std::next(first, std::distance(pattern, pattern_end)), pattern, test)) return first;
  return last;
}
template <class A, class B, class C = less<>> bool lexicographical_compare(A first, A last, B other, B other_end, C is_less = C()) {
  for (; first != last && other != other_end; ++first, ++other) {
    if (is_less(*first, *other)) return true;
    if (is_less(*other, *first)) return false;
  }
  return other != other_end;
}
template <class A, class B> bool is_permutation(A first, A last, B other) {
  B other_end = std::next(other, std::distance(first, last));
  for (A position = first; position != last; ++position) if (std::count(first, last, *position) != std::count(other, other_end, *position)) return false;
  return true;
}

template <class It, class Out> Out copy(It first, It last, Out out) { for (; first != last; ++first, ++out) *out = *first; return out; }
template <class It, class Out> Out move(It first, It last, Out out) { for (; first != last; ++first, ++out) *out = std::move(*first); return out; }
template <class It, class Out> Out copy_n(It first, int count, Out out) { for (; count > 0; count--, ++first, ++out) *out = *first; return out; }
template <class It, class Out> Out copy_backward(It first, It last, Out out) { while (first != last) *--out = *--last; return out; }
template <class It, class Out> Out move_backward(It first, It last, Out out) { while (first != last) *--out = std::move(*--last); return out; }
template <class It, class Out, class P> Out copy_if(It first, It last, Out out, P test) { for (; first != last; ++first) if (test(*first)) *out = *first, ++out; return out; }
template <class It, class Out, class P> Out remove_copy_if(It first, It last, Out out, P test) { for (; first != last; ++first) if (!test(*first)) *out = *first, ++out; return out; }
template <class It, class Out, class T> Out remove_copy(It first, It last, Out out, const T& value) { return std::copy_if(first, last, out, [&](auto& item) { return !(item == value); }); }
template <class It, class Out, class T> Out replace_copy(It first, It last, Out out, const T& old_value, const T& new_value) { for (; first != last; ++first, ++out) *out = *first == old_value ? new_value : *first; return out; }
template <class It, class Out, class P = equal_to<>> Out unique_copy(It first, It last, Out out, P test = P()) {
  if (first == last) return out;
  __element_t<It> kept = *first;
  for (*out = kept; ++first != last;) if (!test(kept, *first)) *++out = kept = *first;
  return ++out;
}
template <class It, class Out> Out rotate_copy(It first, It middle, It last, Out out) { return std::copy(first, middle, std::copy(middle, last, out)); }
template <class It, class Out> Out reverse_copy(It first, It last, Out out) { for (; first != last; ++out) *out = *--last; return out; }
template <class It, class T> It fill_n(It first, int count, const T& value) {
  if constexpr (__is_pointer<It>()) { for (int i = 0; i < count; i++) first[i] = value; return first + count; }
  else { for (; count > 0; count--, ++first) *first = value; return first; }
}
template <class It, class T> void fill(It first, It last, const T& value) { std::fill_n(first, std::distance(first, last), value); }
template <class It, class F> void generate(It first, It last, F create) { for (; first != last; ++first) *first = create(); }
template <class It, class F> It generate_n(It first, int count, F create) { for (; count > 0; count--, ++first) *first = create(); return first; }
template <class It, class Out, class F> Out transform(It first, It last, Out out, F convert) { for (; first != last; ++first, ++out) *out = convert(*first); return out; }
template <class A, class B, class Out, class F> Out transform(A first, A last, B other, Out out, F combine) { for (; first != last; ++first, ++other, ++out) *out = combine(*first, *other); return out; }
template <class It, class T> void replace(It first, It last, const T& old_value, const T& new_value) { for (; first != last; ++first) if (*first == old_value) *first = new_value; }
template <class It, class P, class T> void replace_if(It first, It last, P test, const T& new_value) { for (; first != last; ++first) if (test(*first)) *first = new_value; }
template <class It, class P> It remove_if(It first, It last, P test) {
  It out = first = std::find_if(first, last, test);
  if (first != last) while (++first != last) if (!test(*first)) *out = std::move(*first), ++out;
  return out;
}
template <class It, class T> It remove(It first, It last, const T& value) { return std::remove_if(first, last, [&](const auto& item) { return item == value; }); }
template <class It, class P = equal_to<>> It unique(It first, It last, P test = P()) {
  It out = first = std::adjacent_find(first, last, test);
  if (first == last) return last;
  ++first;
  while (++first != last) if (!test(*out, *first)) *++out = std::move(*first);
  return ++out;
}
template <class A, class B> inline void iter_swap(A first, B second) { swap(*first, *second); }
template <class A, class B> B swap_ranges(A first, A last, B other) { for (; first != last; ++first, ++other) swap(*first, *other); return other; }
template <class It> void reverse(It first, It last) {
  if constexpr (__is_pointer<It>()) for (int i = 0, j = last - first - 1; i < j; i++, j--) swap(first[i], first[j]);
  else for (; first != last && first != --last; ++first) swap(*first, *last);
}
template <class It> It rotate(It first, It middle, It last) { std::reverse(first, middle); std::reverse(middle, last); std::reverse(first, last); return std::next(first, std::distance(middle, last)); }
template <class It, class P> It partition(It first, It last, P test) {
  for (;; ++first) {
    first = std::find_if_not(first, last, test);
    if (first == last) return first;
    do if (first == --last) return first; while (!test(*last));
    swap(*first, *last);
  }
}
template <class It, class P> bool is_partitioned(It first, It last, P test) { return std::none_of(std::find_if_not(first, last, test), last, test); }
template <class It, class P> It partition_point(It first, It last, P test) {
  for (int count = std::distance(first, last); count > 0;) {
    int half = count / 2;
    It middle = std::next(first, half);
    if (test(*middle)) first = ++middle, count -= half + 1; else count = half;
  }
  return first;
}
template <class It, class T, class C = less<>> It lower_bound(It first, It last, const T& value, C is_less = C()) { return std::partition_point(first, last, [&](auto& item) { return is_less(item, value); }); }
template <class It, class T, class C = less<>> It upper_bound(It first, It last, const T& value, C is_less = C()) { return std::partition_point(first, last, [&](auto& item) { return !is_less(value, item); }); }
template <class It, class T, class C = less<>> pair<It, It> equal_range(It first, It last, const T& value, C is_less = C()) { return pair<It, It>(std::lower_bound(first, last, value, is_less), std::upper_bound(first, last, value, is_less)); }
template <class It, class T, class C = less<>> bool binary_search(It first, It last, const T& value, C is_less = C()) { first = std::lower_bound(first, last, value, is_less); return first != last && !is_less(value, *first); }
template <class It, class C = less<>> It is_sorted_until(It first, It last, C is_less = C()) { first = std::adjacent_find(first, last, [&](auto& a, auto& b) { return is_less(b, a); }); return first == last ? last : ++first; }
template <class It, class C = less<>> bool is_sorted(It first, It last, C is_less = C()) { return std::is_sorted_until(first, last, is_less) == last; }
template <class A, class B, class Out, class C = less<>> Out merge(A first, A last, B other, B other_end, Out out, C is_less = C()) {
  for (; first != last && other != other_end; ++out) if (is_less(*other, *first)) *out = *other, ++other; else *out = *first, ++first;
  return std::copy(other, other_end, std::copy(first, last, out));
}
template <bool KeepsFirst, bool KeepsOther, bool KeepsCommon, class A, class B, class Out, class C> Out __combine_sets(A first, A last, B other, B other_end, Out out, C is_less) {
  while (first != last || other != other_end) {
    if (other == other_end || (first != last && is_less(*first, *other))) { if (KeepsFirst) *out = *first, ++out; ++first; }
    else if (first == last || is_less(*other, *first)) { if (KeepsOther) *out = *other, ++out; ++other; }
    else { if (KeepsCommon) *out = *first, ++out; ++first, ++other; }
  }
  return out;
}
${writeEach(SET_OPERATIONS, ([name, flags]) => `template <class A, class B, class Out, class C = less<>> Out ${name}(A first, A last, B other, B other_end, Out out, C is_less = C()) { return __combine_sets<${flags}>(first, last, other, other_end, out, is_less); }`)}
template <class A, class B, class C = less<>> bool includes(A first, A last, B other, B other_end, C is_less = C()) {
  for (; other != other_end; ++first) {
    if (first == last || is_less(*other, *first)) return false;
    if (!is_less(*first, *other)) ++other;
  }
  return true;
}
template <class It, class C = less<>> bool next_permutation(It first, It last, C is_less = C()) {
  int count = last - first, i = count - 2, j = count - 1;
  while (i >= 0 && !is_less(first[i], first[i + 1])) i--;
  if (i >= 0) { while (!is_less(first[i], first[j])) j--; swap(first[i], first[j]); }
  if (count > 0) std::reverse(first + (i + 1), last);
  return i >= 0;
}
template <class It, class C = less<>> bool prev_permutation(It first, It last, C is_less = C()) { return std::next_permutation(first, last, [&](auto& a, auto& b) { return is_less(b, a); }); }

${writeEach(['accumulate', 'reduce'], (name) => `template <class It, class T, class F = plus<>> T ${name}(It first, It last, T total, F combine = F()) { for (; first != last; ++first) total = combine(total, *first); return total; }`)}
template <class It> auto reduce(It first, It last) { return std::accumulate(first, last, __element_t<It>()); }
template <class A, class B, class T, class F = plus<>, class G = multiplies<>> T inner_product(A first, A last, B other, T total, F add = F(), G multiply = G()) { for (; first != last; ++first, ++other) total = add(total, multiply(*first, *other)); return total; }
template <class It, class T> void iota(It first, It last, T value) { for (; first != last; ++first, ++value) *first = value; }
template <class It, class Out, class F = plus<>> Out partial_sum(It first, It last, Out out, F combine = F()) {
  if (first == last) return out;
  for (__element_t<It> total = *first;; total = combine(total, *first)) { *out = total; ++out; if (++first == last) return out; }
}
template <class It, class Out, class F = minus<>> Out adjacent_difference(It first, It last, Out out, F combine = F()) {
  if (first == last) return out;
  __element_t<It> previous = *first;
  for (*out = previous; ++first != last;) { __element_t<It> current = *first; *++out = combine(current, previous); previous = current; }
  return ++out;
}
template <class T> T __gcd(T a, T b) { while (b != 0) { T rest = a % b; a = b; b = rest; } return a; }
template <class A, class B> common_type_t<A, B> gcd(A a, B b) { return __gcd<common_type_t<A, B>>(a < 0 ? -a : a, b < 0 ? -b : b); }
template <class A, class B> common_type_t<A, B> lcm(A a, B b) { return a == 0 || b == 0 ? 0 : (a < 0 ? -a : a) / std::gcd(a, b) * (b < 0 ? -b : b); }
template <class It, class F> It for_each_n(It first, int count, F visit) { for (; count > 0; count--, ++first) visit(*first); return first; }
template <class A, class B, class P = equal_to<>> A find_end(A first, A last, B pattern, B pattern_end, P test = P()) {
  A found = last;
  for (; pattern != pattern_end && (first = std::search(first, last, pattern, pattern_end, test)) != last; ++first) found = first;
  return found;
}
template <class It, class T, class P = equal_to<>> It search_n(It first, It last, int count, const T& value, P test = P()) {
  It start = first;
  for (int length = 0; length < count;) {
    if (first == last) return last;
    if (test(*first, value)) length++, ++first; else length = 0, start = ++first;
  }
  return start;
}
template <class A, class B> bool is_permutation(A first, A last, B other, B other_end) { return std::distance(first, last) == std::distance(other, other_end) && std::is_permutation(first, last, other); }
template <class It, class Out, class P, class T> Out replace_copy_if(It first, It last, Out out, P test, const T& new_value) { for (; first != last; ++first, ++out) if (test(*first)) *out = new_value; else *out = *first; return out; }
template <class It, class A, class B, class P> pair<A, B> partition_copy(It first, It last, A accepted, B rejected, P test) {
  for (; first != last; ++first) if (test(*first)) *accepted = *first, ++accepted; else *rejected = *first, ++rejected;
  return pair<A, B>(accepted, rejected);
}
template <class It, class Out, class F = plus<>> Out inclusive_scan(It first, It last, Out out, F combine = F()) { return std::partial_sum(first, last, out, combine); }
template <class It, class Out, class T, class F = plus<>> Out exclusive_scan(It first, It last, Out out, T total, F combine = F()) {
  for (; first != last; ++first, ++out) { T previous = total; total = combine(total, *first); *out = previous; }
  return out;
}
template <class It, class T, class F, class G> T transform_reduce(It first, It last, T total, F combine, G convert) { for (; first != last; ++first) total = combine(total, convert(*first)); return total; }
template <class A, class B, class T, class F = plus<>, class G = multiplies<>> T transform_reduce(A first, A last, B other, T total, F add = F(), G multiply = G()) requires(__is_callable<__dereference, B&>()) { return std::inner_product(first, last, other, total, add, multiply); }
}
`;
