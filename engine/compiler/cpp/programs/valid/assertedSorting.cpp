#include <algorithm>
#include <array>
#include <cassert>
#include <cstdint>
#include <iostream>
#include <vector>

namespace sorting {
namespace gnome {
template <typename T, size_t N> std::array<T, N> sort(std::array<T, N> arr) {
    for (uint64_t index = 0; index < N;) {
        if (index == 0 || arr[index] >= arr[index - 1]) index++;
        else { std::swap(arr[index], arr[index - 1]); index--; }
    }
    return arr;
}
}
template <class Iterator> void insertion(Iterator first, const Iterator last) {
    for (auto it = first; it != last; ++it) std::rotate(std::upper_bound(first, it, *it), it, std::next(it));
}
}
static void test() {
    std::array<double, 4> values = {2.5, -1, 9, 0};
    auto sorted = sorting::gnome::sort<double, 4>(values);
    assert(std::is_sorted(std::begin(sorted), std::end(sorted)));
    std::vector<uint8_t> bytes = {3, 1, 2};
    sorting::insertion(bytes.begin(), bytes.end());
    assert((bytes == std::vector<uint8_t>{1, 2, 3}) && "sorted");
    assert(bytes == std::vector<uint8_t>({1, 2, 3}));
    std::cout << "passed " << sorted.front() << std::endl;
}
int main() { test(); return 0; }
