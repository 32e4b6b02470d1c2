import type { Iteration } from './binding/loops';
import type { Operand, Value } from './binding/operands';
import type { SourceText, Span } from '../diagnostics/SourceFile';
import type { Expression, IrFunction } from '../ir/nodes';
import type { NumericType } from '../ir/numericTypes';
import type { CompilationInput } from '../languageFrontEnd';
import type { Binder } from './binding/Binder';
import type { Compilation } from './Compilation';
import type { Generator } from './generation/Generator';
import type { MemberReference, MethodSymbol } from './symbols/members';
import type { TypeDefinition } from './symbols/TypeDefinition';
import type { NamedType, Type } from './symbols/types';
import type { ExpressionSyntax, MemberSyntax, MethodSyntax, SyntaxTree } from './syntaxTree';

/** A prelude type that the binder refers to. A role that a language lacks is never asked for. */
export type TypeRole =
  | NumericType
  | 'object'
  | 'string'
  | 'boolean'
  | 'char'
  | 'decimal'
  /** The classes of Java's boxes that have the representation of their primitives. */
  | 'boxedInt32'
  | 'boxedInt64'
  | 'boxedBoolean'
  | 'exception'
  | 'disposable'
  /** The static class that `helperCall` and `callHelper` name. */
  | 'helpers'
  /** The base classes of structs and delegates, and the generic base class of an enum. */
  | 'valueType'
  | 'delegate'
  | 'enumBase'
  /** The generic class that has the members and interfaces of an array. */
  | 'arrayObject'
  /** Generic classes for rectangular arrays, and the families `ValueTuple`, `Func` and `Action`. */
  | 'array2'
  | 'array3'
  | 'array4'
  | 'nullable'
  | 'tuple'
  | 'function'
  | 'action'
  /** The generic interface that for-each accepts, and the class that runs a `yield` method. */
  | 'enumerable'
  | 'iterator'
  /** A generic class that for-each walks by index, through the helpers that `iterateList` names. */
  | 'list'
  /** Present only in a game. */
  | 'element'
  | 'script'
  | 'vector'
  | 'color'
  | 'gameList'
  | 'gameValue';

/** Rules that replace the shared ones, which are those of C#. */
export interface LanguageRules {
  /** Returns null for syntax to which the shared rule applies. */
  bindExpression(binder: Binder, syntax: ExpressionSyntax): Operand | null;
  /** Returns what emits the conversion, or null if there is none. */
  findConversion(
    binder: Binder,
    source: Value,
    to: Type,
    isExplicit: boolean,
  ): ((code: Expression) => Expression) | null;
  findCommonType(binder: Binder, operands: readonly Operand[]): Type | null;
  /** Binds the call of another constructor with which `method` begins. */
  bindConstructorCall(binder: Binder, method: MethodSymbol): Expression;
  /** Returns what a call of `target`, a method of a supertype, runs on an instance of `definition`. */
  findImplementation(
    definition: TypeDefinition,
    target: MethodSymbol,
  ): MemberReference<MethodSymbol>;
  /** Returns what calls `target`, the function of `implementation`, for a call of `method`, if not itself. */
  findBridge(
    generator: Generator,
    method: MethodSymbol,
    implementation: MethodSymbol,
    target: IrFunction,
  ): IrFunction | null;
  /** Plans a for-each loop over a `collection` that is no array. */
  iterate(binder: Binder, collection: Value, span: Span): Iteration;
  /** Runs after the shared checks of a creator's type. */
  validateDefinition(compilation: Compilation, definition: TypeDefinition): void;
  /** Where a method whose end is reachable without a result is reported. */
  getMissingReturnSpan(method: MethodSyntax): Span;
}

/** What differs between the languages that share this class model. */
export interface Dialect {
  parseFile(text: SourceText): SyntaxTree;
  /** The standard library and the gameplay API, written in the language itself. */
  getPreludeTrees(input: CompilationInput): SyntaxTree[];
  /** The qualified name of each role's type. */
  typeNamesByRole: Partial<Record<TypeRole, string>>;
  rolesByKeyword: ReadonlyMap<string, TypeRole>;
  keywords: readonly string[];
  /** Namespaces that every file imports. One that does not exist is ignored. */
  implicitImports: readonly string[];
  /** Importing an unknown namespace below this one is no error, since templates import unused ones. */
  libraryNamespace: string;
  mainMethodName: string;
  /** Members of the iteration pattern. `current` is a property, or a method without parameters. */
  iteration: { getIterator: string; advance: string; current: string; dispose: string };

  /** One copy of a generic class or method serves all type arguments, which are references. */
  hasErasedGenerics: boolean;
  /** Whether a private member is accessible in the whole of its outermost type. */
  sharesPrivateMembers?: boolean;
  /**
   * Enables the rules of Java that generated code does not depend on: package access, invariant and
   * wildcard type arguments, `permits` and reachability. In a game, violations are only warnings.
   */
  isStrict?: boolean;
  /** Whether a field and a method can have one name. */
  separatesMethodNames?: boolean;
  /** What precedes the name of a variadic parameter in place of `[]`, if not `params`. */
  variadicSuffix?: string;
  rules?: LanguageRules;
  allowsSwitchFallThrough: boolean;
  /** Whether `x += y` narrows its result whatever the type of `y`. */
  narrowsCompoundAssignment: boolean;
  /** Whether an applicable method of a derived class wins over every method of its base class. */
  prefersDerivedOverloads: boolean;
  /** Whether overflow in a constant expression, and a constant division by zero, are errors. */
  checksConstantArithmetic: boolean;
  /** Whether dividing the least int or long by -1 throws. */
  checksDivisionOverflow?: boolean;
  /** Whether storing into an array checks its element type at run time. */
  checksArrayStores?: boolean;
  /** A public member of the prelude raises `nullArgument` if a reference parameter with one of these names is null. */
  requiredParameterNames?: ReadonlySet<string>;
  /** Whether the fields of an object are initialized before its base constructor runs. */
  initializesFieldsFirst: boolean;

  /** Members that the compiler adds to a declared type, such as those of a record. */
  synthesizeMembers(compilation: Compilation, definition: TypeDefinition): MemberSyntax[];
  /** The signature that a lambda must have to become a `type`, or null if none can. */
  findFunctionalMethod(type: Type): MemberReference<MethodSymbol> | null;
  /** Turns a closure with that signature into a value of `type`. */
  createFunctionalValue(binder: Binder, type: NamedType, closure: Expression): Expression;
  createStarterScript(className: string): string;
  /** The name that a running program prints for `type`. */
  getRuntimeTypeName(type: NamedType): string;
}
