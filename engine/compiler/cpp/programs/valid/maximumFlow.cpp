#include <bits/stdc++.h>
using namespace std;

using ll = long long;
template <class T> using MinHeap = priority_queue<T, vector<T>, greater<T>>;
template <class T> bool chmin(T &a, const T &b) { return b < a ? a = b, true : false; }
constexpr ll INF = numeric_limits<ll>::max() / 4;

struct Dinic {
    struct Edge {
        int to, reverse;
        ll capacity, flow = 0;
        Edge(int to, int reverse, ll capacity) : to(to), reverse(reverse), capacity(capacity) {}
        ll rest() const { return capacity - flow; }
    };

    int n;
    vector<vector<Edge>> graph;
    vector<int> level, next;

    Dinic(int n) : n(n), graph(n), level(n), next(n) {}

    void add(int from, int to, ll capacity) {
        graph[from].emplace_back(to, graph[to].size(), capacity);
        graph[to].push_back(Edge(from, (int)graph[from].size() - 1, 0));
    }

    bool layer(int source, int sink) {
        level.assign(n, -1);
        queue<int> pending({source});
        for (level[source] = 0; pending.size(); pending.pop())
            for (const Edge &e : graph[pending.front()])
                if (e.rest() > 0 && !~level[e.to]) {
                    level[e.to] = level[pending.front()] + 1;
                    pending.push(e.to);
                }
        return ~level[sink];
    }

    ll push(int u, int sink, ll limit = INF) {
        if (u == sink) return limit;
        for (int &i = next[u]; i < (int)graph[u].size(); i++) {
            Edge &e = graph[u][i];
            if (level[e.to] != level[u] + 1 || !e.rest()) continue;
            if (ll pushed = push(e.to, sink, min(limit, e.rest()))) {
                e.flow += pushed;
                graph[e.to][e.reverse].flow -= pushed;
                return pushed;
            }
        }
        return 0;
    }

    ll run(int source, int sink) {
        ll total = 0;
        while (layer(source, sink)) {
            fill(begin(next), end(next), 0);
            while (ll pushed = push(source, sink)) total += pushed;
        }
        return total;
    }

    vector<ll> distances(int source) const {
        vector<ll> best(n, INF);
        MinHeap<pair<ll, int>> heap;
        for (heap.push({best[source] = 0, source}); !heap.empty();) {
            auto [distance, u] = heap.top();
            heap.pop();
            for (auto &e : graph[u])
                if (e.capacity && chmin(best[e.to], distance + e.capacity)) heap.emplace(best[e.to], e.to);
        }
        return best;
    }
};

int32_t main() {
    ios::sync_with_stdio(0), cin.tie(0);
    int n, m;
    cin >> n >> m;
    Dinic network(n);
    for (int u, v, c; m-- && cin >> u >> v >> c;) network.add(u, v, c * 1000000000LL);
    cout << network.run(0, n - 1) << "\n";
    for (ll d : network.distances(1)) cout << (d == INF ? -1 : d) << " ";
}
