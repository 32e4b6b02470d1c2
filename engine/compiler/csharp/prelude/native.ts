/**
 * What the prelude needs from below. A static `extern` method is an intrinsic or a library function
 * of the same name, and an instance one is a JavaScript method.
 */
export const NATIVE = String.raw`
namespace System;

static class Native {
  public static extern TTo Reinterpret<TFrom, TTo>(TFrom value);
  public static extern TTo ConvertNumber<TFrom, TTo>(TFrom value);
  public static extern int GetLength<T>(T value);
  public static extern T ReadUnchecked<T>(T[] items, int index);
  public static extern void WriteUnchecked<T>(T[] items, int index, T value);
  public static extern bool AreIdentical<T>(T first, T second);
  public static extern bool IsLess<T>(T first, T second);
  public static extern bool IsPrimitive<T>();
  public static extern bool IsValueType<T>();
  public static extern bool HasTypedArray<T>();
  public static extern bool IsSubtype<TSource, TTarget>();
  public static extern bool IsGame();
  public static extern bool IsFlagsEnum<T>();
  public static extern string[] ListEnumNames<T>();
  public static extern T[] ListEnumValues<T>();

  public static extern RuntimeClass GetClass<T>();
  public static extern RuntimeClass GetClassOf(object value);
  public static extern RuntimeClass GetBaseClass(RuntimeClass runtimeClass);
  public static extern string GetTypeName(object value);
  public static extern int GetIdentityHash(object value);
  public static extern bool AreSameReference(object first, object second, bool refusesStrings);
  public static extern object RequireArrayClass(object value);
  public static extern bool HasRunFinalizer();
  public static extern object CloneObject(object value);
  public static extern bool AreDelegatesEqual(object first, object second);
  public static extern Delegate[] ListInvocations(Delegate value);
  public static extern void ThrowFault(string kind, string detail);
  public static extern void ThrowIndexOutOfRange(int index, int length);

  public static extern void CopyElements<T>(T[] source, int from, T[] target, int to, int count);
  public static extern void SortStable<T>(T[] items, int start, int count, Comparison<T> compare);
  public static extern void SortNumbers<T>(T[] items, int start, int count);
  public static extern HashTable<K, V> CreateHashTable<K, V>(Func<K, int> hash, Func<K, K, bool> equal);
  public static extern SortedTable<K, V> CreateSortedTable<K, V>(Comparison<K> compare);

  public static extern string FormatInteger<T>(T value, int radix);
  public static extern string FormatDotNetInteger(BigInteger value, int bitCount, string format);
  public static extern string FormatDotNetFloat(double value, bool isFloat32, string format);
  public static extern string FormatDotNetDecimal(BigInteger mantissa, int scale, string format);
  public static extern BigInteger? ParseInteger(string text, int radix);
  public static extern double? ParseFloat64(string text);
  public static extern float? ParseFloat32(string text);
  public static extern BigInteger RaiseBigInteger(BigInteger value, int exponent);
  public static extern int Clz32(int value);
  public static extern int CountSetBits<T>(T value);
  public static extern double RoundHalfToEven(double value);
  public static extern double RoundHalfAwayFromZero(double value);
  [Library("preciseHypot")] public static extern double Hypot(double x, double y);

  public static extern char GetCharacterAt(string text, int index);
  public static extern string ConvertCharacterToString(char character);
  public static extern string JoinCharacters(char[] characters, int start, int count);
  public static extern char[] ListCharacters(string text);
  public static extern int CompareOrdinal(string first, string second);
  public static extern int CompareByCulture(string first, string second, bool ignoresCase);
  public static extern bool HasCombiningMark(string text);
  public static extern int GetStringHash(string text);
  public static extern string ReplaceAllText(string text, string oldText, string newText);
  public static extern bool IsInCharacterClass(char character, string className);
  public static extern char ChangeCharacterCase(char character, bool isUpper);
  public static extern string ChangeTextCase(string text, bool isUpper);
  public static extern byte[] EncodeUtf8(string text);
  public static extern string DecodeUtf8(byte[] bytes);

  public static extern void WriteOutput(string text);
  public static extern int PeekInputCharacter();
  public static extern int ReadInputCharacter();
  public static extern string ReadInputLine();
  public static extern void WriteError(string text);
  public static extern double GetRandom();
  public static extern double GetCurrentTime();
  public static extern int GetTimeZoneMinutes();
}

sealed class RuntimeClass {
  public extern string TypeName;
}

sealed class HashTable<K, V> {
  public extern K[] Keys;
  public extern V[] Values;
  public extern int Count;
  public extern int Version;
  public extern int FindSlot(K key);
  public extern int FindNextSlot(int slot);
  public extern int AddEntry(K key, V value);
  public extern void RemoveSlot(int slot);
  public extern void Clear();
}

sealed class SortedTable<K, V> {
  public extern K[] Keys;
  public extern V[] Values;
  public extern int Version;
  public extern int FindIndex(K key);
  public extern void InsertAt(int index, K key, V value);
  public extern void RemoveAt(int index);
  public extern void Clear();
}

sealed class NativeGenerator<T> {
  public extern GeneratorStep<T> Next();
  public extern void Return();
}

sealed class GeneratorStep<T> {
  public extern bool Done;
  public extern T Value;
}
`;
