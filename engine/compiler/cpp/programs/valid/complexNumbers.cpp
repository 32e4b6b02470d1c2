#include <iostream>
#include <complex>
#include <vector>
using namespace std;

typedef complex<double> cd;
int main() {
    cd a(3, 4), b = polar(2.0, 0.0);
    vector<cd> values{1, {0, 1}};
    a *= values[1];
    cout << a << ' ' << abs(a) << ' ' << conj(a) + b << ' ' << (a / b).real() << ' ' << norm(a) << ' ' << a * 2.0 << imag(a) << endl;
    cout << log(cd(sqrt(0.5), sqrt(0.5))) << ' ' << log(cd(0.6, 0.9)) << ' ' << log(a) << endl;
}
