#include <iostream>
#include <cstdlib>
using namespace std;

struct Noisy { const char *name; ~Noisy() { cout << name << " destroyed\n"; } };
Noisy global{"global"};
void check(int n) {
    Noisy local{"local"};
    if (n > 1) { cerr << "stop" << endl; exit(EXIT_SUCCESS); }
}
int main() { for (int i = 1;; i++) check(i); }
