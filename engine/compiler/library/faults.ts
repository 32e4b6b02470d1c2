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
