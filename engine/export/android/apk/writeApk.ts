import { createArchiveFile } from '../../ArchiveFile';
import type { SigningKey } from '../../keystore/SigningKey';
import { type ArchiveTarget, writeEntries } from '../../writeArchive';
import { type AndroidApp, createPlayerDex, listContentFiles } from '../AndroidApp';
import { createManifest } from '../manifest';
import { createSigningBlock } from './createSigningBlock';
import { encodeBinaryXml } from './encodeBinaryXml';
import { encodeResourceTable } from './encodeResourceTable';

export async function writeApk(
  target: ArchiveTarget,
  app: AndroidApp,
  key: SigningKey,
): Promise<void> {
  const writer = await writeEntries(target, [
    createArchiveFile('AndroidManifest.xml', encodeBinaryXml(createManifest(app))),
    createArchiveFile('classes.dex', createPlayerDex()),
    createArchiveFile('resources.arsc', encodeResourceTable(app)),
    ...listContentFiles(app),
  ]);
  await writer.finish(await createSigningBlock(target, writer, key));
}
