import type { ArgumentKind, Type } from './symbols/types';
import type { SourceFile, Span } from '../diagnostics/SourceFile';
import type { Diagnostic } from '../diagnostics/DiagnosticList';
import type { ConstantValue, Statement } from '../ir/nodes';
import type {
  BlockStatement,
  IfStatement,
  JumpStatement,
  WhileStatement,
} from '../syntax/parseCommonStatement';
import type { Binder } from './binding/Binder';
import type { Operand } from './binding/operands';
import type { TypeRole } from './dialect';

// The syntax tree that the C# and Java parsers build. Trees are cached, so nothing may modify one.

export interface Identifier extends Span {
  text: string;
}

export interface NamedTypeSyntax extends Span {
  kind: 'name';
  qualifier: NamedTypeSyntax | null;
  /** Also a keyword type, `void` or `var`. */
  name: Identifier;
  typeArguments: TypeSyntax[];
  argumentKinds?: ArgumentKind[];
}

export type TypeSyntax =
  | NamedTypeSyntax
  | (Span &
      (
        | { kind: 'array'; element: TypeSyntax; rank: number }
        | { kind: 'nullable'; element: TypeSyntax }
        /** Only in syntax that a binder creates. */
        | { kind: 'resolved'; type: Type }
        | { kind: 'tuple'; elements: { type: TypeSyntax; name: string | null }[] }
      ));

export type PassingMode = 'value' | 'ref' | 'out';

export interface ArgumentSyntax {
  value: ExpressionSyntax;
  name?: string;
  mode?: PassingMode;
}

export interface ParameterSyntax {
  name: Identifier;
  /** Null for an implicitly typed lambda parameter. */
  type: TypeSyntax | null;
  mode?: PassingMode;
  isVariadic?: boolean;
  isExtensionReceiver?: boolean;
  defaultValue?: ExpressionSyntax;
  attributes?: AttributeSyntax[];
}

/** An entry of the braces after `new`. With a nested `initializer`, the member is not assigned. */
export type InitializerEntry = Span &
  (
    | { kind: 'add'; values: ExpressionSyntax[] }
    | {
        kind: 'set';
        target: Identifier | ArgumentSyntax[];
        value: ExpressionSyntax | InitializerEntry[];
      }
  );

export type FunctionBody = ExpressionSyntax | StatementSyntax[];

export interface CaseLabel extends Span {
  /** Null for `default`. */
  pattern: PatternSyntax | null;
  guard: ExpressionSyntax | null;
}

export type ExpressionSyntax = Span &
  (
    | { kind: 'literal'; value: ConstantValue; role: TypeRole | 'null' }
    | { kind: 'name'; name: Identifier; typeArguments: TypeSyntax[] }
    | { kind: 'member'; target: ExpressionSyntax; name: Identifier; typeArguments: TypeSyntax[] }
    /** `whenNotNull` is a chain of accesses that begins with `conditionalReceiver`. */
    | { kind: 'conditionalAccess'; target: ExpressionSyntax; whenNotNull: ExpressionSyntax }
    | { kind: 'this' | 'base' | 'conditionalReceiver' }
    | { kind: 'call'; callee: ExpressionSyntax; arguments: ArgumentSyntax[] }
    | { kind: 'index'; target: ExpressionSyntax; arguments: ArgumentSyntax[] }
    /** Calls a static method of the prelude class that has the role `helpers`. */
    | {
        kind: 'helperCall';
        name: string;
        typeArguments: TypeSyntax[];
        arguments: ExpressionSyntax[];
      }
    | { kind: 'unary'; operator: string; operand: ExpressionSyntax }
    | { kind: 'increment'; operator: '++' | '--'; isPrefix: boolean; operand: ExpressionSyntax }
    | { kind: 'binary'; operator: string; left: ExpressionSyntax; right: ExpressionSyntax }
    /** `operator` is the binary operator of a compound assignment, or null. */
    | {
        kind: 'assignment';
        operator: string | null;
        target: ExpressionSyntax;
        value: ExpressionSyntax;
      }
    | {
        kind: 'conditional';
        condition: ExpressionSyntax;
        whenTrue: ExpressionSyntax;
        whenFalse: ExpressionSyntax;
      }
    | { kind: 'cast' | 'as'; type: TypeSyntax; operand: ExpressionSyntax }
    | { kind: 'is'; operand: ExpressionSyntax; pattern: PatternSyntax }
    | {
        kind: 'switch';
        operand: ExpressionSyntax;
        arms: { label: CaseLabel; value: ExpressionSyntax }[];
      }
    /** Null `parameters` accept any parameter list. */
    | { kind: 'lambda'; parameters: ParameterSyntax[] | null; body: FunctionBody }
    | {
        kind: 'new';
        type: TypeSyntax | null;
        arguments: ArgumentSyntax[];
        initializer: InitializerEntry[] | null;
      }
    | { kind: 'with'; operand: ExpressionSyntax; initializer: InitializerEntry[] }
    | {
        kind: 'newArray';
        element: TypeSyntax | null;
        rank: number;
        lengths: ExpressionSyntax[];
        elements: ExpressionSyntax[] | null;
      }
    /** `{ a, b }` as a variable's initializer or inside another. */
    | { kind: 'arrayInitializer'; elements: ExpressionSyntax[] }
    | { kind: 'collection'; elements: { value: ExpressionSyntax; isSpread: boolean }[] }
    | { kind: 'tuple'; elements: ArgumentSyntax[] }
    /** A variable that an `out` argument, a deconstruction or a for-each loop declares. */
    | { kind: 'declaration'; type: TypeSyntax; name: Identifier }
    /** A null `operand` rethrows. */
    | { kind: 'throw'; operand: ExpressionSyntax | null }
    | { kind: 'default'; type: TypeSyntax | null }
    | { kind: 'overflowContext'; isChecked: boolean; operand: ExpressionSyntax }
    /** A construct of one language, which binds itself. */
    | { kind: 'custom'; bind(binder: Binder): Operand }
  );

