#include <iostream>
using namespace std;

#define V 4
#define INF 99999
void printSolution(int dist[][V]);
int main() {
    int dist[V][V] = {0, 5, INF, 10, INF, 0, 3, INF, INF, INF, 0, 1, INF, INF, INF, 0}, i, j, k;
    for (k = 0; k < V; k++) for (i = 0; i < V; i++) for (j = 0; j < V; j++)
        if (dist[i][j] > (dist[i][k] + dist[k][j])) dist[i][j] = dist[i][k] + dist[k][j];
    printSolution(dist);
    int *flat = &dist[0][0];
    cout << flat[6] << *(flat + 11) << *(&dist[0] + 1)[0];
}
void printSolution(int dist[][V]) {
    for (int i = 0; i < V; i++, cout << endl)
        for (int j = 0; j < V; j++) (dist[i][j] == INF) ? cout << "INF " : cout << dist[i][j] << "   ";
}
