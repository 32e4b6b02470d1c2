#include <iostream>

int value = 1;
namespace outer {
int value = 2;
namespace inner {
struct Tag {};
int get() { return value * 10; }
void describe(Tag) { std::cout << "found by argument\n"; }
}
int later();
}
namespace outer::extra { constexpr int limit = 9; }
namespace { int hidden = 4; }
int outer::later() { return inner::get() + 1; }
int main() {
    int value = 3;
    namespace in = outer::inner;
    using std::cout;
    cout << value << ::value << outer::value << ' ' << in::get() << ' ' << outer::later() << hidden << outer::extra::limit << '\n';
    describe(in::Tag{});
}
