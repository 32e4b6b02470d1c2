public class Main {
    static final int SPECIAL = 2 + 3;

    public static void main(String[] args) {
        for (int n = 0; n < 7; n++) {
            switch (n) {
                case 0:
                    System.out.print("zero ");
                case 1:
                    System.out.print("small ");
                    break;
                default:
                    System.out.print("other ");
                case 3:
                    int twice = n * 2;
                    System.out.print(twice);
                    break;
                case SPECIAL:
                    continue;
            }
            System.out.println();
        }
        for (String word : "go stop x".split(" ")) switch (word) {
                case "go", "run" -> System.out.println("moving");
                case "stop" -> {
                    System.out.println("still");
                }
                default -> System.out.println("?");
            }
        Character sign = '+';
        switch (sign) {
            case '+':
                System.out.println("plus");
        }
    }
}
