import java.util.*;

public class Main {
    public static void main(String[] args) {
        System.out.println(1);
        List<int> numbers = null;
    }
}
