import java.math.*;
import java.util.*;
import java.util.stream.*;

public class Main {
    private static BigInteger THREE = BigInteger.valueOf(3), FIVE = BigInteger.valueOf(5);

    static BigInteger hamming(int n) {
        PriorityQueue<BigInteger> frontier = new PriorityQueue<BigInteger>();
        frontier.offer(BigInteger.ONE);
        BigInteger lowest = null;
        for (int i = 0; i < n; i++) {
            lowest = frontier.poll();
            while (lowest.equals(frontier.peek())) frontier.poll();
            for (BigInteger next :
                Arrays.asList(lowest.shiftLeft(1), lowest.multiply(THREE), lowest.multiply(FIVE)))
                frontier.offer(next);
        }
        return lowest;
    }

    public static void main(String[] args) {
        System.out.println(hamming(1691));
        System.out.println(Stream.iterate(BigInteger.ONE, b -> b.add(BigInteger.ONE))
                .limit(25)
                .reduce(BigInteger.ONE, BigInteger::multiply));
    }
}
