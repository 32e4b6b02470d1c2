#include <iostream>

struct Resource {
    Resource() {}
    Resource(const Resource&) { std::cout << "copy\n"; }
    ~Resource() { std::cout << "destroy\n"; }
};

struct ThrowingCopy {
    ThrowingCopy() {}
    ThrowingCopy(const ThrowingCopy&) { throw 1; }
};

int main() {
    const int limit = 4;
    auto is_original = [=](const int* address) {
        const int& copy = limit;
        int items[limit] = {};
        return &copy == address + items[0];
    };
    std::cout << is_original(&limit) << '\n';

    Resource resource;
    ThrowingCopy throwing;
    try {
        auto closure = [resource, throwing] {};
    } catch (int) {
        std::cout << "caught\n";
    }
}
