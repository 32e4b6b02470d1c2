import java.util.*;

class Main {
    public static void main(String[] args) {
        while (true) { if (args.length == 0) return; }
        System.out.println();
    }
}
