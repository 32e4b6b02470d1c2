#include <iostream>
#include <array>

constexpr int fibonacci(int n) { return n < 2 ? n : fibonacci(n - 1) + fibonacci(n - 2); }
constexpr long long power(int base, int exponent) {
    long long result = 1;
    for (int i = 0; i < exponent; i++) result *= base;
    return result;
}
template <typename T> constexpr T pi = T(3.1415926535897932385);
int table[fibonacci(6)];
int main() {
    static_assert(power(2, 10) == 1024, "power is wrong");
    std::array<int, power(2, 2)> slots{};
    std::cout << sizeof(table) / sizeof(table[0]) << slots.size() << slots[3] << pi<int> << pi<float> << '\n';
}
