#include <iostream>
#include <algorithm>
#include <initializer_list>
#include <vector>

class Range {
    int first, last;
public:
    struct Iterator {
        int value;
        int operator*() const { return value; }
        Iterator &operator++() { ++value; return *this; }
        bool operator!=(const Iterator &other) const { return value != other.value; }
    };
    Range(int from, int to) : first{from}, last{to} {}
    Iterator begin() const { return {first}; }
    Iterator end() const { return Iterator{last}; }
};
template <typename T> struct Bag {
    std::vector<T> items;
    Bag(std::initializer_list<T> values) : items(values) {}
    auto begin() { return items.begin(); }
    auto end() { return items.end(); }
};
int main() {
    for (int n : Range(2, 6)) std::cout << n;
    Bag bag{3, 1, 2};
    std::sort(bag.begin(), bag.end(), std::greater<>());
    for (auto &n : bag) std::cout << ' ' << n;
}
