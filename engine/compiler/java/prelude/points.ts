/** Programs use this as a pair of coordinates. The rest of the package does not exist. */
export const POINTS = String.raw`
package java.awt;

public class Point implements Cloneable {
  public int x, y;
  public Point() {}
  public Point(int x, int y) { move(x, y); }
  public Point(Point other) { this(other.x, other.y); }
  public double getX() { return x; }
  public double getY() { return y; }
  public void move(int x, int y) { this.x = x; this.y = y; }
  public void setLocation(int x, int y) { move(x, y); }
  public void translate(int dx, int dy) { move(x + dx, y + dy); }
  public double distanceSq(Point other) { double dx = other.getX() - x, dy = other.getY() - y; return dx * dx + dy * dy; }
  public double distance(Point other) { return Math.sqrt(distanceSq(other)); }
  public boolean equals(Object value) { return value instanceof Point other && x == other.x && y == other.y; }
  public int hashCode() { return Long.hashCode(Double.doubleToLongBits(x) ^ Double.doubleToLongBits(y) * 31); }
  public String toString() { return getClass().getName() + "[x=" + x + ",y=" + y + "]"; }
}
`;
