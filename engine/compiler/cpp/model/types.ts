import type { Expression } from '../../ir/nodes';
import type { NumericType } from '../../ir/numericTypes';
import type { Operand } from './operands';
import type {
  ClassSymbol,
  EnumSymbol,
  FunctionSymbol,
  TemplateArgument,
  TemplateSymbol,
} from './symbols';

/** Two types are equal, apart from a top-level `const`, if their keys are. */
export type Type = { key: string; isConst?: boolean } & (
  | { kind: 'void' | 'nullptr' }
  /** A `bool` is a JavaScript boolean. `rank` orders the usual arithmetic conversions. */
  | { kind: 'arithmetic'; numeric: NumericType; rank: number; size: number }
  /** A JavaScript value that only the library handles. */
  | { kind: 'opaque' }
  | { kind: 'enum'; symbol: EnumSymbol }
  | { kind: 'class'; symbol: ClassSymbol }
  /** `isToMethod` changes only the result of `sizeof`. */
  | { kind: 'pointer'; target: Type; isToMethod?: boolean }
  | { kind: 'reference'; target: Type; isRvalue: boolean }
  /** `length` is null if unknown, and not a constant for a variable-length array. */
  | { kind: 'array'; target: Type; length: Expression | null }
  | { kind: 'function'; returns: Type; parameters: Type[] }
  /** A function's name, before a call or a conversion selects an overload. */
  | {
      kind: 'overloads';
      name: string;
      functions: FunctionSymbol[];
      templateArguments?: TemplateArgument[];
      receiver: Operand | null;
      isQualified: boolean;
    }
  /** The argument of a template template parameter. */
  | { kind: 'template'; symbol: TemplateSymbol }
  /** A braced list, before it initializes something. */
  | { kind: 'list'; items: Operand[] }
);

export type TypeOf<Kind> = Type & { kind: Kind };
export type ArithmeticType = TypeOf<'arithmetic'>;

function defineArithmetic(
  key: string,
  numeric: NumericType,
  rank: number,
  size: number,
): ArithmeticType {
  return { kind: 'arithmetic', key, numeric, rank, size };
}

export const VOID: Type = { kind: 'void', key: 'void' };
export const NULLPTR: Type = { kind: 'nullptr', key: 'std::nullptr_t' };
/** Accepts any value as it is represented, without a copy. */
export const NATIVE: Type = { kind: 'opaque', key: '__native' };
export const BOOL = defineArithmetic('bool', 'uint8', 0, 1);
export const CHAR = defineArithmetic('char', 'int8', 1, 1);
export const UNSIGNED_CHAR = defineArithmetic('unsigned char', 'uint8', 1, 1);
export const INT = defineArithmetic('int', 'int32', 3, 4);
export const UNSIGNED = defineArithmetic('unsigned int', 'uint32', 4, 4);
export const LONG = defineArithmetic('long', 'int64', 5, 8);
export const SIZE = defineArithmetic('unsigned long', 'uint64', 6, 8);
export const LONG_LONG = defineArithmetic('long long', 'int64', 7, 8);
export const UNSIGNED_LONG_LONG = defineArithmetic('unsigned long long', 'uint64', 8, 8);
export const FLOAT = defineArithmetic('float', 'float32', 11, 4);
export const DOUBLE = defineArithmetic('double', 'float64', 12, 8);
export const LONG_DOUBLE = defineArithmetic('long double', 'float64', 13, 16);

export const BUILTIN_TYPES: ReadonlyMap<string, Type> = new Map(
  [
    VOID,
    NATIVE,
    BOOL,
    CHAR,
    INT,
    UNSIGNED,
    LONG,
    SIZE,
    LONG_LONG,
    UNSIGNED_LONG_LONG,
    FLOAT,
    DOUBLE,
    LONG_DOUBLE,
    defineArithmetic('__int128', 'bigInteger', 9, 16),
    defineArithmetic('unsigned __int128', 'bigInteger', 10, 16),
    defineArithmetic('signed char', 'int8', 1, 1),
    UNSIGNED_CHAR,
    defineArithmetic('short', 'int16', 2, 2),
    defineArithmetic('char16_t', 'uint16', 2, 2),
    defineArithmetic('wchar_t', 'int32', 2, 4),
    defineArithmetic('char32_t', 'uint32', 2, 4),
    defineArithmetic('unsigned short', 'uint16', 2, 2),
  ].map((type) => [type.key, type]),
);

