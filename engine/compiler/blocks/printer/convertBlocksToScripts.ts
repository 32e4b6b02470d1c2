import { listEventBlocks } from '../../../blocks/blockScripts';
import { AppError } from '../../../errors/AppError';
import { findCodeLanguage } from '../../../project/codeLanguage';
import { updateElement } from '../../../project/edits/elementEdits';
import type { ScriptLanguage } from '../../../project/primitives';
import { createId } from '../../../project/primitives';
import type { Transaction } from '../../../project/ProjectReader';
import type { ScriptRecord } from '../../../project/records/textFiles';
import { createScriptRecord } from '../../../project/records/textFiles';
import { printBlocks } from './printBlocks';

/** Replaces an element's blocks with attached scripts. Throws `blocks.hasErrors` or `blocks.otherLanguage`. */
export function convertBlocksToScripts(
  transaction: Transaction,
  elementId: string,
  language: ScriptLanguage,
): ScriptRecord[] {
  if ((findCodeLanguage(transaction) ?? language) !== language)
    throw new AppError('blocks.otherLanguage');
  const printedScripts = printBlocks(transaction, elementId, language);
  const records = printedScripts.map(({ path, source }) => createScriptRecord(path, source));
  for (const record of records) transaction.putRecord(record);
  for (const { id } of listEventBlocks(transaction, elementId)) transaction.removeRecord(id);
  updateElement(transaction, elementId, {
    scripts: printedScripts.map(({ path, fieldValues }) => ({
      id: createId(),
      path,
      enabled: true,
      params: fieldValues,
    })),
  });
  return records;
}
