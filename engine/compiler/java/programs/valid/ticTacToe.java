import java.text.*;
import java.util.*;
import java.util.stream.*;

public class Main {
    enum Player {
        X,
        O;
        Player opponent() {
            return this == X ? O : X;
        }
    }

    static class Board {
        private static final int[][] LINES = {
            {0, 1, 2},
            {3, 4, 5},
            {6, 7, 8},
            {0, 3, 6},
            {1, 4, 7},
            {2, 5, 8},
            {0, 4, 8},
            {2, 4, 6},
        };
        private final Player[] cells = new Player[9];

        Player winner() {
            for (int[] l : LINES)
                if (cells[l[0]] != null && cells[l[0]] == cells[l[1]] && cells[l[1]] == cells[l[2]])
                    return cells[l[0]];
            return null;
        }

        int[] moves() {
            return IntStream.range(0, 9).filter(i -> cells[i] == null).toArray();
        }

        @Override
        public String toString() {
            StringBuilder sb = new StringBuilder();
            for (int i = 0; i < 9; i++)
                sb.append(cells[i] == null ? "-" : cells[i])
                    .append(i % 3 == 2 ? System.lineSeparator() : '|');
            return sb.toString();
        }
    }

    static long visited = 0L;

    static int negamax(Board board, Player player, int alpha, int beta) {
        visited++;
        if (board.winner() != null)
            return -1;
        int[] moves = board.moves();
        if (moves.length == 0)
            return 0;
        for (int move : moves) {
            board.cells[move] = player;
            alpha = Integer.max(alpha, -negamax(board, player.opponent(), -beta, -alpha));
            board.cells[move] = null;
            if (alpha >= beta)
                break;
        }
        return alpha;
    }

    static int chooseMove(Board board, Player player) {
        int best = -1, bestScore = Integer.MIN_VALUE;
        for (int move : board.moves()) {
            board.cells[move] = player;
            int score = -negamax(board, player.opponent(), -2, 2);
            board.cells[move] = null;
            if (score > bestScore) {
                bestScore = score;
                best = move;
            }
        }
        return best;
    }

    public static void main(String[] args) throws InterruptedException {
        Board board = new Board();
        Scanner in = new Scanner(System.in);
        Player turn = Player.X;
        while (board.winner() == null && board.moves().length > 0) {
            int move;
            if (turn == Player.X) {
                try {
                    move = Integer.valueOf(in.nextLine().trim());
                } catch (NumberFormatException e) {
                    System.out.println("Bad input: " + e.getMessage());
                    continue;
                }
                if (board.cells[move] != null) {
                    System.out.println("Taken");
                    continue;
                }
            } else {
                Thread.sleep(1);
                move = chooseMove(board, turn);
            }
            board.cells[move] = turn;
            turn = turn.opponent();
        }
        System.out.print(board);
        System.out.println(Objects.toString(board.winner(), "Draw") + " after " + visited);
    }
}
