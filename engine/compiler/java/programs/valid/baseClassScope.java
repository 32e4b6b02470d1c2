class Engine {
    String describe() { return "top-level"; }
}

class Car extends Engine {
    static class Engine {
        String describe() { return "nested"; }
    }

    Engine spare = new Engine();
}

public class Main {
    public static void main(String[] args) {
        Car car = new Car();
        System.out.println(car.describe() + " " + car.spare.describe());
    }
}
