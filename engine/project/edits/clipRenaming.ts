import isDeepEqual from 'fast-deep-equal';

import { listClipNames } from '../clipNames';
import { listSubtree } from '../elementTree';
import type { Transaction } from '../ProjectReader';
import type { ElementRecord } from '../records/element';
import { updateElement } from './elementEdits';
import { renameNamedReferences } from './renameNamedReferences';

interface ClipRenaming {
  oldName: string;
  newName: string;
}

function renameInList<Clip extends { name: string }>(
  clips: readonly Clip[],
  { oldName, newName }: ClipRenaming,
): Clip[] {
  return clips.map((clip) => (clip.name === oldName ? { ...clip, name: newName } : clip));
}

/**
 * Call it before the clip itself is renamed. As in a running game, an element's reference means the
 * clip of the first element in its subtree that has the name. A reference whose element is known
 * only in the game is updated if no other element has a clip of that name.
 */
function renameClipReferences(
  transaction: Transaction,
  renaming: ClipRenaming,
  hasRenamedClip: (element: ElementRecord) => boolean,
): void {
  const hasName = (element: ElementRecord): boolean =>
    listClipNames(transaction, element).includes(renaming.oldName);
  const isUnambiguous = transaction.listRecords('element').filter(hasName).every(hasRenamedClip);
  renameNamedReferences(transaction, {
    type: 'clip',
    ...renaming,
    appliesTo(element) {
      if (!element) return isUnambiguous;
      const owner = listSubtree(transaction, element.id).find(hasName);
      return owner !== undefined && hasRenamedClip(owner);
    },
  });
}

/** Also updates the elements, behaviors, blocks and scripts that play the clip. */
export function renameSheetClip(
  transaction: Transaction,
  animationId: string,
  renaming: ClipRenaming,
): void {
  const animation = transaction.getRecord('asset', animationId);
  if (animation.type !== 'animation') throw new Error(`Asset ${animationId} is not an animation`);
  renameClipReferences(
    transaction,
    renaming,
    ({ props }) => 'sheet' in props && props.appearance === 'sheet' && props.sheet === animationId,
  );
  transaction.putRecord({ ...animation, clips: renameInList(animation.clips, renaming) });
}

/** Also updates the elements, behaviors, blocks and scripts that play the clip. */
export function renameKeyframeClip(
  transaction: Transaction,
  elementId: string,
  renaming: ClipRenaming,
): void {
  const clips = transaction.getRecord('element', elementId).animation?.keyframeClips ?? [];
  // A prefab instance inherits the clips unless it overrides them.
  const listOwnerIds = (id: string): string[] => [
    id,
    ...transaction
      .listInstancesOf(id)
      .filter(({ animation }) => isDeepEqual(animation?.keyframeClips, clips))
      .flatMap((instance) => listOwnerIds(instance.id)),
  ];
  const ownerIds = new Set(listOwnerIds(elementId));
  renameClipReferences(transaction, renaming, ({ id }) => ownerIds.has(id));
  updateElement(transaction, elementId, {
    animation: { keyframeClips: renameInList(clips, renaming) },
  });
}
