import type { CompletionList, SourcePosition, SymbolDescription } from '../../languageFrontEnd';
import type { Binder } from '../binding/Binder';
import { listExtensionClasses, listStaticImports } from '../binding/memberAccess';
import type { Operand } from '../binding/operands';
import { findOperandType } from '../binding/operands';
import type { Compilation } from '../Compilation';
import { TypeResolver } from '../declarations/TypeResolver';
import type { BodyBinder } from '../generation/BodyBinder';
import { isMemberAccessible, isTypeAccessible, listMemberOwners } from '../symbols/memberLookup';
import type { MemberReference, MemberSymbol } from '../symbols/members';
import type {
  DeclarationContext,
  ImportScope,
  Namespace,
  TypeDefinition,
} from '../symbols/TypeDefinition';
import { findSupertype, getBaseType, isSubtype } from '../symbols/typeRelations';
import type { Type } from '../symbols/types';
import { NO_SUBSTITUTION } from '../symbols/types';
import { describeLocal, describeMember, describeType, isNameable } from './describeSymbols';
import { containsOffset } from './bindAtPosition';

type Items = CompletionList['items'];

function listMembers(
  compilation: Compilation,
  context: DeclarationContext,
  type: Type,
  isIncluded: (member: MemberSymbol) => boolean,
): MemberReference[] {
  return listMemberOwners(compilation, type).flatMap((owner) =>
    owner.definition.members.all
      .filter(
        (member) =>
          isNameable(member) &&
          isIncluded(member) &&
          isMemberAccessible(context, member) &&
          !('explicitInterface' in member.head && member.head.explicitInterface),
      )
      .map((member) => ({ member, owner })),
  );
}

function describeTypes(
  compilation: Compilation,
  context: DeclarationContext,
  table: Map<string, TypeDefinition[]>,
): Items {
  return [...table.values()]
    .flat()
    .filter((definition) => isTypeAccessible(context, definition))
    .map((definition) => describeType(compilation, definition));
}

function describeNamespaces({ namespaces }: Namespace): Items {
  return [...namespaces.keys()].map((name) => ({ name, kind: 'namespace', signature: name }));
}

function listExtensions(binder: Binder, receiverType: Type): MemberReference[] {
  const { compilation } = binder;
  const accepts = (type: Type) =>
    type.kind === 'parameter' ||
    isSubtype(compilation, receiverType, type) ||
    (type.isOpen &&
      (type.kind === 'named'
        ? !!findSupertype(compilation, receiverType, type.definition)
        : receiverType.kind === 'array'));
  const isApplicable = (member: MemberSymbol) =>
    member.kind === 'method' &&
    !!member.syntax.parameters[0]?.isExtensionReceiver &&
    accepts(member.parameters[0].type);
  return listExtensionClasses(binder).flatMap(({ selfType }) =>
    listMembers(compilation, binder.context, selfType, isApplicable),
  );
}

/** Lists what can follow `target.`. */
export function listMemberCompletions(
  bodies: BodyBinder,
  context: DeclarationContext,
  target: Operand,
): Items {
  const { compilation } = bodies;
  const describe = (reference: MemberReference) => describeMember(compilation, reference);
  if (target.kind === 'namespace')
    return [...describeNamespaces(target), ...describeTypes(compilation, context, target.types)];
  if (target.kind === 'type') {
    const nested =
      target.type.kind === 'named'
        ? describeTypes(compilation, context, target.type.definition.nestedTypes)
        : [];
    const isOwnStatic = (member: MemberSymbol) =>
      member.isStatic &&
      member.owner.role !== 'object' &&
      !(
        member.owner.isAbstract &&
        target.type.kind === 'named' &&
        target.type.definition.category === 'enum'
      );
    return [
      ...listMembers(compilation, context, target.type, isOwnStatic).map(describe),
      ...nested,
    ];
  }
  const type = findOperandType(target);
  if (!type || type.kind === 'error') return [];
  const binder = bodies.createBinder(bodies.dryGenerator, context, NO_SUBSTITUTION);
  const isOwnType =
    (target.kind === 'value' && !!target.isThis) || type === context.enclosingType?.selfType;
  return [
    ...listMembers(
      compilation,
      context,
      type,
      (member) => !member.isStatic && (member.accessibility !== 'protected' || isOwnType),
    ),
    ...listExtensions(binder, type),
  ].map(describe);
}

