import { deriveId } from '../primitives';
import type { ProjectReader } from '../ProjectReader';
import type { ElementContent, ElementRecord } from '../records/element';
import { getDefaultContent } from '../records/element';
import type { AnyRecord } from '../records/recordTypes';
import type { StoredElement } from '../records/storedElement';
import { toStoredElement } from '../records/storedElement';
import {
  ASSET_INDEX_PATH,
  findRecordFilePath,
  parseRecordFilePath,
  PROJECT_FILE_PATH,
} from './filePaths';
import { FORMAT_VERSION } from './fileSchemas';
import { formatArrayItem, formatJson } from './formatJson';

const storedElements = new WeakMap<
  ElementRecord,
  { base: ElementContent; stored: StoredElement }
>();

function storeElement(reader: ProjectReader, element: ElementRecord): StoredElement {
  const base =
    reader.findRecord('element', element.templateElementId) ?? getDefaultContent(element.kind);
  const cached = storedElements.get(element);
  if (cached?.base === base) return cached.stored;
  const stored = toStoredElement(element, base);
  // An instance keeps its position when the template's root moves.
  if (element.prefabId) stored.transform = { ...stored.transform, pos: element.transform.pos };
  storedElements.set(element, { base, stored });
  return stored;
}

/** Caches the element's text, so that serializing its file later takes less time. */
export function prepareElementText(reader: ProjectReader, element: ElementRecord): void {
  formatArrayItem(storeElement(reader, element));
}

function omitImpliedFields(record: AnyRecord): object {
  return { ...record, recordType: undefined, containerId: undefined };
}

function sortById<Item extends { id: string }>(items: Item[]): Item[] {
  return items.sort((first, second) => (first.id < second.id ? -1 : 1));
}

function storeRecords(records: AnyRecord[]): object[] {
  return sortById(records).map(omitImpliedFields);
}

const sortedElementIds = new WeakMap<AnyRecord, string[]>();

/** Most edits add and remove no element, so the order of the previous save usually still holds. */
function listSortedElements(reader: ProjectReader, container: AnyRecord): ElementRecord[] {
  const elements = reader.listInContainer('element', container.id);
  const previousElements = sortedElementIds
    .get(container)
    ?.map((id) => reader.findRecord('element', id));
  const hasSameIds =
    previousElements?.length === elements.length &&
    previousElements.every((element) => element?.containerId === container.id);
  if (hasSameIds) return previousElements as ElementRecord[];
  sortById(elements);
  sortedElementIds.set(
    container,
    elements.map(({ id }) => id),
  );
  return elements;
}

function storeContainer(reader: ProjectReader, container: AnyRecord): object {
  const elements = listSortedElements(reader, container);
  return {
    ...omitImpliedFields(container),
    elements: elements.map((element) => storeElement(reader, element)),
    joints: storeRecords(reader.listInContainer('joint', container.id)),
    variables: storeRecords(reader.listInContainer('variable', container.id)),
    events: storeRecords(reader.listInContainer('eventBlock', container.id)),
  };
}

/** Returns the text of one project file, or null if no record belongs in it. */
export function serializeProjectFile(reader: ProjectReader, path: string): string | null {
  if (path === PROJECT_FILE_PATH) {
    return formatJson({
      formatVersion: FORMAT_VERSION,
      ...omitImpliedFields(reader.getProject()),
      variables: storeRecords(reader.listOwnedBy('variable', null)),
      uiThemes: storeRecords(reader.listRecords('uiTheme')),
    });
  }
  if (path === ASSET_INDEX_PATH)
    return formatJson({ assets: storeRecords(reader.listRecords('asset')) });

  const location = parseRecordFilePath(path);
  if (!location) {
    const id = deriveId(path);
    return (reader.findRecord('script', id) ?? reader.findRecord('workflow', id))?.source ?? null;
  }
  if (location.directory === 'blocks') {
    const customBlock = reader.findRecord('customBlock', location.id);
    return customBlock ? formatJson(omitImpliedFields(customBlock)) : null;
  }
  const container = reader.findRecord(
    location.directory === 'scenes' ? 'scene' : 'prefab',
    location.id,
  );
  return container ? formatJson(storeContainer(reader, container)) : null;
}

/** Returns the text of every project file by its path. Asset contents are not included. */
export function serializeProject(reader: ProjectReader): Map<string, string> {
  const fileRecords = (['scene', 'prefab', 'customBlock', 'script', 'workflow'] as const).flatMap(
    (type) => reader.listRecords(type),
  );
  const paths = [
    PROJECT_FILE_PATH,
    ASSET_INDEX_PATH,
    ...fileRecords.map((record) => findRecordFilePath(reader, record) as string),
  ];
  return new Map(paths.sort().map((path) => [path, serializeProjectFile(reader, path) as string]));
}
