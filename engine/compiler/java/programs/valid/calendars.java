import java.text.*;
import java.util.*;

public class Main {
    public static void main(String[] args) throws Exception {
        SimpleDateFormat format = new SimpleDateFormat("EEEE dd/MM/yyyy HH:mm", Locale.US);
        Calendar calendar = new GregorianCalendar(2020, Calendar.JANUARY, 31, 13, 5);
        calendar.add(Calendar.MONTH, 1);
        System.out.println(format.format(calendar.getTime()) + " " + calendar.get(Calendar.DAY_OF_WEEK) + " " + calendar.getActualMaximum(Calendar.DAY_OF_YEAR));
        calendar.set(Calendar.DAY_OF_MONTH, 0);
        Date parsed = new SimpleDateFormat("dd/MM/yyyy").parse("32/1/2021");
        System.out.println(format.format(calendar.getTime()) + " " + format.format(parsed) + " " + parsed.after(calendar.getTime()));
        long before = System.currentTimeMillis();
        Thread.sleep(60);
        System.out.println(System.currentTimeMillis() - before >= 60);
    }
}
