#include <iostream>
#include <bitset>
using namespace std;

int main() {
    unsigned mask = 0b101100;
    bitset<8> bits(mask);
    bits.set(0).flip(7);
    bits[1] = 1;
    cout << bits << ' ' << bits.count() << ' ' << (bits >> 2).to_ulong() << ' ' << (~bits & bitset<8>("1111")) << endl;
    cout << __builtin_popcount(mask) << __builtin_ctz(mask) << __builtin_clz(mask) << (mask & -mask) << ' ' << (1u << 31) << ' ' << (-8 >> 1) << endl;
}
