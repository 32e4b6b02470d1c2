import java.time.*;
import java.time.temporal.ChronoUnit;
import java.util.*;

public class Main {
    static class Book {
        final String isbn, title;
        boolean isAvailable = true;

        Book(String isbn, String title) {
            this.isbn = isbn;
            this.title = title;
        }
    }

    static class Loan {
        final Book book;
        final String member;
        final LocalDate due;

        Loan(Book book, String member, LocalDate day) {
            this.book = book;
            this.member = member;
            due = day.plusWeeks(2);
        }
    }

    static class LibraryException extends Exception {
        LibraryException(String message) {
            super(message);
        }
    }

    static class Library {
        private final Map<String, Book> books = new HashMap<>();
        private final List<Loan> loans = new ArrayList<>();

        void add(Book... added) {
            for (Book book : added) books.put(book.isbn, book);
        }

        Loan lend(String isbn, String member, LocalDate day) throws LibraryException {
            Book book = books.get(isbn);
            if (book == null)
                throw new LibraryException("No book " + isbn);
            if (!book.isAvailable)
                throw new LibraryException(book.title + " is on loan");
            book.isAvailable = false;
            Loan loan = new Loan(book, member, day);
            loans.add(loan);
            return loan;
        }

        double giveBack(String isbn, LocalDate day) {
            for (Iterator<Loan> it = loans.iterator(); it.hasNext();) {
                Loan loan = it.next();
                if (!loan.book.isbn.equals(isbn))
                    continue;
                it.remove();
                loan.book.isAvailable = true;
                return day.isAfter(loan.due) ? 0.15 * ChronoUnit.DAYS.between(loan.due, day) : 0;
            }
            return 0;
        }
    }

    public static void main(String[] args) {
        Library library = new Library();
        library.add(new Book("1", "Dune"), new Book("2", "Emma"));
        LocalDate today = LocalDate.of(2024, Month.FEBRUARY, 20);
        for (String isbn : "1 2 1 3".split(" ")) {
            try {
                Loan loan = library.lend(isbn, "Ann", today);
                System.out.println(
                    loan.book.title + " is due " + loan.due + ", a " + loan.due.getDayOfWeek());
            } catch (LibraryException e) {
                System.out.println(e.getMessage());
            }
        }
        System.out.printf("Fine: %.2f%n", library.giveBack("1", LocalDate.parse("2024-03-31").plusMonths(1)));
        System.out.println(today.isLeapYear() + " " + today.getDayOfYear() + " " + today.lengthOfMonth() + " "
            + today.minusYears(30).getDayOfWeek().getValue());
    }
}
