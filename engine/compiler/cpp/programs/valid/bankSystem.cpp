#include <iostream>
#include <iomanip>
#include <sstream>
#include <vector>
#include <memory>
#include <map>
#include <algorithm>
using namespace std;

namespace bank {

enum class Kind : unsigned char { Deposit, Withdrawal, Interest };

struct Transaction {
    Kind kind;
    double amount;
};

class InsufficientFunds : public std::exception {
    string message;

public:
    InsufficientFunds(double missing) {
        ostringstream text;
        text << "missing " << fixed << setprecision(2) << missing;
        message = text.str();
    }
    virtual const char *what() const noexcept override { return message.c_str(); }
};

class Account {
public:
    Account(const string &owner, double balance = 0.0);
    virtual ~Account() { cout << "closing " << owner << endl; }
    virtual void withdraw(double amount);
    virtual void endMonth() {}
    void deposit(double amount) { record(Kind::Deposit, amount); }
    double getBalance() const { return balance; }
    friend ostream &operator<<(ostream &out, const Account &account);

protected:
    void record(Kind kind, double amount) {
        history.push_back({kind, amount});
        balance += kind == Kind::Withdrawal ? -amount : amount;
    }
    virtual double getLimit() const { return 0; }

private:
    string owner;
    double balance;
    vector<Transaction> history;
};

class Savings : public Account {
    const float rate;

public:
    Savings(string owner, double balance, float rate) : Account(owner, balance), rate(rate) {}
    void endMonth() { record(Kind::Interest, getBalance() * rate / 12); }
};

class Checking : public Account {
    double getLimit() const override { return 100; }

public:
    using Account::Account;
    void withdraw(double amount) override { Account::withdraw(amount + 0.5); }
};

}  // namespace bank

bank::Account::Account(const string &owner, double balance) : owner(owner), balance(balance) {}

void bank::Account::withdraw(double amount) {
    if (amount > balance + getLimit()) throw InsufficientFunds(amount - balance - getLimit());
    record(Kind::Withdrawal, amount);
}

namespace bank {
ostream &operator<<(ostream &out, const Account &account) {
    static const char *const names[]{"in", "out", "interest"};
    ios::fmtflags saved(out.flags());
    out << left << setw(8) << account.owner << right << fixed << setprecision(2) << setw(10) << account.balance;
    for (const auto &[kind, amount] : account.history) out << ' ' << names[static_cast<int>(kind)] << ':' << amount;
    out.flags(saved);
    return out;
}
}

int main() {
    using namespace bank;
    vector<shared_ptr<Account>> accounts{make_shared<Savings>("Ada", 1200, 0.035f), make_shared<Checking>("Alan")};
    for (auto &account : accounts) {
        account->deposit(50.25);
        for (double amount : {120.0, 2000.0}) try {
            account->withdraw(amount);
        } catch (const InsufficientFunds &error) {
            cout << error.what() << endl;
        }
        account->endMonth();
    }
    sort(accounts.begin(), accounts.end(), [](auto &a, auto &b) { return a->getBalance() < b->getBalance(); });
    for (auto account : accounts) cout << *account << (dynamic_pointer_cast<Savings>(account) ? " saver " : " ") << account.use_count() << endl;
}
