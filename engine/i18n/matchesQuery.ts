/** Returns the form in which texts are compared for search: no case, accents or Arabic vowel marks. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f\u064b-\u0655]/g, '')
    .toLowerCase();
}

/** Whether `text` contains every word of `query`. An empty query matches everything. */
export function matchesQuery(query: string, text: string): boolean {
  const searchText = normalizeSearchText(text);
  return normalizeSearchText(query)
    .split(/\s+/)
    .every((word) => searchText.includes(word));
}
