import { writeEach } from '../../classModel/writeRepeated';

const DIRECTIONS = Object.entries({
  ZERO: '0, 0, 0',
  ONE: '1, 1, 1',
  RIGHT: '1, 0, 0',
  LEFT: '-1, 0, 0',
  UP: '0, 1, 0',
  DOWN: '0, -1, 0',
  FORWARD: '0, 0, -1',
  BACK: '0, 0, 1',
});
const COLORS = Object.entries({
  WHITE: '1, 1, 1',
  BLACK: '0, 0, 0',
  GRAY: '0.5, 0.5, 0.5',
  RED: '1, 0, 0',
  GREEN: '0, 1, 0',
  BLUE: '0, 0, 1',
  YELLOW: '1, 1, 0',
  CYAN: '0, 1, 1',
  MAGENTA: '1, 0, 1',
  CLEAR: '0, 0, 0, 0',
});

export const SCRIPT_MEMBERS = `
  // The compiler expects the element in the first field.
  private final Element element = GameNative.getConstructingElement();
  public final Element getElement() { return element; }
  public final <T> T getScript(Class<T> type) { return element.getScript(type); }
  public static void waitSeconds(double seconds) { GameNative.suspend(seconds); }
  public static void waitFrame() { GameNative.suspend(0); }`;

export const ELEMENT_MEMBERS = `
  public <T> T getScript(Class<T> type) {
    for (Object state : GameNative.listScriptStates(this)) if (type.isInstance(state)) return (T) state;
    return null;
  }
  public String toString() { return getName(); }`;

/** The runtime reuses its vectors, colours and element lists, so they are copied. Its numbers are unboxed doubles. */
export const GAME_HELPERS = `
  public static Vector3 ImportVector(Object raw) { Vector3 vector = Native.cast(raw); return new Vector3(vector.x, vector.y, vector.z); }
  public static Color ImportColor(Object raw) { Color color = Native.cast(raw); return new Color(color.r, color.g, color.b, color.a); }
  public static Element[] ImportElements(Object raw) { return ((Element[]) raw).clone(); }
  public static GameList ImportList(Object raw) { return new GameList((Object[]) raw); }
  public static Object ImportValue(Object raw) { return Native.isNativeNumber(raw) ? (Object) Native.readDouble(raw) : raw; }
  public static Object ExportVector(Vector3 vector) { return Objects.requireNonNull(vector); }
  public static Object ExportColor(Color color) { return Objects.requireNonNull(color); }
  public static Object ExportList(GameList list) { return list.items; }
  public static Object ExportValue(Object value) {
    // A float is stored as the nearest double to what it prints as, so that 0.1f is 0.1.
    if (value instanceof Float) return Native.wrapDouble(Double.parseDouble(value.toString()));
    if (value instanceof Number number) return Native.wrapDouble(number.doubleValue());
    return value instanceof Boolean ? value : Objects.toString(value, "");
  }`;

