import { listBlockRows } from '@glowsmith/engine/blocks/blockRows';
import { describeBlock } from '@glowsmith/engine/blocks/blockSentence';
import { BlockTexts } from '@glowsmith/engine/blocks/BlockTexts';
import { printBlocks } from '@glowsmith/engine/compiler/blocks/printer/printBlocks';
import { compileProject } from '@glowsmith/engine/compiler/compileProject';
import { SCRIPT_LANGUAGES } from '@glowsmith/engine/project/primitives';

import { createHeroProject } from '../../support/blocksProject';

/** Lists, compiles and prints an element's blocks, as the Logic tab does. */
export async function run(): Promise<unknown> {
  const { store } = createHeroProject();
  const [{ ownerId }] = store.listRecords('eventBlock');
  const texts = new BlockTexts('ar');
  const { code, problems } = await compileProject(store);
  return {
    sentences: listBlockRows(store, ownerId).map((row) =>
      row.kind === 'block' ? describeBlock(texts, row.scope, row.block) : row.kind,
    ),
    problems,
    codeLength: code?.length,
    sources: SCRIPT_LANGUAGES.map((language) => printBlocks(store, ownerId, language)[0].source),
  };
}
