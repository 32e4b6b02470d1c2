#include <algorithm>
struct Point { int x; };
int main() {
    Point points[2];
    std::sort(points, points + 2);
}
