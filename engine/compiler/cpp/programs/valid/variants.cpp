#include <iostream>
#include <variant>
#include <vector>
#include <string>
using namespace std;

struct Printer {
    void operator()(int n) const { cout << "int " << n << ' '; }
    void operator()(const string &s) const { cout << "text " << s << ' '; }
};
int main() {
    vector<variant<int, string>> values{1, "two"};
    for (auto &value : values) visit(Printer{}, value);
    values[0] = string("one");
    cout << values[0].index() << holds_alternative<int>(values[1]) << get<string>(values[0]) << get<1>(values[1]);
    if (auto *number = get_if<int>(&values[0])) cout << *number;
    visit([](auto &&item) { cout << item; }, values[1]);
    try { get<int>(values[0]); } catch (const bad_variant_access &) { cout << " wrong"; }
}
