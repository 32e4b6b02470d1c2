#include <bits/stdc++.h>
using namespace std;

int main() {
    map<string, size_t> counts;
    string line;
    while (getline(cin, line)) {
        line.erase(remove_if(line.begin(), line.end(), ::ispunct), line.end());
        transform(line.begin(), line.end(), line.begin(), [](unsigned char c) { return tolower(c); });
        istringstream words(line);
        vector<string> tokens{istream_iterator<string>{words}, istream_iterator<string>{}};
        for_each(tokens.cbegin(), tokens.cend(), [&counts](const string &word) { ++counts[word]; });
    }
    vector<pair<string, size_t>> ranked(counts.begin(), counts.end());
    stable_sort(ranked.begin(), ranked.end(), [](auto const &a, auto const &b) { return a.second > b.second; });
    ranked.resize(min<size_t>(3, ranked.size()));
    for (const auto &p : ranked) cout << left << setw(6) << p.first << string(p.second, '*') << '\n';
    cout << max_element(counts.begin(), counts.end(), [](const pair<string, size_t> &a, const pair<string, size_t> &b) { return a.first.size() < b.first.size(); })->first;
}
