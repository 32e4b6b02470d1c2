/** The failures that the back end and the library raise. Each language maps them to exceptions. */
export type FaultKind =
  | 'nullReference'
  | 'indexOutOfRange'
  | 'divideByZero'
  | 'invalidCast'
  | 'overflow'
  | 'negativeLength'
  | 'outOfMemory'
  | 'invalidFormat'
  | 'nullArgument'
  | 'invalidArgument'
  | 'unsupported';

/** Not an `Error`, because capturing a stack trace would make a caught fault slow. */
export class Fault {
  constructor(
    readonly kind: FaultKind,
    readonly detail = '',
  ) {}
}

export function throwFault(kind: FaultKind, detail = ''): never {
  throw new Fault(kind, detail);
}

export function throwNullReference(): never {
  throwFault('nullReference');
}

export function throwIndexOutOfRange(index: number, length: number): never {
  throwFault('indexOutOfRange', `Index ${index} out of bounds for length ${length}`);
}

export function throwDivideByZero(): never {
  throwFault('divideByZero');
}

export function throwValue(value: unknown): never {
  throw value;
}

/** Raises the fault of a signed 32-bit or 64-bit division that has no result. */
export function checkDivisor(dividend: number | bigint, divisor: number | bigint): void {
  if (!divisor) throwDivideByZero();
  const overflows =
    (divisor === -1 && dividend === -(2 ** 31)) || (divisor === -1n && dividend === -(1n << 63n));
  if (overflows) throwFault('overflow');
}
