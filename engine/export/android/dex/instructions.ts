import type { FieldReference, Instruction, MethodReference } from './dexModel';

// The Dalvik instructions that the Activity uses. Every register number is below 16.

const INVOKE_OPCODES = { virtual: 0x6e, super: 0x6f, direct: 0x70, interface: 0x72 };

/** `registers` holds the receiver and at most three arguments. */
export function invokeMethod(
  kind: keyof typeof INVOKE_OPCODES,
  method: MethodReference,
  ...registers: number[]
): Instruction {
  const packedRegisters = registers.reduce(
    (packed, register, index) => packed | (register << (4 * index)),
    0,
  );
  return [INVOKE_OPCODES[kind] | (registers.length << 12), { method }, packedRegisters];
}

export const moveResult = (register: number): Instruction => [0x0a | (register << 8)];
export const moveResultObject = (register: number): Instruction => [0x0c | (register << 8)];
export const returnVoid = (): Instruction => [0x0e];
export const returnValue = (register: number): Instruction => [0x0f | (register << 8)];
export const returnObject = (register: number): Instruction => [0x11 | (register << 8)];

/** Loads a signed 16-bit `value`. Zero also serves as `null` and `false`. */
export const loadInteger = (register: number, value: number): Instruction => [
  0x13 | (register << 8),
  value,
];
export const loadString = (register: number, string: string): Instruction => [
  0x1a | (register << 8),
  { string },
];
export const createInstance = (register: number, type: string): Instruction => [
  0x22 | (register << 8),
  { type },
];
export const branchIfZero = (register: number, branchLabel: string): Instruction => [
  0x38 | (register << 8),
  { branchLabel },
];

export function branchIfLess(
  firstRegister: number,
  secondRegister: number,
  branchLabel: string,
): Instruction {
  return [0x34 | (firstRegister << 8) | (secondRegister << 12), { branchLabel }];
}

export function getStaticField(register: number, field: FieldReference): Instruction {
  return [0x60 | (register << 8), { field }];
}

export function getObjectField(
  register: number,
  objectRegister: number,
  field: FieldReference,
): Instruction {
  return [0x54 | (register << 8) | (objectRegister << 12), { field }];
}

export function setObjectField(
  register: number,
  objectRegister: number,
  field: FieldReference,
): Instruction {
  return [0x5b | (register << 8) | (objectRegister << 12), { field }];
}
