#include <bits/stdc++.h>
using namespace std;

string toBase(unsigned long n, int base) {
    static const char digits[] = "0123456789ABCDEF";
    string out = "";
    do out = digits[n % base] + out; while (n /= base);
    return out;
}
int fromRoman(const string &s) {
    static const map<char, int> values = {{'I', 1}, {'V', 5}, {'X', 10}, {'L', 50}, {'C', 100}, {'M', 1000}};
    int total = 0;
    for (string::size_type i = 0; i < s.size(); ++i) total += (i + 1 < s.size() && values.at(s[i]) < values.at(s[i + 1]) ? -1 : 1) * values.at(s[i]);
    return total;
}
int main() {
    long long binary = 110101;
    int decimal = 0;
    for (int i = 0; binary != 0; binary /= 10) decimal += binary % 10 * pow(2, i++);
    cout << toBase(48879, 16) << ' ' << fromRoman("MCMXCIV") << ' ' << decimal << ' ' << bitset<8>(decimal).to_string().substr(2) << ' ' << strtol("777", 0, 8);
}
