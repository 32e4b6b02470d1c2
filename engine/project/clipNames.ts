import type { ProjectReader } from './ProjectReader';
import type { ElementRecord } from './records/element';

function findClipAssetId(element: ElementRecord): string | null {
  if (element.kind === 'sprite' && element.props.appearance === 'sheet') return element.props.sheet;
  return element.kind === 'mesh' && element.props.source === 'model' ? element.props.model : null;
}

/** Lists the clips that an element can play: its sheet's or model's, then its keyframe clips. */
export function listClipNames(reader: ProjectReader, element: ElementRecord): string[] {
  const asset = reader.findRecord('asset', findClipAssetId(element));
  const assetClips = asset && 'clips' in asset ? asset.clips : [];
  return [...assetClips, ...(element.animation?.keyframeClips ?? [])].map(({ name }) => name);
}
