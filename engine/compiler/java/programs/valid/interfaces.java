interface Greeter {
    String PREFIX = "Hi ";
    String name();

    default String greet() {
        return decorate(PREFIX + name());
    }

    private String decorate(String text) {
        return text + "!";
    }

    static Greeter of(String name) {
        return () -> name;
    }
}
interface Loud {
    default String greet() {
        return "HEY";
    }
}
interface Polite extends Greeter {
    default String greet() {
        return "Good day, " + name();
    }
}

class Both implements Greeter, Loud {
    public String name() {
        return "both";
    }

    public String greet() {
        return Greeter.super.greet() + Loud.super.greet();
    }
}

abstract class Partial implements Greeter, Polite {}

class Whole extends Partial {
    public String name() {
        return "whole";
    }
}

public class Main {
    public static void main(String[] args) {
        for (Greeter greeter : new Greeter[] {Greeter.of("lambda"), new Both(), new Whole()})
            System.out.println(greeter.greet() + " " + (greeter instanceof Loud));
    }
}
