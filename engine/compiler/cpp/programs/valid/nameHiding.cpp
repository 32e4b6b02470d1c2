#include <iostream>
using namespace std;

class Base {
protected:
    int value = 1;
public:
    void show() { cout << "base "; }
    void show(int) { cout << "int "; }
    virtual void greet(int times = 1) { cout << "B" << times << ' '; }
    virtual ~Base() = 0;
};
Base::~Base() { cout << "gone"; }
class Derived : private Base {
    int value = 2;
public:
    using Base::show;
    void show(double) { cout << "double " << value << Base::value << ' '; }
    void greet(int times = 2) { cout << "D" << times << ' '; }
    Base &asBase() { return *this; }
};
void f(int) { cout << "i"; }
void f(char) { cout << "c"; }
void f(float) { cout << "f"; }
void f(const char *) { cout << "s"; }
void f(bool) { cout << "b"; }
int main() {
    Derived d;
    d.show(); d.show(1); d.show(1.5);
    d.asBase().greet();
    short s = 1;
    f(s); f('a'); f(1.0f); f("x"); f(&s); f('a' + 1);
}
