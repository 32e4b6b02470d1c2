import java.math.*;

public class Main {
    public static void main(String[] args) {
        BigInteger factorial = BigInteger.ONE;
        for (int i = 2; i <= 30; i++) factorial = factorial.multiply(BigInteger.valueOf(i));
        System.out.println(
            factorial + " " + factorial.bitLength() + " " + factorial.sqrt() + " " + factorial.hashCode());
        BigInteger prime = BigInteger.TWO.pow(61).subtract(BigInteger.ONE);
        System.out.println(prime.isProbablePrime(10) + " " + BigInteger.TEN.modPow(factorial, prime) + " "
            + BigInteger.valueOf(17).modInverse(prime) + " " + new BigInteger("-255").toString(16) + " "
            + new BigInteger("-7").mod(BigInteger.valueOf(3)));
        System.out.printf("%,d %s%n", factorial.gcd(BigInteger.ONE.shiftLeft(40)), factorial.doubleValue());
    }
}
