/** A static `native` method is an intrinsic or a library function, and an instance one is a JavaScript method. */
export const NATIVE = String.raw`
package java.lang;

abstract class Primitive {}

final class Native {
  @Library("reinterpret") static native <T> T cast(Object value);
  @Library("reinterpret") static native int readInt(Object value);
  @Library("reinterpret") static native double readDouble(Object value);
  @Library("reinterpret") static native Object wrapDouble(double value);
  @Library("reinterpret") static native <T> NativeList<T> asList(T[] items);
  static native int getLength(Object value);
  static native <T> T readUnchecked(T[] items, int index);
  static native boolean isNativeNumber(Object value);
  static native boolean isNativeString(Object value);
  static native boolean isJavaArray(Object value, String storage);
  static native String findTypedArrayName(Object value);
  static native boolean canStoreInJavaArray(Object array, Object value);
  static native boolean canCopyJavaElements(Object source, int start, int count, Object target);
  static native <T> T copyJavaArrayClass(Object source, T copy);
  static native RuntimeClass getClassOf(Object value);
  static native RuntimeClass getBaseClass(RuntimeClass type);
  static native int getIdentityHash(Object value);
  static native Object cloneObject(Object value);
  static native void throwFault(String kind, String detail);
  static native void copyElements(Object source, int from, Object target, int to, int count);
  static native void sortStable(Object items, int start, int count, Object compare);
  static native Object findClosure(Object lambda);
  static native void sortNumbers(Object items, int start, int count);

  static native String formatInteger(NativeInteger value, int radix);
  static native Object parseInteger(String text, int radix);
  @Library("reinterpret") static native NativeInteger readNativeInteger(Object value);
  static native Object parseFloat64(String text);
  static native String formatJavaDecimal(String text, String conversion, int precision, boolean hasGroups);
  static native String formatExactDecimal(double value);
  static native String formatNativeValue(NativeInteger value);
  static native NativeInteger raiseBigInteger(NativeInteger value, int exponent);
  static native int countSetBits(NativeInteger value);
  static native double createFloat64FromBits(long bits);
  static native int clz32(int value);
  static native long getFloat64Bits(double value);
  static native int getFloat32Bits(float value);

  static native char getCharacterAt(String text, int index);
  static native String convertCodePointToString(int codePoint);
  static native String joinCharacters(char[] characters, int start, int count);
  static native char[] listCharacters(String text);
  static native int compareOrdinal(String first, String second);
  static native int getStringHash(String text);
  static native String replaceAllText(String text, String oldText, String newText);
  static native boolean hasUnicodeProperty(int codePoint, String property);
  static native byte[] encodeUtf8(String text);
  static native String decodeUtf8(char[] bytes);
  static native NativePattern compileJavaPattern(String pattern, int flags, Object checkBudget);
  static native void checkBudget();

  static native void writeOutput(String text);
  static native void writeError(String text);
  static native int readInputCharacter();
  static native double getRandom();
  static native double getCurrentTime();
  static native double getZoneOffset(double time);
}

final class NativeList<T> {
  native int length;
  native void push(T item);
  native T pop();
  native int indexOf(Object item);
  native T[] slice();
  native void splice(int index, int removedCount);
  native void splice(int index, int removedCount, T item);
}

final class RuntimeClass { native String typeName; }

final class NativePattern {
  native NativeMatch match(String text, int start, String mode);
  native int groupCount;
  native int findGroupIndex(String name);
}

final class NativeMatch {
  native int start, end;
  native String getGroup(int index);
  native int getBound(int index, int side);
}
`;