export type ExpressionOf<Kind> = ExpressionSyntax & { kind: Kind };

export type PatternSyntax = Span &
  /** A constant, or a name that turns out to be a type. */
  (
    | { kind: 'constant'; value: ExpressionSyntax }
    | { kind: 'relational'; operator: string; value: ExpressionSyntax }
    | { kind: 'not'; operand: PatternSyntax }
    | { kind: 'and' | 'or'; left: PatternSyntax; right: PatternSyntax }
    /** Matches anything. The name `_` declares nothing. */
    | { kind: 'var'; name: Identifier }
    /** Matches a value that is not null, has the type, and whose parts match. */
    | {
        kind: 'object';
        type: TypeSyntax | null;
        positional: PatternSyntax[] | null;
        properties: { name: Identifier; pattern: PatternSyntax }[];
        name: Identifier | null;
      }
    /** `sliceIndex` is the position of `..` among `elements`, or -1. */
    | { kind: 'list'; elements: PatternSyntax[]; sliceIndex: number }
  );

export interface CatchClause extends Span {
  /** Empty to catch everything. */
  types: TypeSyntax[];
  name: Identifier | null;
  filter: ExpressionSyntax | null;
  body: StatementSyntax;
}

export interface LocalDeclaration extends Span {
  kind: 'local';
  /** A `using` variable is disposed at the end of its block. */
  modifier: 'const' | 'readonly' | 'using' | null;
  variables: { type: TypeSyntax; name: Identifier; initializer: ExpressionSyntax | null }[];
}

export type StatementSyntax =
  | BlockStatement<StatementSyntax>
  | IfStatement<ExpressionSyntax, StatementSyntax>
  | WhileStatement<ExpressionSyntax, StatementSyntax>
  | JumpStatement<ExpressionSyntax>
  | LocalDeclaration
  | (Span &
      (
        | { kind: 'expression'; expression: ExpressionSyntax }
        | { kind: 'localFunction'; declaration: MethodSyntax }
        | {
            kind: 'for';
            initializers: StatementSyntax[];
            condition: ExpressionSyntax | null;
            updates: ExpressionSyntax[];
            body: StatementSyntax;
          }
        | {
            kind: 'forEach';
            variable: ExpressionSyntax;
            collection: ExpressionSyntax;
            body: StatementSyntax;
          }
        | {
            kind: 'switch';
            operand: ExpressionSyntax;
            sections: { labels: CaseLabel[]; statements: StatementSyntax[] }[];
          }
        | {
            kind: 'try';
            body: StatementSyntax;
            catches: CatchClause[];
            finalizer: StatementSyntax | null;
          }
        /** A null `value` ends the iteration. */
        | { kind: 'yield'; value: ExpressionSyntax | null }
        /** The target of a `goto` in its statement list. `labeled` is the target of a `break`. */
        | { kind: 'gotoLabel'; name: string }
        | { kind: 'labeled'; label: string; body: StatementSyntax }
        | { kind: 'overflowContext'; isChecked: boolean; body: StatementSyntax }
        | { kind: 'custom'; bind(binder: Binder): Statement[] }
      ));

