var board = new Board { [0, 1] = 'x' };
board[1, 0] = 'o';
board[1, 0]++;
Console.WriteLine($"{board[0, 1]}{board[1, 0]} {board["b1"]}");

class Board
{
    readonly char[] cells = "....".ToCharArray();
    public char this[int row, int column] { get => cells[row * 2 + column]; set => cells[row * 2 + column] = value; }
    public string this[string name] => name + "=" + this[name[1] - '1', name[0] - 'a'];
}
