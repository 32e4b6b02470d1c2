#include <iostream>
#include <numeric>
#include <stdexcept>
#include <set>
#include <vector>
#include <sstream>
#include <algorithm>

class Fraction {
private:
    long m_numerator{0};
    long m_denominator{1};

    void reduce() {
        const auto divisor{std::gcd(m_numerator, m_denominator) * (m_denominator < 0 ? -1 : 1)};
        m_numerator /= divisor;
        m_denominator /= divisor;
    }

public:
    Fraction(long numerator = 0, long denominator = 1) : m_numerator{numerator}, m_denominator{denominator} {
        if (denominator == 0) throw std::invalid_argument("zero denominator");
        reduce();
    }

    explicit operator double() const { return static_cast<double>(m_numerator) / m_denominator; }
    Fraction operator-() const { return {-m_numerator, m_denominator}; }
    bool operator!() const { return m_numerator == 0; }

    Fraction &operator+=(const Fraction &other) {
        return *this = Fraction{m_numerator * other.m_denominator + other.m_numerator * m_denominator, m_denominator * other.m_denominator};
    }

    Fraction &operator++() { return *this += 1; }

    const Fraction operator++(int) {
        Fraction previous{*this};
        operator++();
        return previous;
    }

    friend Fraction operator*(const Fraction &a, const Fraction &b);
    friend Fraction operator/(const Fraction &a, const Fraction &b);
    friend bool operator<(const Fraction &a, const Fraction &b);
    friend std::ostream &operator<<(std::ostream &out, const Fraction &f);
    friend std::istream &operator>>(std::istream &in, Fraction &f);
};

Fraction operator+(Fraction a, const Fraction &b) { return a += b; }
Fraction operator-(const Fraction &a, const Fraction &b) { return operator+(a, -b); }

Fraction operator*(const Fraction &a, const Fraction &b) {
    return Fraction(a.m_numerator * b.m_numerator, a.m_denominator * b.m_denominator);
}

Fraction operator/(const Fraction &a, const Fraction &b) { return a * Fraction{b.m_denominator, b.m_numerator}; }

bool operator<(const Fraction &a, const Fraction &b) { return (a - b).m_numerator < 0; }

std::ostream &operator<<(std::ostream &out, const Fraction &f) {
    out << f.m_numerator;
    return f.m_denominator == 1 ? out : out << '/' << f.m_denominator;
}

std::istream &operator>>(std::istream &in, Fraction &f) {
    char slash{};
    long numerator, denominator;
    if (in >> numerator >> slash >> denominator && slash == '/') f = {numerator, denominator};
    else in.setstate(std::ios_base::failbit);
    return in;
}

int main() {
    std::vector<Fraction> values;
    std::stringstream text{"1/2 -6/8 10/4 3:4"};
    for (Fraction f; text >> f;) values.push_back(f);
    Fraction total = std::accumulate(values.begin(), values.end(), Fraction{});
    std::cout << total++ << ' ' << total << ' ' << 2 * total - 1 << ' ' << double(total) << ' ' << !total << '\n';
    std::set<Fraction> farey;
    for (int d = 1; d <= 5; ++d)
        for (int n = 0; n <= d; ++n) farey.emplace(n, d);
    for (const Fraction &f : farey) std::cout << f << ' ';
    const auto [low, high] = std::minmax_element(values.begin(), values.end());
    try {
        std::cout << *low << ' ' << *high << ' ' << *low / 0;
    } catch (const std::exception &error) {
        std::cout << error.what();
    }
}
