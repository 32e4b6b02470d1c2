#include <bits/stdc++.h>
using namespace std;

int dp[100][100];
int lcs(char *X, char *Y, int m, int n) {
    if (m == 0 || n == 0) return 0;
    int &best = dp[m][n];
    if (best != -1) return best;
    return best = X[m - 1] == Y[n - 1] ? 1 + lcs(X, Y, m - 1, n - 1) : max(lcs(X, Y, m, n - 1), lcs(X, Y, m - 1, n));
}
int main() {
    char X[] = "AGGTABQ", Y[] = "GXTXAYBQ";
    memset(dp, -1, sizeof dp);
    cout << "Length is " << lcs(X, Y, strlen(X), strlen(Y));
}
