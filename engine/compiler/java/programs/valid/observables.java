import java.util.*;

public class Main {
    static class Counter extends Observable {
        void publish(int value) { setChanged(); notifyObservers(value); }
    }

    public static void main(String[] args) throws Exception {
        Counter counter = new Counter();
        counter.addObserver((source, value) -> System.out.println("first " + value));
        counter.addObserver((source, value) -> System.out.println("second " + value));
        counter.notifyObservers(0);
        counter.publish(1);
    }
}
