import { writeEach } from '../../classModel/writeRepeated';
import { INTEGER_ROWS } from './numbers';

/** What the compiler calls for language constructs, and the default equality and order of a `T`. */
export const HELPERS = String.raw`
namespace System;

static partial class Helpers {
  public static string ToText<T>(T value) => value == null ? "" : value.ToString() ?? "";
  public static string FormatAligned<T>(T value, string format, int width) {
    string text;
    if (Native.IsSubtype<T, IFormattable>()) text = value == null ? "" : FormatTyped(value, format);
    else text = value is IFormattable formattable ? formattable.ToString(format, null) : ToText(value);
    return width < 0 ? text.PadRight(-width) : text.PadLeft(width);
  }
  static string FormatTyped<T>(T value, string format) where T : IFormattable => value.ToString(format, null);

  /// Stops the script, because the result of the construct would differ from that of .NET.
  public static T Refuse<T>(string construct) {
    Native.ThrowFault("unsupported", construct);
    return default(T);
  }
  public static string RefuseSequenceText() => Refuse<string>("ToString() of a sequence; use string.Join");
  /// These derive from generic collections here, but not in .NET.
  public static object RejectNonGenericCollection(object value) =>
    value is ArrayList or Stack or Queue or SortedList ? Refuse<object>("a test or cast of a non-generic collection for a generic collection type") : value;
  /// .NET runs a filter before the finally blocks that the exception leaves.
  public static bool CheckFilterOrder() => !Native.HasRunFinalizer() || Refuse<bool>("an exception filter with effects, around a finally block");

  public static bool? AndNullable(bool? first, bool? second) => first == false || second == false ? false : first == null ? null : second;
  public static bool? OrNullable(bool? first, bool? second) => first == true || second == true ? true : first == null ? null : second;
  public static bool HasUsedLock;
  public static void EnterLock(object target) => HasUsedLock = true;
  public static Span<T> CreateSpan<T>(T[] items) => new Span<T>(items);
  public static decimal CreateDecimal(BigInteger mantissa, int scale) => decimal.Create(mantissa, scale);
  public static Index CreateIndexFromEnd(int offset) => new Index(offset, true);
  public static Range CreateRange(Index start, Index end) => new Range(start, end);
  public static List<T> CreateList<T>() => new List<T>();
  public static void CheckListVersion<T>(List<T> list, int version) => CollectionErrors.CheckVersion(list.version, version);
  public static void AddAll<TSource, T>(ICollection<T> target, IEnumerable<TSource> items, Func<TSource, T> convert) {
    foreach (TSource item in items) target.Add(convert(item));
  }
  public static Type GetTypeOf<T>() {
    Type type = Type.FromClass(Native.GetClass<T>());
    if (Native.IsSubtype<T, Enum>() && Native.IsValueType<T>()) type.EnumTable ??= new EnumTable<T>();
    type.ArrayFactory ??= new ArrayFactory<T>();
    return type;
  }
  public static void ThrowUnmatchedValue<T>(T value) =>
    throw new Runtime.CompilerServices.SwitchExpressionException("Non-exhaustive switch expression failed to match its input.\nUnmatched value was " + value + ".");
  public static bool AreSameReference(object first, object second) => Native.AreSameReference(first, second, false);
  public static bool HaveSameClass(object first, object second) => Native.GetClassOf(first) == Native.GetClassOf(second);

  public static bool AreEqual<T>(T first, T second) {
    if (Native.IsPrimitive<T>() || Native.IsSubtype<T, string>()) {
      return Native.AreIdentical(first, second) || (IsNaN(first) && IsNaN(second));
    } else {
      if (first == null || second == null) return first == null && second == null;
      if (Native.IsSubtype<T, IEquatable<T>>()) return AreEquatableEqual(first, second);
      else return first.Equals(second);
    }
  }
  static bool AreEquatableEqual<T>(T first, T second) where T : IEquatable<T> => first.Equals(second);
  static bool IsNaN<T>(T value) => !Native.AreIdentical(value, value);
  public static int GetHash<T>(T value) => value == null ? 0 : value.GetHashCode();
  public static int CombineHash<T>(int hash, T value) => hash * -1521134295 + GetHash(value);

  public static int Compare<T>(T first, T second) {
    if (Native.IsPrimitive<T>()) {
      if (Native.IsLess(first, second)) return -1;
      if (Native.IsLess(second, first)) return 1;
      return (IsNaN(second) ? 1 : 0) - (IsNaN(first) ? 1 : 0);
    } else {
      if (first == null || second == null) return (second == null ? 1 : 0) - (first == null ? 1 : 0);
      if (Native.IsSubtype<T, IComparable<T>>()) return CompareTyped(first, second);
      else if (first is IComparable comparable) return comparable.CompareTo(second);
      else if (second is IComparable reversed) return -reversed.CompareTo(first);
      else throw new ArgumentException("At least one object must implement IComparable.");
    }
  }
  static int CompareTyped<T>(T first, T second) where T : IComparable<T> => first.CompareTo(second);
  public static int CompareWithObject<T>(T first, object second) {
    if (second == null) return 1;
    if (second is T typed) return Compare(first, typed);
    throw new ArgumentException("Object must be of type " + GetTypeOf<T>().Name + ".");
  }
  public static Comparison<T> GetComparison<T>(IComparer<T> comparer) {
    if (comparer == null) return (first, second) => Compare(first, second);
    return (first, second) => comparer.Compare(first, second);
  }
  public static HashTable<K, V> CreateTable<K, V>(IEqualityComparer<K> comparer) {
    if (comparer != null) return Native.CreateHashTable<K, V>(key => comparer.GetHashCode(key), (a, b) => comparer.Equals(a, b));
    if (Native.IsPrimitive<K>() || Native.IsSubtype<K, string>()) return Native.CreateHashTable<K, V>(null, null);
    else return Native.CreateHashTable<K, V>(key => GetHash(key), (a, b) => AreEqual(a, b));
  }

  public static Exception ConvertFault(string kind, string detail) => kind switch {
    "nullReference" => new NullReferenceException(),
    "indexOutOfRange" => new IndexOutOfRangeException(),
    "divideByZero" => new DivideByZeroException(),
    "overflow" when detail != "" => new OverflowException("Value was either too large or too small for " + DescribeInteger(detail) + "."),
    "overflow" or "negativeLength" => new OverflowException(),
    "outOfMemory" => new OutOfMemoryException(),
    "invalidFormat" => new FormatException(detail),
    "nullArgument" => new ArgumentNullException(detail),
    "invalidArgument" => new ArgumentException(detail),
    "invalidCast" => new InvalidCastException("Unable to cast object of type '" + detail.Replace("\n", "' to type '") + "'."),
    _ => null,
  };
  static string DescribeInteger(string type) => type switch { ${writeEach(INTEGER_ROWS, ({ type, description }) => `"${type}" => "${description}",`)} _ => type };
  public static string DescribeException(Exception exception) => exception is TypeInitializationException { InnerException: not null }
    ? DescribeException(exception.InnerException)
    : exception.GetType().Name + ": " + exception.Message;
  public static void FailTypeInitializer(string typeName, Exception cause) {
    if (!Native.IsGame()) throw new TypeInitializationException(typeName, cause);
    throw cause;
  }
}

/// The object that a method with yield returns.
sealed class Iterator<T> : IEnumerable<T>, IEnumerator<T> {
  readonly Func<object> start;
  NativeGenerator<T> generator;
  public Iterator(Func<object> start) { this.start = start; }
  public T Current { get; private set; }
  public IEnumerator<T> GetEnumerator() => new Iterator<T>(start);
  public NativeGenerator<T> Start() => Native.Reinterpret<object, NativeGenerator<T>>(start());
  public bool MoveNext() {
    GeneratorStep<T> step = (generator ??= Start()).Next();
    if (!step.Done) Current = step.Value;
    return !step.Done;
  }
  public void Dispose() => generator?.Return();
  public override string ToString() => Helpers.RefuseSequenceText();
}
`;
