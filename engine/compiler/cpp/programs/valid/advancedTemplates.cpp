#include <array>
#include <deque>
#include <iostream>
#include <tuple>
#include <variant>
#include <vector>

template <class T, template <class...> class Storage = std::vector> struct Stack { Storage<T> items; };
template <template <class, class> class C, class T, class A> T first(const C<T, A>& items) { return items[0]; }

template <class... F> struct Overloaded : F... { using F::operator()...; };
template <class... F> Overloaded(F...) -> Overloaded<F...>;

template <class T, class U> struct Pair { T left; U right; };
template <class T, class U> Pair(T, U) -> Pair<T, U>;

template <class Tuple, std::size_t... I> void print(const Tuple& values, std::index_sequence<I...>) { ((std::cout << (I ? ", " : "") << std::get<I>(values)), ...); }
template <class C, class Traits> std::basic_ostream<C, Traits>& operator<<(std::basic_ostream<C, Traits>& stream, const Pair<int, double>& pair) { return stream << pair.left + pair.right; }

template <class T> const char* describe(T) { return "earlier"; }
template <class T> const char* forward(T value) { return describe(value); }
const char* describe(int) { return "later"; }

int main() {
    Stack<int, std::deque> stack;
    stack.items.push_front(4);
    std::vector<double> numbers{2.5};
    decltype(numbers)::value_type number = first(numbers);
    std::cout << stack.items.back() << ' ' << number << ' ' << Pair{1, 2.5} << ' ' << forward(1) << '\n';
    for (std::variant<int, std::string> value : {std::variant<int, std::string>(3), {"text"}})
        std::visit(Overloaded{[&](int count) { std::cout << count * number; }, [](const auto& other) { std::cout << other << '\n'; }}, value);
    auto joined = std::tuple_cat(std::make_tuple(1, 'c'), std::make_pair(2.5, "end"), std::tie(number));
    print(joined, std::make_index_sequence<std::tuple_size<decltype(joined)>::value>{});
    std::cout << ' ' << std::get<char>(joined) << std::is_const<const int&>::value << std::is_copy_constructible_v<Stack<int>> << sizeof(std::make_unsigned_t<short>) << '\n';
}
