#include <iostream>

struct Shape { virtual ~Shape() {} };
struct Printable { virtual ~Printable() {} };
struct Circle : Shape, Printable {};
struct Square : Shape, private Printable {};
template <class T> struct Polygon : Shape, Printable {};

class Sprite : Shape {
public:
    Shape* get_shape() { return this; }
};

bool is_printable(Shape* shape) { return dynamic_cast<Printable*>(shape) != nullptr; }

int main() {
    Circle circle;
    Square square;
    Polygon<int> polygon;
    Sprite sprite;
    std::cout << is_printable(&circle) << is_printable(&square) << is_printable(&polygon)
              << is_printable(nullptr) << '\n';
    std::cout << (dynamic_cast<Sprite*>(sprite.get_shape()) != nullptr) << '\n';
}
