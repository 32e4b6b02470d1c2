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

const searchTextsByList = new WeakMap<readonly SearchableIcon[], string[]>();

/** One substring test of an icon's text rules out most icons without visiting their tags. */
function listSearchTexts(icons: readonly SearchableIcon[]): string[] {
  const texts =
    searchTextsByList.get(icons) ?? icons.map(({ name, tags }) => `${name} ${tags.join(' ')}`);
  searchTextsByList.set(icons, texts);
  return texts;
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
  const texts = listSearchTexts(icons);
  return icons
    .filter((_icon, index) => words.every((word) => texts[index].includes(word)))
    .map((icon) => ({ icon, rank: words.reduce((sum, word) => sum + rankWord(icon, word), 0) }))
    .filter(({ rank }) => rank < Infinity)
    .sort(
      (first, second) =>
        first.rank - second.rank || first.icon.name.length - second.icon.name.length,
    )
    .map(({ icon }) => icon);
}
