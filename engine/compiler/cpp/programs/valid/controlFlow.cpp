#include <iostream>
using namespace std;

int next(int &n) { return ++n; }
void show(int a, int b) { cout << a << b << ' '; }
int main() {
    int n = 0;
    show(next(n), next(n));
    do { if (++n == 4) continue; cout << n; } while (n < 5);
    for (int i = 0, j = 4; i < j; i++, j--) cout << i * j;
    for (int i = 0; i < 3; i++)
        for (int j = 0; j < 3; j++)
            if (i * j == 2) goto found;
found:
    cout << " found ";
again:
    if (n-- > 3) { cout << n; goto again; }
    while (int rest = n--) cout << rest;
    switch (char grade = 'b'; grade) { case 'a': case 'b': { int bonus = 2; cout << bonus; } }
}
