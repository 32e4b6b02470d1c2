#include <iostream>
using namespace std;

class Test {
    static int count;
    int id;
public:
    Test() { id = ++count; cout << "Constructor " << id << endl; }
    Test(Test &t) { id = t.id + 10; cout << "Copy " << id << endl; }
    ~Test(void) { cout << "Destructor " << id << endl; }
    inline void show();
    static void total(void) { cout << count << endl; }
};
int Test::count;
inline void Test ::show() { cout << "id " << id << endl; }
void byValue(Test t) { t.show(); }
class Person { public: Person(int x) { cout << "Person " << x << endl; } };
class Faculty : public Person { public: Faculty(int x) : Person(x) {} };
class Student : public Person { public: Student(int x) : Person(x + 1) {} };
class TA : public Faculty, public Student { public: TA(int x) : Student(x), Faculty(x) {} };
main() {
    Test a, many[2];
    byValue(a);
    Test::total();
    a.total();
    Test();
    TA ta(30);
}
