import { getChunkRegions, isSmallTable } from '../../project/chunkTables';
import type { ProjectReader } from '../../project/ProjectReader';
import type { AssetRecord } from '../../project/records/asset';
import type { ElementRecord } from '../../project/records/element';
import { getDefaultContent } from '../../project/records/element';
import type { ElementOverrides } from '../../project/records/elementOverrides';
import { applyOverrides } from '../../project/records/elementOverrides';
import { RecordTable } from '../../project/RecordTable';
import type { LineMeasurer } from '../../math/textMetrics';
import type { ElementPreset } from '../commands/addCommands';
import { ZERO_VECTOR } from '../geometry/vectors';
import { SceneIndex } from './SceneIndex';

/** All that decides how a thumbnail looks, and nothing else, so that its JSON is a cache key. */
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

/** A thumbnail of a large tile map shows its first region. */
function getShownProps({ kind, props }: ElementRecord): ElementRecord['props'] {
  if (kind !== 'tilemap' || isSmallTable(props.chunks)) return props;
  return { ...props, chunks: Object.values(getChunkRegions(props.chunks))[0] };
}

export function createElementSubject(reader: ProjectReader, root: ElementRecord): ThumbnailSubject {
  const parts: ThumbnailSubject['parts'] = [];
  function addPart(element: ElementRecord, parentIndex: number | null): void {
    const { id, kind, transform, layer } = element;
    const props = getShownProps(element);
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
