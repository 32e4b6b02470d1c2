#include <any>
#include <functional>
#include <iostream>
#include <mutex>
#include <string>
#include <valarray>

int main() {
    std::mutex mutex;
    std::lock_guard<std::mutex> lock(mutex);
    std::any value = 3;
    std::any_cast<int&>(value)++;
    std::cout << std::any_cast<int>(value) << (value.type() == typeid(int)) << '\n';
    value = std::string("text");
    try {
        std::any_cast<int>(value);
    } catch (const std::bad_any_cast& error) {
        std::cout << error.what() << '\n';
    }
    std::valarray<double> sides = {3, 4}, scaled = 2.0 * sides + 1.0;
    std::valarray<std::valarray<int>> grid(std::valarray<int>(7, 2), 3);
    std::cout << std::sqrt((sides * sides).sum()) << ' ' << scaled.cshift(1)[0] << ' ' << grid[2].sum() << '\n';
    int total = 1;
    auto add = std::bind([](int& sum, int amount) { sum += amount; }, std::ref(total), std::bind(std::negate<>(), std::placeholders::_1));
    add(5);
    std::cout << total << '\n';
}
