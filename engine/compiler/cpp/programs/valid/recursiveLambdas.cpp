#include <bits/stdc++.h>
using namespace std;

int main() {
    int n = 6;
    vector<vector<int>> tree(n);
    for (auto [u, v] : vector<pair<int, int>>{{0, 1}, {0, 2}, {2, 3}, {2, 4}, {4, 5}}) tree[u].push_back(v), tree[v].push_back(u);
    vector<int> size(n, 1), depth(n);
    auto dfs = [&](auto &&self, int u, int parent) -> void {
        for (int v : tree[u]) if (v != parent) { depth[v] = depth[u] + 1; self(self, v, u); size[u] += size[v]; }
    };
    dfs(dfs, 0, -1);
    vector<int> order(n);
    iota(order.begin(), order.end(), 0);
    sort(order.begin(), order.end(), [&](int a, int b) { return tie(size[a], depth[a], a) < tie(size[b], depth[b], b); });
    for (int u : order) cout << u << " \n"[u == order.back()];
}
