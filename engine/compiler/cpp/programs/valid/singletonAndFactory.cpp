#include <iostream>
#include <map>
#include <memory>
#include <functional>
#include <string>

class Shape {
public:
    virtual ~Shape() = default;
    virtual std::string name() const = 0;
};
template <typename Derived> struct Counted : Shape {
    inline static int count = 0;
    Counted() { ++count; }
    std::string name() const override { return static_cast<const Derived *>(this)->label + std::to_string(count); }
};
struct Square : Counted<Square> { std::string label = "square"; };
struct Disc : Counted<Disc> { const char *label = "disc"; };
class Factory {
    std::map<std::string, std::function<std::unique_ptr<Shape>()>> makers;
    Factory() = default;
public:
    Factory(const Factory &) = delete;
    void operator=(const Factory &) = delete;
    static Factory &instance() { static Factory factory; return factory; }
    template <class T> void add(const std::string &key) { makers[key] = [] { return std::make_unique<T>(); }; }
    std::unique_ptr<Shape> create(const std::string &key) const { auto it = makers.find(key); return it != makers.end() ? it->second() : nullptr; }
};
int main() {
    Factory::instance().add<Square>("s");
    Factory::instance().add<Disc>("d");
    for (auto key : {"s", "d", "s", "x"}) if (auto shape = Factory::instance().create(key)) std::cout << shape->name() << ' ';
}
