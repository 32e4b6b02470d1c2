import type { MessageParameters } from '../../i18n/messages';
import type { DiagnosticCode } from '../diagnostics/DiagnosticList';
import { DiagnosticList } from '../diagnostics/DiagnosticList';
import type { SourceFile, Span } from '../diagnostics/SourceFile';
import type { NumericType } from '../ir/numericTypes';
import { INTEGER_LAYOUTS } from '../ir/numericTypes';
import type { CompilationInput } from '../languageFrontEnd';
import { declareMembers } from './declarations/declareMembers';
import { declareSupertypes } from './declarations/declareSupertypes';
import type { Dialect, TypeRole } from './dialect';
import type { BindingObserver } from './service/BindingObserver';
import { formatType } from './symbols/formatSymbols';
import type {
  DeclarationContext,
  DefinitionLoader,
  ImportScope,
  MemberTable,
  Supertypes,
} from './symbols/TypeDefinition';
import { Namespace, TypeDefinition } from './symbols/TypeDefinition';
import type { NamedType, Type } from './symbols/types';
import { constructType } from './symbols/types';
import type {
  ImportSyntax,
  NamespaceSyntax,
  SyntaxTree,
  TypeDeclarationSyntax,
} from './syntaxTree';

function findRoleRepresentation(role: TypeRole): NumericType | null {
  if (role === 'char') return 'uint16';
  const isNumeric =
    role in INTEGER_LAYOUTS || role === 'float32' || role === 'float64' || role === 'bigInteger';
  return isNumeric ? (role as NumericType) : null;
}

/** The declared types of one program and its prelude. */
export class Compilation implements DefinitionLoader {
  readonly diagnostics = new DiagnosticList();
  readonly globalNamespace = new Namespace('', null);
  /** The creator's types, nested ones included. */
  readonly userTypes: TypeDefinition[] = [];
  readonly userImportContexts: DeclarationContext[] = [];
  /** Types that a dialect creates while binding, such as anonymous ones, by a key of its own. */
  readonly synthesizedTypes = new Map<string, TypeDefinition>();
  private readonly definitionsByRole = new Map<TypeRole, TypeDefinition[]>();
  private readonly globalImports: ImportSyntax[];

  constructor(
    readonly dialect: Dialect,
    readonly input: CompilationInput,
    readonly userTrees: readonly SyntaxTree[],
    readonly observer: BindingObserver = {},
  ) {
    this.globalImports = userTrees.flatMap(({ root }) =>
      root.imports.filter((directive) => directive.isGlobal),
    );
    for (const tree of dialect.getPreludeTrees(input)) this.declareTree(tree, true);
    for (const [role, name] of Object.entries(dialect.typeNamesByRole) as [TypeRole, string][]) {
      const definitions = this.findDefinitions(name);
      this.definitionsByRole.set(role, [...definitions]);
      for (const definition of definitions)
        Object.assign(definition, { role, primitiveNumericType: findRoleRepresentation(role) });
    }
    for (const tree of userTrees) this.declareTree(tree, false);
  }

  loadSupertypes(definition: TypeDefinition, supertypes: Supertypes): void {
    declareSupertypes(this, definition, supertypes);
  }

  loadMembers(definition: TypeDefinition, members: MemberTable): void {
    declareMembers(this, definition, members);
  }

  findNamespace(path: readonly string[]): Namespace | undefined {
    return path.reduce<Namespace | undefined>(
      (namespace, name) => namespace?.namespaces.get(name),
      this.globalNamespace,
    );
  }

  findDefinitions(qualifiedName: string): TypeDefinition[] {
    const path = qualifiedName.split('.');
    return this.findNamespace(path.slice(0, -1))?.types.get(path[path.length - 1]) ?? [];
  }

  findRoleDefinition(role: TypeRole, typeParameterCount = 0): TypeDefinition | undefined {
    return this.definitionsByRole
      .get(role)
      ?.find((definition) => definition.typeParameters.length === typeParameterCount);
  }

  getRole(role: TypeRole): NamedType {
    return this.requireRoleDefinition(role, 0).selfType;
  }

