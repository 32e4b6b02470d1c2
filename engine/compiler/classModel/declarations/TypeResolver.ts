import type { MessageParameters } from '../../../i18n/messages';
import type { DiagnosticCode } from '../../diagnostics/DiagnosticList';
import type { Span } from '../../diagnostics/SourceFile';
import type { Binder } from '../binding/Binder';
import type { Compilation } from '../Compilation';
import type { TypeRole } from '../dialect';
import { isTypeAccessible } from '../symbols/memberLookup';
import type {
  DeclarationContext,
  ImportScope,
  Namespace,
  ResolvedImports,
  TypeDefinition,
} from '../symbols/TypeDefinition';
import { listClassChain } from '../symbols/typeRelations';
import type { NamedType, Type } from '../symbols/types';
import {
  constructType,
  ERROR_TYPE,
  getArrayType,
  hasRole,
  isValueType,
  VOID_TYPE,
} from '../symbols/types';
import type { Identifier, NamedTypeSyntax, TypeSyntax } from '../syntaxTree';

export function isImplicitType(syntax: TypeSyntax): boolean {
  return syntax.kind === 'name' && syntax.name.text === 'var' && !syntax.qualifier;
}

function getQualifiedName(syntax: NamedTypeSyntax): string[] {
  return [...(syntax.qualifier ? getQualifiedName(syntax.qualifier) : []), syntax.name.text];
}

/** Resolves the names of types and namespaces in one context. */
export class TypeResolver {
  /** Inside a body, `binder` receives the errors. */
  constructor(
    private readonly compilation: Compilation,
    private readonly context: DeclarationContext,
    private readonly binder: Binder | null = null,
  ) {}

  /** Refuses `void`, which only `resolveReturnType` allows. */
  resolveType(syntax: TypeSyntax): Type {
    const type = this.resolveReturnType(syntax);
    return type.kind === 'void' ? this.fail(syntax, 'misplacedKeyword', { keyword: 'void' }) : type;
  }

  resolveReturnType(syntax: TypeSyntax): Type {
    switch (syntax.kind) {
      case 'name': {
        const result = this.resolveName(syntax);
        return result.kind === 'namespace'
          ? this.fail(syntax, 'unknownType', { name: syntax.name.text })
          : result;
      }
      case 'array':
        return this.createArrayType(this.resolveType(syntax.element), syntax.rank, syntax);
      case 'resolved':
        return syntax.type;
      case 'nullable': {
        const element = this.resolveType(syntax.element);
        return isValueType(element) && !hasRole(element, 'nullable')
          ? this.compilation.constructRole('nullable', [element])
          : element;
      }
      case 'tuple':
        return this.createTupleType(
          syntax.elements.map(({ type }) => this.resolveType(type)),
          syntax.elements.map(({ name }) => name),
          syntax,
        );
    }
  }

  createArrayType(element: Type, rank: number, span: Span): Type {
    if (rank === 1) return getArrayType(element);
    const definition = this.compilation.findRoleDefinition(`array${rank}` as TypeRole, 1);
    return definition
      ? constructType(definition, [element])
      : this.fail(span, 'unsupportedConstruct', { construct: `[${','.repeat(rank - 1)}]` });
  }

  createTupleType(elements: readonly Type[], names: (string | null)[], span: Span): Type {
    const definition = this.compilation.findRoleDefinition('tuple', elements.length);
    return definition
      ? constructType(definition, elements, names)
      : this.fail(span, 'unsupportedConstruct', { construct: `ValueTuple\`${elements.length}` });
  }

