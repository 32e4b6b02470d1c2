import { getAssetName } from '../../../assets/assetPaths';
import type { ValueType } from '../../../catalog/gameplayDeclarations';
import type { ProjectReader } from '../../../project/ProjectReader';
import { listVisibleVariables } from '../../../project/visibleVariables';

/** Returns how code refers to a record: by its name, or by its path or id if the name would find another. */
export function getReferenceName(
  reader: ProjectReader,
  ownerId: string,
  type: ValueType,
  id: string,
): string {
  if (type === 'variable') {
    const { name } = reader.getRecord('variable', id);
    const element = reader.findRecord('element', ownerId);
    const visible = listVisibleVariables(reader, element?.containerId ?? ownerId, element?.id);
    const found = visible.find((variable) => variable.name === name);
    return !found || found.id === id ? name : id;
  }
  if (type === 'scene' || type === 'prefab') {
    const { name } = reader.getRecord(type, id);
    return reader.listRecords(type).some((other) => other.name === name && other.id !== id)
      ? id
      : name;
  }
  const asset = reader.getRecord('asset', id);
  const name = getAssetName(asset);
  return reader
    .listRecords('asset')
    .some((other) => other !== asset && other.type === asset.type && getAssetName(other) === name)
    ? asset.path
    : name;
}
