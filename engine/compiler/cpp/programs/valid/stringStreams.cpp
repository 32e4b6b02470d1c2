#include <iostream>
#include <sstream>
#include <iomanip>
#include <vector>
using namespace std;

int main() {
    istringstream input("12 apples 3.5");
    int count; string fruit; double price;
    input >> count >> fruit >> price;
    ostringstream output;
    output << fruit << ':' << fixed << setprecision(1) << count * price;
    cout << output.str() << endl;
    stringstream fields("a,,b c,d");
    for (string field; getline(fields, field, ',');) cout << '<' << field << '>';
    stringstream both;
    both << hex << 255 << ' ' << 16;
    both >> count;
    cout << count << both.str() << endl;
}
