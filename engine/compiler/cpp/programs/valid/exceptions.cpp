#include <iostream>
#include <stdexcept>
#include <vector>
#include <string>
using namespace std;

struct Guard { ~Guard() { cout << "unwound "; } };
class ParseError : public runtime_error {
public:
    int line;
    ParseError(const string &text, int at) : runtime_error(text), line(at) {}
};
void raise(int kind) {
    Guard guard;
    if (kind == 0) throw 42;
    if (kind == 1) throw "text";
    if (kind == 2) throw ParseError("bad token", 7);
    if (kind == 3) vector<int>(2).at(5);
    if (kind == 4) stoi("abc");
    throw 1.5;
}
int main() {
    for (int kind = 0; kind < 6; kind++) {
        try {
            try { raise(kind); }
            catch (const ParseError &error) { cout << error.line << ' '; throw; }
        } catch (int code) { cout << code << endl; }
        catch (const char *text) { cout << text << endl; }
        catch (const exception &error) { cout << error.what() << endl; }
        catch (...) { cout << "unknown" << endl; }
    }
}
