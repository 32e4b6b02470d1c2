#include <iostream>
#include <iomanip>
#include <cmath>
#include <limits>

int main() {
    float f = 0.1f;
    double d = 0.1;
    std::cout << f + f * 3 << ' ' << d * 3 << ' ' << (f == d) << ' ' << 1e6 << ' ' << 123456789.0 << ' ' << 1e-5 << '\n';
    std::cout << std::setprecision(17) << f << ' ' << d << ' ' << std::sqrt(2.0f) << ' ' << std::sqrt(2) << '\n';
    std::cout << std::fixed << std::setprecision(2) << 2.675 << ' ' << 0.125 << ' ' << -0.001 << ' ' << 1.0 / 0.0 << '\n';
    std::cout << std::scientific << 12345.678 << std::defaultfloat << ' ' << std::numeric_limits<double>::epsilon() << '\n';
    std::cout << static_cast<int>(-3.99) << ' ' << std::round(-2.5) << ' ' << std::fmod(7.5, 2) << ' ' << std::pow(2, 5) << '\n';
}
