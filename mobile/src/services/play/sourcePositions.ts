import { findBlockPath } from '@glowsmith/engine/blocks/blockTree';
import { deriveId } from '@glowsmith/engine/project/primitives';
import type { ProjectReader } from '@glowsmith/engine/project/ProjectReader';

import type { NavigationTarget } from '~/state/editorState';

/** Where a compile problem or a script failure is. */
export type SourcePosition =
  { path: string; line: number; column?: number } | { blockId: string } | { elementId: string };

/** Returns `Hero.cs:6: text` for a position in a file, and otherwise `text`. */
export function prefixSourceName(position: SourcePosition, text: string): string {
  return 'path' in position ? `${position.path.split('/').at(-1)}:${position.line}: ${text}` : text;
}

function findBlockOwnerId(reader: ProjectReader, blockId: string): string | undefined {
  return (
    reader.listRecords('eventBlock').find((block) => findBlockPath(block, blockId))?.ownerId ??
    reader
      .listRecords('customBlock')
      .find(({ id, body }) => id === blockId || body.some((block) => findBlockPath(block, blockId)))
      ?.id
  );
}

/** Returns null if the file or the block no longer exists. */
export function findSourceTarget(
  reader: ProjectReader,
  position: Exclude<SourcePosition, { elementId: string }>,
): NavigationTarget | null {
  if ('blockId' in position) {
    const ownerId = findBlockOwnerId(reader, position.blockId);
    return ownerId ? { type: 'block', ownerId, blockId: position.blockId } : null;
  }
  const script = reader.findRecord('script', deriveId(position.path));
  return script
    ? { type: 'script', scriptId: script.id, line: position.line, column: position.column }
    : null;
}
