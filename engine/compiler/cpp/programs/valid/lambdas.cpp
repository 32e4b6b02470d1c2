#include <iostream>
#include <functional>
#include <vector>
using namespace std;

function<int()> makeCounter() {
    int count = 0;
    return [count]() mutable { return ++count; };
}
struct Scaler {
    int factor = 3;
    int apply(int n) { return [this, n] { return factor * n; }(); }
};
int main() {
    int base = 10;
    auto byValue = [=](int n) { return base + n; };
    auto byReference = [&](int n) { return base + n; };
    base = 20;
    auto twice = [](auto value) { return value + value; };
    function<long long(int)> factorial = [&](int n) -> long long { return n ? n * factorial(n - 1) : 1; };
    auto counter = makeCounter();
    counter();
    auto copy = counter;
    counter();
    int (*negate)(int) = [](int n) { return -n; };
    cout << byValue(1) << byReference(1) << twice(2.5) << twice(string("ab")) << factorial(20) << ' ' << copy() << negate(4) << Scaler().apply(2) << endl;
    vector<function<void()>> actions;
    for (int i = 0; i < 3; i++) actions.push_back([i, label = "n"] { cout << label << i; });
    for (auto &action : actions) action();
}
