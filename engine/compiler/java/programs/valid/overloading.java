import java.util.*;

public class Main {
    static void f(int x) {
        System.out.println("int");
    }

    static void f(double x) {
        System.out.println("double");
    }

    static void f(String x) {
        System.out.println("String");
    }

    static void f(Object x) {
        System.out.println("Object");
    }

    static void g(long a, int b) {
        System.out.println("long,int");
    }

    static void g(float a, float b) {
        System.out.println("float,float");
    }

    public static void main(String[] args) {
        f('a');
        f((byte) 1);
        f(1L);
        f(1f);
        f(null);
        f(true);
        Object hidden = "text";
        f(hidden);
        f(Integer.valueOf(1));
        g(1, 1);
        g(1, 1L);
        List<Integer> list = new ArrayList<>(List.of(10, 20, 1));
        list.remove(1);
        list.remove(Integer.valueOf(1));
        System.out.println(list);
    }
}
