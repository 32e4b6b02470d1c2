#include <iostream>
#include <vector>
#include <algorithm>
using namespace std;

template <typename T> using Matrix = vector<vector<T>>;
template <typename T> ostream &operator<<(ostream &out, const vector<T> &items) {
    out << '[';
    for (size_t i = 0; i < items.size(); ++i) out << (i ? "," : "") << items[i];
    return out << ']';
}
template <typename T> void rotate(Matrix<T> &m) {
    reverse(m.begin(), m.end());
    for (unsigned i = 0; i < m.size(); i++) for (unsigned j = 0; j < i; j++) swap(m[i][j], m[j][i]);
}
int main() {
    Matrix<int> m{{1, 2}, {3, 4}};
    m.insert(m.begin(), vector<int>(2, 0));
    m.erase(m.begin());
    rotate(m);
    m[0].swap(m[1]);
    m.assign(1, m[0]);
    cout << m << endl;
}
