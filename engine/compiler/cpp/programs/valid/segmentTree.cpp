#include <bits/stdc++.h>
using namespace std;

template <typename T, typename Combine = plus<T>> struct SegmentTree {
    int n;
    vector<T> t;
    Combine combine;
    SegmentTree(const vector<T> &a, Combine c = Combine()) : n(a.size()), t(2 * n), combine(c) {
        copy(a.begin(), a.end(), t.begin() + n);
        for (int i = n - 1; i > 0; --i) t[i] = combine(t[i << 1], t[i << 1 | 1]);
    }
    void set(int p, T value) { for (t[p += n] = value; p > 1; p >>= 1) t[p >> 1] = combine(t[p], t[p ^ 1]); }
    T query(int l, int r, T result = T()) const {
        for (l += n, r += n; l < r; l >>= 1, r >>= 1) {
            if (l & 1) result = combine(result, t[l++]);
            if (r & 1) result = combine(result, t[--r]);
        }
        return result;
    }
};
int main() {
    vector<long long> a = {1, 3, 5, 7, 9, 11};
    SegmentTree<long long> sums(a);
    SegmentTree<long long, function<long long(long long, long long)>> maxima(a, [](auto x, auto y) { return max(x, y); });
    sums.set(1, 1e10);
    cout << sums.query(1, 4) << ' ' << maxima.query(0, 5) << ' ' << (int)(ceil(log2(a.size()))) << endl;
}
