#include <bits/stdc++.h>
using namespace std;

#define d 256
void search(const char pat[], const char txt[], int q) {
    int M = strlen(pat), N = strlen(txt), p = 0, t = 0, h = 1;
    for (int i = 0; i < M - 1; i++) h = (h * d) % q;
    for (int i = 0; i < M; i++) { p = (d * p + pat[i]) % q; t = (d * t + txt[i]) % q; }
    for (int i = 0; i <= N - M; i++) {
        if (p == t && strncmp(txt + i, pat, M) == 0) cout << "Found at " << i << endl;
        if (i < N - M) { t = (d * (t - txt[i] * h) + txt[i + M]) % q; if (t < 0) t = (t + q); }
    }
}
int main() { search("ABA", "ABABA CABA", 101); }
