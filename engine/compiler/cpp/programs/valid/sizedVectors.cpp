#include <algorithm>
#include <iostream>
#include <numeric>
#include <vector>
using namespace std;

struct Noisy {
    int id;
    Noisy(int id) : id(id) {}
    Noisy(const Noisy& other) : id(other.id) { cout << "copy" << id << ' '; }
    Noisy(Noisy&& other) noexcept : id(other.id) { cout << "move" << id << ' '; }
    Noisy& operator=(Noisy&& other) { cout << "assign" << (id = other.id) << ' '; return *this; }
};

int main() {
    vector<int> numbers(6);
    iota(numbers.begin(), numbers.end(), 1);
    auto second = numbers.begin() + 1;
    int& first = numbers[0];
    numbers.pop_back();
    numbers.erase(numbers.begin() + 2);
    numbers.insert(numbers.begin() + 3, {8, 9});
    first = *second = -1;
    cout << (second == numbers.begin() + 1) << ' ' << numbers.end() - second << ' ' << numbers.capacity() << ':';
    numbers.push_back(7);
    for (int number : numbers) cout << ' ' << number;
    vector<long long> large(2, 1LL << 40), copy = large;
    copy.clear();
    copy.resize(3, large[1] + 1);
    cout << ' ' << copy[2] << '\n';

    vector<Noisy> items;
    items.reserve(8);
    for (int id : {1, 2, 3}) items.emplace_back(id);
    items.insert(items.begin(), items[2]);
    items.insert(items.begin() + 3, Noisy(4));
    cout << '\n';
}
