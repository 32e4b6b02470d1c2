#include <iostream>
#include <iomanip>
#include <cmath>
using namespace std;

#define EPSILON 0.0001
double f(double x) { return x * x * x - 2 * x - 5; }
template <class F> double simpson(F g, double a, double b, int n = 100) {
    double h = (b - a) / n, sum = g(a) + g(b);
    for (int i = 1; i < n; ++i) sum += g(a + i * h) * (i % 2 ? 4 : 2);
    return sum * h / 3;
}
double apply(double (*g)(double), double x) { return g(x); }
int main() {
    float a = 2, b = 3, c;
    while (fabs(b - a) >= EPSILON) (f(c = (a + b) / 2) * f(a) < 0 ? b : a) = c;
    long double e = 0, term = 1;
    for (int i = 1; i < 20; term /= i++) e += term;
    cout << c << ' ' << setprecision(10) << e << ' ' << simpson([](double x) { return sin(x); }, 0, M_PI) << ' ' << apply(sqrt, 2) << ' ' << apply(std::cos, 0) << endl;
    cout << abs(-2.5) << ' ' << exp(1) << ' ' << log10(1000) << ' ' << atan2(1, 1) * 4 << ' ' << floor(-0.5) << ' ' << cbrt(27);
}
