import { AppError } from '../../errors/AppError';
import type { AnyRecord } from '../records/recordTypes';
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
} from './fileSchemas';
import { createDamagedFileError, parseJsonFile } from './parseJsonFile';
import type { ContainedElement } from './resolveElements';
import { resolveElements } from './resolveElements';

interface FileContent {
  records: AnyRecord[];
  elements?: ContainedElement[];
}

/** Throws `project.formatTooNew` or `project.fileDamaged`. */
export function parseProjectFile(text: string): ProjectFile {
  const { formatVersion } = parseJsonFile(PROJECT_FILE_PATH, text, formatVersionSchema);
  if (formatVersion > FORMAT_VERSION) throw new AppError('project.formatTooNew', { formatVersion });
  return parseJsonFile(PROJECT_FILE_PATH, text, projectFileSchema);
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

/** Leaves out a joint, variable or block whose element a Git merge has removed. */
function listContainerContent(container: AnyRecord, content: ContainerContent): FileContent {
  const containerId = container.id;
  const ownerIds = new Set<string | null>([containerId, ...content.elements.map(({ id }) => id)]);
  const joints = content.joints.filter(({ aId, bId }) => ownerIds.has(aId) && ownerIds.has(bId));
  const variables = content.variables.filter(({ ownerId }) => ownerIds.has(ownerId));
  const events = content.events.filter(({ ownerId }) => ownerIds.has(ownerId));
  return {
    records: [
      container,
      ...joints.map((joint) => ({ recordType: 'joint' as const, containerId, ...joint })),
      ...variables.map((variable) => ({
        recordType: 'variable' as const,
        containerId,
        ...variable,
      })),
      ...events.map((event) => ({ recordType: 'eventBlock' as const, containerId, ...event })),
    ],
    elements: content.elements.map((stored) => ({ containerId, stored })),
  };
}

function parseRecordFile(path: string, text: string, directory: string): FileContent {
  if (directory === 'blocks') {
    return {
      records: [{ recordType: 'customBlock', ...parseJsonFile(path, text, customBlockFileSchema) }],
    };
  }
  if (directory === 'scenes') {
    const file = parseJsonFile(path, text, sceneFileSchema);
    const { elements, joints, variables, events, ...scene } = file;
    return listContainerContent({ recordType: 'scene', ...scene }, file);
  }
  const file = parseJsonFile(path, text, prefabFileSchema);
  const rootCount = file.elements.filter((element) => !element.parentId).length;
  if (rootCount !== 1)
    throw createDamagedFileError(path, `expected 1 root element, found ${rootCount}`);
  return listContainerContent({ recordType: 'prefab', id: file.id, name: file.name }, file);
}

function parseFile(path: string, text: string): FileContent {
  if (path === PROJECT_FILE_PATH) return { records: [] };
  if (path === ASSET_INDEX_PATH)
    return { records: parseJsonFile(path, text, assetIndexSchema).assets };
  if (isScriptPath(path)) return { records: [createScriptRecord(path, text)] };
  if (isWorkflowPath(path)) return { records: [createWorkflowRecord(path, text)] };
  const location = parseRecordFilePath(path);
  if (!location) return { records: [] };
  const content = parseRecordFile(path, text, location.directory);
  const [{ id }] = content.records;
  if (id !== location.id) throw createDamagedFileError(path, `expected the file name ${id}.json`);
  return content;
}

/**
 * The inverse of `serializeProject`. Throws `project.formatTooNew`, or `project.fileMissing` or
 * `project.fileDamaged` with the `path` at fault.
 */
export function parseProject(textByPath: ReadonlyMap<string, string>): AnyRecord[] {
  const projectText = textByPath.get(PROJECT_FILE_PATH);
  if (projectText === undefined)
    throw new AppError('project.fileMissing', { path: PROJECT_FILE_PATH });
  const projectFile = parseProjectFile(projectText);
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
    const { records, elements = [] } = parseFile(path, text);
    for (const record of records) recordsById.set(requireNewId(path, record.id), record);
    for (const element of elements)
      elementsById.set(requireNewId(path, element.stored.id), element);
  }
  return [...recordsById.values(), ...resolveElements(elementsById)];
}
