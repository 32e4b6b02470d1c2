import type { LanguageFrontEnd } from '../languageFrontEnd';

const CLOSERS: Record<string, string> = { '(': ')', '[': ']', '{': '}' };
const MEMBER_ACCESS = /(?<=[\w)\]?>](?:\.|->|::))[A-Za-z_]\w*/g;
const METHOD_CALL = /(?<=(?:\.|->|::)\w+\()/g;

/** Returns what an editor that closes brackets and quotes has after the cursor once `typed` is typed. */
function writeClosers(typed: string): string {
  const closers: string[] = [];
  for (const character of typed) {
    if (character === closers[0]?.trim()) closers.shift();
    else if (character === '"') closers.unshift('"');
    else if (character === '\n' && closers[0] === '}') closers[0] = '\n}';
    else if (character in CLOSERS) closers.unshift(CLOSERS[character]);
  }
  return closers.join('');
}

/**
 * Types the game script `source` from left to right. Returns the line so far wherever completion
 * lacks the member that follows, or a call of a member has no signature help.
 */
export function listTypingGaps(frontEnd: LanguageFrontEnd, path: string, source: string): string[] {
  function createRequest(offset: number) {
    const typed = source.slice(0, offset);
    const files = [{ path, source: typed + writeClosers(typed) }];
    return [
      { files, target: 'game' as const },
      { path, offset },
    ] as const;
  }
  const offersMember = ({ 0: name, index }: RegExpExecArray) =>
    frontEnd.listCompletions(...createRequest(index)).items.some((item) => item.name === name);
  const gaps = [
    ...[...source.matchAll(MEMBER_ACCESS)].filter((match) => !offersMember(match)),
    ...[...source.matchAll(METHOD_CALL)].filter(
      ({ index }) => !frontEnd.getSignatureHelp(...createRequest(index)),
    ),
  ];
  return gaps.map(({ index }) => source.slice(source.lastIndexOf('\n', index) + 1, index).trim());
}
