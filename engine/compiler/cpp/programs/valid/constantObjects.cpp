#include <array>
#include <iostream>
#include <string_view>

struct Size {
    int width, height;
    constexpr Size(int side) : width(side), height(2 * side) {}
    constexpr int getArea() const { return width * height; }
};

constexpr std::size_t measure(const char* text) { return *text ? 1 + measure(text + 1) : 0; }
constexpr int primes[] = {2, 3, 5};
constexpr std::string_view title = "title";

extern const char* greeting;
struct Greeter { Greeter() { std::cout << greeting << '\n'; } } greeter;
const char* greeting = "set before any constructor runs";

int main() {
    constexpr Size size(2);
    constexpr auto square = [](int value) { return value * value; };
    std::array<int, size.getArea() + primes[2] + measure("abc") + title.size() + square(3)> cells;
    const int limit = 4;
    const int& alias = limit;
    std::cout << cells.size() << ' ' << (&alias == &limit) << '\n';
}
