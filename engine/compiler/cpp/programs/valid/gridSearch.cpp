#include <bits/stdc++.h>
using namespace std;

int dx[] = {-1, 0, 1, 0}, dy[] = {0, 1, 0, -1};
struct Cell { int x, y, dist = 0; };
int main() {
    vector<string> grid = {"S..#", ".#..", "...E"};
    const int R = grid.size(), C = grid[0].size();
    vector visited(R, vector<bool>(C, false));
    queue<Cell> q;
    q.push({0, 0});
    set<pair<int, int>> seen{{0, 0}};
    while (q.size()) {
        auto [x, y, d] = q.front();
        q.pop();
        if (grid[x][y] == 'E') return cout << d << ' ' << seen.size() << endl, 0;
        for (int k = 0; k < 4; k++) {
            int nx = x + dx[k], ny = y + dy[k];
            if (nx < 0 or ny < 0 or nx >= R or ny >= C or grid[nx][ny] == '#' or visited[nx][ny]) continue;
            visited[nx][ny] = true;
            seen.insert({nx, ny});
            q.push(Cell{nx, ny, d + 1});
        }
    }
}
