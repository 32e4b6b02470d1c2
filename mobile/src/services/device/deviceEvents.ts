import * as Network from 'expo-network';
import { Accelerometer } from 'expo-sensors';
import { AppState, BackHandler, Platform } from 'react-native';

import type { AppLifecycle } from '../AppLifecycle';
import type { NetworkMonitor } from '../NetworkMonitor';
import type { TiltSensor } from '../TiltSensor';

const TILT_INTERVAL_MILLISECONDS = 33;
const UNKNOWN_ADDRESS = '0.0.0.0';

export const deviceLifecycle: AppLifecycle = {
  subscribe(listener) {
    // `inactive` counts as leaving: iOS can end the app from the app switcher with no later event.
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
  subscribeToBackButton(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};

/** A network with no route to the internet counts as online: a server or Git remote may be on it. */
export const deviceNetwork: NetworkMonitor = {
  isOnline: async () => (await Network.getNetworkStateAsync()).isConnected !== false,
  subscribe(listener) {
    const subscription = Network.addNetworkStateListener(({ isConnected }) =>
      listener(isConnected !== false),
    );
    return () => subscription.remove();
  },
  async getLocalAddress() {
    const address = await Network.getIpAddressAsync();
    return address === UNKNOWN_ADDRESS ? null : address;
  },
};

export const deviceTiltSensor: TiltSensor = {
  subscribe(listener) {
    // iOS reports gravity, and Android reports the opposite force.
    const sign = Platform.OS === 'android' ? -1 : 1;
    Accelerometer.setUpdateInterval(TILT_INTERVAL_MILLISECONDS);
    const subscription = Accelerometer.addListener(({ x, y, z }) =>
      listener({ x: sign * x, y: sign * y, z: sign * z }),
    );
    return () => subscription.remove();
  },
};
