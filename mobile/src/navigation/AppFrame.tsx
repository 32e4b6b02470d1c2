import { isRightToLeft } from '@glowsmith/engine/i18n/messages';
import type { InitialState } from '@react-navigation/native';
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useMemo, useState } from 'react';

import { DirectionView } from '~/atoms/DirectionView';
import { ConnectorProvider } from '~/contexts/ConnectorContext';
import { DialogProvider } from '~/contexts/DialogContext';
import { ProjectContext, ProjectSetterContext } from '~/contexts/ProjectContext';
import { useLanguage } from '~/contexts/SettingsContext';
import { ToastProvider } from '~/contexts/ToastContext';
import { RecoveryBoundary } from '~/screens/RecoveryBoundary';
import { WorkerTasksProvider } from '~/services/worker/workerTasks';
import type { OpenProject } from '~/state/openProject';
import { createThemedStyles, useTheme } from '~/theme/ThemeContext';

import { RootNavigator } from './RootNavigator';

const EDITOR_STATE: InitialState = { index: 1, routes: [{ name: 'Home' }, { name: 'Editor' }] };

/** Holds the open project, and everything that follows the theme and the language. */
export function AppFrame({
  restoredProject,
}: {
  restoredProject: OpenProject | null;
}): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const direction = isRightToLeft(useLanguage()) ? 'rtl' : 'ltr';
  const [project, setProject] = useState(restoredProject);
  const navigationTheme = useMemo(
    () => ({
      ...DarkTheme,
      dark: isDark,
      colors: { ...DarkTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );
  return (
    <DirectionView direction={direction} style={styles.frame}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ProjectSetterContext value={setProject}>
        <ProjectContext value={project}>
          <RecoveryBoundary>
            <NavigationContainer
              direction={direction}
              theme={navigationTheme}
              initialState={project ? EDITOR_STATE : undefined}
              documentTitle={{ enabled: false }}
            >
              <WorkerTasksProvider>
                <ToastProvider>
                  <ConnectorProvider>
                    <DialogProvider>
                      <RootNavigator />
                    </DialogProvider>
                  </ConnectorProvider>
                </ToastProvider>
              </WorkerTasksProvider>
            </NavigationContainer>
          </RecoveryBoundary>
        </ProjectContext>
      </ProjectSetterContext>
    </DirectionView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.background },
}));
