#include <iostream>
#include <set>
#include <map>
#include <vector>
#include <string>
#include <algorithm>
#include <utility>
#include <tuple>

namespace life {

using Cell = std::pair<int, int>;

class Board {
    std::set<Cell> cells;

public:
    Board() = default;

    Board(std::initializer_list<const char *> rows) {
        int y = 0;
        for (std::string row : rows) {
            for (auto x = row.find('#'); x != row.npos; x = row.find('#', x + 1)) cells.emplace(y, x);
            ++y;
        }
    }

    Board step() const {
        std::map<Cell, unsigned short> neighbours;
        for (const auto &[y, x] : cells)
            for (int dy : {-1, 0, 1})
                for (int dx = -1; dx <= 1; ++dx) neighbours[Cell(y + dy, x + dx)] += dy or dx;
        Board next;
        for (const std::pair<const Cell, unsigned short> &entry : neighbours) {
            const bool isAlive = cells.find(entry.first) != cells.end();
            if (entry.second == 3 || (isAlive and entry.second == 2)) next.cells.insert(next.cells.end(), entry.first);
        }
        return next;
    }

    std::tuple<Cell, Cell> bounds() const {
        auto byColumn = [](Cell a, Cell b) -> bool { return a.second < b.second; };
        auto extremes = std::minmax_element(cells.begin(), cells.end(), byColumn);
        return std::make_tuple(Cell{cells.begin()->first, extremes.first->second}, Cell{cells.rbegin()->first, extremes.second->second});
    }

    Board normalized() const {
        Cell corner;
        std::tie(corner, std::ignore) = bounds();
        Board moved;
        std::transform(cells.begin(), cells.end(), std::inserter(moved.cells, moved.cells.begin()), [corner](Cell cell) {
            return std::make_pair(cell.first - corner.first, cell.second - corner.second);
        });
        return moved;
    }

    std::vector<std::string> draw() const {
        const auto [first, last] = bounds();
        std::vector<std::string> rows(last.first - first.first + 1, std::string(last.second - first.second + 1, '.'));
        for (Cell cell : cells) rows[cell.first - first.first][cell.second - first.second] = '#';
        return rows;
    }

    friend bool operator<(const Board &a, const Board &b) { return a.cells < b.cells; }
};

int findPeriod(Board board) {
    std::map<Board, int> seen;
    for (int generation = 0;; ++generation, board = board.step()) {
        auto [position, isNew] = seen.try_emplace(board.normalized(), generation);
        if (not isNew) return generation - position->second;
    }
}

}  // namespace life

int main() {
    const std::pair<const char *, life::Board> patterns[] = {
        {"glider", {".#.", "..#", "###"}},
        {"blinker", {"###"}},
        {"block", {"##", "#."}},
    };
    for (const auto &[name, board] : patterns) {
        std::cout << name << " repeats every " << findPeriod(board) << '\n';
        for (auto &&row : board.step().draw()) {
            std::cout << "  " << row << '\n';
        }
    }
}
