class Vault {
    private int code;
}

public class Main {
    public static void main(String[] args) {
        System.out.println(new Vault().code);
    }
}
