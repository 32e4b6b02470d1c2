import java.util.*;

public class Main {
    public static void main(String[] args) {
        Scanner input = new Scanner(System.in);
        int count = input.nextInt();
        double sum = 0;
        for (int i = 0; i < count; i++) sum += input.nextDouble();
        input.nextLine();
        String name = input.nextLine();
        char grade = input.next().charAt(0);
        System.out.println(name + " " + sum + " " + grade + " " + input.nextBoolean() + input.nextLong());
        try {
            input.nextInt();
        } catch (InputMismatchException e) {
            System.out.println("not a number: " + input.next() + " " + e.getMessage());
        }
        while (input.hasNextInt()) System.out.print(input.nextInt() + ";");
        System.out.println(input.hasNext());
        input.close();
    }
}
