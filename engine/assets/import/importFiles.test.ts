import { describe, expect, jest, test } from '@jest/globals';

import { describeError } from '../../errors/describeError';
import { listExternalUris, readGlbContainer } from '../models/readGlbContainer';
import { listPrimaryEntries } from '../packs/listPrimaryEntries';
import { packProjectAssets } from '../packs/packProjectAssets';
import { planPackImport, readResourcePack } from '../packs/readResourcePack';
import { writeResourcePack } from '../packs/writeResourcePack';
import { openImportSession, packWorker } from '../testing/openImportSession';
import {
  createMp3,
  createPng,
  createSheetJson,
  createTexturedGlb,
  createTriangleGlb,
  createWav,
  encodeJson,
} from '../testing/sampleFiles';
import { createSourceFile } from './SourceFile';
import { strToU8, zipSync } from 'fflate';

const png = createPng(32, 16);
const sheetJson = encodeJson(createSheetJson(['a', 'b']));
const kitModel = createTexturedGlb('Textures/color%20map.png');
const listErrorCodes = (report) => report.failedFiles.map(({ error }) => error.code);

describe('a batch', () => {
  test('is one undo entry', async () => {
    const { session, importBytes, listPaths } = await openImportSession();
    await importBytes({ 'a.png': png, 'b.wav': createWav(), 'c.glb': createTriangleGlb() });
    expect(listPaths()).toEqual(['assets/a.png', 'assets/b.wav', 'assets/c.glb']);
    session.history.undo();
    expect(listPaths()).toEqual([]);
  });

  test('keeps its valid files when another one fails', async () => {
    const { importBytes, listPaths } = await openImportSession();
    await importBytes({ 'notes.txt': png, 'a.png': png });
    expect(listPaths()).toEqual(['assets/a.png']);
  });

  test('adds nothing when it is cancelled after its first file', async () => {
    const { importBytes, listPaths } = await openImportSession();
    const signal = { aborted: false };
    const onProgress = ({ completedCount }) => (signal.aborted = completedCount === 1);
    await expect(
      importBytes({ 'a.png': png, 'b.png': png }, { signal, onProgress }),
    ).rejects.toMatchObject({ code: 'cancelled' });
    expect(listPaths()).toEqual([]);
  });

  test('is saved with the bytes that were picked', async () => {
    const { session, fileSystem, importBytes } = await openImportSession();
    await importBytes({ 'a.png': png });
    await session.save();
    expect(await fileSystem.readBytes(`${session.filesDirectory}/assets/a.png`)).toEqual(png);
  });
});

describe('a refused file', () => {
  test.each(['movie.mp4', 'scene.gltf', 'README', 'image.gif'])(
    '%s is an unsupported file type',
    async (name) => {
      const { failedFiles } = await (await openImportSession()).importBytes({ [name]: png });
      expect(describeError(failedFiles[0].error, 'en')).toBe('Unsupported file type');
    },
  );

  test('over 50 MB is never read', async () => {
    const readBytes = jest.fn();
    const report = await (
      await openImportSession()
    ).importSourceFiles([{ path: 'a.png', sizeBytes: 50 * 2 ** 20 + 1, readBytes }]);
    expect(listErrorCodes(report)).toEqual(['assets.fileTooLarge']);
    expect(readBytes).not.toHaveBeenCalled();
  });

  test.each(['a.png', 'a.ogg', 'a.glb', 'a.json'])(
    '%s without content is reported as empty',
    async (name) => {
      const report = await (await openImportSession()).importBytes({ [name]: new Uint8Array() });
      expect(listErrorCodes(report)).toEqual(['assets.emptyFile']);
    },
  );

  test.each(
    Object.entries({
      'a.png': png,
      'a.wav': createWav(),
      'a.mp3': createMp3(9),
      'a.glb': createTriangleGlb(),
    }),
  )('%s without its second half is reported as truncated', async (name, bytes) => {
    const report = await (
      await openImportSession()
    ).importBytes({ [name]: bytes.slice(0, bytes.length / 2) });
    expect(listErrorCodes(report)).toEqual(['assets.truncatedFile']);
  });

  test.each(['a.png', 'a.mp3', 'a.glb'])(
    '%s that holds a web page is reported as damaged',
    async (name) => {
      const report = await (
        await openImportSession()
      ).importBytes({ [name]: strToU8('<html>Not found</html>') });
      expect(listErrorCodes(report)).toEqual(['assets.damagedFile']);
    },
  );
});

describe('a file name', () => {
  test.each([
    ['HERO.PNG', 'assets/HERO.png'],
    ['герой ❤.png', 'assets/герой ❤.png'],
    ['cafe\u0301.png', 'assets/café.png'],
    ['really a png.jpeg', 'assets/really a png.png'],
    ['what?: "x".png', 'assets/what__ _x_.png'],
    ['../../.git/hook.png', 'assets/asset/asset/git/hook.png'],
  ])('%s is stored as %s', async (name, expectedPath) => {
    const { importBytes, listPaths } = await openImportSession();
    await importBytes({ [name]: png });
    expect(listPaths()).toEqual([expectedPath]);
  });

  test('that is in use, in any letter case, gets a number', async () => {
    const { importBytes, listPaths } = await openImportSession();
    await importBytes({ 'hero.png': png });
    await importBytes({ 'Hero.png': createPng(1, 1) });
    expect(listPaths()).toEqual(['assets/Hero 2.png', 'assets/hero.png']);
  });
});

