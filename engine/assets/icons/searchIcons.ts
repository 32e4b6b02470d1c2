export interface SearchableIcon {
  name: string;
  tags: readonly string[];
}

function rankWord({ name, tags }: SearchableIcon, word: string): number {
  if (name === word) return 0;
  if (name.startsWith(word)) return 1;
  if (name.includes(`-${word}`)) return 2;
  if (tags.some((tag) => tag.startsWith(word))) return 3;
  return name.includes(word) ? 4 : Infinity;
}

/** Returns the icons that match every word of `query`, with matches of the name before tags. */
export function searchIcons<Icon extends SearchableIcon>(
  icons: readonly Icon[],
  query: string,
): readonly Icon[] {
  const words = query
    .toLowerCase()
    .split(/[\s-]+/)
    .filter(Boolean);
  if (words.length === 0) return icons;
  return icons
    .map((icon) => ({ icon, rank: words.reduce((sum, word) => sum + rankWord(icon, word), 0) }))
    .filter(({ rank }) => rank < Infinity)
    .sort(
      (first, second) =>
        first.rank - second.rank || first.icon.name.length - second.icon.name.length,
    )
    .map(({ icon }) => icon);
}
