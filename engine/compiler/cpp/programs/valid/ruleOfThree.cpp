#include <iostream>
#include <cstring>
using namespace std;

class String {
    char *s;
    int size;
public:
    String(const char *str = NULL);
    ~String() { cout << "free " << s << endl; delete[] s; }
    String(const String &);
    String &operator=(String other) { std::swap(s, other.s); size = other.size; return *this; }
    friend String operator+(const String &a, const String &b);
    friend istream &operator>>(istream &in, String &target) { char word[20]; in >> word; target = word; return in; }
    operator const char *() const { return s; }
};
String::String(const char *str) : s(new char[strlen(str) + 1]), size(strlen(str)) { strcpy(s, str); }
String::String(const String &old) { size = old.size; s = new char[size + 1]; memcpy(s, old.s, size + 1); cout << "copy\n"; }
String operator+(const String &a, const String &b) { char joined[40]; return String(strcat(strcpy(joined, a.s), b.s)); }
int main() {
    String first("Hello"), second = first;
    cin >> second;
    first = first + second;
    cout << first << strlen(second) << endl;
}
