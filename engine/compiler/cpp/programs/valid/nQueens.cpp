#include <bits/stdc++.h>
using namespace std;

#define N 6
bool isSafe(int board[N][N], int row, int col) {
    int i, j;
    for (i = 0; i < col; i++) if (board[row][i]) return false;
    for (i = row, j = col; i >= 0 && j >= 0; i--, j--) if (board[i][j]) return false;
    for (i = row, j = col; j >= 0 && i < N; i++, j--) if (board[i][j]) return false;
    return true;
}
bool solve(int board[][N], int col) {
    if (col >= N) return true;
    for (int i = 0; i < N; i++) {
        if (!isSafe(board, i, col)) continue;
        board[i][col] = 1;
        if (solve(board, col + 1)) return true;
        board[i][col] = 0;
    }
    return false;
}
int main() {
    int board[N][N] = {0};
    solve(board, 0);
    for (auto &row : board) { for (int cell : row) cout << (cell ? "Q " : ". "); cout << "\n"; }
}
