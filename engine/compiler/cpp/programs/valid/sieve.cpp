#include <bits/stdc++.h>
using namespace std;

const int MAX = 100005;
bitset<MAX> composite;
int main() {
    int n = 50;
    bool prime[n + 1];
    memset(prime, true, sizeof(prime));
    for (int p = 2; p * p <= n; p++) if (prime[p] == true) for (int i = p * p; i <= n; i += p) prime[i] = false;
    for (int p = 2; p <= n; p++) if (prime[p]) cout << p << " ";
    unsigned long long sum = 0;
    for (long long i = 2; i < MAX; i++) if (!composite[i]) { sum += i; for (long long j = i * i; j < MAX; j += i) composite[j] = 1; }
    cout << sum << ' ' << composite.count();
}
