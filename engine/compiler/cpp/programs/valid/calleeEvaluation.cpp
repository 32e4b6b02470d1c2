#include <iostream>

struct Counter {
    int add(int amount) { return amount + 1; }
    static int get_limit() { return 9; }
};

Counter counter;

template <class T> T trace(const char* label, T value) {
    std::cout << label << ' ';
    return value;
}

int negate(int value) { return -value; }

int main() {
    int negated = trace("callee", &negate)(trace("argument", 2));
    std::cout << negated << '\n';
    int sum = (trace("object", &counter)->*trace("member", &Counter::add))(trace("argument", 2));
    std::cout << sum << '\n';
    int (*get_limit)() = &trace("object", &counter)->get_limit;
    std::cout << get_limit() << '\n';
}
