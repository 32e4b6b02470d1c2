#include <iostream>
#include <string>
#include <limits>
using namespace std;

int main() {
    int count;
    cin >> count;
    long long sum = 0;
    for (int i = 0, value; i < count; i++) {
        cin >> value;
        sum += value;
    }
    cin.ignore(numeric_limits<streamsize>::max(), '\n');
    string line, word;
    getline(cin, line);
    double ratio;
    char letter;
    cin >> word >> ratio >> letter;
    cout << sum << '|' << line << '|' << word << '|' << ratio << '|' << letter << endl;
    if (!(cin >> count)) {
        cin.clear();
        cin >> word;
        cout << "not a number: " << word << endl;
    }
    while (cin >> count) cout << count * 2 << ' ';
    cout << cin.eof() << endl;
}