function listVisibleTypes(compilation: Compilation, context: DeclarationContext): Items {
  const items: Items = [];
  for (let type = context.enclosingType; type; type = type.outer)
    items.push(...describeTypes(compilation, context, type.nestedTypes));
  for (let scope: ImportScope | null = context.importScope; scope; scope = scope.parent) {
    const namespaces = [
      scope.namespace,
      ...new TypeResolver(compilation, context).getImports(scope).namespaces,
    ];
    items.push(
      ...namespaces.flatMap(({ types }) => describeTypes(compilation, context, types)),
      ...describeNamespaces(scope.namespace),
    );
  }
  return [
    ...items,
    ...compilation.dialect.keywords.map((name): SymbolDescription => ({
      name,
      kind: 'keyword',
      signature: name,
    })),
  ];
}

/** Lists what a simple name can be. Outside a body, `binder` is null. */
export function listScopeCompletions(
  compilation: Compilation,
  context: DeclarationContext,
  binder: Binder | null,
): Items {
  if (!binder) return listVisibleTypes(compilation, context);
  const members = listStaticImports(binder).flatMap((source) =>
    listMembers(compilation, context, source, (member) => member.isStatic),
  );
  let hasInstance = !!binder.environment.thisValue;
  for (let type = context.enclosingType; type; type = type.outer) {
    members.push(
      ...listMembers(
        compilation,
        context,
        type.selfType,
        (member) => member.isStatic || hasInstance,
      ),
    );
    hasInstance &&= type.modifiers.has('inner');
  }
  const locals = [...binder.scope.listVisible().values()].filter(
    ({ name }) => !name.text.startsWith('.'),
  );
  return [
    ...locals.map((local) => describeLocal(compilation, local)),
    ...members.map((member) => describeMember(compilation, member)),
    ...listVisibleTypes(compilation, context),
  ];
}

/** Lists what can start a member at `position`. `linePrefix` is the line up to the word being typed. */
export function listDeclarationCompletions(
  compilation: Compilation,
  { path, offset }: SourcePosition,
  linePrefix: string,
): Items {
  const declarations = compilation.userTypes
    .flatMap(({ declarations: parts }) => parts)
    .filter(({ syntax, context }) => context.file.path === path && containsOffset(syntax, offset));
  const innermost = declarations[declarations.length - 1];
  if (!innermost?.context.enclosingType || /\/[/*]|^\s*\*/.test(linePrefix)) return [];
  const { context, syntax } = innermost;
  const { selfType, members } = innermost.context.enclosingType;
  const [, overridePrefix] = /\b(override\s+(?:\w+\s+)?)$/.exec(linePrefix) ?? [];
  if (!overridePrefix)
    return syntax.members.some((member) => containsOffset(member, offset))
      ? []
      : listVisibleTypes(compilation, context);

  const baseType = getBaseType(selfType);
  const isOverridable = (member: MemberSymbol) =>
    member.kind === 'method' && member.isVirtual && !members.byName.has(member.name);
  const hasReturnType = overridePrefix.trim() !== 'override';
  return (baseType ? listMembers(compilation, context, baseType, isOverridable) : []).map(
    (reference) => {
      const description = describeMember(compilation, reference);
      return {
        ...description,
        insertText: description.signature.slice(
          hasReturnType ? description.signature.indexOf(` ${description.name}`) + 1 : 0,
        ),
      };
    },
  );
}

/** Keeps the first item of each name, so that overloads appear once. */
export function removeNamesakes(items: Items): Items {
  const names = new Set<string>();
  return items.filter(({ name }) => !names.has(name) && names.add(name));
}
