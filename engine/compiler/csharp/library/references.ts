import { throwFault } from '../../library/faults';
import type { RuntimeClass } from '../../library/objects';

/**
 * Compares by identity. An `int`, `long`, `bool` or string has none here, so whether two equal ones
 * are the same object is unknown. Equal strings usually are, which `==` relies on.
 */
export function areSameReference(
  first: unknown,
  second: unknown,
  refusesStrings: boolean,
): boolean {
  const hasIdentity =
    typeof first === 'object' ||
    typeof first === 'function' ||
    (typeof first === 'string' && !refusesStrings);
  return (
    first === second &&
    (hasIdentity || throwFault('unsupported', 'the identity of a boxed value or a string'))
  );
}

/** An array gets its class when it is converted to another type, but not as an item of a covariant sequence. */
export function requireArrayClass(value: object): object {
  const isArray = Array.isArray(value) || ArrayBuffer.isView(value);
  return isArray && !('runtimeClass' in value)
    ? throwFault('unsupported', 'the type of an array in a covariant sequence')
    : value;
}

/** Returns `value` if `array`, whose declared type has the name `declaredName`, can hold it. */
export function checkArrayStore(
  array: Partial<RuntimeClass>,
  value: unknown,
  declaredName: string,
): unknown {
  const arrayName = array.runtimeClass?.typeName ?? declaredName;
  if (arrayName === declaredName || value === null) return value;
  let valueClass = (value as Partial<RuntimeClass>).runtimeClass;
  while (valueClass && `${valueClass.typeName}[]` !== arrayName)
    valueClass = Object.getPrototypeOf(valueClass);
  return valueClass || (typeof value === 'string' && arrayName === 'System.String[]')
    ? value
    : throwFault('unsupported', `storing another type into a ${arrayName}`);
}
