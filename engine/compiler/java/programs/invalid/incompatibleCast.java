public class Main {
    public static void main(String[] args) {
        String text = "1";
        Integer number = (Integer) text;
    }
}
