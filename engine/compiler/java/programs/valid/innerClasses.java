public class Main {
    private int value = 10;
    private static int created;

    class Inner {
        int value = 20;

        class Deepest {
            int sum(int value) {
                return value + Inner.this.value + Main.this.value + getBonus();
            }
        }
    }

    class Special extends Inner {
        int outerValue() {
            return Main.this.value + value;
        }
    }

    static class Nested {
        private int id = ++created;
    }

    private int getBonus() {
        return value++;
    }

    public static void main(String[] args) {
        Main outer = new Main();
        Main.Inner inner = outer.new Inner();
        Inner.Deepest deepest = inner.new Deepest();
        System.out.println(deepest.sum(1) + " " + deepest.sum(1));
        System.out.println(outer.new Special().outerValue() + " " + outer.new Special().new Deepest().sum(0));
        System.out.println(new Nested().id + new Main.Nested().id);
        System.out.println(inner.getClass().getName());
    }
}
