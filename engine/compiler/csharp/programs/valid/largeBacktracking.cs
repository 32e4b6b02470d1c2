using System;
using System.Collections.Generic;
using System.Linq;
using static System.Console;

static class Puzzles
{
    const string Sudoku = "53..7....6..195....98....6.8...6...34..8.3..17...2...6.6....28....419..5....8..79";
    static readonly int[] RowSteps = { 2, 1, -1, -2, -2, -1, 1, 2 }, ColumnSteps = { 1, 2, 2, 1, -1, -2, -2, -1 };

    static int CountQueens(int size, int columns = 0, int rising = 0, int falling = 0)
    {
        int all = (1 << size) - 1, count = columns == all ? 1 : 0;
        for (int free = all & ~(columns | rising | falling); free != 0; free &= free - 1)
        {
            int bit = free & -free;
            count += CountQueens(size, columns | bit, (rising | bit) << 1, (falling | bit) >> 1);
        }
        return count;
    }

    static bool Solve(char[][] grid, int cell = 0)
    {
        if (cell == 81) return true;
        int row = Math.DivRem(cell, 9, out int column);
        if (grid[row][column] != '.') return Solve(grid, cell + 1);
        for (char digit = '1'; digit <= '9'; digit++)
        {
            bool isTaken = false;
            for (int other = 0; other < 9; other++)
                isTaken |= grid[row][other] == digit || grid[other][column] == digit || grid[row / 3 * 3 + other / 3][column / 3 * 3 + other % 3] == digit;
            if (isTaken) continue;
            grid[row][column] = digit;
            if (Solve(grid, cell + 1)) return true;
        }
        grid[row][column] = '.';
        return false;
    }

    static bool Tour(byte[,] board, int row, int column, byte move)
    {
        if ((uint)row >= 5 || (uint)column >= 5 || board[row, column] != 0) return false;
        board[row, column] = move;
        if (move == board.Length) return true;
        for (int step = 0; step < 8; step++)
            if (Tour(board, row + RowSteps[step], column + ColumnSteps[step], (byte)(move + 1))) return true;
        board[row, column] = 0;
        return false;
    }

    static IEnumerable<IEnumerable<T>> Permute<T>(this IEnumerable<T> items)
    {
        if (!items.Any()) return new[] { Enumerable.Empty<T>() };
        return items.SelectMany((item, index) => items.Where((_, other) => other != index).Permute().Select(rest => rest.Prepend(item)));
    }

    static void ListSubsets(int[] numbers, int start, int remaining, List<int> chosen, IList<IList<int>> results)
    {
        if (remaining == 0) results.Add(new List<int>(chosen));
        for (int index = start; index < numbers.Length && numbers[index] <= remaining; index++)
        {
            chosen.Add(numbers[index]);
            ListSubsets(numbers, index + 1, remaining - numbers[index], chosen, results);
            chosen.RemoveAt(chosen.Count - 1);
        }
    }

    static void Main()
    {
        WriteLine(string.Join(" ", from size in Enumerable.Range(4, 5) select CountQueens(size)));
        char[][] grid = Sudoku.Chunk(9).ToArray();
        if (Solve(grid)) Array.ForEach(grid, WriteLine);
        var board = new byte[5, 5];
        Tour(board, 0, 0, 1);
        int printed = 0;
        foreach (var move in board) Write("{0,3}{1}", move, ++printed % 5 == 0 ? Environment.NewLine : "");
        WriteLine(string.Join(" ", "abc".Permute().Select(letters => new string(letters.ToArray()))));
        var results = new List<IList<int>>();
        ListSubsets(new[] { 1, 2, 3, 5, 7 }, 0, 10, new List<int>(), results);
        results.ForEach(subset => WriteLine("[" + string.Join(", ", subset) + "]"));
    }
}
