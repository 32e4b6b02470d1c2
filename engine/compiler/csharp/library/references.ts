import { throwFault } from '../../library/faults';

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
