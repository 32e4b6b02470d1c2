#include <iomanip>
#include <iostream>
#include <iterator>
#include <sstream>
using namespace std;

struct Point { int x; };
istream& operator>>(istream& stream, Point& point) { return stream >> point.x; }

int main() {
    stringstream captured;
    streambuf* original = cout.rdbuf(captured.rdbuf());
    cout << "hidden " << quoted("a \"b\"");
    cout.rdbuf(original);
    string word, phrase;
    captured >> word >> quoted(phrase);
    cout << word << '|' << phrase << '\n';

    ios saved(nullptr);
    saved.copyfmt(cout);
    cout << hex << 255 << ' ';
    cout.copyfmt(saved);
    istringstream input("0x10 010 abcdef rest of it");
    int first, second;
    char letters[4];
    input >> setbase(0) >> first >> second >> setw(4) >> letters;
    cout << first << ' ' << second << ' ' << letters << ' ' << input.read(letters, 3).gcount() << input.rdbuf() << '\n';

    Point point;
    istringstream("42") >> point;
    ostringstream output("abc", ios::ate);
    output << point.x;
    output.seekp(1) << '-';
    istringstream copy(output.str());
    cout << string(istreambuf_iterator<char>(copy), {}) << '\n';
}
