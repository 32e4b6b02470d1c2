#include <iostream>

struct Date {
    unsigned day : 5, month : 4;
    int offset : 3;
    unsigned : 0;
    bool isLeap : 1;
};

struct Flags {
    unsigned char low : 4, high : 4;
    Flags() : low(17), high(2) {}
};

int main() {
    Date date = {31, 12, 3, true};
    date.day++;
    date.month += 7;
    date.offset = date.offset + 2;
    std::cout << date.day << ' ' << date.month << ' ' << date.offset << ' ' << date.isLeap << ' ' << (date.month - 5 < 0) << '\n';
    std::cout << int(Flags().low) << ' ' << sizeof(Date) << ' ' << sizeof(Flags) << '\n';
}