export type StatementOf<Kind> = StatementSyntax & { kind: Kind };

export interface AttributeSyntax {
  name: string;
  arguments: ExpressionSyntax[];
}

export interface DeclarationHead extends Span {
  name: Identifier;
  /**
   * In C#'s words, which the Java parser maps its own to: public, protected, internal, private,
   * static, abstract, virtual, override, sealed, readonly, const, extern, partial, event, required.
   */
  modifiers: ReadonlySet<string>;
  attributes: AttributeSyntax[];
}

export interface TypeParameterSyntax {
  name: Identifier;
  variance: 'in' | 'out' | null;
  constraints: (TypeSyntax | 'class' | 'struct' | 'new')[];
}

export const CONSTRUCTOR_NAME = '.constructor';
export const STATIC_CONSTRUCTOR_NAME = '.staticConstructor';
export const INDEXER_NAME = 'this[]';

/** An operator is named `operator +`, and a conversion `operator implicit` or `operator explicit`. */
export interface MethodSyntax extends DeclarationHead {
  kind: 'method';
  /** Null for a constructor. */
  returnType: TypeSyntax | null;
  typeParameters: TypeParameterSyntax[];
  parameters: ParameterSyntax[];
  body: FunctionBody | null;
  isIterator?: boolean;
  explicitInterface?: TypeSyntax;
  constructorCall?: Span & { target: 'this' | 'base'; arguments: ArgumentSyntax[] };
  /** The constructor of the type's own parameter list, whose parameters initializers can use. */
  isPrimary?: boolean;
}

export interface AccessorSyntax extends Span {
  modifiers: ReadonlySet<string>;
  body: FunctionBody | null;
  isIterator?: boolean;
  isInitOnly?: boolean;
}

export interface PropertySyntax extends DeclarationHead {
  kind: 'property';
  type: TypeSyntax;
  parameters: ParameterSyntax[];
  getter: AccessorSyntax | null;
  setter: AccessorSyntax | null;
  initializer: ExpressionSyntax | null;
  explicitInterface?: TypeSyntax;
}

export interface FieldSyntax extends DeclarationHead {
  kind: 'field';
  /** Makes this an initializer block, which runs in order with the initializers of fields. */
  block?: StatementSyntax;
  /** Null for a member of an enum. */
  type: TypeSyntax | null;
  initializer: ExpressionSyntax | null;
}

/** An `enum` is a named integer type. A `delegate` has one member, the method `Invoke`. */
export type TypeCategory = 'class' | 'struct' | 'interface' | 'enum' | 'delegate';

export interface TypeDeclarationSyntax extends DeclarationHead {
  kind: 'type';
  category: TypeCategory;
  isRecord?: boolean;
  typeParameters: TypeParameterSyntax[];
  baseTypes: TypeSyntax[];
  members: MemberSyntax[];
  /** Set if reading `members` parses them. Such a type has no nested type. */
  deferred?: { hasExtensions: boolean };
}

export type MemberSyntax = MethodSyntax | PropertySyntax | FieldSyntax | TypeDeclarationSyntax;

export interface ImportSyntax {
  /** `members` imports the static members and nested types of a type. */
  kind: 'namespace' | 'members' | 'alias';
  target: TypeSyntax;
  alias?: string;
  isGlobal?: boolean;
}

export interface NamespaceSyntax {
  /** Relative to the enclosing namespace. */
  path: string[];
  imports: ImportSyntax[];
  namespaces: NamespaceSyntax[];
  types: TypeDeclarationSyntax[];
}

export interface SyntaxTree {
  file: SourceFile;
  root: NamespaceSyntax;
  diagnostics: Diagnostic[];
}
