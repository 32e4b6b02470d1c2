#include <bits/stdc++.h>
using namespace std;

class BigInt {
    static constexpr int BASE = 1000000000;
    vector<int> limbs;

    void trim() {
        while (!limbs.empty() && !limbs.back()) limbs.pop_back();
    }

public:
    BigInt(unsigned long long value = 0ull) {
        for (; value; value /= BASE) limbs.push_back(value % BASE);
    }

    BigInt(const string &digits) {
        for (int end = (int)digits.size(); end > 0; end -= 9) {
            int start = max(0, end - 9);
            if (!all_of(digits.begin() + start, digits.begin() + end, ::isdigit)) throw("not a number");
            limbs.push_back(atoi(digits.substr(start, end - start).c_str()));
        }
        trim();
    }

    BigInt &operator+=(const BigInt &other) {
        int carry = 0;
        for (size_t i = 0; i < max(limbs.size(), other.limbs.size()) || carry; ++i) {
            if (i == limbs.size()) limbs.push_back(0);
            limbs[i] += carry + (i < other.limbs.size() ? other.limbs[i] : 0);
            carry = limbs[i] >= BASE;
            if (carry) limbs[i] -= BASE;
        }
        return *this;
    }

    friend BigInt operator+(BigInt a, const BigInt &b) { return a += b; }
    friend BigInt operator*(const BigInt &, const BigInt &);

    pair<BigInt, int> divide(int divisor) const {
        BigInt quotient(*this);
        int64_t rest = 0;
        for (auto it = quotient.limbs.rbegin(); it != quotient.limbs.rend(); it++) {
            rest = rest * BASE + *it;
            *it = rest / divisor;
            rest %= divisor;
        }
        quotient.trim();
        return {quotient, rest};
    }

    bool operator<(const BigInt &other) const {
        if (limbs.size() != other.limbs.size()) return limbs.size() < other.limbs.size();
        return lexicographical_compare(limbs.rbegin(), limbs.rend(), other.limbs.rbegin(), other.limbs.rend());
    }

    friend ostream &operator<<(ostream &out, const BigInt &n) {
        out << (n.limbs.empty() ? 0 : n.limbs.back());
        for (int i = int(n.limbs.size()) - 2; i >= 0; --i) out << setw(9) << setfill('0') << n.limbs[i];
        return out;
    }
};

BigInt operator*(const BigInt &a, const BigInt &b) {
    BigInt product;
    product.limbs.resize(a.limbs.size() + b.limbs.size());
    for (size_t i = 0; i < a.limbs.size(); ++i)
        for (int j = 0, carry = 0; j < (int)b.limbs.size() || carry; ++j) {
            long long current = product.limbs[i + j] + a.limbs[i] * 1ll * (j < (int)b.limbs.size() ? b.limbs[j] : 0) + carry;
            product.limbs[i + j] = int(current % BigInt::BASE);
            carry = int(current / BigInt::BASE);
        }
    product.trim();
    return product;
}

int main() {
    BigInt factorial = 1, a = 0ull, b(1);
    for (int i = 2; i <= 30; i++) factorial = factorial * i;
    for (int i = 0; i < 150; i++) tie(a, b) = make_pair(b, a + b);
    cout << factorial << '\n' << a << '\n' << max(a, factorial).divide(97).second << '\n';
    try {
        cout << BigInt(string("123456789012345678901")) + 1 << '\n';
        BigInt broken(string("12x"));
    } catch (const char *message) {
        cout << message << '\n';
    }
}
