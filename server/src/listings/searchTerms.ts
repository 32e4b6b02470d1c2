import type { Category } from '@glowsmith/engine/store/listingRules';

const MAX_TERM_LENGTH = 40;
const MAX_QUERY_TERM_COUNT = 8;

/** Letters that Unicode decomposition leaves alone, with the spelling that users type instead. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  '\u0629': '\u0647', // Arabic teh marbuta to heh
  '\u0649': '\u064a', // Arabic alef maksura to yeh
  '\u0640': '', // Arabic tatweel
};
const ARABIC_ARTICLE_PATTERN = /^\u0627\u0644(?=..)/;

/** Splits `text` into words without case or accents. A word has only letters and digits. */
function splitTerms(text: string): string[] {
  const foldedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/\P{ASCII}/gu, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
  const words = foldedText.match(/[\p{L}\p{N}]+/gu) ?? [];
  return words.map((word) => [...word].slice(0, MAX_TERM_LENGTH).join(''));
}

function listPrefixes(term: string): string[] {
  return [...term].map((_character, index, characters) => characters.slice(0, index + 1).join(''));
}

/** No word contains `#`, so a category's lexeme matches no text. */
function getCategoryLexeme(category: Category): string {
  return `#${category}`;
}

/**
 * Returns a `tsvector` literal that depends on no database extension, dictionary or locale.
 * It lists every prefix of every word: a GIN index skips through the rows of exact lexemes, but
 * reads every row of a `prefix:*` match.
 */
export function buildSearchVector(listing: {
  title: string;
  description: string;
  category: Category;
}): string {
  const terms = splitTerms(`${listing.title} ${listing.description}`);
  const termsWithoutArticle = terms.map((term) => term.replace(ARABIC_ARTICLE_PATTERN, ''));
  const prefixes = [...new Set([...terms, ...termsWithoutArticle])].flatMap(listPrefixes);
  return [...new Set(prefixes), getCategoryLexeme(listing.category)].join(' ');
}

/** Returns a `tsquery` literal that requires each word of `query`. With no word it matches nothing. */
export function buildSearchQuery(query: string, category: Category | ''): string {
  const lexemes = splitTerms(query)
    .slice(0, MAX_QUERY_TERM_COUNT)
    .map((term) => term.replace(ARABIC_ARTICLE_PATTERN, ''));
  if (lexemes.length > 0 && category) lexemes.push(getCategoryLexeme(category));
  return lexemes.join(' & ');
}
