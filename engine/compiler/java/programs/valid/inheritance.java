class Animal {
    String kind = "animal";
    protected final String name;

    Animal(String name) {
        this.name = name;
    }

    String speak() {
        return "...";
    }

    static String create() {
        return "Animal.create";
    }

    private String secret() {
        return "private";
    }

    Animal self() {
        return this;
    }

    public String toString() {
        return name + " says " + speak() + secret();
    }
}

class Dog extends Animal {
    String kind = "dog";

    Dog() {
        this("Rex");
    }

    Dog(String name) {
        super(name);
    }

    @Override
    String speak() {
        return "Woof" + super.speak() + super.kind;
    }

    static String create() {
        return "Dog.create";
    }

    String secret() {
        return "other";
    }

    @Override
    Dog self() {
        return this;
    }
}

public class Main {
    public static void main(String[] args) {
        Animal pet = new Dog();
        System.out.println(pet);
        System.out.println(pet.kind + ((Dog) pet).kind + pet.create() + new Dog().self().kind);
        System.out.println(pet.getClass() + " " + pet.getClass().getName());
        try {
            Dog dog = (Dog) new Animal("Cat");
        } catch (ClassCastException e) {
            System.out.println("cannot cast");
        }
        try {
            Integer n = (Integer) (Object) "s";
        } catch (ClassCastException e) {
            System.out.println(e.getMessage());
        }
    }
}
