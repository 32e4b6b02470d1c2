import { randomBytes } from 'node:crypto';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { pathToFileURL } from 'node:url';

import { ProjectLibrary } from '@glowsmith/engine/project/storage/ProjectLibrary';
import { createTestProject } from '@glowsmith/engine/project/testing/createTestProject';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

import { deviceFilePicker } from './deviceFilePicker';
import { deviceFileSystem as fileSystem } from './deviceFileSystem';
import { device } from './testing/nativeFileMocks';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => jest.requireActual('./testing/nativeFileMocks').reactNativeFsMock,
);
jest.mock(
  'expo-file-system',
  () => jest.requireActual('./testing/nativeFileMocks').expoFileSystemMock,
);
jest.mock('../resolveBundledAsset', () => ({}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
}));

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

let directory;
beforeEach(() => {
  directory = mkdtempSync(`${tmpdir()}/device files `);
  device.freeSpaceBytes = 2 ** 34;
  jest.clearAllMocks();
});
afterEach(() => rmSync(directory, { recursive: true }));

describe.each(['android', 'ios'])('the file system on %s', (platform) => {
  beforeEach(() => {
    device.platform = platform;
  });

  test('a project that is edited and reopened has the edit', async () => {
    const library = new ProjectLibrary(fileSystem, directory);
    const localId = await library.createProject(createTestProject().store);
    await library.renameProject(localId, 'Renamed');
    expect((await library.openProject(localId)).store.getProject().name).toBe('Renamed');
  });

  test.each(['move', 'copyFile'])(
    '%s refuses an existing destination and keeps it',
    async (method) => {
      await fileSystem.writeText(`${directory}/source`, 'new');
      await fileSystem.writeText(`${directory}/destination`, 'old');
      await expect(
        fileSystem[method](`${directory}/source`, `${directory}/destination`),
      ).rejects.toThrow('EEXIST');
      expect(await fileSystem.readText(`${directory}/destination`)).toBe('old');
    },
  );
});

describe('the file system', () => {
  test.each(['100% [final] #2?.png', 'a%20b.png', 'بطل.png'])(
    'both libraries find the same file for %s',
    async (name) => {
      await fileSystem.writeBytes(`${directory}/${name}`, Uint8Array.of(1, 2, 3));
      expect(await fileSystem.listDirectory(directory)).toMatchObject([
        { name, sizeBytes: 3, isDirectory: false },
      ]);
    },
  );

  test('a range that spans appended bytes stops at the end of the file', async () => {
    await fileSystem.appendBytes(`${directory}/file`, Uint8Array.of(1, 2));
    await fileSystem.appendBytes(`${directory}/file`, Uint8Array.of(3));
    expect([...(await fileSystem.readByteRange(`${directory}/file`, 1, 10))]).toEqual([2, 3]);
  });

  test('reading a range leaves no handle open', async () => {
    await fileSystem.writeText(`${directory}/file`, 'text');
    await fileSystem.readByteRange(`${directory}/file`, 0, 1);
    expect(device.openHandleCount).toBe(0);
  });

  test('a large file is written whole, in calls of at most 2 MB', async () => {
    const bytes = randomBytes(5 * 2 ** 20);
    await fileSystem.writeBytes(`${directory}/file`, bytes);
    expect(bytes.equals(await fileSystem.readBytes(`${directory}/file`))).toBe(true);
    expect(device.largestWriteLength).toBe(2 * 2 ** 20);
  });

  test('an append on a full device is refused before the native call', async () => {
    Object.assign(device, { freeSpaceBytes: 2, largestWriteLength: 0 });
    await expect(
      fileSystem.appendBytes(`${directory}/file`, new Uint8Array(3)),
    ).rejects.toMatchObject({ code: 'device.storageFull' });
    expect(device.largestWriteLength).toBe(0);
  });

  test('a missing path has no status', async () => {
    expect(await fileSystem.getStatus(`${directory}/missing`)).toBeNull();
  });

  test('removing a missing path succeeds', async () => {
    await expect(fileSystem.remove(`${directory}/missing`)).resolves.toBeUndefined();
  });

  test('a write on a full device names the cause', async () => {
    device.freeSpaceBytes = 2;
    await expect(fileSystem.writeText(`${directory}/file`, 'text')).rejects.toMatchObject({
      code: 'device.storageFull',
    });
  });
});

describe('the file picker', () => {
  function createCachedCopy(name) {
    writeFileSync(`${directory}/${name}`, '12345');
    return pathToFileURL(`${directory}/${name}`).href;
  }

  test('a document has a readable path and a size, even if its provider reports none', async () => {
    getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [{ name: 'robot.glb', uri: createCachedCopy('copy.glb') }],
    });
    expect(await deviceFilePicker.pickDocuments({ allowsMultiple: true })).toEqual([
      { name: 'robot.glb', path: `${directory}/copy.glb`, sizeBytes: 5 },
    ]);
  });

  test('picking documents requests no permission', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    await deviceFilePicker.pickDocuments({ allowsMultiple: true });
    expect(requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  });

  test('cancelling gives no files', async () => {
    requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await deviceFilePicker.pickImages({ allowsMultiple: false })).toEqual([]);
  });

  test('a converted photo is named with the extension of its content', async () => {
    requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
    launchImageLibraryAsync.mockResolvedValue({
      canceled: false,
      assets: [{ fileName: 'IMG_1.HEIC', uri: createCachedCopy('copy.jpg') }],
    });
    expect(await deviceFilePicker.pickImages({ allowsMultiple: false })).toMatchObject([
      { name: 'IMG_1.jpg' },
    ]);
  });

  function pickPhoto(mimeType, renderAsync) {
    requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
    launchImageLibraryAsync.mockResolvedValue({
      canceled: false,
      assets: [{ fileName: 'IMG_1.heic', mimeType, uri: createCachedCopy('copy.jpeg') }],
    });
    ImageManipulator.manipulate.mockReturnValue({ renderAsync, release() {} });
    return deviceFilePicker.pickImages({ allowsMultiple: true });
  }

  test.each([
    ['image/heic', 'jpeg'],
    ['image/gif', 'png'],
  ])('a photo of type %s is replaced by its conversion to %s', async (mimeType, extension) => {
    const files = await pickPhoto(mimeType, async () => ({
      saveAsync: async ({ format }) => ({ uri: createCachedCopy(`converted.${format}`) }),
      release() {},
    }));
    expect(files).toMatchObject([
      { name: `IMG_1.${extension}`, path: `${directory}/converted.${extension}` },
    ]);
    expect(readdirSync(directory)).toEqual([`converted.${extension}`]);
  });

  test('a photo that the phone cannot decode is passed on for import to report', async () => {
    expect(
      await pickPhoto('image/x-adobe-dng', () =>
        Promise.reject(new Error('Could not load the image')),
      ),
    ).toMatchObject([{ path: `${directory}/copy.jpeg` }]);
  });

  test('a denied permission picks images with the system file picker', async () => {
    requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
    getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [{ name: 'hero.png', uri: createCachedCopy('copy.png') }],
    });
    expect(await deviceFilePicker.pickImages({ allowsMultiple: false })).toMatchObject([
      { name: 'hero.png' },
    ]);
  });
});
