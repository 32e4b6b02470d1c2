class Main {
    public static void main(String args[]) {
        int rows = 4, k = 0;
        for (int i = 1; i <= rows; ++i, k = 0) {
            for (int space = 1; space <= rows - i; ++space) System.out.print("  ");
            while (k != 2 * i - 1) {
                System.out.print("* ");
                ++k;
            }
            System.out.println();
        }
        char last = 'D', alphabet = 'A';
        for (int i = 1; i <= (last - 'A' + 1); ++i) {
            for (int j = 1; j <= i; ++j) System.out.print(alphabet + " ");
            ++alphabet;
            System.out.println();
        }
    }
}
