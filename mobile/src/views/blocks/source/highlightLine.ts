export type TokenKind = 'comment' | 'text' | 'number' | 'keyword' | 'call' | 'type' | 'plain';

const KEYWORDS =
  'using|namespace|import|public|private|class|extends|override|void|double|float|int|bool|boolean|string|const|new|if|else|while|for|foreach|in|break|return|true|false|null|static_cast';

/** In the order of the pattern's groups. */
const TOKEN_KINDS: TokenKind[] = ['comment', 'text', 'number', 'keyword', 'call', 'type', 'plain'];
const TOKEN_PATTERN = new RegExp(
  String.raw`(//.*)|("(?:[^"\\]|\\.)*"|<[\w.]+>$)|(\d[\d.]*(?:e[+-]?\d+)?f?)|([@#]\w+|(?:${KEYWORDS})\b)|(\w+(?=\())|([A-Z]\w*)|(\w+|[^\w"/@#<]+|.)`,
  'g',
);

/** Splits a line that the block printer wrote, in any of its languages, into coloured runs. */
export function highlightLine(line: string): { kind: TokenKind; text: string }[] {
  return [...line.matchAll(TOKEN_PATTERN)].map(([text, ...groups]) => ({
    kind: TOKEN_KINDS[groups.findIndex(Boolean)],
    text,
  }));
}
