#include <iostream>
#include <stdexcept>

struct Token {
    Token() {}
    Token(const Token&) { std::cout << "copy\n"; }
    Token(Token&&) { std::cout << "move\n"; }
    ~Token() { std::cout << "destroy\n"; }
};

struct Holder {
    Holder(Token, int count = 3) { std::cout << "count " << count << '\n'; }
};

struct NamedHolder : Holder { using Holder::Holder; };
struct ParseError : std::runtime_error { using std::runtime_error::runtime_error; };

int main() {
    Token token;
    NamedHolder holder(token);
    std::cout << ParseError("bad input").what() << '\n';
}
