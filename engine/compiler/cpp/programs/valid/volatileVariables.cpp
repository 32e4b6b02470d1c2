#include <cstdio>
#include <iostream>
#include <string>
#include <vector>

struct Port {
    volatile int state = 1;
};

volatile bool isRunning = true;

template <class T> T twice(T value) { return value + value; }

int main() {
    volatile long sum = 0;
    for (volatile int index = 0; index < 4; index++) sum += index;
    auto add = [&](int amount) { sum = sum + amount; };
    add(10);
    auto copy = sum;
    long& reference = copy;
    reference++;
    Port port, other;
    port.state |= 4;
    other = port;
    Port third = other;
    volatile double ratio = 0.5;
    std::vector<int> items(sum);
    items[port.state] = port.state;
    std::cout << sum << ' ' << copy << ' ' << third.state << ' ' << isRunning << ' ' << ratio << '\n';
    std::printf("%ld %s %ld %d\n", sum, std::to_string(sum).c_str(), twice(sum), items[5]);
}
