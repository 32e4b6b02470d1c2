#include <bits/stdc++.h>
using namespace std;

vector<string> split(const string &s, const string &delimiter) {
    vector<string> parts;
    size_t start = 0, end;
    while ((end = s.find(delimiter, start)) != std::string::npos) { parts.push_back(s.substr(start, end - start)); start = end + delimiter.length(); }
    parts.emplace_back(s, start);
    return parts;
}
inline string trim(string s) {
    s.erase(s.begin(), find_if(s.begin(), s.end(), [](int c) { return !isspace(c); }));
    s.erase(find_if(s.rbegin(), s.rend(), not1(ptr_fun<int, int>(isspace))).base(), s.end());
    return s;
}
int main() {
    for (auto part : split(" a :: bb::  c ", "::")) cout << '[' << trim(part) << ']';
    string word = "level";
    int missing = word.find('z');
    cout << equal(word.begin(), word.begin() + word.size() / 2, word.rbegin()) << missing << word.compare("lever") << word.compare(0, 2, "le") << (word.find("x") == -1);
}
