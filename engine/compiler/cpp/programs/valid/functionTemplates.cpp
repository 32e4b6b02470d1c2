#include <iostream>
#include <string>
using namespace std;

template <typename T> T largest(T a, T b);
template <class T, size_t N> T total(const T (&items)[N]) {
    T sum{};
    for (const T &item : items) sum += item;
    return sum;
}
template <typename T> void describe(T) { cout << "value "; }
template <typename T> void describe(T *) { cout << "pointer "; }
template <> void describe<char>(char) { cout << "char "; }
template <typename A, typename B> auto add(A a, B b) -> decltype(a + b) { return a + b; }
int main() {
    double halves[] = {0.5, 1.5};
    string words[] = {"a", "b"};
    cout << largest(3, 4) << largest<double>(2, 2.5) << largest(string("x"), string("y")) << total(halves) << total(words) << add(1, 0.25) << endl;
    describe(1);
    describe(halves);
    describe('c');
}
template <typename U> U largest(U a, U b) { return a < b ? b : a; }
