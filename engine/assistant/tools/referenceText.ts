import { BEHAVIORS } from '../../behaviors/behaviorRegistry';
import { BLOCK_DECLARATIONS } from '../../blocks/declarations/blockCatalog';
import { animationProperties } from '../../catalog/elements/animation';
import { bodyProperties } from '../../catalog/elements/body';
import { propertiesByKind } from '../../catalog/elements/elementKinds';
import { environmentProperties } from '../../catalog/elements/environment';
import { transformProperties } from '../../catalog/elements/transform';
import type { ParameterDeclaration } from '../../catalog/gameplayDeclarations';
import type { PropertyDeclaration, PropertySet } from '../../catalog/propertyDeclarations';
import type { ApiReferenceSection } from '../../compiler/languageFrontEnd';
import { createCatalogLabels } from '../../locales/catalog/catalogLabels';
import type { Dimension, ScriptLanguage } from '../../project/primitives';
import type { ProjectReader } from '../../project/ProjectReader';

export const REFERENCE_TOPICS = ['properties', 'behaviors', 'blocks', 'code'] as const;
export type ReferenceTopic = (typeof REFERENCE_TOPICS)[number];

/** What only a language's compiler can produce. */
export interface CodeReference {
  exampleSource: string;
  sections: ApiReferenceSection[];
}

export type LoadCodeReference = (language: ScriptLanguage) => Promise<CodeReference>;

function isInDimension(declaration: { dimension?: Dimension }, dimension: Dimension): boolean {
  return (declaration.dimension ?? dimension) === dimension;
}

function formatProperty(key: string, declaration: PropertyDeclaration): string {
  const type =
    declaration.type === 'option'
      ? declaration.options.join('|')
      : declaration.type === 'asset'
        ? `${declaration.assetType} asset`
        : declaration.type;
  const unit = 'unit' in declaration ? ` ${declaration.unit}` : '';
  return `${key}: ${type}${unit} = ${JSON.stringify(declaration.default)}`;
}

function formatProperties({ properties }: PropertySet, dimension: Dimension): string {
  return Object.entries(properties)
    .filter(([, declaration]) => isInDimension(declaration, dimension))
    .map(([key, declaration]) => formatProperty(key, declaration))
    .join('; ');
}

function formatParameters(
  parameters: readonly (Pick<ParameterDeclaration, 'name' | 'options'> & { type: string })[],
): string {
  return parameters
    .map(({ name, type, options }) => `${name}: ${options?.join('|') ?? type}`)
    .join(', ');
}

function listBlockLines(dimension: Dimension): string[] {
  return BLOCK_DECLARATIONS.filter((block) => isInDimension(block, dimension)).map(
    ({ key, shape, slots, returns, payload }) =>
      `${shape} ${key}(${formatParameters(slots)})${returns ? ` -> ${returns}` : ''}${payload?.length ? ` locals: ${formatParameters(payload)}` : ''}`,
  );
}

async function listCodeLines(
  language: ScriptLanguage,
  loadCodeReference: LoadCodeReference,
): Promise<string[]> {
  const { exampleSource, sections } = await loadCodeReference(language);
  return [
    `Example script (${language}):\n${exampleSource}`,
    ...sections.flatMap(({ typeName, members }) =>
      members.map(({ signature }) => `${typeName}: ${signature}`),
    ),
  ];
}

/** Lists the catalog for the project's dimension and language, one declaration on each line. */
export async function listReferenceLines(
  reader: ProjectReader,
  topic: ReferenceTopic,
  loadCodeReference: LoadCodeReference,
): Promise<string[]> {
  const { dimension, scriptMode } = reader.getProject();
  const { getSetLabel } = createCatalogLabels('en');
  switch (topic) {
    case 'properties':
      return [
        ...[transformProperties, bodyProperties, animationProperties, environmentProperties].map(
          (set) => `${set.key} { ${formatProperties(set, dimension)} }`,
        ),
        ...Object.entries(propertiesByKind).map(
          ([kind, set]) => `props of ${kind} { ${formatProperties(set, dimension)} }`,
        ),
      ];
    case 'behaviors':
      return BEHAVIORS.filter((behavior) => isInDimension(behavior, dimension)).map(
        (behavior) =>
          `${behavior.key}: ${getSetLabel(`${behavior.key}.description`)} { ${formatProperties(behavior, dimension)} }`,
      );
    case 'blocks':
      return listBlockLines(dimension);
    case 'code':
      return listCodeLines(
        scriptMode === 'blocks'
          ? (reader.listRecords('script')[0]?.language ?? 'csharp')
          : scriptMode,
        loadCodeReference,
      );
  }
}
