import { propertiesByKind } from '../catalog/elements/elementKinds';
import type { PropertyDeclaration } from '../catalog/propertyDeclarations';
import { isPropertyVisible } from '../catalog/propertyDeclarations';
import type { ProjectReader } from '../project/ProjectReader';

/** Lists the distinct names of the elements that show an asset which the project no longer has. */
export function listElementsWithDeletedAssets(reader: ProjectReader): string[] {
  const { dimension } = reader.getProject();
  const assetPropertiesByKind = new Map(
    Object.entries(propertiesByKind).map(([kind, { properties }]) => [
      kind,
      Object.entries<PropertyDeclaration>(properties).filter(([, { type }]) => type === 'asset'),
    ]),
  );
  const names = new Set<string>();
  for (const element of reader.listRecords('element')) {
    const props: Record<string, unknown> = element.props;
    for (const [key, declaration] of assetPropertiesByKind.get(element.kind) ?? []) {
      const assetId = props[key] as string | null;
      if (
        assetId !== null &&
        !reader.findRecord('asset', assetId) &&
        isPropertyVisible(declaration, props, dimension)
      )
        names.add(element.name);
    }
  }
  return [...names];
}
