#include <bits/stdc++.h>
using namespace std;

#define ROW 6
#define COL 8

struct Point {
    int row, col;
    Point operator+(Point o) const { return {row + o.row, col + o.col}; }
    bool operator==(const Point &o) const { return tie(row, col) == tie(o.row, o.col); }
    bool operator!=(const Point &o) const { return !(*this == o); }
};

struct PointHash {
    size_t operator()(const Point &p) const { return hash<long long>()(((long long)p.row) ^ (((long long)p.col) << 32)); }
};

typedef pair<double, Point> Entry;

struct Later {
    bool operator()(Entry const &a, Entry const &b) const { return a.first > b.first; }
};

static const array<Point, 8> STEPS = {{{-1, 0}, {1, 0}, {0, -1}, {0, 1}, {-1, -1}, {-1, 1}, {1, -1}, {1, 1}}};

inline bool isOpen(char grid[][COL + 1], Point p) {
    return p.row >= 0 && p.row < ROW && p.col >= 0 && p.col < COL && grid[p.row][p.col] != '#';
}

double estimate(Point a, Point b) {
    return sqrt(pow(a.row - b.row, 2.0) + pow((a.col - b.col), 2));
}

list<Point> findPath(char grid[ROW][COL + 1], Point start, Point goal, float *length = nullptr) {
    unordered_map<Point, Point, PointHash> cameFrom;
    vector<vector<float>> cost(ROW, vector<float>(COL, FLT_MAX));
    priority_queue<Entry, vector<Entry>, Later> open;
    cost[start.row][start.col] = 0;
    open.push(Entry(0.0, start));
    while (!open.empty() && open.top().second != goal) {
        const Point current = open.top().second;
        open.pop();
        for (const Point &step : STEPS) {
            Point next = current + step;
            if (!isOpen(grid, next)) continue;
            float candidate = cost[current.row][current.col] + (step.row && step.col ? 1.414 : 1.0);
            if (candidate >= cost[next.row][next.col]) continue;
            cost[next.row][next.col] = candidate;
            cameFrom[next] = current;
            open.emplace(candidate + estimate(next, goal), next);
        }
    }
    list<Point> path;
    if (cameFrom.count(goal) == 0) return path;
    for (Point p = goal; p != start; p = cameFrom.at(p)) path.push_front(p);
    if (length) *length = cost[goal.row][goal.col];
    return path;
}

int main() {
    char grid[ROW][COL + 1] = {
        "....#...",
        ".##.#.#.",
        ".#..#.#.",
        ".#.##.#.",
        ".#....##",
        "...##.#.",
    };
    float length;
    auto path = findPath(grid, {0, 0}, {3, 7}, &length);
    char mark = 'a';
    for (auto it = path.cbegin(); it != path.cend(); ++it) {
        grid[it->row][it->col] = mark++;
        printf("-> (%d,%d) ", it->row, it->col);
    }
    printf("\n%.3f\n", length);
    for (int r = 0; r < ROW; r++) {
        puts(grid[r]);
    }
    if (findPath(grid, Point{0, 0}, Point{5, 7}).empty()) {
        cout << "The destination is unreachable" << endl;
    }
    return 0;
}
