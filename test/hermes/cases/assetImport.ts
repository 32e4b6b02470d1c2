import { planPackImport, readResourcePack } from '@glowsmith/engine/assets/packs/readResourcePack';
import { writeResourcePack } from '@glowsmith/engine/assets/packs/writeResourcePack';
import { openImportSession, packWorker } from '@glowsmith/engine/assets/testing/openImportSession';
import {
  createMp3,
  createPng,
  createSheetJson,
  createTriangleGlb,
  createWav,
  encodeJson,
} from '@glowsmith/engine/assets/testing/sampleFiles';

export async function run() {
  const bytesByPath = {
    'sheet.png': createPng(32, 16),
    'Бег.JSON': encodeJson(createSheetJson(['run_1.png', 'run_2.png'])),
    'jump.wav': createWav(),
    'music.mp3': createMp3(40),
    'tree.glb': createTriangleGlb({ animations: [{ channels: [], samplers: [] }] }),
    'truncated.glb': createTriangleGlb().slice(0, 100),
  };
  const packBytes = writeResourcePack(
    { title: 'غابة', license: 'CC0-1.0' },
    Object.entries(bytesByPath).map(([path, bytes]) => ({ path, bytes })),
  );
  const { files, ...options } = planPackImport(await readResourcePack(packBytes, packWorker));
  const { session, importSourceFiles } = await openImportSession();
  const { importedFiles, failedFiles } = await importSourceFiles(files, options);
  await session.close();
  return {
    // Ids are random.
    assets: importedFiles.map(({ asset }) => ({ ...asset, id: null, imageId: null })),
    failures: failedFiles.map(({ fileName, error }) => `${fileName}: ${error}`),
  };
}
