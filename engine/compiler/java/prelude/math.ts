import { writeEach } from '../../classModel/writeRepeated';
import { capitalize } from '../../gameplayNames';
import { getBoxName } from './primitives';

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
  public static ${type} decrementExact(${type} a) { return subtractExact(a, 1); }
  public static ${type} negateExact(${type} a) { return subtractExact(0, a); }
  public static ${type} absExact(${type} a) {
    if (abs(a) < 0) throw new ArithmeticException("Overflow to represent absolute value of ${getBoxName(type)}.MIN_VALUE");
    return abs(a);
  }`;
}

function writeFloatFunctions(type: string): string {
  const box = getBoxName(type);
  const [toBits, fromBits, fractionBitCount] =
    type === 'float'
      ? ['floatToRawIntBits', 'intBitsToFloat', 23]
      : ['doubleToRawLongBits', 'longBitsToDouble', 52];
  return `public static native ${type} abs(${type} a);
  public static native ${type} max(${type} a, ${type} b);
  public static native ${type} min(${type} a, ${type} b);
  @Library("sign") public static native ${type} signum(${type} a);
  public static ${type} copySign(${type} magnitude, ${type} sign) { return sign < 0 || 1 / sign < 0 ? -abs(magnitude) : abs(magnitude); }
  public static ${type} nextUp(${type} a) { return a < ${box}.POSITIVE_INFINITY ? ${box}.${fromBits}(${box}.${toBits}(a == 0 ? 0 : a) + (a < 0 ? -1 : 1)) : a; }
  public static ${type} nextDown(${type} a) { return -nextUp(-a); }
  public static ${type} nextAfter(${type} start, double direction) { return start < direction ? nextUp(start) : start > direction ? nextDown(start) : start == direction ? (${type}) direction : ${box}.NaN; }
  public static ${type} ulp(${type} a) { return !${box}.isFinite(a) ? abs(a) : abs(a) == ${box}.MAX_VALUE ? ulp(nextDown(abs(a))) : nextUp(abs(a)) - abs(a); }
  public static ${type} fma(${type} a, ${type} b, ${type} c) {
    if (!${box}.isFinite(a) || !${box}.isFinite(b) || a == 0 || b == 0) return a * b + c;
    return ${box}.isFinite(c) ? new BigDecimal(a).multiply(new BigDecimal(b)).add(new BigDecimal(c)).${type}Value() : c;
  }
  public static int getExponent(${type} a) { return (int) (${box}.${toBits}(a) << 1 >>> ${fractionBitCount + 1}) - ${box}.MAX_EXPONENT; }
  public static ${type} scalb(${type} a, int exponent) {
    double scaled = a;
    for (int rest = max(-2200, min(exponent, 2200)), step = rest % 512; rest != 0; rest -= step, step = Integer.signum(rest) * 512) scaled *= Double.longBitsToDouble(1023L + step << 52);
    return (${type}) scaled;
  }`;
}

const UNARY_FUNCTIONS =
  'sqrt cbrt sin cos tan asin acos atan sinh cosh tanh exp expm1 log log1p log10 floor ceil'.split(
    ' ',
  );

/** `libraryNames` has the library function of each method that does not use the engine's. */
function writeMathClass(
  name: string,
  libraryNames: Record<string, string>,
  binaryFunctions: string[],
): string {
  const writeHead = (method: string) =>
    `${method in libraryNames ? `@Library("${libraryNames[method]}")` : ''} public static native double ${method}`;
  return `public final class ${name} {
  public static final double PI = 3.141592653589793, E = 2.718281828459045;
  private ${name}() {}
  ${writeEach(['int', 'long'], writeIntegerFunctions)}
  ${writeEach(['float', 'double'], writeFloatFunctions)}
  ${writeEach(UNARY_FUNCTIONS, (method) => `${writeHead(method)}(double a);`)}
  ${writeEach(binaryFunctions, (method) => `${writeHead(method)}(double a, double b);`)}
  @Library("roundHalfToEven") public static native double rint(double a);
  @Library("getRandom") public static native double random();
  private static double roundHalfUp(double a) { return a - floor(a) >= 0.5 ? floor(a) + 1 : floor(a); }
  public static long round(double a) { return (long) roundHalfUp(a); }
  public static int round(float a) { return (int) roundHalfUp(a); }
  public static int floorMod(long a, int b) { return (int) floorMod(a, (long) b); }
  public static long multiplyFull(int a, int b) { return (long) a * b; }
  public static long multiplyHigh(long a, long b) { return (long) ((NativeInteger) a * b >> 64); }
  public static double toRadians(double degrees) { return degrees * 0.017453292519943295; }
  public static double toDegrees(double radians) { return radians * 57.29577951308232; }
  public static double IEEEremainder(double a, double b) {
    double rest = abs(a % (2 * b)), divisor = abs(b);
    if (2 * rest > divisor && 2 * (rest -= divisor) >= divisor) rest -= divisor;
    return copySign(1, a) * rest;
  }
  public static int toIntExact(long value) {
    if ((int) value != value) throw new ArithmeticException("integer overflow");
    return (int) value;
  }
}`;
}

function createLibraryNames(prefix: string, methods: string): Record<string, string> {
  return Object.fromEntries(
    methods.split(' ').map((method) => [method, prefix + capitalize(method)]),
  );
}

/**
 * The JVM's `Math` rounds its common functions correctly nearly always, and has fdlibm's others. A
 * game keeps the engine's faster functions, which blocks use too. The library lacks fdlibm's `pow`,
 * so only a game, whose last digits can differ, has `StrictMath.pow`.
 */
export function writeMath(isPrecise: boolean): string {
  const strictNames = createLibraryNames('fdlibm', 'cbrt cosh exp hypot');
  const preciseNames = {
    ...strictNames,
    ...createLibraryNames('precise', 'sin cos tan exp log log10 pow'),
  };
  return `package java.lang;
${writeMathClass('Math', isPrecise ? preciseNames : {}, ['atan2', 'hypot', 'pow'])}
${writeMathClass('StrictMath', strictNames, ['atan2', 'hypot', ...(isPrecise ? [] : ['pow'])])}`;
}
