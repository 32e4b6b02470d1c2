#include <iostream>
#include <list>
#include <vector>
#include <functional>
#include <string>
using namespace std;

struct Key {
    string name;
    int year;
    bool operator==(const Key &other) const { return name == other.name && year == other.year; }
};
namespace std {
template <> struct hash<Key> {
    size_t operator()(const Key &key) const noexcept { return hash<string>{}(key.name) ^ (hash<int>{}(key.year) << 1); }
};
}
int main() {
    vector<list<Key>> table(5);
    for (Key key : {Key{"ada", 1815}, Key{"alan", 1912}, Key{"grace", 1906}}) table[hash<Key>()(key) % table.size()].push_back(key);
    for (unsigned i = 0; i < table.size(); i++) {
        cout << i;
        for (auto x : table[i]) cout << " --> " << x.name;
        cout << endl;
    }
}
