#include <iostream>
#include <unordered_map>
#include <unordered_set>
#include <string>
using namespace std;

struct PairHash { size_t operator()(const pair<int, int> &p) const { return hash<int>()(p.first) * 31 + p.second; } };
int main() {
    unordered_map<string, int> counts;
    for (const char *word : {"the", "quick", "brown", "fox", "jumps", "over", "the", "extraordinarily", "lazy", "dog"}) counts[word]++;
    counts.erase("fox");
    for (auto &entry : counts) cout << entry.first << entry.second << ' ';
    unordered_set<int> numbers;
    for (int i = -20; i < 40; i += 2) numbers.insert(i * 37);
    unordered_set<int> copy = numbers;
    copy.insert(5);
    for (int n : copy) cout << n << ' ';
    unordered_multiset<char> letters{'a', 'b', 'a', 'z', 'b', 'a'};
    letters.erase(letters.find('a'));
    for (char c : letters) cout << c;
    unordered_map<pair<int, int>, int, PairHash> cells{{{1, 2}, 3}, {{0, 33}, 4}, {{5, 5}, 6}};
    for (auto &[cell, value] : cells) cout << value;
    cout << cells.at({0, 33}) << letters.count('a') << ' ' << numbers.bucket_count() << endl;
}
