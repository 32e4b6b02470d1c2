#include <iostream>
#include <iomanip>
using namespace std;

ostream &tab(ostream &out) { return out << '\t'; }
int main() {
    cout << setw(8) << "name" << '|' << left << setw(6) << 12 << '|' << right << setfill('*') << setw(5) << 'c' << endl;
    cout << hex << 255 << ' ' << showbase << uppercase << 255 << ' ' << oct << 8 << dec << nouppercase << tab << 9 << endl;
    cout << boolalpha << true << noboolalpha << ' ' << false << ' ' << showpos << 5 << noshowpos << endl;
    cout << internal << setfill('0') << setw(6) << -12 << ' ' << showpoint << 2.0 << endl;
    cout.setf(ios::fixed);
    cout.precision(3);
    cout.width(9);
    cout << 3.14159 << endl;
    cout << "héllo → 世界" << endl;
}
