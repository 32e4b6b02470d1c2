#include <cstring>
#include <iostream>

union Word {
    unsigned bits;
    float number;
    unsigned char bytes[4];
};

struct Token {
    enum { INTEGER, REAL } kind;
    union {
        int integer;
        double real;
    };
    explicit Token(int value) : kind(INTEGER), integer(value) {}
    explicit Token(double value) : kind(REAL) { real = value; }
};

typedef union { char text[10]; short code; } Label;

int main() {
    Word word = {0x40490fdb}, copy = word;
    word.bytes[3]++;
    std::cout << copy.number << ' ' << word.number << ' ' << std::hex << word.bits << std::dec << '\n';
    for (Token token : {Token(7), Token(2.5)}) std::cout << (token.kind == Token::REAL ? token.real : token.integer) << ' ';
    Label label = {"AB"};
    short* code = &label.code;
    *code += 1;
    std::cout << label.text << ' ' << sizeof(Word) << ' ' << sizeof(Token) << ' ' << sizeof(Label) << ' ' << alignof(Token) << '\n';
}
