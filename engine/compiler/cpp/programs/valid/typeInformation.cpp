#include <iostream>
#include <typeinfo>
using namespace std;

struct Shape { virtual ~Shape() {} };
struct Circle : Shape { char tag; double radius; };
class Empty {};
int main() {
    Shape *shape = new Circle;
    auto ratio = 1.5f;
    decltype(ratio) *pointer = nullptr;
    cout << typeid(*shape).name() << typeid(ratio * 2).name() << typeid(pointer).name() << (typeid(*shape) == typeid(Circle)) << endl;
    cout << sizeof(Circle) << ' ' << sizeof(Empty) << ' ' << sizeof(long double) << ' ' << sizeof(string) << ' ' << sizeof pointer << endl;
    try { Shape plain; dynamic_cast<Circle &>(plain); } catch (const bad_cast &error) { cout << error.what(); }
}
