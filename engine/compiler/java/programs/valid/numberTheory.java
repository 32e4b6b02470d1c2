import java.util.*;
import java.util.stream.*;

public class Main {
    static final long MOD = (long) 1e9 + 7;

    static long power(long base, long exponent, long mod) {
        long result = 1;
        for (base %= mod; exponent > 0; exponent >>= 1, base = base * base % mod)
            if ((exponent & 1) == 1)
                result = result * base % mod;
        return result;
    }

    static long gcd(long a, long b) {
        return b == 0 ? a : gcd(b, a % b);
    }

    static List<Integer> sieve(int limit) {
        BitSet composite = new BitSet(limit + 1);
        List<Integer> primes = new LinkedList<>();
        for (int p = 2; p <= limit; p = composite.nextClearBit(p + 1)) {
            primes.add(p);
            for (long m = (long) p * p; m <= limit; m += p) composite.set((int) m);
        }
        return primes;
    }

    static SortedMap<Long, Integer> factorize(long n) {
        SortedMap<Long, Integer> factors = new TreeMap<>();
        for (long d = 2; d * d <= n; d++)
            while (n % d == 0) {
                factors.merge(d, 1, Integer::sum);
                n /= d;
            }
        if (n > 1)
            factors.put(n, 1);
        return factors;
    }

    static final class Fraction extends Number implements Comparable<Fraction> {
        final long num, den;

        Fraction(long num, long den) {
            if (den == 0)
                throw new ArithmeticException("Zero denominator");
            long g = gcd(Math.abs(num), Math.abs(den)) * Long.signum(den);
            this.num = num / g;
            this.den = den / g;
        }

        Fraction plus(Fraction o) {
            return new Fraction(num * o.den + o.num * den, den * o.den);
        }

        public int compareTo(Fraction o) {
            return Long.compare(num * o.den, o.num * den);
        }

        public int intValue() {
            return (int) longValue();
        }

        public long longValue() {
            return num / den;
        }

        public float floatValue() {
            return (float) num / den;
        }

        public double doubleValue() {
            return (double) num / den;
        }

        public String toString() {
            return den == 1 ? Long.toString(num) : num + "/" + den;
        }
    }

    public static void main(String[] args) {
        System.out.println(power(2, 1_000_000, MOD));
        List<Integer> primes = sieve(1000);
        System.out.println(primes.size() + " " + primes.subList(0, 10));
        System.out.println(factorize(600851475143L * 12)
                .entrySet()
                .stream()
                .map(e -> e.getKey() + (e.getValue() > 1 ? "^" + e.getValue() : ""))
                .collect(Collectors.joining(" * ")));
        Fraction harmonic = IntStream.rangeClosed(1, 15)
                                .mapToObj(n -> new Fraction(1, n))
                                .reduce(Fraction::plus)
                                .orElseThrow();
        System.out.println(harmonic + " " + harmonic.floatValue() + " " + harmonic.doubleValue() + " "
            + harmonic.byteValue());
        Set<Fraction> farey = new TreeSet<>();
        for (int d = 1; d <= 5; d++)
            for (int n = 0; n <= d; n++) farey.add(new Fraction(n, d));
        System.out.println(farey);
    }
}
