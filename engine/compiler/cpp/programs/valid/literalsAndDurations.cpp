#include <chrono>
#include <complex>
#include <ctime>
#include <iomanip>
#include <iostream>
#include <string>
using namespace std::literals;

constexpr long double operator"" _km(long double value) { return value * 1000; }
std::string operator""_twice(const char* text, std::size_t length) { return std::string(text, length) + text; }

int parse(const std::string& text) try {
    return std::stoi(text);
} catch (const std::exception&) {
    return -1;
}

int main() {
    std::cout << 1.5_km << ' ' << "ab"_twice << ' ' << parse("x") << '\n';
    auto span = 1h + 2 * 10min - 1500ms;
    std::cout << span.count() << ' ' << std::chrono::duration_cast<std::chrono::minutes>(span).count() << ' ' << (span > 1h) << ' ' << span / 1s << '\n';
    std::cout << std::sqrt(-4.0 + 0i) << std::pow(1.0 + 2i, 2) << std::log(1i) << '\n';
    std::tm date{};
    date.tm_year = 120, date.tm_mon = 1, date.tm_mday = 31, date.tm_hour = 12, date.tm_isdst = -1;
    std::mktime(&date);
    std::time_t instant = 1000000000;
    std::cout << std::put_time(&date, "%A %F day %j") << ' ' << std::asctime(std::gmtime(&instant));
}
