import type { FileSystem } from '../../files/FileSystem';
import { listFiles } from '../../files/listFiles';
import { mapInBatches } from '../../files/mapInBatches';
import { getParentPath, joinPath } from '../../files/paths';
import { runInSlices } from '../../tasks/steps';
import { isProjectTextPath } from '../format/filePaths';
import { parseProjectInSteps } from '../format/parseProject';
import { serializeProject } from '../format/serializeProject';
import type { ProjectReader } from '../ProjectReader';
import { ProjectStore } from '../ProjectStore';
import { isFileAsset } from '../records/asset';

/** The contents of a project's file assets, by content hash. */
export type AssetContents = ReadonlyMap<string, Uint8Array>;

export async function readProjectTexts(
  fileSystem: FileSystem,
  directory: string,
): Promise<Map<string, string>> {
  const paths = (await listFiles(fileSystem, directory, ['.git'])).filter(isProjectTextPath);
  const texts = await mapInBatches(paths, (path) => fileSystem.readText(joinPath(directory, path)));
  return new Map(paths.map((path, index) => [path, texts[index]]));
}

/** Works in slices. Throws as `parseProject` does. */
export async function loadProjectStore(
  textByPath: ReadonlyMap<string, string>,
): Promise<ProjectStore> {
  const records = await runInSlices(parseProjectInSteps(textByPath));
  return runInSlices(ProjectStore.createInSteps(records));
}

/** Throws as `parseProject` does. */
export async function readProjectDirectory(
  fileSystem: FileSystem,
  directory: string,
): Promise<ProjectStore> {
  return loadProjectStore(await readProjectTexts(fileSystem, directory));
}

export async function writeFiles(
  fileSystem: FileSystem,
  directory: string,
  contentByPath: ReadonlyMap<string, string | Uint8Array>,
): Promise<void> {
  for (const [relativePath, content] of contentByPath) {
    const path = joinPath(directory, relativePath);
    await fileSystem.makeDirectory(getParentPath(path));
    if (typeof content === 'string') await fileSystem.writeText(path, content);
    else await fileSystem.writeBytes(path, content);
  }
}

/** Writes a whole project into a new directory. */
export async function writeProjectDirectory(
  fileSystem: FileSystem,
  directory: string,
  reader: ProjectReader,
  assetContents: AssetContents = new Map(),
): Promise<void> {
  const contentByPath = new Map<string, string | Uint8Array>(serializeProject(reader));
  for (const { path, contentHash } of reader.listRecords('asset').filter(isFileAsset)) {
    const content = assetContents.get(contentHash);
    if (!content) throw new Error(`assetContents has no entry for ${path}`);
    contentByPath.set(path, content);
  }
  await writeFiles(fileSystem, directory, contentByPath);
}
