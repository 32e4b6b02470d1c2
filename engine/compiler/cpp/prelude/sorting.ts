/** These algorithms make the same choices as libstdc++'s, so equal elements end in the same order. */
export const SORTING = String.raw`
namespace std {
template <class It, class T, class C> void __sift_up(It items, int hole, int top, T value, C& is_less) {
  for (int parent = (hole - 1) / 2; hole > top && is_less(items[parent], value); hole = parent, parent = (hole - 1) / 2) items[hole] = std::move(items[parent]);
  items[hole] = std::move(value);
}
template <class It, class T, class C> void __sift_down(It items, int top, int count, T value, C& is_less) {
  int hole = top;
  for (int child = 2 * hole + 2; child <= count; hole = child, child = 2 * hole + 2) {
    if (child == count || is_less(items[child], items[child - 1])) child--;
    items[hole] = std::move(items[child]);
  }
  __sift_up(items, hole, top, std::move(value), is_less);
}
template <class It, class C> void __replace_top(It items, int count, int index, C& is_less) {
  auto value = std::move(items[index]);
  items[index] = std::move(items[0]);
  __sift_down(items, 0, count, std::move(value), is_less);
}
template <class It, class C = less<>> void push_heap(It first, It last, C is_less = C()) { int index = last - first - 1; __sift_up(first, index, 0, std::move(first[index]), is_less); }
template <class It, class C = less<>> void pop_heap(It first, It last, C is_less = C()) { int index = last - first - 1; if (index > 0) __replace_top(first, index, index, is_less); }
template <class It, class C = less<>> void make_heap(It first, It last, C is_less = C()) { for (int count = last - first, i = count / 2 - 1; i >= 0; i--) __sift_down(first, i, count, std::move(first[i]), is_less); }
template <class It, class C = less<>> void sort_heap(It first, It last, C is_less = C()) { for (int i = last - first - 1; i > 0; i--) __replace_top(first, i, i, is_less); }
template <class It, class C = less<>> It is_heap_until(It first, It last, C is_less = C()) { for (int i = 1; i < last - first; i++) if (is_less(first[(i - 1) / 2], first[i])) return first + i; return last; }
template <class It, class C = less<>> bool is_heap(It first, It last, C is_less = C()) { return std::is_heap_until(first, last, is_less) == last; }
template <class It, class Out, class C = less<>> Out partial_sort_copy(It first, It last, Out out, Out out_end, C is_less = C()) {
  int count = 0;
  for (; first != last && count < out_end - out; ++first) out[count++] = *first;
  std::make_heap(out, out + count, is_less);
  for (; count > 0 && first != last; ++first) if (is_less(*first, out[0])) __sift_down(out, 0, count, __element_t<It>(*first), is_less);
  std::sort_heap(out, out + count, is_less);
  return out + count;
}
template <class It, class C = less<>> void partial_sort(It first, It middle, It last, C is_less = C()) {
  std::make_heap(first, middle, is_less);
  for (int count = middle - first, total = last - first, i = count; i < total; i++) if (is_less(first[i], first[0])) __replace_top(first, count, i, is_less);
  std::sort_heap(first, middle, is_less);
}

template <class It, class C> void __insertion_sort(It items, int start, int end, C& is_less) {
  for (int i = start + 1; i < end; i++) {
    bool is_smallest = i - start < 16 && is_less(items[i], items[start]);
    auto value = std::move(items[i]);
    int hole = i;
    for (; is_smallest ? hole > start : is_less(value, items[hole - 1]); hole--) items[hole] = std::move(items[hole - 1]);
    items[hole] = std::move(value);
  }
}
template <class It, class C> int __partition_by_median(It items, int start, int end, C& is_less) {
  int a = start + 1, b = start + (end - start) / 2, c = end - 1;
  int median = is_less(items[a], items[b]) ? (is_less(items[b], items[c]) ? b : is_less(items[a], items[c]) ? c : a) : is_less(items[a], items[c]) ? a : is_less(items[b], items[c]) ? c : b;
  swap(items[start], items[median]);
  for (int low = start + 1, high = end;; low++) {
    while (is_less(items[low], items[start])) low++;
    do high--; while (is_less(items[start], items[high]));
    if (low >= high) return low;
    swap(items[low], items[high]);
  }
}
template <class It, class C> void __sort_roughly(It items, int start, int end, int depth, C& is_less) {
  while (end - start > 16) {
    if (depth-- == 0) return std::partial_sort(items + start, items + end, items + end, is_less);
    int cut = __partition_by_median(items, start, end, is_less);
    __sort_roughly(items, cut, end, depth, is_less);
    end = cut;
  }
}
void __sortIntegers(__native first, int count, bool is_descending);
template <class It, class C = less<>> void sort(It first, It last, C is_less = C()) {
  int count = last - first;
  // Equal integers cannot be told apart, so a faster sort gives the same result.
  constexpr bool is_descending = __is_same<C, greater<>>() || __is_same<C, greater<int>>();
  if constexpr (__is_same<It, int*>() && (is_descending || __is_same<C, less<>>())) if (count > 16) return __sortIntegers(first, count, is_descending);
  __sort_roughly(first, 0, count, 2 * (31 - __clz32(count)), is_less);
  __insertion_sort(first, 0, count, is_less);
}
template <class It, class C = less<>> void nth_element(It first, It nth, It last, C is_less = C()) {
  int start = 0, end = last - first, index = nth - first;
  if (index == end) return;
  while (end - start > 3) {
    int cut = __partition_by_median(first, start, end, is_less);
    if (cut <= index) start = cut; else end = cut;
  }
  __insertion_sort(first, start, end, is_less);
}
template <class It, class C> void __merge_in_place(It first, It middle, It last, C& is_less) {
  vector<__element_t<It>> left;
  for (It position = first; position != middle; ++position) left.push_back(std::move(*position));
  for (int i = 0; i < left.size(); ++first) {
    if (middle != last && is_less(*middle, left[i])) *first = std::move(*middle), ++middle;
    else *first = std::move(left[i++]);
  }
}
template <class It, class C = less<>> void inplace_merge(It first, It middle, It last, C is_less = C()) { __merge_in_place(first, middle, last, is_less); }
template <class It, class C = less<>> void stable_sort(It first, It last, C is_less = C()) {
  int count = std::distance(first, last);
  if (count < 2) return;
  It middle = std::next(first, count / 2);
  std::stable_sort(first, middle, is_less);
  std::stable_sort(middle, last, is_less);
  __merge_in_place(first, middle, last, is_less);
}
template <class It, class P> It stable_partition(It first, It last, P test) {
  vector<__element_t<It>> accepted, rejected;
  for (It position = first; position != last; ++position) (test(*position) ? accepted : rejected).push_back(std::move(*position));
  It middle = std::move(accepted.begin(), accepted.end(), first);
  std::move(rejected.begin(), rejected.end(), middle);
  return middle;
}
}
`;
