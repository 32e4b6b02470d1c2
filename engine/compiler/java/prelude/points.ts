export const GEOMETRY = `package java.awt.geom;

public abstract class Point2D implements Cloneable {
  public static class Double extends Point2D {
    public double x, y;
    public Double() {}
    public Double(double x, double y) { setLocation(x, y); }
    public double getX() { return x; }
    public double getY() { return y; }
    public void setLocation(double x, double y) { this.x = x; this.y = y; }
    public String toString() { return "Point2D.Double[" + x + ", " + y + "]"; }
  }
  public abstract double getX();
  public abstract double getY();
  public abstract void setLocation(double x, double y);
  public void setLocation(Point2D other) { setLocation(other.getX(), other.getY()); }
  public static double distanceSq(double x, double y, double otherX, double otherY) { return (x - otherX) * (x - otherX) + (y - otherY) * (y - otherY); }
  public static double distance(double x, double y, double otherX, double otherY) { return Math.sqrt(distanceSq(x, y, otherX, otherY)); }
  public double distanceSq(double x, double y) { return distanceSq(getX(), getY(), x, y); }
  public double distance(double x, double y) { return Math.sqrt(distanceSq(x, y)); }
  public double distanceSq(Point2D other) { return distanceSq(other.getX(), other.getY()); }
  public double distance(Point2D other) { return Math.sqrt(distanceSq(other)); }
  public Object clone() { return Native.cloneObject(this); }
  public boolean equals(Object value) { return value instanceof Point2D other && getX() == other.getX() && getY() == other.getY(); }
  public int hashCode() { return Long.hashCode(java.lang.Double.doubleToLongBits(getX()) ^ java.lang.Double.doubleToLongBits(getY()) * 31); }
}
`;

/** Programs use this as a pair of coordinates. The rest of the package does not exist. */
export const POINTS = String.raw`
package java.awt;

import java.awt.geom.Point2D;

public class Point extends Point2D {
  public int x, y;
  public Point() {}
  public Point(int x, int y) { move(x, y); }
  public Point(Point other) { this(other.x, other.y); }
  public double getX() { return x; }
  public double getY() { return y; }
  public void move(int x, int y) { this.x = x; this.y = y; }
  public void setLocation(int x, int y) { move(x, y); }
  public void translate(int dx, int dy) { move(x + dx, y + dy); }
  public void setLocation(double x, double y) { move((int) Math.floor(x + 0.5), (int) Math.floor(y + 0.5)); }
  public Point getLocation() { return new Point(this); }
  public String toString() { return getClass().getName() + "[x=" + x + ",y=" + y + "]"; }
}
`;
