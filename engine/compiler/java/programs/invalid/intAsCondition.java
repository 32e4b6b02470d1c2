public class Main {
    public static void main(String[] args) {
        int count = 1;
        if (count)
            System.out.println(count);
    }
}
