import type {
  ExpressionOf,
  ExpressionSyntax,
  Identifier,
  MethodSyntax,
  NamedTypeSyntax,
  ParameterSyntax,
  StatementSyntax,
  TypeDeclarationSyntax,
  TypeSyntax,
} from '../../classModel/syntaxTree';
import type { SourceFile, Span } from '../../diagnostics/SourceFile';

/** The hidden field that links an inner or local class to what encloses it. */
export const ENCLOSING_FIELD_NAME = '.enclosing';

export interface JavaMethod extends MethodSyntax {
  thrownTypes?: TypeSyntax[];
}

export interface JavaClass extends TypeDeclarationSyntax {
  /** The name at run time, without the package: `Main$1`. */
  binaryName?: string;
  /** Of a local or anonymous class: every identifier in it, which covers what it captures. */
  mentionedNames?: ReadonlySet<string>;
  interfaceTypes?: TypeSyntax[];
  /** The `permits` clause. */
  permittedTypes?: TypeSyntax[];
  /** Of a record. */
  components?: ParameterSyntax[];
}

export type JavaCreation = ExpressionOf<'new'> & {
  type: NamedTypeSyntax;
  isDiamond?: boolean;
  /** The expression before `.new`. */
  outer?: ExpressionSyntax;
  body?: JavaClass;
  enumConstant?: { name: string; ordinal: number };
};

export interface MethodReferenceSyntax extends Span {
  target: { type: TypeSyntax } | { expression: ExpressionSyntax };
  /** A method, or `new`. */
  name: Identifier;
}

export interface SwitchSyntax extends Span {
  operand: ExpressionSyntax;
  sections: (Span & {
    labels: ExpressionSyntax[];
    isDefault: boolean;
    isArrow: boolean;
    statements: StatementSyntax[];
  })[];
}

/** What the parser records about a whole file, for rules that look beyond one expression. */
export class FileIndex {
  /** The code whose exceptions are handled. Null `types` handle all, as the caller of a lambda must. */
  readonly handlers: (Span & { types: TypeSyntax[] | null })[] = [];
  /** By the simple name of a base class: the names of its subclasses, and of their methods. */
  readonly subclasses = new Map<string, { name: string; methodNames: Set<string> }[]>();
  readonly assignedNames = new Set<string>();
  /** The types that are written without arguments, some of which can be raw. */
  readonly bareTypeNames = new Set<string>();
  readonly typeParameterNames = new Set<string>();
  readonly castTypes: TypeSyntax[] = [];
  /** Each cast of `new Object[n]`. */
  readonly objectArrayCasts: Span[] = [];
  /** Whether any cast is to `T[]`, for a type parameter `T`. */
  hasGenericArrayCast = false;
  readonly unreachableStatements: Span[] = [];
  /** Each `a == b` of `a == b || a.equals(b)`, whose result decides nothing. */
  readonly equalityShortcuts = new Set<ExpressionSyntax>();
  callsIntern = false;
  hasAssertion = false;
  hasCatchClause = false;
  /** By the name in the declaration of a local variable. Null if it has no initializer. */
  readonly initializers = new Map<Identifier, ExpressionSyntax | null>();
}

const fileIndexes = new WeakMap<SourceFile, FileIndex>();

export function getFileIndex(file: SourceFile): FileIndex {
  const index = fileIndexes.get(file) ?? new FileIndex();
  fileIndexes.set(file, index);
  return index;
}

/** `path` is a qualified name such as `java.lang.Object`. */
export function createNamedType(
  path: string,
  { start }: Span,
  typeArguments: TypeSyntax[] = [],
): NamedTypeSyntax {
  const dotIndex = path.lastIndexOf('.');
  const span = { start, end: start };
  return {
    kind: 'name',
    ...span,
    qualifier: dotIndex < 0 ? null : createNamedType(path.slice(0, dotIndex), span),
    name: { ...span, text: path.slice(dotIndex + 1) },
    typeArguments,
  };
}

/** Reinterprets `a.b.C` as a type. Returns null for another expression. */
export function convertToTypeSyntax(syntax: ExpressionSyntax): NamedTypeSyntax | null {
  if (syntax.kind !== 'name' && syntax.kind !== 'member') return null;
  const qualifier = syntax.kind === 'member' ? convertToTypeSyntax(syntax.target) : null;
  const { start, end, name } = syntax;
  return syntax.kind === 'member' && !qualifier
    ? null
    : { kind: 'name', start, end, qualifier, name, typeArguments: [] };
}

/** Whether `syntax` has the form of a constant expression. Its names may still be variables. */
export function hasConstantForm(syntax: ExpressionSyntax, allowsNames: boolean): boolean {
  const test = (operand: ExpressionSyntax) => hasConstantForm(operand, allowsNames);
  switch (syntax.kind) {
    case 'literal':
      return syntax.role !== 'null';
    case 'name':
    case 'member':
      return allowsNames && convertToTypeSyntax(syntax) !== null;
    case 'unary':
    case 'cast':
      return test(syntax.operand);
    case 'binary':
      return test(syntax.left) && test(syntax.right);
    case 'conditional':
      return [syntax.condition, syntax.whenTrue, syntax.whenFalse].every(test);
    default:
      return false;
  }
}
