import { throwIfCancelled } from '../../../errors/cancellation';
import { createArchiveFile, moveIntoDirectory } from '../../ArchiveFile';
import type { SigningKey } from '../../keystore/SigningKey';
import { type ArchiveTarget, writeArchive } from '../../writeArchive';
import { type AndroidApp, createPlayerDex, listContentFiles } from '../AndroidApp';
import { createManifest } from '../manifest';
import {
  encodeBundleConfiguration,
  encodeBundleManifest,
  encodeBundleResources,
} from './bundleMessages';
import { createJarSignature } from './createJarSignature';

export async function writeAab(
  target: ArchiveTarget,
  app: AndroidApp,
  key: SigningKey,
): Promise<void> {
  const files = [
    createArchiveFile('BundleConfig.pb', encodeBundleConfiguration()),
    ...moveIntoDirectory('base', [
      createArchiveFile('manifest/AndroidManifest.xml', encodeBundleManifest(createManifest(app))),
      createArchiveFile('dex/classes.dex', createPlayerDex()),
      createArchiveFile('resources.pb', encodeBundleResources(app)),
      ...listContentFiles(app),
    ]),
  ];

  // Streaming JAR readers need the signature before the entries, so each file is read twice.
  const digestsByPath = new Map<string, Uint8Array>();
  for (const file of files) {
    throwIfCancelled(target.signal);
    digestsByPath.set(file.path, await target.worker.computeSha256(await file.readContent()));
  }
  const signature = await createJarSignature(digestsByPath, key, target.worker);
  const signatureFiles = Object.entries(signature).map(([path, content]) =>
    createArchiveFile(path, content),
  );
  await writeArchive(target, [...signatureFiles, ...files]);
}
