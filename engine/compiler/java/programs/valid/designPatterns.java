import java.util.*;

public class Main {
    interface Observer<T> {
        void update(T event);
    }

    static class Subject<T> {
        private final List<Observer<? super T>> observers = new ArrayList<>();

        void subscribe(Observer<? super T> o) {
            observers.add(o);
        }

        protected void publish(T event) {
            observers.forEach(o -> o.update(event));
        }
    }

    static final class Pizza {
        enum Topping { HAM, ONION, OLIVE }

        private final Set<Topping> toppings;
        private final int size;

        private Pizza(Builder builder) {
            toppings = builder.toppings.clone();
            size = builder.size;
        }

        static class Builder extends BaseBuilder<Builder> {
            private int size = 12;

            Builder size(int size) {
                this.size = size;
                return this;
            }

            protected Builder self() {
                return this;
            }

            Pizza build() {
                return new Pizza(this);
            }
        }

        abstract static class BaseBuilder<B extends BaseBuilder<B>> {
            EnumSet<Topping> toppings = EnumSet.noneOf(Topping.class);

            B add(Topping t) {
                toppings.add(Objects.requireNonNull(t));
                return self();
            }

            protected abstract B self();
        }

        public String toString() {
            return size + "\" " + toppings;
        }
    }

    static class Kitchen extends Subject<Pizza> {
        private Kitchen() {
            System.out.println("Kitchen opens");
        }

        private static class Holder {
            static final Kitchen INSTANCE = new Kitchen();
        }

        static Kitchen getInstance() {
            return Holder.INSTANCE;
        }

        void bake(Pizza p) {
            publish(p);
        }
    }

    interface Priced {
        double price();
    }

    static abstract class Decorator implements Priced {
        protected final Priced inner;

        Decorator(Priced inner) {
            this.inner = inner;
        }
    }

    static class Tax extends Decorator {
        Tax(Priced p) {
            super(p);
        }

        public double price() {
            return inner.price() * 1.2;
        }
    }

    enum State {
        ORDERED {
            State next() {
                return BAKED;
            }
        },
        BAKED {
            State next() {
                return DELIVERED;
            }
        },
        DELIVERED;

        State next() {
            return this;
        }

        @Override
        public String toString() {
            return name().charAt(0) + name().substring(1).toLowerCase();
        }
    }

    public static void main(String[] args) {
        System.out.println("start");
        Kitchen.getInstance().subscribe(
            p -> System.out.println("Ready: " + p + " " + new Tax(new Tax(() -> p.size * 0.9)).price()));
        Kitchen.getInstance().subscribe((Object o) -> System.out.println(o.getClass().getName()));
        Kitchen.getInstance().bake(
            new Pizza.Builder().add(Pizza.Topping.OLIVE).add(Pizza.Topping.HAM).size(14).build());
        for (State s = State.ORDERED, previous = null; s != previous; previous = s, s = s.next())
            System.out.println(s);
    }
}
