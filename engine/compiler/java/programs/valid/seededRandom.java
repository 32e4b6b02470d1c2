import java.util.*;

public class Main {
    public static void main(String[] args) {
        Random random = new Random(42);
        System.out.println(random.nextInt() + " " + random.nextInt(100) + " " + random.nextInt(64) + " "
            + random.nextLong() + " " + random.nextDouble() + " " + random.nextFloat() + " "
            + random.nextBoolean() + " " + random.nextGaussian());
        System.out.println(
            random.nextInt(5, 15) + " " + random.nextLong(1000) + " " + random.nextDouble(2, 3));
        System.out.println(Arrays.toString(random.ints(5, 1, 7).toArray())
            + Arrays.toString(random.ints(3, 0, 8).toArray()));
    }
}
