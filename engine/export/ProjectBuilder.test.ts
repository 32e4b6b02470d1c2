import { randomBytes } from 'node:crypto';

import { strFromU8, unzipSync } from 'fflate';

import { FakeBuilder } from '../../test/fakes/FakeBuilder';
import { AppError } from '../errors/AppError';
import { createScriptRecord } from '../project/records/textFiles';
import { addSoundAsset } from '../project/testing/openTestSession';
import { ExportHistory } from './ExportHistory';
import { createDefaultSettings, findSettingsErrors, writeExportSettings } from './exportSettings';
import { KeystoreLibrary } from './keystore/KeystoreLibrary';
import { localWorker, openExportFixture } from './testing/exportFixtures';
import { verifyApkSignature } from './testing/verifyApkSignature';

const keystore = await localWorker.createKeystore({
  ownerName: 'Zoë Studio',
  alias: 'Upload',
  password: 'secret-1',
});
const createSigning = (credentials = {}) => ({
  keystore,
  credentials: { storePassword: 'secret-1', alias: 'upload', keyPassword: '', ...credentials },
});

function addBrokenScript(session) {
  session.history.applyEdit((transaction) =>
    transaction.putRecord(createScriptRecord('scripts/Hero.cs', 'class Hero {\n int coins = ;\n}')),
  );
}

describe('an export', () => {
  test('fails with less than 200 MB of free storage', async () => {
    const { fileSystem, build } = await openExportFixture();
    fileSystem.freeSpaceBytes = 200 * 1024 * 1024 - 1;
    await expect(build('project-zip')).rejects.toMatchObject({ code: 'export.storageLow' });
  });

  test('of a game names the first compile error', async () => {
    const { session, build } = await openExportFixture({ scriptMode: 'csharp' });
    addBrokenScript(session);
    await expect(build('web-zip')).rejects.toMatchObject({
      code: 'export.compileFailed',
      parameters: { problem: expect.stringContaining('scripts/Hero.cs:2') },
    });
  });

  test('of the project succeeds despite a compile error', async () => {
    const { session, build } = await openExportFixture({ scriptMode: 'csharp' });
    addBrokenScript(session);
    expect(Object.keys(unzipSync(await build('project-zip')))).toContain('scripts/Hero.cs');
  });

  test('names an asset whose file is missing', async () => {
    const { fileSystem, session, build } = await openExportFixture();
    await addSoundAsset(session, 'assets/jump.wav', Uint8Array.of(1));
    await session.save();
    await fileSystem.remove(`${session.filesDirectory}/assets/jump.wav`);
    await expect(build('web-zip')).rejects.toMatchObject({
      code: 'project.fileMissing',
      parameters: { path: 'assets/jump.wav' },
    });
  });

  test('leaves no file when it is cancelled midway', async () => {
    const { fileSystem, build } = await openExportFixture();
    const signal = { aborted: false };
    const onProgress = ({ step }) => (signal.aborted = step === 'packing');
    await expect(build('web-zip', { signal, onProgress })).rejects.toMatchObject({
      code: 'cancelled',
    });
    expect(await fileSystem.listDirectory('/output')).toEqual([]);
  });

  test('keeps the previous output when it fails', async () => {
    const { fileSystem, build } = await openExportFixture();
    const previousBytes = await build('web-zip');
    await expect(build('apk')).rejects.toMatchObject({ code: 'export.keystoreRequired' });
    expect(await fileSystem.readBytes('/output/export')).toEqual(previousBytes);
  });

  test.each(['2d', '3d'])(
    'of a %s game carries the player of that dimension',
    async (dimension) => {
      const { build } = await openExportFixture({ dimension });
      expect(strFromU8(unzipSync(await build('web-zip'))['player.js'])).toContain(
        `play${dimension}()`,
      );
    },
  );
});

