#include <bits/stdc++.h>
using namespace std;

using State = tuple<int, int, string>;
int main() {
    priority_queue<State, vector<State>, greater<>> open;
    open.emplace(3, 1, "c");
    open.push({1, 2, "a"});
    open.push(make_tuple(1, 1, "b"));
    map<pair<int, int>, vector<string>> byCell;
    while (!open.empty()) {
        int cost, id; string name;
        tie(cost, id, name) = open.top();
        open.pop();
        byCell[{cost, id % 1}].push_back(name);
    }
    for (auto it = byCell.begin(); it != byCell.end(); it++) cout << (*it).first.first << it->second.front() << it->second.size() << ' ';
    auto joined = tuple_cat(make_tuple(1, 'x'), make_tuple(2.5));
    get<0>(joined) += 4;
    cout << get<0>(joined) << get<2>(joined) << tuple_size<decltype(joined)>::value;
}
