import type { Span } from '../../diagnostics/SourceFile';
import { NULL } from '../../ir/builders';
import type { Expression } from '../../ir/nodes';
import type {
  FieldSymbol,
  MemberReference,
  MethodSymbol,
  PropertySymbol,
} from '../symbols/members';
import type { Namespace } from '../symbols/TypeDefinition';
import type { NamedType, Type } from '../symbols/types';
import { ERROR_TYPE } from '../symbols/types';
import type { Identifier, PassingMode } from '../syntaxTree';

/** `type` is as the source sees it, with type parameters. `code` is for the current instantiation. */
export interface Value {
  kind: 'value';
  type: Type;
  code: Expression;
  /**
   * The code of a `variable` is a place. A `readOnly` value belongs to something else, so a struct
   * is copied when it is consumed. A `temporary` is the consumer's own.
   */
  storage: 'variable' | 'readOnly' | 'temporary';
  /** The field that this is, unless a constructor is initializing it. */
  field?: FieldSymbol;
  isThis?: boolean;
  /** Calls on `base` are not virtual. */
  isBase?: boolean;
}

export interface PropertyAccess extends MemberReference<PropertySymbol> {
  kind: 'property';
  type: Type;
  receiver: Value | null;
  indexes: Expression[];
  /** What must run before `indexes`. */
  setup?: Expression[];
  /** Inside an object initializer, where `init` accessors can be used. */
  isInitializing?: boolean;
}

export interface MethodGroup {
  kind: 'methods';
  name: Identifier;
  methods: MemberReference<MethodSymbol>[];
  /** Null after a type name, and for a simple name in a static context. */
  receiver: Value | null;
  /** Whether the receiver is written out, which rules out static methods and admits extensions. */
  hasExplicitReceiver: boolean;
  typeArguments: readonly Type[];
  localFunction?: LocalFunction;
}

export interface LambdaShape {
  /** Null for `delegate { }`. */
  parameterCount: number | null;
  explicitParameterTypes: Type[] | null;
  /** Returns null if the body has no value whose type is known. */
  inferReturnType(parameterTypes: readonly Type[]): Type | null;
}

/** An expression that gets its type from where it is used, such as a lambda or `default`. */
export interface TargetTyped {
  kind: 'targetTyped';
  description: string;
  canConvertTo(type: Type): boolean;
  convertTo(type: Type): Value;
  /** The type that it has where nothing asks for another. */
  getNaturalType?(): Type | null;
  lambda?: LambdaShape;
  /** Of a tuple. */
  elements?: Operand[];
}

export type Operand =
  Value | PropertyAccess | MethodGroup | TargetTyped | Namespace | { kind: 'type'; type: Type };

export interface Argument {
  operand: Operand;
  span: Span;
  name?: string;
  mode?: PassingMode;
}

export interface LocalVariable {
  kind: 'variable';
  name: Identifier;
  value: Value;
  /** The function that declares it. A nested function may reuse the name. */
  declaringFunction: object;
}

export interface LocalFunction {
  kind: 'function';
  name: Identifier;
  method: MethodSymbol;
  owner: NamedType;
  declaringFunction: object;
  /** Takes concrete type arguments. */
  getClosure(typeArguments: readonly Type[]): Expression;
}

export type LocalSymbol = LocalVariable | LocalFunction;

export function createValue(
  type: Type,
  code: Expression,
  storage: Value['storage'] = 'temporary',
): Value {
  return { kind: 'value', type, code, storage };
}

/** Stands for an expression whose error is already reported. */
export const ERROR_VALUE = createValue(ERROR_TYPE, NULL);

export function isError(operand: Operand): boolean {
  return (operand.kind === 'value' || operand.kind === 'type') && operand.type.kind === 'error';
}

/** Returns null for a lambda, a method or another operand that has no type of its own. */
export function findOperandType(operand: Operand): Type | null {
  if (operand.kind === 'value' || operand.kind === 'property') return operand.type;
  return operand.kind === 'targetTyped' ? (operand.getNaturalType?.() ?? null) : null;
}

/** An operand that converts to every type that `accepts`, without a type of its own. */
export function createTargetTyped(
  description: string,
  convertTo: TargetTyped['convertTo'],
  accepts: TargetTyped['canConvertTo'] = () => true,
): TargetTyped {
  return { kind: 'targetTyped', description, canConvertTo: accepts, convertTo };
}
