#include <iostream>
using namespace std;

void increment(int &n) { ++n; }
int &larger(int &a, int &b) { return a > b ? a : b; }
void redirect(int *&pointer, int *target) { pointer = target; }
struct Counter { int &total; };
int main() {
    int a = 1, b = 5, items[] = {7, 8};
    const int &view = a;
    increment(a);
    increment(items[1]);
    larger(a, b) *= 2;
    int *p = &a;
    redirect(p, &b);
    Counter counter{a};
    counter.total += 40;
    const double &temporary = a;
    int &&moved = 3;
    moved++;
    cout << view << ' ' << *p << ' ' << items[1] << ' ' << temporary << ' ' << moved << ' ' << (&view == &a) << endl;
}
