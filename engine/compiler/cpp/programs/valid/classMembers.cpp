#include <iostream>
#include <string>
using namespace std;

class Account {
    class Ledger { public: int entries = 0; };
    static inline int nextId = 1;
    static const int fee = 2;
    const int id;
    mutable int readCount = 0;
    Ledger ledger;
    double balance;
    friend class Auditor;
public:
    explicit Account(double start) : id(nextId++), balance(start) {}
    Account() : Account(10) {}
    Account &withdraw(double amount = 1);
    double getBalance() const { readCount++; return balance; }
    static int count() { return nextId - 1; }
};
Account &Account::withdraw(double amount) { balance -= amount + fee; ledger.entries++; return *this; }
class Auditor { public: void report(const Account &a) { cout << a.id << a.readCount << a.ledger.entries << endl; } };
struct Savings : Account { using Account::Account; };
int main() {
    Account first;
    Savings second(50);
    cout << second.withdraw().withdraw(4).getBalance() << Account::count() << ' ';
    Auditor{}.report(second);
}
