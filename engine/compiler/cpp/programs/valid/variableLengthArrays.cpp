#include <iostream>
#include <cstring>
using namespace std;

int countPaths(int rows, int columns) {
    int paths[rows][columns];
    memset(paths, 0, sizeof(paths));
    for (int r = 0; r < rows; r++)
        for (int c = 0; c < columns; c++) paths[r][c] = r == 0 || c == 0 ? 1 : paths[r - 1][c] + paths[r][c - 1];
    cout << sizeof(paths) << ' ';
    return paths[rows - 1][columns - 1];
}
int main() {
    int n = 4;
    long totals[n + 1] = {5};
    string names[n];
    names[3] = "last";
    cout << countPaths(n, 5) << totals[0] << totals[4] << names[3] << sizeof(totals) / sizeof(*totals) << endl;
}
