import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useProjectSession } from '~/contexts/ProjectContext';
import { useServices } from '~/contexts/ServicesContext';
import { useToast } from '~/contexts/ToastContext';
import { useBackButton } from '~/hooks/useBackButton';
import { useIsLandscape } from '~/hooks/useIsLandscape';

import type { DebugTab } from './DebugPanel';
import { DebugPanel } from './DebugPanel';
import { PlayStatusCover } from './PlayStatusCover';
import { usePlayTest, usePlayTestState } from './PlayTestContext';
import { PlayToolbar } from './PlayToolbar';
import { useLogEntryDescriber } from './useLogEntryDescriber';

const MAX_TOAST_LENGTH = 160;

/** The controls above a play test. Touches that miss them reach the game. */
export function PlayOverlay(): ReactElement {
  const playTest = usePlayTest();
  const { screen } = useServices();
  const { orientation } = useProjectSession().store.getProject();
  const isLandscape = useIsLandscape();
  const insets = useSafeAreaInsets();
  const { showToast } = useToast();
  const describeEntry = useLogEntryDescriber();
  const lastError = usePlayTestState((state) => state.lastError);
  const [debugTab, setDebugTab] = useState<DebugTab | null>(null);

  useEffect(() => screen.keepAwake(), [screen]);
  useEffect(() => screen.lockOrientation(orientation), [screen, orientation]);
  useEffect(
    () => playTest.setDebugOptions({ reportsVariables: debugTab === 'variables' }),
    [playTest, debugTab],
  );
  useBackButton(true, () => (debugTab ? setDebugTab(null) : playTest.stopGame()));

  const showErrorToast = useEffectEvent(() => {
    if (!lastError || debugTab === 'log') return;
    const { text, action } = describeEntry(lastError);
    showToast({
      tone: 'error',
      message: text.length > MAX_TOAST_LENGTH ? `${text.slice(0, MAX_TOAST_LENGTH)}…` : text,
      action,
    });
  });
  useEffect(() => showErrorToast(), [lastError]);

  return (
    <>
      <StatusBar hidden />
      <PlayStatusCover />
      <View
        style={[
          styles.controls,
          isLandscape && styles.row,
          { top: insets.top, bottom: insets.bottom, left: insets.left, right: insets.right },
        ]}
      >
        <PlayToolbar debugTab={debugTab} onDebugTabChange={setDebugTab} />
        {debugTab && <DebugPanel tab={debugTab} onTabChange={setDebugTab} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', pointerEvents: 'box-none' },
  row: { flexDirection: 'row' },
});
