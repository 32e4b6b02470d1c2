import { randomBytes } from 'node:crypto';

import { strToU8, unzipSync, zipSync } from 'fflate';

import { listFiles } from '../files/listFiles';
import { addSoundAsset } from '../project/testing/openTestSession';
import { extractProjectZip } from './projectZip';
import { localWorker, openExportFixture } from './testing/exportFixtures';
import { decodeEntryName } from './zip/decodeEntryName';

const CONTENT = strToU8('content');

async function exportProject() {
  const fixture = await openExportFixture();
  const { fileSystem, session } = fixture;
  await addSoundAsset(session, 'assets/café/saut é.ogg', Uint8Array.of(1, 2, 3));
  await fileSystem.writeText(`${session.filesDirectory}/.nojekyll`, '');
  const archive = await fixture.build('project-zip');

  async function readDirectory(directory) {
    const paths = await listFiles(fileSystem, directory);
    return Object.fromEntries(
      await Promise.all(
        paths.map(async (path) => [path, await fileSystem.readBytes(`${directory}/${path}`)]),
      ),
    );
  }
  async function extractArchive(bytes) {
    await fileSystem.writeBytes('/output/import.zip', bytes);
    await extractProjectZip({
      fileSystem,
      worker: localWorker,
      archivePath: '/output/import.zip',
      filesDirectory: '/imported',
    });
    return readDirectory('/imported');
  }
  return {
    ...fixture,
    archive,
    extractArchive,
    files: await readDirectory(session.filesDirectory),
  };
}

const renameFiles = (files, rename) =>
  Object.fromEntries(Object.entries(files).map(([path, bytes]) => [rename(path), bytes]));

/** Overwrites the size that the central directory states for the last entry. */
function stateLastEntrySize(archive, sizeBytes) {
  const buffer = Buffer.from(archive);
  buffer.writeUInt32LE(sizeBytes, buffer.lastIndexOf('PK\x01\x02') + 24);
  return buffer;
}

test('another ZIP reader finds the project’s files in the export', async () => {
  const { archive, files } = await exportProject();
  expect(unzipSync(archive)).toEqual(files);
});

test('an import restores every file', async () => {
  const { archive, files, extractArchive } = await exportProject();
  expect(await extractArchive(archive)).toEqual(files);
});

test.each(['.git/config', 'release.jks'])('the export leaves out %s', async (path) => {
  const { fileSystem, session, build } = await exportProject();
  await fileSystem.makeDirectory(`${session.filesDirectory}/.git`);
  await fileSystem.writeBytes(`${session.filesDirectory}/${path}`, CONTENT);
  expect(Object.keys(unzipSync(await build('project-zip')))).not.toContain(path);
});

test.each([
  ['inside a top-level directory', (files) => renameFiles(files, (path) => `My game/${path}`)],
  [
    'by macOS',
    (files) => ({
      ...renameFiles(files, (path) => `game/${path.normalize('NFD')}`),
      '__MACOSX/game/._project.json': CONTENT,
      'game/.DS_Store': CONTENT,
    }),
  ],
  ['with backslashes', (files) => renameFiles(files, (path) => path.replaceAll('/', '\\'))],
  ['with its Git repository', (files) => ({ ...files, '.git/config': CONTENT })],
])('a project re-zipped %s imports the same', async (_description, convertFiles) => {
  const { files, extractArchive } = await exportProject();
  expect(await extractArchive(zipSync(convertFiles(files)))).toEqual(files);
});

test('a file of several inflate steps is restored', async () => {
  const { files, extractArchive } = await exportProject();
  const content = strToU8(randomBytes(300_000).toString('hex'));
  const importedFiles = await extractArchive(zipSync({ ...files, 'notes.txt': content }));
  expect(Buffer.compare(importedFiles['notes.txt'], content)).toBe(0);
});

test('a name in code page 437 is decoded', () => {
  expect(decodeEntryName(Uint8Array.of(0x63, 0x61, 0x66, 0x82))).toBe('café');
});

test.each([
  '../outside.txt',
  'assets/../../outside.txt',
  '/outside.txt',
  '..\\outside.txt',
  'C:\\outside.txt',
])('the entry %s is refused before any file is written', async (path) => {
  const { fileSystem, files, extractArchive } = await exportProject();
  await expect(extractArchive(zipSync({ ...files, [path]: CONTENT }))).rejects.toMatchObject({
    code: 'export.zipUnsafePath',
  });
  expect(await fileSystem.getStatus('/imported')).toBeNull();
});

test.each([
  [
    'an entry above 100 MB',
    ({ archive }) => stateLastEntrySize(archive, 100 * 1024 * 1024 + 1),
    'export.fileTooLarge',
  ],
  [
    'an entry longer than its stated size',
    ({ files }) =>
      stateLastEntrySize(zipSync({ ...files, 'zeros.txt': new Uint8Array(100_000) }), 10),
    'export.zipDamaged',
  ],
  ['a truncated archive', ({ archive }) => archive.subarray(0, -30), 'export.zipDamaged'],
  ['an empty file', () => new Uint8Array(), 'export.zipDamaged'],
  ['a web game', () => zipSync({ 'index.html': CONTENT }), 'export.zipHasNoProject'],
  [
    'two projects',
    () => zipSync({ 'a/project.json': CONTENT, 'b/project.json': CONTENT }),
    'export.zipHasSeveralProjects',
  ],
  [
    'paths that differ only in case',
    ({ files }) => zipSync({ ...files, 'Project.json': CONTENT }),
    'export.zipDuplicatePath',
  ],
])('an import refuses %s', async (_description, createArchive, code) => {
  const fixture = await exportProject();
  await expect(fixture.extractArchive(createArchive(fixture))).rejects.toMatchObject({ code });
});
