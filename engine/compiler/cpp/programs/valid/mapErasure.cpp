#include <bits/stdc++.h>
using namespace std;

int main() {
    map<int, string> m;
    m.insert(make_pair(1, "one"));
    m.insert(map<int, string>::value_type(2, "two"));
    m.insert({{3, "three"}, {4, "four"}, {5, "five"}});
    map<int, string> copy(m.begin(), m.end());
    for (auto it = m.begin(); it != m.end();) if (it->first % 2) m.erase(it++); else ++it;
    copy.erase(copy.begin(), copy.find(3));
    pair<map<int, string>::iterator, bool> result = copy.insert(pair<int, string>(3, "x"));
    set<string> names;
    transform(copy.begin(), copy.end(), inserter(names, names.begin()), [](auto &entry) { return entry.second; });
    cout << m.size() << result.second << copy.upper_bound(3)->second << *names.begin() << (m == copy) << m.rbegin()->first;
    try { m.at(9); } catch (out_of_range &e) { cout << e.what(); }
}
