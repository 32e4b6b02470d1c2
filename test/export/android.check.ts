import assert from 'node:assert/strict';
import { createHash, randomBytes } from 'node:crypto';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import { deflateSync } from 'node:zlib';

import ApkReader from '@devicefarmer/adbkit-apkreader';
import { drawDefaultIcon } from '@glowsmith/engine/export/android/drawDefaultIcon';
import { writeExportSettings } from '@glowsmith/engine/export/exportSettings';
import { localWorker, openExportFixture } from '@glowsmith/engine/export/testing/exportFixtures';
import { verifyApkSignature } from '@glowsmith/engine/export/testing/verifyApkSignature';
import { addSoundAsset } from '@glowsmith/engine/project/testing/openTestSession';
import { unzipSync, zipSync } from 'fflate';
import nodeApk from 'node-apk';
import { PNG } from 'pngjs';

import { writeAndroidStandIns } from './androidStandIns';
import { createTemporaryDirectory, runTool } from './externalTools';

const PASSWORD = 'secret-1';
const SETTINGS = {
  appName: 'Coin Hopper é <&> 🎮',
  applicationId: 'com.example.coin_hopper',
  versionName: '2.1',
  versionCode: 300,
  iconAssetId: null,
};
const directory = createTemporaryDirectory();
const runInDirectory = (command, ...parameters) => runTool(command, parameters, { cwd: directory });

const keystore = await localWorker.createKeystore({
  ownerName: 'Studio',
  alias: 'upload',
  password: PASSWORD,
});
const { fileSystem, session, build } = await openExportFixture({ orientation: 'landscape' });
await addSoundAsset(session, 'assets/music.ogg', new Uint8Array(randomBytes(1_200_000)));
await writeExportSettings(fileSystem, session.filesDirectory, SETTINGS);
const signing = {
  keystore,
  credentials: { storePassword: PASSWORD, alias: 'upload', keyPassword: '' },
};
const apk = Buffer.from(await build('apk', { signing }));
const aab = await build('aab', { signing });
writeFileSync(`${directory}/game.apk`, apk);
writeFileSync(`${directory}/game.aab`, aab);
writeFileSync(`${directory}/key.p12`, keystore);

describe('the APK', () => {
  test('passes unzip’s integrity test', () => {
    assert.match(runInDirectory('unzip', '-t', 'game.apk'), /No errors detected/);
  });

  test('has a manifest in which adbkit-apkreader finds the settings', async () => {
    const manifest = await (await ApkReader.open(`${directory}/game.apk`)).readManifest();
    assert.deepEqual(
      [manifest.application.label, manifest.package, manifest.versionName, manifest.versionCode],
      [SETTINGS.appName, SETTINGS.applicationId, '2.1', 300],
    );
    assert.deepEqual({ ...manifest.usesSdk }, { minSdkVersion: 24, targetSdkVersion: 36 });
  });

  test('launches an exported Activity in the project’s orientation', async () => {
    const [{ name, exported, screenOrientation }] = (
      await (await ApkReader.open(`${directory}/game.apk`)).readManifest()
    ).application.launcherActivities;
    const sensorLandscape = 6;
    assert.deepEqual(
      [name, exported, screenOrientation],
      ['org.glowsmith.player.GameActivity', true, sensorLandscape],
    );
  });

  test('has an icon that node-apk resolves through the resource table', async () => {
    const reader = new nodeApk.Apk(`${directory}/game.apk`);
    const [resource] = (await reader.getResources()).resolve(
      (await reader.getManifestInfo()).applicationIcon,
    );
    const icon = await reader.extract(resource.value);
    assert.deepEqual(new Uint8Array(icon), drawDefaultIcon());
    assert.equal(PNG.sync.read(icon).width, 192);
  });

  test('stores resources.arsc uncompressed on a 4-byte boundary', () => {
    assert.equal(apk.indexOf(unzipSync(apk)['resources.arsc']) % 4, 0);
  });

  test('is signed by the certificate that keytool lists', () => {
    const listing = runInDirectory(
      'keytool',
      '-list',
      '-keystore',
      'key.p12',
      '-storepass',
      PASSWORD,
    );
    assert.ok(listing.includes(verifyApkSignature(apk).fingerprint256));
  });
});

