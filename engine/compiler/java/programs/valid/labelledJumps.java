public class Main {
    public static void main(String[] args) {
    outer:
        for (int i = 0; i < 4; i++) {
            for (int j = 0;; j++) {
                if (j > i)
                    continue outer;
                if (i == 3)
                    break outer;
                System.out.print(i + "" + j + " ");
            }
        }
        System.out.println();
    found: {
        for (int n : new int[] {1, 2})
            if (n == 2)
                break found;
        System.out.println("skipped");
    }
        int k = 0;
        do {
            if (k % 2 == 0)
                continue;
            System.out.print(k);
        } while (++k < 6);
        for (int a = 0, b = 5; a < b; a++, b--) System.out.print(" " + a + b);
        System.out.println();
    }
}
