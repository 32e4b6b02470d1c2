import java.util.*;

public class Main {
    public static void main(String[] args) {
        Scanner scanner = new Scanner(System.in);
        System.out.print("Enter the number of students: ");
        int n = Integer.parseInt(scanner.nextLine());
        String[] names = new String[n];
        float[] averages = new float[n];
        for (int i = 0; i < n; i++) {
            String[] fields = scanner.nextLine().split(", *");
            names[i] = fields[0];
            for (int j = 1; j < fields.length; j++) averages[i] += Float.valueOf(fields[j]);
            averages[i] /= fields.length - 1;
        }
        System.out.printf("%n%-10s %8s %s%n", "Name", "Average", "Grade");
        System.out.println("-".repeat(26));
        for (int i = 0; i < n; i++)
            System.out.printf("%-10s %8.2f %c (%s)%n", names[i], averages[i],
                averages[i] >= 90       ? 'A'
                    : averages[i] >= 75 ? 'B'
                                        : 'C',
                averages[i]);
    }
}
