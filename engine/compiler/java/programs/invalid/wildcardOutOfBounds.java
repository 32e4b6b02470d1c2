import java.util.*;

class Main {
    public static void main(String[] args) {
        List<Number> numbers = new ArrayList<>();
        List<? super Integer> sink = numbers;
        List<? extends Integer> source = numbers;
    }
}
