import type { Transaction } from '@codemirror/state';

interface Keystroke {
  isDeletion: boolean;
  /** The changed range, before and after the keystroke. */
  from: number;
  oldEnd: number;
  newEnd: number;
  /** The inserted text, or for a deletion the removed text. */
  text: string;
}

/** Returns null for a paste, a completion, a replacement or any other command. */
function describeKeystroke(transaction: Transaction): Keystroke | null {
  const isDeletion =
    transaction.isUserEvent('delete.backward') || transaction.isUserEvent('delete.forward');
  const isCommand = ['paste', 'drop', 'complete', 'replace', 'indent'].some((name) =>
    transaction.isUserEvent(`input.${name}`),
  );
  if (!isDeletion && (isCommand || !transaction.isUserEvent('input'))) return null;
  let [from, oldEnd, newEnd] = [Infinity, 0, 0];
  transaction.changes.iterChangedRanges((fromA, toA, _fromB, toB) => {
    [from, oldEnd, newEnd] = [Math.min(from, fromA), toA, toB];
  });
  const text = isDeletion
    ? transaction.startState.sliceDoc(from, oldEnd)
    : transaction.newDoc.sliceString(from, newEnd);
  return { isDeletion, from, oldEnd, newEnd, text };
}

/** Groups keystrokes into undo entries: a typed word with the space after it, or a line's deletions. */
export class UndoGrouper {
  private previous: Keystroke | null = null;

  /** Takes each transaction that changes the text, and returns whether it continues the last entry. */
  addTransaction(transaction: Transaction): boolean {
    const { previous } = this;
    const current = describeKeystroke(transaction);
    this.previous = current;
    if (!previous || !current || previous.isDeletion !== current.isDeletion) return false;
    // The cursor may have stepped over a closing bracket, which changes no text.
    const isAdjacent = current.from <= previous.newEnd + 1 && current.oldEnd >= previous.from;
    const startsWord = /\s$/.test(previous.text) && /^\S/.test(current.text);
    return isAdjacent && (current.isDeletion ? !previous.text.includes('\n') : !startsWord);
  }

  endEntry(): void {
    this.previous = null;
  }
}
