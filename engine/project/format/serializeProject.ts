import { strToU8 } from 'fflate';

import { sceneProperties } from '../../catalog/elements/scene';
import type { Steps } from '../../tasks/steps';
import type { ChangeSet } from '../changeSet';
import { deriveId } from '../primitives';
import type { ProjectReader } from '../ProjectReader';
import type { ElementRecord } from '../records/element';
import { getDefaultContent } from '../records/element';
import type { AnyRecord, ContainedRecordType, RecordType } from '../records/recordTypes';
import type { StoredElement } from '../records/storedElement';
import { toStoredElement } from '../records/storedElement';
import {
  ASSET_INDEX_PATH,
  findRecordFilePath,
  findContainerId,
  isInSameContainer,
  parseRecordFilePath,
  PROJECT_FILE_PATH,
} from './filePaths';
import { FORMAT_VERSION } from './fileSchemas';
import { encodeJson, formatArrayItem, formatArrayItemInSteps, formatJson } from './formatJson';
import { RecordArrayText } from './RecordArrayText';

const CONTAINER_FIELDS: Record<string, ContainedRecordType> = {
  elements: 'element',
  joints: 'joint',
  variables: 'variable',
  events: 'eventBlock',
};

function storeElement(reader: ProjectReader, element: ElementRecord): StoredElement {
  const base =
    reader.findRecord('element', element.templateElementId) ?? getDefaultContent(element.kind);
  const stored = toStoredElement(element, base);
  // An instance keeps its position when the template's root moves.
  if (element.prefabId) stored.transform = { ...stored.transform, pos: element.transform.pos };
  return stored;
}

function omitImpliedFields(record: AnyRecord): object {
  const fields = { ...record, recordType: undefined, containerId: undefined };
  const hasDefaultIterations =
    record.recordType === 'scene' &&
    record.physicsIterations === sceneProperties.properties.physicsIterations.default;
  return hasDefaultIterations ? { ...fields, physicsIterations: undefined } : fields;
}

function storeRecords(records: AnyRecord[]): object[] {
  return records.sort((first, second) => (first.id < second.id ? -1 : 1)).map(omitImpliedFields);
}

type ArraysByType = Partial<Record<RecordType, RecordArrayText>>;

/** Formats the files of a project. After `markChanged`, it formats only the records that changed. */
export class ProjectSerializer {
  private readonly arraysByContainerId = new Map<string | null, ArraysByType>();
  /** An asset's frames or recipe can be too long to format in one step. */
  private readonly preparedAssets = new Map<string, { asset: AnyRecord; text: string }>();

  constructor(private readonly reader: ProjectReader) {}

  /** Call it after the project has applied `changes`. */
  markChanged(changes: ChangeSet): void {
    if (this.arraysByContainerId.size === 0) return;
    for (const { id, before, after } of changes) {
      if (after) this.markOutdated(after);
      if (before && !isInSameContainer(before, after)) this.markOutdated(before);
      // An instance is stored as its difference from the template.
      if (!this.reader.hasInstances(id)) continue;
      for (const instance of this.reader.listInstancesOf(id)) this.markOutdated(instance);
    }
  }

  /** Does in advance the part of `encodeFile` that takes long. The steps can be abandoned. */
  *prepareFile(path: string): Steps {
    if (path === ASSET_INDEX_PATH) yield* this.prepareAssets();
    for (const [, array] of this.listArrays(path)) yield* array.prepareRuns();
  }

  /** Returns the text of one project file, or null if no record belongs in it. */
  serializeFile(path: string): string | null {
    const content = this.findContent(path);
    if (content === null || typeof content === 'string') return content;
    return formatJson(
      content,
      this.listArrays(path).map(([key, array]) => [key, array.listItemTexts()]),
    );
  }

  /** Like `serializeFile`, as UTF-8. Records that have not changed cost one copy of their bytes. */
  encodeFile(path: string): Uint8Array | null {
    const content = this.findContent(path);
    if (content === null) return null;
    if (typeof content === 'string') return strToU8(content);
    return encodeJson(
      content,
      this.listArrays(path).map(([key, array]) => [key, array.listEncodedRuns()]),
    );
  }

  /** Returns a source file's text, or a record file's fields without those of `listArrays`. */
  private findContent(path: string): string | object | null {
    const { reader } = this;
    if (path === PROJECT_FILE_PATH) {
      return {
        formatVersion: FORMAT_VERSION,
        ...omitImpliedFields(reader.getProject()),
        variables: storeRecords(reader.listOwnedBy('variable', null)),
        uiThemes: storeRecords(reader.listRecords('uiTheme')),
      };
    }
    if (path === ASSET_INDEX_PATH) return {};

    const location = parseRecordFilePath(path);
    if (!location) {
      const id = deriveId(path);
      return (reader.findRecord('script', id) ?? reader.findRecord('workflow', id))?.source ?? null;
    }
    const type = ({ blocks: 'customBlock', scenes: 'scene', prefabs: 'prefab' } as const)[
      location.directory
    ];
    const record = reader.findRecord(type, location.id);
    return record ? omitImpliedFields(record) : null;
  }

  private listArrays(path: string): [key: string, array: RecordArrayText][] {
    if (path === ASSET_INDEX_PATH) return [['assets', this.getArray('asset', null)]];
    const location = parseRecordFilePath(path);
    if (!location || location.directory === 'blocks') return [];
    return Object.entries(CONTAINER_FIELDS).map(([key, type]) => [
      key,
      this.getArray(type, location.id),
    ]);
  }

  private getArray(
    type: ContainedRecordType | 'asset',
    containerId: string | null,
  ): RecordArrayText {
    const arraysByType = this.arraysByContainerId.get(containerId) ?? {};
    this.arraysByContainerId.set(containerId, arraysByType);
    let array = arraysByType[type];
    if (!array) {
      const records: AnyRecord[] =
        type === 'asset'
          ? this.reader.listRecords(type)
          : this.reader.listInContainer(type, containerId as string);
      array = new RecordArrayText(
        records.map(({ id }) => id),
        (id) => this.formatRecord(this.reader.findRecord(type, id), containerId),
      );
      arraysByType[type] = array;
    }
    return array;
  }

  private *prepareAssets(): Steps {
    for (const id of this.preparedAssets.keys())
      if (!this.reader.findRecord('asset', id)) this.preparedAssets.delete(id);
    for (const asset of this.reader.listRecords('asset')) {
      if (this.preparedAssets.get(asset.id)?.asset === asset) continue;
      const text = yield* formatArrayItemInSteps(omitImpliedFields(asset));
      this.preparedAssets.set(asset.id, { asset, text });
      yield;
    }
  }

  private formatRecord(record: AnyRecord | undefined, containerId: string | null): string | null {
    if (!record || findContainerId(record) !== containerId) return null;
    const prepared = this.preparedAssets.get(record.id);
    if (prepared?.asset === record) return prepared.text;
    return formatArrayItem(
      record.recordType === 'element'
        ? storeElement(this.reader, record)
        : omitImpliedFields(record),
    );
  }

  private markOutdated(record: AnyRecord): void {
    this.arraysByContainerId
      .get(findContainerId(record))
      ?.[record.recordType]?.markOutdated(record.id);
  }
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
  const serializer = new ProjectSerializer(reader);
  return new Map(paths.sort().map((path) => [path, serializer.serializeFile(path) as string]));
}
