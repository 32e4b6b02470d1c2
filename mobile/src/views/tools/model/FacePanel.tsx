import type { PartFace } from '@glowsmith/engine/tools/model/faceEdits';
import { extrudeFace, offsetFace, scaleFace } from '@glowsmith/engine/tools/model/faceEdits';
import { updateSelectedFace } from '@glowsmith/engine/tools/model/modelCommands';
import type { Part } from '@glowsmith/engine/tools/model/modelDocument';
import type { ModelEditor } from '@glowsmith/engine/tools/model/ModelEditor';
import type { ReactElement } from 'react';

import { AppText } from '~/atoms/AppText';
import { useTranslator } from '~/hooks/useTranslator';
import { modelMakerMessages } from '~/locales/modelMaker';

import { PanelHeading } from '../frame/PanelHeading';
import { TileRow } from '../frame/TileRow';
import { useEditorValue } from '../frame/useEditorValue';

// Distances are in metres.
const EXTRUSION_DISTANCE = 0.5;
const OFFSET_DISTANCE = 0.1;
const SCALE_FACTOR = 1.25;

const FACE_ACTIONS = [
  {
    key: 'extrude',
    icon: 'layers-plus',
    editFace: (face) => extrudeFace(face, EXTRUSION_DISTANCE),
  },
  {
    key: 'pull',
    icon: 'arrow-up-from-line',
    editFace: (face) => offsetFace(face, OFFSET_DISTANCE),
  },
  {
    key: 'push',
    icon: 'arrow-down-to-line',
    editFace: (face) => offsetFace(face, -OFFSET_DISTANCE),
  },
  { key: 'grow', icon: 'expand', editFace: (face) => scaleFace(face, SCALE_FACTOR) },
  { key: 'shrink', icon: 'shrink', editFace: (face) => scaleFace(face, 1 / SCALE_FACTOR) },
] as const satisfies { key: string; icon: string; editFace(face: PartFace): Part }[];

export function FacePanel({ editor }: { editor: ModelEditor }): ReactElement {
  const translate = useTranslator(modelMakerMessages);
  const hasFace = useEditorValue(editor, () => editor.findSelectedFace() !== null);
  return (
    <>
      <PanelHeading title={translate('selectedFace')} />
      <TileRow
        isDisabled={!hasFace}
        tiles={FACE_ACTIONS.map(({ key, icon, editFace }) => ({
          label: translate(key),
          icon,
          onPress: () => updateSelectedFace(editor, editFace),
        }))}
      />
      <AppText variant="caption" color="mutedText">
        {translate('extrudeHint')}
      </AppText>
    </>
  );
}
