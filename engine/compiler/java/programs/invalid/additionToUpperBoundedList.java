import java.util.*;

class Main {
    public static void main(String[] args) {
        List<? extends Number> numbers = new ArrayList<Double>();
        numbers.add(null);
        numbers.add(1);
    }
}
