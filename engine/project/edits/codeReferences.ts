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

/** Matches source that ends with a script's own element as the receiver of a call. */
const OWN_ELEMENT_PATTERN =
  /(?:^|[^\w.>])(?:this(?:\.|->))?(?:Element|(?:getE|e)lement\(\))\s*\.\s*$/;
const RECEIVER_CONTEXT_LENGTH = 80;

/** Replaces `oldName` where a script passes it as a string literal to a gameplay call that `isAffected`. */
export function renameCodeReferences(
  transaction: Transaction,
  type: ReferenceType,
  oldName: string,
  newName: string,
  isAffected: (scriptPath: string, isOnOwnElement: boolean) => boolean = () => true,
): void {
  const pattern = new RegExp(`(${createCallPatternSource(type)})("(?:[^"\\\\\\n]|\\\\.)*")`, 'gi');
  for (const script of transaction.listRecords('script')) {
    const source = script.source.replace(pattern, (call, prefix, literal, offset) => {
      if (literal !== JSON.stringify(oldName)) return call;
      const context = script.source.slice(Math.max(0, offset - RECEIVER_CONTEXT_LENGTH), offset);
      return isAffected(script.path, OWN_ELEMENT_PATTERN.test(context))
        ? prefix + JSON.stringify(newName)
        : call;
    });
    if (source !== script.source) transaction.putRecord({ ...script, source });
  }
}
