import java.util.*;

public class Main {
    public static void main(String[] args) throws Exception {
        BitSet composites = new BitSet();
        for (int factor = 2; factor < 1000; factor = composites.nextClearBit(factor + 1))
            for (int multiple = factor * factor; multiple < 1_000_000; multiple += factor) composites.set(multiple);
        System.out.println(composites.cardinality() + " " + composites.previousClearBit(999_999) + " " + composites.get(4, 17));
        BitSet bits = BitSet.valueOf(new long[] {0x8d, 3});
        bits.flip(60, 66);
        System.out.println(bits + " " + bits.size() + " " + bits.hashCode() + " " + Arrays.toString(bits.toByteArray()));
    }
}
