#include <iostream>
#include <exception>
using namespace std;

struct Part { char id; Part(char c) : id(c) { cout << '+' << id; } ~Part() { cout << '-' << id; } };
struct Failure : public exception {
    const char *what() const throw() { return "failure"; }
    ~Failure() { cout << " released"; }
};
struct Machine {
    Part a{'a'}, b{'b'};
    Machine(bool fails) { if (fails) throw Failure(); }
    ~Machine() { cout << "!"; }
};
double divide(int a, int b) noexcept(false) { if (!b) throw string("zero"); return 1.0 * a / b; }
int main() {
    try { Machine good(false), bad(true); } catch (exception &e) { cout << ' ' << e.what(); }
    try { cout << divide(1, 4) << divide(1, 0); } catch (char) { cout << "char"; } catch (string text) { cout << text; }
}
