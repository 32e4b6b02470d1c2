public class Main {
    public static void main(String[] args) {
        long start = System.nanoTime();
        long sum = 0;
        for (int i = 0; i < 100000; i++) sum += i % 7;
        long elapsed = System.nanoTime() - start;
        System.out.println(sum + " " + (elapsed >= 0));
        System.out.println("a" + System.getProperty("line.separator") + "b");
        System.gc();
        System.out.flush();
        System.err.println("not standard output");
    }
}
