import java.util.*;

class Main {
    public static void main(String[] args) {
        List<? super Integer> numbers = new ArrayList<Number>();
        Integer first = numbers.get(0);
    }
}
