import type { ReactElement, ReactNode } from 'react';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useEditorState } from '~/contexts/EditorStateContext';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useServices } from '~/contexts/ServicesContext';
import { useProjectCompiler } from '~/hooks/useProjectCompiler';
import { PlayTest } from '~/services/play/PlayTest';

import { PlayerPage } from './PlayerPage';
import { PlayOverlay } from './PlayOverlay';
import { PlayTestContext } from './PlayTestContext';
import { usePlayActions } from './usePlayActions';

/** The editor gets this long to draw before the player loads behind it. */
const PRELOAD_DELAY_MILLISECONDS = 1500;

/** Keeps a player loaded behind the editor, so that Play is immediate and Stop finds the editor as it was. */
export function PlayerHost({ children }: { children: ReactNode }): ReactElement {
  const session = useProjectSession();
  const services = useServices();
  const compiler = useProjectCompiler();
  const [playTest] = useState(() => new PlayTest(session, services, compiler));
  const isPlaying = useStore(playTest.store, ({ phase }) => phase !== 'stopped');
  const [hasPage, setHasPage] = useState(false);
  if (isPlaying && !hasPage) setHasPage(true);

  useEffect(() => {
    const timer = setTimeout(() => setHasPage(true), PRELOAD_DELAY_MILLISECONDS);
    return () => {
      clearTimeout(timer);
      playTest.dispose();
    };
  }, [playTest]);

  return (
    <PlayTestContext value={playTest}>
      <View style={styles.fill}>
        <View aria-hidden={isPlaying} style={styles.fill}>
          {children}
        </View>
        <View aria-hidden={!isPlaying} style={[styles.player, !isPlaying && styles.hiddenPlayer]}>
          {hasPage && <PlayerPage />}
          {isPlaying && <PlayOverlay />}
        </View>
      </View>
      <PlayRequestListener />
    </PlayTestContext>
  );
}

/** Starts the game when the project was opened with the home screen's Play button. */
function PlayRequestListener(): null {
  const isRequested = useEditorState(({ navigationTarget }) => navigationTarget?.type === 'play');
  const clearNavigationTarget = useEditorState((state) => state.clearNavigationTarget);
  const playGame = useEffectEvent(usePlayActions().playGame);
  useEffect(() => {
    if (!isRequested) return;
    clearNavigationTarget();
    playGame();
  }, [isRequested, clearNavigationTarget]);
  return null;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  player: { position: 'absolute', inset: 0, backgroundColor: 'black' },
  // It keeps its size, so that the first frame needs no resize.
  hiddenPlayer: { zIndex: -1, opacity: 0, pointerEvents: 'none' },
});
