#include <iostream>
#include <regex>
#include <string>
#include <vector>
using namespace std;

struct Thousands : numpunct<char> {
    char do_thousands_sep() const override { return '\''; }
    string do_grouping() const override { return "\3"; }
};

int main() {
    string text = "red 12, green 3456789, blue";
    regex entry("(\\w+) ([[:digit:]]+)"), separator(",\\s*");
    cout.imbue(locale(cout.getloc(), new Thousands));
    for (sregex_iterator match(text.begin(), text.end(), entry), end; match != end; ++match)
        cout << (*match)[1] << '@' << match->position() << '=' << stoi((*match)[2]) << '\n';
    vector<string> fields(sregex_token_iterator(text.begin(), text.end(), separator, -1), {});
    cout << fields.back() << ' ' << regex_replace(text, entry, "$2:$1") << ' ' << regex_replace("ab", regex("x*"), "-") << '\n';
    cout << regex_match("RED", regex("red", regex::icase)) << regex_match(text, entry) << regex_search(text, entry) << '\n';
}
