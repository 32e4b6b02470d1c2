import type { CppToken } from './tokens';

export interface NamePart {
  token: CppToken;
  /** An identifier, `~`, `operator+` or, for a conversion function, `operator`. */
  text: string;
  templateArguments?: TemplateArgumentNode[];
  conversionType?: TypeNode;
  /** Set on the qualifier `decltype(…)`. */
  qualifierType?: TypeNode;
}

/** `qualifiers::last`. */
export interface Name {
  isGlobal: boolean;
  qualifiers: NamePart[];
  last: NamePart;
}

export interface ParameterNode {
  name: CppToken | null;
  type: TypeNode;
  defaultValue?: ExpressionNode;
  /** Set on a parameter pack: the identifiers of its type. */
  packNames?: string[];
  /** Set on the `...` of a C variadic function, which takes the remaining arguments as a `va_list`. */
  isEllipsis?: boolean;
}

export interface FunctionTypeNode {
  kind: 'functionType';
  target: TypeNode;
  parameters: ParameterNode[];
  /** `const`, `noexcept`, `throw`, `override`, `final`, `&` and `&&`. */
  qualifiers: Set<string>;
}

export type TypeNode =
  | { kind: 'builtinType'; name: string }
  /** `isElaborated` marks `struct Name`, which declares an unknown name. */
  | { kind: 'namedType'; name: Name; isElaborated?: boolean }
  | { kind: 'autoType'; isDecltype?: boolean }
  | { kind: 'decltypeType'; operand: ExpressionNode; spelling: string }
  | {
      kind: 'constType' | 'pointerType' | 'lvalueReferenceType' | 'rvalueReferenceType';
      target: TypeNode;
      isToMethod?: boolean;
    }
  | { kind: 'arrayType'; target: TypeNode; length: ExpressionNode | null }
  | FunctionTypeNode;

/** `pattern...`. `names` are the identifiers of the pattern, among which are its packs. */
export interface Expansion<Pattern> {
  kind: 'expansion';
  token: CppToken;
  pattern: Pattern;
  names: string[];
}

export type TemplateArgumentNode = TypeNode | ExpressionNode | Expansion<TypeNode | ExpressionNode>;
export type ArgumentNode = ExpressionNode | Expansion<ExpressionNode>;

/** `= value` is `copy`, `(values)` is `direct`, and `{values}` is `list` with one list as its argument. */
export interface Initializer {
  style: 'copy' | 'direct' | 'list';
  arguments: ArgumentNode[];
}

export interface LambdaCapture {
  name: CppToken;
  isByReference: boolean;
  /** Set on `*this`. */
  copiesObject?: boolean;
  value?: ExpressionNode;
}

export type ExpressionNode = { token: CppToken } & (
  | { kind: 'literal' | 'this' }
  | { kind: 'name'; name: Name }
  | { kind: 'parenthesized'; operand: ExpressionNode }
  | { kind: 'list'; items: ArgumentNode[] }
  | { kind: 'designated'; operand: ExpressionNode }
  | { kind: 'unary' | 'postfix'; operator: string; operand: ExpressionNode }
  | { kind: 'binary'; operator: string; left: ExpressionNode; right: ExpressionNode }
  | {
      kind: 'conditional';
      condition: ExpressionNode;
      whenTrue: ExpressionNode;
      whenFalse: ExpressionNode;
    }
  | { kind: 'call'; callee: ExpressionNode; arguments: ArgumentNode[] }
  | { kind: 'member'; object: ExpressionNode; name: Name; isArrow: boolean }
  /** `keyword` is `(` for a C cast. */
  | { kind: 'cast'; keyword: string; type: TypeNode; operand: ExpressionNode }
  | { kind: 'construct'; type: TypeNode; initializer: Initializer }
  | { kind: 'sizeof' | 'alignof' | 'typeid'; operand: TypeNode | ExpressionNode }
  | { kind: 'packSize' }
  | {
      kind: 'fold';
      operator: string;
      left: Expansion<ExpressionNode> | null;
      right: Expansion<ExpressionNode> | null;
    }
  | { kind: 'new'; type: TypeNode; initializer: Initializer | null }
  | { kind: 'delete'; operand: ExpressionNode; isArray: boolean }
  | { kind: 'throw'; operand: ExpressionNode | null }
  /** `names` are the body's uses of outer names, among which are its implicit captures. */
  | {
      kind: 'lambda';
      defaultCapture: string | null;
      captures: LambdaCapture[];
      names: string[];
      function: FunctionNode;
      templateParameters: TemplateParameterNode[];
    }
);

export type ExpressionOf<Kind> = ExpressionNode & { kind: Kind };

/** The head of `if`, `switch` or a loop. A condition that declares a variable names it in `value`. */
export interface Condition {
  declarations: StatementNode[];
  value: ExpressionNode;
}

