import type { Compilation } from '../Compilation';
import { getAccessibility } from '../symbols/memberLookup';
import type { FieldSymbol, MemberBase, MethodSymbol, ParameterSymbol } from '../symbols/members';
import { getExplicitName, getExternalName } from '../symbols/members';
import type { DeclarationContext, MemberTable, TypeDefinition } from '../symbols/TypeDefinition';
import type { Type } from '../symbols/types';
import { createTypeParameter, ERROR_TYPE, hasRole, VOID_TYPE } from '../symbols/types';
import type {
  AccessorSyntax,
  DeclarationHead,
  FieldSyntax,
  MemberSyntax,
  MethodSyntax,
  ParameterSyntax,
  PropertySyntax,
} from '../syntaxTree';
import { CONSTRUCTOR_NAME } from '../syntaxTree';
import { declareConstraints } from './declareSupertypes';
import { TypeResolver } from './TypeResolver';

/** The context of a member always has an enclosing type. */
function createMemberBase(head: DeclarationHead, context: DeclarationContext): MemberBase {
  const owner = context.enclosingType as TypeDefinition;
  const isPublicByDefault =
    owner.category === 'interface' || owner.category === 'enum' || owner.category === 'delegate';
  return {
    name: head.name.text,
    owner,
    head,
    context,
    accessibility: getAccessibility(head.modifiers, isPublicByDefault ? 'public' : 'private'),
    isStatic: head.modifiers.has('static') || head.modifiers.has('const'),
  };
}

function createParameters(
  resolver: TypeResolver,
  parameters: ParameterSyntax[],
): ParameterSymbol[] {
  return parameters.map(({ name, type, mode, isVariadic, defaultValue }) => ({
    name,
    type: type ? resolver.resolveType(type) : ERROR_TYPE,
    mode: mode ?? 'value',
    isVariadic: !!isVariadic,
    defaultValue: defaultValue ?? null,
  }));
}

/** Also creates the symbol of a local function. */
export function createMethodSymbol(
  compilation: Compilation,
  syntax: MethodSyntax,
  outerContext: DeclarationContext,
): MethodSymbol {
  const typeParameters = syntax.typeParameters.map(({ name }) =>
    createTypeParameter(name.text, null),
  );
  const context =
    typeParameters.length > 0
      ? {
          ...outerContext,
          methodTypeParameters: [...typeParameters, ...outerContext.methodTypeParameters],
        }
      : outerContext;
  const resolver = new TypeResolver(compilation, context);
  declareConstraints(resolver, typeParameters, syntax.typeParameters);
  const base = createMemberBase(syntax, context);
  const { modifiers, explicitInterface } = syntax;
  const isInterfaceSlot =
    base.owner.category === 'interface' &&
    !base.isStatic &&
    !explicitInterface &&
    base.accessibility !== 'private';
  const isAbstract = modifiers.has('abstract') || (isInterfaceSlot && !syntax.body);
  return {
    kind: 'method',
    ...base,
    syntax,
    typeParameters,
    isAbstract,
    parameters: createParameters(resolver, syntax.parameters),
    returnType: syntax.returnType ? resolver.resolveReturnType(syntax.returnType) : VOID_TYPE,
    isVirtual:
      isAbstract || isInterfaceSlot || modifiers.has('virtual') || modifiers.has('override'),
    explicitInterface: explicitInterface ? resolver.resolveType(explicitInterface) : null,
  };
}

function createFieldSymbol(
  syntax: FieldSyntax | PropertySyntax,
  type: Type,
  context: DeclarationContext,
): FieldSymbol {
  const { modifiers, initializer } = syntax;
  const isExternal = context.isLibrary && modifiers.has('extern');
  return {
    kind: 'field',
    ...createMemberBase(syntax, context),
    type,
    initializer,
    isReadOnly: modifiers.has('readonly') || modifiers.has('const'),
    // A decimal is an object, so its constant is a static field that is initialized once.
    isConstant: modifiers.has('const') && !hasRole(type, 'decimal'),
    member: isExternal ? { externalName: getExternalName(syntax) } : {},
  };
}

