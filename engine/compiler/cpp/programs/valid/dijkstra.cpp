#include <bits/stdc++.h>
using namespace std;

#define INF 0x3f3f3f3f
typedef pair<int, int> iPair;
void addEdge(vector<pair<int, int> > adj[], int u, int v, int wt) {
    adj[u].push_back(make_pair(v, wt));
    adj[v].push_back({u, wt});
}
int main() {
    int V = 5;
    vector<iPair> adj[V];
    addEdge(adj, 0, 1, 4); addEdge(adj, 0, 2, 1); addEdge(adj, 2, 1, 2); addEdge(adj, 1, 3, 5);
    priority_queue<iPair, vector<iPair>, greater<iPair>> pq;
    vector<int> dist(V, INF);
    pq.push(make_pair(0, 0));
    dist[0] = 0;
    while (!pq.empty()) {
        int u = pq.top().second;
        pq.pop();
        for (auto x : adj[u])
            if (dist[x.first] > dist[u] + x.second) pq.push({dist[x.first] = dist[u] + x.second, x.first});
    }
    for (int i = 0; i < V; ++i) printf("%d \t\t %d\n", i, dist[i]);
}
