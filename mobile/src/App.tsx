import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ProjectLibraryContext } from '~/contexts/ProjectLibraryContext';
import { ServicesContext } from '~/contexts/ServicesContext';
import { SettingsProvider } from '~/contexts/SettingsContext';
import { AppFrame } from '~/navigation/AppFrame';
import type { DeviceServices } from '~/services/DeviceServices';
import type { StartupState } from '~/state/loadStartupState';
import { loadStartupState } from '~/state/loadStartupState';

// Most queries read local files, so none may pause while the device is offline.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});

interface AppProps {
  services: DeviceServices;
  /** Called when the first screen is laid out, so that the splash screen can hide. */
  onReady?(): void;
}

export function App({ services, onReady }: AppProps): ReactElement | null {
  const [startupState, setStartupState] = useState<StartupState | null>(null);
  useEffect(() => {
    loadStartupState(services).then(setStartupState);
  }, [services]);
  if (!startupState) return null;

  return (
    <GestureHandlerRootView onLayout={onReady}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <ProjectLibraryContext value={startupState.library}>
              <SettingsProvider initialSettings={startupState.settings}>
                <AppFrame restoredProject={startupState.restoredProject} />
              </SettingsProvider>
            </ProjectLibraryContext>
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
