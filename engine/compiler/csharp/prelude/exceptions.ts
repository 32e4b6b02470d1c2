import { writeEach } from '../../classModel/writeRepeated';

/** The name, the base class and the default message. */
type ExceptionRow = readonly [string, string, string];

const SYSTEM_EXCEPTIONS: ExceptionRow[] = [
  ['System', '', 'System error.'],
  ['Application', '', 'Error in the application.'],
  ['Arithmetic', 'System', 'Overflow or underflow in the arithmetic operation.'],
  [
    'ArrayTypeMismatch',
    'System',
    'Attempted to access an element as a type incompatible with the array.',
  ],
  ['DivideByZero', 'Arithmetic', 'Attempted to divide by zero.'],
  ['Overflow', 'Arithmetic', 'Arithmetic operation resulted in an overflow.'],
  ['Format', 'System', 'One of the identified items was in an invalid format.'],
  ['IndexOutOfRange', 'System', 'Index was outside the bounds of the array.'],
  ['InvalidCast', 'System', 'Specified cast is not valid.'],
  ['InvalidOperation', 'System', 'Operation is not valid due to the current state of the object.'],
  ['NotImplemented', 'System', 'The method or operation is not implemented.'],
  ['NotSupported', 'System', 'Specified method is not supported.'],
  ['NullReference', 'System', 'Object reference not set to an instance of an object.'],
  ['OperationCanceled', 'System', 'The operation was canceled.'],
  ['OutOfMemory', 'System', 'Insufficient memory to continue the execution of the program.'],
  ['StackOverflow', 'System', 'Operation caused a stack overflow.'],
  ['Timeout', 'System', 'The operation has timed out.'],
  ['UnauthorizedAccess', 'System', 'Attempted to perform an unauthorized operation.'],
];

function writeException([name, base, message]: ExceptionRow): string {
  return `public class ${name}Exception : ${base}Exception {
    public ${name}Exception(string message = null, Exception innerException = null) : base(message ?? "${message}", innerException) {}
  }`;
}

/** The name of the check, the comparison that fails it, and what the message requires. */
const BOUND_CHECKS = [
  ['GreaterThan', '>', 'less than or equal to'],
  ['GreaterThanOrEqual', '>=', 'less than'],
  ['LessThan', '<', 'greater than or equal to'],
  ['LessThanOrEqual', '<=', 'greater than'],
];

function writeBoundCheck([name, operator, requirement]: string[]): string {
  return `public static void ThrowIf${name}<T>(T value, T other, [CallerArgumentExpression("value")] string paramName = null) {
    if (Helpers.Compare(value, other) ${operator} 0) throw new ArgumentOutOfRangeException(paramName, value, $"{paramName} ('{value}') must be ${requirement} '{other}'.");
  }`;
}

