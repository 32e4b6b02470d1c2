sealed interface Shape permits Circle {}

record Circle(int radius) implements Shape {}

record Square(int side) implements Shape {}

class Main { public static void main(String[] args) {} }
