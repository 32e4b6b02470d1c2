#include <iostream>
#include <array>
#include <bitset>
#include <optional>
#include <vector>
#include <algorithm>

class Sudoku {
public:
    static constexpr int size = 9;
    using Grid = std::array<std::array<int, size>, size>;

    explicit Sudoku(const Grid &start) {
        for (int r = 0; r < size; ++r)
            for (int c = 0; c < size; ++c)
                if (start[r][c]) toggle({r, c}, start[r][c]);
    }

    bool solve() {
        const auto cell = findMostConstrained();
        if (!cell.has_value()) return true;
        const Digits used = getUsed(*cell);
        for (int digit = 1; digit <= size; ++digit) {
            if (used.test(digit)) continue;
            ++guessCount;
            toggle(cell.value(), digit);
            if (solve()) return true;
            toggle(*cell, digit);
        }
        return false;
    }

    void print(std::ostream &out = std::cout) const {
        for (int r = 0; r < size; ++r) {
            if (r && r % 3 == 0) out << "------+-------+------\n";
            for (int c = 0; c < size; ++c) {
                if (c && c % 3 == 0) out << "| ";
                out << grid[r][c] << (c + 1 == size ? '\n' : ' ');
            }
        }
        out << guessCount << " guesses\n";
    }

private:
    using Digits = std::bitset<size + 1>;

    struct Cell {
        int row, column;
        constexpr int box() const { return row / 3 * 3 + column / 3; }
    };

    Digits getUsed(Cell cell) const { return rows[cell.row] | columns[cell.column] | boxes[cell.box()]; }

    void toggle(Cell cell, int digit) {
        grid[cell.row][cell.column] ^= digit;
        for (Digits *digits : {&rows[cell.row], &columns[cell.column], boxes + cell.box()}) digits->flip(digit);
    }

    std::optional<Cell> findMostConstrained() const {
        std::optional<Cell> best = {};
        for (int index = 0; index < size * size; ++index) {
            Cell cell{index / size, index % size};
            if (grid[cell.row][cell.column]) continue;
            if (!best || getUsed(cell).count() > getUsed(*best).count()) best = cell;
        }
        return best;
    }

    Grid grid = {};
    Digits rows[size], columns[size], boxes[size];
    long guessCount = 0;
};

int main() {
    const Sudoku::Grid puzzle = {{
        {{3, 0, 6, 5, 0, 8, 4, 0, 0}},
        {{5, 2, 0, 0, 0, 0, 0, 0, 0}},
        {{0, 8, 7, 0, 0, 0, 0, 3, 1}},
        {0, 0, 3, 0, 1, 0, 0, 8, 0},
        {9, 0, 0, 8, 6, 3, 0, 0, 5},
        {0, 5, 0, 0, 9, 0, 6, 0, 0},
        {1, 3, 0, 0, 0, 0, 2, 5, 0},
        {0, 0, 0, 0, 0, 0, 0, 7, 4},
        {0, 0, 5, 2, 0, 6, 3},
    }};
    Sudoku sudoku{puzzle};
    if (sudoku.solve()) sudoku.print();
    else std::cout << "No solution exists";
}
