import type { ViewSettings } from '../../math/CameraView';
import { getViewport } from '../../math/CameraView';
import type { Orientation } from '../../project/primitives';
import type { InterfaceScreen, SafeInsets } from '../layout/interfaceScreen';
import { createInterfaceScreen } from '../layout/interfaceScreen';

/** In dp, held upright. `notch` and `homeBar` are the strips that they take from the safe area. */
const DEVICES = {
  smallPhone: { width: 360, height: 640, notch: 0, homeBar: 0 },
  phone: { width: 390, height: 844, notch: 47, homeBar: 34 },
  largePhone: { width: 430, height: 932, notch: 59, homeBar: 34 },
  tablet: { width: 768, height: 1024, notch: 0, homeBar: 20 },
};
const MAX_LANDSCAPE_HOME_BAR = 21;

export type DeviceKey = keyof typeof DEVICES;
export const DEVICE_KEYS = Object.keys(DEVICES) as DeviceKey[];

export interface PreviewDevice {
  width: number;
  height: number;
  insets: SafeInsets;
}

export function getPreviewDevice(key: DeviceKey, orientation: Orientation): PreviewDevice {
  const { width, height, notch, homeBar } = DEVICES[key];
  if (orientation === 'portrait')
    return { width, height, insets: { top: notch, right: 0, bottom: homeBar, left: 0 } };
  return {
    width: height,
    height: width,
    insets: {
      top: 0,
      right: notch,
      bottom: Math.min(homeBar, MAX_LANDSCAPE_HOME_BAR),
      left: notch,
    },
  };
}

export function createDeviceScreen(
  settings: ViewSettings,
  { width, height, insets }: PreviewDevice,
): InterfaceScreen {
  return createInterfaceScreen(settings, getViewport(settings, width, height), insets);
}
