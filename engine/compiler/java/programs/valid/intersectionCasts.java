public class Main {
    interface Walker { default String walk() { return "walks"; } }
    interface Swimmer { default String swim() { return "swims"; } }
    static class Hen implements Walker {}
    static class Duck implements Walker, Swimmer {}

    static class Pond<T extends Walker & Swimmer> {
        String call(T bird) { return bird.swim(); }
        Swimmer convert(T bird) { return bird; }
    }

    static void printOutcome(java.util.function.Supplier<Object> action) {
        try {
            System.out.println(action.get());
        } catch (ClassCastException error) {
            System.out.println("ClassCastException");
        }
    }

    public static void main(String[] args) {
        Pond rawPond = new Pond<Duck>();
        for (Walker bird : new Walker[] { new Duck(), new Hen() }) {
            printOutcome(() -> ((Walker & Swimmer) bird).walk());
            printOutcome(() -> rawPond.call(bird));
            printOutcome(() -> rawPond.convert(bird) != null);
        }
    }
}
