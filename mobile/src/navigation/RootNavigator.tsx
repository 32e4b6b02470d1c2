import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType, ReactElement } from 'react';
import { Suspense } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { LoadingState } from '~/components/LoadingState';

import type { AppRouteParams } from './routes/appRoutes';
import { appRoutes } from './routes/appRoutes';
import type { AssistantRouteParams } from './routes/assistantRoutes';
import { assistantRoutes } from './routes/assistantRoutes';
import type { ExportRouteParams } from './routes/exportRoutes';
import { exportRoutes } from './routes/exportRoutes';
import type { FilesRouteParams } from './routes/filesRoutes';
import { filesRoutes } from './routes/filesRoutes';
import type { InterfaceRouteParams } from './routes/interfaceRoutes';
import { interfaceRoutes } from './routes/interfaceRoutes';
import type { ProjectSettingsRouteParams } from './routes/projectSettingsRoutes';
import { projectSettingsRoutes } from './routes/projectSettingsRoutes';
import type { StoreRouteParams } from './routes/storeRoutes';
import { storeRoutes } from './routes/storeRoutes';
import type { ToolsRouteParams } from './routes/toolsRoutes';
import { toolsRoutes } from './routes/toolsRoutes';

type RouteParams = AppRouteParams &
  AssistantRouteParams &
  ExportRouteParams &
  FilesRouteParams &
  InterfaceRouteParams &
  ProjectSettingsRouteParams &
  StoreRouteParams &
  ToolsRouteParams;

// React Navigation types `useNavigation` through this global interface.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RouteParams {}
  }
}

const SCREENS = {
  ...appRoutes,
  ...assistantRoutes,
  ...exportRoutes,
  ...filesRoutes,
  ...interfaceRoutes,
  ...projectSettingsRoutes,
  ...storeRoutes,
  ...toolsRoutes,
};

const Stack = createStackNavigator();

export function RootNavigator(): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      initialRouteName="Home"
      screenLayout={({ children }) => <Suspense fallback={<LoadingState />}>{children}</Suspense>}
      screenOptions={({ route }) => ({
        headerShown: false,
        cardStyle: styles.card,
        ...(isMotionReduced && { animation: 'none' }),
        // A swipe from the edge would compete with dragging on the canvas.
        ...(route.name === 'Editor' && { gestureEnabled: false }),
      })}
    >
      {Object.entries(SCREENS).map(([name, screen]) => (
        <Stack.Screen key={name} name={name} component={screen as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
