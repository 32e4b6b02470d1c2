#include <iostream>
using namespace std;

struct Point { int x, y; };
int main() {
    int numbers[5] = {10, 20, 30, 40, 50};
    int *p = numbers, **pp = &p;
    cout << *(p + 2) << ' ' << *p++ << ' ' << **pp << ' ' << p[-1] << ' ' << (&numbers[4] - p) << endl;
    for (int *end = numbers + 5; p != end; ++p) *p += 1;
    cout << numbers[4] << ' ' << (p > numbers) << endl;
    Point points[3] = {{1, 2}, {3, 4}, {5, 6}};
    for (Point *q = points; q < points + 3; q++) cout << q->x * (*q).y << ' ';
    int *field = &points[1].y;
    *field = 9;
    void *raw = field;
    cout << points[1].y << *static_cast<int *>(raw) << endl;
    int grid[2][3] = {{1, 2, 3}, {4, 5, 6}};
    int (*row)[3] = grid;
    cout << (*(row + 1))[2] << *(*(grid + 1) + 0) << *((int *)grid + 4) << endl;
}
