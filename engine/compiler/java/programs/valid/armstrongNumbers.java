public class Main {
    public static void main(String[] args) {
        for (int number = 100; number < 10000; ++number) {
            int digits = (int) Math.log10(number) + 1, result = 0;
            for (int rest = number; rest != 0; rest /= 10) result += Math.pow(rest % 10, digits);
            if (result == number)
                System.out.print(number + " ");
        }
        System.out.println();
    }
}
