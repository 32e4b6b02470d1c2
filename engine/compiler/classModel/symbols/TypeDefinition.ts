import type { SourceFile } from '../../diagnostics/SourceFile';
import type { NumericType } from '../../ir/numericTypes';
import type { Dialect, TypeRole } from '../dialect';
import type { ImportSyntax, TypeCategory, TypeDeclarationSyntax } from '../syntaxTree';
import type { FieldSymbol, MemberSymbol } from './members';
import type { NamedType, Type, TypeParameter } from './types';
import { constructType, createTypeParameter } from './types';

export class Namespace {
  readonly kind = 'namespace';
  readonly namespaces = new Map<string, Namespace>();
  /** Types of one name differ in their number of type parameters. */
  readonly types = new Map<string, TypeDefinition[]>();
  readonly extensionClasses: TypeDefinition[] = [];

  constructor(
    readonly name: string,
    readonly parent: Namespace | null,
  ) {}

  get qualifiedName(): string {
    return this.parent?.parent ? `${this.parent.qualifiedName}.${this.name}` : this.name;
  }

  declareNamespace(name: string): Namespace {
    const namespace = this.namespaces.get(name) ?? new Namespace(name, this);
    this.namespaces.set(name, namespace);
    return namespace;
  }
}

export interface ResolvedImports {
  namespaces: Namespace[];
  memberSources: NamedType[];
  aliases: Map<string, Type | Namespace>;
}

/** One level of namespace declaration in one file. */
export interface ImportScope {
  namespace: Namespace;
  parent: ImportScope | null;
  imports: readonly ImportSyntax[];
  resolved?: ResolvedImports;
}

/** Where a piece of syntax is, as far as the names of types depend on it. */
export interface DeclarationContext {
  file: SourceFile;
  /** Library code is trusted: it may be `extern`, and use the library's `internal` members. */
  isLibrary: boolean;
  importScope: ImportScope;
  enclosingType: TypeDefinition | null;
  methodTypeParameters: readonly TypeParameter[];
  /** The classes that enclosing blocks declare, the innermost first. */
  localTypes?: readonly TypeDefinition[];
  /** In the base list of `enclosingType`, whose own nested types hide no other name there. */
  isBaseList?: boolean;
}

export interface Supertypes {
  baseType: NamedType | null;
  interfaces: NamedType[];
  /** Of an enum. */
  underlyingType: NamedType | null;
}

export class MemberTable {
  readonly byName = new Map<string, MemberSymbol[]>();
  readonly all: MemberSymbol[] = [];
  /** In declaration order, with the backing fields of properties. */
  readonly fields: FieldSymbol[] = [];

  add(member: MemberSymbol, name = member.name): void {
    this.all.push(member);
    const namesakes = this.byName.get(name);
    if (namesakes) namesakes.push(member);
    else this.byName.set(name, [member]);
  }
}

/** Each fills its second argument, which a circular request sees in the state that it has so far. */
export interface DefinitionLoader {
  readonly dialect: Dialect;
  loadSupertypes(definition: TypeDefinition, supertypes: Supertypes): void;
  loadMembers(definition: TypeDefinition, members: MemberTable): void;
}

/** A declared type. Its supertypes and members load on first use, which keeps the prelude cheap. */
export class TypeDefinition {
  readonly kind = 'definition';
  readonly name: string;
  readonly category: TypeCategory;
  readonly modifiers: Set<string>;
  /** Those of the enclosing types, then `ownTypeParameters`. */
  readonly typeParameters: readonly TypeParameter[];
  readonly ownTypeParameters: readonly TypeParameter[];
  /** More than one for a partial type. Each context is the inside of the type. */
  readonly declarations: { syntax: TypeDeclarationSyntax; context: DeclarationContext }[] = [];
  readonly nestedTypes = new Map<string, TypeDefinition[]>();
  readonly constructedTypes = new Map<string, NamedType>();
  /** The type as its own members see it. */
  readonly selfType: NamedType;
  role: TypeRole | null = null;
  primitiveNumericType: NumericType | null = null;
  private loadedSupertypes?: Supertypes;
  private loadedMembers?: MemberTable;

  constructor(
    readonly syntax: TypeDeclarationSyntax,
    readonly namespace: Namespace,
    readonly outer: TypeDefinition | null,
    readonly isLibrary: boolean,
    private readonly loader: DefinitionLoader,
  ) {
    this.name = syntax.name.text;
    this.category = syntax.category;
    this.modifiers = new Set(syntax.modifiers);
    this.ownTypeParameters = syntax.typeParameters.map(({ name, variance }) =>
      createTypeParameter(name.text, variance),
    );
    const seesOuterParameters = !loader.dialect.hasErasedGenerics || syntax.modifiers.has('inner');
    this.typeParameters = [
      ...(outer && seesOuterParameters ? outer.typeParameters : []),
      ...this.ownTypeParameters,
    ];
    this.selfType = constructType(this, this.typeParameters);
  }

  get dialect(): Dialect {
    return this.loader.dialect;
  }

  get outermost(): TypeDefinition {
    return this.outer?.outermost ?? this;
  }

  get context(): DeclarationContext {
    return this.declarations[0].context;
  }

  get supertypes(): Supertypes {
    if (!this.loadedSupertypes) {
      this.loadedSupertypes = { baseType: null, interfaces: [], underlyingType: null };
      this.loader.loadSupertypes(this, this.loadedSupertypes);
    }
    return this.loadedSupertypes;
  }

  get members(): MemberTable {
    if (!this.loadedMembers) {
      this.loadedMembers = new MemberTable();
      this.loader.loadMembers(this, this.loadedMembers);
    }
    return this.loadedMembers;
  }

  get numericType(): NumericType | null {
    return this.category === 'enum'
      ? (this.supertypes.underlyingType?.definition.numericType ?? 'int32')
      : this.primitiveNumericType;
  }

  get isAbstract(): boolean {
    return (
      this.category === 'interface' ||
      this.modifiers.has('abstract') ||
      this.modifiers.has('static')
    );
  }

  get isSealed(): boolean {
    return this.category === 'class'
      ? this.modifiers.has('sealed') || this.modifiers.has('static')
      : this.category !== 'interface';
  }
}
