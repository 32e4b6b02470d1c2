import { nudgeSelection } from '@glowsmith/engine/editor/commands/selectionCommands';
import { listAxes, scaleVector, UNIT_VECTORS } from '@glowsmith/engine/editor/geometry/vectors';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { DirectionView } from '~/atoms/DirectionView';
import { Touchable } from '~/atoms/Touchable';
import { useHasPendingEdit } from '~/hooks/useHasPendingEdit';
import { useTranslator } from '~/hooks/useTranslator';
import { sceneMessages } from '~/locales/scene';
import { MIN_TOUCH_SIZE } from '~/theme/theme';

import { useSceneEditor, useSceneWorkspace } from '../SceneWorkspace';
import { useRunCommand } from '../useRunCommand';
import { ModeBar } from './ModeBar';

const AXIS_COLORS = { x: 'axisX', y: 'axisY', z: 'axisZ' } as const;

export function NudgeBar(): ReactElement {
  const translate = useTranslator(sceneMessages);
  const workspace = useSceneWorkspace();
  const editor = useSceneEditor();
  const runCommand = useRunCommand();
  // A nudge would have to complete the pending edit first, which blocks the thread.
  const hasPendingEdit = useHasPendingEdit();
  return (
    <ModeBar onDone={() => workspace.state.setState({ isNudging: false })}>
      <DirectionView direction="ltr" style={styles.buttons}>
        {listAxes(editor.dimension).flatMap((axis) =>
          [-1, 1].map((sign) => {
            const direction = `${sign < 0 ? '−' : '+'}${axis.toUpperCase()}`;
            return (
              <Touchable
                key={direction}
                accessibilityLabel={translate('nudgeAxis', { direction })}
                isDisabled={hasPendingEdit}
                onPress={() =>
                  runCommand(() => nudgeSelection(editor, scaleVector(UNIT_VECTORS[axis], sign)))
                }
                style={styles.button}
              >
                <AppText variant="mono" color={AXIS_COLORS[axis]}>
                  {direction}
                </AppText>
              </Touchable>
            );
          }),
        )}
      </DirectionView>
    </ModeBar>
  );
}

const styles = StyleSheet.create({
  buttons: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap' },
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
