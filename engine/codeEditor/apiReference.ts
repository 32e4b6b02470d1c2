import type { ApiReferenceSection, SymbolDescription } from '../compiler/languageFrontEnd';
import { matchesQuery } from '../i18n/matchesQuery';
import type { Language } from '../i18n/messages';
import { getSymbolHelp } from './symbolHelp';

export interface ApiEntry extends SymbolDescription {
  typeName: string;
  help: string;
}

const LEADING_TYPE_NAMES = ['Script', 'Element'];

/** Puts the types that every script uses first. */
export function sortApiSections(sections: readonly ApiReferenceSection[]): ApiReferenceSection[] {
  const leadingSections = LEADING_TYPE_NAMES.flatMap((name) =>
    sections.filter(({ typeName }) => typeName === name),
  );
  return [...new Set([...leadingSections, ...sections])];
}

export function listApiEntries(
  sections: readonly ApiReferenceSection[],
  language: Language,
): ApiEntry[] {
  return sections.flatMap(({ typeName, members }) =>
    members.map((member) => ({ ...member, typeName, help: getSymbolHelp(member, language) })),
  );
}

/** Lists the entries whose name matches, and then those whose help does. */
export function searchApiEntries(entries: readonly ApiEntry[], query: string): ApiEntry[] {
  const nameMatches = entries.filter(({ typeName, name }) =>
    matchesQuery(query, `${typeName}.${name} ${typeName}::${name}`),
  );
  return [...new Set([...nameMatches, ...entries.filter(({ help }) => matchesQuery(query, help))])];
}