/** The fields of a vector and a colour are `native`, so they have the names that the runtime reads. */
export const GAME_TYPES = String.raw`
package glowsmith;

final class GameNative {
  static native Element getConstructingElement();
  static native Object[] listScriptStates(Element element);
  static native void suspend(double seconds);
}

public final class Vector3 {
  ${writeEach(DIRECTIONS, ([name, components]) => `public static final Vector3 ${name} = new Vector3(${components});`)}
  public final native double x, y, z;
  public Vector3(double x, double y) { this(x, y, 0); }
  public Vector3(double x, double y, double z) { this.x = x; this.y = y; this.z = z; }
  public Vector3 add(Vector3 other) { return new Vector3(x + other.x, y + other.y, z + other.z); }
  public Vector3 subtract(Vector3 other) { return new Vector3(x - other.x, y - other.y, z - other.z); }
  public Vector3 multiply(double factor) { return new Vector3(x * factor, y * factor, z * factor); }
  public Vector3 divide(double divisor) { return new Vector3(x / divisor, y / divisor, z / divisor); }
  public Vector3 negate() { return ZERO.subtract(this); }
  public double dot(Vector3 other) { return x * other.x + y * other.y + z * other.z; }
  public Vector3 cross(Vector3 other) { return new Vector3(y * other.z - z * other.y, z * other.x - x * other.z, x * other.y - y * other.x); }
  public double length() { return Math.sqrt(dot(this)); }
  public double distanceTo(Vector3 other) { return subtract(other).length(); }
  public Vector3 normalized() { return length() > 0 ? divide(length()) : ZERO; }
  public Vector3 lerp(Vector3 target, double fraction) { return add(target.subtract(this).multiply(GameMath.clamp(fraction, 0, 1))); }
  public Vector3 moveTowards(Vector3 target, double maxDistance) { return distanceTo(target) <= maxDistance ? target : add(target.subtract(this).normalized().multiply(maxDistance)); }
  public Vector3 reflect(Vector3 normal) { return subtract(normal.multiply(2 * dot(normal))); }
  public boolean equals(Object value) { return value instanceof Vector3 other && x == other.x && y == other.y && z == other.z; }
  public int hashCode() { return Objects.hash(x + 0.0, y + 0.0, z + 0.0); }
  public String toString() { return "(" + Values.toText(x) + ", " + Values.toText(y) + ", " + Values.toText(z) + ")"; }
}

public final class Color {
  ${writeEach(COLORS, ([name, components]) => `public static final Color ${name} = new Color(${components});`)}
  public final native double r, g, b, a;
  public Color(double r, double g, double b) { this(r, g, b, 1); }
  public Color(double r, double g, double b, double a) { this.r = r; this.g = g; this.b = b; this.a = a; }
  public static Color fromHex(String hex) {
    String digits = hex.replace("#", "") + "FF";
    IntToDoubleFunction readChannel = index -> Integer.parseInt(digits.substring(2 * index, 2 * index + 2), 16) / 255.0;
    return new Color(readChannel.applyAsDouble(0), readChannel.applyAsDouble(1), readChannel.applyAsDouble(2), readChannel.applyAsDouble(3));
  }
  public Color lerp(Color target, double fraction) {
    double amount = GameMath.clamp(fraction, 0, 1);
    return new Color(r + (target.r - r) * amount, g + (target.g - g) * amount, b + (target.b - b) * amount, a + (target.a - a) * amount);
  }
  public boolean equals(Object value) { return value instanceof Color other && r == other.r && g == other.g && b == other.b && a == other.a; }
  public int hashCode() { return Objects.hash(r + 0.0, g + 0.0, b + 0.0, a + 0.0); }
  public String toString() { return "(" + Values.toText(r) + ", " + Values.toText(g) + ", " + Values.toText(b) + ", " + Values.toText(a) + ")"; }
}

// A list that blocks and variables share. Its items are Double, String or Boolean.
public final class GameList extends AbstractList<Object> {
  final Object[] items;
  GameList(Object[] items) { this.items = items; }
  public GameList() { this(new Object[0]); }
  public int size() { return items.length; }
  public Object get(int index) { Helpers.checkIndex(index, size()); return Helpers.ImportValue(items[index]); }
  public Object set(int index, Object item) { Object old = get(index); items[index] = Helpers.ExportValue(item); return old; }
  public void add(int index, Object item) { checkPosition(index, size() + 1); Native.asList(items).splice(index, 0, Helpers.ExportValue(item)); }
  public Object remove(int index) { Object old = get(index); Native.asList(items).splice(index, 1); return old; }
  public int indexOf(Object item) { return Native.asList(items).indexOf(Helpers.ExportValue(item)); }
  public boolean remove(Object item) { int index = indexOf(item); if (index >= 0) remove(index); return index >= 0; }
  public Iterator<Object> iterator() { return new GameList(items.clone()).listIterator(); }
  public boolean removeIf(Predicate<Object> test) {
    int oldSize = size();
    for (ListIterator<Object> rest = listIterator(); rest.hasNext(); ) if (test.test(rest.next())) rest.remove();
    return size() != oldSize;
  }
}
`;
