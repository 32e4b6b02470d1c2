/** Writes the class that the compiler calls for language constructs, with `extraMembers` in it. */
export function writeHelpers(extraMembers: string): string {
  return String.raw`
package java.lang;

final class Helpers {
  public static String formatObject(Object value) { return value == null ? "null" : "" + value.toString(); }
  public static <E> E findEnumConstant(E[] constants, String name) {
    for (E constant : constants) if (((Enum) constant).name().equals(name)) return constant;
    if (name == null) throw new NullPointerException("Name is null");
    throw new IllegalArgumentException("No enum constant " + ((Enum) constants[0]).getDeclaringClass().getCanonicalName() + "." + name);
  }
  public static <T> Class<T> createClassLiteral(Object runtimeClass, Object constants, Object test, Object isInterface) {
    Class<T> type = Class.from(Native.cast(runtimeClass));
    type.constants = Native.cast(constants);
    type.test = Native.cast(test);
    type.isInterface = (Boolean) isInterface;
    return type;
  }
  public static <T> Class<T> getNamedClass(String name) { return Class.getNamed(name); }
  public static void closeResource(AutoCloseable resource, Throwable failure) {
    try {
      if (resource != null) resource.close();
    } catch (Throwable secondary) {
      if (failure == null) throw secondary;
      failure.addSuppressed(secondary);
    }
  }
  public static Object throwConcurrentModification() { throw new ConcurrentModificationException(); }
  public static Object checkArrayStore(Object array, Object value) {
    if (!Native.canStoreInJavaArray(array, value)) throw new ArrayStoreException(value.getClass().getName());
    return value;
  }
  // It never returns. Its result lets a caller write a throw statement.
  static RuntimeException failUnsupported(String construct) { Native.throwFault("unsupported", construct); return null; }
  // Fails as a use of null does, whose message is unknown.
  static <T> T dereference(T value) { if (value == null) throw new NullPointerException().withUnknownMessage(); return value; }
  public static Object throwNullPointer(String message) { throw new NullPointerException(message); }
  public static void FailTypeInitializer(String className, Throwable failure) {
    if (!NoClassDefFoundError.failedClassNames.add(className)) throw new NoClassDefFoundError("Could not initialize class " + className);
    throw failure instanceof Error ? failure : new ExceptionInInitializerError(failure);
  }
  static void checkIndex(int index, int length) {
    if (index < 0 || index >= length) throw new IndexOutOfBoundsException("Index " + index + " out of bounds for length " + length);
  }
  static int compareWith(Comparator comparator, Object first, Object second) {
    if (comparator != null) return comparator.compare(first, second);
    if (Native.isNativeNumber(first) && Native.isNativeNumber(second)) return Integer.compare(Native.readInt(first), Native.readInt(second));
    if (Native.isNativeString(first) && Native.isNativeString(second)) return Native.compareOrdinal(Native.cast(first), Native.cast(second));
    return ((Comparable) first).compareTo(second);
  }

  public static Throwable ConvertFault(String kind, String detail) {
    switch (kind) {
      case "nullReference": return new NullPointerException().withUnknownMessage();
      case "indexOutOfRange": return new ArrayIndexOutOfBoundsException(detail);
      case "divideByZero": return new ArithmeticException("/ by zero");
      case "negativeLength": return new NegativeArraySizeException(detail);
      case "invalidFormat": return new PatternSyntaxException().withUnknownMessage();
      case "invalidCast": return detail.isEmpty() || detail.contains("?") ? new ClassCastException().withUnknownMessage() : new ClassCastException(describeCast(detail.slice(0, detail.find("\n", 0)), detail.slice(detail.find("\n", 0) + 1, detail.length())));
      default: return null;
    }
  }
  static String describeCast(String source, String target) {
    String first = describeModule(source), second = describeModule(target);
    String modules = first == second ? source + " and " + target + " are in " + first : source + " is in " + first + "; " + target + " is in " + second;
    return "class " + source + " cannot be cast to class " + target + " (" + modules + ")";
  }
  static String describeModule(String className) {
    return className.startsWith("java.") || className.contains("[Ljava.") || (className.startsWith("[") && !className.endsWith(";")) ? "module java.base of loader 'bootstrap'" : "unnamed module of loader 'app'";
  }
  public static String DescribeException(Throwable exception) {
    if (exception instanceof ExceptionInInitializerError && exception.getCause() != null) return "ExceptionInInitializerError: " + DescribeException(exception.getCause());
    String message = exception.hasUnknownMessage ? null : exception.getMessage();
    return exception.getClass().getSimpleName() + (message == null ? "" : ": " + message);
  }
${extraMembers}
}
`;
}
