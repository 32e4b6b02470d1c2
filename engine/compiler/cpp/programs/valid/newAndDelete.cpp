#include <iostream>
using namespace std;

struct Cell {
    static int liveCount;
    int id = ++liveCount;
    ~Cell() { cout << "~" << id << ' '; }
};
int Cell::liveCount = 0;
int main() {
    int *single = new int(5), size = 3;
    double *values = new double[size]{1.5, 2.5};
    int **matrix = new int *[size];
    for (int i = 0; i < size; i++) matrix[i] = new int[size]();
    matrix[1][2] = *single;
    cout << matrix[1][2] + values[1] + values[2] << endl;
    Cell *cells = new Cell[size], *none = nullptr;
    delete new Cell;
    delete[] cells;
    delete none;
    delete single;
}
