/** The library throws `ArgumentNullException` if a reference parameter with one of these names is null. */
export const REQUIRED_PARAMETER_NAMES: ReadonlySet<string> = new Set(
  `action anyOf array bytes collection collectionSelector comparison converter destinationArray
  dictionary elementSelector evaluator first func inner innerKeySelector input keys keySelector match
  oldValue outer outerKeySelector pattern predicate replacement resultSelector second selector source
  sourceArray values`.split(/\s+/),
);

/** The checks of arguments that the library shares, with the exceptions and messages of .NET. */
export const ARGUMENTS = String.raw`
namespace System;

static class Arguments {
  public static T RequireNonNull<T>(T value, string name) => value != null ? value : throw new ArgumentNullException(name);
  public static int RequireNonNegative(int value, string name) {
    if (value < 0) ArgumentOutOfRangeException.ThrowIfNegative(value, name);
    return value;
  }
  /// Like RequireNonNegative, with the older message that arrays and lists have.
  public static int RequireCount(int value, string name) => value >= 0 ? value : throw new ArgumentOutOfRangeException(name, "Non-negative number required.");
  public static void CheckIndex(int index, int count, string name = "index") {
    if (index < 0 || index >= count) ThrowForIndex(name);
  }
  public static void ThrowForIndex(string name) =>
    throw new ArgumentOutOfRangeException(name, "Index was out of range. Must be non-negative and less than the size of the collection.");
  /// A position can also be the end of the collection.
  public static int RequirePosition(int index, int length, string name) => index >= 0 && index <= length
    ? index
    : throw new ArgumentOutOfRangeException(name, "Index was out of range. Must be non-negative and less than or equal to the size of the collection.");
  public static void CheckSearchRange(int startIndex, int count, int length) {
    if (RequirePosition(startIndex, length, "startIndex") > length - count || count < 0) {
      throw new ArgumentOutOfRangeException("count", "Count must be positive and count must refer to a location within the string/array/collection.");
    }
  }
  public static void CheckRange(int index, int count, int length, string countName) {
    if (RequireCount(index, "index") > length - RequireCount(count, countName)) {
      throw new ArgumentException("Offset and length were out of bounds for the array or count is greater than the number of elements from index to the end of the source collection.");
    }
  }
}
`;
