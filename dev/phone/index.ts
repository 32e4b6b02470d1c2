import Constants from 'expo-constants';

import { createDeviceServices } from '~/services/device/createDeviceServices';
import { registerApp } from '~/services/device/registerApp';

import { SERVER_PORT } from '../ports';

// The development server runs on the computer that serves this bundle.
const metroHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

registerApp(createDeviceServices(`http://${metroHost}:${SERVER_PORT}`));
