#include <iostream>
#include <iomanip>
using namespace std;

int main() {
    int rows = 5, coef = 1;
    for (int i = 0; i < rows; i++) {
        cout << string(2 * (rows - i), ' ');
        for (int j = 0; j <= i; j++) { coef = j == 0 ? 1 : coef * (i - j + 1) / j; cout << setw(4) << coef; }
        cout << endl;
    }
    for (char c = 'A'; c <= 'D'; ++c) cout << setfill(c) << setw(c - 'A' + 2) << "\n";
    cout << char(65 + 2) << int('a') << (char)('z' - 1) << '\x41' << "\101\t\"q\"\\" << flush;
}
