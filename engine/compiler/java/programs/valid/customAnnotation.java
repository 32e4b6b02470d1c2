import java.lang.annotation.*;
@Retention(RetentionPolicy.SOURCE)
@Target({ElementType.METHOD, ElementType.TYPE})
@interface Author {
    String name() default "unknown";
    int year();
}

@Author(name = "Ada", year = 1843)
public class Main {
    @Deprecated(since = "2")
    static void old() {
        System.out.println("still works");
    }

    public static void main(String[] args) {
        old();
    }
}
