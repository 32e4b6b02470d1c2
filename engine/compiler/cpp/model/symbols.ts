import type { IrClass, IrFunction, Member, Expression } from '../../ir/nodes';
import type {
  Access,
  ClassNode,
  DeclarationOf,
  ExpressionNode,
  FunctionNode,
  TemplateParameterNode,
  VariableNode,
  FunctionTypeNode,
} from '../syntax/syntaxTree';
import type { CppToken } from '../syntax/tokens';
import type { Frame } from './Compilation';
import type { Operand } from './operands';
import type { ArithmeticType, Type, TypeOf } from './types';

export class Scope {
  readonly symbols = new Map<string, NameSymbol>();
  readonly usedNamespaces: Scope[] = [];
  /** Set on the scope of a class's members. */
  owner?: ClassSymbol;
  /** Set on the scope of a function's parameters. */
  function?: FunctionSymbol;

  constructor(
    readonly parent: Scope | null,
    readonly isNamespace = false,
  ) {}

  get namespace(): Scope {
    return this.isNamespace || !this.parent ? this : this.parent.namespace;
  }
}

export interface Membership {
  owner: ClassSymbol;
  access: Access;
}

interface SymbolBase {
  token?: CppToken;
  membership?: Membership;
}

/** The library's and templates' symbols resolve on first use, so both accessors are functions. */
export interface TypeSymbol extends SymbolBase {
  kind: 'type';
  getType(): Type;
}

export interface ValueSymbol extends SymbolBase {
  kind: 'value';
  /** A variable that is a reference gives the object that it refers to. */
  getOperand(): Operand;
  /** The result of `decltype`, if it is not the operand's type. */
  declaredType?: Type;
  /** The function that a local variable belongs to. */
  frame?: Frame;
  /** Set on an `extern` variable or static member until its definition. */
  isDeclaredOnly?: boolean;
  isVolatile?: boolean;
}

export interface FieldSymbol extends SymbolBase {
  kind: 'field';
  name: string;
  type: Type;
  member: Member;
  membership: Membership;
  node?: VariableNode;
  /** Set on each of the captures that a pack became. */
  isPackElement?: boolean;
  /** Set on the capture of a `volatile` variable. */
  isVolatile?: boolean;
  bitWidth?: number;
  /** Set on a member of a union, which has no storage of its own. */
  readFrom?(object: Expression): Expression;
}

export interface PackSymbol extends SymbolBase {
  kind: 'pack';
  items: TemplateArgument[];
}

export type TemplateArgument = TypeSymbol | ValueSymbol;
export type TemplateBindings = Map<string, TemplateArgument | PackSymbol>;

export interface TemplateDefinition<Node> {
  parameters: TemplateParameterNode[];
  node: Node;
  scope: Scope;
}

/** A class, alias or variable template. */
export interface TemplateSymbol
  extends SymbolBase, TemplateDefinition<ClassNode | VariableNode | DeclarationOf<'alias'>> {
  kind: 'template';
  key: string;
  specializations: TemplateDefinition<ClassNode | VariableNode>[];
  instances: Map<string, TemplateArgument>;
  deductionGuides: TemplateDefinition<FunctionTypeNode>[];
  /** Members that are defined outside the class. `headers` are their template parameter lists. */
  outOfLineMembers: {
    headers: TemplateParameterNode[][];
    node: FunctionNode | VariableNode | ClassNode;
  }[];
}

export type NameSymbol =
  | TypeSymbol
  | ValueSymbol
  | FieldSymbol
  | PackSymbol
  | TemplateSymbol
  | (SymbolBase & { kind: 'namespace'; scope: Scope })
  | (SymbolBase & { kind: 'overloads'; functions: FunctionSymbol[] });

export interface EnumSymbol {
  scope: Scope;
  isScoped: boolean;
  underlyingType: ArithmeticType;
  /** Set if g++ chooses `unsigned int` as the underlying type, although the values promote to `int`. */
  isUnsigned?: boolean;
}

export interface ClassSymbol {
  name: string;
  type: TypeOf<'class'>;
  /** Null for a closure type, and until the class is defined. */
  node: ClassNode | null;
  scope: Scope;
  state: 'declared' | 'completing' | 'complete' | 'invalid';
  instanceOf?: { template: TemplateSymbol; arguments: TemplateArgument[] };
  bases: { symbol: ClassSymbol; access: Access; isVirtual: boolean }[];
  /** In the order of their construction. */
  virtualBases: ClassSymbol[];
  /** The number of derivations to each direct or indirect base. */
  ancestors: Map<ClassSymbol, number>;
  fields: FieldSymbol[];
  methods: FunctionSymbol[];
  constructors: FunctionSymbol[];
  /** The final overrider of each virtual function. */
  overriders: Map<Member, FunctionSymbol>;
  friendNames: Set<string>;
  irClass: IrClass;
  needsDestruction?: boolean;
  unionMembers?: FieldSymbol[];
  /** An unqualified name then means what it means around the template, rather than a base's member. */
  hasOnlyDependentBases?: boolean;
  /** Set on a closure type. A capture named `this` holds the enclosing object. */
  captures?: FieldSymbol[];
}

export interface Signature {
  parameters: Type[];
  defaultValues: (ExpressionNode | undefined)[];
  /** The number of parameters that each parameter node became, which is not 1 for a pack. */
  counts: number[];
  /** Null until an `auto` return type is deduced. */
  returns: Type | null;
}

export interface FunctionSymbol {
  name: string;
  node: FunctionNode;
  scope: Scope;
  membership?: Membership;
  definition?: TemplateDefinition<FunctionNode>;
  /** Set on a template. A null instance records a substitution failure. */
  template?: { parameters: TemplateParameterNode[]; instances: Map<string, FunctionSymbol | null> };
  instanceOf?: { template: FunctionSymbol; bindings: TemplateBindings };
  signature?: Signature;
  isConstraintSatisfied?: boolean;
  selector?: Member;
  /** The base constructor that a `using` declaration made this one inherit. */
  inherited?: FunctionSymbol;
  /** Declared only as a friend, so only argument-dependent lookup finds it. */
  isHiddenFriend?: boolean;
  ir: IrFunction;
  state: 'declared' | 'requested' | 'bound';
}

export function createTypeSymbol(type: Type, token?: CppToken): TypeSymbol {
  return { kind: 'type', token, getType: () => type };
}

export function createValueSymbol(operand: Operand, token?: CppToken): ValueSymbol {
  return { kind: 'value', token, getOperand: () => operand };
}

export function createFunctionSymbol(
  node: FunctionNode,
  scope: Scope,
  membership?: Membership,
): FunctionSymbol {
  const name = node.specifiers.has('constructor') ? '(constructor)' : node.name.last.text;
  return { name, node, scope, membership, ir: { parameters: [], body: [] }, state: 'declared' };
}

export function hasReceiver({ membership, node }: FunctionSymbol): boolean {
  return !!membership && !node.specifiers.has('static');
}

export function isConstructor({ name }: FunctionSymbol): boolean {
  return name === '(constructor)';
}

export function listOverloads(symbol: NameSymbol | undefined): FunctionSymbol[] {
  return symbol?.kind === 'overloads' ? symbol.functions : [];
}
