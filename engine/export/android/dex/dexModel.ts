// Types are JVM descriptors: 'V', 'Z', 'I', or 'Lpackage/Class;'. All text is ASCII.

export interface MethodReference {
  classType: string;
  name: string;
  parameterTypes: string[];
  returnType: string;
}

export interface FieldReference {
  classType: string;
  name: string;
  type: string;
}

/** A 16-bit word of an instruction: a constant, or a reference that the writer resolves. */
export type CodeUnit =
  | number
  | { string: string }
  | { type: string }
  | { field: FieldReference }
  | { method: MethodReference }
  | { branchLabel: string };

export type Instruction = CodeUnit[];
export type Statement = Instruction | { label: string };

/** Labels that delimit a protected range, and its handler. */
export interface TryBlock {
  startLabel: string;
  endLabel: string;
  handlerLabel: string;
  exceptionType: string;
}

/** A public instance method. Its registers are the locals, then `this`, then the parameters. */
export interface DexMethod {
  reference: MethodReference;
  localCount: number;
  statements: Statement[];
  tryBlock?: TryBlock;
}

/** A public class with private instance fields. */
export interface DexClass {
  type: string;
  superType: string;
  interfaceTypes: string[];
  fields: FieldReference[];
  methods: DexMethod[];
}

export const CONSTRUCTOR_NAME = '<init>';

export function referenceMethod(
  classType: string,
  name: string,
  parameterTypes: string[] = [],
  returnType = 'V',
): MethodReference {
  return { classType, name, parameterTypes, returnType };
}

export function listInstructions(method: DexMethod): Instruction[] {
  return method.statements.filter((statement) => Array.isArray(statement));
}
