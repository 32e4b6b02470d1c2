import { hasErrorCode } from '../../errors/AppError';
import type { FileSystem } from '../../files/FileSystem';
import { joinPath } from '../../files/paths';
import { runInSlices } from '../../tasks/steps';
import { parseProjectInSteps } from '../format/parseProject';
import type { AnyRecord } from '../records/recordTypes';
import type { FileOperation } from './Journal';
import { Journal } from './Journal';
import { LOCAL_LAYOUT } from './localLayout';
import { readProjectTexts } from './projectDirectory';

function createTextOperation(
  directory: string,
  path: string,
  text: string | null | undefined,
): FileOperation {
  return { path: joinPath(directory, path), content: typeof text === 'string' ? { text } : null };
}

/** Makes the last good copy equal to `textByPath`, after files changed outside the editor. */
export async function updateLastGoodCopy(
  fileSystem: FileSystem,
  directory: string,
  textByPath: ReadonlyMap<string, string>,
): Promise<void> {
  const copies = await readProjectTexts(fileSystem, joinPath(directory, LOCAL_LAYOUT.lastGood));
  const operations = [...new Set([...copies.keys(), ...textByPath.keys()])]
    .filter((path) => copies.get(path) !== textByPath.get(path))
    .map((path) => createTextOperation(LOCAL_LAYOUT.lastGood, path, textByPath.get(path)));
  if (operations.length > 0) await new Journal(fileSystem, directory).commit(operations);
}

/**
 * Reads a project, and replaces each damaged file by its last good copy. The damaged text is kept
 * in the local directory. Throws as `parseProject` does if no good copy exists.
 */
export async function readProjectWithRepair(
  fileSystem: FileSystem,
  directory: string,
): Promise<{ records: AnyRecord[]; restoredPaths: string[] }> {
  const textByPath = await readProjectTexts(fileSystem, joinPath(directory, LOCAL_LAYOUT.files));
  const restoredPaths: string[] = [];
  const repairs: FileOperation[] = [];

  async function parseOrRestore(): Promise<AnyRecord[]> {
    try {
      return await runInSlices(parseProjectInSteps(textByPath));
    } catch (error) {
      if (
        !hasErrorCode(error, 'project.fileDamaged') &&
        !hasErrorCode(error, 'project.fileMissing')
      )
        throw error;
      const path = String(error.parameters.path);
      const copyPath = joinPath(directory, LOCAL_LAYOUT.lastGood, path);
      if (restoredPaths.includes(path) || !(await fileSystem.getStatus(copyPath))) throw error;
      const text = await fileSystem.readText(copyPath);
      repairs.push(
        createTextOperation(LOCAL_LAYOUT.damaged, path, textByPath.get(path)),
        createTextOperation(LOCAL_LAYOUT.files, path, text),
      );
      restoredPaths.push(path);
      textByPath.set(path, text);
      return parseOrRestore();
    }
  }

  const records = await parseOrRestore();
  if (repairs.length > 0) await new Journal(fileSystem, directory).commit(repairs);
  return { records, restoredPaths };
}
