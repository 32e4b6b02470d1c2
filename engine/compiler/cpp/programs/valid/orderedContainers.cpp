#include <iostream>
#include <map>
#include <set>
#include <string>
using namespace std;

struct ByLength { bool operator()(const string &a, const string &b) const { return a.size() < b.size(); } };
int main() {
    map<string, int> stock = {{"pear", 2}, {"apple", 5}};
    stock["fig"] += 3;
    stock.insert(pair<string, int>("kiwi", 1));
    stock.emplace("pear", 9);
    stock.erase("apple");
    for (map<string, int>::reverse_iterator it = stock.rbegin(); it != stock.rend(); ++it) cout << it->first << it->second << ' ';
    set<int, greater<int>> numbers{5, 1, 9, 5};
    cout << *numbers.begin() << *numbers.lower_bound(6) << numbers.count(2) << *prev(numbers.end()) << endl;
    multiset<string, ByLength> words{"ccc", "a", "bb", "aa"};
    for (auto &word : words) cout << word << ' ';
    multimap<int, char> grades{{1, 'a'}, {2, 'b'}, {1, 'c'}};
    for (auto [first, last] = grades.equal_range(1); first != last; ++first) cout << first->second;
    cout << words.erase("xx") << endl;
}
