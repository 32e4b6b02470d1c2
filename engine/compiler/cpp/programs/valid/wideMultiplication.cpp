#include <iostream>
#include <cstdint>
using namespace std;

typedef unsigned long long ull;
ull mulmod(ull a, ull b, ull m) { return (unsigned __int128)a * b % m; }
ull xorshift(uint64_t &state) { state ^= state << 13; state ^= state >> 7; return state ^= state << 17; }
int main() {
    uint64_t state = 88172645463325252ULL;
    long int total = 0;
    unsigned short int wrapped = -1;
    for (register int i = 0; i < 3; i++) total += xorshift(state) % 1000;
    cout << total << ' ' << wrapped << ' ' << mulmod(state, state, 1000000000000000003ULL) << ' ' << (double)state;
}
