import { type AndroidApp, ICON_RESOURCE } from './AndroidApp';
import { GAME_ACTIVITY_NAME } from './dex/gameActivityClass';

export const ANDROID_NAMESPACE = {
  prefix: 'android',
  uri: 'http://schemas.android.com/apk/res/android',
};
const MIN_SDK_VERSION = 24;
const TARGET_SDK_VERSION = 36;

/** Android finds an attribute by this resource id (`android.R.attr`), not by its name. */
const ATTRIBUTE_IDS = {
  theme: 0x01010000,
  label: 0x01010001,
  icon: 0x01010002,
  name: 0x01010003,
  exported: 0x01010010,
  screenOrientation: 0x0101001e,
  configChanges: 0x0101001f,
  minSdkVersion: 0x0101020c,
  versionCode: 0x0101021b,
  versionName: 0x0101021c,
  targetSdkVersion: 0x01010270,
  hardwareAccelerated: 0x010102d3,
  appCategory: 0x01010545,
  enableOnBackInvokedCallback: 0x0101066c,
};

const THEME_BLACK_NO_TITLE_BAR_FULLSCREEN = 0x0103000a;
const CATEGORY_GAME = 0;
const SENSOR_ORIENTATIONS = { landscape: 6, portrait: 7 };
/** Keyboard, navigation, orientation, layout, UI mode, size and density: none restarts the game. */
const HANDLED_CONFIGURATION_CHANGES = 0x1ff0;

export type XmlValue = string | number | boolean | { referenceId: number };

export interface XmlAttribute {
  name: string;
  value: XmlValue;
  /** Present exactly when the attribute is in the Android namespace. */
  resourceId?: number;
}

export interface XmlElement {
  name: string;
  /** In ascending order of `resourceId`, which Android's attribute lookup relies on. */
  attributes: XmlAttribute[];
  children: XmlElement[];
}

type AndroidAttributes = Partial<Record<keyof typeof ATTRIBUTE_IDS, XmlValue>>;

function createElement(
  name: string,
  values: AndroidAttributes,
  ...children: XmlElement[]
): XmlElement {
  const attributes = Object.entries(values)
    .map(([key, value]) => ({
      name: key,
      value,
      resourceId: ATTRIBUTE_IDS[key as keyof AndroidAttributes],
    }))
    .sort((first, second) => first.resourceId - second.resourceId);
  return { name, attributes, children };
}

/** Returns AndroidManifest.xml as a tree. It asks for no network access. */
export function createManifest(app: AndroidApp): XmlElement {
  const activity = createElement(
    'activity',
    {
      name: GAME_ACTIVITY_NAME,
      exported: true,
      screenOrientation: SENSOR_ORIENTATIONS[app.orientation],
      configChanges: HANDLED_CONFIGURATION_CHANGES,
    },
    createElement(
      'intent-filter',
      {},
      createElement('action', { name: 'android.intent.action.MAIN' }),
      createElement('category', { name: 'android.intent.category.LAUNCHER' }),
    ),
  );
  const application = createElement(
    'application',
    {
      label: app.appName,
      icon: { referenceId: ICON_RESOURCE.id },
      theme: { referenceId: THEME_BLACK_NO_TITLE_BAR_FULLSCREEN },
      hardwareAccelerated: true,
      // Android 16 honours a fixed orientation on large screens for games only.
      appCategory: CATEGORY_GAME,
      enableOnBackInvokedCallback: true,
    },
    activity,
  );
  const manifest = createElement(
    'manifest',
    { versionCode: app.versionCode, versionName: app.versionName },
    createElement('uses-sdk', {
      minSdkVersion: MIN_SDK_VERSION,
      targetSdkVersion: TARGET_SDK_VERSION,
    }),
    createElement('uses-permission', { name: 'android.permission.VIBRATE' }),
    application,
  );
  manifest.attributes.push({ name: 'package', value: app.applicationId });
  return manifest;
}
