public class Main {
    public static void main(String[] args) {
        int $count = 2, total$ = 3, _under = 4;
        final int LIMIT;
        LIMIT = $count * total$;
        var record = "r";
        var yield_ = _under;
        System.out.println(LIMIT + record + yield_); /* block */
        System.out.println(/* inline */ "done");
        ;
    }
}
