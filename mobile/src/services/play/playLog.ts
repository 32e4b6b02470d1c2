import type { PlayerLogEntry } from '@glowsmith/engine/player/playerProtocol';

export const MAX_LOG_ROW_COUNT = 500;

export interface LogRow {
  id: number;
  entry: PlayerLogEntry;
  /** How many times in a row the entry was logged. */
  repeatCount: number;
}

/** Merges consecutive repeats, and drops the oldest rows beyond the limit. */
export function appendLogEntries(
  rows: readonly LogRow[],
  entries: readonly PlayerLogEntry[],
): readonly LogRow[] {
  if (entries.length === 0) return rows;
  const result = [...rows];
  for (const entry of entries) {
    const lastRow = result.at(-1);
    if (lastRow && JSON.stringify(lastRow.entry) === JSON.stringify(entry))
      result[result.length - 1] = { ...lastRow, repeatCount: lastRow.repeatCount + 1 };
    else result.push({ id: (lastRow?.id ?? 0) + 1, entry, repeatCount: 1 });
  }
  return result.slice(-MAX_LOG_ROW_COUNT);
}
