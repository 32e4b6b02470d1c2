#include <cmath>
#include <cstdio>
#include <cstdlib>
#include <iostream>
#include <limits>
using namespace std;

int main() {
    double zero = 0, negative = -2, missing = NAN;
    cout << zero / zero << ' ' << 0.0 / 0.0 << ' ' << missing << ' ' << -missing << ' ' << numeric_limits<float>::quiet_NaN() << '\n';
    cout << sqrt(negative) << ' ' << log(negative) << ' ' << log2(negative) << ' ' << log10(negative) << ' ' << acos(negative) << ' ' << asin(negative) << '\n';
    cout << pow(negative, 0.5) << ' ' << fmod(negative, zero) << ' ' << acosh(negative) << ' ' << atanh(negative) << ' ' << sin(1 / zero) << '\n';
    cout << fabs(zero / zero) << ' ' << missing + 1 << ' ' << fmax(missing, 1) << ' ' << atof("nan") << ' ' << atof("-inf") << ' ' << atof("0x1.8p1") << '\n';
    printf("%f %5.1F %06f\n", missing, zero / zero, 1 / zero);
}
