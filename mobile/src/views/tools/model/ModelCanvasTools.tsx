import type { ViewOrientation } from '@glowsmith/engine/editor/viewport/cameraMoves';
import { VIEW_ORIENTATIONS } from '@glowsmith/engine/editor/viewport/cameraMoves';
import type { ModelEditor } from '@glowsmith/engine/tools/model/ModelEditor';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '~/atoms/IconButton';
import { useDialogs } from '~/contexts/DialogContext';
import { useTranslator } from '~/hooks/useTranslator';
import { modelMakerMessages } from '~/locales/modelMaker';
import { sceneMessages } from '~/locales/scene';
import { useCameraAnimation } from '~/views/scene/canvas/useCameraAnimation';
import { DragReadout } from '~/views/scene/tools/DragReadout';
import { ModeBar } from '~/views/scene/tools/ModeBar';
import { ToolGroup } from '~/views/scene/tools/ToolGroup';
import { TransformTools } from '~/views/scene/tools/TransformTools';

const MESSAGES = { ...sceneMessages, ...modelMakerMessages };
const ORIENTATION_ICONS = {
  perspective: 'box',
  top: 'panel-top',
  front: 'square',
  side: 'panel-right',
} as const;

function SelectionTools({ editor }: { editor: ModelEditor }): ReactElement {
  const translate = useTranslator(MESSAGES);
  const { state, selection } = editor;
  const isFaceMode = useStore(selection, (current) => current.isFaceMode);
  const hasFace = useStore(selection, ({ faceIndex }) => faceIndex !== null);
  const isMultiSelecting = useStore(state, (current) => current.isMultiSelecting);
  if (isFaceMode)
    return (
      <ModeBar
        hint={hasFace ? undefined : translate('faceHint')}
        onDone={() =>
          editor.selectParts(
            editor.listSelectedParts().flatMap((part) => editor.listGroupParts(part)),
          )
        }
      />
    );
  if (isMultiSelecting)
    return (
      <ModeBar
        hint={translate('multiSelectHint')}
        onDone={() => state.setState({ isMultiSelecting: false })}
      />
    );
  return (
    <ToolGroup>
      <IconButton
        icon="square-dashed-mouse-pointer"
        accessibilityLabel={translate('multiSelect')}
        onPress={() => state.setState({ isMultiSelecting: true })}
      />
    </ToolGroup>
  );
}

/** The controls that float above the model. Touches between them reach the canvas. */
export function ModelCanvasTools({ editor }: { editor: ModelEditor }): ReactElement {
  const translate = useTranslator(MESSAGES);
  const { showActionMenu } = useDialogs();
  const animateCamera = useCameraAnimation(editor);

  function showViewMenu(): void {
    const actions = (Object.keys(VIEW_ORIENTATIONS) as ViewOrientation[]).map((orientation) => ({
      label: translate(orientation),
      icon: ORIENTATION_ICONS[orientation],
      onPress: () =>
        animateCamera(
          editor.getFramingCamera({
            ...editor.projection.camera,
            ...VIEW_ORIENTATIONS[orientation],
          }),
        ),
    }));
    showActionMenu({ title: translate('viewDirection'), actions });
  }

  return (
    <View style={styles.tools}>
      <View style={styles.row}>
        <TransformTools editor={editor} />
        <ToolGroup>
          <IconButton
            icon="focus"
            accessibilityLabel={translate('showAll')}
            onPress={() => animateCamera(editor.getFramingCamera())}
          />
          <IconButton
            icon="axis-3d"
            accessibilityLabel={translate('viewDirection')}
            onPress={showViewMenu}
          />
        </ToolGroup>
      </View>
      <DragReadout editor={editor} />
      <View style={styles.row}>
        <SelectionTools editor={editor} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tools: {
    position: 'absolute',
    inset: 0,
    padding: 8,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  row: { flexDirection: 'row', justifyContent: 'space-between', pointerEvents: 'box-none' },
});
