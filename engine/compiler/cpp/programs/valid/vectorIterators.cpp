#include <algorithm>
#include <deque>
#include <iostream>
#include <vector>

template <class Iterator> typename Iterator::value_type sum(Iterator first, Iterator last) {
    typename Iterator::value_type total{};
    while (first != last) total += *first++;
    return total;
}

struct Point { int x; };

int main() {
    std::vector<int> numbers{3, 1, 2};
    sort(numbers.begin(), numbers.end());
    std::cout << sum(++numbers.begin(), numbers.end()) << *--numbers.end() << '\n';

    std::vector<Point> points(3);
    for (Point& point : points) std::cout << &point - &points[0];

    std::vector<bool> flags(3);
    auto second = flags[1];
    second = true;
    flags[0].flip();
    for (bool flag : flags) std::cout << ' ' << flag;

    std::deque<int> queue{1};
    int& first = queue.front();
    queue.push_front(2);
    first += 5;
    std::cout << ' ' << queue.back() << '\n';
}