describe('an APK', () => {
  async function buildLargeApk() {
    const { session, build } = await openExportFixture();
    await addSoundAsset(session, 'assets/music.wav', new Uint8Array(randomBytes(1_500_000)));
    return build('apk', { signing: createSigning() });
  }

  test('larger than one digest chunk is signed by the keystore’s certificate', async () => {
    expect(verifyApkSignature(await buildLargeApk()).subject).toBe('CN=Zoë Studio');
  });

  test('fails the signature check after one byte is flipped', async () => {
    const apk = await buildLargeApk();
    apk[1_200_000] ^= 1;
    expect(() => verifyApkSignature(apk)).toThrow('content digest');
  });

  test.each([
    [{ storePassword: 'secret-2' }, 'export.storePasswordWrong'],
    [{ alias: 'release' }, 'export.aliasWrong'],
    [{ keyPassword: 'secret-2' }, 'export.keyPasswordWrong'],
  ])('with %j fails with %s before it compiles', async (credentials, code) => {
    const { session, build } = await openExportFixture();
    addBrokenScript(session);
    await expect(build('apk', { signing: createSigning(credentials) })).rejects.toMatchObject({
      code,
    });
  });

  test.each(['game', 'com.1game', 'com.my-game', 'com..game', 'com.jeué'])(
    'refuses the application id %s',
    async (applicationId) => {
      const { fileSystem, session, build } = await openExportFixture();
      await writeExportSettings(fileSystem, session.filesDirectory, {
        ...createDefaultSettings(session.store.getProject()),
        applicationId,
      });
      await expect(build('apk', { signing: createSigning() })).rejects.toMatchObject({
        code: 'export.applicationIdInvalid',
      });
    },
  );

  test.each(['2048', 'مغامرة', 'Été 3D!', 'new'])(
    'of a project named %s has valid default settings',
    async (name) => {
      const { store } = (await openExportFixture({ name })).session;
      expect(findSettingsErrors(createDefaultSettings(store.getProject()), store).size).toBe(0);
    },
  );
});

describe('the keystore library', () => {
  test('keeps both of two keystores with one name', async () => {
    const library = new KeystoreLibrary((await openExportFixture()).fileSystem, '/documents');
    await library.addKeystore('My key', keystore);
    await library.addKeystore('my key', keystore);
    expect(await library.listFileNames()).toEqual(['My-key.p12', 'my-key-2.p12']);
  });

  test('refuses a file that is not a keystore', async () => {
    const { fileSystem, session } = await openExportFixture();
    const file = { name: 'project.json', path: `${session.filesDirectory}/project.json` };
    await expect(
      new KeystoreLibrary(fileSystem, '/documents').importKeystore(file),
    ).rejects.toMatchObject({ code: 'export.keystoreUnreadable' });
  });
});

describe('the export history', () => {
  async function openHistory() {
    const { fileSystem, session, request } = await openExportFixture({ name: 'Coin Hopper: 2/3' });
    const history = new ExportHistory(fileSystem, session.localDirectory);
    const builder = new FakeBuilder(fileSystem);
    return {
      fileSystem,
      history,
      builder,
      runJob: (format) => history.runJob(builder, { ...request, format }),
    };
  }

  test('names a file after the project', async () => {
    const { runJob } = await openHistory();
    expect((await runJob('web-zip')).fileName).toBe('Coin-Hopper-2-3-web.zip');
  });

  test.each([
    ['export.storageLow', [{ format: 'apk', error: { code: 'export.storageLow' } }]],
    ['cancelled', []],
  ])('after %s lists %j', async (code, expectedJobs) => {
    const { history, builder, runJob } = await openHistory();
    builder.error = new AppError(code);
    await expect(runJob('apk')).rejects.toBe(builder.error);
    expect(await history.listJobs()).toMatchObject(expectedJobs);
  });

  test('deletes the file of the eleventh newest job', async () => {
    const { fileSystem, history, runJob } = await openHistory();
    const oldestJob = await runJob('apk');
    for (let index = 0; index < 10; index++) await runJob('apk');
    expect(await fileSystem.getStatus(history.getOutputPath(oldestJob))).toBeNull();
  });
});
