#include <bits/stdc++.h>
using namespace std;

class DSU {
    int *parent, *rank;
public:
    DSU(int n) : parent(new int[n]), rank(new int[n]) { fill(parent, parent + n, -1); fill_n(rank, n, 1); }
    int find(int i) { return parent[i] == -1 ? i : parent[i] = find(parent[i]); }
    bool unite(int x, int y) {
        x = find(x), y = find(y);
        if (x == y) return 0;
        if (rank[x] < rank[y]) swap(x, y);
        parent[y] = x;
        rank[x] += rank[y];
        return 1;
    }
};
int main() {
    vector<vector<int>> edges = {{10, 0, 1}, {15, 1, 3}, {4, 2, 3}, {6, 2, 0}};
    edges.push_back({5, 0, 3});
    sort(edges.begin(), edges.end());
    DSU s(4);
    for (auto edge : edges) if (s.unite(edge[1], edge[2])) cout << edge[1] << " -- " << edge[2] << " == " << edge[0] << endl;
}