export type StatementNode = { token: CppToken } & (
  | { kind: 'expression'; expression: ExpressionNode }
  | { kind: 'declarations'; declarations: DeclarationNode[] }
  | { kind: 'block'; body: StatementNode[] }
  | {
      kind: 'if';
      isConstexpr: boolean;
      condition: Condition;
      whenTrue: StatementNode;
      whenFalse: StatementNode | null;
    }
  | {
      kind: 'loop';
      initializer: StatementNode | null;
      condition: Condition | null;
      update: ExpressionNode | null;
      body: StatementNode;
      isPostTest: boolean;
    }
  | { kind: 'rangeFor'; variable: VariableNode; range: ExpressionNode; body: StatementNode }
  | { kind: 'switch'; condition: Condition; body: StatementNode[] }
  /** `value` is null for `default`. `lastValue` ends the range of `case 1 ... 5`. */
  | { kind: 'case'; value: ExpressionNode | null; lastValue?: ExpressionNode }
  /** The `token` of a `label` or `goto` is the label's name. */
  | { kind: 'break' | 'continue' | 'label' | 'goto' }
  | { kind: 'return'; value: ExpressionNode | null }
  | {
      kind: 'try';
      body: StatementNode;
      handlers: { parameter: ParameterNode | null; body: StatementNode }[];
    }
);

export type StatementOf<Kind> = StatementNode & { kind: Kind };
export type Access = 'public' | 'protected' | 'private';

export interface VariableNode {
  kind: 'variable';
  token: CppToken;
  name: Name;
  type: TypeNode;
  specifiers: ReadonlySet<string>;
  initializer: Initializer | null;
  /** The names of a structured binding. */
  bindings?: CppToken[];
  bitWidth?: ExpressionNode;
}

export interface FunctionNode {
  kind: 'function';
  token: CppToken;
  name: Name;
  type: FunctionTypeNode;
  /** Also holds `constructor`, and `default`, `delete` or `pure` for what follows `=`. */
  specifiers: ReadonlySet<string>;
  memberInitializers: { name: Name; initializer: Initializer }[];
  body: StatementNode[] | null;
  /** The operand of each `return` statement. */
  returnedValues: (ExpressionNode | null)[];
  /** The `requires` clause of a library function. */
  constraint?: ExpressionNode;
}

export interface ClassNode {
  kind: 'class';
  token: CppToken;
  name: Name;
  defaultAccess: Access;
  /** `extern` gives the fields of a library class their own names at run time. */
  specifiers: ReadonlySet<string>;
  bases: { type: TypeNode; access: Access; isVirtual: boolean; isPack: boolean; names: string[] }[];
  members: DeclarationNode[] | null;
}

export interface TemplateParameterNode {
  name: string;
  /** Null for a type parameter. */
  valueType: TypeNode | null;
  isPack: boolean;
  defaultValue?: TypeNode | ExpressionNode;
}

export type DeclarationNode =
  | VariableNode
  | FunctionNode
  | ClassNode
  | ({ token: CppToken } & (
      | {
          kind: 'enum';
          isScoped: boolean;
          underlyingType: TypeNode | null;
          enumerators: { name: CppToken; value: ExpressionNode | null }[] | null;
        }
      | { kind: 'alias'; type: TypeNode }
      | { kind: 'namespace'; isInline: boolean; members: DeclarationNode[] }
      | {
          kind: 'usingDirective' | 'usingDeclaration' | 'namespaceAlias';
          name: Name;
          isPack?: boolean;
        }
      | { kind: 'deductionGuide'; type: FunctionTypeNode }
      /** `isAbbreviated` marks a function whose template parameters come from `auto` parameters. */
      | {
          kind: 'template';
          parameters: TemplateParameterNode[];
          declaration: DeclarationNode;
          isAbbreviated?: boolean;
        }
      | { kind: 'access' | 'friendClass' }
      | { kind: 'staticAssert'; condition: ExpressionNode }
    ));

export type DeclarationOf<Kind> = DeclarationNode & { kind: Kind };

export function isTypeNode(node: TemplateArgumentNode): node is TypeNode {
  return node.kind.endsWith('Type');
}

export function createName(token: CppToken, text = token.text): Name {
  return { isGlobal: false, qualifiers: [], last: { token, text } };
}

export function createNameExpression(token: CppToken, text = token.text): ExpressionNode {
  return { kind: 'name', token, name: createName(token, text) };
}

export function isQualified({ isGlobal, qualifiers }: Name): boolean {
  return isGlobal || qualifiers.length > 0;
}

/** Declares a variable that the compiler adds. */
export function createHiddenVariable(
  token: CppToken,
  name: string,
  type: TypeNode,
  value: ExpressionNode,
): VariableNode {
  return {
    kind: 'variable',
    token,
    name: createName(token, name),
    type,
    specifiers: new Set(),
    initializer: { style: 'copy', arguments: [value] },
  };
}

/** The parser represents `.*` and `->*` as calls. */
export function isMemberPointerAccess({ token }: ExpressionOf<'call'>): boolean {
  return token.kind === 'punctuator' && (token.text === '.*' || token.text === '->*');
}

export function hasNoexceptSpecifier(node: TypeNode): boolean {
  if (node.kind === 'functionType' && node.qualifiers.has('noexcept')) return true;
  return 'target' in node && hasNoexceptSpecifier(node.target);
}
