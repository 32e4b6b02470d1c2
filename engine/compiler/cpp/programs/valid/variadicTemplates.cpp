#include <iostream>
#include <string>
#include <type_traits>

void print() { std::cout << '\n'; }
template <typename First, typename... Rest> void print(const First &first, const Rest &...rest) {
    std::cout << first << (sizeof...(rest) ? ", " : "");
    print(rest...);
}
template <typename... T> auto sum(T... values) { return (values + ... + 0); }
template <typename... T> void show(T &&...values) { ((std::cout << values << ' '), ...); }
template <typename T> std::string classify(T) {
    if constexpr (std::is_integral_v<T>) return "integral";
    else if constexpr (std::is_same<T, double>::value) return "double";
    else return "other";
}
template <typename T> typename std::enable_if<std::is_pointer<T>::value, int>::type depth(T) { return 1; }
template <typename T> std::enable_if_t<!std::is_pointer_v<T>, int> depth(T) { return 0; }
int main() {
    print(1, "two", 3.5, std::string("four"));
    show(sum(1, 2.5, 3), classify(1L), classify(1.0), classify("x"), depth("x"), depth(2));
}