  constructRole(
    role: TypeRole,
    typeArguments: readonly Type[],
    tupleNames: NamedType['tupleNames'] = null,
  ): NamedType {
    return constructType(
      this.requireRoleDefinition(role, typeArguments.length),
      typeArguments,
      tupleNames,
    );
  }

  formatType(type: Type): string {
    return formatType(this.dialect, type);
  }

  reportError(
    file: SourceFile,
    span: Span,
    code: DiagnosticCode,
    parameters?: MessageParameters,
  ): void {
    this.diagnostics.reportError(file, span, code, parameters);
  }

  declareTree({ file, root }: SyntaxTree, isLibrary: boolean): void {
    const imports = isLibrary
      ? root.imports
      : [...this.globalImports, ...root.imports.filter((directive) => !directive.isGlobal)];
    const importScope = { namespace: this.globalNamespace, parent: null, imports };
    this.declareNamespace(
      { ...root, path: [] },
      { file, isLibrary, importScope, enclosingType: null, methodTypeParameters: [] },
    );
  }

  /** Replaces every type argument by the root class. */
  eraseType(type: NamedType): NamedType {
    return constructType(
      type.definition,
      type.typeArguments.map(() => this.getRole('object')),
    );
  }

  /** Declares a type in the type or namespace of `context`. A local type is entered in neither. */
  declareType(
    syntax: TypeDeclarationSyntax,
    context: DeclarationContext,
    isLocal = false,
  ): TypeDefinition {
    const {
      enclosingType,
      importScope: { namespace },
      isLibrary,
    } = context;
    const table = isLocal
      ? new Map<string, TypeDefinition[]>()
      : (enclosingType?.nestedTypes ?? namespace.types);
    const namesakes = table.get(syntax.name.text) ?? [];
    const existing = namesakes.find(
      (other) => other.ownTypeParameters.length === syntax.typeParameters.length,
    );
    const isPart =
      existing?.isLibrary === isLibrary &&
      existing.category === syntax.category &&
      existing.modifiers.has('partial') &&
      syntax.modifiers.has('partial');
    const definition = isPart
      ? existing
      : new TypeDefinition(syntax, namespace, enclosingType, isLibrary, this);
    if (!isPart) {
      if (existing)
        this.reportError(context.file, syntax.name, 'duplicateName', { name: syntax.name.text });
      table.set(definition.name, [...namesakes, definition]);
      if (!isLibrary && !isLocal) this.userTypes.push(definition);
    }
    for (const modifier of syntax.modifiers) definition.modifiers.add(modifier);
    const localTypes = isLocal ? [definition, ...(context.localTypes ?? [])] : context.localTypes;
    const innerContext = Object.assign({}, context, { enclosingType: definition, localTypes });
    definition.declarations.push({ syntax, context: innerContext });
    const members = syntax.deferred ? [] : syntax.members;
    const hasExtensions =
      syntax.deferred?.hasExtensions ||
      members.some(
        (member) => member.kind === 'method' && member.parameters[0]?.isExtensionReceiver,
      );
    if (hasExtensions && !namespace.extensionClasses.includes(definition))
      namespace.extensionClasses.push(definition);
    for (const member of members)
      if (member.kind === 'type') this.declareType(member, innerContext);
    return definition;
  }

  private declareNamespace(syntax: NamespaceSyntax, outerContext: DeclarationContext): void {
    const importScope = syntax.path.reduce<ImportScope>(
      (parent, name, index) => ({
        namespace: parent.namespace.declareNamespace(name),
        parent,
        imports: index === syntax.path.length - 1 ? syntax.imports : [],
      }),
      outerContext.importScope,
    );
    const context = { ...outerContext, importScope };
    if (!context.isLibrary) this.userImportContexts.push(context);
    for (const type of syntax.types) this.declareType(type, context);
    for (const namespace of syntax.namespaces) this.declareNamespace(namespace, context);
  }

  private requireRoleDefinition(role: TypeRole, typeParameterCount: number): TypeDefinition {
    const definition = this.findRoleDefinition(role, typeParameterCount);
    if (!definition)
      throw new Error(`The prelude has no ${role} with ${typeParameterCount} type parameters`);
    return definition;
  }
}
