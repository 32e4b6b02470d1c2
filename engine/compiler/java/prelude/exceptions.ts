import { writeEach } from '../../classModel/writeRepeated';

const INDEX_MESSAGES: Record<string, string> = {
  IndexOutOfBoundsException: 'Index',
  ArrayIndexOutOfBoundsException: 'Array index',
  StringIndexOutOfBoundsException: 'String index',
};

function writeExtraConstructor(name: string): string {
  if (name in INDEX_MESSAGES)
    return `public ${name}(int index) { super("${INDEX_MESSAGES[name]} out of range: " + index); }`;
  return ['Exception', 'RuntimeException', 'Error'].includes(name)
    ? `protected ${name}(String message, Throwable cause, boolean allowsSuppression, boolean hasStackTrace) { super(message, cause, allowsSuppression, hasStackTrace); }`
    : '';
}

/** Each entry is a base class and the names of its subclasses. */
export function writeExceptions(subclassesByBase: Record<string, string>): string {
  return writeEach(Object.entries(subclassesByBase), ([base, names]) =>
    writeEach(
      names.split(' '),
      (name) => `public class ${name} extends ${base} {
  public ${name}() {}
  public ${name}(String message) { super(message); }
  public ${name}(String message, Throwable cause) { super(message, cause); }
  public ${name}(Throwable cause) { super(cause); }
  ${writeExtraConstructor(name)}
}`,
    ),
  );
}

export const UTILITY_EXCEPTIONS = `package java.util;
${writeExceptions({
  RuntimeException:
    'NoSuchElementException ConcurrentModificationException EmptyStackException MissingResourceException',
  NoSuchElementException: 'InputMismatchException',
  IllegalArgumentException: 'IllegalFormatException',
  IllegalFormatException:
    'IllegalFormatConversionException MissingFormatArgumentException UnknownFormatConversionException MissingFormatWidthException IllegalFormatPrecisionException FormatFlagsConversionMismatchException IllegalFormatFlagsException IllegalFormatCodePointException',
})}`;

export const IO_EXCEPTIONS = `package java.io;
${writeExceptions({ Exception: 'IOException', IOException: 'FileNotFoundException EOFException UnsupportedEncodingException', RuntimeException: 'UncheckedIOException' })}`;

export const EXCEPTIONS = String.raw`
package java.lang;

public class Throwable implements Serializable {
  private final String message;
  private Throwable cause;
  private final Throwable[] suppressed = {};
  // The JVM describes the failed bytecode, which no other runtime can reproduce.
  boolean hasUnknownMessage;
  private boolean allowsSuppression = true;
  public Throwable() { this(null, null); }
  public Throwable(String message) { this(message, null); }
  public Throwable(Throwable cause) { this(cause == null ? null : cause.toString(), cause); }
  public Throwable(String message, Throwable cause) { this.message = message; this.cause = cause; }
  protected Throwable(String message, Throwable cause, boolean allowsSuppression, boolean hasStackTrace) { this(message, cause); this.allowsSuppression = allowsSuppression; }
  final Throwable withUnknownMessage() { hasUnknownMessage = true; return this; }
  public String getMessage() {
    if (hasUnknownMessage) Native.throwFault("unsupported", "the message of this " + getClass().getSimpleName());
    return message;
  }
  public String getLocalizedMessage() { return getMessage(); }
  public Throwable getCause() { return cause; }
  public Throwable initCause(Throwable cause) { this.cause = cause; return this; }
  public final void addSuppressed(Throwable exception) { if (allowsSuppression) Native.asList(suppressed).push(exception); }
  public final Throwable[] getSuppressed() { return suppressed.clone(); }
  public Throwable fillInStackTrace() { return this; }
  public void printStackTrace() { System.err.println(Helpers.DescribeException(this)); }
  public void printStackTrace(PrintStream output) {
    if (output != System.err) Native.throwFault("unsupported", "a stack trace outside the standard error");
    printStackTrace();
  }
  public String toString() {
    String text = getLocalizedMessage();
    return getClass().getName() + (text == null ? "" : ": " + text);
  }
}

public class NoClassDefFoundError extends Error {
  static final Set<String> failedClassNames = new HashSet<>();
  public NoClassDefFoundError(String message) { super(message); }
}
public class ExceptionInInitializerError extends Error {
  public ExceptionInInitializerError(String message) { super(message); }
  public ExceptionInInitializerError(Throwable cause) { super(null, cause); }
  public Throwable getException() { return getCause(); }
}

public class AssertionError extends Error {
  public AssertionError() {}
  public AssertionError(Object detail) { super(String.valueOf(detail)); }
  public AssertionError(String message, Throwable cause) { super(message, cause); }
}

${writeExceptions({
  Throwable: 'Exception Error',
  Error: 'VirtualMachineError',
  VirtualMachineError: 'InternalError OutOfMemoryError StackOverflowError UnknownError',
  ReflectiveOperationException:
    'ClassNotFoundException IllegalAccessException InstantiationException NoSuchFieldException NoSuchMethodException',
  Exception:
    'RuntimeException InterruptedException CloneNotSupportedException ReflectiveOperationException',
  RuntimeException:
    'ArithmeticException ArrayStoreException ClassCastException IllegalArgumentException IllegalStateException IndexOutOfBoundsException NegativeArraySizeException NullPointerException UnsupportedOperationException SecurityException',
  IllegalArgumentException: 'NumberFormatException',
  IndexOutOfBoundsException: 'ArrayIndexOutOfBoundsException StringIndexOutOfBoundsException',
})}
`;
