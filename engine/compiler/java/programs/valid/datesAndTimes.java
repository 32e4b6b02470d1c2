import java.time.*;
import java.time.format.*;
import java.time.temporal.*;

public class Main {
    static void attempt(Runnable action) {
        try {
            action.run();
        } catch (RuntimeException error) {
            System.out.println(error);
        }
    }

    public static void main(String[] args) throws Exception {
        LocalDateTime start = LocalDateTime.parse("2020-01-31T23:05"), end = start.plusMonths(1).plus(Duration.ofMillis(3_723_500));
        System.out.println(end + " " + Duration.between(end, start) + " " + ChronoUnit.MONTHS.between(start, end) + " " + end.toLocalTime().minusHours(2));
        DateTimeFormatter formatter = DateTimeFormatter.ofPattern("EEE, d MMMM yy 'at' hh:mm a");
        System.out.println(start.format(formatter) + " " + LocalDateTime.parse(start.format(formatter), formatter).equals(start));
        LocalDate date = LocalDate.of(1999, 3, 31);
        System.out.println(Period.between(date, end.toLocalDate()) + " " + date.with(TemporalAdjusters.lastInMonth(DayOfWeek.FRIDAY)) + " " + YearMonth.of(2024, 2).atEndOfMonth());
        System.out.println(Instant.ofEpochMilli(1_700_000_000_120L) + " " + Instant.EPOCH.plusSeconds(60));
        attempt(() -> date.plus(1, ChronoUnit.HOURS));
    }
}