export function getQualifiedKey(type: Type): string {
  return type.isConst && type.kind !== 'array' ? `${type.key} const` : type.key;
}

export function createPointerType(target: Type): TypeOf<'pointer'> {
  return { kind: 'pointer', key: `${getQualifiedKey(target)}*`, target };
}

export function createReferenceType(target: Type, isRvalue = false): Type {
  if (target.kind === 'reference')
    return createReferenceType(target.target, isRvalue && target.isRvalue);
  // Both kinds of reference to a function bind the same operands and yield an lvalue.
  if (target.kind === 'function' && isRvalue) return createReferenceType(target);
  return {
    kind: 'reference',
    key: getQualifiedKey(target) + (isRvalue ? '&&' : '&'),
    target,
    isRvalue,
  };
}

export function findArrayLength({ length }: { length: Expression | null }): number | null {
  return length?.kind === 'constant' ? Number(length.value) : null;
}

export function createArrayType(target: Type, length: Expression | null): TypeOf<'array'> {
  return {
    kind: 'array',
    key: `${getQualifiedKey(target)}[${findArrayLength({ length }) ?? ''}]`,
    target,
    length,
    isConst: target.isConst,
  };
}

export function createFunctionType(returns: Type, parameters: Type[]): TypeOf<'function'> {
  return {
    kind: 'function',
    key: `${returns.key}(${parameters.map(({ key }) => key).join(', ')})`,
    returns,
    parameters,
  };
}

export function setConst(type: Type, isConst: boolean | undefined): Type {
  if (!!type.isConst === !!isConst || type.kind === 'reference' || type.kind === 'function')
    return type;
  return type.kind === 'array'
    ? createArrayType(setConst(type.target, isConst), type.length)
    : { ...type, isConst };
}

export function removeReference(type: Type): Type {
  return type.kind === 'reference' ? type.target : type;
}

/** The type that a value of `type` has as a parameter. */
export function decayType(type: Type): Type {
  if (type.kind === 'array') return createPointerType(type.target);
  return type.kind === 'function' ? createPointerType(type) : setConst(type, false);
}

/** A value of such a type is a JavaScript object, which is also its own reference and pointer. */
export function hasIdentity(type: Type): boolean {
  return type.kind === 'class' || type.kind === 'array' || type.kind === 'function';
}

export function isFloating(type: Type): boolean {
  return type.kind === 'arithmetic' && type.rank >= FLOAT.rank;
}

/** Returns the type that an arithmetic or unscoped enumeration value computes in, before promotion. */
export function findArithmeticType(type: Type): ArithmeticType | null {
  if (type.kind === 'enum') return type.symbol.isScoped ? null : type.symbol.underlyingType;
  return type.kind === 'arithmetic' ? type : null;
}

export function promoteType(type: ArithmeticType): ArithmeticType {
  if (type.rank < INT.rank) return type.numeric === 'uint32' ? UNSIGNED : INT;
  return setConst(type, false) as ArithmeticType;
}

export function getCommonType(first: ArithmeticType, second: ArithmeticType): ArithmeticType {
  const [lower, higher] = [promoteType(first), promoteType(second)].sort(
    (left, right) => left.rank - right.rank,
  );
  return lower.key === SIZE.key && higher.key === LONG_LONG.key ? UNSIGNED_LONG_LONG : higher;
}

export function formatType(type: Type): string {
  if (type.kind === 'list')
    return `{${type.items.map((item) => formatType(item.type)).join(', ')}}`;
  if (type.kind === 'overloads') return type.name;
  return getQualifiedKey(type)
    .replace(/#\d+/g, '')
    .replace(/^([^<*]*) const/, 'const $1');
}