export const EXCEPTIONS = String.raw`
namespace System {
  public class Exception(string message = null, Exception innerException = null) {
    Hashtable data;
    public virtual string Message => message ?? "Exception of type '" + GetType() + "' was thrown.";
    public Exception InnerException => innerException;
    public string HelpLink { get; set; }
    public Hashtable Data => data ??= new Hashtable();
    public string StackTrace => Helpers.Refuse<string>("Exception.StackTrace");
    public string Source => Helpers.Refuse<string>("Exception.Source");
    public virtual Exception GetBaseException() => innerException == null ? this : innerException.GetBaseException();
    public override string ToString() {
      // A console program promises the output of .NET, which has the stack trace here.
      if (!Native.IsGame()) Native.ThrowFault("unsupported", "Exception.ToString(); use Message");
      return GetType() + ": " + Message + (innerException == null ? "" : "\n ---> " + innerException);
    }
  }

  public class ArgumentException : SystemException {
    public ArgumentException(string message = null) : this(message, (string)null) {}
    public ArgumentException(string message, Exception innerException) : this(message, null, innerException) {}
    public ArgumentException(string message, string paramName, Exception innerException = null)
      : base(message ?? "Value does not fall within the expected range.", innerException) { ParamName = paramName; }
    public virtual string ParamName { get; }
    public static void ThrowIfNullOrEmpty(string argument, [CallerArgumentExpression("argument")] string paramName = null) {
      ArgumentNullException.ThrowIfNull(argument, paramName);
      if (argument == "") throw new ArgumentException("The value cannot be an empty string.", paramName);
    }
    public static void ThrowIfNullOrWhiteSpace(string argument, [CallerArgumentExpression("argument")] string paramName = null) {
      ArgumentNullException.ThrowIfNull(argument, paramName);
      if (argument.Trim() == "") throw new ArgumentException("The value cannot be an empty string or composed entirely of whitespace.", paramName);
    }
    public override string Message => base.Message + (string.IsNullOrEmpty(ParamName) ? "" : " (Parameter '" + ParamName + "')");
  }

  public class ArgumentNullException(string paramName = null, string message = null) : ArgumentException(message ?? "Value cannot be null.", paramName) {
    public static void ThrowIfNull(object argument, [CallerArgumentExpression("argument")] string paramName = null) {
      if (argument == null) throw new ArgumentNullException(paramName);
    }
  }

  public class ArgumentOutOfRangeException : ArgumentException {
    public ArgumentOutOfRangeException(string paramName = null, string message = "Specified argument was out of the range of valid values.") : base(message, paramName) {}
    public ArgumentOutOfRangeException(string paramName, object actualValue, string message) : base(message, paramName) { ActualValue = actualValue; }
    public object ActualValue { get; }
    public override string Message => base.Message + (ActualValue == null ? "" : "\nActual value was " + ActualValue + ".");
    public static void ThrowIfNegative<T>(T value, [CallerArgumentExpression("value")] string paramName = null) {
      if (Helpers.Compare(value, default(T)) < 0) throw new ArgumentOutOfRangeException(paramName, value, $"{paramName} ('{value}') must be a non-negative value.");
    }
    public static void ThrowIfNegativeOrZero<T>(T value, [CallerArgumentExpression("value")] string paramName = null) {
      if (Helpers.Compare(value, default(T)) <= 0) {
        throw new ArgumentOutOfRangeException(paramName, value, $"{paramName} ('{value}') must be a non-negative and non-zero value.");
      }
    }
    public static void ThrowIfZero<T>(T value, [CallerArgumentExpression("value")] string paramName = null) {
      if (Helpers.Compare(value, default(T)) == 0) throw new ArgumentOutOfRangeException(paramName, value, $"{paramName} ('{value}') must be a non-zero value.");
    }
    ${writeEach(BOUND_CHECKS, writeBoundCheck)}
  }

  public class ObjectDisposedException(string objectName, string message = "Cannot access a disposed object.")
    : InvalidOperationException(message + (string.IsNullOrEmpty(objectName) ? "" : "\nObject name: '" + objectName + "'.")) {}

  public sealed class TypeInitializationException(string fullTypeName, Exception innerException)
    : SystemException("The type initializer for '" + fullTypeName + "' threw an exception.", innerException) {
    public string TypeName => fullTypeName;
  }

  public class AggregateException(string message, IEnumerable<Exception> innerExceptions) : Exception(message, innerExceptions.FirstOrDefault()) {
    public AggregateException(params Exception[] innerExceptions) : this(innerExceptions.AsEnumerable()) {}
    public AggregateException(IEnumerable<Exception> innerExceptions) : this("One or more errors occurred.", innerExceptions) {}
    public AggregateException(string message, params Exception[] innerExceptions) : this(message, innerExceptions.AsEnumerable()) {}
    public Collections.ObjectModel.ReadOnlyCollection<Exception> InnerExceptions { get; } = new(innerExceptions.ToList());
    public override string Message => base.Message + string.Concat(InnerExceptions.Select(inner => " (" + inner.Message + ")"));
  }

  ${writeEach(SYSTEM_EXCEPTIONS, writeException)}
}

namespace System.Collections.Generic {
  ${writeException(['KeyNotFound', 'System', 'The given key was not present in the dictionary.'])}
}

namespace System.IO {
  ${writeException(['IO', 'System', 'I/O error occurred.'])}
  ${writeException(['FileNotFound', 'IO', 'Unable to find the specified file.'])}
}

namespace System.Runtime.CompilerServices {
  ${writeException(['SwitchExpression', 'InvalidOperation', 'Non-exhaustive switch expression failed to match its input.'])}
}
`;