test.each([
  [32, 32],
  [33, 100],
])('an image of %d pixels gets %d pixels a metre', async (side, expectedDensity) => {
  const { importedFiles } = await (
    await openImportSession()
  ).importBytes({ 'a.png': createPng(side, side) });
  expect(importedFiles[0].asset.pixelsPerUnit).toBe(expectedDensity);
});

describe('an external texture', () => {
  test('among the picked files is embedded in the stored model', async () => {
    const { session, importBytes, getAsset } = await openImportSession();
    await importBytes({ 'tree.glb': kitModel, 'Color Map.PNG': png });
    const { json } = readGlbContainer(await session.readAssetContent(getAsset('assets/tree.glb')));
    expect(listExternalUris(json)).toEqual([]);
    expect(json.bufferViews[json.images[0].bufferView].byteLength).toBe(png.length);
  });

  test('is taken from the project, with a notice', async () => {
    const { importBytes } = await openImportSession();
    await importBytes({ 'color map.png': png }, { directory: 'assets/kit' });
    const { importedFiles } = await importBytes({ 'tree.glb': kitModel });
    expect(importedFiles[0].notices).toEqual([{ code: 'projectImageUsed', name: 'color map.png' }]);
  });

  test('is not guessed when two different project images have its name', async () => {
    const { importBytes } = await openImportSession();
    await importBytes({ 'castle/color map.png': png, 'city/color map.png': createPng(32, 16, 9) });
    expect(listErrorCodes(await importBytes({ 'tree.glb': kitModel }))).toEqual([
      'assets.missingFile',
    ]);
  });

  test('is requested by name once for all the models of a batch', async () => {
    const requestMissingFile = jest.fn(async () => createSourceFile('palette.png', png));
    const report = await (
      await openImportSession()
    ).importBytes({ 'a.glb': kitModel, 'b.glb': kitModel }, { requestMissingFile });
    expect(requestMissingFile.mock.calls).toEqual([
      [{ missingName: 'color map.png', referrerName: 'a.glb' }],
    ]);
    expect(report.failedFiles).toEqual([]);
  });
});

test('an animation uses the image picked with it, not an older one of the same name', async () => {
  const { importBytes, getAsset } = await openImportSession();
  await importBytes({ 'sheet.png': createPng(64, 64) });
  await importBytes({ 'walk.json': sheetJson, 'sheet.png': png });
  expect(getAsset('assets/walk.json').imageId).toBe(getAsset('assets/sheet 2.png').id);
});

describe('a resource pack', () => {
  const details = { title: 'Forest', license: 'CC0-1.0' };
  const packBytes = writeResourcePack(details, [
    { path: 'sprites/sheet.png', bytes: png, pixelsPerUnit: 16 },
    { path: 'sprites/walk.json', bytes: sheetJson },
    { path: 'jump.wav', bytes: createWav() },
  ]);
  async function importPack(bytes, entryPaths?) {
    const project = await openImportSession();
    const { files, ...options } = planPackImport(
      await readResourcePack(bytes, packWorker),
      entryPaths,
    );
    await project.importSourceFiles(files, options);
    return project;
  }

  test('is added below a directory with its title', async () => {
    expect((await importPack(packBytes)).listPaths()).toEqual([
      'assets/Forest/jump.wav',
      'assets/Forest/sprites/sheet.png',
      'assets/Forest/sprites/walk.json',
    ]);
  });

  test('lists an animation without its image', async () => {
    const files = await listPrimaryEntries(await readResourcePack(packBytes, packWorker));
    expect(files.map(({ path }) => path)).toEqual(['sprites/walk.json', 'jump.wav']);
  });

  test('adds one animation together with its image', async () => {
    expect((await importPack(packBytes, ['sprites/walk.json'])).listPaths()).toEqual([
      'assets/Forest/sprites/sheet.png',
      'assets/Forest/sprites/walk.json',
    ]);
  });

  test('passes the settings of an entry to its asset', async () => {
    expect(
      (await importPack(packBytes)).getAsset('assets/Forest/sprites/sheet.png').pixelsPerUnit,
    ).toBe(16);
  });

  test('made from an animation restores its frames and clips', async () => {
    const source = await importPack(packBytes);
    const animation = source.getAsset('assets/Forest/sprites/walk.json');
    const target = await importPack(await packProjectAssets(source.session, [animation], details));
    expect(target.getAsset('assets/Forest/walk.json')).toMatchObject({
      frames: animation.frames,
      clips: animation.clips,
    });
  });

  test.each([
    ['assets.newerPack', { formatVersion: 2 }],
    ['assets.invalidPack', { entries: [{ path: '../a.png' }] }],
    ['assets.packEntryMissing', { entries: [{ path: 'a.png' }] }],
  ])('is refused with %s', async (code, fields) => {
    const bytes = zipSync({ 'pack.json': encodeJson({ formatVersion: 1, ...details, ...fields }) });
    await expect(readResourcePack(bytes, packWorker)).rejects.toMatchObject({ code });
  });
});
