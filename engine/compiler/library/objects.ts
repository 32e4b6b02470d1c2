import { throwNullReference } from './faults';

/** A class at run time: the prototype of its instances, which holds the virtual methods. */
export interface RuntimeClass {
  runtimeClass: RuntimeClass;
  typeName: string;
}

interface Constructor {
  prototype: object;
}

export function defineClass(
  constructor: Constructor,
  base: Constructor | null,
  typeName: string,
  members: object,
): void {
  const prototype: object = Object.create(base?.prototype ?? null);
  constructor.prototype = Object.assign(prototype, members, { runtimeClass: prototype, typeName });
}

export function getBaseClass(runtimeClass: RuntimeClass): RuntimeClass | null {
  return Object.getPrototypeOf(runtimeClass);
}

/** Gives an array a class, for virtual calls and type tests. The first class that it gets stays. */
export function tagArray<Target extends Partial<RuntimeClass> | null>(
  array: Target,
  runtimeClass: RuntimeClass,
): Target {
  if (array !== null) array.runtimeClass ??= runtimeClass;
  return array;
}

/** Copies an object of any class, without copying what its fields refer to. */
export function cloneObject(source: object): object {
  return Object.assign(Object.create(Object.getPrototypeOf(source)), source);
}

/** A reference to a field or an array element. A reference to a variable is the variable's cell. */
export class SlotReference {
  constructor(
    readonly container: Record<string | number, unknown>,
    readonly key: string | number,
  ) {}

  get value(): unknown {
    return this.container[this.key];
  }

  set value(value: unknown) {
    this.container[this.key] = value;
  }
}

export function createSlotReference(
  container: SlotReference['container'] | null,
  key: string | number,
): SlotReference {
  return new SlotReference(container ?? throwNullReference(), key);
}

const identityHashes = new WeakMap<object, number>();
let identityHashCount = 0;

/** Returns a positive int32 that stays the same for the life of `target`. */
export function getIdentityHash(target: object): number {
  let hash = identityHashes.get(target);
  if (hash === undefined) {
    hash = Math.imul(++identityHashCount, 0x9e3779b1) >>> 1;
    identityHashes.set(target, hash);
  }
  return hash;
}
