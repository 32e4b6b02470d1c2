public class Main {
    public static void main(String[] args) {
        System.out.println(Byte.MIN_VALUE + " " + Short.MAX_VALUE + " " + Long.SIZE + " " + Character.SIZE / 8
            + " " + Float.MIN_NORMAL + " " + Double.MAX_EXPONENT);
        System.out.println(int.class + " " + double.class.getName() + " " + ((Object) 5).getClass());
        Integer boxed = new Integer(7);
        Double parsed = new Double("2.5");
        System.out.println(boxed.doubleValue() + parsed.intValue());
    }
}
