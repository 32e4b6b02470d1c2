#include <iostream>

struct Wheel {
    const char* describe() { return "mutable"; }
    const char* describe() const { return "const"; }
};

struct Cart { Wheel front; };

int main() {
    Wheel Cart::*wheel = &Cart::front;
    Cart cart;
    const Cart* view = &cart;
    std::cout << (cart.*wheel).describe() << ' ' << (view->*wheel).describe() << '\n';
}
