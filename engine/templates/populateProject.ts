import { convertBlocksToScripts } from '../compiler/blocks/printer/convertBlocksToScripts';
import type { Language } from '../i18n/messages';
import type { ScriptLanguage } from '../project/primitives';
import type { Transaction } from '../project/ProjectReader';
import type { ProjectStore } from '../project/ProjectStore';
import type { AssetContents } from '../project/storage/projectDirectory';
import { GameBuilder } from './GameBuilder';
import type { ProjectTemplate } from './ProjectTemplate';
import type { PackSource } from './TemplateAssets';
import { TemplateAssets } from './TemplateAssets';

function convertAllBlocks(transaction: Transaction, language: ScriptLanguage): void {
  const ownerIds = new Set(transaction.listRecords('eventBlock').map(({ ownerId }) => ownerId));
  for (const ownerId of ownerIds) convertBlocksToScripts(transaction, ownerId, language);
}

/** Adds a template's content to an empty project. In a code project, its blocks become scripts. */
export async function populateProject(
  store: ProjectStore,
  template: ProjectTemplate,
  language: Language,
  packSource: PackSource,
): Promise<AssetContents> {
  const assets = new TemplateAssets();
  for (const packKey of template.packKeys) await assets.loadPack(store, packKey, packSource);
  const build = await template.loadBuildFunction();
  const { scriptMode } = store.getProject();
  store.runEdit((transaction) => build(new GameBuilder(transaction, language, assets)));
  // A second edit, because a prefab passes a change on only to instances from earlier edits.
  if (scriptMode !== 'blocks')
    store.runEdit((transaction) => convertAllBlocks(transaction, scriptMode));
  return assets.usedContents;
}
