import type { z } from 'zod';

import { AppError } from '../../errors/AppError';
import type { Steps } from '../../tasks/steps';
import { runAllSteps } from '../../tasks/steps';
import type { AssetRecord } from '../records/asset';
import { prevalidateAsset } from '../records/asset';
import type { AnyRecord } from '../records/recordTypes';
import { storedElementSchema } from '../records/storedElement';
import {
  createScriptRecord,
  createWorkflowRecord,
  isScriptPath,
  isWorkflowPath,
} from '../records/textFiles';
import { ASSET_INDEX_PATH, parseRecordFilePath, PROJECT_FILE_PATH } from './filePaths';
import type { ContainerContent, ProjectFile } from './fileSchemas';
import {
  assetIndexSchema,
  customBlockFileSchema,
  FORMAT_VERSION,
  formatVersionSchema,
  prefabFileSchema,
  projectFileSchema,
  sceneFileSchema,
  storedAssetSchema,
  storedEventSchema,
  storedJointSchema,
  storedVariableSchema,
} from './fileSchemas';
import {
  createDamagedFileError,
  parseArrayItems,
  parseJsonFile,
  parseLongJsonFile,
  parseValue,
} from './parseJsonFile';
import type { ContainedElement } from './resolveElements';
import { resolveElements } from './resolveElements';

interface FileContent {
  records: AnyRecord[];
  elements?: ContainedElement[];
}

/** Returns the fields of `project.json` that `schema` has. Throws `project.formatTooNew` or `project.fileDamaged`. */
export function parseProjectFile<Fields>(text: string, schema: z.ZodType<Fields>): Fields {
  const file = parseJsonFile(PROJECT_FILE_PATH, text, formatVersionSchema);
  const { formatVersion } = file;
  if (formatVersion > FORMAT_VERSION) throw new AppError('project.formatTooNew', { formatVersion });
  return parseValue(PROJECT_FILE_PATH, () => file, schema);
}

function listProjectRecords({
  formatVersion,
  variables,
  uiThemes,
  ...project
}: ProjectFile): AnyRecord[] {
  return [
    { recordType: 'project', ...project },
    ...variables.map((variable) => ({
      recordType: 'variable' as const,
      containerId: null,
      ...variable,
    })),
    ...uiThemes.map((theme) => ({ recordType: 'uiTheme' as const, ...theme })),
  ];
}

/** Throws `project.fileDamaged`. */
export function* parseAssetIndex(text: string): Steps<AssetRecord[]> {
  const file = yield* parseLongJsonFile(ASSET_INDEX_PATH, text, 'assets', assetIndexSchema);
  for (const asset of file.assets) {
    yield* prevalidateAsset(asset);
    yield;
  }
  return yield* parseArrayItems(ASSET_INDEX_PATH, file, 'assets', storedAssetSchema);
}

/** Leaves out a joint, variable or block whose element a Git merge has removed. */
function* parseContainerContent(
  path: string,
  container: AnyRecord,
  content: ContainerContent,
): Steps<Required<FileContent>> {
  const containerId = container.id;
  const elements: ContainedElement[] = [];
  const ownerIds = new Set<string | null>([containerId]);
  for (const stored of yield* parseArrayItems(path, content, 'elements', storedElementSchema)) {
    elements.push({ containerId, stored });
    ownerIds.add(stored.id);
    yield;
  }
  const joints = yield* parseArrayItems(path, content, 'joints', storedJointSchema);
  const variables = yield* parseArrayItems(path, content, 'variables', storedVariableSchema);
  const events = yield* parseArrayItems(path, content, 'events', storedEventSchema);
  const records = [
    container,
    ...joints
      .filter(({ aId, bId }) => ownerIds.has(aId) && ownerIds.has(bId))
      .map((joint) => ({ recordType: 'joint' as const, containerId, ...joint })),
    ...variables
      .filter(({ ownerId }) => ownerIds.has(ownerId))
      .map((variable) => ({ recordType: 'variable' as const, containerId, ...variable })),
    ...events
      .filter(({ ownerId }) => ownerIds.has(ownerId))
      .map((event) => ({ recordType: 'eventBlock' as const, containerId, ...event })),
  ];
  return { records, elements };
}

function* parseRecordFile(path: string, text: string, directory: string): Steps<FileContent> {
  if (directory === 'blocks') {
    return {
      records: [{ recordType: 'customBlock', ...parseJsonFile(path, text, customBlockFileSchema) }],
    };
  }
  if (directory === 'scenes') {
    const file = yield* parseLongJsonFile(path, text, 'elements', sceneFileSchema);
    const { elements, joints, variables, events, ...scene } = file;
    return yield* parseContainerContent(path, { recordType: 'scene', ...scene }, file);
  }
  const file = yield* parseLongJsonFile(path, text, 'elements', prefabFileSchema);
  const prefab = { recordType: 'prefab' as const, id: file.id, name: file.name };
  const content = yield* parseContainerContent(path, prefab, file);
  const rootCount = content.elements.filter(({ stored }) => !stored.parentId).length;
  if (rootCount !== 1)
    throw createDamagedFileError(path, `expected 1 root element, found ${rootCount}`);
  return content;
}

function* parseFile(path: string, text: string): Steps<FileContent> {
  if (path === PROJECT_FILE_PATH) return { records: [] };
  if (path === ASSET_INDEX_PATH) return { records: yield* parseAssetIndex(text) };
  if (isScriptPath(path)) return { records: [createScriptRecord(path, text)] };
  if (isWorkflowPath(path)) return { records: [createWorkflowRecord(path, text)] };
  const location = parseRecordFilePath(path);
  if (!location) return { records: [] };
  const content = yield* parseRecordFile(path, text, location.directory);
  const [{ id }] = content.records;
  if (id !== location.id) throw createDamagedFileError(path, `expected the file name ${id}.json`);
  return content;
}

/**
 * The inverse of `serializeProject`. Throws `project.formatTooNew`, or `project.fileMissing` or
 * `project.fileDamaged` with the `path` at fault.
 */
export function parseProject(textByPath: ReadonlyMap<string, string>): AnyRecord[] {
  return runAllSteps(parseProjectInSteps(textByPath));
}

/** Like `parseProject`, with about one step for each record. */
export function* parseProjectInSteps(textByPath: ReadonlyMap<string, string>): Steps<AnyRecord[]> {
  const projectText = textByPath.get(PROJECT_FILE_PATH);
  if (projectText === undefined)
    throw new AppError('project.fileMissing', { path: PROJECT_FILE_PATH });
  const projectFile = parseProjectFile(projectText, projectFileSchema);
  for (const path of [`scenes/${projectFile.mainSceneId}.json`, ASSET_INDEX_PATH]) {
    if (!textByPath.has(path)) throw new AppError('project.fileMissing', { path });
  }

  const recordsById = new Map(listProjectRecords(projectFile).map((record) => [record.id, record]));
  const elementsById = new Map<string, ContainedElement>();
  function requireNewId(path: string, id: string): string {
    if (recordsById.has(id) || elementsById.has(id))
      throw createDamagedFileError(path, `duplicate id ${id}`);
    return id;
  }
  for (const [path, text] of textByPath) {
    const { records, elements = [] } = yield* parseFile(path, text);
    for (const record of records) recordsById.set(requireNewId(path, record.id), record);
    for (const element of elements) {
      elementsById.set(requireNewId(path, element.stored.id), element);
      yield;
    }
    yield;
  }
  return [...recordsById.values(), ...(yield* resolveElements(elementsById))];
}
