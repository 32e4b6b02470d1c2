#include <bits/stdc++.h>
using namespace std;

#define int long long
#define pb push_back
#define all(x) (x).begin(), (x).end()
#define rep(i, a, b) for (int i = a; i < b; i++)
#define endl '\n'
#define fast ios_base::sync_with_stdio(false); cin.tie(NULL); cout.tie(0)
const int MOD = 1e9 + 7, N = 2e3 + 5;
using vi = vector<int>;
int fact[N];
int power(int b, int e) { int r = 1; for (; e; e >>= 1, (b *= b) %= MOD) if (e & 1) r = r * b % MOD; return r; }
template <class T> istream &operator>>(istream &in, vector<T> &v) { for (auto &x : v) in >> x; return in; }
void solve() {
    int n; cin >> n;
    vi a(n); cin >> a;
    a.pb(1000);
    sort(all(a), greater<int>());
    cout << fact[a[0]] * power(fact[a[1]], MOD - 2) % MOD << " " << __gcd(a[0], a[1]) << max(a[2], 0LL) << endl;
}
signed main() {
    fast;
    fact[0] = 1;
    rep(i, 1, N) fact[i] = fact[i - 1] * i % MOD;
    int t; cin >> t;
    while (t--) solve();
}
