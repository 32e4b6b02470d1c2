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

/** Returns a `tsvector` literal. It depends on no database extension, dictionary or locale. */
export function buildSearchVector(listing: { title: string; description: string }): string {
  const terms = splitTerms(`${listing.title} ${listing.description}`);
  const termsWithoutArticle = terms.map((term) => term.replace(ARABIC_ARTICLE_PATTERN, ''));
  return [...new Set([...terms, ...termsWithoutArticle])].join(' ');
}

/** Returns a `tsquery` literal that requires each word of `query` as a prefix, or '' for no words. */
export function buildSearchQuery(query: string): string {
  return splitTerms(query)
    .slice(0, MAX_QUERY_TERM_COUNT)
    .map((term) => `${term.replace(ARABIC_ARTICLE_PATTERN, '')}:*`)
    .join(' & ');
}
