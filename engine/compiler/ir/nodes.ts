import type { JsonObject } from '../../project/primitives';
import type { ScriptOrigin, SourceLocation } from '../programInterface';
import type { ArithmeticType, NumericType } from './numericTypes';

// Variables, members, labels, functions and classes are identified by object identity. The back
// end generates their names, so no text of a script becomes a JavaScript identifier. No value of a
// program is ever `undefined`, apart from the result of a function that returns nothing.

export interface Variable {
  /**
   * A `local` is a parameter or has a `declare` statement. A `temporary` needs no declaration, and
   * no closure may capture it. A `global` is declared for the whole program.
   */
  readonly storage: 'local' | 'temporary' | 'global';
  /** The constant that a global starts with. The default is null. */
  readonly initialValue?: ConstantValue;
  /** Set by `createReference`. The back end then keeps the value in a cell. */
  isAddressTaken?: boolean;
  /** Set on a local that only its declaration assigns. A loop that it selects is emitted twice. */
  readonly isReadOnly?: boolean;
  /** Set on a receiver, which is also never assigned. */
  readonly isNeverNull?: boolean;
}

/** A field, or the selector of a virtual method. */
export interface Member {
  /** The property name on a library or host object. It must never come from a script. */
  readonly externalName?: string;
}

export type Label = object;

export interface IrFunction {
  /** An instance method takes its receiver as the first parameter. */
  parameters: Variable[];
  body: Statement[];
  /** Calling a generator returns an iterator. Only a generator may contain `yield`. */
  isGenerator?: boolean;
}

export interface IrField {
  member: Member;
  /** Evaluated for each new object. It may use no local variable. */
  initialValue: Expression;
  /** Set if the field holds a value object, which `copy` then copies too. */
  valueClass?: IrClass;
}

export interface IrClass {
  /** What the library function `getTypeName` returns for an instance. */
  name: string;
  /** Fields, methods and supertypes are inherited from it. */
  base: IrClass | null;
  /** Further classes for which `isInstance` holds. */
  interfaces: IrClass[];
  fields: IrField[];
  virtualMethods: Map<Member, IrFunction>;
  /** No instance changes after its construction, so `copy` gives its operand. */
  isImmutable?: boolean;
}

export type ConstantValue = number | bigint | boolean | string | null;

/** A numeric type selects a typed array, and `any` a plain one. */
export type ArrayStorage = Exclude<NumericType, 'bigInteger'> | 'any';

/** `>>` is arithmetic on a signed type and logical on an unsigned one. A shift count is an int32. */
export type ArithmeticOperator =
  '+' | '-' | '*' | '/' | '%' | '&' | '|' | '^' | '<<' | '>>' | '>>>';

/** `==` and `!=` compare primitives by value and objects by identity. */
export type ComparisonOperator = '==' | '!=' | '<' | '<=' | '>' | '>=';

/** What can be assigned to. A null `object` or `array` raises the fault `nullReference`. */
export type Place =
  | { kind: 'variable'; variable: Variable }
  | { kind: 'field'; object: Expression; member: Member }
  /** Raises the fault `indexOutOfRange`, unless `isUnchecked`. `index` is a number. */
  | { kind: 'element'; array: Expression; index: Expression; isUnchecked?: boolean };

