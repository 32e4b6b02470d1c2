public class Main {
    static class Settings {
        static int limit = Integer.parseInt("none");
    }

    public static void main(String[] args) {
        try {
            System.out.println(Settings.limit);
        } catch (Exception error) {
            System.out.println("exception");
        } catch (ExceptionInInitializerError error) {
            System.out.println(error + " " + error.getCause());
        }
    }
}
