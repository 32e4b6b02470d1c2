import type { MessageParameters } from '../../../i18n/messages';
import type { DiagnosticCode } from '../../diagnostics/DiagnosticList';
import type { Span } from '../../diagnostics/SourceFile';
import { createLocal, declareVariable, readVariable } from '../../ir/builders';
import type { Expression, Label, Statement, Variable } from '../../ir/nodes';
import { Scope } from '../../syntax/Scope';
import type { Compilation } from '../Compilation';
import { TypeResolver } from '../declarations/TypeResolver';
import type { Dialect, TypeRole } from '../dialect';
import type { Generator } from '../generation/Generator';
import type { FieldSymbol, MethodSymbol } from '../symbols/members';
import type { DeclarationContext, TypeDefinition } from '../symbols/TypeDefinition';
import type { NamedType, Substitution, Type } from '../symbols/types';
import { getArrayType, substituteType } from '../symbols/types';
import type { ExpressionSyntax, Identifier, StatementSyntax, TypeSyntax } from '../syntaxTree';
import { bindExpression } from './bindExpression';
import { bindStatementList } from './bindStatement';
import { callHelper } from './calls';
import { evaluateConstantField } from './constants';
import { convertImplicitly, convertToValue } from './conversions';
import type { GotoDispatcher } from './gotoStatements';
import type { LocalSymbol, Operand, Value } from './operands';
import { createValue, ERROR_VALUE } from './operands';
import { canConvertMethodGroup, convertMethodGroup, getMethodGroupShape } from './methodGroups';

export interface JumpTarget {
  label: Label;
  isLoop: boolean;
  /** The name of a labeled statement. */
  name?: string;
  /** A labeled block, which a `break` without a name does not leave. */
  isLabelOnly?: boolean;
}

/** The method, lambda or local function whose body is being bound. */
export interface FunctionState {
  /** Null while a lambda's return type is inferred. Its results then go to `returnedOperands`. */
  returnType: Type | null;
  returnedOperands: Operand[];
  /** The element type, in a method with `yield`. */
  yieldType: Type | null;
  jumpTargets: JumpTarget[];
  /** The innermost first. */
  gotoDispatchers: GotoDispatcher[];
  /** The flow analysis cannot tell where a dispatcher jumps to, so it checks no assignments then. */
  hasGoto?: boolean;
  caughtException: Expression | null;
  /** What `return` gives in a constructor. */
  constructedObject?: Expression;
  /** Variables declared without a value, and where each is read. */
  unassignedReads: Map<Expression, Identifier>;
  unassignedVariables: Set<Variable>;
}

/** What the binders of one top-level body share. */
export interface BodyEnvironment {
  generator: Generator;
  /** Takes the requests of speculative binding, and never fulfils them. */
  dryGenerator: Generator;
  context: DeclarationContext;
  substitution: Substitution;
  /** Null in an initializer of a static field or a constant. */
  method: MethodSymbol | null;
  thisValue: Value | null;
  work: { lambdaCount: number };
  /** Set during speculative binding, whose errors are counted and not reported. */
  speculation: { errorCount: number } | null;
}

export function createFunctionState(returnType: Type | null): FunctionState {
  return {
    returnType,
    returnedOperands: [],
    yieldType: null,
    jumpTargets: [],
    gotoDispatchers: [],
    caughtException: null,
    unassignedReads: new Map(),
    unassignedVariables: new Set(),
  };
}

/**
 * Checks one function body and lowers it to IR in one pass. A generic body is bound once per
 * instantiation: its types are checked as written, and `getConcreteType` gives those that decide
 * the code. The rules are free functions in this directory, which recurse through this class.
 */
export class Binder {
  readonly compilation: Compilation;
  readonly dialect: Dialect;
  readonly generator: Generator;
  readonly context: DeclarationContext;
  readonly resolver: TypeResolver;
  /** Declarations of pattern and `out` variables, which go before the current statement. */
  hoistedDeclarations: Statement[] = [];
  overflowContext: 'default' | 'checked' | 'unchecked' = 'default';
  conditionalReceiver: Value | null = null;

  constructor(
    readonly environment: BodyEnvironment,
    readonly state: FunctionState,
    public scope = new Scope<LocalSymbol>(),
  ) {
    this.generator = environment.generator;
    this.compilation = this.generator.compilation;
    this.dialect = this.compilation.dialect;
    this.context = environment.context;
    this.resolver = new TypeResolver(this.compilation, this.context, this);
  }

  get enclosingType(): TypeDefinition {
    return this.context.enclosingType as TypeDefinition;
  }

  /** Returns the binder of a nested function, or of other code in a scope inside `scope`. */
  createNested(
    returnType: Type | null,
    changes: Partial<BodyEnvironment> = {},
    scope: Scope<LocalSymbol> | null = this.scope,
  ): Binder {
    const nested = new Binder(
      { ...this.environment, ...changes },
      createFunctionState(returnType),
      new Scope(scope),
    );
    nested.overflowContext = scope ? this.overflowContext : 'default';
    return nested;
  }

