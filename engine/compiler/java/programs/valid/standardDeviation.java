import java.math.*;
import java.text.*;
import java.util.*;
import java.util.function.*;
import java.util.stream.*;

public class Main {
    public static void main(String[] args) {
        double[] data = {2, 4, 4, 4, 5, 5, 7, 9.5};
        double mean = Arrays.stream(data).average().orElse(Double.NaN),
               variance = Arrays.stream(data).map(x -> Math.pow(x - mean, 2)).sum() / (data.length - 1);
        System.out.printf("mean %.3f, deviation %.6f%n", mean, Math.sqrt(variance));
        System.out.println(new DecimalFormat("##.###").format(variance) + " "
            + new BigDecimal(variance).setScale(2, RoundingMode.HALF_UP).doubleValue() + " "
            + (float) variance);
        System.out.println(Arrays.stream(data)
                .boxed()
                .collect(Collectors.groupingBy(Function.identity(), Collectors.counting()))
                .entrySet()
                .stream()
                .max(Map.Entry.comparingByValue())
                .map(Map.Entry::getKey)
                .get());
    }
}
