#include <iostream>
#include <map>
#include <functional>
using namespace std;

int add(int a, int b) { return a + b; }
int multiply(int a, int b) { return a * b; }
typedef int (*Operation)(int, int);
int fold(Operation operation, int start) { for (int i = 1; i <= 4; i++) start = (*operation)(start, i); return start; }
void twice(void action(int), int n = 2) { action(n); action(n); }
int main() {
    int (*table[])(int, int) = {add, &multiply};
    map<char, function<int(int, int)>> operators{{'+', add}, {'-', minus<int>()}};
    auto addTen = bind(add, placeholders::_1, 10);
    cout << fold(table[0], 0) << fold(table[1], 1) << operators['-'](5, 8) << (table[0] == add) << addTen(5) << endl;
    twice([](int n) { cout << n; });
}
