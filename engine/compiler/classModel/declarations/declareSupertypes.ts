import type { Compilation } from '../Compilation';
import type { Supertypes, TypeDefinition } from '../symbols/TypeDefinition';
import type { NamedType, Type, TypeParameter } from '../symbols/types';
import { hasCategory, isNumeric } from '../symbols/types';
import type { TypeParameterSyntax } from '../syntaxTree';
import { TypeResolver } from './TypeResolver';

function isBoundedBy(type: Type, parameter: TypeParameter): boolean {
  return (
    type === parameter ||
    (type.kind === 'parameter' && type.bounds.some((bound) => isBoundedBy(bound, parameter)))
  );
}

export function declareConstraints(
  resolver: TypeResolver,
  parameters: readonly TypeParameter[],
  syntax: readonly TypeParameterSyntax[],
): void {
  syntax.forEach(({ constraints }, index) => {
    const parameter = parameters[index];
    for (const constraint of constraints) {
      if (typeof constraint === 'string') {
        parameter.constraints.add(constraint);
        continue;
      }
      const bound = resolver.resolveType(constraint);
      if (!isBoundedBy(bound, parameter)) parameter.bounds.push(bound);
    }
  });
}

/** Walks the supertypes as they are loaded so far, without the cache of `listNamedSupertypes`. */
function inheritsFrom(definition: TypeDefinition, ancestor: TypeDefinition): boolean {
  const visited = new Set([definition]);
  for (const current of visited) {
    if (current === ancestor) return true;
    const { baseType, interfaces } = current.supertypes;
    for (const supertype of baseType ? [baseType, ...interfaces] : interfaces)
      visited.add(supertype.definition);
  }
  return false;
}

function getImplicitBaseType(
  compilation: Compilation,
  definition: TypeDefinition,
): NamedType | null {
  switch (definition.category) {
    case 'interface':
      return null;
    case 'class':
      return definition.role === 'object' ? null : compilation.getRole('object');
    case 'struct':
      return compilation.getRole('valueType');
    case 'delegate':
      return compilation.getRole('delegate');
    case 'enum':
      return compilation.constructRole('enumBase', [definition.selfType]);
  }
}

export function declareSupertypes(
  compilation: Compilation,
  definition: TypeDefinition,
  supertypes: Supertypes,
): void {
  for (const { syntax, context } of definition.declarations) {
    const resolver = new TypeResolver(compilation, { ...context, isBaseList: !context.isLibrary });
    syntax.baseTypes.forEach((baseSyntax, index) => {
      const type = resolver.resolveType(baseSyntax);
      const reportInvalid = () =>
        compilation.reportError(context.file, baseSyntax, 'invalidBaseType', {
          type: compilation.formatType(type),
        });
      if (type.kind === 'error') return;
      if (type.kind !== 'named') reportInvalid();
      else if (definition.category === 'enum') {
        if (isNumeric(type) && /^u?int/.test(type.definition.role ?? ''))
          supertypes.underlyingType = type;
        else reportInvalid();
      } else if (inheritsFrom(type.definition, definition))
        compilation.reportError(context.file, syntax.name, 'circularDefinition', {
          name: definition.name,
        });
      else if (hasCategory(type, 'interface')) supertypes.interfaces.push(type);
      else if (
        index > 0 ||
        definition.category !== 'class' ||
        type.definition.isSealed ||
        (isReservedBase(type) && !definition.isLibrary)
      )
        reportInvalid();
      else supertypes.baseType = type;
    });
  }
  supertypes.baseType ??= getImplicitBaseType(compilation, definition);
  for (const { syntax, context } of definition.declarations) {
    declareConstraints(
      new TypeResolver(compilation, context),
      definition.ownTypeParameters,
      syntax.typeParameters,
    );
  }
}

function isReservedBase({ definition }: NamedType): boolean {
  return definition.role === 'valueType' || definition.role === 'delegate';
}
