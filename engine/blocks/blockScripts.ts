import { compareOrder } from '../project/primitives';
import type { ProjectReader, Transaction } from '../project/ProjectReader';
import type { Block, EventBlockRecord } from '../project/records/blocks';
import type { BlockScript } from './blockScope';
import { CUSTOM_DEFINITION } from './declarations/callBlocks';

export function listEventBlocks(reader: ProjectReader, ownerId: string): EventBlockRecord[] {
  return reader.listOwnedBy('eventBlock', ownerId).sort(compareOrder);
}

/** `ownerId` is a scene, an element, or a custom block, which is its own only script. */
export function listScripts(reader: ProjectReader, ownerId: string): BlockScript[] {
  const customBlock = reader.findRecord('customBlock', ownerId);
  return customBlock ? [customBlock] : listEventBlocks(reader, ownerId);
}

export function listAllScripts(reader: ProjectReader): BlockScript[] {
  return [...reader.listRecords('eventBlock'), ...reader.listRecords('customBlock')];
}

export function findScript(reader: ProjectReader, scriptId: string): BlockScript | undefined {
  return reader.findRecord('eventBlock', scriptId) ?? reader.findRecord('customBlock', scriptId);
}

export function getScript(reader: ProjectReader, scriptId: string): BlockScript {
  return reader.findRecord('eventBlock', scriptId) ?? reader.getRecord('customBlock', scriptId);
}

/** Returns a script as a plain block that has the script's id. */
export function getRootBlock(script: BlockScript): Block {
  if (script.recordType === 'customBlock')
    return { id: script.id, type: CUSTOM_DEFINITION, args: {}, children: script.body };
  const { recordType, ownerId, containerId, order, ...block } = script;
  return block;
}

export function updateRootBlock(
  transaction: Transaction,
  scriptId: string,
  update: (root: Block) => Block,
): void {
  const script = getScript(transaction, scriptId);
  const root = update(getRootBlock(script));
  if (script.recordType === 'customBlock') {
    transaction.putRecord({ ...script, body: root.children });
    return;
  }
  const { recordType, ownerId, containerId, order } = script;
  transaction.putRecord({ ...root, recordType, ownerId, containerId, order });
}
