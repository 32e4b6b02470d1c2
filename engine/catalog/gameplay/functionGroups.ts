import type { FunctionDeclaration, ParameterDeclaration } from '../gameplayDeclarations';

/** A declaration without its key. Absent fields come from the group, and `memberName` from the key. */
export type FunctionSignature = Partial<Omit<FunctionDeclaration, 'key'>>;
export type FunctionSignatures = Readonly<Record<string, FunctionSignature>>;

export interface FunctionGroup<
  Signatures extends FunctionSignatures = FunctionSignatures,
> extends Pick<FunctionDeclaration, 'category' | 'className' | 'icon'> {
  functions: Signatures;
}

/** Keeps the literal types, from which the runtime derives the type of each implementation. */
export function defineFunctionGroup<const Signatures extends FunctionSignatures>(
  group: FunctionGroup<Signatures>,
): FunctionGroup<Signatures> {
  return group;
}

export function listGroupFunctions({
  functions,
  ...groupFields
}: FunctionGroup): FunctionDeclaration[] {
  return Object.entries(functions).map(([key, signature]) => ({
    key,
    memberName: key,
    parameters: [],
    ...groupFields,
    ...signature,
  }));
}

export const ZERO_VECTOR = { x: 0, y: 0, z: 0 };

export const ELEMENT = { name: 'element', type: 'element' } as const satisfies ParameterDeclaration;
export const OTHER = { name: 'other', type: 'element' } as const satisfies ParameterDeclaration;
/** An optional element parameter accepts null. */
export const OPTIONAL_OTHER = {
  ...OTHER,
  isOptional: true,
} as const satisfies ParameterDeclaration;
export const POSITION = {
  name: 'position',
  type: 'vector',
  default: ZERO_VECTOR,
} as const satisfies ParameterDeclaration;
export const TAG = { name: 'tag', type: 'tag' } as const satisfies ParameterDeclaration;
export const NUMBER_VALUE = {
  name: 'value',
  type: 'number',
  default: 0,
} as const satisfies ParameterDeclaration;
export const ANY_VALUE = {
  name: 'value',
  type: 'any',
  default: 0,
} as const satisfies ParameterDeclaration;
export const SECONDS = {
  name: 'seconds',
  type: 'number',
  default: 1,
} as const satisfies ParameterDeclaration;
export const IS_ENABLED = {
  name: 'isEnabled',
  type: 'boolean',
  default: true,
} as const satisfies ParameterDeclaration;
