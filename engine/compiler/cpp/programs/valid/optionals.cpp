#include <iostream>
#include <optional>
#include <string>
#include <string_view>

std::optional<int> findDigit(std::string_view text) {
    for (char c : text) if (c >= '0' && c <= '9') return c - '0';
    return std::nullopt;
}
int main() {
    if (auto digit = findDigit("ab7")) std::cout << *digit;
    std::optional<std::string> name;
    std::cout << findDigit("none").value_or(-1) << name.has_value() << (name == std::nullopt);
    name = "Ada";
    std::cout << name->size() << name.value();
    name.reset();
    try { name.value(); } catch (const std::bad_optional_access &error) { std::cout << error.what(); }
}
