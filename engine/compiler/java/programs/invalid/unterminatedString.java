public class Main {
    public static void main(String[] args) {
        System.out.println(1);
        String text = "open;
                      System.out.println(2);
    }
}
