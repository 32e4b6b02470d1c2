#include <iostream>
#include <climits>
#include <cstdint>
using namespace std;

int main() {
    int a = -17, b = 5;
    cout << a / b << ' ' << a % b << ' ' << (a >> 1) << ' ' << (~a ^ b) << endl;
    unsigned u = 0;
    u -= 1;
    cout << u << ' ' << u * u << ' ' << u / 7 << ' ' << (a < u) << endl;
    long long big = LLONG_MAX;
    unsigned long long huge = ULLONG_MAX;
    cout << big / 3 << ' ' << huge % 1000000007 << ' ' << huge * 3 << ' ' << (1LL << 40) << endl;
    short s = 32767;
    s++;
    uint8_t byte = 250;
    byte += 10;
    cout << s << ' ' << +byte << ' ' << 0x1F << ' ' << 017 << ' ' << 0b101 << ' ' << 1'000'000 << endl;
    cout << (int)3000000000LL << ' ' << (char)('a' + 1) << ' ' << 'a' + 1 << ' ' << true + true << endl;
}
