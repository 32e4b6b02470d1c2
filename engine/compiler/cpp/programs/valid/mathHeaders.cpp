#include <execution>
#include <iostream>
#include <math.h>
#include <numeric>
#include <valarray>

int main() {
    float half = -2.5f;
    std::cout << abs(half) << ' ' << floor(half) << ' ' << sizeof(sqrt(half)) << '\n';
    std::valarray<int> numbers = {1, 2, 3, 4, 5};
    std::valarray<int> odd = numbers[std::slice(0, 3, 2)];
    std::cout << std::reduce(std::execution::seq, std::begin(odd), std::end(odd), 100) << '\n';
}
