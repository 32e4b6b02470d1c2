import Constants from 'expo-constants';
import { Alert } from 'react-native';

import { createDeviceServices } from '~/services/device/createDeviceServices';
import { registerApp } from '~/services/device/registerApp';

import { createFakeBilling, FAKE_PAYMENT_QUESTION } from '../fakeBilling';
import { SERVER_PORT } from '../ports';

// The development server runs on the computer that serves this bundle.
const metroHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

function askForApproval(): Promise<boolean> {
  return new Promise((resolve) =>
    Alert.alert(FAKE_PAYMENT_QUESTION, undefined, [
      { text: 'Fail', onPress: () => resolve(false) },
      { text: 'Approve', onPress: () => resolve(true) },
    ]),
  );
}

registerApp({
  ...createDeviceServices(`http://${metroHost}:${SERVER_PORT}`),
  billing: createFakeBilling(askForApproval),
});
