public class Main {
    static int moves;

    static void move(int n, char from_rod, char to_rod, char aux_rod) {
        if (n == 0)
            return;
        move(n - 1, from_rod, aux_rod, to_rod);
        if (++moves < 6)
            System.out.println("Move disk " + n + " from " + from_rod + " to " + to_rod);
        move(n - 1, aux_rod, to_rod, from_rod);
    }

    static long ackermann(long m, long n) {
        return m == 0 ? n + 1 : n == 0 ? ackermann(m - 1, 1) : ackermann(m - 1, ackermann(m, n - 1));
    }

    public static void main(String[] args) {
        move(10, 'A', 'C', 'B');
        System.out.println(moves + " " + ackermann(3, 5));
    }
}
