#include <cmath>
#include <cstdio>
#include <iomanip>
#include <iostream>
#include <limits>
#include <sstream>
#include <vector>
using namespace std;

int main() {
    long double third = 1.0L / 3, factorial = 1, sum = 0;
    for (int i = 1; i <= 25; i++) factorial *= i, sum += 1 / factorial;
    cout << setprecision(21) << third << ' ' << factorial << ' ' << sum << ' ' << 0.1L << ' ' << (long double)0.1 << '\n';
    cout << sqrt(2.0L) << ' ' << acos(-1.0L) << ' ' << exp(1.0L) << ' ' << log(10.0L) << ' ' << pow(2.0L, 70) << ' ' << pow(third, 2) << '\n';
    cout << sinl(1) << ' ' << cosl(1) << ' ' << atanl(third) << ' ' << floorl(-third) << ' ' << fabs(-third) << ' ' << fmodl(10, third) << '\n';
    long long large = 9007199254740993LL;
    vector<long double> values(2, large);
    cout << (long long)values[0] << ' ' << (values[1] > double(large)) << ' ' << int(factorial / 1e20L) << ' ' << float(third) << '\n';
    istringstream("1e400") >> values[0];
    printf("%.5Lg %.20Lf %Le\n", values[0] * 2, -third, numeric_limits<long double>::epsilon());
    cout << numeric_limits<long double>::max() << ' ' << numeric_limits<long double>::digits10 << '\n';
}
