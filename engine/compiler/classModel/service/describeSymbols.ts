import type { ApiReferenceSection, SymbolDescription } from '../../languageFrontEnd';
import type { LocalSymbol } from '../binding/operands';
import type { Compilation } from '../Compilation';
import { formatMember, getDisplayName } from '../symbols/formatSymbols';
import type { MemberReference, MemberSymbol } from '../symbols/members';
import { findAttributeText } from '../symbols/members';
import type { DeclarationContext, TypeDefinition } from '../symbols/TypeDefinition';
import type { DeclarationHead } from '../syntaxTree';
import { CONSTRUCTOR_NAME } from '../syntaxTree';

const DOCUMENTATION_COMMENT = /((?:\/\/\/.*\s*)+|\/\*\*(?:(?!\*\/)[^])*\*\/\s*)$/;
const MAX_DOCUMENTATION_LENGTH = 1000;

/** Returns the text of the `///` or block comment before a declaration, without its tags. */
function findDocumentation(
  { file, isLibrary }: DeclarationContext,
  { start }: DeclarationHead,
): string | undefined {
  const comment = isLibrary
    ? undefined
    : DOCUMENTATION_COMMENT.exec(
        file.source.slice(Math.max(0, start - MAX_DOCUMENTATION_LENGTH), start).trimEnd(),
      )?.[1];
  return comment
    ?.replace(/<[^>]*>|^\s*(\/\/\/|\/\*\*|\*(?!\/))|\*\/\s*$/gm, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Accessors, operators, indexers and constructors have names that code cannot write. */
export function isNameable({ name }: MemberSymbol): boolean {
  return !/[ .[]/.test(name);
}

export function describeMember(
  { dialect }: Compilation,
  reference: MemberReference,
): SymbolDescription {
  const { member } = reference;
  return {
    name: getDisplayName(member),
    kind: member.kind === 'field' && member.isConstant ? 'constant' : member.kind,
    signature: formatMember(dialect, reference),
    catalogKey: member.context.isLibrary
      ? (findAttributeText(member.head, 'Catalog') ?? findAttributeText(member.head, 'Event'))
      : undefined,
    documentation: findDocumentation(member.context, member.head),
  };
}

export function describeType(
  compilation: Compilation,
  definition: TypeDefinition,
): SymbolDescription {
  const { name, category, selfType, context, syntax } = definition;
  return {
    name,
    kind: 'type',
    signature: `${category} ${compilation.formatType(selfType)}`,
    documentation: findDocumentation(context, syntax),
  };
}

export function describeLocal(compilation: Compilation, local: LocalSymbol): SymbolDescription {
  if (local.kind === 'function')
    return describeMember(compilation, { member: local.method, owner: local.owner });
  return {
    name: local.name.text,
    kind: 'variable',
    signature: `${compilation.formatType(local.value.type)} ${local.name.text}`,
  };
}

/** Lists the public types of the namespace that has `Script`. */
export function describeGameplayApi(compilation: Compilation): ApiReferenceSection[] {
  const definitions = [...compilation.getRole('script').definition.namespace.types.values()]
    .flat()
    .filter(({ modifiers }) => modifiers.has('public'));
  const isListed = (member: MemberSymbol) =>
    (isNameable(member) ||
      (member.name === CONSTRUCTOR_NAME && !member.head.modifiers.has('implicit'))) &&
    (member.accessibility === 'public' || member.accessibility === 'protected');
  return definitions
    .map(({ name, members, selfType }) => ({
      typeName: name,
      members: members.all
        .filter(isListed)
        .map((member) => describeMember(compilation, { member, owner: selfType })),
    }))
    .filter(({ members }) => members.length > 0);
}
