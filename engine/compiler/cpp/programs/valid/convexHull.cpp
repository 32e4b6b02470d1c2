#include <bits/stdc++.h>
using namespace std;

struct Point { int x, y; } p0;
int orientation(Point p, Point q, Point r) { int v = (q.y - p.y) * (r.x - q.x) - (q.x - p.x) * (r.y - q.y); return v == 0 ? 0 : (v > 0) ? 1 : 2; }
int compare(const void *vp1, const void *vp2) {
    Point *p1 = (Point *)vp1, *p2 = (Point *)vp2;
    int o = orientation(p0, *p1, *p2);
    if (o == 0) return hypot(p2->x, p2->y) >= hypot(p1->x, p1->y) ? -1 : 1;
    return (o == 2) ? -1 : 1;
}
int main() {
    Point points[] = {{0, 0}, {0, 3}, {1, 1}, {2, 2}, {4, 4}, {1, 2}, {3, 1}};
    int n = sizeof points / sizeof *points;
    p0 = points[0];
    qsort(&points[1], n - 1, sizeof(Point), compare);
    vector<Point> hull;
    for (Point p : points) {
        while (hull.size() > 1 && orientation(hull[hull.size() - 2], hull.back(), p) != 2) hull.pop_back();
        hull.push_back(p);
    }
    for (auto &p : hull) cout << "(" << p.x << ", " << p.y << ")";
}
