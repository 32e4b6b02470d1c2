#include <iostream>
#include <functional>
#include <vector>
#include <algorithm>
using namespace std;

struct Lamp {
    int level = 1;
    void raise(int amount) { level += amount; }
    bool isBright() const { return level > 3; }
};
int main() {
    Lamp lamp, *pointer = &lamp;
    void (Lamp::*action)(int) = &Lamp::raise;
    int Lamp::*field = &Lamp::level;
    (lamp.*action)(2);
    (pointer->*action)(1);
    auto bound = bind(&Lamp::raise, &lamp, placeholders::_1);
    bound(5);
    cout << lamp.*field << endl;
}
