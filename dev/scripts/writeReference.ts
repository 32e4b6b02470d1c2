import { mkdir, writeFile } from 'node:fs/promises';

import { BEHAVIOR_CATEGORIES } from '@glowsmith/engine/behaviors/behaviorDeclarations';
import { BEHAVIORS } from '@glowsmith/engine/behaviors/behaviorRegistry';
import { BlockTexts } from '@glowsmith/engine/blocks/BlockTexts';
import { animationProperties } from '@glowsmith/engine/catalog/elements/animation';
import { bodyProperties } from '@glowsmith/engine/catalog/elements/body';
import { propertiesByKind } from '@glowsmith/engine/catalog/elements/elementKinds';
import { environmentProperties } from '@glowsmith/engine/catalog/elements/environment';
import { jointProperties } from '@glowsmith/engine/catalog/elements/joint';
import { transformProperties } from '@glowsmith/engine/catalog/elements/transform';
import type {
  PropertyDeclaration,
  PropertySet,
} from '@glowsmith/engine/catalog/propertyDeclarations';
import { loadFrontEnd } from '@glowsmith/engine/compiler/loadFrontEnd';
import { translateMessage } from '@glowsmith/engine/i18n/createTranslator';
import { createCatalogLabels } from '@glowsmith/engine/locales/catalog/catalogLabels';
import { unitMessages } from '@glowsmith/engine/locales/catalog/units';
import type { Dimension, ScriptLanguage } from '@glowsmith/engine/project/primitives';

// Usage: npm run docs:reference

const OUTPUT_DIRECTORY = 'docs/reference';
const LANGUAGE_TITLES: Record<ScriptLanguage, string> = { csharp: 'C#', java: 'Java', cpp: 'C++' };
const labels = createCatalogLabels('en');
const blockTexts = new BlockTexts('en');

function formatTable(headings: string[], rows: string[][]): string {
  const formatRow = (cells: string[]): string =>
    `| ${cells.map((cell) => cell.replaceAll('|', '\\|')).join(' | ')} |`;
  return rows.length > 0
    ? [headings, headings.map(() => '---'), ...rows].map(formatRow).join('\n')
    : '';
}

function formatDimension({ dimension }: { dimension?: Dimension }): string {
  return dimension ? ` (${dimension.toUpperCase()})` : '';
}

function formatType(declaration: PropertyDeclaration): string {
  if (declaration.type === 'option') return declaration.options.join(', ');
  if (declaration.type === 'asset') return `${declaration.assetType} asset`;
  return 'unit' in declaration && declaration.unit
    ? `${declaration.type} (${translateMessage(unitMessages[declaration.unit], 'en')})`
    : declaration.type;
}

function formatProperties({ key: setKey, properties }: PropertySet): string {
  return formatTable(
    ['Property', 'Key', 'Type', 'Default'],
    Object.entries(properties).map(([key, declaration]) => [
      labels.getPropertyLabel(setKey, key) + formatDimension(declaration),
      `\`${key}\``,
      formatType(declaration),
      `\`${JSON.stringify(declaration.default)}\``,
    ]),
  );
}

function listElementSections(): string[] {
  const propertySets = [
    transformProperties,
    ...Object.values(propertiesByKind),
    bodyProperties,
    jointProperties,
    animationProperties,
    environmentProperties,
  ];
  return propertySets
    .filter(({ properties }) => Object.keys(properties).length > 0)
    .flatMap((set) => [`## ${labels.getSetLabel(set.key)}`, formatProperties(set)]);
}

function listBehaviorSections(): string[] {
  return BEHAVIOR_CATEGORIES.flatMap((category) => [
    `## ${labels.getSetLabel(`behaviorCategory.${category}`)}`,
    ...BEHAVIORS.filter((behavior) => behavior.category === category).flatMap((behavior) => [
      `### ${labels.getSetLabel(behavior.key)}${formatDimension(behavior)}`,
      `\`${behavior.key}\`. ${labels.getSetLabel(`${behavior.key}.description`)}`,
      formatProperties(behavior),
    ]),
  ]);
}

async function listApiSections(language: ScriptLanguage): Promise<string[]> {
  return (await loadFrontEnd(language)).listApiReference().flatMap(({ typeName, members }) => [
    `## ${typeName}`,
    formatTable(
      ['Member', 'Effect'],
      members.map(({ signature, catalogKey }) => [
        `\`${signature}\``,
        blockTexts.findText(`${catalogKey}.help`) ?? '',
      ]),
    ),
  ]);
}

async function writePage(name: string, title: string, sections: string[]): Promise<void> {
  const paragraphs = [
    `# ${title}`,
    'Generated from the catalog by `npm run docs:reference`.',
    ...sections,
  ];
  await writeFile(`${OUTPUT_DIRECTORY}/${name}.md`, `${paragraphs.filter(Boolean).join('\n\n')}\n`);
}

async function writeReference(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writePage('elements', 'Element properties', listElementSections());
  await writePage('behaviors', 'Behaviors', listBehaviorSections());
  for (const [language, title] of Object.entries(LANGUAGE_TITLES))
    await writePage(
      language,
      `${title} gameplay API`,
      await listApiSections(language as ScriptLanguage),
    );
}

writeReference();
