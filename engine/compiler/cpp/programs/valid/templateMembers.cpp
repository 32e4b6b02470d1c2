#include <iostream>

template <class T> struct List {
    struct Node;
    Node* head;
    static int limit;
    const char* describe();
};
template <class T> struct List<T>::Node { T value; };
template <class T> int List<T>::limit = 1;
template <> int List<char>::limit = 2;
template <class T> const char* List<T>::describe() { return "values"; }
template <class T> struct List<T*> { const char* describe(); };
template <class T> const char* List<T*>::describe() { return "pointers"; }

const char* name() { return "global"; }
struct Named { const char* name() { return "member"; } };
template <class Base> struct Child : Base { void print() { std::cout << name() << ' ' << this->name() << '\n'; } };

struct Zero { template <class T> operator T() const { return T(); } };

double twice(double value) { return 2 * value; }
template <double transform(double)> double applyTo(auto value) { return transform(value); }

struct Counter { int add(int amount) { return amount; } int add() { return 1; } };
struct Timer : Counter {};

int main() {
    List<int> list{new List<int>::Node{7}};
    std::cout << list.head->value << list.limit << List<char>::limit << list.describe() << List<int*>().describe() << '\n';
    Child<Named>().print();
    long zero = Zero();
    int (Counter::*add)(int) = &Counter::add;
    int (Timer::*inherited)(int) = add;
    Timer timer;
    std::cout << zero << applyTo<twice>(2) << (timer.*inherited)(3) << '\n';
}
