public class Main {
    public static void main(String[] args) {
        double[] values = {1.5};
        for (int value : values) System.out.println(value);
    }
}
