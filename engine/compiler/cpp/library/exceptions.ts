import type { FaultKind } from '../../library/faults';
import { throwFault } from '../../library/faults';

/** What a `throw` expression throws. It is also the cell of a scalar that is caught by reference. */
interface CppException {
  value: unknown;
  /** The key of the thrown type, or `fault`, which no handler catches. */
  typeKey: string;
  /** The keys of the types whose handlers match. */
  handlerKeys: string[];
  destroy: ((value: unknown) => void) | null;
  isRethrown: boolean;
  /** The running handlers and the `exception_ptr` objects that refer to it. */
  handlerCount: number;
}

const FAULT_TEXTS: Partial<Record<FaultKind, string>> = {
  nullReference: 'Null pointer dereference',
  divideByZero: 'Integer division by zero',
  negativeLength: 'Negative array size',
  outOfMemory: 'Out of memory',
};

const MANGLED_NAMES = new Map(
  Object.entries({
    void: 'v',
    bool: 'b',
    char: 'c',
    'signed char': 'a',
    'unsigned char': 'h',
    short: 's',
    'unsigned short': 't',
    int: 'i',
    'unsigned int': 'j',
    long: 'l',
    'unsigned long': 'm',
    'long long': 'x',
    'unsigned long long': 'y',
    float: 'f',
    double: 'd',
    'long double': 'e',
    wchar_t: 'w',
    char16_t: 'Ds',
    char32_t: 'Di',
    'std::nullptr_t': 'Dn',
  }),
);

export function createException(
  value: unknown,
  typeKey: string,
  handlerKeys: string[],
  destroy: CppException['destroy'],
): CppException {
  return { value, typeKey, handlerKeys, destroy, isRethrown: false, handlerCount: 0 };
}

export function matchesHandler(
  { typeKey, handlerKeys }: CppException,
  handlerKey: string,
): boolean {
  return (
    handlerKeys.includes(handlerKey) || (typeKey === 'std::nullptr_t' && handlerKey.endsWith('*'))
  );
}

/** Replaces an exception that must not propagate with a fault. A fault keeps its own message. */
export function convertExceptionToFault(exception: CppException, message: string): CppException {
  return exception.typeKey === 'fault' ? exception : createFaultException('unsupported', message);
}

export function createFaultException(kind: FaultKind, detail: string): CppException {
  return createException(FAULT_TEXTS[kind] ?? detail, 'fault', [], null);
}

export function prepareRethrow(exception: CppException | null): CppException {
  if (!exception) throwFault('unsupported', "'throw;' ran outside a handler");
  exception.isRethrown = true;
  return exception;
}

/** Runs when a handler starts, which `isCaught` marks, or when an `exception_ptr` is created. */
export function retainException(exception: CppException, isCaught = true): CppException {
  if (isCaught) exception.isRethrown = false;
  exception.handlerCount++;
  return exception;
}

/** Runs when a handler ends. */
export function releaseException(exception: CppException): void {
  if (--exception.handlerCount === 0 && !exception.isRethrown) exception.destroy?.(exception.value);
}

/** A class's type key is its name, `#` and a number. */
function removeIds(typeKey: string): string {
  return typeKey.replace(/#\d+/g, '');
}

/** `message` is the result of `what()`, or null if the exception has none. */
export function describeCppException(
  { value, typeKey }: CppException,
  message: string | null,
): string {
  if (typeKey === 'fault') return String(value);
  const typeName = removeIds(typeKey);
  return message === null
    ? `Uncaught exception of type '${typeName}'`
    : `Uncaught ${typeName}: ${message}`;
}

/** The result of `type_info::name` in g++, for the types whose key determines it. */
export function mangleTypeName(typeKey: string): string {
  if (typeKey.endsWith('*')) return `P${mangleTypeName(typeKey.slice(0, -1))}`;
  if (typeKey.endsWith(' const')) return `K${mangleTypeName(typeKey.slice(0, -' const'.length))}`;
  const name = removeIds(typeKey);
  const [, element, length] = /^([^[]*)\[(\d+)\]$/.exec(typeKey) ?? [];
  if (element) return `A${length}_${mangleTypeName(element)}`;
  // An id that starts with 0 marks a name of the global namespace.
  const [, globalName, argumentList] = /^(\w+)#0\d+(?:<([\w ,]+)>)?$/.exec(typeKey) ?? [];
  if (globalName)
    return `${globalName.length}${globalName}${argumentList ? `I${argumentList.split(', ').map(mangleTypeName).join('')}E` : ''}`;
  if (name === 'string') return 'NSt7__cxx1112basic_stringIcSt11char_traitsIcESaIcEEE';
  const item = MANGLED_NAMES.get(/^vector<([\w ]+), allocator/.exec(name)?.[1] ?? '');
  if (item) return `St6vectorI${item}SaI${item}EE`;
  return MANGLED_NAMES.get(typeKey) ?? throwFault('unsupported', `typeid(${name}).name()`);
}