  /** Looks `name` up from the innermost scope outwards, without reporting a failure. */
  findSimpleName(name: Identifier, typeArguments: readonly Type[]): Type | Namespace | undefined {
    const { compilation, context } = this;
    const role = compilation.dialect.rolesByKeyword.get(name.text);
    if (role) return compilation.getRole(role);
    const isNamed = (parameter: { name: string }) =>
      parameter.name === name.text && typeArguments.length === 0;
    const methodParameter = context.methodTypeParameters.find(isNamed);
    if (methodParameter) return methodParameter;
    const declaredType = context.isBaseList ? context.enclosingType : null;
    for (let type = context.enclosingType; type; type = type.outer) {
      const outer = type;
      const localType = context.localTypes?.find(
        (definition) => definition.outer === outer && definition.name === name.text,
      );
      const found = localType
        ? this.selectType([localType], name, localType.typeParameters, typeArguments)
        : (type.ownTypeParameters.find(isNamed) ??
          (type === declaredType
            ? undefined
            : this.findNestedType(type.selfType, name, typeArguments)));
      if (found) return found;
    }
    for (let scope: ImportScope | null = context.importScope; scope; scope = scope.parent) {
      const found =
        this.findInNamespace(scope.namespace, name, typeArguments) ??
        this.findImported(scope, name, typeArguments);
      if (found) return found;
    }
    return declaredType
      ? this.findNestedType(declaredType.selfType, name, typeArguments)
      : undefined;
  }

  findInNamespace(
    namespace: Namespace,
    name: Identifier,
    typeArguments: readonly Type[],
  ): Type | Namespace | undefined {
    return (
      this.selectType(namespace.types.get(name.text), name, [], typeArguments) ??
      (typeArguments.length === 0 ? namespace.namespaces.get(name.text) : undefined)
    );
  }

  findNestedType(
    outer: NamedType,
    name: Identifier,
    typeArguments: readonly Type[],
  ): Type | undefined {
    for (const owner of this.listNestedTypeOwners(outer)) {
      const found = this.selectType(
        owner.definition.nestedTypes.get(name.text),
        name,
        owner.typeArguments,
        typeArguments,
      );
      if (found) return found;
    }
    return undefined;
  }

  getImports(scope: ImportScope): ResolvedImports {
    if (scope.resolved) return scope.resolved;
    const { compilation } = this;
    // The imports of one scope do not see each other, so they are resolved while it has none.
    scope.resolved = { namespaces: [], memberSources: [], aliases: new Map() };
    const implicitNames = scope.parent ? [] : compilation.dialect.implicitImports;
    const resolved: ResolvedImports = {
      namespaces: implicitNames.flatMap((name) => compilation.findNamespace(name.split('.')) ?? []),
      memberSources: [],
      aliases: new Map(),
    };
    const resolver = new TypeResolver(compilation, {
      ...this.context,
      importScope: scope,
      enclosingType: null,
      methodTypeParameters: [],
    });
    for (const { kind, target, alias } of scope.imports) {
      const path = target.kind === 'name' ? getQualifiedName(target) : [];
      const isUnknownLibraryNamespace =
        (kind === 'namespace' || alias === path[path.length - 1]) &&
        path[0] === compilation.dialect.libraryNamespace &&
        !compilation.findNamespace(path) &&
        !path.some(
          (_name, index) =>
            compilation.findDefinitions(path.slice(0, index + 1).join('.')).length > 0,
        );
      if (isUnknownLibraryNamespace && !compilation.observer.visitQualifiedName) continue;
      const result =
        target.kind === 'name' ? resolver.resolveName(target) : resolver.resolveType(target);
      if (alias) resolved.aliases.set(alias, result);
      else if (kind === 'namespace' && result.kind === 'namespace')
        resolved.namespaces.push(result);
      else if (kind === 'members' && result.kind === 'named') resolved.memberSources.push(result);
      else if (result.kind !== 'error')
        resolver.fail(target, 'unknownName', { name: path.join('.') });
    }
    return (scope.resolved = resolved);
  }

  /** Supertypes may still be loading, so this does not use the cache of `listNamedSupertypes`. */
  private listNestedTypeOwners(type: NamedType): NamedType[] {
    const chain = listClassChain(type);
    if (!this.compilation.dialect.hasErasedGenerics) return chain;
    const owners = new Set(chain);
    for (const { definition } of owners)
      for (const inherited of definition.supertypes.interfaces) owners.add(inherited);
    return [...owners];
  }