  bindOperand(syntax: ExpressionSyntax): Operand {
    return this.dialect.rules?.bindExpression(this, syntax) ?? bindExpression(this, syntax);
  }

  bindValue(syntax: ExpressionSyntax): Value {
    return this.toValue(this.bindOperand(syntax), syntax);
  }

  bindConverted(syntax: ExpressionSyntax, type: Type): Expression {
    return this.convert(this.bindOperand(syntax), type, syntax).code;
  }

  bindCondition(syntax: ExpressionSyntax): Expression {
    return this.bindConverted(syntax, this.getRole('boolean'));
  }

  /** Binds `statements` in the current scope. */
  bindStatements(statements: readonly StatementSyntax[]): Statement[] {
    return bindStatementList(this, statements);
  }

  /** Binds a statement in a scope of its own. */
  bindBlock(syntax: StatementSyntax): Statement[] {
    return this.withScope(() =>
      this.bindStatements(syntax.kind === 'block' ? syntax.statements : [syntax]),
    );
  }

  toValue(operand: Operand, span: Span): Value {
    return convertToValue(this, operand, span);
  }

  /** Converts implicitly. The result is the caller's own, so a struct is copied if it must be. */
  convert(operand: Operand, type: Type, span: Span): Value {
    return convertImplicitly(this, operand, type, span);
  }

  /** Returns a method group as the target-typed operand that it is outside a call. */
  resolveGroup(operand: Operand): Operand {
    if (operand.kind !== 'methods') return operand;
    return {
      kind: 'targetTyped',
      description: operand.name.text,
      ...getMethodGroupShape(this, operand),
      canConvertTo: (type) => canConvertMethodGroup(this, operand, type),
      convertTo: (type) => convertMethodGroup(this, operand, type),
    };
  }

  callHelper(name: string, typeArguments: readonly Type[], operands: Operand[], span: Span): Value {
    return callHelper(this, name, typeArguments, operands, span);
  }

  getConstantValue(field: FieldSymbol): Expression {
    return evaluateConstantField(this, field);
  }

  resolveType(syntax: TypeSyntax): Type {
    return this.resolver.resolveType(syntax);
  }

  getRole(role: TypeRole): NamedType {
    return this.compilation.getRole(role);
  }

  /** Returns what `type` is in the instantiation that is being generated. */
  getConcreteType<Input extends Type>(type: Input): Input extends NamedType ? NamedType : Type;
  getConcreteType(type: Type): Type {
    if (!this.dialect.hasErasedGenerics)
      return substituteType(type, this.environment.substitution).canonical;
    if (type.kind === 'array') return getArrayType(this.getConcreteType(type.element));
    if (type.kind === 'named') return this.compilation.eraseType(type);
    return type.kind === 'parameter' ? this.getRole('object') : type;
  }

  getDefaultValue(type: Type): Expression {
    return this.generator.getDefaultValue(this.getConcreteType(type));
  }

  withScope<Result>(bind: () => Result): Result {
    const { scope } = this;
    this.scope = new Scope(scope);
    const result = bind();
    this.scope = scope;
    return result;
  }

  declareSymbol(symbol: LocalSymbol): void {
    const { name } = symbol;
    const isDuplicate =
      name.text !== '_' && this.scope.find(name.text)?.declaringFunction === this.state;
    if (isDuplicate) this.fail(name, 'duplicateName', { name: name.text });
    this.scope.entries.set(name.text, symbol);
    this.compilation.observer.visitReference?.(this.context, name, symbol);
  }

  declareValue(name: Identifier, value: Value): void {
    this.declareSymbol({ kind: 'variable', name, value, declaringFunction: this.state });
  }

  /** Declares the name. The caller emits the `declare` statement. */
  declareLocal(name: Identifier, type: Type, storage: Value['storage'] = 'variable'): Variable {
    const variable = createLocal();
    this.declareValue(name, createValue(type, readVariable(variable), storage));
    return variable;
  }

  /** Declares a variable inside an expression. The name `_` discards. */
  declareHoistedLocal(name: Identifier, type: Type, storage: Value['storage'] = 'variable'): Value {
    const variable = name.text === '_' ? createLocal() : this.declareLocal(name, type, storage);
    this.hoistedDeclarations.push(declareVariable(variable, this.getDefaultValue(type)));
    return createValue(type, readVariable(variable), 'variable');
  }

  /** The prelude has no locations, so its failures are attributed to the creator's calling line. */
  locate(statement: Statement, span: Span): Statement {
    const { file, isLibrary } = this.context;
    if (!isLibrary) statement.location ??= { path: file.path, line: file.getLine(span.start) };
    return statement;
  }

  fail(span: Span, code: DiagnosticCode, parameters?: MessageParameters): Value {
    const { speculation } = this.environment;
    if (speculation) speculation.errorCount++;
    else this.compilation.reportError(this.context.file, span, code, parameters);
    return ERROR_VALUE;
  }

  failUnsupported(span: Span, construct: string): Value {
    return this.fail(span, 'unsupportedConstruct', { construct });
  }

  formatType(type: Type): string {
    return this.compilation.formatType(type);
  }
}
