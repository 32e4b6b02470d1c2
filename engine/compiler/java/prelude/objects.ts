export const OBJECTS = String.raw`
package java.lang;

public class Object {
  public String toString() { return getClass().getName() + "@" + Integer.toHexString(hashCode()); }
  public boolean equals(Object other) { return this == other; }
  public int hashCode() { return Native.getIdentityHash(this); }
  public final Class<?> getClass() {
    String arrayName = Native.findTypedArrayName(this);
    return arrayName != null ? Class.getNamed(arrayName) : Class.from(Native.getClassOf(this));
  }
  protected Object clone() throws CloneNotSupportedException {
    if (!(this instanceof Cloneable)) throw new CloneNotSupportedException(getClass().getName());
    return Native.cloneObject(this);
  }
  protected void finalize() throws Throwable {}
}

final class ArrayObject<T> implements Cloneable, Serializable {
  public final native int length;
  @Library("slice") private native T[] copy();
  public T[] clone() { return Native.copyJavaArrayClass(this, copy()); }
}

public final class Class<T> {
  private static final Map<Object, Class> classes = new HashMap<>();
  private final String name;
  private RuntimeClass runtimeClass;
  T[] constants;
  Predicate<Object> test;
  boolean isInterface;
  private Class(String name) { this.name = name; }
  static <T> Class<T> from(RuntimeClass runtimeClass) {
    Class<T> type = getNamed(runtimeClass.typeName);
    type.runtimeClass = runtimeClass;
    return type;
  }
  static <T> Class<T> getNamed(String name) { return classes.computeIfAbsent(name, same -> new Class(name)); }
  public String getName() {
    // This is also the class of each array whose own class is unknown.
    if (name == "[Ljava.lang.Object;" || name.contains("?")) Native.throwFault("unsupported", "the class name of this object");
    return name;
  }
  public Class<?> getComponentType() {
    if (!isArray()) return null;
    String component = getName().substring(1);
    if (component.length() > 1) return getNamed(component.startsWith("L") ? component.substring(1, component.length() - 1) : component);
    return getNamed(new String[] {"byte", "short", "int", "long", "float", "double", "char", "boolean"}["BSIJFDCZ".indexOf(component)]);
  }
  public String getTypeName() { return isArray() ? getComponentType().getTypeName() + "[]" : getName(); }
  public String getCanonicalName() { return getSimpleName().isEmpty() ? null : getTypeName().replace('$', '.'); }
  public String getPackageName() { return getTypeName().slice(0, Math.max(0, getTypeName().lastIndexOf('.'))); }
  public String getSimpleName() {
    String typeName = getTypeName();
    int start = Math.max(typeName.lastIndexOf('.'), typeName.lastIndexOf('$')) + 1;
    while (start < typeName.length() && Character.isDigit(typeName.charAt(start))) start++;
    return typeName.substring(start);
  }
  public boolean desiredAssertionStatus() { return false; }
  public boolean isInterface() { return isInterface; }
  public boolean isAnonymousClass() { return getSimpleName().isEmpty(); }
  public boolean isEnum() { return getSuperclass() == Enum.class; }
  public boolean isRecord() { return getSuperclass() == Record.class; }
  public Class<?> getSuperclass() {
    if (isArray()) return Object.class;
    RuntimeClass base = runtimeClass == null ? null : Native.getBaseClass(runtimeClass);
    if (base != null && name.startsWith("java.util.")) Native.throwFault("unsupported", "the superclass of " + name);
    return base == null ? null : from(base);
  }
  public boolean isArray() { return name.startsWith("["); }
  public boolean isInstance(Object value) {
    return test != null ? test.test(value) : value != null && isAssignableFrom(value.getClass());
  }
  public boolean isAssignableFrom(Class<?> other) {
    if (other != this && (isInterface || other.isInterface || isArray())) Native.throwFault("unsupported", "isAssignableFrom() with an interface or an array");
    for (RuntimeClass type = other.runtimeClass; type != null; type = Native.getBaseClass(type)) if (type == runtimeClass) return true;
    return other == this;
  }
  public T cast(Object value) {
    if (value != null && !isInstance(value)) throw new ClassCastException("Cannot cast " + value.getClass().getName() + " to " + name);
    return (T) value;
  }
  public T[] getEnumConstants() { return constants == null ? null : constants.clone(); }
  public boolean isPrimitive() { return name.matches("byte|short|int|long|float|double|char|boolean|void"); }
  public String toString() { return isPrimitive() ? name : (isInterface ? "interface " : "class ") + getName(); }
}

// The compiler sets the first two fields before a constructor runs.
public abstract class Enum<E extends Enum<E>> implements Comparable<E>, Serializable {
  private String name;
  private int ordinal;
  public final String name() { return name; }
  public final int ordinal() { return ordinal; }
  public String toString() { return name; }
  public final int compareTo(E other) { return ordinal - other.ordinal(); }
  // The compiler overrides this in each enum.
  public Class<E> getDeclaringClass() { return null; }
  final E[] listConstants() { return getDeclaringClass().constants; }
  public static <T extends Enum<T>> T valueOf(Class<T> type, String name) { return Helpers.findEnumConstant(type.constants, name); }
}

public abstract class Record {}
public final class Void { public static final Class<Void> TYPE = void.class; private Void() {} }
public interface Cloneable {}
public interface Appendable {
  Appendable append(CharSequence text) throws IOException;
  Appendable append(char character) throws IOException;
}
public interface Runnable { void run(); }
public interface AutoCloseable { void close() throws Exception; }
public interface Comparable<T> { int compareTo(T other); }
public interface Iterable<T> {
  Iterator<T> iterator();
  default Spliterator<T> spliterator() { return Spliterators.spliteratorUnknownSize(iterator(), 0); }
  default void forEach(Consumer<? super T> action) { for (T item : this) action.accept(item); }
}

public final class System {
  public static InputStream in = new StandardInput();
  public static PrintStream out = new PrintStream(new StandardOutput(false)), err = new PrintStream(new StandardOutput(true));
  // Thread.sleep advances the clock in place of waiting.
  static long sleptMilliseconds;
  private System() {}
  @Library("exitProgram") public static native void exit(int status);
  public static long currentTimeMillis() { return (long) Native.getCurrentTime() + sleptMilliseconds; }
  public static long nanoTime() { return currentTimeMillis() * 1000000; }
  public static void gc() {}
  public static void setIn(InputStream stream) { in = stream; }
  public static void setOut(PrintStream stream) { out = stream; }
  public static void setErr(PrintStream stream) { err = stream; }
  public static String getProperty(String name) {
    if (name != "line.separator") Native.throwFault("unsupported", "the system property " + name);
    return lineSeparator();
  }
  public static String lineSeparator() { return "\n"; }

  public static int identityHashCode(Object value) { return value == null ? 0 : Native.isNativeString(value) || value instanceof Number ? value.hashCode() : Native.getIdentityHash(value); }
  public static void arraycopy(Object source, int sourceIndex, Object target, int targetIndex, int length) {
    if (Math.min(Math.min(sourceIndex, targetIndex), length) < 0 || length > Native.getLength(source) - sourceIndex || length > Native.getLength(target) - targetIndex)
      throw new ArrayIndexOutOfBoundsException().withUnknownMessage();
    if (!Native.canCopyJavaElements(source, sourceIndex, length, target)) throw new ArrayStoreException().withUnknownMessage();
    Native.copyElements(source, sourceIndex, target, targetIndex, length);
  }
}
`;