describe('the DEX', () => {
  runInDirectory('unzip', '-q', 'game.apk');
  const dex = readFileSync(`${directory}/classes.dex`);
  // Debian installs enjarify for the system's Python only.
  const translationReport = runTool('enjarify', ['--output', 'game.jar', 'game.apk'], {
    cwd: directory,
    env: { ...process.env, PYTHON: '/usr/bin/python3' },
  });
  runInDirectory('javac', '-d', 'classes', ...writeAndroidStandIns(`${directory}/sources`));
  const runActivity = (...parameters) =>
    runInDirectory(
      'java',
      '-Xverify:all',
      '-cp',
      'classes:game.jar',
      'driver.Driver',
      ...parameters,
    )
      .trim()
      .split('\n');
  const requestUrl = (url) => runActivity('36', 'request', url).at(-1);

  test('is translated by enjarify without an error', () => {
    assert.match(translationReport, /3 classes translated successfully, 0 classes had errors/);
  });

  test('states its own size and SHA-1', () => {
    assert.equal(dex.readUInt32LE(32), dex.length);
    assert.deepEqual(dex.subarray(12, 32), createHash('sha1').update(dex.subarray(32)).digest());
  });

  test('has the Adler-32 that zlib computes', () => {
    assert.equal(dex.readUInt32LE(8), deflateSync(dex.subarray(12)).subarray(-4).readUInt32BE());
  });

  test('configures the WebView and follows the Activity’s lifecycle', () => {
    assert.deepEqual(runActivity('36', 'lifecycle'), [
      'setJavaScriptEnabled true',
      'setDomStorageEnabled true',
      'setAllowFileAccess false',
      'setMediaPlaybackRequiresUserGesture false',
      'loadUrl https://appassets.androidplatform.net/index.html',
      'onResume',
      'setSystemUiVisibility 4102',
      'onPause',
      'destroy',
    ]);
  });

  for (const [path, mimeType] of [
    ['index.html', 'text/html'],
    ['player.js', 'text/javascript'],
  ]) {
    test(`serves ${path} from the assets`, () => {
      assert.equal(
        requestUrl(`https://appassets.androidplatform.net/${path}`),
        `${mimeType} ${statSync(`${directory}/assets/game/${path}`).size}`,
      );
    });
  }

  for (const url of [
    'https://appassets.androidplatform.net/missing.js',
    'https://example.com/index.html',
    'data:,text',
  ]) {
    test(`declines ${url}`, () => assert.equal(requestUrl(url), 'declined'));
  }

  test('restarts after the WebView’s process dies', () => {
    assert.deepEqual(runActivity('36', 'crash').slice(-2), ['recreate', 'true']);
  });

  test('stays open when the game handles predictive Back', () => {
    assert.equal(runActivity('33', 'back', 'true').at(-1), 'predictiveBack');
  });

  test('leaves on Back before Android 13 when the game ignores it', () => {
    assert.deepEqual(runActivity('32', 'back', 'false').slice(-2), [
      'legacyBack',
      'moveTaskToBack',
    ]);
  });
});

describe('the AAB', () => {
  const files = unzipSync(aab);
  const verifyWithJarsigner = (fileName) =>
    runInDirectory(
      'jarsigner',
      '-verify',
      '-strict',
      '-keystore',
      'key.p12',
      '-storepass',
      PASSWORD,
      fileName,
      'upload',
    );
  const decodeMessage = (path) => runTool('protoc', ['--decode_raw'], { input: files[path] });

  test('is verified by jarsigner', () => {
    assert.match(verifyWithJarsigner('game.aab'), /jar verified/);
  });

  test('fails jarsigner after one byte of the game is flipped', () => {
    const changedGame = files['base/assets/game/game.js'].map((byte, index) =>
      index === 0 ? byte ^ 1 : byte,
    );
    writeFileSync(
      `${directory}/changed.aab`,
      zipSync({ ...files, 'base/assets/game/game.js': changedGame }),
    );
    assert.throws(() => verifyWithJarsigner('changed.aab'), /digest error/);
  });

  for (const [path, expectedText] of [
    ['BundleConfig.pb', '1.15.6'],
    ['base/manifest/AndroidManifest.xml', SETTINGS.applicationId],
    ['base/resources.pb', 'res/mipmap-xxxhdpi/icon.png'],
  ]) {
    test(`has a ${path} that protoc decodes`, () =>
      assert.ok(decodeMessage(path).includes(`"${expectedText}"`)));
  }
});
