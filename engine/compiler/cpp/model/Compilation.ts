import type { MessageParameters } from '../../../i18n/messages';
import type { DiagnosticCode } from '../../diagnostics/DiagnosticList';
import { DiagnosticList } from '../../diagnostics/DiagnosticList';
import type {
  Expression,
  IrFunction,
  Label,
  Member,
  Place,
  Statement,
  Variable,
} from '../../ir/nodes';
import type { SharedFunction } from '../../languageFrontEnd';
import { CompileError, runWithRecovery } from '../CompileError';
import type { CppToken } from '../syntax/tokens';
import { isPreludeToken } from '../syntax/tokens';
import type { Operand } from './operands';
import type { ClassSymbol, FunctionSymbol, NameSymbol, FieldSymbol } from './symbols';
import { Scope } from './symbols';
import type { Type } from './types';

/** The state of the function whose body is being bound. */
export interface Frame {
  symbol?: FunctionSymbol;
  /** The list of the current full-expression's temporaries that have destructors. */
  temporaries?: Place;
  /** Each such list of the current statement. They are emptied if the statement throws. */
  statementTemporaries?: Place[];
  /** The local that every `return` names, which is constructed in place of the result. */
  namedResult?: { name: string; isReturned: Place; symbol?: NameSymbol };
  /** Set if the code uses `this` for more than its fields. */
  exposesThis?: boolean;
}

export interface CrossCast {
  source: ClassSymbol;
  target: ClassSymbol;
  /** Receives the keys of the classes for which the cast succeeds, once all classes are known. */
  classKeys: Expression[];
}

export interface Context {
  compilation: Compilation;
  scope: Scope;
  frame: Frame;
  /** `*this`. */
  self: Operand | null;
  /** Set in the operand of `sizeof` or `decltype`. */
  isUnevaluated?: boolean;
  /** The key of the `initializer_list` type whose elements belong to the variable being initialized. */
  ownedListKey?: string;
  breakLabel?: Label;
  continueLabel?: Label;
  gotoTargets?: ReadonlyMap<string, () => Statement[]>;
}

/** The identifier that the language service puts at the caret. */
export const PROBE_NAME = '__probe';

const MAX_INSTANTIATION_COUNT = 50_000;
const MAX_INSTANTIATION_DEPTH = 900;

export class Compilation {
  readonly diagnostics = new DiagnosticList();
  /** Holds the C library and `std`. It encloses the global scope, whose names hide its own. */
  readonly libraryScope = new Scope(null, true);
  readonly globalScope = new Scope(this.libraryScope, true);
  /** The frame of the code that initializes global variables. */
  readonly globalFrame: Frame = {};
  readonly literalInitializers: Statement[] = [];
  /** Constant initializers, and those of the library, run before the others. */
  readonly earlyInitializers: Statement[] = [];
  readonly initializers: Statement[] = [];
  readonly stringLiterals = new Map<string, Expression>();
  /** The initializers of string literals and `constexpr` variables. */
  readonly constantInitializers = new Map<Variable, Expression>();
  readonly constexprFunctions = new Map<IrFunction, FunctionSymbol>();
  /** One function for each member whose address is taken, so that equal pointers compare equal. */
  readonly memberAccessors = new Map<FieldSymbol | FunctionSymbol, Operand>();
  readonly allocatedClasses = new Set<ClassSymbol>();
  /** The classes whose pointers are compared with `<` or its like. */
  readonly orderedClasses = new Set<ClassSymbol>();
  readonly calledSelectors = new Set<Member>();
  /** The casts that are valid only if the complete object's class derives publicly from both classes. */
  readonly crossCasts: CrossCast[] = [];
  /** The program's destructors and `noexcept` functions whose bodies are bound. */
  readonly nonThrowingFunctions: FunctionSymbol[] = [];
  /** The keys of the `noexcept` function types that the program writes or uses as values. */
  readonly noexceptKeys = new Set<string>();
  /** The same for the function types without `noexcept`. */
  readonly throwingKeys = new Set<string>();
  /** The keys of compared types that mention a function type, each with its first site. */
  readonly comparedKeys = new Map<string, CppToken>();
  /** Set if the program, rather than the library, has a `try` block. */
  hasTryBlock = false;
  readonly userClasses: ClassSymbol[] = [];
  readonly userFunctions: FunctionSymbol[] = [];
  /** Called when `PROBE_NAME` is looked up. `memberScope` is null for an unqualified name. */
  onProbe?: (context: Context, memberScope: Scope | null) => void;
  private readonly pendingActions: (() => void)[] = [];
  /** The length of the chain of deferred actions that led to the running one. */
  private actionDepth = 0;
  private idCount = 0;

