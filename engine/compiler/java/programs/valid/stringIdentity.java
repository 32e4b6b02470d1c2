public class Main {
    public static void main(String[] args) {
        String first = "java";
        String second = "java";
        String third = new String("java");
        String fourth = third.intern();
        System.out.println(first == second);
        System.out.println(first == third);
        System.out.println(first == fourth);
        System.out.println(first.equals(third));
        System.out.println(first != null);
        System.out.println("ja"
                + "va"
            == first);
    }
}
