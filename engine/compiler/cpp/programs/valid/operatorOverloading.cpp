#include <iostream>
using namespace std;

class Vec {
    double x, y;
public:
    Vec(double x = 0, double y = 0) : x(x), y(y) {}
    Vec operator+(const Vec &o) const { return {x + o.x, y + o.y}; }
    Vec operator-() const { return Vec(-x, -y); }
    Vec &operator*=(double k) { x *= k; y *= k; return *this; }
    Vec &operator++() { ++x; return *this; }
    Vec operator++(int) { Vec old = *this; ++*this; return old; }
    double &operator[](int i) { return i ? y : x; }
    double operator()(double a, double b) const { return a * x + b * y; }
    explicit operator bool() const { return x || y; }
    friend bool operator==(const Vec &a, const Vec &b) { return a.x == b.x && a.y == b.y; }
    friend ostream &operator<<(ostream &, const Vec &);
};
ostream &operator<<(ostream &out, const Vec &v) { return out << '(' << v.x << ", " << v.y << ')'; }
struct Meters { int value; operator int() const { return value; } };
int main() {
    Vec a(1, 2), b = a + 3;
    b *= 2;
    a[1] = 7;
    cout << -a << b++ << b << b(1, 1) << (a == Vec(1, 7)) << (Vec() ? "set" : "zero") << Meters{4} * 2 << endl;
}
