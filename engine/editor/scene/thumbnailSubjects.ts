import type { ElementProps } from '../../catalog/elements/elementKinds';
import type { TileChunks } from '../../project/chunkTables';
import { isSmallTable } from '../../project/chunkTables';
import { createId } from '../../project/primitives';
import type { ProjectReader } from '../../project/ProjectReader';
import type { AssetRecord } from '../../project/records/asset';
import type { ElementRecord } from '../../project/records/element';
import { getDefaultContent } from '../../project/records/element';
import type { ElementOverrides } from '../../project/records/elementOverrides';
import { applyOverrides } from '../../project/records/elementOverrides';
import { RecordTable } from '../../project/RecordTable';
import type { LineMeasurer } from '../../math/textMetrics';
import type { Steps } from '../../tasks/steps';
import type { ElementPreset } from '../commands/addCommands';
import { ZERO_VECTOR } from '../geometry/vectors';
import { downsampleTilemap } from '../tiles/downsampleTilemap';
import { SceneIndex } from './SceneIndex';

/** All that decides how a thumbnail looks, and nothing else, so that it can be a cache key. */
export interface ThumbnailSubject {
  /** In tree order, with the root first and at the origin. */
  parts: (Pick<ElementRecord, 'kind' | 'props' | 'transform' | 'layer'> & {
    parentIndex: number | null;
  })[];
  assets: AssetRecord[];
}

/** A thumbnail of a larger subtree shows its first elements. */
const MAX_PART_COUNT = 64;
const CONTAINER_ID = 'thumbnail';

const idsByChunks = new WeakMap<TileChunks, string>();

/** Lists the assets that `elements` refer to, with the image of each sheet. */
export function listShownAssets(
  reader: ProjectReader,
  elements: readonly Pick<ElementRecord, 'props'>[],
): AssetRecord[] {
  const assets = new Set<AssetRecord>();
  function addAsset(id: unknown): void {
    const asset = typeof id === 'string' ? reader.findRecord('asset', id) : undefined;
    if (asset) assets.add(asset);
    if (asset?.type === 'animation') addAsset(asset.imageId);
  }
  for (const { props } of elements) Object.values(props).forEach(addAsset);
  return [...assets];
}

function createSubject(reader: ProjectReader, parts: ThumbnailSubject['parts']): ThumbnailSubject {
  parts[0].transform = { ...parts[0].transform, pos: ZERO_VECTOR };
  return { parts, assets: listShownAssets(reader, parts) };
}

function isLargeTilemap(props: ElementRecord['props']): props is ElementProps<'tilemap'> {
  return 'chunks' in props && !isSmallTable(props.chunks);
}

function getChunksId(chunks: TileChunks): string {
  const id = idsByChunks.get(chunks) ?? createId();
  idsByChunks.set(chunks, id);
  return id;
}

/** Returns a JSON value that identifies the thumbnail. An id stands for the cells of a large tile map. */
export function getSubjectKey({ parts, assets }: ThumbnailSubject): unknown {
  const partKeys = parts.map(({ props, ...part }) => ({
    ...part,
    props: isLargeTilemap(props) ? { ...props, chunks: getChunksId(props.chunks) } : props,
  }));
  return { parts: partKeys, assets };
}

/** Replaces each large tile map by a coarser one, which bounds the time that rendering takes. */
export function* downsampleSubject({ parts, assets }: ThumbnailSubject): Steps<ThumbnailSubject> {
  const shownParts: ThumbnailSubject['parts'] = [];
  for (const part of parts) {
    const props = isLargeTilemap(part.props) ? yield* downsampleTilemap(part.props) : part.props;
    shownParts.push({ ...part, props });
  }
  return { parts: shownParts, assets };
}

export function createElementSubject(reader: ProjectReader, root: ElementRecord): ThumbnailSubject {
  const parts: ThumbnailSubject['parts'] = [];
  function addPart(element: ElementRecord, parentIndex: number | null): void {
    const { id, kind, props, transform, layer } = element;
    const index = parts.push({ kind, props, transform, layer, parentIndex }) - 1;
    for (const childId of reader.listChildIds(id)) {
      if (parts.length === MAX_PART_COUNT) return;
      const child = reader.getRecord('element', childId);
      if (child.visible) addPart(child, index);
    }
  }
  addPart(root, null);
  return createSubject(reader, parts);
}

export function createPresetSubject(
  reader: ProjectReader,
  preset: ElementPreset,
): ThumbnailSubject {
  const { kind, props, transform, layer } = applyOverrides(
    getDefaultContent(preset.kind),
    preset as ElementOverrides,
  );
  return createSubject(reader, [{ kind, props, transform, layer, parentIndex: null }]);
}

/** Whether the subject has a part that draws something, so that a picture says more than an icon. */
export function hasPicture({ parts }: ThumbnailSubject): boolean {
  return parts.some(
    ({ kind, props }) =>
      kind === 'sprite' ||
      kind === 'mesh' ||
      ('chunks' in props && Object.keys(props.chunks).length > 0),
  );
}

/** Returns the subject as a scene of its own. */
export function createSubjectIndex(
  reader: ProjectReader,
  { parts, assets }: ThumbnailSubject,
  measureLine: LineMeasurer,
): SceneIndex {
  const elements = parts.map(
    ({ parentIndex, ...content }, index) =>
      ({
        ...getDefaultContent(content.kind),
        ...content,
        recordType: 'element',
        id: `${index}`,
        containerId: CONTAINER_ID,
        parentId: parentIndex === null ? null : `${parentIndex}`,
        order: `${index}`.padStart(3, '0'),
        prefabId: null,
        templateElementId: null,
      }) as ElementRecord,
  );
  return new SceneIndex(
    new RecordTable([reader.getProject(), ...assets, ...elements]),
    CONTAINER_ID,
    measureLine,
  );
}
