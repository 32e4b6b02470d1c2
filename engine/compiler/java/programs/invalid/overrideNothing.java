public class Main {
    @Override
    public String tostring() {
        return "";
    }

    public static void main(String[] args) {}
}
