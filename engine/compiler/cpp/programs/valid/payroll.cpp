#include <iostream>
#include <iomanip>
#include <string>
#include <vector>
#include <typeinfo>
#include <cstring>
using namespace std;

class Person {
protected:
    char name[30];

public:
    Person(const char *n = "nobody") {
        strncpy(name, n, sizeof name);
        cout << "Person " << name << endl;
    }
    virtual ~Person() { cout << "~Person " << name << endl; }
    const char *getName() const { return name; }
};

class Printable {
public:
    virtual void print(ostream &) const = 0;
    virtual ~Printable() {}
};

ostream &operator<<(ostream &out, const Printable &item) {
    item.print(out);
    return out;
}

class Employee : virtual public Person, public Printable {
    static unsigned nextNumber;
    const unsigned number;

public:
    Employee() : number(++nextNumber) {}
    virtual double pay() const = 0;
    void print(ostream &out) const {
        out << setfill('0') << setw(3) << number << setfill('.') << setw(12) << name;
        out << setiosflags(ios::fixed | ios::showpoint) << setprecision(2) << setw(12) << pay();
    }
};

unsigned Employee::nextNumber = 0;

class Hourly : public Employee {
    float hours, rate;

public:
    Hourly(const char *n, float h, float r) : Person(n), hours(h), rate(r) {}
    double pay() const { return hours <= 40 ? hours * rate : (40 + (hours - 40) * 1.5) * rate; }
};

class Shareholder : public virtual Person {
public:
    int shares;
    Shareholder(int count) : shares(count) {}
    ~Shareholder() { cout << "~Shareholder" << endl; }
};

class Director : public Employee, public Shareholder {
    vector<Employee *> reports;

public:
    Director(string n, int count) : Person(n.c_str()), Shareholder(count) {}
    ~Director() {
        for (vector<Employee *>::size_type i = 0; i < reports.size(); i++) delete reports.at(i);
    }
    Director &operator<<(Employee *report) {
        reports.push_back(report);
        return *this;
    }
    double pay() const { return 5000 + shares * .125; }
    void print(ostream &out) const {
        Employee::print(out);
        for (Employee *const report : reports) out << "\n  " << *report;
    }
};

int main() {
    Director *director = new Director("Grace", 333);
    *director << new Hourly("Linus", 45.5, 20.1) << new Hourly("Ken", 12, 33.33f);
    Printable *printable = director;
    cout << *printable << endl;
    if (Shareholder *holder = dynamic_cast<Shareholder *>(printable)) cout << holder->getName() << holder->shares << endl;
    cout << (typeid(*printable) != typeid(Hourly)) << endl;
    delete printable;
    return 0;
}
