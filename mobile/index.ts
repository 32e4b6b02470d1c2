import { registerApp } from '~/services/device/registerApp';
import { createDeviceServices } from '~/services/device/createDeviceServices';

registerApp(createDeviceServices(process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, '') || null));