export type Expression =
  | Place
  | { kind: 'constant'; value: ConstantValue }
  | { kind: 'assign'; target: Place; value: Expression }
  /** An object whose `REFERENCE_VALUE` member aliases `target`. Build it with `createReference`. */
  | { kind: 'reference'; target: Place }
  /** Integers wrap, shift counts are masked, and integer division by 0 raises `divideByZero`. */
  | {
      kind: 'arithmetic';
      operator: ArithmeticOperator;
      type: ArithmeticType;
      left: Expression;
      right: Expression;
      /** Dividing the least value of a signed type by -1 raises `overflow`, also for `%`. */
      checksDivisionOverflow?: boolean;
    }
  | { kind: 'unary'; operator: '-' | '~'; type: ArithmeticType; operand: Expression }
  /** Integers wrap; a float becomes an integer as `truncateFloat` describes. */
  | { kind: 'convert'; from: NumericType; to: NumericType; operand: Expression }
  | { kind: 'compare'; operator: ComparisonOperator; left: Expression; right: Expression }
  | { kind: 'logical'; operator: '&&' | '||' | '??'; left: Expression; right: Expression }
  | { kind: 'not'; operand: Expression }
  /** Each part is a string. */
  | { kind: 'concatenate'; parts: Expression[] }
  | { kind: 'conditional'; condition: Expression; whenTrue: Expression; whenFalse: Expression }
  | { kind: 'sequence'; effects: Expression[]; result: Expression }
  | { kind: 'call'; target: IrFunction; arguments: Expression[] }
  | { kind: 'callClosure'; callee: Expression; arguments: Expression[] }
  /** `mayBeNative` admits a receiver that is a primitive, an array or a closure. */
  | {
      kind: 'callVirtual';
      selector: Member;
      receiver: Expression;
      arguments: Expression[];
      mayBeNative?: boolean;
    }
  /** Calls a function of library/standardLibrary.ts or execution/programServices.ts. */
  | { kind: 'callLibrary'; name: string; arguments: Expression[] }
  /** Calls a JavaScript method of a library object, string or array. `name` is never a script's. */
  | { kind: 'callExternal'; receiver: Expression; name: string; arguments: Expression[] }
  | { kind: 'callGameplay'; key: string; arguments: Expression[] }
  /** A nested function, which captures the variables around it by reference. */
  | { kind: 'closure'; target: IrFunction }
  /** A top-level function as a value for `callClosure`. Its identity is stable. */
  | { kind: 'functionValue'; target: IrFunction }
  /** Allocates an object whose fields have their initial values. It runs no constructor. */
  | { kind: 'newObject'; class: IrClass }
  | { kind: 'copy'; class: IrClass; operand: Expression }
  /** The class at run time, as the library functions `getClassOf` and `tagArray` use it. */
  | { kind: 'classValue'; class: IrClass }
  /** False for null. */
  | { kind: 'isInstance'; class: IrClass; operand: Expression; mayBeNative?: boolean }
  /** A plain object, such as a vector for a gameplay function. */
  | { kind: 'record'; fields: { member: Member; value: Expression }[] }
  | { kind: 'arrayLiteral'; storage: ArrayStorage; elements: Expression[] }
  /** A typed array starts with zeros. A plain one evaluates `fill` per element; the default is null. */
  | { kind: 'newArray'; storage: ArrayStorage; length: Expression; fill?: Expression }
  /** With `isDelegated`, runs the iterator `operand` to its end and gives its return value. */
  | { kind: 'yield'; operand: Expression; isDelegated?: boolean }
  | { kind: 'throw'; operand: Expression };

export interface SwitchCase {
  values: ConstantValue[];
  isDefault: boolean;
  /** Falls through to the next case unless it breaks. */
  body: Statement[];
}

/** A failure is attributed to the `location` of the innermost running statement that has one. */
export type Statement = { location?: SourceLocation } & (
  | { kind: 'evaluate'; expression: Expression }
  /** Each execution makes a new variable, which lasts to the end of the enclosing statement list. */
  | { kind: 'declare'; variable: Variable; value: Expression }
  | { kind: 'block'; body: Statement[]; label?: Label }
  | { kind: 'if'; condition: Expression; whenTrue: Statement[]; whenFalse: Statement[] }
  /** `continue` goes to `update`. With `isPostTest`, the body runs before the first test. */
  | {
      kind: 'loop';
      label: Label;
      condition?: Expression;
      update?: Expression;
      body: Statement[];
      isPostTest?: boolean;
    }
  | { kind: 'switch'; label: Label; value: Expression; cases: SwitchCase[] }
  | { kind: 'break' | 'continue'; label: Label }
  | { kind: 'return'; value?: Expression }
  /** `handler` gets every script exception. A timeout or stack overflow cannot be caught. */
  | {
      kind: 'try';
      body: Statement[];
      handler?: { variable: Variable; body: Statement[] };
      finalizer?: Statement[];
    }
);

export interface IrScript {
  origin: ScriptOrigin;
  /** Takes the element (or null) and the field values, and returns the state, which for code is an object. */
  create: IrFunction;
  /** Each target takes the state and the event's payload. A generator is a handler that can wait. */
  handlers: { eventKey: string; filters: JsonObject; target: IrFunction }[];
}

/** `array` stands for an array that `tagArray` has not given a class. */
export type NativeKind =
  'number' | 'bigint' | 'boolean' | 'string' | 'function' | 'array' | 'element';

/** The roots of a program. The back end emits what they reach. */
export interface IrProgram {
  scripts: IrScript[];
  /** Runs once, before the first script instance is created or `main` runs. */
  initialize?: IrFunction;
  /** The entry point of a console program. It may return an exit code. */
  main?: IrFunction;
  /** Takes a `FaultKind` and its detail text, and returns the exception, or null if uncatchable. */
  convertFault?: IrFunction;
  /** Takes an uncaught exception and returns the text for the log. */
  describeException?: IrFunction;
  /** The classes whose virtual methods apply to values that are not class instances. */
  nativeClasses?: Partial<Record<NativeKind, IrClass>>;
}
