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
  public static <T> Class<T> createClassLiteral(Object runtimeClass, Object constants, Object test) {
    Class<T> type = Class.from(Native.cast(runtimeClass));
    type.constants = Native.cast(constants);
    type.test = Native.cast(test);
    return type;
  }
  public static <T> Class<T> getPrimitiveClass(String name) { return Class.getNamed(name); }
  public static void closeResource(AutoCloseable resource, Throwable failure) {
    try {
      if (resource != null) resource.close();
    } catch (Throwable secondary) {
      if (failure == null) throw secondary;
      failure.addSuppressed(secondary);
    }
  }
  static void checkIndex(int index, int length) {
    if (index < 0 || index >= length) throw new IndexOutOfBoundsException("Index " + index + " out of bounds for length " + length);
  }
  static int compareWith(Comparator comparator, Object first, Object second) {
    return comparator != null ? comparator.compare(first, second) : ((Comparable) first).compareTo(second);
  }

  public static Throwable ConvertFault(String kind, String detail) {
    switch (kind) {
      case "nullReference": return new NullPointerException().withUnknownMessage();
      case "indexOutOfRange": return new ArrayIndexOutOfBoundsException(detail);
      case "divideByZero": return new ArithmeticException("/ by zero");
      case "negativeLength": return new NegativeArraySizeException(detail);
      case "invalidCast": return detail.isEmpty() ? new ClassCastException().withUnknownMessage() : new ClassCastException(describeCast(detail.split("\n")));
      default: return null;
    }
  }
  static String describeCast(String[] names) {
    String first = describeModule(names[0]), second = describeModule(names[1]);
    String modules = first == second ? names[0] + " and " + names[1] + " are in " + first : names[0] + " is in " + first + "; " + names[1] + " is in " + second;
    return "class " + names[0] + " cannot be cast to class " + names[1] + " (" + modules + ")";
  }
  static String describeModule(String className) {
    return className.startsWith("java.") ? "module java.base of loader 'bootstrap'" : "unnamed module of loader 'app'";
  }
  public static String DescribeException(Throwable exception) {
    String message = exception.hasUnknownMessage ? null : exception.getMessage();
    return exception.getClass().getSimpleName() + (message == null ? "" : ": " + message);
  }
${extraMembers}
}
`;
}
