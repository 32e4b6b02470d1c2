import java.io.*;

public class Main {
    static int count() {
        int i = 0;
        try {
            return i++;
        } finally {
            i += 10;
            System.out.println("finally " + i);
        }
    }

    static void rethrow(int level) throws Exception {
        try {
            if (level == 0)
                throw new java.io.IOException("disk");
            rethrow(level - 1);
        } catch (final java.io.IOException e) {
            System.out.println("level " + level);
            throw e;
        }
    }

    public static void main(String[] args) {
        System.out.println(count());
        for (int i = 0; i < 3; i++) {
            try {
                if (i == 1)
                    continue;
                if (i == 2)
                    break;
            } finally {
                System.out.println("pass " + i);
            }
        }
        try {
            rethrow(1);
        } catch (Throwable t) {
            System.out.println(t.toString());
        }
        try {
            throw new Error("fatal");
        } catch (Error e) {
            System.out.println(e.getLocalizedMessage());
        }
        try {
            Object[] a = new Object[2];
            System.out.println(a[0].toString());
        } catch (Exception e) {
            System.out.println("NullPointerException caught");
        }
    }
}
