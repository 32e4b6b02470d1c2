import java.util.*;

abstract class Account {
    private static int nextNumber = 1001;
    private final int number = nextNumber++;
    protected double balance;
    private final String owner;
    protected final List<String> history = new ArrayList<>();

    protected Account(String owner) {
        this.owner = owner;
    }

    public int getNumber() {
        return number;
    }

    abstract double getLimit();

    public synchronized void deposit(double amount) {
        if (amount <= 0)
            throw new IllegalArgumentException("Amount must be positive");
        balance += amount;
        history.add("+" + amount);
    }

    public void withdraw(double amount) throws OverdraftException {
        if (amount > balance + getLimit())
            throw new OverdraftException(this, amount);
        balance -= amount;
        history.add("-" + amount);
    }

    @Override
    public String toString() {
        return String.format("%-8s #%d %-6s $%,10.2f", getClass().getSimpleName(), number, owner, balance);
    }
}

class Savings extends Account {
    Savings(String owner) {
        super(owner);
    }

    double getLimit() {
        return 0;
    }

    void addInterest() {
        deposit(Math.round(balance * 0.035 * 100) / 100.0);
    }
}

class Checking extends Account {
    Checking(String owner) {
        super(owner);
    }

    double getLimit() {
        return 500;
    }
}

class OverdraftException extends Exception {
    OverdraftException(Account account, double amount) {
        super("Cannot take " + amount + " from " + account.getNumber());
    }
}

public class Main {
    private static final Scanner sc = new Scanner(System.in);

    public static void main(String[] args) {
        Map<Integer, Account> accounts = new LinkedHashMap<>();
        int choice;
        do {
            System.out.print("Choice: ");
            choice = sc.nextInt();
            try {
                switch (choice) {
                    case 1:
                        String kind = sc.next();
                        Account account =
                            kind.equalsIgnoreCase("s") ? new Savings(sc.next()) : new Checking(sc.next());
                        accounts.put(account.getNumber(), account);
                        System.out.println("Opened " + account);
                        break;
                    case 2:
                        accounts.get(sc.nextInt()).deposit(sc.nextDouble());
                        break;
                    case 3:
                        accounts.get(sc.nextInt()).withdraw(sc.nextFloat());
                        break;
                    case 4:
                        for (Account a : accounts.values())
                            if (a instanceof Savings)
                                ((Savings) a).addInterest();
                        break;
                    case 0:
                        System.out.println("Bye");
                        break;
                    default:
                        System.out.println("Invalid choice");
                }
            } catch (OverdraftException | IllegalArgumentException e) {
                System.out.println("Error: " + e.getMessage());
            }
        } while (choice != 0);
        accounts.values().forEach(a -> System.out.println(a + " " + a.history));
        sc.close();
    }
}
