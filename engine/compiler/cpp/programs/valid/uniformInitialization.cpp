#include <iostream>
#include <string>
#include <string_view>
#include <cstdint>
#include <vector>

using namespace std::literals;
struct Employee { int id{}; int age{}; double wage{15'000.0}; std::string name{"none"}; };
namespace constants { inline constexpr double gravity{9.8}; }
enum class Pet { cat, dog, maxPets };
constexpr std::string_view getName(Pet pet) {
    switch (pet) { case Pet::cat: return "cat"; case Pet::dog: return "dog"; default: return "???"; }
}
auto describe(const Employee &e) -> std::string { return e.name + ":"s + std::to_string(e.id); }
int main() {
    Employee joe{1, 32}, frank{.id = 2, .name = "Frank"};
    joe = {joe.id, 33, 66000.0};
    [[maybe_unused]] constexpr std::int8_t small{65};
    std::string_view view{"Peach"sv};
    view.remove_prefix(1);
    std::vector scores{84, 92, 76};
    std::pair both{1, 2.5};
    for (std::size_t i{0}; i < std::size(scores); ++i) std::cout << scores[i] << ' ';
    std::cout << describe(frank) << joe.wage << small << view << getName(Pet{1}) << constants::gravity << both.second << int{} << std::string{view.substr(1, 2)} << '\n';
}
