#include <exception>
#include <iostream>

int count = 0;

struct Part {
    int id = ++count;
    Part() { if (id % 3 == 0) throw id; std::cout << '+' << id; }
    Part(const Part& other) : id(10 * other.id) { std::cout << '+' << id; }
    ~Part() { std::cout << '-' << id; }
};

struct Machine { Part first, second, third; };

int fail(const Part&) { throw 0; }

template <class Action> void attempt(Action action) {
    count = 0;
    try { action(); } catch (int) { std::cout << '!'; }
    std::cout << '\n';
}

int main() {
    attempt([] { Part parts[4]; });
    attempt([] { Machine machine{{}, {}, {}}; });
    attempt([] { Part outer; int result = fail(Part()); });
    attempt([] { for (const Part& part : {Part(), Part()}) std::cout << ' ' << part.id; });
    attempt([] { const int& id = Part().id; std::cout << ' ' << id; });
    attempt([] {
        std::exception_ptr saved;
        try { throw Part(); } catch (const Part&) { saved = std::current_exception(); }
        try { std::rethrow_exception(saved); } catch (const Part& part) { std::cout << ' ' << part.id; }
    });
    try { throw "text"; } catch (char*) { std::cout << "mutable\n"; } catch (const char*) { std::cout << "constant\n"; }
}
