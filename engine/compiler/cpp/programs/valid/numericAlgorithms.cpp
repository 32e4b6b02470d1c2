#include <iostream>
#include <numeric>
#include <vector>
#include <functional>
using namespace std;

int main() {
    vector<int> v(5), sums(5);
    iota(v.begin(), v.end(), 1);
    partial_sum(v.begin(), v.end(), sums.begin());
    vector<double> halves{0.5, 1.5, 1.5};
    cout << accumulate(v.begin(), v.end(), 1LL, multiplies<long long>()) << ' ' << accumulate(halves.begin(), halves.end(), 0) << ' ' << sums[3] << ' ';
    cout << inner_product(v.begin(), v.end(), sums.begin(), 0) << ' ' << gcd(-12, 18) << ' ' << lcm(4, 6L) << ' ';
    cout << accumulate(v.begin(), v.end(), string(), [](string text, int n) { return text + to_string(n); }) << endl;
}
