#include <bits/stdc++.h>
using namespace std;

void permute(string &a, int l, int r) {
    if (l == r) { cout << a << ' '; return; }
    for (int i = l; i <= r; i++) { swap(a[l], a[i]); permute(a, l + 1, r); swap(a[l], a[i]); }
}
void subsets(vector<int> const &items, size_t index, vector<int> chosen, set<vector<int>> &all) {
    if (index == items.size()) return (void)all.insert(chosen);
    subsets(items, index + 1, chosen, all);
    chosen.push_back(items[index]);
    subsets(items, index + 1, chosen, all);
}
int main() {
    string text = "ABC";
    permute(text, 0, text.size() - 1);
    set<vector<int>> all;
    subsets({1, 2, 2}, 0, {}, all);
    for (auto &subset : all) { cout << '{'; for (int n : subset) cout << n; cout << '}'; }
}
