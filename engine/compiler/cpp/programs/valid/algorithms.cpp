#include <iostream>
#include <algorithm>
#include <vector>
using namespace std;

void show(const vector<int> &v) { for (int n : v) cout << n << ' '; cout << '\n'; }
int main() {
    vector<int> v{5, 3, 8, 1, 9, 2, 8, 3}, out;
    cout << *max_element(v.begin(), v.end()) << count(v.begin(), v.end(), 8) << find(v.begin(), v.end(), 1) - v.begin() << max({1, 7, 3}) << clamp(12, 0, 9);
    cout << any_of(v.begin(), v.end(), [](int n) { return n > 8; }) << '\n';
    partition(v.begin(), v.end(), [](int n) { return n % 2 == 0; });
    show(v);
    nth_element(v.begin(), v.begin() + 4, v.end());
    show(v);
    sort(v.rbegin(), v.rend());
    v.erase(unique(v.begin(), v.end()), v.end());
    rotate(v.begin(), v.begin() + 2, v.end());
    show(v);
    sort(begin(v), end(v));
    cout << binary_search(v.begin(), v.end(), 4) << upper_bound(v.begin(), v.end(), 5) - v.begin() << '\n';
    int other[] = {2, 4, 8};
    set_symmetric_difference(v.begin(), v.end(), other, other + 3, back_inserter(out));
    show(out);
    do cout << other[0] << other[1] << other[2] << ' '; while (next_permutation(other, other + 3));
}
