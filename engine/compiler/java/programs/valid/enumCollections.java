import java.util.*;

public class Main {
    enum Size { S, M, L, XL }

    public static void main(String[] args) {
        EnumMap<Size, Integer> stock = new EnumMap<>(Size.class);
        stock.put(Size.XL, 1);
        stock.merge(Size.S, 4, Integer::sum);
        System.out.println(stock);
        EnumSet<Size> middle = EnumSet.range(Size.M, Size.L);
        System.out.println(middle + " " + EnumSet.complementOf(middle) + EnumSet.allOf(Size.class)
            + EnumSet.of(Size.XL, Size.S).contains(Size.M));
    }
}
