import { updateElement } from '../../project/edits/elementEdits';
import type { Transaction } from '../../project/ProjectReader';
import type { AssetOfType } from '../../project/records/asset';

/** Also updates the sprites of this sheet that start with the clip. */
export function renameSheetClip(
  transaction: Transaction,
  animation: AssetOfType<'animation'>,
  name: string,
  newName: string,
): void {
  const clips = animation.clips.map((clip) =>
    clip.name === name ? { ...clip, name: newName } : clip,
  );
  transaction.putRecord({ ...animation, clips });
  for (const element of transaction.listRecords('element')) {
    if (
      element.kind === 'sprite' &&
      element.props.sheet === animation.id &&
      element.animation?.clip === name
    )
      updateElement(transaction, element.id, { animation: { clip: newName } });
  }
}
