import { writeEach } from '../../classModel/writeRepeated';
import { capitalize } from '../../gameplayNames';
import { preciseMath } from '../../library/preciseMath';

function writeIntegerFunctions(type: string): string {
  const overflow = `"${type === 'int' ? 'integer' : 'long'} overflow"`;
  return `public static ${type} abs(${type} a) { return a < 0 ? -a : a; }
  public static ${type} max(${type} a, ${type} b) { return a > b ? a : b; }
  public static ${type} min(${type} a, ${type} b) { return a < b ? a : b; }
  public static ${type} floorDiv(${type} a, ${type} b) { return a % b != 0 && (a ^ b) < 0 ? a / b - 1 : a / b; }
  public static ${type} floorMod(${type} a, ${type} b) { return a % b != 0 && (a ^ b) < 0 ? a % b + b : a % b; }
  ${writeEach(
    Object.entries({ add: '+', subtract: '-', multiply: '*' }),
    ([name, operator]) => `public static ${type} ${name}Exact(${type} a, ${type} b) {
    if ((NativeInteger) a ${operator} b != a ${operator} b) throw new ArithmeticException(${overflow});
    return a ${operator} b;
  }`,
  )}
  public static ${type} incrementExact(${type} a) { return addExact(a, 1); }
  public static ${type} negateExact(${type} a) { return subtractExact(0, a); }`;
}

/** A game keeps the engine's faster functions, which blocks use too. */
export function writeMath(isPrecise: boolean): string {
  const writeLibraryName = (name: string) =>
    isPrecise && `precise${capitalize(name)}` in preciseMath
      ? `@Library("precise${capitalize(name)}")`
      : '';
  return String.raw`
package java.lang;

public final class StrictMath extends Math {
  private StrictMath() {}
  ${writeEach(['exp', 'log', 'log10', 'sin', 'cos', 'tan'], (name) => `public static native double ${name}(double a);`)}
}

public class Math {
  public static final double PI = 3.141592653589793, E = 2.718281828459045;
  Math() {}
  ${writeEach(['int', 'long'], writeIntegerFunctions)}
  ${writeEach(
    ['float', 'double'],
    (type) => `public static native ${type} abs(${type} a);
  public static native ${type} max(${type} a, ${type} b);
  public static native ${type} min(${type} a, ${type} b);
  @Library("sign") public static native ${type} signum(${type} a);`,
  )}
  ${writeEach('sqrt cbrt sin cos tan asin acos atan sinh cosh tanh exp expm1 log log1p log10 floor ceil'.split(' '), (name) => `${writeLibraryName(name)} public static native double ${name}(double a);`)}
  ${writeEach(['pow', 'atan2', 'hypot'], (name) => `${writeLibraryName(name)} public static native double ${name}(double a, double b);`)}
  @Library("roundHalfToEven") public static native double rint(double a);
  @Library("getRandom") public static native double random();
  private static double roundHalfUp(double a) { return a - floor(a) >= 0.5 ? floor(a) + 1 : floor(a); }
  public static long round(double a) { return (long) roundHalfUp(a); }
  public static int round(float a) { return (int) roundHalfUp(a); }
  public static int floorMod(long a, int b) { return (int) floorMod(a, (long) b); }
  public static double toRadians(double degrees) { return degrees * 0.017453292519943295; }
  public static double toDegrees(double radians) { return radians * 57.29577951308232; }
  public static double copySign(double magnitude, double sign) { return Native.getFloat64Bits(sign) < 0 ? -abs(magnitude) : abs(magnitude); }
  public static double ulp(double a) { return Native.createFloat64FromBits(Native.getFloat64Bits(abs(a)) + 1) - abs(a); }
  public static float ulp(float a) { return Float.intBitsToFloat(Float.floatToIntBits(abs(a)) + 1) - abs(a); }
  public static int decrementExact(int a) { return subtractExact(a, 1); }
  public static int toIntExact(long value) {
    if ((int) value != value) throw new ArithmeticException("integer overflow");
    return (int) value;
  }
}
`;
}
