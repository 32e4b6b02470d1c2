#include <iostream>
#include <chrono>

int main() {
    auto start = std::chrono::high_resolution_clock::now();
    long sum = 0;
    for (int i = 0; i < 1000; i++) sum += i;
    auto elapsed = std::chrono::duration_cast<std::chrono::milliseconds>(std::chrono::high_resolution_clock::now() - start);
    std::chrono::duration<double> seconds = std::chrono::steady_clock::now() - std::chrono::steady_clock::now();
    std::cout << sum << (elapsed.count() < 60000) << (seconds.count() < 60) << std::chrono::milliseconds(std::chrono::seconds(2)).count();
}
