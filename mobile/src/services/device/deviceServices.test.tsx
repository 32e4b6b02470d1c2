import { createHash } from 'node:crypto';

import { createRef } from 'react';
import { AppState, BackHandler, Linking, Platform, Vibration } from 'react-native';
import { WebView } from 'react-native-webview';
import { act, create } from 'react-test-renderer';

import { deviceAudio } from './deviceAudio';
import { deviceCryptography } from './deviceCryptography';
import { deviceLifecycle, deviceNetwork, deviceTiltSensor } from './deviceEvents';
import { deviceHaptics, deviceScreen } from './deviceFeedback';
import { deviceClipboard, deviceSecureStore, deviceSharing } from './deviceSystemServices';
import { DeviceWebPage } from './DeviceWebPage';
import { phone, resetPhone } from './testing/expoModuleMocks';

jest.mock('expo-audio', () => jest.requireActual('./testing/expoModuleMocks').audioMock);
jest.mock('expo-clipboard', () => jest.requireActual('./testing/expoModuleMocks').clipboardMock);
jest.mock(
  '@dr.pogodin/react-native-fs',
  () => jest.requireActual('./testing/nativeFileMocks').reactNativeFsMock,
);
jest.mock(
  'expo-file-system',
  () => jest.requireActual('./testing/nativeFileMocks').expoFileSystemMock,
);
jest.mock('../resolveBundledAsset', () => ({}));
jest.mock('expo-crypto', () => jest.requireActual('./testing/expoModuleMocks').cryptoMock);
jest.mock('expo-haptics', () => jest.requireActual('./testing/expoModuleMocks').hapticsMock);
jest.mock('expo-keep-awake', () => jest.requireActual('./testing/expoModuleMocks').keepAwakeMock);
jest.mock('expo-network', () => jest.requireActual('./testing/expoModuleMocks').networkMock);
jest.mock(
  'expo-screen-orientation',
  () => jest.requireActual('./testing/expoModuleMocks').orientationMock,
);
jest.mock(
  'expo-secure-store',
  () => jest.requireActual('./testing/expoModuleMocks').secureStoreMock,
);
jest.mock('expo-sensors', () => jest.requireActual('./testing/expoModuleMocks').sensorsMock);
jest.mock('expo-sharing', () => jest.requireActual('./testing/expoModuleMocks').sharingMock);
// The library's own JavaScript runs; only its native view and module are replaced.
jest.mock('react-native-webview/lib/RNCWebViewNativeComponent', () => ({
  __esModule: true,
  default: 'RNCWebView',
  Commands: { postMessage: jest.fn() },
}));
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({
  __esModule: true,
  default: { shouldStartLoadWithLockIdentifier: jest.fn() },
}));

beforeEach(() => {
  resetPhone();
  jest.restoreAllMocks();
});

describe('the web page', () => {
  function renderPage() {
    const props = {
      ref: createRef(),
      html: '<p>Page</p>',
      onMessage: jest.fn(),
      onCrash: jest.fn(),
    };
    let renderer;
    act(() => void (renderer = create(<DeviceWebPage {...props} />)));
    return {
      ...props,
      nativeProps: renderer.root.findByType('RNCWebView').props,
      webViewProps: renderer.root.findByType(WebView).props,
    };
  }

  test('a message from the page arrives as a string', () => {
    const { nativeProps, onMessage } = renderPage();
    nativeProps.onMessage({ nativeEvent: { data: 'ready' } });
    expect(onMessage).toHaveBeenCalledWith('ready');
  });

  test.each([
    ['about:blank', true],
    ['https://example.com/', false],
    ['tel:123', false],
  ])('a navigation to %s is allowed: %s, and opens no other app', (url, isAllowed) => {
    const canOpenUrl = jest.spyOn(Linking, 'canOpenURL');
    renderPage().nativeProps.onShouldStartLoadWithRequest({
      nativeEvent: { url, lockIdentifier: 1 },
    });
    expect(
      jest.requireMock('react-native-webview/lib/NativeRNCWebViewModule').default
        .shouldStartLoadWithLockIdentifier,
    ).toHaveBeenLastCalledWith(isAllowed, 1);
    expect(canOpenUrl).not.toHaveBeenCalled();
  });

  test.each(['onRenderProcessGone', 'onContentProcessDidTerminate'])(
    '%s reports a crash',
    (eventName) => {
      const { webViewProps, onCrash } = renderPage();
      webViewProps[eventName]({ nativeEvent: {} });
      expect(onCrash).toHaveBeenCalledTimes(1);
    },
  );
});

test.each([
  ['android', 1],
  ['ios', -1],
])('gravity points down on an upright %s phone', (platform, reportedY) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const listener = jest.fn();
  deviceTiltSensor.subscribe(listener);
  phone.events.emit('acceleration', { x: 0, y: reportedY, z: 0 });
  expect(listener.mock.calls[0][0].y).toBe(-1);
});

