import java.util.*;

abstract class Shape implements Comparable<Shape> {
    static int count = 0;
    {
        count++;
    }
    abstract double area();

    public int compareTo(Shape o) {
        return Double.valueOf(area()).compareTo(o.area());
    }

    public String toString() {
        return this.getClass().getName() + "[area=" + Math.round(area() * 100.0) / 100.0 + "]";
    }
}

class Circle extends Shape {
    private double r;

    Circle(double r) {
        this.r = r;
    }

    double area() {
        return Math.PI * Math.pow(r, 2);
    }
}

class Rectangle extends Shape {
    int w, h;

    Rectangle(int w, int h) {
        super();
        this.w = w;
        this.h = h;
    }

    double area() {
        return w * h;
    }
}

final class Square extends Rectangle {
    Square(int s) {
        super(s, s);
    }
}

public class Main {
    public static void main(String[] args) {
        Shape shapes[] = {new Circle(1.5), new Square(2), new Rectangle(2, 3)};
        Arrays.sort(shapes);
        System.out.println(Arrays.toString(shapes) + Shape.count);
        System.out.println(shapes[0].getClass().getSuperclass().getSimpleName());
    }
}
