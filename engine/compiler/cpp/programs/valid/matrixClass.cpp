#include <iostream>
#include <iomanip>
#include <vector>
#include <array>
#include <cassert>
#include <cmath>
#include <initializer_list>
#include <stdexcept>

template <typename T, std::size_t Rows, std::size_t Columns = Rows>
class Matrix {
    std::array<std::array<T, Columns>, Rows> cells{};

public:
    Matrix() = default;

    Matrix(std::initializer_list<std::initializer_list<T>> rows) {
        assert(rows.size() == Rows);
        auto target = cells.begin();
        for (const auto &row : rows) std::copy(row.begin(), row.end(), (target++)->begin());
    }

    static Matrix identity() {
        static_assert(Rows == Columns, "only a square matrix has an identity");
        Matrix result;
        for (std::size_t i = 0; i < Rows; ++i) result(i, i) = T(1);
        return result;
    }

    T &operator()(std::size_t r, std::size_t c) { return cells.at(r).at(c); }
    const T &operator()(std::size_t r, std::size_t c) const { return cells[r][c]; }
    auto &operator[](std::size_t r) { return cells[r]; }

    template <std::size_t Width>
    Matrix<T, Rows, Width> operator*(const Matrix<T, Columns, Width> &other) const {
        Matrix<T, Rows, Width> product;
        for (std::size_t r = 0; r < Rows; ++r)
            for (std::size_t c = 0; c < Width; ++c)
                for (std::size_t k = 0; k < Columns; ++k) product(r, c) += (*this)(r, k) * other(k, c);
        return product;
    }

    Matrix<T, Columns, Rows> transposed() const {
        Matrix<T, Columns, Rows> result;
        for (std::size_t r = 0; r < Rows; ++r)
            for (std::size_t c = 0; c < Columns; ++c) result[c][r] = cells[r][c];
        return result;
    }

    bool operator==(const Matrix &other) const { return cells == other.cells; }
};

template <typename T, std::size_t R, std::size_t C>
std::ostream &operator<<(std::ostream &out, const Matrix<T, R, C> &m) {
    for (std::size_t r = 0; r < R; ++r, out << '\n')
        for (std::size_t c = 0; c < C; ++c) out << std::setw(14) << m(r, c);
    return out;
}

template <typename M>
M power(M base, unsigned exponent) {
    M result = M::identity();
    for (; exponent; exponent /= 2, base = base * base)
        if (exponent % 2) result = result * base;
    return result;
}

template <std::size_t N>
double determinant(Matrix<double, N> m) {
    double result = 1;
    for (std::size_t i = 0; i < N; ++i) {
        std::size_t pivot = i;
        for (auto r = i + 1; r < N; ++r)
            if (std::abs(m(r, i)) > std::abs(m(pivot, i))) pivot = r;
        if (pivot != i) {
            std::swap(m[i], m[pivot]);
            result = -result;
        }
        result *= m(i, i);
        for (auto r = i + 1; r < N; ++r)
            for (std::size_t c = N; c-- > i;) m(r, c) -= m(i, c) * m(r, i) / m(i, i);
    }
    return result;
}

int main() {
    Matrix<int, 2, 3> wide{{1, 2, 3}, {4, 5, 6}};
    std::cout << wide * wide.transposed() << power(Matrix<unsigned long long, 2>{{1, 1}, {1, 0}}, 60);
    std::cout << determinant<3>({{2, -1, 0}, {4, 3, 1.5}, {0, 7, 5}}) << (wide == wide.transposed().transposed()) << '\n';
    try {
        wide(2, 0) = 1;
    } catch (const std::out_of_range &error) {
        std::cout << error.what() << '\n';
    }
}
