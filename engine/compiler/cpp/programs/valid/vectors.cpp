#include <iostream>
#include <vector>
using namespace std;

void show(const vector<int> &items) {
    for (vector<int>::const_iterator it = items.begin(); it != items.end(); ++it) cout << *it << ' ';
    cout << '(' << items.size() << '/' << items.capacity() << ")\n";
}
int main() {
    vector<int> items;
    for (int i = 1; i <= 5; i++) items.push_back(i * i);
    show(items);
    items.insert(items.begin() + 1, {7, 8});
    items.erase(items.end() - 2);
    items.resize(8, -1);
    show(items);
    for (auto it = items.begin(); it != items.end();) it = *it % 2 ? items.erase(it) : it + 1;
    show(items);
    vector<vector<char>> grid(2, vector<char>(3, '.'));
    grid[1][2] = '#';
    vector<bool> flags(3);
    flags[1] = true;
    cout << grid[0][2] << grid.back().back() << flags[1] << *items.rbegin() << (vector<int>{1, 2} < vector<int>{1, 3}) << vector<int>().size() - 1 << endl;
}
