import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import { App } from '~/App';

import type { DeviceServices } from '../DeviceServices';

/** Starts the app on a phone, and keeps the splash screen until the first screen is laid out. */
export function registerApp(services: DeviceServices): void {
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => <App services={services} onReady={() => SplashScreen.hide()} />);
}