function createAccessorSyntax(
  property: PropertySyntax,
  accessor: AccessorSyntax,
  isGetter: boolean,
): MethodSyntax {
  const inherited = [...property.modifiers].filter(
    (modifier) =>
      modifier !== 'public' || getAccessibility(accessor.modifiers, 'public') === 'public',
  );
  const { start, end } = accessor;
  const valueParameter = { name: { start, end: start, text: 'value' }, type: property.type };
  return {
    kind: 'method',
    start,
    end,
    attributes: property.attributes,
    typeParameters: [],
    body: accessor.body,
    isIterator: accessor.isIterator,
    name: { ...property.name, text: `${isGetter ? 'get' : 'set'} ${property.name.text}` },
    modifiers: new Set([...inherited, ...accessor.modifiers]),
    explicitInterface: property.explicitInterface,
    returnType: isGetter ? property.type : null,
    parameters: isGetter ? property.parameters : [...property.parameters, valueParameter],
  };
}

function addMethod(members: MemberTable, method: MethodSymbol): void {
  members.add(method, method.explicitInterface ? getExplicitName(method.name) : method.name);
}

function declareProperty(
  compilation: Compilation,
  syntax: PropertySyntax,
  context: DeclarationContext,
  members: MemberTable,
): void {
  const resolver = new TypeResolver(compilation, context);
  const type = resolver.resolveType(syntax.type);
  const [getter, setter] = [syntax.getter, syntax.setter].map(
    (accessor, index) =>
      accessor &&
      createMethodSymbol(compilation, createAccessorSyntax(syntax, accessor, index === 0), context),
  );
  const isAutomatic =
    !!getter &&
    !getter.isAbstract &&
    !getter.syntax.body &&
    !setter?.syntax.body &&
    syntax.parameters.length === 0;
  const backingField = isAutomatic ? createFieldSymbol(syntax, type, context) : null;
  if (backingField) members.fields.push(backingField);
  for (const accessor of [getter, setter]) {
    if (accessor && backingField) accessor.backingField = backingField;
    if (accessor) addMethod(members, accessor);
  }
  const parameters = createParameters(resolver, syntax.parameters);
  const property = {
    kind: 'property' as const,
    ...createMemberBase(syntax, context),
    syntax,
    type,
    parameters,
    getter,
    setter,
    backingField,
  };
  members.add(property, syntax.explicitInterface ? getExplicitName(property.name) : property.name);
}

function declareMember(
  compilation: Compilation,
  syntax: MemberSyntax,
  context: DeclarationContext,
  members: MemberTable,
): void {
  if (syntax.kind === 'method')
    addMethod(members, createMethodSymbol(compilation, syntax, context));
  if (syntax.kind === 'property') declareProperty(compilation, syntax, context, members);
  if (syntax.kind === 'field') {
    const type = syntax.type
      ? new TypeResolver(compilation, context).resolveType(syntax.type)
      : (context.enclosingType as TypeDefinition).selfType;
    const field = createFieldSymbol(syntax, type, context);
    members.add(field);
    members.fields.push(field);
  }
}

function needsDefaultConstructor(definition: TypeDefinition, members: MemberTable): boolean {
  const constructors = members.byName.get(CONSTRUCTOR_NAME) ?? [];
  if (definition.category === 'struct')
    return !constructors.some(
      (member) => member.kind === 'method' && member.parameters.length === 0,
    );
  return (
    definition.category === 'class' &&
    !definition.modifiers.has('static') &&
    constructors.length === 0
  );
}

export function declareMembers(
  compilation: Compilation,
  definition: TypeDefinition,
  members: MemberTable,
): void {
  // Loading the supertypes also declares the constraints that the members' types depend on.
  void definition.supertypes;
  for (const { syntax, context } of definition.declarations) {
    for (const member of syntax.members) declareMember(compilation, member, context, members);
  }
  for (const member of compilation.dialect.synthesizeMembers(compilation, definition))
    declareMember(compilation, member, definition.context, members);
  if (!needsDefaultConstructor(definition, members)) return;
  const { start, end } = definition.syntax.name;
  const constructor: MethodSyntax = {
    kind: 'method',
    start,
    end,
    name: { start, end, text: CONSTRUCTOR_NAME },
    modifiers: new Set(['public', 'implicit']),
    attributes: [],
    returnType: null,
    typeParameters: [],
    parameters: [],
    body: [],
  };
  declareMember(compilation, constructor, definition.context, members);
}