  /** An omitted argument of a raw type, like an unbounded wildcard, is the bound of its parameter. */
  private completeErasedArguments(
    definition: TypeDefinition,
    typeArguments: readonly Type[],
  ): Type[] {
    const { compilation } = this;
    return definition.ownTypeParameters.map((parameter, index) => {
      const argument = typeArguments[index] ?? compilation.getRole('object');
      const isBounded = definition.syntax.typeParameters[index].constraints.some(
        (constraint) => typeof constraint !== 'string',
      );
      if (!isBounded || !hasRole(argument, 'object')) return argument;
      void definition.supertypes;
      const [bound] = parameter.bounds;
      return bound?.kind === 'named' ? compilation.eraseType(bound) : argument;
    });
  }

  private findImported(
    scope: ImportScope,
    name: Identifier,
    typeArguments: readonly Type[],
  ): Type | Namespace | undefined {
    const { aliases, namespaces, memberSources } = this.getImports(scope);
    const alias = aliases.get(name.text);
    if (alias?.kind === 'named' && this.compilation.dialect.hasErasedGenerics)
      return this.selectType([alias.definition], name, alias.typeArguments, typeArguments);
    const definitions = namespaces
      .flatMap((namespace) => namespace.types.get(name.text) ?? [])
      .sort((first, second) => Number(first.isLibrary) - Number(second.isLibrary));
    return (
      alias ??
      this.selectType(definitions, name, [], typeArguments) ??
      memberSources.map((source) => this.findNestedType(source, name, typeArguments)).find(Boolean)
    );
  }

  private selectType(
    definitions: TypeDefinition[] | undefined,
    name: Identifier,
    outerArguments: readonly Type[],
    typeArguments: readonly Type[],
  ): Type | undefined {
    const { hasErasedGenerics } = this.compilation.dialect;
    const definition = definitions?.find(
      (candidate) =>
        (candidate.ownTypeParameters.length === typeArguments.length ||
          (hasErasedGenerics && typeArguments.length === 0)) &&
        isTypeAccessible(this.context, candidate),
    );
    if (!definition) return undefined;
    this.compilation.observer.visitReference?.(this.context, name, definition);
    const outerCount = definition.typeParameters.length - definition.ownTypeParameters.length;
    return constructType(definition, [
      ...outerArguments.slice(0, outerCount),
      ...(hasErasedGenerics
        ? this.completeErasedArguments(definition, typeArguments)
        : typeArguments),
    ]);
  }

  private resolveName({
    qualifier,
    name,
    typeArguments: argumentSyntax,
    argumentKinds,
  }: NamedTypeSyntax): Type | Namespace {
    const { observer } = this.compilation;
    if (name.text === 'void') return VOID_TYPE;
    const typeArguments = argumentSyntax.map((argument) => this.resolveType(argument));
    const container = qualifier && this.resolveName(qualifier);
    let found: Type | Namespace | undefined;
    if (!container) {
      observer.visitSimpleName?.(this.context, name, this.binder);
      found = this.findSimpleName(name, typeArguments);
    } else if (container.kind === 'namespace') {
      observer.visitQualifiedName?.(this.context, name, container);
      found = this.findInNamespace(container, name, typeArguments);
    } else if (container.kind === 'named') {
      observer.visitQualifiedName?.(this.context, name, { kind: 'type', type: container });
      found = this.findNestedType(container, name, typeArguments);
    } else if (container.kind === 'error') return container;
    const keepsKinds =
      this.compilation.dialect.isStrict && !this.context.isLibrary && argumentKinds;
    if (
      keepsKinds &&
      found?.kind === 'named' &&
      argumentKinds.length === found.typeArguments.length
    )
      return constructType(found.definition, found.typeArguments, null, argumentKinds);
    return (
      found ??
      this.fail(name, 'unknownType', {
        name:
          name.text + (typeArguments.length > 0 ? `<${','.repeat(typeArguments.length - 1)}>` : ''),
      })
    );
  }

  private fail(span: Span, code: DiagnosticCode, parameters: MessageParameters): Type {
    if (this.binder) this.binder.fail(span, code, parameters);
    else this.compilation.reportError(this.context.file, span, code, parameters);
    return ERROR_TYPE;
  }
}
