public class Main {
    public static void main(String[] args) {
        String json = """
            {
              "name": "%s",\tnote\s
                one \
            line

            }
            """;
        System.out.print(json.formatted("Ada"));
        System.out.println("""
            a "quoted" \"""
              b""");
    }
}
