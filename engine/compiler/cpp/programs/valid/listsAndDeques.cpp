#include <iostream>
#include <list>
#include <deque>
#include <forward_list>
#include <iterator>
using namespace std;

template <class C> void show(const C &items) {
    copy(items.begin(), items.end(), ostream_iterator<int>(cout, " "));
    cout << endl;
}
int main() {
    list<int> numbers{4, 1, 3, 3}, extra(2, 9);
    numbers.push_front(7);
    auto position = numbers.begin();
    advance(position, 2);
    numbers.splice(position, extra);
    show(numbers);
    numbers.sort();
    numbers.unique();
    numbers.remove(4);
    numbers.reverse();
    show(numbers);
    deque<int> window;
    for (int i = 0; i < 6; i++) i % 2 ? window.push_back(i) : window.push_front(i);
    window.pop_front();
    window.insert(window.begin() + 1, 8);
    show(window);
    forward_list<int> chain = {1, 2};
    chain.insert_after(chain.begin(), 5);
    show(chain);
}
