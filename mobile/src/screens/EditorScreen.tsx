import type { ComponentType, ReactElement } from 'react';
import { Suspense, useEffect, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { LoadingState } from '~/components/LoadingState';
import { useEditorState } from '~/contexts/EditorStateContext';
import { ProjectContext, useCurrentProject } from '~/contexts/ProjectContext';
import { useIsLandscape } from '~/hooks/useIsLandscape';
import type { EditorTab } from '~/state/editorState';
import { EditorTabBar } from '~/views/editor/EditorTabBar';
import { FirstRunGuide } from '~/views/editor/FirstRunGuide';
import { MoreTab } from '~/views/editor/MoreTab';
import { useCloseOnLeave } from '~/views/editor/useCloseOnLeave';
import { useEditorLifecycle } from '~/views/editor/useEditorLifecycle';
import { useIsKeyboardVisible } from '~/views/editor/useIsKeyboardVisible';
import { FilesTab } from '~/views/files/FilesTab';
import { InterfaceTab } from '~/views/interface/InterfaceTab';
import { LogicTab } from '~/views/logic/LogicTab';
import { PlayerHost } from '~/views/play/PlayerHost';
import { SceneTab } from '~/views/scene/SceneTab';
import { WorkspaceGate } from '~/views/scene/WorkspaceGate';

const TAB_COMPONENTS: Record<EditorTab, ComponentType> = {
  scene: SceneTab,
  logic: LogicTab,
  interface: InterfaceTab,
  files: FilesTab,
  more: MoreTab,
};

export function EditorScreen(): ReactElement {
  // The screen keeps its project while it animates away, even if another has opened by then.
  const [project] = useState(useCurrentProject());
  return (
    <ProjectContext value={project}>
      <PlayerHost>
        <EditorShell />
      </PlayerHost>
    </ProjectContext>
  );
}

function EditorShell(): ReactElement {
  const isLandscape = useIsLandscape();
  const tab = useEditorState((state) => state.tab);
  const TabComponent = TAB_COMPONENTS[tab];
  const hasCanvas = tab === 'scene' || tab === 'interface';
  // A canvas keeps its size under the keyboard, because resizing it recreates its surface.
  const avoidsKeyboard = !hasCanvas;
  const isTabBarHidden = useIsKeyboardVisible() && avoidsKeyboard && !isLandscape;
  const setLayoutMode = useEditorState((state) => state.setLayoutMode);
  useEditorLifecycle();
  useCloseOnLeave();
  useEffect(() => setLayoutMode('auto'), [isLandscape, setLayoutMode]);

  return (
    <KeyboardAvoidingView behavior="padding" enabled={avoidsKeyboard} style={styles.fill}>
      <SafeAreaView style={[styles.fill, isLandscape && styles.landscape]}>
        <View style={styles.tab}>
          <Suspense fallback={<LoadingState />}>
            {hasCanvas ? (
              <WorkspaceGate>
                <TabComponent />
              </WorkspaceGate>
            ) : (
              <TabComponent />
            )}
          </Suspense>
          {!isTabBarHidden && <FirstRunGuide />}
        </View>
        {!isTabBarHidden && <EditorTabBar isRail={isLandscape} />}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  landscape: { flexDirection: 'row-reverse' },
  tab: { flex: 1, overflow: 'hidden' },
});