test('the app switcher on iOS counts as leaving the foreground', () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  deviceLifecycle.subscribe(listener);
  addEventListener.mock.calls.at(-1)[1]('inactive');
  expect(listener).toHaveBeenCalledWith(false);
});

test('a handled Back press does not also leave the screen', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  deviceLifecycle.subscribeToBackButton(jest.fn());
  expect(addEventListener.mock.calls[0][1]()).toBe(true);
});

test('a local network without internet access counts as online', async () => {
  phone.networkState = { isConnected: true, isInternetReachable: false };
  expect(await deviceNetwork.isOnline()).toBe(true);
});

test('airplane mode is reported to subscribers', () => {
  const listener = jest.fn();
  deviceNetwork.subscribe(listener);
  phone.events.emit('network', { isConnected: false, isInternetReachable: false });
  expect(listener).toHaveBeenCalledWith(false);
});

test('a phone without Wi-Fi has no local address', async () => {
  expect(await deviceNetwork.getLocalAddress()).toBeNull();
});

test('the screen stays awake until every caller releases it', () => {
  const releaseFirst = deviceScreen.keepAwake();
  deviceScreen.keepAwake();
  releaseFirst();
  expect(phone.keepAwakeTags.size).toBe(1);
});

test('a portrait lock works on a phone that cannot turn upside down', () => {
  deviceScreen.lockOrientation('portrait');
  expect(phone.orientationLock).toBe('PORTRAIT_UP');
});

test('releasing the orientation lock restores the default', () => {
  deviceScreen.lockOrientation('landscape')();
  expect(phone.orientationLock).toBe('DEFAULT');
});

test('refused haptic feedback is a warning, not an unhandled rejection', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  deviceHaptics.play('impact');
  await Promise.resolve();
  expect(warn).toHaveBeenCalledTimes(1);
});

test('a secret is stored for this device only', async () => {
  await deviceSecureStore.setItem('token', 'secret');
  expect(phone.keychain.get('token')).toEqual({
    value: 'secret',
    keychainAccessible: 'thisDeviceOnly',
  });
});

test('a removed secret reads as null', async () => {
  await deviceSecureStore.setItem('token', 'secret');
  await deviceSecureStore.removeItem('token');
  expect(await deviceSecureStore.getItem('token')).toBeNull();
});

test('copied text reaches the system clipboard', async () => {
  await deviceClipboard.writeText('#87FBFF');
  expect(phone.clipboardText).toBe('#87FBFF');
});

test('a shared file whose name has URI characters reaches the share sheet', async () => {
  await deviceSharing.shareFile('/cache/Level #1 50%.zip', 'application/zip');
  expect(phone.sharedPath).toBe('/cache/Level #1 50%.zip');
});

test('SHA-256 of "abc" is the FIPS 180 test vector', async () => {
  expect(await deviceCryptography.computeSha256(Uint8Array.of(97, 98, 99))).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test('more than 1024 random bytes can be requested', () => {
  expect(deviceCryptography.getRandomBytes(2048)).toHaveLength(2048);
});

test('a sound that finishes releases its player', async () => {
  await deviceAudio.playFile('/documents/jump.wav');
  phone.events.emit('playbackStatusUpdate', { currentTime: 1, duration: 1, didJustFinish: true });
  expect(phone.audioPlayerCount).toBe(0);
});

test('a sound that the phone cannot decode finishes with an error', async () => {
  const onStatus = jest.fn();
  await deviceAudio.playFile('/documents/jump.wav', onStatus);
  phone.events.emit('playbackStatusUpdate', { didJustFinish: false, error: 'Cannot Open' });
  expect(onStatus.mock.lastCall[0]).toMatchObject({
    hasFinished: true,
    error: { code: 'assets.unsupportedCodec' },
  });
});

test('data that is hashed from a temporary file has the SHA-256 that Node computes', async () => {
  const bytes = new Uint8Array(3 * 2 ** 20).fill(7);
  expect(await deviceCryptography.computeSha256(bytes)).toBe(
    createHash('sha256').update(bytes).digest('hex'),
  );
});

test.each([
  ['android', 0, []],
  ['android', 30, ['vibration']],
  ['ios', 30, ['impact']],
  ['ios', 500, ['vibration']],
])('on %s a vibration of %d ms gives %j', (platform, durationMilliseconds, expectedEffects) => {
  const effects = [];
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(Vibration, 'vibrate').mockImplementation(() => effects.push('vibration'));
  phone.events.on('impact', () => effects.push('impact'));
  deviceHaptics.vibrate(durationMilliseconds);
  expect(effects).toEqual(expectedEffects);
});

test('stopping a sound twice does not use the released player', async () => {
  const sound = await deviceAudio.playFile('/documents/jump.wav');
  sound.stop();
  expect(() => sound.stop()).not.toThrow();
});
