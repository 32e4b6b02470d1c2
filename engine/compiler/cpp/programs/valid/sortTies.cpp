#include <iostream>
#include <algorithm>
#include <vector>
using namespace std;

struct Entry { int key, id; };
int main() {
    vector<Entry> entries;
    for (int id = 0; id < 60; id++) entries.push_back({id * 7 % 5, id});
    auto byKey = [](const Entry &a, const Entry &b) { return a.key < b.key; };
    auto stable = entries, partial = entries;
    sort(entries.begin(), entries.end(), byKey);
    stable_sort(stable.begin(), stable.end(), byKey);
    partial_sort(partial.begin(), partial.begin() + 10, partial.end(), byKey);
    for (const auto &list : {entries, stable, partial}) {
        for (Entry entry : list) cout << entry.id << ' ';
        cout << '\n';
    }
}