  /** `site` is the token of the creator's code at which an error is reported. */
  constructor(
    public site: CppToken,
    readonly customBlocks: readonly SharedFunction[] = [],
  ) {}

  createContext(scope: Scope, frame = this.globalFrame): Context {
    return { compilation: this, scope, frame, self: null };
  }

  /** Counts classes and function instances, which bounds runaway template recursion. */
  createId(): number {
    if (++this.idCount > MAX_INSTANTIATION_COUNT) throw new CompileError(this.site, 'tooComplex');
    return this.idCount;
  }

  /** The key of a type or template `name` that is declared in `scope`. `typeid` can name it if its id starts with 0. */
  createKey(name: string, scope: Scope): string {
    return `${name}#${scope === this.globalScope ? '0' : ''}${this.createId()}`;
  }

  moveSite(token: CppToken): void {
    if (!isPreludeToken(token)) this.site = token;
  }

  /** Runs `action` and reports its error. */
  recover(action: () => void): boolean {
    return runWithRecovery(this.diagnostics, action);
  }

  /** Runs `action` after all declarations, with the current `site`. */
  defer(action: () => void): void {
    const { site } = this;
    const depth = this.actionDepth + 1;
    if (depth > MAX_INSTANTIATION_DEPTH) throw new CompileError(site, 'tooComplex');
    this.pendingActions.push(() => {
      this.site = site;
      this.actionDepth = depth;
      action();
    });
  }

  runDeferredActions(): void {
    for (let index = 0; index < this.pendingActions.length; index++)
      this.recover(this.pendingActions[index]);
    this.pendingActions.length = this.actionDepth = 0;
  }
}

export function fail(
  context: Context,
  code: DiagnosticCode | null,
  parameters?: MessageParameters,
): never {
  throw new CompileError(context.compilation.site, code, parameters);
}

/** `construct` is written as in code, because it is not translated. */
export function failUnsupported(context: Context, construct: string): never {
  fail(context, 'unsupportedConstruct', { construct });
}

/** Returns null if `action` has an error, as substitution failure requires. */
export function attempt<Result>({ compilation }: Context, action: () => Result): Result | null {
  const { site } = compilation;
  try {
    return action();
  } catch (error) {
    if (!(error instanceof CompileError) || error.code === 'tooComplex') throw error;
    return null;
  } finally {
    compilation.site = site;
  }
}

export function findEnclosingFunction(scope: Scope | null): FunctionSymbol | undefined {
  return scope ? (scope.function ?? findEnclosingFunction(scope.parent)) : undefined;
}

export function isLibraryCode({ scope }: Context): boolean {
  const symbol = findEnclosingFunction(scope);
  return !!symbol && isPreludeToken(symbol.node.token);
}

export function enterScope(context: Context, symbols?: Iterable<[string, NameSymbol]>): Context {
  const scope = new Scope(context.scope);
  for (const [name, symbol] of symbols ?? []) scope.symbols.set(name, symbol);
  return { ...context, scope };
}

/** Memoizes `compute`, and reports a `name` whose computation needs its own result. */
export function createLazy<Result extends Type | Operand>(
  context: Context,
  name: string,
  compute: () => Result,
): () => Result {
  let result: Result | undefined;
  let isComputing = false;
  return () => {
    if (result) return result;
    if (isComputing) fail(context, 'circularDefinition', { name });
    isComputing = true;
    try {
      return (result = compute());
    } finally {
      isComputing = false;
    }
  };
}
