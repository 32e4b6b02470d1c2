#include <iostream>
#include <string>
#include <algorithm>
using namespace std;

int main() {
    string text = "Hello, world";
    cout << text.length() << text.substr(7) << text.find("o", 5) << text.rfind('l') << (text.find("z") == string::npos) << endl;
    text.insert(5, " there").replace(0, 1, "J").append(2, '!');
    text.erase(text.begin() + 1);
    text += '?';
    text[1] = toupper(text[1]);
    cout << text << ' ' << text.find_first_of("aeiou") << ' ' << text.find_last_not_of("!?") << ' ' << text.back() << endl;
    string reversed(text.rbegin(), text.rend());
    transform(reversed.begin(), reversed.end(), reversed.begin(), ::tolower);
    text.erase(remove(text.begin(), text.end(), ' '), text.end());
    cout << reversed << text << (string("abc") < "abd") << string(3, '-') << to_string(2.5) << stoi(" 42px") + stod("0.5") << stoll("ff", nullptr, 16) << endl;
}
