import { GAMEPLAY_FUNCTIONS } from '../../catalog/gameplay/gameplayCatalog';
import type { ReferenceType } from '../../catalog/gameplayDeclarations';
import type { Transaction } from '../ProjectReader';

/**
 * Returns a pattern for the start of a gameplay call whose first argument is of `type`, such as
 * `Audio.Play(`, in the spelling of any of the three languages. Match it with the `i` flag.
 */
export function createCallPatternSource(type: ReferenceType): string {
  const callees = GAMEPLAY_FUNCTIONS.flatMap(({ className, memberName, parameters }) => {
    const isMethod = className === 'Element';
    if (parameters[isMethod ? 1 : 0]?.type !== type) return [];
    const member = memberName.replace(/[A-Z]/g, '_?$&');
    return isMethod ? member : `${className}\\s*(?:\\.|::)\\s*${member}`;
  });
  return `\\b(?:${callees.join('|')})\\s*\\(\\s*`;
}

/** Replaces `oldName` where a script passes it as a string literal to a gameplay call. */
export function renameCodeReferences(
  transaction: Transaction,
  type: ReferenceType,
  oldName: string,
  newName: string,
): void {
  const pattern = new RegExp(`(${createCallPatternSource(type)})("(?:[^"\\\\\\n]|\\\\.)*")`, 'gi');
  for (const script of transaction.listRecords('script')) {
    const source = script.source.replace(pattern, (call, prefix, literal) =>
      literal === JSON.stringify(oldName) ? prefix + JSON.stringify(newName) : call,
    );
    transaction.putRecord({ ...script, source });
  }
}
