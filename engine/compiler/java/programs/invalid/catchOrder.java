public class Main {
    public static void main(String[] args) {
        try {
            System.out.println(1);
        } catch (Exception e) {
            System.out.println(2);
        } catch (RuntimeException e) {
            System.out.println(3);
        }
    }
}
