#include <iostream>
#include <string>
using namespace std;

struct Tracer {
    string name;
    Tracer(string text) : name(text) { cout << "+" << name << ' '; }
    ~Tracer() { cout << "-" << name << ' '; }
};
struct Base { Tracer part{"base"}; };
struct Whole : Base {
    Tracer first{"first"}, second{"second"};
    ~Whole() { cout << "whole "; }
};
Tracer global("global");
void visit() { static Tracer once("static"); }
int main() {
    Tracer outer("outer");
    for (int i = 0; i < 2; i++) {
        Tracer inner("loop" + to_string(i));
        if (i == 0) continue;
        visit();
    }
    { Whole whole; }
    cout << Tracer("temporary").name.size() << ' ';
    const Tracer &extended = Tracer("extended");
    Tracer pair[2] = {Tracer("a"), Tracer("b")};
    cout << "end ";
}
