import type { Dialect } from '../dialect';
import { CONSTRUCTOR_NAME } from '../syntaxTree';
import type { MemberReference, MemberSymbol, MethodSymbol, PropertySymbol } from './members';
import type { NamedType, Type } from './types';
import { getSubstitution, hasRole, substituteType } from './types';

const RANK_SUFFIXES = new Map([
  ['array2', '[,]'],
  ['array3', '[,,]'],
  ['array4', '[,,,]'],
  ['nullable', '?'],
]);

function formatTypeArguments(
  dialect: Dialect,
  typeArguments: readonly Type[],
  kinds: NamedType['argumentKinds'] = null,
): string {
  const texts = typeArguments.map((type, index) => {
    const kind = kinds?.[index] ?? 'exact';
    if (kind === 'extends' && hasRole(type, 'object')) return '?';
    return (kind === 'exact' ? '' : `? ${kind} `) + formatType(dialect, type);
  });
  return texts.length > 0 ? `<${texts.join(', ')}>` : '';
}

/** Writes `type` as a programmer would. */
export function formatType(dialect: Dialect, type: Type): string {
  if (type.kind === 'parameter') return type.name;
  if (type.kind === 'array') return `${formatType(dialect, type.element)}[]`;
  if (type.kind !== 'named') return type.kind === 'error' ? '?' : type.kind;
  const { definition, typeArguments, tupleNames } = type;
  const suffix = RANK_SUFFIXES.get(definition.role ?? '');
  if (suffix) return formatType(dialect, typeArguments[0]) + suffix;
  if (definition.role === 'tuple') {
    return `(${typeArguments.map((element, index) => `${formatType(dialect, element)} ${tupleNames?.[index] ?? ''}`.trim()).join(', ')})`;
  }
  const keyword = [...dialect.rolesByKeyword].find(([, role]) => role === definition.role)?.[0];
  const ownArguments = typeArguments.slice(
    typeArguments.length - definition.ownTypeParameters.length,
  );
  return (
    keyword ?? definition.name + formatTypeArguments(dialect, ownArguments, type.argumentKinds)
  );
}

/** The name without what marks a constructor or an accessor. */
export function getDisplayName(member: MemberSymbol): string {
  return member.name === CONSTRUCTOR_NAME ? member.owner.name : member.name.replace(/^[gs]et /, '');
}

export function formatParameters(
  dialect: Dialect,
  { member, owner }: MemberReference<MethodSymbol | PropertySymbol>,
): string[] {
  return member.parameters.map(({ name, type, mode, isVariadic, defaultValue }) => {
    if (isVariadic && dialect.variadicSuffix && type.kind === 'array')
      return `${formatType(dialect, substituteType(type.element, getSubstitution(owner)))}${dialect.variadicSuffix} ${name.text}`;
    const prefix = isVariadic ? 'params ' : mode === 'value' ? '' : `${mode} `;
    const suffix = defaultValue
      ? ` = ${member.context.file.source.slice(defaultValue.start, defaultValue.end)}`
      : '';
    return `${prefix}${formatType(dialect, substituteType(type, getSubstitution(owner)))} ${name.text}${suffix}`;
  });
}

export function formatMember(dialect: Dialect, { member, owner }: MemberReference): string {
  const type = formatType(
    dialect,
    substituteType(
      member.kind === 'method' ? member.returnType : member.type,
      getSubstitution(owner),
    ),
  );
  if (member.kind === 'field') return `${type} ${member.name}`;
  if (member.kind === 'property') {
    return `${type} ${member.name} {${member.getter ? ' get;' : ''}${member.setter?.accessibility === member.accessibility ? ' set;' : ''} }`;
  }
  const head =
    member.name === CONSTRUCTOR_NAME
      ? member.owner.name
      : `${type} ${member.name}${formatTypeArguments(dialect, member.typeParameters)}`;
  return `${head}(${formatParameters(dialect, { member, owner }).join(', ')})`;
}
