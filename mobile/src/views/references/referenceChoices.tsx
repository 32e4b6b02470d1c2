import { propertiesByKind } from '@glowsmith/engine/catalog/elements/elementKinds';
import { listClipNames } from '@glowsmith/engine/project/clipNames';
import { listScenes } from '@glowsmith/engine/project/edits/sceneEdits';
import { listDescendants } from '@glowsmith/engine/project/elementTree';
import type { ProjectReader } from '@glowsmith/engine/project/ProjectReader';
import { listVisibleVariables } from '@glowsmith/engine/project/visibleVariables';

import type { IconName } from '~/atoms/Icon';
import { toIconName } from '~/atoms/Icon';
import type { Choice } from '~/components/choices/ChoiceSheet';
import { ElementThumbnail } from '~/views/scene/thumbnails/ElementThumbnail';
import { PrefabThumbnail } from '~/views/scene/thumbnails/PrefabThumbnail';

/** References that are stored as a record id. */
export const RECORD_REFERENCE_TYPES = ['element', 'prefab', 'scene', 'variable'] as const;
export type ListedReferenceType =
  (typeof RECORD_REFERENCE_TYPES)[number] | 'tag' | 'inputAction' | 'clip';

const THUMBNAIL_SIZE = 36;

function listNameChoices(names: readonly string[], icon: IconName): Choice[] {
  return names.map((name) => ({ value: name, title: name, icon }));
}

/** Lists what a reference can name, as seen from an element or from the scene itself. */
export function listReferenceChoices(
  reader: ProjectReader,
  type: ListedReferenceType,
  { containerId, elementId }: { containerId: string; elementId?: string },
): Choice[] {
  switch (type) {
    case 'element':
      return listDescendants(reader, containerId).map(({ id, name, kind }) => ({
        value: id,
        title: name,
        icon: toIconName(propertiesByKind[kind].icon),
        leading: <ElementThumbnail elementId={id} size={THUMBNAIL_SIZE} />,
      }));
    case 'prefab':
      return reader.listRecords('prefab').map(({ id, name }) => ({
        value: id,
        title: name,
        leading: <PrefabThumbnail prefabId={id} size={THUMBNAIL_SIZE} />,
      }));
    case 'scene':
      return listScenes(reader).map(({ id, name }) => ({
        value: id,
        title: name,
        icon: 'clapperboard',
      }));
    case 'variable':
      return listVisibleVariables(reader, containerId, elementId).map(({ id, name }) => ({
        value: id,
        title: name,
        icon: 'variable',
      }));
    case 'tag':
      return listNameChoices(reader.getProject().tags, 'tag');
    case 'inputAction':
      return listNameChoices(
        reader.getProject().inputActions.map(({ name }) => name),
        'gamepad-2',
      );
    case 'clip':
      return listNameChoices(
        elementId ? listClipNames(reader, reader.getRecord('element', elementId)) : [],
        'film',
      );
  }
}
